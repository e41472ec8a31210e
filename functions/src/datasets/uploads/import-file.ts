import { randomUUID } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { UPLOAD_PART_BYTES } from '@core/api/uploads';
import { DomainError } from '@core/errors/domain-error';

import type { Caller } from '../../platform/callable';
import { requireMember } from '../../platform/membership';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { requireModifiableDataset } from '../dataset-access';
import { commitFile } from '../loads/commit-file';
import { openExistingTarget, openNewTarget, readTimeZone } from '../loads/load-target';
import type { StoredDataset } from '../stored-dataset';
import {
  checkUploadSize,
  createUpload,
  deleteUpload,
  findUpload,
  readUploadBytes,
  requireUpload,
  storePart,
  type Upload,
} from './upload-store';

const UPLOAD_LIMIT: RateLimit = { name: 'startUpload', maxCount: 60, windowMinutes: 60 };
const INSPECT_LIMIT: RateLimit = { name: 'inspectUpload', maxCount: 600, windowMinutes: 60 };

async function authorizeUpload(uploadId: string, userId: string): Promise<Upload> {
  const upload = await requireUpload(uploadId, userId);
  await requireMember(upload.workspaceId, userId, 'build');
  return upload;
}

function checkSameWorkspace(upload: Upload, dataset: StoredDataset): void {
  if (dataset.workspaceId !== upload.workspaceId) throw new DomainError('datasetNotFound');
}

export async function startUpload(input: ParsedInput<'startUpload'>, { userId }: Caller) {
  await requireMember(input.workspaceId, userId, 'build');
  checkUploadSize(input.byteCount);
  await consumeRateLimit(UPLOAD_LIMIT, userId);
  const uploadId = randomUUID();
  const partCount = Math.ceil(input.byteCount / UPLOAD_PART_BYTES);
  await createUpload({ ...input, id: uploadId, userId, partCount });
  return { uploadId, partCount };
}

export async function uploadPart(
  { uploadId, partIndex, base64 }: ParsedInput<'uploadPart'>,
  { userId }: Caller,
) {
  const upload = await authorizeUpload(uploadId, userId);
  const bytes = Buffer.from(base64, 'base64');
  const expectedByteCount = Math.min(
    UPLOAD_PART_BYTES,
    (upload.byteCount ?? 0) - partIndex * UPLOAD_PART_BYTES,
  );
  if (partIndex >= upload.partCount) {
    throw new DomainError('invalidInput', { detail: `partIndex: expected less than ${upload.partCount}` });
  }
  // A truncated CSV file still parses, so a wrong size would lose rows silently.
  if (bytes.length !== expectedByteCount) {
    throw new DomainError('invalidInput', {
      detail: `base64: expected ${expectedByteCount} bytes, received ${bytes.length}`,
    });
  }
  await storePart(upload, partIndex, bytes);
}

export async function inspectUpload(input: ParsedInput<'inspectUpload'>, { userId }: Caller) {
  const upload = await authorizeUpload(input.uploadId, userId);
  const dataset = input.datasetId ? await requireModifiableDataset(input.datasetId, userId) : null;
  if (dataset) checkSameWorkspace(upload, dataset);
  await consumeRateLimit(INSPECT_LIMIT, userId);
  const bytes = await readUploadBytes(upload);
  const settings = {
    contentType: upload.contentType,
    fieldTypes: input.fieldTypes,
    language: input.language,
    timeZone: await readTimeZone(upload.workspaceId),
    options: input.options,
  };
  if (dataset) {
    const { inspectForDataset } = await import('./inspect-for-dataset');
    return inspectForDataset(bytes, dataset, settings, input.columnChoices);
  }
  const { inspectTable } = await import('../files/read-table');
  const { preview } = await inspectTable(bytes, {
    ...settings,
    fields: input.fields ?? undefined,
    isNewDataset: true,
  });
  return { ...preview, columnChoices: [], load: null };
}

/** The upload outlives its commit, so that a caller who lost the response can repeat the call. */
export async function commitUpload(
  { uploadId, target, options }: ParsedInput<'commitUpload'>,
  { userId }: Caller,
) {
  const upload = await authorizeUpload(uploadId, userId);
  const loadTarget =
    target.mode === 'create'
      ? await openNewTarget({ ...target, workspaceId: upload.workspaceId }, userId, uploadId)
      : await openExistingTarget(target.datasetId, userId);
  checkSameWorkspace(upload, loadTarget.dataset);
  const file = { bytes: await readUploadBytes(upload), contentType: upload.contentType, options };
  return commitFile(loadTarget, file, {
    ...(target.mode === 'create'
      ? { mode: 'append' }
      : { mode: target.mode, key: target.key, columnChoices: target.columnChoices }),
    batchId: uploadId,
    source: 'import',
    sourceName: upload.fileName,
    verifySource: (transaction) => requireUpload(uploadId, userId, transaction),
  });
}

export async function cancelUpload({ uploadId }: ParsedInput<'cancelUpload'>, { userId }: Caller) {
  if (await findUpload(uploadId, userId)) await deleteUpload(uploadId);
}
