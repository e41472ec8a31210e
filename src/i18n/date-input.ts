import { type IsoDate, isoDateSchema } from '@core/time/calendar';

const YEAR_FIRST = /^(\d{4})[-./ ]+(\d{1,2})[-./ ]+(\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-./ ]+(\d{1,2})[-./ ]+(\d{4}|\d{2})$/;
/** As in imported files: 69–99 are 1969–1999 and 00–68 are 2000–2068. */
const CENTURY_PIVOT = 69;

function buildIsoDate(year = '', month = '', day = ''): IsoDate | null {
  const fullYear = year.padStart(4, Number(year) < CENTURY_PIVOT ? '20' : '19');
  return (
    isoDateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null
  );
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

  return {
    formatDateInput: (isoDate: IsoDate): string => {
      const [year, month, day] = isoDate.split('-');
      return (isDayFirst ? [day, month, year] : [month, day, year]).join(separator);
    },

    /** Returns null unless `text` is a date that exists. */
    parseDate: (text: string): IsoDate | null => {
      const yearFirst = YEAR_FIRST.exec(text.trim());
      if (yearFirst) return buildIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);
      const yearLast = YEAR_LAST.exec(text.trim());
      if (!yearLast) return null;
      const [, first, second, year] = yearLast;
      return isDayFirst ? buildIsoDate(year, second, first) : buildIsoDate(year, first, second);
    },
  };
}
