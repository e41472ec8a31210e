import { LANGUAGES } from '@core/common/languages';
import {
  type EpochDay,
  getDateParts,
  getPeriodStart,
  type Grain,
  ISO_CALENDAR,
  toEpochDay,
} from '@core/time/calendar';

/** As in POSIX strptime: 69–99 are 1969–1999 and 00–68 are 2000–2068. */
const CENTURY_PIVOT = 69;
/** Their month names count only beside a year, because alone several are English words, such as "Set" and "Out". */
const OTHER_LANGUAGES = ['fr', 'it', 'nl', 'pt', 'sv'];
/** The usual abbreviations that are not the start of their month's name. */
const MONTHS_BY_ABBREVIATION = new Map([
  ['jän', 1],
  ['mrz', 3],
  ['mrt', 3],
  ['maerz', 3],
]);

const YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const ANY_YEAR = String.raw`'?(?<year>(?:19|20)?\d\d)`;
const QUARTER_WORD = '(?:[qt]|qtr|quarter|quartal|trimestre)';
const QUARTER = `${QUARTER_WORD} ?(?<index>[1-4])`;
const WEEK = String.raw`(?:w|kw|cw|wk|week) ?(?<index>\d\d?)`;

/** Matched against lower-case text whose separators are single spaces. */
const PERIOD_PATTERNS = (
  [
    ['month', String.raw`(?<name>\p{L}+) ?${ANY_YEAR}`],
    ['month', String.raw`${YEAR} (?<name>\p{L}+)`],
    ['month', String.raw`(?<index>\d\d?) ${YEAR}`],
    ['month', String.raw`${YEAR} ?m?(?<index>\d\d)`],
    ['month', String.raw`${YEAR}年(?<index>\d\d?)月`],
    ['quarter', `${QUARTER} ${YEAR}`],
    ['quarter', `q(?<index>[1-4])(?: |(?='))${ANY_YEAR}`],
    ['quarter', `${YEAR} ?${QUARTER}`],
    ['quarter', `(?<index>[1-4])q ?${ANY_YEAR}`],
    ['quarter', `(?<index>[1-4]) ?${QUARTER_WORD} ?${YEAR}`],
    ['week', `${YEAR} ?${WEEK}`],
    ['week', `${WEEK} ${YEAR}`],
  ] as const
).map(([grain, pattern]) => ({ grain, pattern: new RegExp(`^${pattern}$`, 'u') }));

const monthNamesByLanguage = new Map<string, string[]>();

function getMonthNames(language: string): string[] {
  let names = monthNamesByLanguage.get(language);
  if (!names) {
    const monthFormat = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
    names = Array.from({ length: 12 }, (_value, index) =>
      monthFormat.format(Date.UTC(2000, index)).toLowerCase(),
    );
    monthNamesByLanguage.set(language, names);
  }
  return names;
}

/** 1–12 for a month's lower-case name, or its first three or more letters; otherwise 0. */
export function findMonth(name: string, languages: readonly string[] = LANGUAGES): number {
  if (name.length < 3) return 0;
  for (const language of languages) {
    const monthIndex = getMonthNames(language).findIndex((fullName) => fullName.startsWith(name));
    if (monthIndex !== -1) return monthIndex + 1;
  }
  return MONTHS_BY_ABBREVIATION.get(name) ?? 0;
}

export function findMonthInAnyLanguage(name: string): number {
  return findMonth(name) || findMonth(name, OTHER_LANGUAGES);
}

export function isYear(text: string): boolean {
  return /^(19|20)\d\d$/.test(text);
}

/** NaN unless the date exists. */
export function toExistingDay(yearText: string, month: number, dayOfMonth: number): number {
  const shortYearOffset = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? shortYearOffset : 0);
  const day = toEpochDay(year, month, dayOfMonth);
  const parts = getDateParts(day);
  return year > 0 && parts.month === month && parts.dayOfMonth === dayOfMonth ? day : NaN;
}

/** In ISO 8601, week 1 holds 4 January, and a week belongs to the year of its Thursday. */
function getIsoWeekStart(year: number, week: number): number {
  const monday = getPeriodStart(toEpochDay(year, 1, 4), 'week', ISO_CALENDAR) + 7 * (week - 1);
  return getDateParts(monday + 3).year === year ? monday : NaN;
}

export function toDateWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b| de(?= )/g, '')
    .replace(/[\s,./-]+/g, ' ');
}

/** Reads a month, a quarter or an ISO week with its year, such as `Jan-26`, `Q4 2025` or `2026-W01`. */
export function parsePeriod(text: string): { grain: Grain; firstDay: EpochDay } | undefined {
  const words = toDateWords(text);
  for (const { grain, pattern } of PERIOD_PATTERNS) {
    const { year, name, index } = pattern.exec(words)?.groups ?? {};
    if (year === undefined) continue;
    // In capitals, `GEN-24` and `SET-12` are more likely codes.
    const findNamedMonth = text === text.toUpperCase() ? findMonth : findMonthInAnyLanguage;
    const position = name === undefined ? Number(index) : findNamedMonth(name);
    const firstDay =
      grain === 'week'
        ? getIsoWeekStart(Number(year), position)
        : toExistingDay(year, grain === 'quarter' ? 3 * position - 2 : position, 1);
    if (!Number.isNaN(firstDay)) return { grain, firstDay };
  }
  return undefined;
}
