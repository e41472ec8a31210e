import { least, range } from 'd3-array';
import { mean, sumNthPowerDeviations } from 'simple-statistics';

import { getCriticalValue } from './critical-value';
import { type Fit, getNoiseLevel } from './fit';
import { getValues } from './points';

export interface LevelShift {
  /** The first period at the new level. */
  index: number;
  levelBefore: number;
  levelAfter: number;
}

export const MIN_SEGMENT_LENGTH = 4;
/** Two levels must leave at most this fraction of the line's squared error to replace it. */
const MAX_ERROR_RATIO = 0.5;
const SIGNIFICANCE_LEVEL = 0.001;

/** Finds the one step that describes the points of `fit` much better than its line does. */
export function findLevelShift(fit: Fit): LevelShift | null {
  const { points, degreesOfFreedom } = fit;
  const adjustedValues = points.map((point) => point.value - point.seasonalOffset);
  const getSquaredError = (splitIndex: number) =>
    sumNthPowerDeviations(adjustedValues.slice(0, splitIndex), 2) +
    sumNthPowerDeviations(adjustedValues.slice(splitIndex), 2);

  const splitIndex = least(
    range(MIN_SEGMENT_LENGTH, points.length - MIN_SEGMENT_LENGTH + 1),
    getSquaredError,
  );
  if (splitIndex === undefined) return null;
  const squaredError = getSquaredError(splitIndex);
  const firstPointAfter = points[splitIndex];
  if (!firstPointAfter || squaredError >= MAX_ERROR_RATIO * fit.squaredError) return null;

  const levelBefore = mean(getValues(points.slice(0, splitIndex)));
  const levelAfter = mean(getValues(points.slice(splitIndex)));
  const standardError =
    getNoiseLevel({ ...fit, squaredError }) * Math.sqrt(1 / splitIndex + 1 / (points.length - splitIndex));
  const threshold = getCriticalValue(SIGNIFICANCE_LEVEL, degreesOfFreedom) * standardError;
  return Math.abs(levelAfter - levelBefore) > threshold
    ? { index: firstPointAfter.index, levelBefore, levelAfter }
    : null;
}
