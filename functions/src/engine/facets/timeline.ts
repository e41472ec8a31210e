import { min, sum } from 'd3-array';

import type { FacetTimeline } from '@core/api/facets';
import { type Calendar, type Grain, GRAINS } from '@core/time/calendar';

import { type Aggregate, toResultValue } from '../aggregate';
import { getAdmittedDays } from '../charts/date-scope';
import { findCodeRange, groupCodesByRange } from '../dictionary';
import { formatDayRange, getEnclosingRange, intersectRanges, type Range, uniteRanges } from '../ranges';
import type { DateColumn } from '../table';
import { findDateExtent } from '../time/date-extent';
import { getDateProfile } from '../time/date-profile';
import { MEAN_DAYS_PER_PERIOD } from '../time/expected-days';
import { getWholePeriod } from '../time/periods';
import type { FieldRows } from './field-rows';

/** Two months of days, or five years of months: on a phone, a bar is then still five points wide. */
const MAX_PERIOD_COUNT = 64;

export interface CountedDates extends FieldRows<DateColumn> {
  /** The days of the field's domain, ascending. */
  domainDays: Int32Array;
  /** By code: the rows to count that have this code or a lower one. */
  cumulativeCounts: Float64Array;
  /** By code. Present in the part of the metric's dataset. */
  metricByDay?: Aggregate;
}

export function countRange(parts: readonly CountedDates[], range: Range): number {
  return sum(parts, ({ column, cumulativeCounts }) => {
    const [start, end] = findCodeRange(column, range);
    return cumulativeCounts[end - 1]! - cumulativeCounts[start - 1]!;
  });
}

/** The metric within each of the disjoint, ascending `ranges`. Empty for a part without the metric. */
export function measureRanges(
  { column, metricByDay }: CountedDates,
  ranges: readonly Range[],
): (number | null)[] {
  const values = metricByDay?.merge(groupCodesByRange(column, ranges)).computeValues();
  return values ? ranges.map((_range, index) => toResultValue(values[index]!)) : [];
}

/** The latest periods that hold a day of `span`, cut to `limits`. */
function listPeriods(span: Range, limits: Range, grain: Grain, calendar: Calendar): Range[] {
  const periods: Range[] = [];
  for (let day = span.to; day >= span.from && periods.length < MAX_PERIOD_COUNT; day = periods[0]!.from - 1) {
    periods.unshift(getWholePeriod(day, grain, calendar));
  }
  return intersectRanges(periods, [limits]);
}

/** The figures by period, over the dates within `window`. With a metric, only its dataset decides the axis. */
export function computeTimeline(
  parts: readonly CountedDates[],
  window: Range,
  calendar: Calendar,
): FacetTimeline | null {
  const metricPart = parts.find(({ metric }) => metric);
  const axisParts = metricPart ? [metricPart] : parts;
  const admittedDays = axisParts
    .flatMap(({ inherited }) => inherited)
    .map(getAdmittedDays)
    .reduce(intersectRanges, [window]);
  const extents = axisParts.flatMap(({ domainDays }) => findDateExtent(domainDays, calendar.today) ?? []);
  const shownDays = intersectRanges(uniteRanges(extents), admittedDays);
  if (shownDays.length === 0) return null;

  const span = getEnclosingRange(shownDays);
  const finestIndex = min(axisParts, ({ column }) =>
    GRAINS.indexOf(getDateProfile(column, calendar)?.cadence.interval.unit ?? 'year'),
  )!;
  // The span may begin and end inside a period.
  const fitsSpan = (grain: Grain) =>
    (span.to - span.from) / MEAN_DAYS_PER_PERIOD[grain] < MAX_PERIOD_COUNT - 2;
  const grainIndex = Math.max(finestIndex, GRAINS.indexOf(GRAINS.find(fitsSpan) ?? 'year'));
  const grain = GRAINS[grainIndex]!;
  const ranges = listPeriods(span, getEnclosingRange(admittedDays), grain, calendar);
  const metricValues = metricPart && measureRanges(metricPart, ranges);
  const periods = ranges.map((range, index) => ({
    ...formatDayRange(range),
    count: countRange(parts, range),
    ...(metricValues && { metricValue: metricValues[index] }),
  }));
  return { grain, canZoom: grainIndex > finestIndex, periods };
}
