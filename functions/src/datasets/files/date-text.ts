import {
  FIRST_DAY,
  getDateParts,
  LAST_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
} from '@core/time/calendar';
import { LANGUAGES } from '@core/common/languages';
import { createZonedDayConverter } from '@core/time/time-zone';
import { LRUCache } from 'lru-cache';

import { INVALID_READINGS, type Readings } from './readings';

const MAX_TEXT_LENGTH = 60;
const MEMO_ENTRY_COUNT = 4_096;
/** Zone offsets are multiples of 15 minutes, so all instants of such an interval fall on one day. */
const ZONE_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** As in POSIX strptime: 69–99 are 1969–1999 and 00–68 are 2000–2068. */
const CENTURY_PIVOT = 69;

const TIME_SUFFIX =
  /(?:T|,? +)(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::[0-6]\d(?:[.,]\d+)?)? ?(?:(?<meridiem>[ap])\.? ?m\.?)? ?(?<utc>Z|UTC|GMT)?(?:(?<sign>[+-])(?<offsetHour>[01]?\d)(?::?(?<offsetMinute>[0-5]\d))?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$|^(\d{4})(\d\d)(\d\d)$|^(\d{4})[-/](\d\d)$/;
/** With dashes the year has four digits, since 26-03-04 could also start with the year. */
const YEAR_LAST = /^(\d{1,2})[/.] ?(\d{1,2})[/.] ?(\d{4}|\d\d)$|^(\d{1,2})-(\d{1,2})-(\d{4})$/;
const DAY_THEN_NAME = /^(?:\p{L}+ )?(?<day>\d{1,2}) ?(?<name>\p{L}+) ?(?<year>\d{4}|\d\d)$/u;
const NAME_THEN_DAY = /^(?:\p{L}+ )?(?<name>\p{L}+) (?<day>\d{1,2}) (?<year>\d{4}|\d\d)$/u;
const YEAR_THEN_NAME = /^(?<year>\d{4}) (?<name>\p{L}+) (?<day>\d{1,2})$/u;
const NAME_THEN_YEAR = /^(?<name>\p{L}+) (?<year>\d{4})$/u;

let monthNames: string[][] | undefined;

/** 1–12 for a month's name, or its first three or more letters, in any app language; otherwise 0. */
function findMonth(name: string): number {
  monthNames ??= Array.from({ length: 12 }, (_value, monthIndex) =>
    LANGUAGES.map((language) =>
      new Date(Date.UTC(2000, monthIndex))
        .toLocaleString(language, { month: 'long', timeZone: 'UTC' })
        .toLowerCase(),
    ),
  );
  if (name.length < 3) return 0;
  return monthNames.findIndex((names) => names.some((fullName) => fullName.startsWith(name))) + 1;
}

function toExistingDay(yearText: string, month: number, dayOfMonth: number): number {
  const shortYearOffset = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? shortYearOffset : 0);
  const day = toEpochDay(year, month, dayOfMonth);
  const parts = getDateParts(day);
  return year > 0 && parts.month === month && parts.dayOfMonth === dayOfMonth ? day : NaN;
}

function matchGroups(pattern: RegExp, text: string): string[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean);
}

function parseNamedMonthDate(text: string): number {
  const words = text
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b| de(?= )/g, '')
    .replace(/[\s,./-]+/g, ' ');
  const match =
    DAY_THEN_NAME.exec(words) ??
    NAME_THEN_DAY.exec(words) ??
    YEAR_THEN_NAME.exec(words) ??
    NAME_THEN_YEAR.exec(words);
  if (!match) return NaN;
  const { year = '', name = '', day = '1' } = match.groups ?? {};
  return toExistingDay(year, findMonth(name), Number(day));
}

function parsePlainDate(text: string): Readings {
  const yearLast = matchGroups(YEAR_LAST, text);
  if (yearLast) {
    const [first, second, year = ''] = yearLast;
    return [
      toExistingDay(year, Number(second), Number(first)),
      toExistingDay(year, Number(first), Number(second)),
    ];
  }
  const [year, month, dayOfMonth = '1'] = matchGroups(YEAR_FIRST, text) ?? [];
  const day = year ? toExistingDay(year, Number(month), Number(dayOfMonth)) : parseNamedMonthDate(text);
  return [day, day];
}

/** Minutes from UTC midnight of the written date; null for a time without a zone. */
function getUtcMinutes(time: Partial<Record<string, string>>): number | null {
  const { hour, minute, meridiem, utc, sign, offsetHour = '0', offsetMinute = '0' } = time;
  if (!utc && !sign) return null;
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(offsetHour) * 60 + Number(offsetMinute));
  return hourOfDay * 60 + Number(minute) - offsetMinutes;
}

/**
 * Returns a parser that gives a text's epoch day with the day first and with the month first. A time with an
 * offset is converted to `timeZone`; any other date stays as written.
 */
export function createDateParser(timeZone: string): (text: string) => Readings {
  const toZonedDay = createZonedDayConverter(timeZone);
  const plainDates = new LRUCache<string, Readings>({ max: MEMO_ENTRY_COUNT, memoMethod: parsePlainDate });
  const zonedDays = new LRUCache<number, number>({
    max: MEMO_ENTRY_COUNT,
    memoMethod: (intervalIndex) => toZonedDay(intervalIndex * ZONE_INTERVAL_MS),
  });

  return (rawText) => {
    if (rawText.length > MAX_TEXT_LENGTH) return INVALID_READINGS;
    const text = rawText.normalize('NFKC');
    const time = text.includes(':') ? TIME_SUFFIX.exec(text) : null;
    const readings = plainDates.memo(text.slice(0, time?.index));
    const utcMinutes = time?.groups ? getUtcMinutes(time.groups) : null;
    if (utcMinutes === null) return readings;

    const convertDay = (day: number) => {
      // Placeholder dates at either end of the calendar must not leave the years 1–9999.
      if (!(day > FIRST_DAY && day < LAST_DAY)) return day;
      return zonedDays.memo(Math.floor((day * MS_PER_DAY + utcMinutes * MS_PER_MINUTE) / ZONE_INTERVAL_MS));
    };
    return [convertDay(readings[0]), convertDay(readings[1])];
  };
}
