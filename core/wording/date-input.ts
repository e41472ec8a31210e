import { type IsoDate, isoDateSchema } from '../time/calendar';
import type { IsoDateTime } from '../time/date-time';

const YEAR_FIRST = /^(\d{4})[-./ ]+(\d{1,2})[-./ ]+(\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-./ ]+(\d{1,2})[-./ ]+(\d{4}|\d{2})$/;
const TIME_SUFFIX = /[, T]+(\d{1,2}):([0-5]\d)(?::([0-5]\d))? ?(?:([ap])\.? ?m\.?)?$/i;
/** As in imported files: 69–99 are 1969–1999 and 00–68 are 2000–2068. */
const CENTURY_PIVOT = 69;

function buildIsoDate(year = '', month = '', day = ''): IsoDate | null {
  const fullYear = year.padStart(4, Number(year) < CENTURY_PIVOT ? '20' : '19');
  return (
    isoDateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null
  );
}

function buildIsoTime([, hourText, minute, second = '00', meridiem]: RegExpExecArray): string | null {
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}:${second}`;
}

/** Dates typed as digits, in the order of `locale` or with the year first. */
export function createDateInputFormat(locale: string) {
  const sample = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'numeric',
    timeZone: 'UTC',
  }).format(Date.parse('2000-12-31'));
  const isDayFirst = sample.indexOf('31') < sample.indexOf('12');
  const separator = sample.includes('.') ? '.' : '/';

  /** Returns null unless `text` is a date that exists. */
  function parseDate(text: string): IsoDate | null {
    const yearFirst = YEAR_FIRST.exec(text.trim());
    if (yearFirst) return buildIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);
    const yearLast = YEAR_LAST.exec(text.trim());
    if (!yearLast) return null;
    const [, first, second, year] = yearLast;
    return isDayFirst ? buildIsoDate(year, second, first) : buildIsoDate(year, first, second);
  }

  return {
    /** A time after the date stays, without its seconds if they are zero. */
    formatDateInput: (isoDate: IsoDate): string => {
      const [year, month, day, time] = isoDate.split(/[- ]/);
      const dateText = (isDayFirst ? [day, month, year] : [month, day, year]).join(separator);
      return time ? `${dateText} ${time.replace(/:00$/, '')}` : dateText;
    },

    parseDate,

    /** Returns null unless `text` is a date that exists, alone for its midnight or followed by a time. */
    parseDateTime: (text: string): IsoDateTime | null => {
      const match = TIME_SUFFIX.exec(text.trim());
      const date = parseDate(text.trim().slice(0, match?.index));
      const time = match ? buildIsoTime(match) : '00:00:00';
      return date && time && `${date} ${time}`;
    },
  };
}
