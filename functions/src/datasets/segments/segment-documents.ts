// A segment is the slice of a byte string that one document holds.
import type { CollectionReference } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { readBatched } from '../../platform/batched-read';

/** A Firestore document holds at most 1 MiB, its name and other fields included. */
export const SEGMENT_BYTES = 1_000_000;
const WRITE_CONCURRENCY = 4;

export function countSegments(byteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / SEGMENT_BYTES));
}

export function getSegmentRefs(collection: CollectionReference, idPrefix: string, segmentCount: number) {
  return Array.from({ length: segmentCount }, (_, index) => collection.doc(`${idPrefix}_${index}`));
}

/** Stores `bytes` in the documents `{idPrefix}_0`, `{idPrefix}_1` and so on, and returns their count. */
export async function writeSegments(
  collection: CollectionReference,
  idPrefix: string,
  bytes: Buffer,
  metadata: Record<string, unknown>,
): Promise<number> {
  const segmentRefs = getSegmentRefs(collection, idPrefix, countSegments(bytes.length));
  await pMap(
    segmentRefs,
    (segmentRef, index) =>
      segmentRef.set({
        ...metadata,
        bytes: bytes.subarray(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES),
      }),
    { concurrency: WRITE_CONCURRENCY },
  );
  return segmentRefs.length;
}

/** Returns null if any segment is missing. */
export async function readSegments(
  collection: CollectionReference,
  idPrefix: string,
  segmentCount: number,
): Promise<Buffer | null> {
  const segments = await Promise.all(getSegmentRefs(collection, idPrefix, segmentCount).map(readBatched));
  if (!segments.every((segment) => segment.exists)) return null;
  return Buffer.concat(segments.map((segment) => segment.get('bytes') as Buffer));
}
