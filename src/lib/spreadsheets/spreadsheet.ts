import type { CellValue, Field } from '@core/datasets/fields';

/** Excel's limit, less the header. */
export const MAX_XLSX_ROWS = 1_048_575;

export type SpreadsheetFormat = 'csv' | 'xlsx';

/** Text in a date column is written as a date if it is an ISO date. All other text stays text. */
export type ExportColumn = Pick<Field, 'name'> & Partial<Field>;

export interface ExportTable {
  columns: readonly ExportColumn[];
  rows: readonly CellValue[][];
}

export type ByteSink = (bytes: Uint8Array<ArrayBuffer>) => void;

/** Passes a file to its sink as the rows arrive, so that a large table is never in memory whole. */
export interface SpreadsheetWriter {
  addRows: (rows: readonly CellValue[][]) => void;
  finish: () => void;
}
