import { greatest } from 'd3-array';

import { getLineValue, type Point } from './line-fit';
import type { Segment } from './segments';

/** How the latest stretch began. */
export type Onset =
  | { kind: 'turn'; index: number; slopeBefore: number }
  | { kind: 'step'; index: number; levelBefore: number; levelAfter: number };

/** A jump is a step if this fraction of it happens between two neighbours. */
const MIN_ABRUPT_FRACTION = 0.6;
/** A turn is dated by the highest or lowest point within this many periods of where the lines meet. */
const PEAK_RADIUS = 2;

function findTurnIndex(points: readonly Point[], previous: Segment, latest: Segment): number {
  if (previous.slope * latest.slope >= 0) return previous.lastIndex;
  const nearPoints = points.filter(({ index }) => Math.abs(index - previous.lastIndex) <= PEAK_RADIUS);
  return greatest(nearPoints, ({ value }) => value * Math.sign(previous.slope))!.index;
}

/** Null if a single segment describes all `points`. */
export function findOnset(points: readonly Point[], segments: readonly Segment[]): Onset | null {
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
  return { kind: 'turn', index: findTurnIndex(points, previous, latest), slopeBefore: previous.slope };
}
