import { greatest } from 'd3-array';

import { getCriticalValue } from './critical-value';
import { type Fit, type FittedPoint, fitTrend, getNoiseLevel } from './fit';
import type { Point } from './points';

const MIN_POINT_COUNT = 8;
const MAX_OUTLIER_FRACTION = 0.2;
/** The probability that a whole series of normal noise has any point marked. */
const SIGNIFICANCE_LEVEL = 0.01;
/** The standard deviation that rounding to whole numbers adds. */
const ROUNDING_NOISE = Math.sqrt(1 / 12);
/** A deviation counts as shared when another point deviates the same way by this fraction of it. */
const SHARED_FRACTION = 0.5;

interface Candidate {
  index: number;

  isSignificant: boolean;
  fitWithoutPoint: Fit;
}

function getStandardizedResidual({ residual, leverage }: FittedPoint): number {
  return leverage < 1 ? Math.abs(residual) / Math.sqrt(1 - leverage) : 0;
}

function findMostExtremePoint({ points }: Fit): FittedPoint | undefined {
  const largestResidual = Math.max(...points.map(getStandardizedResidual));
  // The two points of a phase that occurs twice always tie; the one further from the line is the suspect.
  const tiedPoints = points.filter((point) => getStandardizedResidual(point) >= 0.999 * largestResidual);
  return greatest(tiedPoints, (point) => Math.abs(point.residual + point.seasonalOffset));
}

/** Sets the most extreme point aside and refits, repeatedly, so that one outlier cannot mask another. */
function rankCandidates(points: readonly Point[], seasonLength: number): Candidate[] {
  const minNoise = points.every((point) => Number.isInteger(point.value)) ? ROUNDING_NOISE : 0;
  const candidates: Candidate[] = [];
  let fit = fitTrend(points, seasonLength);
  const maxCount = Math.max(1, Math.floor(fit.degreesOfFreedom * MAX_OUTLIER_FRACTION));
  while (candidates.length < maxCount) {
    const suspect = findMostExtremePoint(fit);
    if (!suspect) break;
    fit = fitTrend(
      fit.points.filter((point) => point !== suspect),
      seasonLength,
    );
    const threshold = getCriticalValue(SIGNIFICANCE_LEVEL / points.length, fit.degreesOfFreedom);
    candidates.push({
      index: suspect.index,

      isSignificant: getStandardizedResidual(suspect) > threshold * Math.max(getNoiseLevel(fit), minNoise),
      fitWithoutPoint: fit,
    });
  }
  return candidates;
}

/** By index: each point's distance from `fit`, including points that the fit left out. */
function getDeviations(points: readonly Point[], fit: Fit, seasonLength: number): Map<number, number> {
  const offsets = new Map(fit.points.map((point) => [point.index % seasonLength, point.seasonalOffset]));
  return new Map(
    points.map(({ index, value }) => [
      index,
      value - fit.intercept - fit.slope * index - (offsets.get(index % seasonLength) ?? 0),
    ]),
  );
}

/**
 * Returns the indexes of the points that neither trend nor season explains, in order.
 * It is the generalised extreme Studentized deviate test on the residuals of `fitTrend`.
 * `priorSeasonPoints` are the same periods one or more whole seasons earlier, at the same indexes.
 */
export function findOutliers(
  points: readonly Point[],
  seasonLength: number,
  priorSeasonPoints: readonly Point[] = [],
): number[] {
  // In a series that is mostly zero, any activity at all would test as extreme.
  const isSparse = points.filter((point) => point.value === 0).length > points.length / 2;
  if (points.length < MIN_POINT_COUNT || isSparse) return [];

  const candidates = rankCandidates(points, seasonLength);
  const significantCount = candidates.map((candidate) => candidate.isSignificant).lastIndexOf(true) + 1;
  const cleanFit = candidates[significantCount - 1]?.fitWithoutPoint;
  if (!cleanFit) return [];

  const deviations = getDeviations(points, cleanFit, seasonLength);
  const priorDeviations =
    priorSeasonPoints.length >= MIN_POINT_COUNT
      ? getDeviations(priorSeasonPoints, fitTrend(priorSeasonPoints, seasonLength), seasonLength)
      : new Map<number, number>();

  const suspectIndexes = new Set(candidates.slice(0, significantCount).map((candidate) => candidate.index));
  const findTypicalNeighbor = (index: number, step: number): number =>
    suspectIndexes.has(index) ? findTypicalNeighbor(index + step, step) : index;

  // A deviation that a typical neighbour shares is a curve or a new level; one that recurs is the season.
  const isShared = (index: number) =>
    [
      deviations.get(findTypicalNeighbor(index, -1)),
      deviations.get(findTypicalNeighbor(index, 1)),
      ...(seasonLength > 1
        ? [deviations.get(index - seasonLength), deviations.get(index + seasonLength)]
        : []),
      priorDeviations.get(index),
    ].some((otherDeviation = 0) => otherDeviation / (deviations.get(index) ?? 0) >= SHARED_FRACTION);

  return [...suspectIndexes].filter((index) => !isShared(index)).sort((first, second) => first - second);
}
