import { getQuotientParts, isExtensiveExpression, type Metric } from '../metrics/metric';
import {
  computeAdditiveContributions,
  computeQuotientContributions,
  computeRowShares,
  type Contributions,
  type GroupTotals,
  mapPeriods,
  type Periods,
  weighOwnChanges,
} from './contributions';
import { mapGroups, sumGroups } from './group-values';
import { findPlainMeasure } from './typical-rows';

/** A quantity in which a group can stand out. */
export interface Aspect {
  getValues: (totals: GroupTotals) => number[];
  computeContributions: (totals: Periods<GroupTotals>) => Contributions;
  /** Whether it grows with the number of rows, like a sum. More rows steady any other. */
  isExtensive: boolean;
  /** How far one unit in one row's measure moves its overall value. */
  getRowEffect: (totals: GroupTotals) => number;
  /** The lowest variance to assume for a group. */
  minGroupVariance?: number;
}

function createExtensiveAspect(getValues: Aspect['getValues'], rowEffect: number): Aspect {
  return {
    getValues,
    computeContributions: (totals) =>
      computeAdditiveContributions(mapPeriods(totals, getValues), totals.previous.rowCounts),
    isExtensive: true,
    getRowEffect: () => rowEffect,
  };
}

function createIntensiveAspect(getValues: Aspect['getValues']): Aspect {
  return {
    getValues,
    computeContributions: (totals) =>
      weighOwnChanges(mapPeriods(totals, getValues), computeRowShares(totals)),
    isExtensive: false,
    getRowEffect: ({ quotient, rowCounts }) => 1 / sumGroups(quotient?.denominators ?? rowCounts),
  };
}

const TOTAL = createExtensiveAspect(({ values }) => values, 1);
/** A count that has been at its ceiling for weeks can still miss one value by chance. */
const DISTINCT_COUNT: Aspect = { ...TOTAL, minGroupVariance: 1 };
const ROW_COUNT = createExtensiveAspect(({ rowCounts }) => rowCounts, 0);
const OWN_VALUE = createIntensiveAspect(({ values }) => values);
/** One row sets an extreme, and that row belongs to a group of every field. */
const EXTREME: Aspect = { ...OWN_VALUE, getRowEffect: () => 1 };
const VALUE_PER_ROW = createIntensiveAspect(({ values, rowCounts }) =>
  mapGroups(values, (value, group) => value / rowCounts[group]!),
);
const TYPICAL_ROW: Aspect = {
  ...createIntensiveAspect(({ typicalRows }) => typicalRows!),
  getRowEffect: () => 0,
};
const MIX_AND_RATE: Aspect = { ...OWN_VALUE, computeContributions: computeQuotientContributions };

/**
 * The first aspect is the metric itself. A sum's rows and its value per row are each steadier than the sum,
 * so they reveal a lost customer or a price cut that the sum's noise hides.
 */
export function listAspects(metric: Metric): [Aspect, ...Aspect[]] {
  const isPlain = findPlainMeasure(metric) !== undefined;
  const name = metric.expression.kind === 'input' ? metric.expression.input.name : null;
  if (name === 'count' && metric.inputs.length === 0) return [ROW_COUNT];
  if (metric.isAdditive) return [TOTAL, ROW_COUNT, isPlain ? TYPICAL_ROW : VALUE_PER_ROW];
  if (getQuotientParts(metric)) return [MIX_AND_RATE, isPlain ? TYPICAL_ROW : OWN_VALUE];
  if (name === 'distinct') return [DISTINCT_COUNT];
  if (name === 'min' || name === 'max') return [EXTREME];
  return isExtensiveExpression(metric.expression) ? [TOTAL] : [OWN_VALUE];
}
