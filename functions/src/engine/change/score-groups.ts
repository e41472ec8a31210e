import { deviation, mean, sum } from 'd3-array';

import { toNormalScore } from '../statistics';
import type { Aspect } from './aspects';
import type { GroupTotals } from './contributions';
import { mapGroups, sumGroups } from './group-values';
import { type Contrast, createLevelContrasts } from './usual-level';
import {
  createPeerEstimator,
  type FieldHistory,
  getExcessVarianceShare,
  moderateEstimate,
  type Movement,
  type VarianceEstimate,
} from './usual-movement';

export interface FieldEvidence extends FieldHistory {
  /** By group: how much its largest row differs between the periods. */
  largestRowChanges: Float64Array;
  /** Whether `group` has the same share of the rows in every period. */
  hasFixedRows: (group: number) => boolean;
}

/** Standard normal scores of one group in one aspect. */
export interface GroupScore {
  /** For the hypothesis that this group moved and the others did not. */
  own: number;
  /** For its excess over the other groups. */
  excess: number;
  /** For the overall change, positive if that goes the group's way. */
  change: number;
  /** `own` before allowing for the error of the variance. Unlike `own`, it still ranks overwhelming evidence. */
  statistic: number;
  /** As `own`, but from the two compared periods alone. */
  difference: number;
  /** As `own`, but an unusual previous period counts only as far as the group has moved since. */
  move: number;
}

/** Of the overall value, so that a trifle in otherwise exact data proves nothing. */
const MIN_RELATIVE_NOISE = 0.0005;
/** The part of a group's usual variance that its largest row makes up. */
const LARGEST_ROW_SHARE = 0.25;

function getMinVariance({ totals }: FieldHistory, aspect: Aspect): number {
  const values = mapGroups(aspect.getValues(totals.previous), Math.abs);
  return (MIN_RELATIVE_NOISE * (aspect.isExtensive ? sumGroups(values) : (mean(values) ?? 0))) ** 2;
}

/** A group's average also moves when its rows happen to fall on stronger days, which no single day shows. */
function getTimingVariance({ totals, references }: FieldHistory, aspect: Aspect): number {
  if (aspect.isExtensive) return 0;
  const getOverallValue = (period: GroupTotals) =>
    sumGroups(mapGroups(aspect.getValues(period), (value, group) => value * period.rowCounts[group]!)) /
    period.totalRowCount;
  const spread = mean(references, (chain) => deviation(chain, getOverallValue)) ?? 0;
  return sum([totals.previous, totals.current], ({ totalRowCount }) => spread ** 2 / totalRowCount);
}

/** Scores the groups of a field and the overall change. `pooled` is the estimate of all fields together. */
export function createScorer(
  evidence: FieldEvidence,
  aspect: Aspect,
  movement: Movement,
  pooled: VarianceEstimate,
) {
  const { contributions, change, excesses, observed } = movement;
  const { degreesOfFreedom } = observed;
  const minVariance = getMinVariance(evidence, aspect);
  const fieldEstimate = moderateEstimate(movement.pooled, pooled);
  const changeEstimate = moderateEstimate({ variance: observed.changeVariance, degreesOfFreedom }, pooled);
  const estimateFromPeers = degreesOfFreedom === 0 ? createPeerEstimator(movement) : null;
  const changeNoise = estimateFromPeers
    ? Infinity
    : Math.sqrt(Math.max(changeEstimate.variance, fieldEstimate.variance, minVariance));
  const timingVariance = getTimingVariance(evidence, aspect);
  const rowEffect = aspect.getRowEffect(evidence.totals.current);
  const references = evidence.references.flat();
  const listLevelContrasts = createLevelContrasts(evidence, aspect, movement);

  function estimateVariance(group: number, share: number): VarianceEstimate {
    if (estimateFromPeers) return estimateFromPeers(group);
    const own = { variance: observed.groupVariances[group]! / share, degreesOfFreedom };
    // A group that often has no rows only looks steady.
    const isRare = references.some(({ rowCounts }) => rowCounts[group] === 0);
    return isRare && own.variance < fieldEstimate.variance
      ? fieldEstimate
      : moderateEstimate(own, fieldEstimate);
  }

  function scoreGroup(group: number): GroupScore {
    const share = getExcessVarianceShare(movement, group);
    const estimate = estimateVariance(group, share);
    const isFixed = evidence.hasFixedRows(group);
    const variance = Math.max(
      share * (estimate.variance + (isFixed ? 0 : timingVariance)),
      share * minVariance,
      aspect.minGroupVariance ?? 0,
    );
    // One large order is chance, unless it dwarfs the usual movement of the whole.
    const largestRow = isFixed ? 0 : Math.min(evidence.largestRowChanges[group]! * rowEffect, changeNoise);
    const rowVariance = Math.max(0, largestRow ** 2 - LARGEST_ROW_SHARE * variance);
    const sign = Math.sign(excesses[group]!);
    const toScore = (value: number) => toNormalScore(value, estimate.degreesOfFreedom) || 0;

    function testContrast(contrast: Contrast) {
      const noise = Math.sqrt(contrast.varianceRatio * variance + rowVariance);
      const overallNoise = Math.sqrt(contrast.varianceRatio) * changeNoise;
      // A move of this group alone shows in its excess and in the overall change, which are independent.
      const excess = (sign * contrast.excess) / noise;
      const overall = (sign * contrast.change) / overallNoise;
      const overallWeight = noise / (1 - contributions.expectedShares[group]!) / overallNoise;
      const explainedOverall = Math.min(overall, excess * overallWeight + 1);
      const combined = (excess + overallWeight * explainedOverall) / Math.hypot(1, overallWeight);
      return { excess, overall, statistic: Math.max(combined || 0, 0) };
    }

    const difference = testContrast({ excess: excesses[group]!, change, varianceRatio: 1 });
    const [departure, reversion] = listLevelContrasts(group, {
      variance,
      degreesOfFreedom: estimate.degreesOfFreedom,
    });
    // Testing both `departure` and `difference` would raise the false positive rate.
    const departureTest = departure && departure.varianceRatio < 1 ? testContrast(departure) : difference;
    const reversionTest = reversion ? testContrast(reversion) : departureTest;
    const { statistic, excess, overall } =
      reversionTest.statistic > departureTest.statistic ? reversionTest : departureTest;
    return {
      own: toScore(statistic),
      excess: toScore(excess),
      change: toScore(overall),
      statistic,
      difference: toScore(difference.statistic),
      move: toScore(Math.max(departureTest.statistic, Math.min(statistic, difference.statistic))),
    };
  }

  const changeStatistic = Math.abs(change) / Math.sqrt(Math.max(changeEstimate.variance, minVariance));
  return {
    scoreGroup,
    /** The score of the overall change's magnitude. Null without reference periods. */
    changeScore: estimateFromPeers
      ? null
      : toNormalScore(changeStatistic || 0, changeEstimate.degreesOfFreedom),
  };
}
