// Picks from a chart's trend what is news.
import type { ChartResult } from '@core/queries/results';
import type { Trend } from '@core/trend/trend';
import { mean, pairs } from 'd3-array';

import { markFall } from './mark-fall';
import { type CompletePeriod, type Detection, listCompletePeriods } from './periods';

/** How many of the latest periods can hold news. A turn or step takes three periods to show. */
const RECENT_PERIOD_COUNTS = { week: { unusual: 2, onset: 8 }, coarser: { unusual: 1, onset: 5 } };
/** For a turn, a step or a period that is over. A portal tries dozens of metrics, so it needs more than a chart. */
const MIN_SCORE = 5;
/** Beyond it a movement is certain, and only its size should rank it. */
const MAX_SCORE = 12;

type Movement = Omit<Detection, 'chart'>;

function getRecentCounts({ grain }: CompletePeriod) {
  return RECENT_PERIOD_COUNTS[grain === 'week' ? 'week' : 'coarser'];
}

function listOrdinaryPeriods(periods: readonly CompletePeriod[], { unusual }: Trend): CompletePeriod[] {
  return periods.filter(({ range }) => !unusual.includes(range.from));
}

/** `size` in standard deviations of the noise, which is read from the differences between neighbours. */
function computeScore(size: number, ordinaryPeriods: readonly CompletePeriod[]): number {
  const variance = mean(pairs(ordinaryPeriods, (earlier, later) => (later.value - earlier.value) ** 2 / 2));
  return variance === undefined ? 0 : Math.min(Math.abs(size) / Math.sqrt(variance), MAX_SCORE);
}

function findUnusualPeriod(periods: readonly CompletePeriod[], trend: Trend): Movement | null {
  const getDeviation = ({ range, value }: CompletePeriod) =>
    value - (trend.usualValues[trend.unusual.indexOf(range.from)] ?? value);
  const index = periods.findLastIndex((period) => getDeviation(period) !== 0);
  const period = periods[index];
  if (!period || index < periods.length - getRecentCounts(period).unusual) return null;

  const { grain, range, value } = period;
  const deviation = getDeviation(period);
  const earlierPeriods = periods.slice(0, index);
  const ordinaryPeriods = listOrdinaryPeriods(earlierPeriods, trend);
  const score = computeScore(deviation, ordinaryPeriods);
  if (period !== periods.at(-1) && score < MIN_SCORE) return null;

  const firstIndex = earlierPeriods.findLastIndex((earlier) => getDeviation(earlier) * deviation <= 0) + 1;
  const rivalIndex = earlierPeriods.findLastIndex((earlier) => (earlier.value - value) * deviation >= 0);
  const previous = ordinaryPeriods.at(-1);
  const usualValue = value - deviation;
  return {
    event: { kind: 'unusual', usualValue, extremeCount: index - rivalIndex },
    grain,
    since: periods[firstIndex]!.range.from,
    current: { ...range, value },
    // A seasonal peak that fails to come is unusually low, yet no lower than the period before.
    base:
      previous && (value - previous.value) * deviation > 0
        ? { value: previous.value, range: previous.range }
        : { value: usualValue },
    score,
  };
}

function findOnset(periods: readonly CompletePeriod[], trend: Trend): Movement | null {
  if (!trend.stretch?.onset) return null;
  const { from, slope, onset } = trend.stretch;
  const latest = periods.at(-1)!;
  // A turn is dated by the last period before it, and a step by the first one after it.
  const baseIndex = periods.findIndex(({ range }) => range.from === from) - Number(onset.kind === 'step');
  const periodCount = periods.length - 1 - baseIndex;
  if (baseIndex < 0 || periodCount > getRecentCounts(latest).onset) return null;
  if (onset.kind === 'turn' && slope * onset.slopeBefore > 0) return null;

  const size = onset.kind === 'step' ? onset.levelAfter - onset.levelBefore : slope * periodCount;
  // A slope reaches its size only at the end, which gives a third of the evidence of a step.
  const sampleSize = onset.kind === 'step' ? periodCount : periodCount / 3;
  const ordinaryPeriods = listOrdinaryPeriods(periods.slice(0, baseIndex + 1), trend);
  const score = computeScore(size * Math.sqrt(sampleSize), ordinaryPeriods);
  const base = ordinaryPeriods.at(-1);
  if (!base || (latest.value - base.value) * size <= 0 || score < MIN_SCORE) return null;
  return {
    event: { kind: onset.kind },
    grain: latest.grain,
    since: from,
    current: { ...latest.range, value: latest.value },
    base: { value: base.value, range: base.range },
    score,
  };
}

/** A recent unusual period, or else a recent turn or step. */
export function detectMovement(chart: ChartResult): Detection | null {
  const periods = listCompletePeriods(chart);
  if (!chart.trend?.direction || periods.length === 0) return null;
  const movement = findUnusualPeriod(periods, chart.trend) ?? findOnset(periods, chart.trend);
  if (movement) return { ...movement, chart };
  const trend = markFall(periods, chart.trend);
  const fall = findUnusualPeriod(periods, trend);
  return fall && { ...fall, chart: { ...chart, trend } };
}
