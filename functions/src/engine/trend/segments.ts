import { minIndex } from 'd3-array';

import { allocateFloat64 } from '../pooled-arrays';
import { getAutocorrelation, getVarianceInflation, toStudentScore } from '../statistics';
import {
  type Breakpoint,
  findBreakpoint,
  type FitContext,
  fitSingleLine,
  getRangeKey,
  MIN_SEGMENT_LENGTH,
} from './breakpoint';
import { createMomentReader, fitLine, getLineValue, type Line, type Point } from './line-fit';
import { estimateLocalNoise, type NoiseLimits } from './noise';

/** A run of periods that one line describes. */
export interface Segment extends Line {
  firstIndex: number;
  lastIndex: number;
  /** Whether it starts at another value than the previous segment ends at. */
  startsWithJump: boolean;
}

const MAX_SPLIT_DEPTH = 5;
/** Longer streaks than this are movements that a reader sees, not noise. */
const MAX_AUTOCORRELATION = 0.6;
/** Few points estimate the autocorrelation poorly, so it is shrunk as if this many more had shown none. */
const AUTOCORRELATION_PRIOR_WEIGHT = 22;
/** A level, a slope and the breakpoint. */
const PARAMETERS_PER_SEGMENT = 3;
/** Few points estimate the noise poorly, so it is widened as much as Student's t widens this standard score. */
const DECISION_SCORE = 2.3;

/** Binary segmentation. It records the position that splits each range in `positionsByRange`. */
function proposePositions(
  context: FitContext,
  positionsByRange: Map<number, number>,
  splitDepth: number,
): number[] {
  function splitRange(start: number, end: number, depth: number): number[] {
    if (depth === 0 || end - start < 2 * MIN_SEGMENT_LENGTH) return [];
    const { position, gain } = findBreakpoint(context, start, end, { requiresGain: true });
    if (gain <= 0) return [];
    positionsByRange.set(getRangeKey(context, start, end), position);
    return [...splitRange(start, position, depth - 1), position, ...splitRange(position, end, depth - 1)];
  }
  return splitRange(0, context.points.length, splitDepth);
}

/** The long-run variance about one line per segment: noise that runs in streaks is weaker evidence. */
function estimateNoiseVariance(
  { points, readMoments }: FitContext,
  positions: readonly number[],
  { minNoise, freeShare }: NoiseLimits,
): number {
  const residuals = allocateFloat64(points.length);
  let squaredError = 0;
  let position = 0;
  for (const end of [...positions, points.length]) {
    const line = fitLine(readMoments(position, end), true);
    for (; position < end; position++) {
      const { index, value, weight } = points[position]!;
      const residual = (value - getLineValue(line, index)) * Math.sqrt(weight);
      residuals[position] = residual;
      squaredError += residual * residual;
    }
  }
  const parameterCount = PARAMETERS_PER_SEGMENT * (positions.length + 1) - 1;
  const degreesOfFreedom = Math.max(1, freeShare * (points.length - parameterCount));
  const variance = squaredError / degreesOfFreedom;
  const autocorrelation = getAutocorrelation(residuals, minNoise);
  // Each fitted parameter absorbs part of the autocorrelation.
  const bias = ((1 + 3 * Math.max(autocorrelation, 0)) * parameterCount) / points.length;
  const reliability = degreesOfFreedom / (degreesOfFreedom + AUTOCORRELATION_PRIOR_WEIGHT);
  const inflation = getVarianceInflation(reliability * (autocorrelation + bias), MAX_AUTOCORRELATION);
  const uncertainty = (toStudentScore(DECISION_SCORE, degreesOfFreedom) / DECISION_SCORE) ** 2;
  return Math.max(variance * inflation * uncertainty, minNoise ** 2);
}

function toSegments(context: FitContext, breakpoints: readonly Breakpoint[]): Segment[] {
  const { points, readMoments, noiseVariance } = context;
  const lastLine = breakpoints.at(-1)?.right ?? fitSingleLine(readMoments(0, points.length), noiseVariance);
  return [...breakpoints.map(({ left }) => left), lastLine].map(({ slope, intercept }, order) => ({
    slope,
    intercept,
    firstIndex: points[breakpoints[order - 1]?.position ?? 0]!.index,
    lastIndex: points[(breakpoints[order]?.position ?? points.length) - 1]!.index,
    startsWithJump: breakpoints[order - 1]?.isJump ?? false,
  }));
}

/**
 * Describes at least two `points` by as few levels and lines as their noise allows. It proposes breakpoints
 * generously, then moves each to its best position and drops the weakest until all pay their penalties.
 */
export function findSegments(
  points: readonly Point[],
  limits: NoiseLimits,
  { penaltyFactor = 1, splitDepth = MAX_SPLIT_DEPTH } = {},
): Segment[] {
  const readMoments = createMomentReader(points);
  const splitErrorsByRange = new Map<number, number[]>();
  const createContext = (noiseVariance: number): FitContext => ({
    points,
    readMoments,
    noiseVariance,
    splitErrorsByRange,
  });
  const context = createContext(estimateLocalNoise(points, limits) ** 2);
  // Dropping a breakpoint leaves the ranges of all but its neighbours as they were.
  const positionsByRange = new Map<number, number>();
  const positions = proposePositions(context, positionsByRange, splitDepth);
  for (;;) {
    positions.forEach((_position, order) => {
      const [start, end] = [positions[order - 1] ?? 0, positions[order + 1] ?? points.length];
      const key = getRangeKey(context, start, end);
      if (!positionsByRange.has(key)) positionsByRange.set(key, findBreakpoint(context, start, end).position);
      positions[order] = positionsByRange.get(key)!;
    });
    const strictContext = createContext(penaltyFactor * estimateNoiseVariance(context, positions, limits));
    const breakpoints: Breakpoint[] = [];
    for (const end of [...positions, points.length].slice(1)) {
      breakpoints.push(findBreakpoint(strictContext, breakpoints.at(-1)?.position ?? 0, end));
    }
    if (!breakpoints.some(({ gain }) => gain <= 0)) return toSegments(strictContext, breakpoints);
    const weakestOrder = minIndex(breakpoints, ({ gain }) => gain);
    positions.splice(weakestOrder, 1);
  }
}

/** The fitted value at `index`. Between two segments the line nearer to `value` applies, and after the last it may level off. */
export function getFittedValue(segments: readonly Segment[], index: number, value: number): number {
  let order = segments.length - 1;
  while (order > 0 && segments[order]!.firstIndex > index) order--;
  const earlier = getLineValue(segments[order]!, index);
  if (index <= segments[order]!.lastIndex) return earlier;
  const next = segments[Math.min(order + 1, segments.length - 1)]!;
  const later = getLineValue(next, Math.min(index, next.lastIndex));
  return Math.abs(later - value) < Math.abs(earlier - value) ? later : earlier;
}
