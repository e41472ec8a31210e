import { MAX_FILE_BYTES, MEBIBYTE } from '@core/common/limits';
import { idSchema, timestampSchema } from '@core/common/primitives';
import { DomainError } from '@core/errors/domain-error';
import { type CollectionReference, FieldPath, Timestamp, type Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { z } from 'zod';

import { commitUnlessChanged } from '../../platform/conditional-commit';
import { deleteDocuments } from '../../platform/delete-documents';
import { computeDigest } from '../../platform/digest';
import { getDatabase, parseDocument } from '../../platform/firebase';
import {
  countSegments,
  getSegmentRefs,
  readSegments,
  SEGMENT_BYTES,
  writeSegments,
} from '../segments/segment-documents';

const UPLOAD_LIFETIME_HOURS = 6;
const UPLOAD_LIFETIME_MS = UPLOAD_LIFETIME_HOURS * 60 * 60_000;
const MAX_WORKSPACE_GIGABYTES = 10;
const READ_CONCURRENCY = 4;

/** `uploads/{id}`: a file that arrives in parts. Their segments are in `uploadChunks`. */
const uploadSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: z.string(),
  fileName: z.string().nullable(),
  contentType: z.string(),
  partCount: z.int(),
  /** The size that the sender announced, if any. */
  byteCount: z.int().nullable(),
  /** By part index. */
  parts: z.record(z.string(), z.object({ digest: z.string(), byteCount: z.int() })),
  expiresAt: timestampSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

function getUploadCollection(): CollectionReference {
  return getDatabase().collection('uploads');
}

/** Each segment has its own expiry, so one that lands after its upload was cancelled is still collected. */
function getSegmentCollection(): CollectionReference {
  return getDatabase().collection('uploadChunks');
}

export function checkUploadSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES)
    throw new DomainError('uploadTooLarge', { megabytes: MAX_FILE_BYTES / MEBIBYTE });
}

/** An earlier upload with the same id loses its parts. */
export async function createUpload({ id, ...upload }: Omit<Upload, 'parts' | 'expiresAt'>): Promise<void> {
  const expiresAt = Timestamp.fromMillis(Date.now() + UPLOAD_LIFETIME_MS);
  await getUploadCollection()
    .doc(id)
    .set({ ...upload, parts: {}, expiresAt });
}

/** Returns null unless the upload exists, has not expired and belongs to `userId`. */
export async function findUpload(
  uploadId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Upload | null> {
  const uploadRef = getUploadCollection().doc(uploadId);
  const snapshot = await (transaction ? transaction.get(uploadRef) : uploadRef.get());
  if (snapshot.get('userId') !== userId) return null;
  const upload = parseDocument(uploadSchema, snapshot);
  return upload.expiresAt > Date.now() ? upload : null;
}

export async function requireUpload(
  uploadId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Upload> {
  const upload = await findUpload(uploadId, userId, transaction);
  if (!upload) throw new DomainError('uploadNotFound');
  return upload;
}

function countPartBytes(parts: Upload['parts']): number {
  return Object.values(parts).reduce((byteCount, part) => byteCount + part.byteCount, 0);
}

/** Counts each segment as a full one, which also bounds their number. */
async function exceedsWorkspaceLimit(workspaceId: string): Promise<boolean> {
  const { count } = (
    await getSegmentCollection().where('workspaceId', '==', workspaceId).count().get()
  ).data();
  return count * SEGMENT_BYTES > MAX_WORKSPACE_GIGABYTES * 1e9;
}

/** Creates the segments without bytes before it counts, so that parts in flight count each other. */
async function writePartSegments(
  { id: uploadId, workspaceId, expiresAt }: Upload,
  digest: string,
  bytes: Buffer,
): Promise<void> {
  const idPrefix = `${uploadId}_${digest}`;
  const metadata = { uploadId, workspaceId, expiresAt: Timestamp.fromMillis(expiresAt) };
  const segmentRefs = getSegmentRefs(getSegmentCollection(), idPrefix, countSegments(bytes.length));
  await Promise.all(segmentRefs.map((segmentRef) => segmentRef.set(metadata, { merge: true })));
  if (await exceedsWorkspaceLimit(workspaceId)) {
    await Promise.all(segmentRefs.map((segmentRef) => segmentRef.delete()));
    throw new DomainError('tooManyUploads', {
      gigabytes: MAX_WORKSPACE_GIGABYTES,
      hours: UPLOAD_LIFETIME_HOURS,
    });
  }
  await writeSegments(getSegmentCollection(), idPrefix, bytes, metadata);
}

/** Segments are named by content, so a part that is sent again never mixes with its earlier bytes. */
export async function storePart(upload: Upload, partIndex: number, bytes: Buffer): Promise<void> {
  const part = { digest: computeDigest(bytes), byteCount: bytes.length };
  checkUploadSize(countPartBytes({ ...upload.parts, [partIndex]: part }));
  const isStored = Object.values(upload.parts).some(({ digest }) => digest === part.digest);
  if (!isStored) await writePartSegments(upload, part.digest, bytes);
  const batch = getDatabase()
    .batch()
    .update(getUploadCollection().doc(upload.id), new FieldPath('parts', String(partIndex)), part);
  if (!(await commitUnlessChanged(batch))) throw new DomainError('uploadNotFound');
}

/** `lastPart` is for a caller that holds the last part, which then need not be stored. */
export async function readUploadBytes({ id, partCount, parts }: Upload, lastPart?: Buffer): Promise<Buffer> {
  // Parts that were stored at the same time did not count each other.
  checkUploadSize(countPartBytes(parts) + (lastPart?.length ?? 0));
  const buffers = await pMap(
    Array.from({ length: partCount }, (_, partIndex) => parts[partIndex]),
    async (part, partIndex) => {
      if (lastPart && partIndex === partCount - 1) return lastPart;
      const bytes =
        part &&
        (await readSegments(getSegmentCollection(), `${id}_${part.digest}`, countSegments(part.byteCount)));
      if (!bytes) throw new DomainError('uploadIncomplete', { part: partIndex + 1, partCount });
      return bytes;
    },
    { concurrency: READ_CONCURRENCY },
  );
  return Buffer.concat(buffers);
}

export async function deleteUpload(uploadId: string): Promise<void> {
  await getUploadCollection().doc(uploadId).delete();
  await deleteDocuments(getSegmentCollection().where('uploadId', '==', uploadId));
}

export async function deleteExpiredUploads(nowMs: number): Promise<void> {
  for (const collection of [getUploadCollection(), getSegmentCollection()]) {
    await deleteDocuments(collection.where('expiresAt', '<=', Timestamp.fromMillis(nowMs)));
  }
}
