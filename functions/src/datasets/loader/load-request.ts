import { batchIdSchema } from '@core/api/datasets';
import { MAX_REQUEST_BYTES, MEBIBYTE } from '@core/common/limits';
import { parseInput } from '@core/common/parse-input';
import { idSchema } from '@core/common/primitives';
import { readOptionsSchema } from '@core/datasets/file-reading';
import { loadModeSchema } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';
import type { HttpsFunction, Request } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { reportRefusedLoad } from '../../alerts/load-notices';
import { computeDigest } from '../../platform/digest';
import { getHttpStatus, toDomainError } from '../../platform/errors';
import { commitFile } from '../loads/commit-file';
import { type LoadTarget, openExistingTarget } from '../loads/load-target';
import { createUpload, readUploadBytes, requireUpload, storePart } from '../uploads/upload-store';
import { getLoaderKeyId, recordKeyUse, requireLoaderKey } from './loader-keys';

type Response = Parameters<HttpsFunction>[1];

const MAX_PART_COUNT = 200;
const partNumberSchema = z.coerce.number().int().min(1).max(MAX_PART_COUNT).optional();

/** Strict, because a misspelt `mode` or `batchId` would otherwise append rows twice. */
const loadQuerySchema = z
  .strictObject({
    ...readOptionsSchema.shape,
    datasetId: idSchema,
    batchId: z.union([z.literal('').transform(() => undefined), batchIdSchema]).optional(),
    mode: loadModeSchema.default('append'),
    part: partNumberSchema,
    parts: partNumberSchema,
  })
  .refine(
    ({ batchId, part, parts }) => (part && parts ? part <= parts && batchId !== undefined : part === parts),
    'A file in parts needs batchId, parts and a part from 1 to parts',
  );

interface FilePart {
  uploadId: string;
  partIndex: number;
  partCount: number;
  contentType: string;
  bytes: Buffer;
}

/** Returns the whole file for the last part. Stores any other part, and returns null. */
async function receivePart({ dataset, userId }: LoadTarget, part: FilePart): Promise<Buffer | null> {
  const { uploadId, partIndex, partCount, contentType } = part;
  // The first part restarts the upload, so a corrected file never mixes with parts of an earlier attempt.
  if (partIndex === 0) {
    const { workspaceId } = dataset;
    await createUpload({
      id: uploadId,
      workspaceId,
      userId,
      contentType,
      partCount,
      fileName: null,
      byteCount: null,
    });
  }
  const upload = await requireUpload(uploadId, userId);
  if (partIndex === partCount - 1) return readUploadBytes(upload, part.bytes);
  await storePart(upload, partIndex, part.bytes);
  return null;
}

interface LoadResponse {
  status: number;
  body: object;
}

async function loadBody(
  request: Request,
  query: z.infer<typeof loadQuerySchema>,
  key: Awaited<ReturnType<typeof requireLoaderKey>>,
): Promise<LoadResponse> {
  const { datasetId, batchId, mode, part = 1, parts = 1, ...options } = query;

  // The Functions framework reads a body only if it has a Content-Type, and undoes its Content-Encoding.
  const contentType = request.get('content-type');
  if (!contentType || !Buffer.isBuffer(request.rawBody)) {
    throw new DomainError('invalidInput', {
      detail: 'Expected the file as the body and its type in Content-Type',
    });
  }
  if (request.rawBody.length > MAX_REQUEST_BYTES) {
    throw new DomainError('requestTooLarge', { megabytes: MAX_REQUEST_BYTES / MEBIBYTE });
  }

  // A key acts as its creator, so it stops working as soon as they may not change the dataset.
  const target = await openExistingTarget(datasetId, key.createdBy);
  await recordKeyUse(key.id);

  let bytes: Buffer | null = request.rawBody;
  if (parts > 1) {
    const uploadId = `loader_${computeDigest(JSON.stringify([key.id, batchId, parts]))}`;
    bytes = await receivePart(target, {
      uploadId,
      partIndex: part - 1,
      partCount: parts,
      contentType,
      bytes,
    });
    if (!bytes) return { status: 202, body: { part, parts } };
  }
  const result = await commitFile(
    target,
    { bytes, contentType, options },
    {
      mode,
      batchId,
      source: 'loader',
      sourceName: key.name,
      verifySource: (transaction) => requireLoaderKey(key.id, datasetId, transaction),
    },
  );
  return { status: 200, body: result };
}

async function processLoadRequest(request: Request): Promise<LoadResponse> {
  const query = parseInput(loadQuerySchema, request.query);
  const [, secret = ''] = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '') ?? [];
  const key = await requireLoaderKey(getLoaderKeyId(secret), query.datasetId);
  try {
    return await loadBody(request, query, key);
  } catch (error) {
    // Only with a valid key, so that a stranger cannot cause mail.
    await reportRefusedLoad(query.datasetId, error);
    throw error;
  }
}

export async function handleLoadRequest(request: Request, response: Response): Promise<void> {
  if (request.method !== 'POST') {
    const error = new DomainError('invalidInput', { detail: 'Expected the method POST' });
    response.status(405).set('Allow', 'POST').json({ error: error.serialize() });
    return;
  }
  try {
    const { status, body } = await processLoadRequest(request);
    response.status(status).json(body);
  } catch (cause) {
    const error = toDomainError(cause);
    response.status(getHttpStatus(error)).json({ error: error.serialize() });
  }
}
