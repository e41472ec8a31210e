import type { EpochDay } from '@core/time/calendar';
import { least } from 'd3-array';

import type { Range } from '../ranges';

const DAYS_PER_YEAR = 366;
/** A gap that ends in the past must be longer, because data may resume after a pause. */
const MIN_STRAY_GAP = { future: DAYS_PER_YEAR, past: 10 * DAYS_PER_YEAR };
/** No chart can show both sides of a longer gap. */
const MAX_REGULAR_GAP = 50 * DAYS_PER_YEAR;
const STRAY_GAP_TO_MEDIAN_RATIO = 20;
const MAX_STRAY_DAY_COUNT = 3;
const MAX_STRAY_DAY_SHARE = 0.02;

function getMedianGap(days: Int32Array): number {
  const gaps = days.subarray(1).map((day, index) => day - days[index]!);
  return gaps.sort()[(gaps.length - 1) >> 1]!;
}

function splitAtUnusualGaps(days: Int32Array, today: EpochDay): Int32Array[] {
  const clusters: Int32Array[] = [];
  let regularGap: number | undefined;
  let start = 0;
  for (let i = 1; i < days.length; i++) {
    const gap = days[i]! - days[i - 1]!;
    if (gap <= (days[i]! > today ? MIN_STRAY_GAP.future : MIN_STRAY_GAP.past)) continue;
    regularGap ??= Math.min(STRAY_GAP_TO_MEDIAN_RATIO * getMedianGap(days), MAX_REGULAR_GAP);
    if (gap <= regularGap) continue;
    clusters.push(days.subarray(start, i));
    start = i;
  }
  return [...clusters, days.subarray(start)];
}

/**
 * The first and last of the ascending, distinct `days`, without strays: a few dates such as
 * 1900-01-01 or 9999-12-31 that lie far from all others. Null if there are no days.
 */
export function findDateExtent(days: Int32Array, today: EpochDay): Range | null {
  if (days.length === 0) return null;
  const clusters = splitAtUnusualGaps(days, today);
  const getDistance = (cluster: Int32Array) => Math.abs(cluster[0]! - today);
  const mainCluster = least(
    clusters,
    (left, right) => right.length - left.length || getDistance(left) - getDistance(right),
  );
  const maxStrayCount = Math.max(MAX_STRAY_DAY_COUNT, days.length * MAX_STRAY_DAY_SHARE);
  const kept = clusters.filter((cluster) => cluster === mainCluster || cluster.length > maxStrayCount);
  return { from: kept[0]![0]!, to: kept.at(-1)!.at(-1)! };
}
