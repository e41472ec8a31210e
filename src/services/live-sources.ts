import { collection, type DocumentSnapshot, onSnapshot, query, where } from 'firebase/firestore';
import type { z } from 'zod';

import { getDocumentRef, getFirebase } from '@/lib/firebase';
import type { SourceObserver } from '@/lib/listeners';

export interface DocumentSource<Data> {
  collection: string;
  id: string;
  /** Parses `{ id, ...data }`, and again its own output after a JSON round trip through the device cache. */
  schema: z.ZodType<Data>;
}

export interface QuerySource<Data> extends Omit<DocumentSource<Data>, 'id'> {
  /** Equality constraints, which need no composite index. */
  where: Record<string, string | number | boolean | null>;
}

// Offline, Firestore answers from its memory cache, which is empty after a restart. Such a snapshot has
// `fromCache` set and is never used. The change to a confirmed snapshot is a metadata change.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** An invalid document is left out, so that it cannot hide the others of its list. */
function parseDocuments<Data>(snapshots: DocumentSnapshot[], schema: z.ZodType<Data>): Data[] {
  return snapshots.flatMap((snapshot) => {
    const data = snapshot.data();
    if (!data) return [];
    const result = schema.safeParse({ ...data, id: snapshot.id });
    return result.success ? [result.data] : [];
  });
}

export function listenToSource<Data>(
  source: DocumentSource<Data> | QuerySource<Data>,
  { onServerData, onUnsynced, onError }: SourceObserver,
): () => void {
  if ('id' in source) {
    return onSnapshot(getDocumentRef(source.collection, source.id), LISTEN_OPTIONS, {
      next: (snapshot) =>
        snapshot.metadata.fromCache
          ? onUnsynced()
          : onServerData(parseDocuments([snapshot], source.schema)[0] ?? null),
      error: onError,
    });
  }
  const constraints = Object.entries(source.where).map(([field, value]) => where(field, '==', value));
  return onSnapshot(
    query(collection(getFirebase().firestore, source.collection), ...constraints),
    LISTEN_OPTIONS,
    {
      next: (snapshot) =>
        snapshot.metadata.fromCache
          ? onUnsynced()
          : onServerData(parseDocuments(snapshot.docs, source.schema)),
      error: onError,
    },
  );
}
