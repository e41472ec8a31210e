import { z } from 'zod';

import { LANGUAGES } from '../common/languages';
import { MAX_FIELDS_PER_DATASET, MEBIBYTE } from '../common/limits';
import { idSchema } from '../common/primitives';
import { type ColumnChoice, columnChoiceListSchema } from '../datasets/column-choices';
import { fieldListSchema, fieldSchema } from '../datasets/fields';
import { type FilePreview, type PastedCells, readOptionsSchema } from '../datasets/file-reading';
import { loadModeSchema, type LoadPreview } from '../datasets/loads';
import type { ContractTable } from './contract';
import { datasetIdSchema, keySchema, loadResultSchema, newDatasetSchema } from './datasets';

/** The size of every part of an upload but the last. A multiple of 3, so base64 text can be sliced too. */
export const UPLOAD_PART_BYTES = 3 * 512 * 1024;

const MAX_PASTED_LENGTH = 4 * MEBIBYTE;

export interface ImportPreview extends FilePreview {
  /** Null for a new dataset or a file without rows, and while a question is open. */
  load: LoadPreview | null;
  /** The choices under which the file was read, given or proposed. */
  columnChoices: ColumnChoice[];
}

const uploadIdSchema = z.object({ uploadId: idSchema });

const readRequestSchema = z.object({
  /** Guessed unless given. */
  fields: fieldListSchema.nullish(),
  /** Replace the guessed types of the fields that they name. */
  fieldTypes: z.array(fieldSchema).max(MAX_FIELDS_PER_DATASET).default([]),
  options: readOptionsSchema.default({}),
  /** Of the names that are made up for guessed fields. */
  language: z.enum(LANGUAGES).optional(),
});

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
      /** If given, even empty, the server proposes a choice for each further column without a field. */
      columnChoices: columnChoiceListSchema.nullish(),
      ...readRequestSchema.shape,
    }),
    output: z.custom<ImportPreview>(),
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
          columnChoices: columnChoiceListSchema.default([]),
        }),
      ]),
      options: readOptionsSchema.default({}),
    }),
    output: loadResultSchema,
  },
  /** Deletes the uploaded file. A `commitUpload` that is still reading it fails and changes nothing. */
  cancelUpload: { input: uploadIdSchema, output: z.void() },
  /** Reads tab-separated text as a file is read, and stores nothing. */
  readPastedCells: {
    input: readRequestSchema.extend({ workspaceId: idSchema, text: z.string().max(MAX_PASTED_LENGTH) }),
    output: z.custom<PastedCells>(),
  },
} satisfies ContractTable;
