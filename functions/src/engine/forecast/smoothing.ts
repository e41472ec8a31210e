// Exponential smoothing of a series without a season. NaN is a period without a value.
import { cross, least, range, sum } from 'd3-array';

import { createMomentReader, fitLine, toPoints } from '../trend/line-fit';

interface Parameters {
  /** The fraction of each error that moves the level. */
  levelGain: number;
  /** The fraction of each move of the level that changes the slope. */
  slopeGain: number;
  /** The fraction of the slope that is left a period later. */
  damping: number;
  /** A fixed change per period. */
  drift: number;
}

interface Model extends Parameters {
  level: number;
  slope: number;
  /** Of its predictions one period ahead. */
  squaredError: number;
}

const LEVEL_GAINS = [0.02, 0.06, 0.12, 0.2, 0.3, 0.45, 0.6, 0.8, 1];
const FIXED_SLOPE = [{ slopeGain: 0, damping: 0 }];
const DAMPED_SLOPES = cross([0.04, 0.2], [0.85, 0.97], (slopeGain, damping) => ({ slopeGain, damping }));
/** Models that fit about equally well are averaged, whereas one that fits far better decides. */
const WEIGHT_EXPONENT = 4;

function runModel(values: Float64Array, { levelGain, slopeGain, damping, drift }: Parameters): Model {
  let [level, slope, squaredError, valueCount] = [0, 0, 0, 0];
  for (const value of values) {
    slope *= damping;
    level += slope + drift;
    if (Number.isNaN(value)) continue;
    const error = value - level;
    // The level starts as the mean of the first values, so it needs no estimate of its own.
    level += Math.max(levelGain, 1 / ++valueCount) * error;
    if (valueCount === 1) continue;
    slope += levelGain * slopeGain * error;
    squaredError += error * error;
  }
  return { levelGain, slopeGain, damping, drift, level, slope, squaredError };
}

function fitModel(values: Float64Array, slopes: typeof FIXED_SLOPE, drift: number): Model {
  const models = cross(LEVEL_GAINS, slopes, (levelGain, { slopeGain, damping }) =>
    runModel(values, { levelGain, slopeGain, damping, drift }),
  );
  return least(models, ({ squaredError }) => squaredError)!;
}

export function fitLevel(values: Float64Array): Model {
  return fitModel(values, FIXED_SLOPE, 0);
}

/** A quantity that cannot be negative falls by a percentage, and so only approaches zero. */
function predictLevel(
  { level, slope, damping, drift }: Model,
  distance: number,
  isNonNegative: boolean,
): number {
  const change = drift * distance + (slope * damping * (1 - damping ** distance)) / (1 - damping);
  if (!isNonNegative || change >= 0) return level + change;
  return level > 0 ? level * Math.exp(change / level) : 0;
}

/** The next `periodCount` values by a level, a straight line and a damped trend, weighted by their fit. */
export function extrapolateLevels(
  values: Float64Array,
  periodCount: number,
  isNonNegative: boolean,
): { levels: number[]; levelGain: number } {
  const points = toPoints(values);
  const drift = points.length > 1 ? fitLine(createMomentReader(points)(0, points.length), true).slope : 0;
  const models = [fitLevel(values), fitModel(values, FIXED_SLOPE, drift), fitModel(values, DAMPED_SLOPES, 0)];
  const lowestError = Math.min(...models.map(({ squaredError }) => squaredError));
  const weights = models.map(({ squaredError }) =>
    squaredError > 0 ? (lowestError / squaredError) ** WEIGHT_EXPONENT : 1,
  );
  const averageModels = (getValue: (model: Model) => number) =>
    sum(models, (model, index) => weights[index]! * getValue(model)) / sum(weights);
  return {
    levels: range(1, periodCount + 1).map((distance) =>
      averageModels((model) => predictLevel(model, distance, isNonNegative)),
    ),
    levelGain: averageModels(({ levelGain }) => levelGain),
  };
}
