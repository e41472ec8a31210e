import type { ChartResult, Group } from '@core/queries/results';
import { addPeriods, type DateRange, formatIsoDate, parseIsoDate } from '@core/time/calendar';

import { isInGap } from '../charts/trend-summary';

interface PeriodStep {
  current: DateRange;
  previous: DateRange;
  /** `current` is part of a period, so the server must cut both ranges to the same number of expected days. */
  cutsAlike: boolean;
  /** The charted group that `current` compares with as a whole, if there is one. */
  previousGroup: Group | undefined;
}

const DAYS_PER_WEEK = 7;

/**
 * What a period's change is measured against: the charted period before it, or for a day the same weekday if
 * that is charted. Null for an hour, and for a period that starts today or later.
 */
export function getPeriodStep(
  { timeline, groups, today, trend }: ChartResult,
  group: Group,
): PeriodStep | null {
  if (!timeline || group.other || group.label === null || group.label >= today) return null;
  const { grain, range } = timeline;
  if (grain === 'hour') return null;
  const start = parseIsoDate(group.label);
  const weekEarlier = formatIsoDate(start - DAYS_PER_WEEK);
  const previousGroup =
    groups.find(({ label }) => grain === 'day' && label === weekEarlier) ?? groups[groups.indexOf(group) - 1];
  const previousStart = previousGroup?.label
    ? parseIsoDate(previousGroup.label)
    : addPeriods(start, grain === 'day' ? 'week' : grain, -1);

  const from = Math.max(start, parseIsoDate(range.from));
  const to = Math.min(addPeriods(start, grain, 1) - 1, parseIsoDate(range.to));
  // A period beyond the data is charted only for its target.
  if (from > to) return null;
  const previousEnd = addPeriods(previousStart, grain, 1) - 1;
  const isWhole = (period: Group) => !period.partial && !isInGap(period, trend);
  return {
    current: { from: formatIsoDate(from), to: formatIsoDate(to) },
    previous: {
      from: formatIsoDate(Math.min(previousStart + (group.partial ? from - start : 0), previousEnd)),
      to: formatIsoDate(previousEnd),
    },
    cutsAlike: group.partial === true,
    previousGroup: previousGroup && isWhole(group) && isWhole(previousGroup) ? previousGroup : undefined,
  };
}
