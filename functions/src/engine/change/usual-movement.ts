// A dozen periods estimate a variance poorly, so groups borrow from their field, and fields from each other.
import { pairs, sum } from 'd3-array';
import { quickselect } from 'simple-statistics';

import type { Aspect } from './aspects';
import {
  type ChangeQuery,
  computeRowShares,
  type Contributions,
  type GroupTotals,
  type Periods,
  toShares,
} from './contributions';
import { mapGroups, sumGroups } from './group-values';

/** One field's groups in the compared periods and in each reference period. */
export interface FieldHistory extends Pick<ChangeQuery, 'lengthRatio'> {
  totals: Periods<GroupTotals>;
  references: GroupTotals[][];
  history: GroupTotals[];
}

export interface VarianceEstimate {
  variance: number;
  degreesOfFreedom: number;
}

/** One aspect of one field. Arrays are by group. */
export interface Movement {
  contributions: Contributions;
  /** Without the part that is due to the length of the periods. */
  change: number;
  /** The contribution less what it would have been had all groups changed alike. */
  excesses: number[];
  /** The fraction of the overall variance that a group of this size and weight would have. */
  varianceShares: number[];
  /** The variance of each excess between the reference periods, and of the overall change. */
  observed: { groupVariances: number[]; changeVariance: number; degreesOfFreedom: number };
  /** The overall variance that the groups' movements imply. */
  pooled: VarianceEstimate;
}

/** Successive differences share a period, so each is worth less than one independent value. */
const DEGREES_PER_DIFFERENCE = 2 / 3;
/** Beyond this standard score, an estimate is too far from the pooled one to borrow from it. */
const MAX_POOLING_SCORE = 2.6;
/** Groups differ somewhat even where that cannot be shown, so a pooled estimate weighs no more than this. */
const MAX_POOLED_WEIGHT = 40;

export function computeExcesses({ values, expectedShares }: Contributions): {
  excesses: number[];
  change: number;
} {
  const change = sumGroups(values);
  return { change, excesses: mapGroups(values, (value, group) => value - expectedShares[group]! * change) };
}

function countRows({ previous, current }: Periods<GroupTotals>): number {
  return previous.totalRowCount + current.totalRowCount;
}

/** By group, over all periods. */
function sumMagnitudes(valuesByPeriod: readonly number[][]): number[] {
  const sums = mapGroups(valuesByPeriod[0]!, () => 0);
  for (const values of valuesByPeriod) {
    for (let group = 0; group < sums.length; group++) sums[group]! += Math.abs(values[group]!) || 0;
  }
  return sums;
}

function computeVarianceShares({ totals, references }: FieldHistory, aspect: Aspect): number[] {
  const periods = [totals.previous, ...references.flat()];
  const usualRowShares = toShares(sumMagnitudes(periods.map(({ rowCounts }) => rowCounts)));
  const usualShares = aspect.isExtensive
    ? toShares(sumMagnitudes(periods.map(aspect.getValues)))
    : usualRowShares;
  // A rare group that happens to have more rows now has more noise now; so has one whose rows are large.
  return toShares(
    mapGroups(computeRowShares(totals), (rowShare, group) => {
      const rowSize = usualShares[group]! / usualRowShares[group]! || 1;
      return (Math.max(rowShare, usualRowShares[group]!) + usualRowShares[group]!) * (1 + rowSize ** 2);
    }),
  );
}

/** The variance of a group's excess, as a fraction of the overall variance. */
export function getExcessVarianceShare(
  { contributions, varianceShares }: Pick<Movement, 'contributions' | 'varianceShares'>,
  group: number,
): number {
  const share = contributions.expectedShares[group]!;
  return (1 - share) ** 2 * varianceShares[group]! + share ** 2 * (1 - varianceShares[group]!);
}

/** It reorders `values`. */
function selectLowMedian(values: number[]): number | undefined {
  const rank = (values.length - 1) >> 1;
  quickselect(values, rank);
  return values[rank];
}

/** When most groups rise, their noise rises with them, by more than the number of rows accounts for. */
function getGrowthFactor({ previous, current }: Periods<GroupTotals>, aspect: Aspect): number {
  const previousValues = aspect.getValues(previous);
  const ratios = mapGroups(aspect.getValues(current), (value, group) => value / previousValues[group]!);
  const typicalRatio = selectLowMedian(ratios.filter(Number.isFinite)) ?? 1;
  const rowRatio = aspect.isExtensive ? current.totalRowCount / previous.totalRowCount : 1;
  return Math.max(1, Math.max(typicalRatio, 0) ** 2 / Math.max(rowRatio, 1));
}

