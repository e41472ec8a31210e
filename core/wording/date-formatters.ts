import type { TFunction } from 'i18next';

import {
  addPeriods,
  type DateRange,
  formatIsoDate,
  getDateParts,
  getMonthNumber,
  getPeriodEnd,
  getPeriodStart,
  isMonthStart,
  ISO_CALENDAR,
  type IsoDate,
  JANUARY,
  MS_PER_MINUTE,
  parseIsoDate,
  toEpochDay,
} from '../time/calendar';
import {
  isIsoDateTime,
  MS_PER_SECOND,
  parseIsoDateTime,
  SECONDS_PER_MINUTE,
  type TimeGrain,
} from '../time/date-time';

const MINUTES_PER_HOUR = 60;
/** Periods that have a name of their own, such as "March 2026". None depends on the week start. */
const NAMED_GRAINS = ['month', 'quarter', 'year'] as const;

type NameLength = 'short' | 'long';

export function getDeviceDay(epochMs: number): number {
  const date = new Date(epochMs);
  return toEpochDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

function getYear(isoDate: IsoDate): number {
  return getDateParts(parseIsoDate(isoDate)).year;
}

/** Keeps the German "10. Jan." on one line. Alone, "10." reads as the end of a sentence. */
function joinOrdinalDay(dateText: string): string {
  return dateText.replace(/(\d\.) /, '$1\u00a0');
}

export function createDateFormatters(locale: string, t: TFunction, fiscalYearStartMonth = JANUARY) {
  const rules = { ...ISO_CALENDAR, fiscalYearStartMonth };

  /** A plain date or time is read as UTC and formatted in UTC, so the device's zone cannot shift it. */
  function createPlainDateFormat(options: Intl.DateTimeFormatOptions): (isoDate: IsoDate) => string {
    // Constructed on first use, since that is slow and a screen needs few of these.
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (isoDate) => {
      dateFormat ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return joinOrdinalDay(dateFormat.format(parseIsoDateTime(isoDate) * MS_PER_SECOND));
    };
  }

  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  const dateTimeOptions = { ...dayOptions, year: 'numeric', ...timeOptions } as const;
  const formatDay = createPlainDateFormat({ ...dayOptions, year: 'numeric' });
  const formatDayAndMonth = createPlainDateFormat(dayOptions);
  const formatTimeOfDay = createPlainDateFormat(timeOptions);
  const formatToMinute = createPlainDateFormat(dateTimeOptions);
  const formatToSecond = createPlainDateFormat({ ...dateTimeOptions, second: '2-digit' });
  const formatDate = (isoDate: IsoDate) => (isIsoDateTime(isoDate) ? formatToMinute : formatDay)(isoDate);
  const formatShortMonth = createPlainDateFormat({ month: 'short' });
  const formatLongMonth = createPlainDateFormat({ month: 'long' });
  const weekdayFormats = {
    short: createPlainDateFormat({ weekday: 'short' }),
    long: createPlainDateFormat({ weekday: 'long' }),
  };
  const formatMonthAndYear = createPlainDateFormat({ month: 'short', year: 'numeric' });

  function formatMonthRange({ from, to }: DateRange): string {
    const formatStart = getYear(from) === getYear(to) ? formatShortMonth : formatMonthAndYear;
    return `${formatStart(from)} – ${formatMonthAndYear(to)}`;
  }

  /** A fiscal year carries both of its calendar years, since companies disagree on which one names it. */
  function formatYear(isoDate: IsoDate): string {
    const { year } = getDateParts(getPeriodStart(parseIsoDate(isoDate), 'year', rules));
    if (fiscalYearStartMonth === JANUARY) return String(year);
    return t('period.fiscalYear', { first: year, last: String(year + 1).slice(-2) });
  }

  function formatQuarter(isoDate: IsoDate): string {
    const day = parseIsoDate(isoDate);
    const elapsedMonths = getMonthNumber(day) - getMonthNumber(getPeriodStart(day, 'year', rules));
    return t('period.quarter', { quarter: Math.floor(elapsedMonths / 3) + 1, year: formatYear(isoDate) });
  }

  /** A cached period from before a change of the fiscal year is named by its months. */
  function createFiscalFormats(grain: 'quarter' | 'year', formatName: (isoDate: IsoDate) => string) {
    function formatFiscalPeriod(from: IsoDate): string {
      const start = parseIsoDate(from);
      if (getPeriodStart(start, grain, rules) === start) return formatName(from);
      return formatMonthRange({ from, to: formatIsoDate(addPeriods(start, grain, 1) - 1) });
    }
    return { short: formatFiscalPeriod, long: formatFiscalPeriod };
  }

  const periodFormats: Record<TimeGrain, Record<NameLength, (isoDate: IsoDate) => string>> = {
    hour: { short: formatTimeOfDay, long: createPlainDateFormat({ weekday: 'short', ...dateTimeOptions }) },
    day: {
      short: formatDayAndMonth,
      long: createPlainDateFormat({ weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' }),
    },
    week: { short: formatDayAndMonth, long: (isoDate) => t('period.week', { date: formatDate(isoDate) }) },
    month: {
      short: formatMonthAndYear,
      long: createPlainDateFormat({ month: 'long', year: 'numeric' }),
    },
    quarter: createFiscalFormats('quarter', formatQuarter),
    year: createFiscalFormats('year', formatYear),
  };

  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dayAndYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(locale, timeOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, dateTimeOptions);

  return {
    /** "5 Oct 2026", or "5 Oct 2026, 14:05" if a time follows the date. */
    formatDate,

    /** As `formatDate`, with the seconds unless they are zero. */
    formatExactDate: (isoDate: IsoDate): string =>
      (parseIsoDateTime(isoDate) % SECONDS_PER_MINUTE === 0 ? formatDate : formatToSecond)(isoDate),

    /** "5 Oct, 14:00" */
    formatDayAndTime: createPlainDateFormat({ ...dayOptions, ...timeOptions }),

    /** "5 Oct – 3 Nov 2026", "5 Oct 2026, 14:00 – 14:59" */
    formatDateRange: ({ from, to }: DateRange): string => {
      if (from === to) return formatDate(from);
      if (isIsoDateTime(from)) {
        const endsSameDay = isIsoDateTime(to) && parseIsoDate(from) === parseIsoDate(to);
        return `${formatDate(from)} – ${(endsSameDay ? formatTimeOfDay : formatDate)(to)}`;
      }
      const start = getYear(from) === getYear(to) ? formatDayAndMonth(from) : formatDate(from);
      return `${start} – ${formatDate(to)}`;
    },

    /** `periodStart` is the period's first day or second. Short: "30 Nov". Long: "Week of 30 Nov 2026". */
    formatPeriod: (periodStart: IsoDate, grain: TimeGrain, length: NameLength = 'short') =>
      periodFormats[grain][length](periodStart),

    /** "Mar 2026", "Q1 2026", "Apr – Dec 2026". Undefined unless `range` consists of whole months. */
    formatWholeMonths: (range: DateRange, length: NameLength = 'short'): string | undefined => {
      const [from, to] = [parseIsoDate(range.from), parseIsoDate(range.to)];
      if (from > to || !isMonthStart(from) || !isMonthStart(to + 1)) return undefined;
      const grain = NAMED_GRAINS.find(
        (candidate) =>
          getPeriodStart(from, candidate, rules) === from && getPeriodEnd(from, candidate, rules) === to,
      );
      return grain ? periodFormats[grain][length](range.from) : formatMonthRange(range);
    },

    /** `weekday` is 0 for Monday. */
    formatWeekday: (weekday: number, length: NameLength): string =>
      weekdayFormats[length](formatIsoDate(getPeriodStart(0, 'week', ISO_CALENDAR) + weekday)),

    /** `month` is 1–12. */
    formatMonthName: (month: number): string => formatLongMonth(formatIsoDate(toEpochDay(1970, month, 1))),

    /** An instant in the device's zone: "4 Jan 2027, 14:05". */
    formatTimestamp: (epochMs: number): string => joinOrdinalDay(dateTimeFormat.format(epochMs)),

    /** An instant in the device's zone: "14:05" today, otherwise "4 Jan 2027, 14:05". */
    formatTime: (epochMs: number, nowMs = Date.now()): string => {
      const isToday = getDeviceDay(epochMs) === getDeviceDay(nowMs);
      return joinOrdinalDay((isToday ? timeFormat : dateTimeFormat).format(epochMs));
    },

    /** A past instant: "just now", "2 min ago", "1 h ago", "yesterday", "4 Jan". */
    formatRelativeTime: (epochMs: number, nowMs = Date.now()): string => {
      const minutes = Math.floor((nowMs - epochMs) / MS_PER_MINUTE);
      if (minutes < 1) return t('time.justNow');
      if (minutes < MINUTES_PER_HOUR) return t('time.minutesAgo', { minutes });
      const dayCount = getDeviceDay(nowMs) - getDeviceDay(epochMs);
      if (dayCount === 0) return t('time.hoursAgo', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
      if (dayCount === 1) return t('time.yesterday');
      const isThisYear = new Date(epochMs).getFullYear() === new Date(nowMs).getFullYear();
      return joinOrdinalDay((isThisYear ? dayFormat : dayAndYearFormat).format(epochMs));
    },
  };
}
