import { z } from 'zod';

import { MAX_CELL_LENGTH, MAX_EDITABLE_ROWS, MAX_FIELDS_PER_DATASET } from '../common/limits';
import type { ContractTable } from './contract';
import { batchIdSchema, datasetIdSchema, loadResultSchema } from './datasets';

export const MAX_SEARCH_TERMS = 8;

/** In field order. */
const cellsSchema = z.array(z.union([z.string(), z.number(), z.null()])).max(MAX_FIELDS_PER_DATASET);

/** Matches a text cell that contains `text`, and a number or date cell that equals what `text` reads as. */
const searchTermSchema = z.object({
  text: z.string().trim().min(1).max(MAX_CELL_LENGTH),
  number: z.number().nullish(),
  date: z.iso.date().nullish(),
});
export type SearchTerm = z.infer<typeof searchTermSchema>;

const foundRowSchema = z.object({ position: z.int(), cells: cellsSchema });
export type FoundRow = z.infer<typeof foundRowSchema>;

const rowCorrectionSchema = z.object({
  /** Where the caller found the row. If a load has moved it, `original` identifies it. */
  position: z.int().min(0),
  original: cellsSchema,
  /** Null deletes the row. */
  cells: cellsSchema.nullable(),
});
export type RowCorrection = z.infer<typeof rowCorrectionSchema>;

const correctionListSchema = z
  .array(rowCorrectionSchema)
  .max(MAX_EDITABLE_ROWS)
  .refine(
    (corrections) => new Set(corrections.map(({ position }) => position)).size === corrections.length,
    'Each position may be corrected once',
  );

export const ROW_CALLABLES = {
  /** Every row of a dataset that is small enough for the grid, in position order. */
  getEditableRows: { input: datasetIdSchema, output: z.object({ rows: z.array(cellsSchema) }) },
  /** One page of the rows that match every term, last row first. */
  findRows: {
    input: datasetIdSchema.extend({
      terms: z.array(searchTermSchema).max(MAX_SEARCH_TERMS),
      beforePosition: z.int().min(0).nullish(),
    }),
    output: z.object({ rows: z.array(foundRowSchema), hasMore: z.boolean() }),
  },
  /** One load, which leaves all other rows as they are, also those that arrived since the caller read. */
  editRows: {
    input: datasetIdSchema.extend({
      corrections: correctionListSchema,
      addedRows: z.array(cellsSchema).max(MAX_EDITABLE_ROWS).default([]),
      /** What to do with a correction whose `original` is no longer stored. */
      onConflict: z.enum(['refuse', 'skip']).default('refuse'),
      batchId: batchIdSchema.nullish(),
    }),
    output: loadResultSchema,
  },
} satisfies ContractTable;
