// A waterfall stands on the same base as a KPI or a summary table under the same filters.
import type { Operands } from '@core/queries/crosstab';
import type { WaterfallResult } from '@core/queries/waterfall';

import { readValues } from '../charts/axis';
import { computeComparison } from '../charts/comparison';
import { replaceDateFilters } from '../charts/date-scope';
import type { CellSet } from '../crosstab/cell-sets';
import { createChangeReader, findTotalRanges } from '../crosstab/changes';
import { aggregateLeaves, type Cube } from '../crosstab/cube';
import { createVarianceReader, describeVarianceTarget, planVariance } from '../crosstab/variances';
import { formatDayRange } from '../ranges';
import type { Selection } from '../selection';
import { computeTotalTarget, type TargetQuery } from '../targets/total-target';

interface WaterfallBase {
  description: Pick<WaterfallResult, 'comparison' | 'target' | 'currentDays'>;
  /** Absent if nothing can be compared. */
  reader?: {
    readOperands: (set: CellSet) => (Operands | null)[];
    /** The rows behind the current values. */
    selection: Selection;
  };
}

function resolveTarget(cube: Cube, query: TargetQuery): WaterfallBase {
  const target = computeTotalTarget(query);
  const plan =
    target.value !== null && target.missingFields.length === 0 && planVariance(cube, query, target);
  if (!plan) return { description: { target } };

  const readVariances = createVarianceReader(cube, plan);
  const actuals = aggregateLeaves(cube, plan.actual);
  // A group without a target has no variance, but all of its value counts towards the total's.
  function readOperands(set: CellSet): Operands[] {
    const variances = readVariances(set);
    return readValues(actuals.merge(set.byCell), query.metric, true).map((current, cell) => ({
      current,
      base: variances[cell]?.base ?? null,
    }));
  }
  const days = plan.elapsed ? formatDayRange(plan.elapsed) : target.range;
  const field = cube.dateScope?.field.name;
  return {
    description: {
      target: describeVarianceTarget(plan, target),
      ...(days && field && { currentDays: { ...days, field } }),
    },
    reader: { readOperands, selection: plan.actual.selection },
  };
}

function resolveEarlierPeriod(cube: Cube): WaterfallBase {
  const { query, dateScope } = cube;
  const ranges = dateScope && findTotalRanges({ cube, query, dateScope });
  if (!ranges) return { description: {} };
  return {
    description: {
      comparison: computeComparison(query, dateScope, ranges),
      currentDays: { ...formatDayRange(ranges.current), field: dateScope.field.name },
    },
    reader: {
      readOperands: createChangeReader({ cube, query, dateScope }),
      selection: replaceDateFilters(query, dateScope, ranges.current).selection,
    },
  };
}

/** The target of the cube's query if it has one, and otherwise the period that its comparison names. */
export function resolveBase(cube: Cube): WaterfallBase {
  const { target } = cube.query;
  return target ? resolveTarget(cube, { ...cube.query, target }) : resolveEarlierPeriod(cube);
}
