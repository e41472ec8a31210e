import { z } from 'zod';

import type { ErrorParameters, ErrorReason } from '../errors/domain-error';
import type { CellValue, Field } from './fields';
import { overlapChoiceSchema } from './loads';

/** The answers that settle each kind of ambiguity in a file. */
export const READ_OPTION_CHOICES = {
  dateOrder: ['dmy', 'mdy'],
  decimalMark: ['point', 'comma'],
  totalsRow: ['skip', 'keep'],
  /** Cells that are not of their field's type. */
  invalidValues: ['blank'],
  /** Dataset fields for which the file has no column. */
  missingFields: ['blank'],
} as const;

/** The loader takes these as query parameters; the app collects them as answers to `FileQuestion`s. */
export const readOptionsSchema = z
  .object({
    sheet: z.string().max(100),
    dateOrder: z.enum(READ_OPTION_CHOICES.dateOrder),
    decimalMark: z.enum(READ_OPTION_CHOICES.decimalMark),
    totalsRow: z.enum(READ_OPTION_CHOICES.totalsRow),
    invalidValues: z.enum(READ_OPTION_CHOICES.invalidValues),
    missingFields: z.enum(READ_OPTION_CHOICES.missingFields),
    overlap: overlapChoiceSchema,
  })
  .partial();
export type ReadOptions = z.infer<typeof readOptionsSchema>;

export interface FileQuestion {
  /** The option that settles the question. */
  option: keyof typeof READ_OPTION_CHOICES;
  /** `formatErrorMessage(reason, parameters, language)` states the cause. */
  reason: ErrorReason;
  /** `row`, `column` and `value`, where the cause has them. */
  parameters: ErrorParameters;
}

export interface FilePreview {
  /** Empty unless the file is a workbook. */
  sheets: string[];
  sheet: string | null;
  fields: Field[];
  /** The first rows as they will be stored, in the order of `fields`. */
  sampleRows: CellValue[][];
  rowCount: number;
  /** Columns of the file that match no field. */
  skippedColumns: string[];
  /** The file loads only once this is empty. */
  questions: FileQuestion[];
}
