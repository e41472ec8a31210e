import { greatest, pairs } from 'd3-array';

import { getLineValue, type Point } from './line-fit';
import type { NoiseLimits } from './noise';
import { findSegments, type Segment } from './segments';

/** How the latest stretch began. */
export type Onset =
  | { kind: 'turn'; index: number; slopeBefore: number }
  | { kind: 'step'; index: number; levelBefore: number; levelAfter: number };

/** A jump is a step if this fraction of it happens between two neighbours. */
const MIN_ABRUPT_FRACTION = 0.6;
/** A turn is dated by the highest or lowest point within this many periods of where the lines meet. */
const PEAK_RADIUS = 2;

/** Within the chart, the stretch before a turn must move this fraction of the latest one to be worth naming. */
const MIN_EARLIER_MOVE = 0.2;
/** What follows a larger step would displace it from the sentence, and so pays higher penalties. */
const AFTER_STEP_PENALTY_FACTOR = 2.5;
/** Fitting the same points a second time also raises the penalties. */
const REFIT_PENALTY_FACTOR = 1.5;
const MIN_REFITTED_POINT_COUNT = 12;
const MAX_MERGED_SLOPE_LENGTH = 12;
/** In mean deviations. A long history proves even a slope that no reader could see. */
const MIN_LONG_MOVE = 2;
/** On a slope of three or more points, the last has come at most half this many times as far as the one before. */
const MAX_LAST_MOVE_RATIO = 3;

function getStartValue(segment: Segment): number {
  return getLineValue(segment, segment.firstIndex);
}

function getEndValue(segment: Segment): number {
  return getLineValue(segment, segment.lastIndex);
}

export function toLevel(segment: Segment): Segment {
  return { ...segment, slope: 0, intercept: (getStartValue(segment) + getEndValue(segment)) / 2 };
}

/** Takes all that follows the largest jump on the chart as one level, unless it clearly moves by its own noise. */
export function levelAfterStep(
  points: readonly Point[],
  segments: Segment[],
  limits: NoiseLimits,
  firstShownIndex: number,
): Segment[] {
  const [, after] =
    greatest(
      pairs(segments).filter(([, later]) => later.startsWithJump && later.firstIndex > firstShownIndex),
      ([earlier, later]) => Math.abs(getStartValue(later) - getEndValue(earlier)),
    ) ?? [];
  if (!after) return segments;
  const laterPoints = points.filter(({ index }) => index >= after.firstIndex);
  const [level, ...others] = findSegments(laterPoints, limits, { penaltyFactor: AFTER_STEP_PENALTY_FACTOR });
  if (level?.slope !== 0 || others.length > 0) return segments;
  const earlierSegments = segments.slice(0, segments.indexOf(after));
  const jumpSize = Math.abs(level.intercept - getEndValue(earlierSegments.at(-1)!));
  const staysNear = Math.abs(getEndValue(segments.at(-1)!) - level.intercept) < jumpSize / 2;
  return staysNear ? [...earlierSegments, { ...level, startsWithJump: true }] : segments;
}

/** Refits `shownPoints`, which one segment spans, with their own noise. A noisier history could mask a change. */
export function refitShownPoints(
  shownPoints: readonly Point[],
  segments: Segment[],
  limits: NoiseLimits,
): Segment[] {
  if (shownPoints.length < MIN_REFITTED_POINT_COUNT) return segments;
  const latest = segments.at(-1)!;
  const ownSegments = findSegments(shownPoints, limits, { penaltyFactor: REFIT_PENALTY_FACTOR });
  const ownMove = getEndValue(ownSegments.at(-1)!) - getStartValue(ownSegments[0]!);
  if (latest.slope === 0) {
    return ownMove === 0
      ? segments.with(-1, { ...latest, intercept: ownSegments[0]!.intercept })
      : ownSegments;
  }
  // A short part of a noisy slope can look like a level, or like a step in its direction.
  const isSimple = ownSegments.length === 1 || ownSegments.every(({ slope }) => slope === 0);
  return isSimple && ownMove * latest.slope >= 0 ? segments : ownSegments;
}

