import { DomainError } from '@core/errors/domain-error';
import { MEBIBYTE } from '@core/common/limits';

/** Text is trimmed and the empty string is the blank. A Date holds a wall-clock time in its UTC fields. */
export type RawCell = string | number | Date;

export interface RawRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: RawCell[];
}

/** A sheet or a delimited text. Rows are visited, not held, so a large file is never in memory as cells. */
export interface RowSource {
  sheet: string | null;
  /** The first non-blank rows, for finding the header. */
  leadingRows: RawRow[];
  /** Comma-separated files and JSON write `1.250` for one and a quarter. */
  impliesDecimalPoint: boolean;
  /** Visits the non-blank rows in order. */
  forEachRow(visit: (row: RawRow) => void): void;
}

export const LEADING_ROW_COUNT = 50;

/** Twice a full dataset, which leaves room for blank and skipped columns. */
export const MAX_CELLS_PER_FILE = 40_000_000;

export function isFilled(cell: RawCell): boolean {
  return cell !== '';
}

export function createContentSizeError(maxBytes: number): DomainError {
  return new DomainError('fileContentTooLarge', { megabytes: maxBytes / MEBIBYTE });
}

export function formatRawCell(cell: RawCell): string {
  if (!(cell instanceof Date)) return String(cell);
  return cell
    .toISOString()
    .replace(/(T00:00:00)?\.\d+Z$/, '')
    .replace('T', ' ');
}
