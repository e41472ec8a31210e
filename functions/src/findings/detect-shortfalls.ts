import type { MetricTarget } from '@core/metrics/targets';
import type { ChartResult } from '@core/queries/results';
import type { Grain } from '@core/time/calendar';

import { formatDayRange } from '../engine/ranges';
import type { DateProfile } from '../engine/time/date-profile';
import { getWholePeriod } from '../engine/time/periods';
import type { MetricQueries } from './metric-queries';
import { type Detection, listCompletePeriods } from './periods';
import type { WatchedMetric } from './watched-metrics';

/** Of the target. That of an unfinished period applies at its end, and is higher before, when less is known. */
const MIN_SHORTFALLS = { finished: 0.01, unfinished: 0.04 };
const MIN_ELAPSED_SHARE = 0.2;
/** A target has no noise to measure a shortfall by, so it ranks like a movement that is just significant. */
const SHORTFALL_SCORE = 4;
/** The periods that a row of a budget may cover, the most common first. */
const BUDGET_GRAINS: Grain[] = ['month', 'quarter', 'year', 'week'];

/** As a fraction of `target`. Negative if the target is met. */
function getShortfall({ goodDirection }: WatchedMetric, actual: number, target: number): number {
  return (goodDirection === 'up' ? target - actual : actual - target) / Math.abs(target) || 0;
}

function findMiss(metric: WatchedMetric, chart: ChartResult): Detection | null {
  const latest = listCompletePeriods(chart).at(-1);
  if (!latest?.target) return null;
  const { grain, range, value, target } = latest;
  if (getShortfall(metric, value, target.value) < MIN_SHORTFALLS.finished) return null;
  return {
    event: { kind: 'target-missed', isBudget: chart.target?.kind === 'budget' },
    grain,
    since: range.from,
    current: { ...range, value },
    base: { value: target.value },
    chart,
    score: SHORTFALL_SCORE,
  };
}

/** Judges the running period by its complete days, against the part of the target that is due by then. */
async function findRisk(
  queries: MetricQueries,
  profile: DateProfile,
  chart: ChartResult,
  grain: Grain,
): Promise<Detection | null> {
  const { metric, reviewedDays } = queries;
  const { calendar } = metric.source;
  if (reviewedDays.to < calendar.today - 1) return null;
  const days = getWholePeriod(reviewedDays.to, grain, calendar);
  const { target } = await queries.queryGroups([], formatDayRange(days));
  if (!target?.pace || !target.value) return null;

  const { actual, value } = target.pace;
  const elapsedShare = value / target.value;
  const minShortfall = MIN_SHORTFALLS.unfinished / Math.sqrt(elapsedShare);
  if (elapsedShare < MIN_ELAPSED_SHARE || getShortfall(metric, actual, value) < minShortfall) return null;
  const range = formatDayRange({ from: days.from, to: profile.coverage.to });
  return {
    event: { kind: 'target-at-risk', isBudget: target.kind === 'budget' },
    grain,
    since: range.from,
    current: { ...range, value: actual },
    base: { value },
    chart,
    score: SHORTFALL_SCORE * elapsedShare,
  };
}

async function checkMetricTarget(queries: MetricQueries, profile: DateProfile, target: MetricTarget) {
  const ownGrain = target.period === 'day' ? 'week' : target.period;
  for (const grain of ownGrain ? [ownGrain] : BUDGET_GRAINS) {
    const chart = await queries.querySeries(grain);
    // Nobody promised a month its share of a yearly target.
    if (listCompletePeriods(chart).at(-1)?.target?.isProrated) continue;
    return [findMiss(queries.metric, chart), await findRisk(queries, profile, chart, grain)];
  }
  return [];
}

async function checkWidgetTarget(
  { metric, querySeries }: MetricQueries,
  profile: DateProfile,
  value: number,
) {
  const { unit } = profile.cadence.interval;
  const { target: _metricTarget, ...chart } = await querySeries(unit === 'day' ? 'month' : unit);
  // The number was typed for all of the widget's rows.
  const isNarrowed = chart.applied.some(({ isOwn, type }) => !isOwn && type !== 'date');
  const groups = chart.groups.map((group) => (group.other ? group : { ...group, target: { value } }));
  return isNarrowed ? [] : [findMiss(metric, { ...chart, groups })];
}

/** The latest period's missed target, and the running period's target if it is at risk. */
export async function detectShortfalls(queries: MetricQueries, profile: DateProfile): Promise<Detection[]> {
  const { named, widgetTarget } = queries.metric;
  const target = widgetTarget === undefined ? named?.target : { value: widgetTarget };
  if (!target) return [];
  const detections =
    widgetTarget === undefined
      ? await checkMetricTarget(queries, profile, target)
      : await checkWidgetTarget(queries, profile, widgetTarget);
  return detections.filter((detection) => detection !== null);
}