/** Takes two short slopes in one direction after a turn as one, since the turn matters more than the change of pace. */
export function mergeSlopesAfterTurn(segments: Segment[]): Segment[] {
  const [beforeTurn, first, second] = [segments.at(-3), segments.at(-2), segments.at(-1)!];
  if (!beforeTurn || !first || second.startsWithJump) return segments;
  const length = second.lastIndex - first.firstIndex;
  const isOneDirectionAfterTurn = first.slope * second.slope > 0 && first.slope * beforeTurn.slope <= 0;
  if (!isOneDirectionAfterTurn || length > MAX_MERGED_SLOPE_LENGTH) return segments;
  const slope = (getEndValue(second) - getStartValue(first)) / length;
  const intercept = getEndValue(second) - slope * second.lastIndex;
  // A curve starts more steeply than its first line, which is no step.
  const firstMove = getStartValue(first) - getEndValue(beforeTurn);
  const startsWithJump = first.startsWithJump && Math.abs(firstMove) > 2 * Math.abs(first.slope);
  return [
    ...segments.slice(0, -2),
    { ...first, slope, intercept, startsWithJump, lastIndex: second.lastIndex },
  ];
}

/** Whether `segment` moves too little to stand out from the noise of its `points`. */
export function isWithinNoise(segment: Segment, points: readonly Point[]): boolean {
  const ownPoints = points.filter(({ index }) => index >= segment.firstIndex);
  const noise =
    ownPoints.reduce((total, { index, value }) => total + Math.abs(value - getLineValue(segment, index)), 0) /
    ownPoints.length;
  return Math.abs(getEndValue(segment) - getStartValue(segment)) < MIN_LONG_MOVE * noise;
}

/** Whether the last of `points` makes a new slope nearly alone, as a spike would, or takes a new step back. */
export function hasStrayLastPoint(segments: readonly Segment[], points: readonly Point[]): boolean {
  const [previous, latest] = [segments.at(-2), segments.at(-1)!];
  if (!previous || (latest.slope === 0 && !latest.startsWithJump)) return false;
  const [earlierMove, lastMove] = points.slice(-2).map(({ value }) => value - getEndValue(previous));
  const ratio = lastMove! / earlierMove!;
  return ratio < 1 / MAX_LAST_MOVE_RATIO || ratio > MAX_LAST_MOVE_RATIO;
}

function findTurnIndex(points: readonly Point[], previous: Segment, latest: Segment): number {
  if (previous.slope * latest.slope >= 0) return previous.lastIndex;
  const nearPoints = points.filter(({ index }) => Math.abs(index - previous.lastIndex) <= PEAK_RADIUS);
  return greatest(nearPoints, ({ value }) => value * Math.sign(previous.slope))!.index;
}

/** Null if a single segment describes all `points`. */
export function findOnset(
  points: readonly Point[],
  segments: readonly Segment[],
  firstShownIndex: number,
): Onset | null {
  const [previous, latest] = [segments.at(-2), segments.at(-1)];
  if (!previous || !latest) return null;

  const levelBefore = getLineValue(previous, previous.lastIndex);
  const levelAfter = getLineValue(latest, latest.firstIndex);
  const position = points.findIndex(({ index }) => index === latest.firstIndex);
  const abruptFraction = (points[position]!.value - points[position - 1]!.value) / (levelAfter - levelBefore);
  const isBetweenLevels = previous.slope === 0 && latest.slope === 0;
  // A gradual jump in the direction of either slope is only a steeper part of that slope.
  const continuesSlope = [previous, latest].some(({ slope }) => slope * (levelAfter - levelBefore) > 0);
  const isDistinct = abruptFraction >= MIN_ABRUPT_FRACTION || !continuesSlope;
  if (isBetweenLevels || (latest.startsWithJump && isDistinct)) {
    return { kind: 'step', index: latest.firstIndex, levelBefore, levelAfter };
  }
  const earlierMove = levelBefore - getLineValue(previous, Math.max(previous.firstIndex, firstShownIndex));
  const isVisible = Math.abs(earlierMove) >= MIN_EARLIER_MOVE * Math.abs(getEndValue(latest) - levelAfter);
  return {
    kind: 'turn',
    index: findTurnIndex(points, previous, latest),
    slopeBefore: isVisible ? previous.slope : 0,
  };
}
