import { sort } from 'd3-array';
import {
  collection,
  type DocumentSnapshot,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  where,
} from 'firebase/firestore';
import type { z } from 'zod';

import { getDocumentRef, getFirebase } from '@/lib/firebase';
import type { SourceObserver } from '@/lib/listeners';

export interface DocumentSource<Data> {
  collection: string;
  id: string;
  /** Parses `{ id, ...data }`, and again its own output after a JSON round trip through the device cache. */
  schema: z.ZodType<Data>;
}

/** By field: the value that it equals, or for a list the values of which it holds at least one. */
export type Constraints = Record<string, string | number | boolean | null | string[]>;

export interface QuerySource<Data> extends Omit<DocumentSource<Data>, 'id'> {
  where: Constraints;
  /** A document must also meet one of these. */
  anyOf?: Constraints[];
  /** Only the `count` documents with the highest `field`, for each of `anyOf`. It needs composite indexes. */
  latest?: { field: string; count: number };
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

function createQuery(source: QuerySource<unknown>, alternative: Constraints) {
  const filters = Object.entries({ ...source.where, ...alternative }).map(([field, value]) =>
    where(field, Array.isArray(value) ? 'array-contains-any' : '==', value),
  );
  const limits = source.latest ? [orderBy(source.latest.field, 'desc'), limit(source.latest.count)] : [];
  return query(collection(getFirebase().firestore, source.collection), ...filters, ...limits);
}

/** One listener for each alternative, because a single query holds too few. Reports the union of their documents. */
function listenToQueries<Data>(source: QuerySource<Data>, observer: SourceObserver): () => void {
  const alternatives = source.anyOf ?? [{}];
  const confirmedLists = new Map<Constraints, DocumentSnapshot[]>();

  function handleSnapshot(alternative: Constraints, { docs, metadata }: QuerySnapshot): void {
    if (metadata.fromCache) {
      confirmedLists.delete(alternative);
      return observer.onUnsynced();
    }
    confirmedLists.set(alternative, docs);
    if (confirmedLists.size < alternatives.length) return;
    const snapshotsById = new Map(
      [...confirmedLists.values()].flat().map((snapshot) => [snapshot.id, snapshot]),
    );
    observer.onServerData(
      parseDocuments(
        sort(snapshotsById.values(), ({ id }) => id),
        source.schema,
      ),
    );
  }

  const unsubscribes = alternatives.map((alternative) =>
    onSnapshot(createQuery(source, alternative), LISTEN_OPTIONS, {
      next: (snapshot) => handleSnapshot(alternative, snapshot),
      error: (error) => {
        stopListening();
        observer.onError(error);
      },
    }),
  );
  const stopListening = () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  return stopListening;
}

function startListening<Data>(
  source: DocumentSource<Data> | QuerySource<Data>,
  observer: SourceObserver,
): () => void {
  const { onServerData, onUnsynced, onError } = observer;
  if ('id' in source) {
    return onSnapshot(getDocumentRef(source.collection, source.id), LISTEN_OPTIONS, {
      next: (snapshot) =>
        snapshot.metadata.fromCache
          ? onUnsynced()
          : onServerData(parseDocuments([snapshot], source.schema)[0] ?? null),
      error: onError,
    });
  }
  return listenToQueries(source, observer);
}

/** Firestore sends nothing before Firebase Auth has checked its stored user, so the first screen is drawn without it. */
export function listenToSource<Data>(
  source: DocumentSource<Data> | QuerySource<Data>,
  observer: SourceObserver,
): () => void {
  let isStopped = false;
  let stopListening: (() => void) | undefined;
  getFirebase()
    .auth.authStateReady()
    .then(() => {
      if (!isStopped) stopListening = startListening(source, observer);
    })
    .catch(observer.onError);
  return () => {
    isStopped = true;
    stopListening?.();
  };
}
