import { z } from 'zod';

import { createNameSchema, idSchema } from '../common/primitives';
import { datasetNameSchema, MAX_KEY_FIELDS } from '../datasets/datasets';
import { fieldListSchema, fieldNameSchema } from '../datasets/fields';
import { rowCountsSchema } from '../datasets/loads';
import type { ContractTable } from './contract';

export const loaderKeyNameSchema = createNameSchema(40);

/** Makes a load safe to repeat: the same id with the same rows adds nothing. */
export const batchIdSchema = z.string().min(1).max(200);

/** Each row is `{fieldName: value}` or an array of values in field order. Dates are ISO text. */
const rowListSchema = z.array(z.unknown());

export const datasetIdSchema = z.object({ datasetId: idSchema });
/** Field names. */
export const keySchema = z.array(fieldNameSchema).max(MAX_KEY_FIELDS);
export const newDatasetSchema = z.object({ name: datasetNameSchema, fields: fieldListSchema });

export const loadResultSchema = datasetIdSchema.extend({
  /** The dataset's new total. */
  rowCount: z.int(),
  loadedRowCount: z.int(),
  ...rowCountsSchema.shape,
  /** The load repeats an earlier one and changed nothing. */
  duplicate: z.boolean(),
  /** Columns of the input that match no field. */
  skippedColumns: z.array(z.string()),
});
export type LoadResult = z.infer<typeof loadResultSchema>;

const loaderKeySummarySchema = z.object({
  keyId: idSchema,
  name: z.string().nullable(),
  /** The key's last four characters. */
  suffix: z.string(),
  createdAt: z.number(),
  lastUsedAt: z.number().nullable(),
});
export type LoaderKeySummary = z.infer<typeof loaderKeySummarySchema>;

export const DATASET_CALLABLES = {
  /** With a `batchId`, a repeated call returns the dataset that the first one created. */
  createDataset: {
    input: newDatasetSchema.extend({
      workspaceId: idSchema,
      rows: rowListSchema.default([]),
      batchId: batchIdSchema.nullish(),
    }),
    output: loadResultSchema,
  },
  appendRows: {
    input: datasetIdSchema.extend({ rows: rowListSchema, batchId: batchIdSchema.nullish() }),
    output: loadResultSchema,
  },
  /** Undoes `loadId` and every later load. `latestLoadId`, by default `loadId`, must be `undoableLoadId`. */
  undoLoad: {
    input: datasetIdSchema.extend({ loadId: idSchema, latestLoadId: idSchema.nullish() }),
    output: z.object({ rowCount: z.int() }),
  },
  /** An empty list removes the key. Refused unless the key tells all stored rows apart. */
  setDatasetKey: {
    input: datasetIdSchema.extend({ fields: keySchema }),
    output: z.void(),
  },
  setMainDate: { input: datasetIdSchema.extend({ field: fieldNameSchema }), output: z.void() },
  getDatasetLimits: {
    input: z.object({ workspaceId: idSchema }),
    output: z.object({ maxRowCount: z.int(), maxByteCount: z.int() }),
  },

  renameDataset: { input: datasetIdSchema.extend({ name: datasetNameSchema }), output: z.void() },
  /** Counts over everyone's drafts and published dashboards. */
  getDatasetUsage: {
    input: datasetIdSchema,
    output: z.object({ widgetCount: z.int(), dashboardCount: z.int() }),
  },
  archiveDataset: { input: datasetIdSchema, output: z.void() },
  restoreDataset: { input: datasetIdSchema, output: z.void() },
  /** Ends the time in which an archived dataset can be restored. */
  deleteArchivedDataset: { input: datasetIdSchema, output: z.void() },

  /** Only a digest of `key` is stored, so it cannot be shown again. */
  createLoaderKey: {
    input: datasetIdSchema.extend({ name: loaderKeyNameSchema.nullish() }),
    output: z.object({ key: z.string(), keyId: idSchema }),
  },
  listLoaderKeys: { input: datasetIdSchema, output: z.object({ keys: z.array(loaderKeySummarySchema) }) },
  revokeLoaderKey: { input: datasetIdSchema.extend({ keyId: idSchema }), output: z.void() },
} satisfies ContractTable;
