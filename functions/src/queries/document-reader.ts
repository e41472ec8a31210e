// Every call checks each document that it uses in Firestore. Most are unchanged since the call before.
import DataLoader from 'dataloader';
import type { DocumentReference, DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { estimateBytes } from '../memory/estimate-bytes';
import { createSharedCache } from '../memory/shared-cache';
import { getDatabase, parseDocument } from '../platform/firebase';
import { limitReadDuration } from '../platform/read-timeout';

/** Null for a missing document. Each collection must have one `schema`. Never modify the result. */
export type DocumentReader = <Schema extends z.ZodType<object>>(
  schema: Schema,
  ref: DocumentReference,
) => Promise<z.output<Schema> | null>;

interface DocumentRequest {
  schema: z.ZodType<object>;
  ref: DocumentReference;
}

interface KnownDocument {
  value: object;
  /** When a read last found it unchanged, in epoch milliseconds. 0 until then, so a busy one is never recent. */
  confirmedAt: number;
}

/** An older document is likelier to have changed, and a changed one costs a second read and wasted work. */
export const RECENT_DOCUMENT_MS = 60_000;
/** Firestore returns the update time with any field, even one that the document lacks. */
const UPDATE_TIME_ONLY = { fieldMask: ['id'] };

/** By path. */
const knownDocuments = createSharedCache<KnownDocument>(({ value }) => estimateBytes(value));

const updateTimes = new WeakMap<object, Timestamp>();

/** When `document`, which must come from a `DocumentReader`, was last written. */
export function getUpdateTime(document: object): Timestamp {
  return updateTimes.get(document)!;
}

function findRecentDocument({ path }: DocumentReference): KnownDocument | undefined {
  const known = knownDocuments.get(path);
  return known && Date.now() - known.confirmedAt < RECENT_DOCUMENT_MS ? known : undefined;
}

/** Renews `known` if `snapshot` is of the same write. */
function confirmDocument(known: KnownDocument | undefined, snapshot: DocumentSnapshot): object | undefined {
  if (!known || !snapshot.updateTime?.isEqual(getUpdateTime(known.value))) return undefined;
  known.confirmedAt = Date.now();
  return known.value;
}

/** An invalid document gives its error, so that it fails only the requests that use it. */
function storeDocument({ schema, ref }: DocumentRequest, snapshot: DocumentSnapshot): object | null {
  const confirmed = confirmDocument(knownDocuments.get(ref.path), snapshot);
  if (confirmed) return confirmed;
  knownDocuments.delete(ref.path);
  if (!snapshot.updateTime) return null;
  try {
    const value = parseDocument(schema, snapshot);
    updateTimes.set(value, snapshot.updateTime);
    knownDocuments.set(ref.path, { value, confirmedAt: 0 });
    return value;
  } catch (cause) {
    return new Error(`Document ${ref.path} is invalid`, { cause });
  }
}

async function readWholeDocuments(requests: readonly DocumentRequest[]): Promise<(object | null)[]> {
  const snapshots = await getDatabase().getAll(...requests.map(({ ref }) => ref));
  return requests.map((request, index) => storeDocument(request, snapshots[index]!));
}

/** If all are recent, it asks only for their update times, and then for those that changed. */
async function readDocuments(requests: readonly DocumentRequest[]): Promise<(object | null)[]> {
  const refs = requests.map(({ ref }) => ref);
  const recentDocuments = refs.map(findRecentDocument);
  if (recentDocuments.includes(undefined)) return readWholeDocuments(requests);

  const snapshots = await getDatabase().getAll(...refs, UPDATE_TIME_ONLY);
  const values = snapshots.map((snapshot, index) => confirmDocument(recentDocuments[index], snapshot));
  const changedRequests = requests.filter((_request, index) => !values[index]);
  const changedValues = changedRequests.length > 0 ? await readWholeDocuments(changedRequests) : [];
  return values.map((value) => value ?? changedValues.shift() ?? null);
}

/** For one call: gives each document as it is now. It reads each once, and concurrent reads share a round trip. */
export function createDocumentReader(): DocumentReader {
  const loader = new DataLoader<DocumentRequest, object | null, string>(
    // As values, failures stay cached, so no call waits for two timeouts.
    (requests) =>
      limitReadDuration(readDocuments(requests)).catch((error: Error) => requests.map(() => error)),
    { cacheKeyFn: ({ ref }) => ref.path },
  );
  return ((schema, ref) => loader.load({ schema, ref })) as DocumentReader;
}

/**
 * Gives what `answer` gives on the current documents. It runs on recent ones while Firestore confirms them, and again
 * if any has changed. Its first run may therefore act for someone who has lost access, and must only compute.
 */
export async function answerOnCurrentDocuments<Result>(
  answer: (readDocument: DocumentReader) => Promise<Result>,
): Promise<Result> {
  const readCurrentDocument = createDocumentReader();
  const confirmations: Promise<boolean>[] = [];
  const readRecentDocument = ((schema, ref) => {
    const recent = findRecentDocument(ref);
    const current = readCurrentDocument(schema, ref);
    if (!recent) return current;
    confirmations.push(
      current.then(
        (value) => value === recent.value,
        () => false,
      ),
    );
    return Promise.resolve(recent.value);
  }) as DocumentReader;

  const firstRun = answer(readRecentDocument);
  await Promise.allSettled([firstRun]);
  return (await Promise.all(confirmations)).every(Boolean) ? firstRun : answer(readCurrentDocument);
}
