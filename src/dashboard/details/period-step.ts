import { addPeriods, type DateRange, formatIsoDate, parseIsoDate } from '@core/time/calendar';
import type { Group, ChartResult } from '@core/queries/results';

interface PeriodStep {
  current: DateRange;
  /** Cut like `current` when that is partial. */
  previous: DateRange;
  /** The charted group that covers exactly `previous`, if there is one. */
  previousGroup: Group | undefined;
}

const DAYS_PER_WEEK = 7;

/** What a period's change is measured against: the period before, or for a day the same weekday if it is charted. */
export function getPeriodStep({ timeline, groups }: ChartResult, group: Group): PeriodStep | null {
  if (!timeline || group.other || group.label === null) return null;
  const { grain, range } = timeline;
  const findGroup = (day: number) => {
    const isoDate = formatIsoDate(day);
    return groups.find(({ label }) => label === isoDate);
  };

  const start = parseIsoDate(group.label);
  const end = addPeriods(start, grain, 1) - 1;
  const periodCount = grain === 'day' && findGroup(start - DAYS_PER_WEEK) ? DAYS_PER_WEEK : 1;
  const from = Math.max(start, parseIsoDate(range.from));
  const to = Math.min(end, parseIsoDate(range.to));
  const shiftBack = (day: number) => addPeriods(day, grain, -periodCount);
  const previousGroup = findGroup(shiftBack(start));

  return {
    current: { from: formatIsoDate(from), to: formatIsoDate(to) },
    // A whole February stands against all of January, not its first 28 days.
    previous: {
      from: formatIsoDate(shiftBack(from)),
      to: formatIsoDate(to === end ? shiftBack(end + 1) - 1 : shiftBack(to)),
    },
    previousGroup: group.partial || previousGroup?.partial ? undefined : previousGroup,
  };
}
