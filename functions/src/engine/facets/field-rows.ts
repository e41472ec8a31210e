import type { Aggregate } from '../aggregate';
import { getDictionarySize, groupByValue } from '../dictionary';
import { listAllRows } from '../kernels/filter-rows';
import { memoizeByColumn } from '../memoize';
import type { Predicate } from '../predicates';
import { countRows } from '../scans';
import type { Selection } from '../selection';
import type { Column, DateColumn, Grouping, TextColumn } from '../table';

export type CodedColumn = TextColumn | DateColumn;

/** One dataset's part of a filterable field. */
export interface FieldRows<FieldColumn extends Column = Column> {
  column: FieldColumn;
  /** The rows to count. */
  selection: Selection;
  /** The rows whose values may be listed; null for all rows. */
  domainRows: Int32Array | null;
  /** The request's `filters` on this field. */
  inherited: readonly Predicate[];
  /** The field's own selection, which `selection` ignores. */
  selected: readonly Predicate[];
  /** Equal for two parts, of any calls, only if they give each value the same count and metric. */
  getTotalsKey: () => string;
  /** Present in the part of the metric's dataset. */
  metric?: { isAdditive: boolean; aggregate: (selection: Selection, grouping: Grouping) => Aggregate };
}

/** Reads the codes as they are stored. The kernels' four-byte copies of a whole portal's fields would not fit the cache. */
export function countCodes(column: CodedColumn, rows: Int32Array): Int32Array {
  const { codes } = column;
  const counts = new Int32Array(getDictionarySize(column));
  for (let i = 0; i < rows.length; i++) counts[codes[rows[i]!]!]!++;
  return counts;
}

export const countAllCodes = memoizeByColumn((column: CodedColumn) =>
  countCodes(column, listAllRows(column.codes.length)),
);

/** By code: how many of the rows to count have it. */
export function countSelectedCodes({ column, selection, metric }: FieldRows<CodedColumn>): Int32Array {
  // A metric needs the kernels' counts anyway.
  if (metric) return countRows(selection, groupByValue(column));
  const { rows } = selection;
  return rows.length === column.codes.length ? countAllCodes(column) : countCodes(column, rows);
}
