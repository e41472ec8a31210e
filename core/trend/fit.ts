import { group } from 'd3-array';
import { linearRegression, mean, sumNthPowerDeviations } from 'simple-statistics';

import { getValues, type Point } from './points';

export interface FittedPoint extends Point {
  /** The value minus the line and the seasonal offset. */
  residual: number;
  /** How far this point's weekday, month or quarter usually lies from the line. */
  seasonalOffset: number;
  /** From 0 to 1: how strongly the point pulls the fit towards itself. */
  leverage: number;
}

export interface Fit {
  /** Change per period. */
  slope: number;
  /** The line's value at index 0. */
  intercept: number;
  /** In index order. */
  points: FittedPoint[];
  squaredError: number;
  /** Sum of squared index deviations: the denominator of the slope's variance. */
  indexSpread: number;
  degreesOfFreedom: number;
}

/** A season is told from a one-off only after it has been seen twice. */
export const MIN_SEASON_COUNT = 2;

/** Least squares with one slope, and one intercept for each phase of the season. */
function fitLeastSquares(points: readonly Point[], seasonLength: number): Fit {
  const phases = [...group(points, (point) => point.index % seasonLength).values()];
  const centered = phases.flatMap((phase) => {
    const meanIndex = mean(phase.map((point) => point.index));
    const meanValue = mean(getValues(phase));
    return phase.map((point) => ({
      point,
      x: point.index - meanIndex,
      y: point.value - meanValue,
      phaseSize: phase.length,
    }));
  });

  const slope = linearRegression(centered.map(({ x, y }) => [x, y])).m;
  const intercept = mean(points.map(({ index, value }) => value - slope * index));
  const indexSpread = sumNthPowerDeviations(
    centered.map(({ x }) => x),
    2,
  );
  const fittedPoints = centered
    .map(({ point, x, y, phaseSize }) => {
      const residual = y - slope * x;
      return {
        ...point,
        residual,
        seasonalOffset: point.value - residual - (intercept + slope * point.index),
        leverage: 1 / phaseSize + x ** 2 / indexSpread,
      };
    })
    .sort((first, second) => first.index - second.index);

  return {
    slope,
    intercept,
    points: fittedPoints,
    squaredError: sumNthPowerDeviations(
      fittedPoints.map((point) => point.residual),
      2,
    ),
    indexSpread,
    degreesOfFreedom: points.length - phases.length - 1,
  };
}

/** The Bayesian information criterion: lower is better, and each parameter has a cost. */
function getInformationCriterion({ points, squaredError, degreesOfFreedom }: Fit): number {
  const parameterCount = points.length - degreesOfFreedom;
  return points.length * Math.log(squaredError) + parameterCount * Math.log(points.length);
}

/** Fits a line to two or more points, with seasonal offsets where the data supports them. */
export function fitTrend(points: readonly Point[], seasonLength: number): Fit {
  const linearFit = fitLeastSquares(points, 1);
  const phaseCount = new Set(points.map((point) => point.index % seasonLength)).size;
  // One point of slack, so that setting a suspect point aside does not drop the season with it.
  if (points.length < MIN_SEASON_COUNT * phaseCount - 1) return linearFit;

  const seasonalFit = fitLeastSquares(points, seasonLength);
  const isSeasonal =
    seasonalFit.degreesOfFreedom >= 2 &&
    getInformationCriterion(seasonalFit) < getInformationCriterion(linearFit);
  return isSeasonal ? seasonalFit : linearFit;
}

/** Noise is taken as at least this fraction of the level, so that floating-point residue proves nothing. */
const MIN_RELATIVE_NOISE = 1e-10;

/** The standard deviation of the residuals. */
export function getNoiseLevel({ points, squaredError, degreesOfFreedom }: Fit): number {
  const level = mean(points.map((point) => Math.abs(point.value)));
  return Math.max(Math.sqrt(squaredError / degreesOfFreedom), MIN_RELATIVE_NOISE * level);
}
