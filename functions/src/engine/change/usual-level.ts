// The difference of two periods holds the noise of both. Held against the mean of several, either one is clearer.
import { sum } from 'd3-array';

import type { Aspect } from './aspects';
import {
  computeExcesses,
  type FieldHistory,
  moderateEstimate,
  type Movement,
  type VarianceEstimate,
} from './usual-movement';

/** One way to measure a group's move. */
export interface Contrast {
  excess: number;
  /** The overall change, measured alike. */
  change: number;
  /** The variance of `excess`, as a fraction of that of the difference between the compared periods. */
  varianceRatio: number;
}

/** A return to the usual level is rarer than a departure, since many departures last, and so needs more evidence. */
const RETURN_VARIANCE_FACTOR = 1.25;

/** Of a group's excess in `moves` and in the previous period itself, which is 0, by Welford's algorithm. */
function summarizeDistances(moves: readonly { excesses: number[] }[], group: number) {
  let count = 1;
  let total = 0;
  let runningMean = 0;
  let squareSum = 0;
  for (const { excesses } of moves) {
    const distance = excesses[group]!;
    if (Number.isNaN(distance)) continue;
    const deviation = distance - runningMean;
    count += 1;
    total += distance;
    runningMean += deviation / count;
    squareSum += deviation * (distance - runningMean);
  }
  return { offset: total / count, variance: count > 1 ? squareSum / (count - 1) : 0 };
}

/**
 * Returns a function that lists a group's contrasts: the current period against the usual level, and the usual
 * level against the previous period. `difference` is the variance of its excess between two periods.
 */
export function createLevelContrasts({ totals, history }: FieldHistory, aspect: Aspect, movement: Movement) {
  const moves = history
    .filter(({ totalRowCount }) => totalRowCount > 0)
    .map((previous) => computeExcesses(aspect.computeContributions({ previous, current: totals.previous })));
  const periodCount = moves.length + 1;
  const changeOffset = sum(moves, ({ change }) => change) / periodCount;

  return (group: number, difference: VarianceEstimate): Contrast[] => {
    if (moves.length === 0) return [];
    const { offset, variance } = summarizeDistances(moves, group);
    // A group that drifts has no usual level, and its own, larger variance then applies.
    const level = moderateEstimate(
      { variance, degreesOfFreedom: moves.length },
      { variance: difference.variance / 2, degreesOfFreedom: difference.degreesOfFreedom },
    );
    const varianceRatio = Math.max(level.variance / difference.variance, 1 / 2) * (1 + 1 / periodCount);
    const { change } = movement;
    const excess = movement.excesses[group]!;
    return [
      { excess: excess + offset, change: change + changeOffset, varianceRatio },
      {
        excess: excess / periodCount - offset,
        change: change / periodCount - changeOffset,
        varianceRatio: RETURN_VARIANCE_FACTOR * varianceRatio,
      },
    ];
  };
}
