import type { ComparisonBase } from '@core/queries/comparisons';
import type { Calculation, CrosstabColumn, Operands, ResultColumn } from '@core/queries/crosstab';
import { getChange } from '@core/trend/change';

import { toResultValue } from '../aggregate';
import { readValues } from '../charts/axis';
import type { ChartQuery } from '../charts/chart-query';
import { computeComparison } from '../charts/comparison';
import { replaceDateFilters } from '../charts/date-scope';
import { describeMetric, hasTargetTerm, isExtensiveExpression } from '../metrics/metric';
import { formatDayRange } from '../ranges';
import { computeTotalTarget } from '../targets/total-target';
import type { CellSet } from './cell-sets';
import { createChangeReader, findTotalRanges } from './changes';
import { aggregateLeaves, countLeafRows, type Cube } from './cube';
import type { Presence } from './presence';
import { createVarianceReader, describeVarianceTarget, listBudgetPresences, planVariance } from './variances';

/** By cell. A cell without an entry has no value. */
export interface ColumnValues {
  values: (number | null)[];
  operands?: (Operands | null)[];
}

/** `totals` holds the total that each cell of `set` is a share of, at `cell % totals.cellCount`. */
export type ColumnReader = (set: CellSet, totals: CellSet) => ColumnValues;

interface ColumnPlan {
  description?: Omit<ResultColumn, keyof CrosstabColumn>;
  /** The groups without rows for which the column has a value. */
  presences?: Presence[];
  /** Scans the rows. The reader holds the metric's states, so drop it before creating the next. */
  createReader: () => ColumnReader;
}

/** `query` has the column's metric. */
type ColumnPlanner = (cube: Cube, query: ChartQuery, column: CrosstabColumn) => ColumnPlan;

const BLANK_COLUMN: ColumnPlan = { createReader: () => () => ({ values: [] }) };

function planValue(cube: Cube, query: ChartQuery): ColumnPlan {
  return {
    presences: hasTargetTerm(query.metric.expression) ? listBudgetPresences(cube, query.selection) : [],
    createReader() {
      const leaves = aggregateLeaves(cube, query);
      return ({ byCell }) => ({ values: readValues(leaves.merge(byCell), query.metric, false) });
    },
  };
}

/** An average or a rate is no part of its total. */
function planShare(cube: Cube, query: ChartQuery): ColumnPlan {
  if (!isExtensiveExpression(query.metric.expression)) return BLANK_COLUMN;
  return {
    createReader() {
      const readColumn = planValue(cube, query).createReader();
      return (set, totals) => {
        const totalValues = readColumn(totals, totals).values;
        const values = readColumn(set, totals).values.map((value, cell) => {
          const total = totalValues[cell % totals.cellCount];
          return value === null || !total ? null : toResultValue(value / total);
        });
        return { values };
      };
    },
  };
}

function createDifferenceReader(
  readOperands: (set: CellSet) => (Operands | null)[],
  kind: 'difference' | 'fraction',
): ColumnReader {
  return (set) => {
    const operands = readOperands(set);
    return { operands, values: operands.map((pair) => getChange(pair?.current, pair?.base)?.[kind] ?? null) };
  };
}

/** A sum has the whole range to reach its target. Any other metric shows the target that it is held against. */
function planTarget(cube: Cube, query: ChartQuery): ColumnPlan {
  if (!query.target) return BLANK_COLUMN;
  const targetQuery = { ...query, target: query.target };
  const target = computeTotalTarget(targetQuery);
  const narrowed = query.metric.isAdditive ? undefined : planVariance(cube, targetQuery, target)?.target;
  return {
    ...planValue(cube, { ...(narrowed ?? query), metric: query.target.metric }),
    description: { target },
  };
}

function planVarianceColumn(cube: Cube, query: ChartQuery): ColumnPlan {
  if (!query.target) return BLANK_COLUMN;
  const targetQuery = { ...query, target: query.target };
  const target = computeTotalTarget(targetQuery);
  const plan = planVariance(cube, targetQuery, target);
  if (!plan) return { ...BLANK_COLUMN, description: { target } };
  return {
    description: {
      target: describeVarianceTarget(plan, target),
      ...(plan.elapsed && { elapsedRange: formatDayRange(plan.elapsed) }),
    },
    presences: listBudgetPresences(cube, plan.target.selection),
    createReader: () => createDifferenceReader(createVarianceReader(cube, plan), 'difference'),
  };
}

function createChangePlanner(defaultBase: ComparisonBase): ColumnPlanner {
  return (
    cube,
    metricQuery,
    { base = defaultBase, isRate = describeMetric(metricQuery.metric).format?.style === 'percent' },
  ) => {
    const { dateScope, dimensions } = cube;
    if (!dateScope) return BLANK_COLUMN;
    const query = { ...metricQuery, options: { ...metricQuery.options, comparison: base } };
    const scope = { cube, query, dateScope };
    const createReader = () =>
      createDifferenceReader(createChangeReader(scope), isRate ? 'difference' : 'fraction');
    const ranges = findTotalRanges(scope);
    if (!ranges) return { createReader };
    // Without the groups that have disappeared, the changes would not account for the total's.
    const earlierGroups = {
      counts: countLeafRows(cube, replaceDateFilters(query, dateScope, ranges.previous).selection),
      ignoredFieldNames: dimensions.flatMap(({ field, grain }) => (grain ? field.name : [])),
    };
    return {
      createReader,
      description: { comparison: computeComparison(query, dateScope, ranges) },
      presences: [earlierGroups],
    };
  };
}

export const COLUMN_PLANNERS: Record<Calculation, ColumnPlanner> = {
  value: planValue,
  target: planTarget,
  variance: planVarianceColumn,
  'previous-period': createChangePlanner('previous-period'),
  'previous-year': createChangePlanner('previous-year'),
  share: planShare,
};
