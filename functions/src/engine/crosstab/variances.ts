import type { ChartTarget } from '@core/metrics/targets';
import type { Operands } from '@core/queries/crosstab';

import { readValues } from '../charts/axis';
import { groupAll } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { parseDayRange, type Range } from '../ranges';
import type { Selection } from '../selection';
import { findProratedGroups } from '../targets/target-notes';
import { narrowToDays, planPace, readActuals, type TargetQuery } from '../targets/total-target';
import { isInMonths } from '../time/period-shift';
import type { CellSet } from './cell-sets';
import { aggregateLeaves, type Cube } from './cube';
import type { Presence } from './presence';

/** The rows on which a metric is held against its target. */
export interface VariancePlan {
  actual: TargetQuery;
  target: TargetQuery;
  /** The part of `target` that is not due yet: `share` of the target of `query`. */
  deferred?: { query: TargetQuery; share: number };
  /** Set in an unfinished period. */
  elapsed?: Range;
}

/** A sum in an unfinished period is held against the target of its complete days. Null if there is none yet. */
export function planVariance(
  { dimensions }: Cube,
  query: TargetQuery,
  total: ChartTarget,
): VariancePlan | null {
  const dates = query.table.extension?.dates;
  if (!dates || !total.range) return { actual: query, target: query };
  const range = parseDayRange(total.range);
  const selectDays = (days: Range) => narrowToDays(query, dates.column, days);
  if (!total.isUnfinished || total.kind === 'level') {
    const compared = total.hasUncoveredRows || total.isCut ? selectDays(range) : query;
    return { actual: compared, target: compared };
  }

  const pace = planPace(query, dates.column, range);
  if (!pace) return null;
  const { elapsed, runningMonth } = pace;
  const actual = selectDays(elapsed);
  // A day or a week has its own share of the month's target, whatever the month's working days are.
  const splitsMonths = dimensions.some(({ grain }) => grain && !isInMonths({ unit: grain }));
  if (!runningMonth || splitsMonths) return { actual, target: actual, elapsed };
  const deferred = { query: selectDays(runningMonth.days), share: runningMonth.remainingShare };
  return { actual, target: selectDays({ ...range, to: runningMonth.days.to }), deferred, elapsed };
}

/** `total`, which in an unfinished period is prorated only if the complete days cut one of the target's periods. */
export function describeVarianceTarget({ actual, elapsed }: VariancePlan, total: ChartTarget): ChartTarget {
  if (!elapsed) return total;
  const elapsedRows = { ...actual, grouping: groupAll(actual.table.rowCount) };
  return { ...total, isProrated: findProratedGroups(elapsedRows).size > 0 };
}

/** Returns a function that gives the actual and the target of a set's cells. */
export function createVarianceReader(
  cube: Cube,
  { actual, target, deferred }: VariancePlan,
): (set: CellSet) => (Operands | null)[] {
  const targetMetric = target.target.metric;
  const aggregateTarget = (query: TargetQuery) => aggregateLeaves(cube, { ...query, metric: targetMetric });
  const actuals = aggregateLeaves(cube, actual);
  const targets = aggregateTarget(target);
  const deferredTargets = deferred && aggregateTarget(deferred.query);

  return ({ byCell }) => {
    const cellActuals = actuals.merge(byCell);
    const actualValues = readActuals(cellActuals, actual.metric);
    const deferredValues = deferredTargets
      ? readValues(deferredTargets.merge(byCell), targetMetric, false)
      : [];
    return readValues(targets.merge(byCell), targetMetric, false).map((value, cell) => {
      if (value === null || (!actual.metric.isAdditive && cellActuals.rowCounts[cell] === 0)) return null;
      return {
        current: actualValues[cell]!,
        base: value - (deferred?.share ?? 0) * (deferredValues[cell] ?? 0),
      };
    });
  };
}

/** One for each budget of the query, from its rows that pass the filters of `selection`. */
export function listBudgetPresences({ query, byRow }: Cube, selection: Selection): Presence[] {
  return Array.from(query.table.extension?.budgets.values() ?? [], ({ rows, lackedFieldNames }) => ({
    counts: accumulateRowCounts(selection.selectAmong(rows).rows, byRow),
    ignoredFieldNames: lackedFieldNames,
  }));
}
