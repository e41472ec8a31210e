import { median, sum } from 'd3-array';

import type { FieldProfile } from '@core/dashboards/viewer-fields';
import type { Filter } from '@core/queries/filters';
import { createPeriodFilter } from '@core/queries/period-filters';
import { addPeriods, type Interval, parseIsoDate } from '@core/time/calendar';

import type { Summary, SummaryReader } from './breakdown-scores';
import { hasMeaning } from './field-meanings';

export interface PeriodProposal {
  filter: Filter;
  /** The periods that a trend shows, ending with the proposed one. */
  trendWindow: Interval;
}

/** The units to try, shortest first, each with the longest trend that it gets. */
const TREND_WINDOWS = [
  { unit: 'month', count: 13 },
  { unit: 'quarter', count: 12 },
  { unit: 'year', count: 20 },
] as const;
const MIN_PERIOD_COUNT = 3;
/** With fewer events in a period, its breakdowns and its change are mostly chance. */
const MIN_ROWS_PER_PERIOD = 30;
/** A period with less than this share of the usual rows holds only stray dates. */
const MIN_ROW_SHARE = 0.2;
/** The data may end this share of a period early, as before a weekend, and still complete it. */
const MAX_MISSING_SHARE = 0.1;
/** With more rows undated or after today, a dataset is a pipeline or a plan, and a past period would hide them. */
const MAX_HIDDEN_ROW_SHARE = 0.05;

/** `summary` has the row count of each period, latest first. */
function findLatestPeriod(
  date: FieldProfile,
  summary: Summary,
  window: Interval,
): { trendWindow: Interval; isRecent: boolean } | null {
  const { unit } = window;
  const today = parseIsoDate(summary.today);
  const periods = summary.rows.flatMap(({ labels: [label], values: [rowCount] }) =>
    label
      ? {
          from: parseIsoDate(label),
          to: addPeriods(parseIsoDate(label), unit, 1) - 1,
          rowCount: rowCount ?? 0,
        }
      : [],
  );
  const usualRowCount = median(periods, ({ rowCount }) => rowCount) ?? 0;
  const hasOneDatePerPeriod = date.distinctCount <= summary.groupCount;
  const futureRowCount = sum(periods, ({ from, rowCount }) => (from > today ? rowCount : 0));
  if (futureRowCount > MAX_HIDDEN_ROW_SHARE * date.valueCount) return null;
  if (usualRowCount < MIN_ROWS_PER_PERIOD && !hasOneDatePerPeriod) return null;

  const lastDay = parseIsoDate(String(date.max));
  const completePeriods = periods.filter(({ from, to, rowCount }, index) => {
    const holdsLastDay = lastDay <= to;
    const missingShare = holdsLastDay ? (to - lastDay) / (to - from + 1) : 1 - rowCount / usualRowCount;
    const isCovered =
      hasOneDatePerPeriod || periods[index - 1]?.from === to + 1 || missingShare <= MAX_MISSING_SHARE;
    return to < today && isCovered && rowCount >= MIN_ROW_SHARE * usualRowCount;
  });
  const [latest, previous] = completePeriods;
  if (!latest || previous?.to !== latest.from - 1 || completePeriods.length < MIN_PERIOD_COUNT) return null;

  return { trendWindow: window, isRecent: today < addPeriods(latest.from, unit, 2) };
}

/**
 * Last month, quarter or year: the shortest with enough rows. Null if the dataset is better seen whole, or ends
 * earlier: a relative period would then lack rows, and fixed dates would hide every later load.
 */
export async function proposePeriod(
  datasetId: string,
  mainDate: FieldProfile | undefined,
  readSummary: SummaryReader,
): Promise<PeriodProposal | null> {
  if (
    !mainDate ||
    hasMeaning(mainDate, 'origin') ||
    mainDate.blankCount > MAX_HIDDEN_ROW_SHARE * mainDate.valueCount
  )
    return null;
  const latestPeriods = await Promise.all(
    TREND_WINDOWS.map(async (window) => {
      const summary = await readSummary({
        kind: 'query',
        datasetId,
        dimensions: [{ field: mainDate.name, grain: window.unit }],
        metrics: ['count()'],
        order: { by: 'dimension', index: 0, direction: 'desc' },
      });
      return findLatestPeriod(mainDate, summary, window);
    }),
  );
  const latestPeriod = latestPeriods.find((period) => period !== null);
  if (!latestPeriod?.isRecent) return null;
  const { trendWindow } = latestPeriod;
  return {
    filter: createPeriodFilter({ unit: trendWindow.unit, count: 1, end: 'previous-period' }),
    trendWindow,
  };
}
