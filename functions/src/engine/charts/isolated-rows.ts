import { pairs, sort } from 'd3-array';

import { groupByValue, groupCodesByRange } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { mergeGroupings, numberPairs } from '../kernels/regroup-rows';
import type { Range } from '../ranges';
import { selectRows } from '../selection';
import { getColumn } from '../table';
import { getOwnTable } from '../targets/extended-table';
import type { ChartQuery } from './chart-query';
import type { DateField } from './date-scope';

/** The disjoint ranges between all ends of `ranges`, whose sums follow from those of `ranges` by subtraction. */
function splitAtBoundaries(ranges: readonly Range[]): Range[] {
  const boundaries = sort(new Set(ranges.flatMap(({ from, to }) => [from, to + 1])));
  return pairs(boundaries, (from, next) => ({ from, to: next - 1 }));
}

/**
 * Whether the metric's values in `ranges` of `dateField` reveal a single row. It tests every value of the fields that
 * the caller filters by, because the difference of two answers gives the rows that one of them leaves out.
 */
export function isolatesRow(query: ChartQuery, dateField: DateField, ranges: readonly Range[]): boolean {
  const table = getOwnTable(query.table);
  const dateColumn = getColumn(table, dateField);
  const predicates = query.predicates.filter(({ field }) => field.name !== dateField.name);
  const byRange = mergeGroupings(
    groupByValue(dateColumn),
    groupCodesByRange(dateColumn, splitAtBoundaries(ranges)),
  );
  const cells = predicates
    .filter(({ isOwn }) => !isOwn)
    .reduce((grouping, { field }) => numberPairs(grouping, groupByValue(getColumn(table, field))), byRange);
  const ownPredicates = predicates.filter(({ isOwn }) => isOwn);
  const { rows } = selectRows(query.table, ownPredicates, query.selection.scans);
  return accumulateRowCounts(rows, cells).includes(1);
}
