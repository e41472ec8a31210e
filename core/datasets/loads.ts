import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/primitives';
import type { SerializedError } from '../errors/domain-error';

export const MAX_UNDOABLE_LOADS = 5;
export const MAX_LISTED_LOADS = 30;

/** `upsert` updates by the dataset's key. `replace-dates` covers the file's first to its last main date. */
export const loadModeSchema = z.enum(['append', 'upsert', 'replace-dates', 'replace']);
export type LoadMode = z.infer<typeof loadModeSchema>;

/** What an append does with rows that the dataset already holds. */
export const overlapChoiceSchema = z.enum(['skip', 'keep']);
export type OverlapChoice = z.infer<typeof overlapChoiceSchema>;

/** The first three divide the input's rows. */
export const rowCountsSchema = z.object({
  addedRowCount: z.int(),
  changedRowCount: z.int(),
  /** Rows that the dataset already held. */
  unchangedRowCount: z.int(),
  removedRowCount: z.int(),
});
export type RowCounts = z.infer<typeof rowCountsSchema>;

/** `datasets/{datasetId}/loads/{id}`: the load history. Order it by `version`. */
export const loadSchema = z.object({
  id: idSchema,
  batchId: z.string(),
  /** An `edit` corrects, deletes or adds single rows. */
  mode: z.enum([...loadModeSchema.options, 'edit']),
  /** `rows` were typed in the app or sent to `appendRows`. */
  source: z.enum(['rows', 'import', 'loader']),
  /** The name of the imported file or of the loader key. */
  sourceName: z.string().nullable(),
  loadedRowCount: z.int(),
  /** Release 1 did not record them. */
  counts: rowCountsSchema.optional(),
  /** The zero-based position of the first row that the load added, changed or removed. */
  firstPosition: z.int(),
  /** The dataset version that the load produced. */
  version: z.int(),
  createdAt: timestampSchema,
  undoneAt: timestampSchema.nullable(),
});
export type Load = z.infer<typeof loadSchema>;

/** The ways to load a file into a dataset. `append-new` is an append with `overlap=skip`. */
export type LoadChoice = LoadMode | 'append-new';

/** What loading a file into an existing dataset would do. */
export interface LoadPreview {
  /** The file against the stored rows. It removes none. */
  comparison: RowCounts;
  /** The names of the fields by which rows were compared. Empty if by all their values. */
  keyFieldNames: string[];
  /** The dataset has no key yet, and `upsert` would make `keyFieldNames` its key. */
  isKeyProposed: boolean;
  /** The file's first and last main date. */
  dateRange: { from: string; to: string } | null;
  /** An append needs `overlap`. */
  hasOverlap: boolean;
  outcomes: Record<LoadChoice, RowCounts | { error: SerializedError }>;
}
