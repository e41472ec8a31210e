// A description's cost is its squared error in units of the noise variance, plus a penalty for each claim.
import {
  fitLine,
  fitLineThrough,
  getLeverage,
  getLineValue,
  getSquaredError,
  type Line,
  type MomentReader,
  type Moments,
  type Point,
} from './line-fit';

export const MIN_SEGMENT_LENGTH = 3;

/** Noise gains this much from a slope in under 1% of series. */
const SLOPE_PENALTY = 7;
/** The penalties of two lines that meet, and of two with a jump between them. Each pays for trying every position. */
const SHAPES = [
  { hasLeftSlope: false, hasRightSlope: false, joinPenalty: Infinity, jumpPenalty: 13.5 },
  { hasLeftSlope: false, hasRightSlope: true, joinPenalty: 14.5, jumpPenalty: 25 },
  { hasLeftSlope: true, hasRightSlope: false, joinPenalty: 14.5, jumpPenalty: 25 },
  { hasLeftSlope: true, hasRightSlope: true, joinPenalty: 15.5, jumpPenalty: 33 },
];
const LOWEST_PENALTY = Math.min(
  ...SHAPES.flatMap(({ joinPenalty, jumpPenalty }) => [joinPenalty, jumpPenalty]),
);
/**
 * Added to a step's gain. Noise fakes a step more easily than a turn, so against a level it needs more
 * evidence. Against a slope it claims only another shape, not more movement, and needs less.
 */
const STEP_ALLOWANCES = { againstLevel: -6, againstSlope: 4.5 };

export interface FitContext {
  points: readonly Point[];
  readMoments: MomentReader;
  noiseVariance: number;
}

export interface Breakpoint {
  /** The position in `points` of the first point after it. */
  position: number;
  left: Line;
  right: Line;
  /** Otherwise the two lines meet at the last point before it. */
  isJump: boolean;
  /** The cost that it saves against a single line. Only a positive gain justifies it. */
  gain: number;
}

/** A level, or a line if its slope pays its penalty. */
export function fitSingleLine(moments: Moments, noiseVariance: number): Line {
  const slopeGain = (getSquaredError(moments, false) - getSquaredError(moments, true)) / noiseVariance;
  return fitLine(moments, slopeGain > SLOPE_PENALTY);
}

/** The cheapest description of `points[start]` to `points[end - 1]` by two lines. Both need room. */
export function findBreakpoint(context: FitContext, start: number, end: number): Breakpoint {
  const { points, readMoments, noiseVariance } = context;
  const levelCost = getSquaredError(readMoments(start, end), false) / noiseVariance;
  const slopeCost = getSquaredError(readMoments(start, end), true) / noiseVariance + SLOPE_PENALTY;
  const singleCost = Math.min(levelCost, slopeCost);
  const stepRivalCost = Math.min(
    levelCost + STEP_ALLOWANCES.againstLevel,
    slopeCost + STEP_ALLOWANCES.againstSlope,
  );
  let best: Breakpoint | undefined;
  let bestCost = Infinity;
  for (let position = start + MIN_SEGMENT_LENGTH; position <= end - MIN_SEGMENT_LENGTH; position++) {
    const lowestError =
      getSquaredError(readMoments(start, position), true) + getSquaredError(readMoments(position, end), true);
    if (best && lowestError / noiseVariance + LOWEST_PENALTY >= bestCost) continue;
    const left = readMoments(start, position);
    const right = readMoments(position, end);
    const knot = points[position - 1]!.index;
    for (const { hasLeftSlope, hasRightSlope, joinPenalty, jumpPenalty } of SHAPES) {
      const squaredError = getSquaredError(left, hasLeftSlope) + getSquaredError(right, hasRightSlope);
      const errorCost = squaredError / noiseVariance;
      if (best && errorCost + Math.min(joinPenalty, jumpPenalty) >= bestCost) continue;

      const leftLine = fitLine(left, hasLeftSlope);
      const rightLine = fitLine(right, hasRightSlope);
      const leftLeverage = getLeverage(left, hasLeftSlope, knot);
      const leverage = leftLeverage + getLeverage(right, hasRightSlope, knot);
      const jump = getLineValue(rightLine, knot) - getLineValue(leftLine, knot);
      const joinCost = jump ** 2 / leverage / noiseVariance + joinPenalty;
      const cost = errorCost + Math.min(joinCost, jumpPenalty);
      if (best && cost >= bestCost) continue;

      const isJump = joinCost > jumpPenalty;
      const knotValue = getLineValue(leftLine, knot) + (jump * leftLeverage) / leverage;
      bestCost = cost;
      best = {
        position,
        left: isJump ? leftLine : fitLineThrough(left, hasLeftSlope, knot, knotValue),
        right: isJump ? rightLine : fitLineThrough(right, hasRightSlope, knot, knotValue),
        isJump,
        gain: (hasLeftSlope || hasRightSlope ? singleCost : stepRivalCost) - cost,
      };
    }
  }
  if (!best) throw new RangeError(`start ${start} and end ${end} leave no room for two segments`);
  return best;
}
