import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { fieldListSchema } from '../datasets/fields';
import { loadModeSchema } from '../datasets/loads';
import { type FilePreview, readOptionsSchema } from '../datasets/file-reading';
import type { ContractTable } from './contract';
import { datasetIdSchema, keySchema, loadResultSchema, newDatasetSchema } from './datasets';

/** The size of every part of an upload but the last. A multiple of 3, so base64 text can be sliced too. */
export const UPLOAD_PART_BYTES = 3 * 512 * 1024;

const uploadIdSchema = z.object({ uploadId: idSchema });

export const UPLOAD_CALLABLES = {
  startUpload: {
    input: z.object({
      workspaceId: idSchema,
      fileName: z.string().max(255),
      contentType: z.string().max(255),
      byteCount: z.int().min(0),
    }),
    output: uploadIdSchema.extend({ partCount: z.int() }),
  },
  /** Parts may be sent in any order, and sent again. */
  uploadPart: {
    input: uploadIdSchema.extend({
      partIndex: z.int().min(0),
      base64: z.string().max((UPLOAD_PART_BYTES / 3) * 4),
    }),
    output: z.void(),
  },
  /** Reads the file against the fields of `datasetId`, or else `fields`; with neither, it guesses them. */
  inspectUpload: {
    input: uploadIdSchema.extend({
      datasetId: idSchema.nullish(),
      fields: fieldListSchema.nullish(),
      options: readOptionsSchema.default({}),
    }),
    output: z.custom<FilePreview>(),
  },
  /** Safe to repeat. After a refusal the upload remains, to be committed with other options. */
  commitUpload: {
    input: uploadIdSchema.extend({
      target: z.discriminatedUnion('mode', [
        newDatasetSchema.extend({ mode: z.literal('create') }),
        datasetIdSchema.extend({
          mode: loadModeSchema,
          /** Becomes the dataset's key with this load. */
          key: keySchema.nullish(),
        }),
      ]),
      options: readOptionsSchema.default({}),
    }),
    output: loadResultSchema,
  },
  /** Deletes the uploaded file. A `commitUpload` that is still reading it fails and changes nothing. */
  cancelUpload: { input: uploadIdSchema, output: z.void() },
} satisfies ContractTable;
