import type { Measurement } from '@core/api/alerts';
import {
  areBoundsEqual,
  intersectDateBounds,
  listDateRangeFilters,
  readDateBounds,
} from '@core/queries/date-filters';
import { isMetricFilter } from '@core/queries/filters';
import type { ChartResult } from '@core/queries/results';
import {
  addPeriods,
  type Calendar,
  type DateRange,
  formatIsoDate,
  type Interval,
  parseIsoDate,
} from '@core/time/calendar';
import { isAdditive } from '@core/widgets/widgets';

import type { DateField } from '../engine/charts/date-scope';
import { BLANK_CODE } from '../engine/dictionary';
import { formatDayRange, parseDayRange } from '../engine/ranges';
import { type DateColumn, getColumn } from '../engine/table';
import { type DateProfile, getDateProfile, isCovered } from '../engine/time/date-profile';
import { findGaps } from '../engine/time/gaps';
import { getWholePeriod } from '../engine/time/periods';
import { getFirstUnsettledDay } from '../engine/time/unfinished-load';
import { type CompletePeriod, listCompletePeriods } from '../findings/periods';
import { type AlertQuery, queryRange } from './alert-query';

/** In the first days of a period, any sum is behind its pace about half of the time. */
const MIN_ELAPSED_SHARE = 0.2;

interface Series extends AlertQuery {
  span: Interval;
  dateField: DateField;
  chart: ChartResult;
  profile: DateProfile;
  firstUnsettledDay: number;
}

export function isSum({ definition }: AlertQuery, { metric }: ChartResult): boolean {
  return metric?.isAdditive ?? isAdditive(definition);
}

/** Whether each period of the chart is what the widget shows for it. A metric filter picks anew in each period. */
export function canReadSeries({ span, query, filters, hidesHistory }: AlertQuery): boolean {
  return span?.count === 1 && !hidesHistory && ![...query.filters, ...filters].some(isMetricFilter);
}

function readPeriod({ trend }: ChartResult, { range, value, target }: CompletePeriod): Measurement {
  const usualValue = trend?.usualValues[trend.unusual.indexOf(range.from)];
  return {
    range,
    isUnfinished: false,
    value,
    ...(target && { target: target.value }),
    ...(usualValue !== undefined && { usualValue }),
  };
}

/** Empty if `range` has no value, or the widget's own dates cut it short. */
async function measureRange(series: Series, range: DateRange, isUnfinished: boolean): Promise<Measurement[]> {
  const { dateField, chart, profile } = series;
  const { total, target, applied } = await queryRange(series, dateField, range);
  const value = total ?? (isSum(series, chart) ? 0 : null);
  const bounds = intersectDateBounds(listDateRangeFilters(applied, dateField.name).map(readDateBounds));
  if (value === null || !areBoundsEqual(bounds, range)) return [];
  const measurement = { range, isUnfinished, value };
  if (typeof target?.value !== 'number' || target.hasUncoveredRows) return [measurement];
  const { pace } = target;
  const hasPace =
    pace && pace.value / target.value >= MIN_ELAPSED_SHARE && profile.coverage.to < series.firstUnsettledDay;
  return [{ ...measurement, target: target.value, ...(hasPace && { pace }) }];
}

/** The whole span that ends with `lastPeriod`. Empty if rows are missing in it. */
async function measureLatestSpan(series: Series, lastPeriod: DateRange): Promise<Measurement[]> {
  const { span, chart, profile } = series;
  const from = formatIsoDate(addPeriods(parseIsoDate(lastPeriod.from), span.unit, 1 - span.count));
  const range = { from, to: lastPeriod.to };
  const touchesGap = chart.trend?.gaps.some((gap) => gap.from <= range.to && range.from <= gap.to);
  return isCovered(profile, parseDayRange(range)) && !touchesGap ? measureRange(series, range, false) : [];
}

/** The period that the data ends in, unless it is `lastPeriod`. */
async function measureRunningSum(series: Series, lastPeriod: DateRange | undefined): Promise<Measurement[]> {
  const { span, chart, profile, source } = series;
  const range = formatDayRange(getWholePeriod(profile.lastDay, span.unit, source.calendar));
  const isRunning = range.from !== lastPeriod?.from && profile.lastDay <= source.calendar.today;
  return span.count === 1 && isSum(series, chart) && isRunning ? measureRange(series, range, true) : [];
}

/** `chart` with the gaps of all rows. A region that stops selling while the others' rows arrive has fallen to zero. */
function replaceGaps(
  chart: ChartResult,
  column: DateColumn,
  profile: DateProfile,
  calendar: Calendar,
): ChartResult {
  const { cadence, extent, lastDay } = profile;
  const datedDays = column.days.filter((_day, code) => code !== BLANK_CODE);
  const gaps = findGaps(cadence, datedDays, { from: extent.from, to: lastDay }, calendar).map(formatDayRange);
  return { ...chart, trend: chart.trend && { ...chart.trend, gaps } };
}

/** The complete periods of `overview` in date order, then a sum's unfinished one. */
export async function measurePeriods(alertQuery: AlertQuery, overview: ChartResult): Promise<Measurement[]> {
  const { source, span, dateField } = alertQuery;
  if (!span || !dateField) return [];
  const column = getColumn(await source.loadTable([dateField.name]), dateField);
  const profile = getDateProfile(column, source.calendar);
  if (!profile) return [];
  const chart = replaceGaps(overview, column, profile, source.calendar);
  const firstUnsettledDay = getFirstUnsettledDay(profile, source.calendar);
  const series = { ...alertQuery, span, dateField, chart, profile, firstUnsettledDay };
  const periods = listCompletePeriods(chart).filter(
    ({ range }) => parseIsoDate(range.to) < firstUnsettledDay,
  );
  const lastPeriod = periods.at(-1)?.range;
  const complete =
    canReadSeries(series) || !lastPeriod
      ? periods.map((period) => readPeriod(chart, period))
      : await measureLatestSpan(series, lastPeriod);
  return [...complete, ...(await measureRunningSum(series, lastPeriod))];
}
