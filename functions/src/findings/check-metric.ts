import { findField } from '@core/datasets/fields';
import { isTargetEvent, type MetricFinding } from '@core/findings/findings';
import { type DateRange, type Grain, parseIsoDate } from '@core/time/calendar';

import { detectMovement } from './detect-movement';
import { detectShortfalls } from './detect-shortfalls';
import { createDismissalKey } from './dismissal-key';
import { getFirstUnloadedDay, loadDateProfile } from './load-date-profile';
import type { MetricQueries } from './metric-queries';
import { type Detection, listCompletePeriods } from './periods';

/** A period is news for this many days after its end, which allows for data that is loaded once a month. */
const MAX_AGE_DAYS: Record<Grain, number> = { day: 45, week: 45, month: 62, quarter: 92, year: 92 };
/** At this age in days, a finding has half its weight. */
const HALF_WEIGHT_AGE = 21;
const GOOD_NEWS_WEIGHT_FACTOR = 0.5;

function isRecent({ reviewedDays }: MetricQueries, { to }: DateRange, grain: Grain): boolean {
  return parseIsoDate(to) >= Math.max(reviewedDays.from, reviewedDays.to - MAX_AGE_DAYS[grain]);
}

/** Size counts both against the level and against the noise, so neither a jumpy nor a steady metric always leads. */
function computeWeight({ metric, reviewedDays }: MetricQueries, { current, base, since, score }: Detection) {
  const relativeSize = Math.min(Math.abs((current.value - base.value) / base.value), 1);
  const age = Math.max(0, reviewedDays.to - (parseIsoDate(since) + parseIsoDate(current.to)) / 2);
  const isGoodNews = current.value > base.value === (metric.goodDirection === 'up');
  const weight = Math.sqrt(relativeSize * score) / (1 + age / HALF_WEIGHT_AGE);
  return isGoodNews ? GOOD_NEWS_WEIGHT_FACTOR * weight : weight;
}

function createFinding(queries: MetricQueries, detection: Detection): MetricFinding {
  const { key, subject, source, dashboards } = queries.metric;
  const { event, grain, since, current, base, chart } = detection;
  // An unusual week that lasts becomes a step, and stays dismissed.
  const eventName = isTargetEvent(event) ? event.kind : Math.sign(current.value - base.value);
  return {
    dismissalKeys: [createDismissalKey(key, eventName, since)],
    weight: computeWeight(queries, detection),
    datasetId: source.stamp.datasetId,
    dashboards: dashboards.map(({ id, title }) => ({ id, title })),
    subject,
    event,
    grain,
    since,
    current,
    base,
    chart,
    cause: null,
    relatedSubjects: [],
  };
}

/** The metric's findings, without their causes. Null if it has too little recent data to be judged. */
export async function checkMetric(queries: MetricQueries): Promise<MetricFinding[] | null> {
  const { source, dateField, ownFilters } = queries.metric;
  // Last year may lie outside the dates that the widget publishes.
  const hasOwnDates = ownFilters.some(({ field }) => findField([dateField], field));
  // Monthly or coarser rows are answered at their own cadence.
  const chart = await queries.querySeries('week', hasOwnDates ? 'none' : 'previous-year');
  const latest = listCompletePeriods(chart).at(-1);
  // A filter on another date thins out the periods near its ends, which would read as a fall.
  const filtersOtherDate = chart.applied.some(
    ({ type, field }) => type === 'date' && field !== dateField.name,
  );
  if (!latest || filtersOtherDate) return null;

  const profile = await loadDateProfile(source, dateField);
  if (!profile) return null;
  const firstUnloadedDay = getFirstUnloadedDay(source, profile);
  const findings = [detectMovement(chart), ...(await detectShortfalls(queries, profile))]
    .filter((detection) => detection !== null)
    .filter(({ current, grain }) => isRecent(queries, current, grain))
    .filter(({ current }) => parseIsoDate(current.to) < firstUnloadedDay)
    .map((detection) => createFinding(queries, detection));
  const hasRecentTrend = Boolean(chart.trend?.direction) && isRecent(queries, latest.range, latest.grain);
  return findings.length > 0 || hasRecentTrend ? findings : null;
}
