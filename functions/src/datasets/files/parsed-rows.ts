import type { ParsedColumn } from '../../engine/build-column';

/** Validated rows, ready to store. */
export interface ParsedRows {
  rowCount: number;
  /** In the order of the dataset's fields. */
  columns: ParsedColumn[];
  /** Columns of the input that match no field. */
  skippedColumns: string[];
  /** Where each row is in the input, for messages. Default: its position. */
  rowNumbers?: number[];
  /** Fields for which the input has no column. Their cells are blank. */
  absentFieldIndexes?: number[];
}
