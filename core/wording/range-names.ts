import { type DateRange, getDateParts, getPeriodEnd, ISO_CALENDAR, parseIsoDate } from '../time/calendar';
import type { Formatters } from './formatters';

const DAYS_PER_YEAR = 365;

function formatRangeName(range: DateRange, hasYear: boolean, formatters: Formatters): string {
  const from = parseIsoDate(range.from);
  const to = parseIsoDate(range.to);
  const monthsName = formatters.formatWholeMonths(range);
  if (monthsName) return monthsName;

  const lastDate = hasYear ? formatters.formatDate(range.to) : formatters.formatPeriod(range.to, 'day');
  if (from === to) return lastDate;
  // Hermes has no formatRange. In each of our languages, a date's first number is its day.
  if (to <= getPeriodEnd(from, 'month', ISO_CALENDAR)) {
    return lastDate.replace(
      /\d+(\.?)/,
      (lastDay, ordinalMark: string) => `${getDateParts(from).dayOfMonth}${ordinalMark}–${lastDay}`,
    );
  }
  return hasYear
    ? formatters.formatDateRange(range)
    : `${formatters.formatPeriod(range.from, 'day')} – ${lastDate}`;
}

function needsYear({ from, to }: DateRange, today: string): boolean {
  return to > today || parseIsoDate(today) - parseIsoDate(from) >= DAYS_PER_YEAR - 1;
}

/** "Dec 7–20", with the year unless it lies within the past twelve months. */
export function getRangeName(range: DateRange, today: string, formatters: Formatters): string {
  return formatRangeName(range, needsYear(range, today), formatters);
}

/** The shortest names that tell two compared ranges apart: "Jun 1–10" and "May 1–10". */
export function getRangeNames(
  { current, previous }: { current: DateRange; previous: DateRange },
  today: string,
  formatters: Formatters,
): { current: string; previous: string } {
  const hasYear = needsYear({ from: previous.from, to: current.to }, today);
  return {
    current: formatRangeName(current, hasYear, formatters),
    previous: formatRangeName(previous, hasYear, formatters),
  };
}
