import { randomUUID } from 'node:crypto';

import { PROJECT_ID } from '@dev/stack/addresses';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * Creates the app that `getAdminApp` returns, over a new and empty Firestore project.
 * Auth stays in `PROJECT_ID`, the only project that the Auth emulator serves to clients.
 */
export function initializeIsolatedApp() {
  const projectId = `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({});
  // Each service reads this variable on first use.
  process.env.GCLOUD_PROJECT = projectId;
  getFirestore(app);
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  return { app, projectId };
}
