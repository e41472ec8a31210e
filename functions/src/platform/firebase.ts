import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type DocumentSnapshot, type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

const DEFAULT_APP_NAME = '[DEFAULT]';

/** Initialises on first use: the CLI loads this code without credentials to discover the functions. */
export function getAdminApp(): App {
  // firebase-functions registers an app of its own under another name.
  return getApps().find((app) => app.name === DEFAULT_APP_NAME) ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

/** Parses an existing document, with its id as the `id` property. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}
