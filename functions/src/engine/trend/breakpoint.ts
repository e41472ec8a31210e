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

/** For a last slope that undoes next to nothing of the slope or jump before it. */
const MAX_REVERSAL_PENALTY = 12;

export interface FitContext {
  points: readonly Point[];
  readMoments: MomentReader;
  noiseVariance: number;
  /** The results of `listSplitErrors`, by `getRangeKey`. They hold for any `noiseVariance`. */
  splitErrorsByRange: Map<number, number[]>;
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

/** A false reversal names the opposite direction, and the less it undoes, the more likely it is false. */
function getReversalPenalty(earlierMove: number, latestMove: number): number {
  return earlierMove * latestMove < 0 ? MAX_REVERSAL_PENALTY * Math.max(0, 1 + latestMove / earlierMove) : 0;
}

interface Candidate extends Omit<Breakpoint, 'gain'> {
  cost: number;
}

/** The cheapest shape with its breakpoint at `position`, or else `best` if that is cheaper. */
function improveCandidate(
  { points, readMoments, noiseVariance }: FitContext,
  { start, position, end }: { start: number; position: number; end: number },
  best?: Candidate,
): Candidate {
  const leftMoments = readMoments(start, position);
  const rightMoments = readMoments(position, end);
  const knot = points[position - 1]!.index;
  for (const { hasLeftSlope, hasRightSlope, joinPenalty, jumpPenalty } of SHAPES) {
    const errorCost =
      (getSquaredError(leftMoments, hasLeftSlope) + getSquaredError(rightMoments, hasRightSlope)) /
      noiseVariance;
    if (best && errorCost + Math.min(joinPenalty, jumpPenalty) >= best.cost) continue;

    const leftLine = fitLine(leftMoments, hasLeftSlope);
    const rightLine = fitLine(rightMoments, hasRightSlope);
    const leftLeverage = getLeverage(leftMoments, hasLeftSlope, knot);
    const leverage = leftLeverage + getLeverage(rightMoments, hasRightSlope, knot);
    const jump = getLineValue(rightLine, knot) - getLineValue(leftLine, knot);
    const joinCost = (jump * jump) / leverage / noiseVariance + joinPenalty;
    const shapeCost = errorCost + Math.min(joinCost, jumpPenalty);
    if (best && shapeCost >= best.cost) continue;

    const isJump = joinCost > jumpPenalty;
    const knotValue = getLineValue(leftLine, knot) + (jump * leftLeverage) / leverage;
    const left = isJump ? leftLine : fitLineThrough(leftMoments, hasLeftSlope, knot, knotValue);
    const right = isJump ? rightLine : fitLineThrough(rightMoments, hasRightSlope, knot, knotValue);
    const earlierMove = isJump ? jump : left.slope * (position - start);
    const cost =
      shapeCost +
      (end === points.length ? getReversalPenalty(earlierMove, right.slope * (end - position)) : 0);
    if (!best || cost < best.cost) best = { position, left, right, isJump, cost };
  }
  return best!;
}

export function getRangeKey({ points }: FitContext, start: number, end: number): number {
  return start * points.length + end;
}

/** The squared error of two free lines, for each position from `start + MIN_SEGMENT_LENGTH` on that leaves room. */
function listSplitErrors({ readMoments }: FitContext, start: number, end: number): number[] {
  if (end - start < 2 * MIN_SEGMENT_LENGTH)
    throw new RangeError(`start ${start} and end ${end} leave no room for two segments`);
  const errors = new Array<number>(end - start - 2 * MIN_SEGMENT_LENGTH + 1);
  for (let offset = 0; offset < errors.length; offset++) {
    const position = start + MIN_SEGMENT_LENGTH + offset;
    errors[offset] =
      getSquaredError(readMoments(start, position), true) + getSquaredError(readMoments(position, end), true);
  }
  return errors;
}

/** No shape costs less at a position where two free lines have `splitError`. */
function getCostBound(splitError: number, noiseVariance: number): number {
  return splitError / noiseVariance + LOWEST_PENALTY;
}

function findLowestOffset(splitErrors: readonly number[], noiseVariance: number): number {
  let lowestOffset = 0;
  let lowestBound = getCostBound(splitErrors[0]!, noiseVariance);
  for (let offset = 1; offset < splitErrors.length; offset++) {
    const bound = getCostBound(splitErrors[offset]!, noiseVariance);
    if (bound < lowestBound) {
      lowestOffset = offset;
      lowestBound = bound;
    }
  }
  return lowestOffset;
}

/**
 * The cheapest description of `points[start]` to `points[end - 1]` by two lines. Both need room.
 * With `requiresGain`, a result without a positive gain need not be the cheapest, which saves most of the search.
 */
export function findBreakpoint(
  context: FitContext,
  start: number,
  end: number,
  { requiresGain = false } = {},
): Breakpoint {
  const { readMoments, noiseVariance, splitErrorsByRange } = context;
  const moments = readMoments(start, end);
  const levelCost = getSquaredError(moments, false) / noiseVariance;
  const slopeCost = getSquaredError(moments, true) / noiseVariance + SLOPE_PENALTY;
  const rivalCost = Math.min(levelCost, slopeCost);
  const stepRivalCost = Math.min(
    levelCost + STEP_ALLOWANCES.againstLevel,
    slopeCost + STEP_ALLOWANCES.againstSlope,
  );
  const maxCost = requiresGain ? Math.max(rivalCost, stepRivalCost) : Infinity;

  const key = getRangeKey(context, start, end);
  const errors = splitErrorsByRange.get(key) ?? listSplitErrors(context, start, end);
  splitErrorsByRange.set(key, errors);
  // Trying the lowest bound first rules out most other positions.
  const lowestOffset = findLowestOffset(errors, noiseVariance);
  const firstPosition = start + MIN_SEGMENT_LENGTH;
  let best = improveCandidate(context, { start, position: firstPosition + lowestOffset, end });
  for (let offset = 0; offset < errors.length; offset++) {
    const bound = getCostBound(errors[offset]!, noiseVariance);
    if (bound < maxCost && bound < best.cost && offset !== lowestOffset)
      best = improveCandidate(context, { start, position: firstPosition + offset, end }, best);
  }

  const { position, left, right, isJump, cost } = best;
  const isStep = left.slope === 0 && right.slope === 0;
  return { position, left, right, isJump, gain: (isStep ? stepRivalCost : rivalCost) - cost };
}
