import {
  type EpochDay,
  FIRST_DAY,
  LAST_DAY,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
} from '@core/time/calendar';
import { MS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE, toEpochSecond } from '@core/time/date-time';
import { LRUCache } from 'lru-cache';

import { findMonthInAnyLanguage, parsePeriod, toDateWords, toExistingDay } from './period-text';
import { INVALID_CELL, type ParsedCell, type Readings } from './readings';
import { createOffsetReader, parseZone, type Zone } from './zone-text';

/** Not 31 December, because Excel counts a 29 February 1900. */
export const SERIAL_EPOCH_1900 = toEpochDay(1899, 12, 30);
export const SERIAL_EPOCH_1904 = toEpochDay(1904, 1, 1);

const MAX_TEXT_LENGTH = 90;
const MEMO_ENTRY_COUNT = 4_096;

const TIME_SUFFIX =
  /(?:T|[,;]? +(?:at )?)(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-6]\d)(?:[.,]\d+)?)? ?(?:(?<meridiem>[ap])\.? ?m\b\.?)? ?(?<zone>[-+([a-z].*)?$/i;
/** Java and `date` write `Wed Apr 01 02:30:00 UTC 2026`. */
const YEAR_AFTER_TIME = /^(\p{L}+ \p{L}+) +(\d\d?) ([\d:]{8}(?: \S+)?) (\d{4})$/u;
const SERIAL_NUMBER = /^(\d{5})(?:[.,](\d+))?$/;
const YEAR_FIRST =
  /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})[日.]?$|^(\d{4})(\d\d)(\d\d)$|^(\d{4})[-/](\d\d)$/;
const SHORT_PARTS_FIRST = /^(\d{1,2})[/.] ?(\d{1,2})[/.] ?(\d{4}|\d\d)$|^(\d{1,2})-(\d{1,2})-(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(?:\p{L}+ )?(?<day>\d{1,2}) ?(?<name>\p{L}+) ?(?<year>\d{4}|\d\d)$/u;
const NAME_THEN_DAY = /^(?:\p{L}+ )?(?<name>\p{L}+) (?<day>\d{1,2}) (?<year>\d{4}|\d\d)$/u;
const YEAR_THEN_NAME = /^(?<year>\d{4}) (?<name>\p{L}+) (?<day>\d{1,2})$/u;

interface DateColumnTraits {
  /** The zone of times that name none themselves. */
  headerZone?: Zone;
  serialEpochDay?: EpochDay;
  /** Gives the time of day as the day's fraction. */
  keepsTime?: boolean;
}

function matchGroups(pattern: RegExp, text: string): string[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean);
}

function parseWordedDate(text: string): number {
  const words = toDateWords(text);
  const match = DAY_THEN_NAME.exec(words) ?? NAME_THEN_DAY.exec(words) ?? YEAR_THEN_NAME.exec(words);
  const { year = '', name = '', day } = match?.groups ?? {};
  const month = findMonthInAnyLanguage(name);
  return month === 0 ? (parsePeriod(text)?.firstDay ?? NaN) : toExistingDay(year, month, Number(day));
}

function parsePlainDate(text: string): Readings {
  const [first, second, third = ''] = matchGroups(SHORT_PARTS_FIRST, text) ?? [];
  if (first !== undefined) {
    const canStartWithYear = first.length === 2 && third.length === 2;
    return [
      toExistingDay(third, Number(second), Number(first)),
      toExistingDay(third, Number(first), Number(second)),
      canStartWithYear ? toExistingDay(first, Number(second), Number(third)) : NaN,
    ];
  }
  const [year, month, dayOfMonth = '1'] = matchGroups(YEAR_FIRST, text) ?? [];
  return [year ? toExistingDay(year, Number(month), Number(dayOfMonth)) : parseWordedDate(text)];
}

function readSecondOfDay({ hour, minute, second = '0', meridiem }: Partial<Record<string, string>>): number {
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  // A leap second stays within its minute.
  return hourOfDay * SECONDS_PER_HOUR + Number(minute) * SECONDS_PER_MINUTE + Math.min(Number(second), 59);
}

/**
 * Returns a parser that gives a text's epoch day with the day, the month and the year first. A time of a known
 * zone is converted to `timeZone`; any other date stays as written.
 */
export function createDateParser(
  timeZone: string,
  { headerZone, serialEpochDay = SERIAL_EPOCH_1900, keepsTime = false }: DateColumnTraits = {},
): (text: string) => ParsedCell {
  const getOffsetAt = createOffsetReader(timeZone);
  const plainDates = new LRUCache<string, Readings>({ max: MEMO_ENTRY_COUNT, memoMethod: parsePlainDate });
  const zones = new LRUCache<string, Zone | false>({
    max: 100,
    memoMethod: (text) => parseZone(text) ?? false,
  });

  function convertClock(wallClockMs: number, zone: Zone): number {
    const epochMs = wallClockMs - zone(wallClockMs) * MS_PER_MINUTE;
    return epochMs + getOffsetAt(epochMs) * MS_PER_MINUTE;
  }

  function convertDays(days: Readings, secondOfDay: number, zone: Zone | undefined): ParsedCell {
    if (!zone && !keepsTime) return { readings: days };
    const readings = days.map((day) => {
      const wallClockMs = day * MS_PER_DAY + secondOfDay * MS_PER_SECOND;
      // Placeholder dates at either end of the calendar must not leave the years 1–9999.
      const isConverted = zone && day > FIRST_DAY && day < LAST_DAY;
      const converted = (isConverted ? convertClock(wallClockMs, zone) : wallClockMs) / MS_PER_DAY;
      return keepsTime ? converted : Math.floor(converted);
    });
    return { readings };
  }

  return (rawText) => {
    if (rawText.length > MAX_TEXT_LENGTH) return INVALID_CELL;
    const text = rawText.normalize('NFKC').replace(YEAR_AFTER_TIME, '$1 $2 $4 $3');
    const serial = SERIAL_NUMBER.exec(text);
    if (serial) {
      const [, days, fraction] = serial;
      const secondOfDay = toEpochSecond(Number(`0.${fraction ?? ''}`));
      return convertDays(
        [serialEpochDay + Number(days)],
        secondOfDay,
        fraction || keepsTime ? headerZone : undefined,
      );
    }
    const time = text.includes(':') ? TIME_SUFFIX.exec(text) : null;
    const readings = plainDates.memo(text.slice(0, time?.index));
    if (!time?.groups) return { readings };
    const zone = time.groups.zone ? zones.memo(time.groups.zone) : headerZone;
    return zone === false ? INVALID_CELL : convertDays(readings, readSecondOfDay(time.groups), zone);
  };
}
