import { MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import type { EpochDay } from '@core/time/calendar';

/** A workbook's number that is shown with a currency or as a percentage. */
interface Quantity {
  value: number;
  /** A currency code or `%`. */
  unit: string;
}

/** Text is trimmed and the empty string is the blank. A workbook's date is ISO text without a zone. */
export type RawCell = string | number | Quantity;

export interface RawRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: RawCell[];
}

/** A sheet or a delimited text. Rows are visited, so that a large text is never in memory as cells. */
export interface RowSource {
  sheet: string | null;
  /** A sheet's width. In delimited text, the header decides it. */
  columnCount?: number;
  /** The day that a workbook's serial numbers count from. */
  serialEpochDay?: EpochDay;
  /** The first non-blank rows, for finding the header. */
  leadingRows: RawRow[];
  /** Comma-separated files and JSON write `1.250` for one and a quarter. */
  impliesDecimalPoint: boolean;
  /** Visits the non-blank rows in order. */
  forEachRow(visit: (row: RawRow) => void): void;
}

export interface SourceList {
  /** In the file's order. */
  sources: RowSource[];
  /** Read only when asked for by name. */
  hiddenSources?: RowSource[];
  /** The sheet that a workbook was saved on. */
  activeSheet?: string;
}

export const LEADING_ROW_COUNT = 50;

/** Twice a full dataset, which leaves room for blank and skipped columns. */
export const MAX_CELLS_PER_FILE = 40_000_000;

/** Stands for a formula whose result the workbook does not store. No trimmed text equals it. */
export const UNCALCULATED_CELL = '= ';

export function isFilled(cell: RawCell | undefined): boolean {
  return cell !== '' && cell !== undefined;
}

export function countFilledCells({ cells }: RawRow): number {
  return cells.reduce<number>((count, cell) => count + Number(cell !== ''), 0);
}

export function createContentSizeError(maxBytes: number): DomainError {
  return new DomainError('fileContentTooLarge', { megabytes: maxBytes / MEBIBYTE });
}

export function formatRawCell(cell: RawCell): string {
  return String(typeof cell === 'object' ? cell.value : cell);
}
