/** Text: the empty string is the blank. Numbers and dates (epoch days): NaN is the blank. */
export type ParsedColumn = { type: 'text'; values: string[] } | { type: 'number' | 'date'; values: number[] };

/** Validated rows, ready to store. */
export interface ParsedRows {
  rowCount: number;
  /** In the order of the dataset's fields. */
  columns: ParsedColumn[];
  /** Columns of the input that match no field. */
  skippedColumns: string[];
}
