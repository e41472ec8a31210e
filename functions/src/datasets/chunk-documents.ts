import type { CollectionReference } from 'firebase-admin/firestore';
import pMap from 'p-map';

/** A Firestore document holds at most 1 MiB, its name and other fields included. */
const CHUNK_BYTES = 1_000_000;
const WRITE_CONCURRENCY = 4;

export function countChunks(byteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / CHUNK_BYTES));
}

function getChunkRefs(collection: CollectionReference, idPrefix: string, chunkCount: number) {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => collection.doc(`${idPrefix}_${chunkIndex}`));
}

/** Stores `bytes` in the documents `{idPrefix}_0`, `{idPrefix}_1` and so on, and returns their count. */
export async function writeChunks(
  collection: CollectionReference,
  idPrefix: string,
  bytes: Buffer,
  metadata: Record<string, unknown>,
): Promise<number> {
  const chunkRefs = getChunkRefs(collection, idPrefix, countChunks(bytes.length));
  await pMap(
    chunkRefs,
    (chunkRef, index) =>
      chunkRef.set({ ...metadata, bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    { concurrency: WRITE_CONCURRENCY },
  );
  return chunkRefs.length;
}

/** Returns null if any chunk is missing. */
export async function readChunks(
  collection: CollectionReference,
  idPrefix: string,
  chunkCount: number,
): Promise<Buffer | null> {
  const chunks = await collection.firestore.getAll(...getChunkRefs(collection, idPrefix, chunkCount));
  if (!chunks.every((chunk) => chunk.exists)) return null;
  return Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer));
}