/** Scaled to the size of the compared periods. */
function observeVariances({ totals, references }: FieldHistory, aspect: Aspect): Movement['observed'] {
  const steps = references
    .flatMap((chain) => pairs(chain, (previous, current) => ({ previous, current })))
    .filter(({ previous, current }) => previous.totalRowCount > 0 && current.totalRowCount > 0);
  const rowRatios = steps.map((step) => countRows(step) / countRows(totals));
  const rowRatioSum = sum(rowRatios);
  const groupVariances = mapGroups(totals.current.values, () => 0);
  const growthFactor = getGrowthFactor(totals, aspect);
  let changeVariance = 0;
  steps.forEach((step, position) => {
    const weight = aspect.isExtensive ? 1 / rowRatioSum : rowRatios[position]! / steps.length;
    const { excesses, change } = computeExcesses(aspect.computeContributions(step));
    for (let group = 0; group < excesses.length; group++)
      groupVariances[group]! += growthFactor * weight * excesses[group]! ** 2 || 0;
    changeVariance += weight * change ** 2 || 0;
  });
  return { groupVariances, changeVariance, degreesOfFreedom: DEGREES_PER_DIFFERENCE * steps.length };
}

export function measureMovement(history: FieldHistory, aspect: Aspect): Movement {
  const contributions = aspect.computeContributions(history.totals);
  const varianceShares = computeVarianceShares(history, aspect);
  const observed = observeVariances(history, aspect);
  const shares = mapGroups(varianceShares, (_share, group) =>
    getExcessVarianceShare({ contributions, varianceShares }, group),
  );
  const effectiveGroupCount =
    sumGroups(shares) ** 2 / sumGroups(mapGroups(shares, (share) => share ** 2)) || 0;
  const pooled = {
    variance: sumGroups(observed.groupVariances) / sumGroups(shares) || 0,
    degreesOfFreedom: observed.degreesOfFreedom * Math.max(1, effectiveGroupCount - 1),
  };
  const { excesses, change } = computeExcesses(contributions);
  const lengthEffect = aspect.isExtensive
    ? (history.lengthRatio - 1) * sumGroups(aspect.getValues(history.totals.previous))
    : 0;
  return { contributions, excesses, change: change - lengthEffect, varianceShares, observed, pooled };
}

export function poolEstimates(estimates: readonly VarianceEstimate[]): VarianceEstimate {
  let degreesOfFreedom = 0;
  let squareSum = 0;
  for (const estimate of estimates) {
    degreesOfFreedom += estimate.degreesOfFreedom || 0;
    squareSum += estimate.variance * estimate.degreesOfFreedom || 0;
  }
  return { variance: squareSum / degreesOfFreedom, degreesOfFreedom };
}

/** Blends `own` with `pooled`, unless the two clearly differ (by the Wilson–Hilferty approximation). */
export function moderateEstimate(own: VarianceEstimate, pooled: VarianceEstimate): VarianceEstimate {
  const [ownSpread, pooledSpread] = [2 / (9 * own.degreesOfFreedom), 2 / (9 * pooled.degreesOfFreedom)];
  const score =
    (Math.cbrt(own.variance / pooled.variance) - 1 + ownSpread) / Math.sqrt(ownSpread + pooledSpread);
  if (Math.abs(score) > MAX_POOLING_SCORE) return own;
  const pooledWeight = Math.min(pooled.degreesOfFreedom, MAX_POOLED_WEIGHT);
  const { variance } = poolEstimates([own, { variance: pooled.variance, degreesOfFreedom: pooledWeight }]);
  return { variance, degreesOfFreedom: pooled.degreesOfFreedom };
}

/** Without reference periods: the overall variance that the other groups' changes imply, for each group. */
export function createPeerEstimator({ contributions, varianceShares }: Movement) {
  const { values, expectedShares } = contributions;
  const change = sumGroups(values);
  const getProduct = (left: number[], right: number[], group: number) =>
    (left[group]! * right[group]!) / varianceShares[group]! || 0;
  const createPeerSum = (left: number[], right: number[]) => {
    const total = sum(values, (_value, group) => getProduct(left, right, group));
    return (group: number) => total - getProduct(left, right, group);
  };
  const sumValueSquares = createPeerSum(values, values);
  const sumProducts = createPeerSum(values, expectedShares);
  const sumShareSquares = createPeerSum(expectedShares, expectedShares);
  const degreesOfFreedom = sum(varianceShares, (share) => Number(share > 0)) - 2;
  return (group: number): VarianceEstimate => {
    const peerChange = (change - values[group]!) / (1 - expectedShares[group]!);
    const squaredError =
      sumValueSquares(group) - 2 * peerChange * sumProducts(group) + peerChange ** 2 * sumShareSquares(group);
    return { variance: degreesOfFreedom > 1 ? squaredError / degreesOfFreedom : Infinity, degreesOfFreedom };
  };
}
