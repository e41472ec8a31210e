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
/**
 * The penalties of two lines that meet and of two with a jump between them. Each also pays for trying every
 * position. `rivalPenalty` is that of the single slope that they compete with: against it, a step claims
 * only another shape, not more movement.
 */
const SHAPES = [
  { hasLeftSlope: false, hasRightSlope: false, joinPenalty: Infinity, jumpPenalty: 20, rivalPenalty: 18 },
  { hasLeftSlope: false, hasRightSlope: true, joinPenalty: 14, jumpPenalty: 26, rivalPenalty: SLOPE_PENALTY },
  {
    hasLeftSlope: true,
    hasRightSlope: false,
    joinPenalty: 13.5,
    jumpPenalty: 26,
    rivalPenalty: SLOPE_PENALTY,
  },
  {
    hasLeftSlope: true,
    hasRightSlope: true,
    joinPenalty: 17.5,
    jumpPenalty: 33,
    rivalPenalty: SLOPE_PENALTY,
  },
];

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
  const slopeCost = getSquaredError(readMoments(start, end), true) / noiseVariance;
  let best: Breakpoint | undefined;
  let bestCost = Infinity;
  for (let position = start + MIN_SEGMENT_LENGTH; position <= end - MIN_SEGMENT_LENGTH; position++) {
    const left = readMoments(start, position);
    const right = readMoments(position, end);
    const knot = points[position - 1]!.index;
    for (const { hasLeftSlope, hasRightSlope, joinPenalty, jumpPenalty, rivalPenalty } of SHAPES) {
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
        gain: Math.min(levelCost, slopeCost + rivalPenalty) - cost,
      };
    }
  }
  if (!best) throw new RangeError(`start ${start} and end ${end} leave no room for two segments`);
  return best;
}
