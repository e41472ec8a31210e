import { DomainError } from '@core/errors/domain-error';
import { MAX_FILE_BYTES, MEBIBYTE } from '@core/common/limits';
import { idSchema, timestampSchema } from '@core/common/primitives';
import { type CollectionReference, FieldPath, Timestamp, type Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { z } from 'zod';

import { commitUnlessChanged } from '../../platform/conditional-commit';
import { deleteDocuments } from '../../platform/delete-documents';
import { computeDigest } from '../../platform/digest';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { countChunks, readChunks, writeChunks } from '../chunk-documents';

const UPLOAD_LIFETIME_MS = 6 * 60 * 60_000;
const READ_CONCURRENCY = 4;

/** `uploads/{id}`: a file that arrives in parts. Its bytes are in `uploadChunks`. */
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

/** Each chunk has its own expiry, so one that lands after its upload was cancelled is still collected. */
function getChunkCollection(): CollectionReference {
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

/** Chunks are named by content, so a part that is sent again never mixes with its earlier bytes. */
export async function storePart(upload: Upload, partIndex: number, bytes: Buffer): Promise<void> {
  const { id: uploadId, workspaceId } = upload;
  const part = { digest: computeDigest(bytes), byteCount: bytes.length };
  checkUploadSize(countPartBytes({ ...upload.parts, [partIndex]: part }));
  const metadata = { uploadId, workspaceId, expiresAt: Timestamp.fromMillis(upload.expiresAt) };
  await writeChunks(getChunkCollection(), `${uploadId}_${part.digest}`, bytes, metadata);
  const batch = getDatabase()
    .batch()
    .update(getUploadCollection().doc(uploadId), new FieldPath('parts', String(partIndex)), part);
  if (!(await commitUnlessChanged(batch))) throw new DomainError('uploadNotFound');
}

export async function readUploadBytes({ id, partCount, parts }: Upload): Promise<Buffer> {
  // Parts that were stored at the same time did not count each other.
  checkUploadSize(countPartBytes(parts));
  const buffers = await pMap(
    Array.from({ length: partCount }, (_, partIndex) => parts[partIndex]),
    async (part, partIndex) => {
      const bytes =
        part && (await readChunks(getChunkCollection(), `${id}_${part.digest}`, countChunks(part.byteCount)));
      if (!bytes) throw new DomainError('uploadIncomplete', { part: partIndex + 1, partCount });
      return bytes;
    },
    { concurrency: READ_CONCURRENCY },
  );
  return Buffer.concat(buffers);
}

export async function deleteUpload(uploadId: string): Promise<void> {
  await getUploadCollection().doc(uploadId).delete();
  await deleteDocuments(getChunkCollection().where('uploadId', '==', uploadId));
}

export async function deleteExpiredUploads(nowMs: number): Promise<void> {
  for (const collection of [getUploadCollection(), getChunkCollection()]) {
    await deleteDocuments(collection.where('expiresAt', '<=', Timestamp.fromMillis(nowMs)));
  }
}
