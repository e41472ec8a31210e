import type { Aggregate } from '../aggregate';
import { groupByValue } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { filterCounted, listAllRows } from '../kernels/filter-rows';
import { memoizeByColumn } from '../memoize';
import type { Predicate } from '../predicates';
import { countRows } from '../scans';
import type { Selection } from '../selection';
import { type Column, type DateColumn, getRowCount, type Grouping, type TextColumn } from '../table';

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
  /** Present in the part of the metric's dataset. */
  aggregateMetric?: (grouping: Grouping) => Aggregate;
}

/** Applies `summarize` to a field's domain. The summary of all rows depends on no query, so it is kept. */
export function createDomainSummary<FieldColumn extends Column, Summary extends object>(
  summarize: (column: FieldColumn, rows: Int32Array) => Summary,
): (domain: Pick<FieldRows<FieldColumn>, 'column' | 'domainRows'>) => Summary {
  const summarizeAllRows = memoizeByColumn((column: FieldColumn) =>
    summarize(column, listAllRows(getRowCount(column))),
  );
  return ({ column, domainRows }) => (domainRows ? summarize(column, domainRows) : summarizeAllRows(column));
}

function getCodeCount(column: TextColumn | DateColumn): number {
  return column.type === 'text' ? column.labels.length : column.days.length;
}

/** Reads the codes as they are stored. The kernels' four-byte copies of a whole portal's fields would not fit the cache. */
function countCodes(column: TextColumn | DateColumn, rows: Int32Array): Int32Array {
  const { codes } = column;
  const counts = new Int32Array(getCodeCount(column));
  for (let i = 0; i < rows.length; i++) counts[codes[rows[i]!]!]!++;
  return counts;
}

/** The row count of each code in a field's domain, and the codes that occur there, ascending. */
export const countDomain = createDomainSummary((column: TextColumn | DateColumn, rows) => {
  const counts = accumulateRowCounts(rows, {
    codes: new Uint32Array(column.codes),
    groupCount: getCodeCount(column),
  });
  return { counts, codes: filterCounted(listAllRows(counts.length), counts) };
});

/** By code: how many of the rows to count have it. */
export function countSelectedRows({
  column,
  selection,
  aggregateMetric,
}: FieldRows<TextColumn | DateColumn>): Int32Array {
  if (selection.rows.length === column.codes.length) return countDomain({ column, domainRows: null }).counts;
  // A metric needs the kernels' counts anyway.
  return aggregateMetric ? countRows(selection, groupByValue(column)) : countCodes(column, selection.rows);
}
