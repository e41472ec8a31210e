import type { TargetNotes } from '@core/metrics/targets';

import type { GroupedRows } from '../aggregations/aggregate-function';
import { BLANK_CODE, groupByValue, groupCodesByRange } from '../dictionary';
import { mergeCounts } from '../kernels/accumulate';
import { isAdditiveTerm, listRowTerms } from '../metrics/metric';
import { formatDayRange, getEnclosingRange, type Range } from '../ranges';
import { countRows } from '../scans';
import type { Selection } from '../selection';
import type { DateColumn, Grouping } from '../table';
import { isWholePeriod, listCellShares, mergeCellShares } from './cell-shares';
import { getOwnColumn, getOwnRows } from './extended-table';

/** A number above zero for each group to show: one with selected rows, or with a target and no rows. */
export function countShownRows(rows: GroupedRows): Int32Array {
  const { table, selection } = rows;
  const ownCounts = countRows(selection, getOwnRows(rows).grouping);
  if (!table.extension) return ownCounts;
  const counts = ownCounts.slice();
  for (const aligned of table.extension.budgets.values()) {
    if (!aligned.hasAllDimensions) continue;
    for (const { group } of listCellShares(aligned, rows)) counts[group]!++;
  }
  return counts;
}

/** The groups whose target holds part of a period: those of `rows`, or those that `target` merges them into. */
export function findProratedGroups(rows: GroupedRows, target?: Grouping): Set<number> {
  const shares = [...(rows.table.extension?.budgets.values() ?? [])]
    .filter(({ budget }) => listRowTerms(budget.metric.expression).some(isAdditiveTerm))
    .flatMap((aligned) => {
      const cellShares = listCellShares(aligned, rows);
      return (target ? mergeCellShares(cellShares, target) : cellShares).filter(
        (share) => !isWholePeriod(aligned, share),
      );
    });
  return new Set(shares.map(({ group }) => group));
}

/** Whether a selected row has a date in `column` that lies outside the disjoint, ascending `ranges`. */
export function hasRowsOutside(selection: Selection, column: DateColumn, ranges: readonly Range[]): boolean {
  const ownColumn = getOwnColumn(column);
  const dayCounts = countRows(selection, groupByValue(ownColumn));
  return (
    mergeCounts(dayCounts, groupCodesByRange(ownColumn, ranges))[ranges.length]! > dayCounts[BLANK_CODE]!
  );
}

/** Null if the query reads no budget and no target per period. */
export function describeTargets(rows: GroupedRows): TargetNotes | null {
  if (!rows.table.extension) return null;
  const { missingFields, isUnavailable, dates } = rows.table.extension;
  return {
    missingFields,
    isUnavailable,
    isProrated: findProratedGroups(rows).size > 0,
    hasUncoveredRows: dates !== null && hasRowsOutside(rows.selection, dates.column, dates.coveredDays),
    ...(dates?.coveredDays[0] && { range: formatDayRange(getEnclosingRange(dates.coveredDays)) }),
  };
}
