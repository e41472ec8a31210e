// The running median clips a peak near the end of a series, so the first fit takes the last points for outliers.
import { createMomentReader, fitLine, getLineValue, getSquaredError, type Point } from './line-fit';
import type { NoiseLimits } from './noise';
import type { Segment } from './segments';

const MAX_LATE_POINT_COUNT = 5;
const MIN_EARLIER_POINT_COUNT = 6;
/** In standard deviations about the earlier line: the late points' distances from it, and their move from the peak. */
const MIN_SCORES = { firstDeparture: 2.5, lastDeparture: 6, reversal: 3.5 };
/** Against even growth, as a fraction of the last departure. Below it the last point is a spike, and above it a step. */
const GROWTH_TOLERANCE = { min: -0.3, max: 0.2 };

/** `segments` with a turn at `points[peakPosition]`, if the later points leave its slope evenly and go back. */
function fitTurnAtPeak(
  segments: readonly Segment[],
  points: readonly Point[],
  peakPosition: number,
  { minNoise }: NoiseLimits,
): Segment[] | null {
  const peak = points[peakPosition]!;
  const order = segments.findLastIndex(
    ({ firstIndex }) => peak.index - firstIndex + 1 >= MIN_EARLIER_POINT_COUNT,
  );
  const earlier = segments[order];
  if (!earlier?.slope || earlier.slope * segments.at(-1)!.slope < 0) return null;
  const earlierPoints = points.filter(({ index }) => earlier.firstIndex <= index && index <= peak.index);
  if (earlierPoints.length < MIN_EARLIER_POINT_COUNT) return null;

  const moments = createMomentReader(earlierPoints)(0, earlierPoints.length);
  const line = fitLine(moments, true);
  const noise = Math.max(Math.sqrt(getSquaredError(moments, true) / (earlierPoints.length - 2)), minNoise);
  const sign = Math.sign(earlier.slope);
  const latePoints = points.slice(peakPosition + 1);
  const last = latePoints.at(-1)!;
  const departures = latePoints.map(({ index, value }) => sign * (getLineValue(line, index) - value));
  const growsEvenly = departures.every((departure, position) => {
    const excess = departure / departures.at(-1)! - (position + 1) / departures.length;
    return GROWTH_TOLERANCE.min < excess && excess < GROWTH_TOLERANCE.max;
  });
  const isTurn =
    growsEvenly &&
    departures[0]! > MIN_SCORES.firstDeparture * noise &&
    departures.at(-1)! > MIN_SCORES.lastDeparture * noise &&
    sign * (peak.value - last.value) > MIN_SCORES.reversal * noise;
  if (!isTurn) return null;

  const lateLine = fitLine(createMomentReader([peak, ...latePoints])(0, latePoints.length + 1), true);
  return [
    ...segments.slice(0, order),
    { ...earlier, ...line, lastIndex: peak.index },
    { ...lateLine, firstIndex: latePoints[0]!.index, lastIndex: last.index, startsWithJump: false },
  ];
}

/** `segments` with a turn that they miss, `minPointCount` or more `points` before the end. Null if there is none. */
export function appendLateTurn(
  segments: readonly Segment[],
  points: readonly Point[],
  minPointCount: number,
  limits: NoiseLimits,
): Segment[] | null {
  const firstPosition = Math.max(0, points.length - 1 - MAX_LATE_POINT_COUNT);
  for (let position = firstPosition; position < points.length - minPointCount; position++) {
    const turnedSegments = fitTurnAtPeak(segments, points, position, limits);
    if (turnedSegments) return turnedSegments;
  }
  return null;
}
