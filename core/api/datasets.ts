import { z } from 'zod';

import { datasetNameSchema } from '../datasets/datasets';
import { type CellValue, fieldListSchema } from '../datasets/fields';
import { MAX_EDITABLE_ROWS } from '../common/limits';
import { createNameSchema, idSchema } from '../common/primitives';
import type { ContractTable } from './contract';

export const loaderKeyNameSchema = createNameSchema(40);

/** Makes a load safe to repeat: the same id with the same rows adds nothing. */
export const batchIdSchema = z.string().min(1).max(200);

/** Each row is `{fieldName: value}` or an array of values in field order. Dates are ISO text. */
const rowListSchema = z.array(z.unknown());

export const datasetIdSchema = z.object({ datasetId: idSchema });
export const newDatasetSchema = z.object({ name: datasetNameSchema, fields: fieldListSchema });

export const loadResultSchema = datasetIdSchema.extend({
  /** The dataset's new total. */
  rowCount: z.int(),
  loadedRowCount: z.int(),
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
  /** False if the creator lost the right to change the dataset under version 1.0, which kept such keys. */
  isActive: z.boolean(),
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
  /** Every row of a dataset that is small enough for the grid, with cells in field order. */
  getEditableRows: {
    input: datasetIdSchema,
    output: z.object({ version: z.int(), rows: z.custom<CellValue[][]>() }),
  },
  /** Fails with `datasetChanged` unless the dataset is still at `expectedVersion`. */
  replaceRows: {
    input: datasetIdSchema.extend({
      rows: rowListSchema.max(MAX_EDITABLE_ROWS),
      expectedVersion: z.int(),
      batchId: batchIdSchema.nullish(),
    }),
    output: loadResultSchema,
  },
  /** `loadId` is the dataset's `undoableLoadId`. */
  undoLoad: { input: datasetIdSchema.extend({ loadId: idSchema }), output: z.object({ rowCount: z.int() }) },

  renameDataset: { input: datasetIdSchema.extend({ name: datasetNameSchema }), output: z.void() },
  /** Counts over everyone's drafts and published dashboards. */
  getDatasetUsage: {
    input: datasetIdSchema,
    output: z.object({ widgetCount: z.int(), dashboardCount: z.int() }),
  },
  archiveDataset: { input: datasetIdSchema, output: z.void() },
  restoreDataset: { input: datasetIdSchema, output: z.void() },

  /** Only a digest of `key` is stored, so it cannot be shown again. */
  createLoaderKey: {
    input: datasetIdSchema.extend({ name: loaderKeyNameSchema.nullish() }),
    output: z.object({ key: z.string(), keyId: idSchema }),
  },
  listLoaderKeys: { input: datasetIdSchema, output: z.object({ keys: z.array(loaderKeySummarySchema) }) },
  revokeLoaderKey: { input: datasetIdSchema.extend({ keyId: idSchema }), output: z.void() },
} satisfies ContractTable;
