import type { AlertSpan } from '@core/alerts/alerts';
import { listDateRangeFilters, readDateBounds } from '@core/queries/date-filters';
import type { AppliedFilter, ChartResult } from '@core/queries/results';
import {
  type CalendarRules,
  getPeriodEnd,
  getPeriodStart,
  GRAINS,
  inferShift,
  type Interval,
  intervalSchema,
  parseIsoDate,
} from '@core/time/calendar';

import { canFilterBy } from '../open-fields';

/** Whether the result is one metric, in total or over time. */
export function canAlertOn({ dimension, timeline }: ChartResult): boolean {
  return dimension === null || timeline !== undefined;
}

/** Undefined for a range with an open end. */
function getRangeLength(filter: AppliedFilter, calendar: CalendarRules): Interval | undefined {
  const { from, to } = readDateBounds(filter);
  if (!from || !to) return undefined;
  const days = { from: parseIsoDate(from), to: parseIsoDate(to) };
  const wholeUnit = GRAINS.find(
    (unit) =>
      getPeriodStart(days.from, unit, calendar) === days.from &&
      getPeriodEnd(days.from, unit, calendar) === days.to,
  );
  const inferred = wholeUnit ? { unit: wholeUnit, count: 1 } : inferShift(days, calendar);
  return intervalSchema.safeParse(filter.window ?? filter.relative ?? filter.step ?? inferred).data;
}

/** The spans that an alert on `result` can judge. `shown` is that of its number, and `period` is never a total. */
export function listAlertSpans(
  result: ChartResult,
  calendar: CalendarRules,
): { spans: AlertSpan[]; shown: AlertSpan; period: AlertSpan } {
  const { dimension, history, applied } = result;
  const timeline = result.timeline ?? history?.timeline;
  const dateName = dimension?.name ?? history?.dateField ?? result.periodField;
  if (!dateName || !canFilterBy(result, dateName)) return { spans: [null], shown: null, period: null };

  const finestIndex = Math.max(
    GRAINS.findIndex((grain) => timeline?.grains.includes(grain)),
    0,
  );
  const periods = GRAINS.slice(finestIndex).map((unit) => ({ unit, count: 1 }));
  const getPeriod = (grain: string | undefined) => periods.find(({ unit }) => unit === grain) ?? periods[0]!;
  if (dimension)
    return { spans: periods, shown: getPeriod(timeline?.grain), period: getPeriod(timeline?.grain) };

  const range = listDateRangeFilters(applied, dateName).at(-1);
  const length = range && getRangeLength(range, calendar);
  if (!length) return { spans: [null, ...periods], shown: null, period: getPeriod('month') };
  const period = getPeriod(length.unit);
  if (length.count === 1 || period.unit !== length.unit) return { spans: periods, shown: period, period };
  return { spans: [length, ...periods], shown: length, period };
}
