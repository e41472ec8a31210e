import { sort } from 'd3-array';

import { foldSearchText } from '../common/search-text';

/** Without accents, in English, German and Spanish. */
const MONTH_NAMES = [
  'january januar janner enero',
  'february februar febrero',
  'march marz maerz mrz marzo',
  'april abril',
  'may mai mayo',
  'june juni junio',
  'july juli julio',
  'august agosto',
  'september septiembre setiembre',
  'october oktober octubre',
  'november noviembre',
  'december dezember diciembre',
];
const WEEKDAY_NAMES = [
  'monday montag lunes',
  'tuesday dienstag martes',
  'wednesday weds mittwoch miercoles',
  'thursday donnerstag jueves',
  'friday freitag viernes',
  'saturday samstag sabado',
  'sunday sonntag domingo',
];

/** In a shorter list, two letters are more likely the codes of countries or states, such as FR or MI. */
const MIN_TWO_LETTER_WEEKDAYS = 5;

/** The positions of the entries with a name that starts with `text`. */
function listPositions(entries: readonly string[], text: string): number[] {
  return entries.flatMap((names, position) =>
    names.split(' ').some((name) => name.startsWith(text)) ? position : [],
  );
}

/** The position in `entries` of each of `labels`, if they all name different ones. */
function findPositions(entries: readonly string[], labels: readonly string[]): number[] | undefined {
  if (labels.length < 2 || labels.length > entries.length) return undefined;
  const texts = labels.map((label) => foldSearchText(label).replace(/\.$/, ''));
  // "Do" is Donnerstag, but domingo among Spanish abbreviations.
  const isSpanish = texts.some((text) => ['lu', 'ma', 'ju', 'vi'].includes(text));
  const minLength = entries === WEEKDAY_NAMES && labels.length >= MIN_TWO_LETTER_WEEKDAYS ? 2 : 3;
  const positions = texts.flatMap((text) =>
    text.length < minLength ? [] : (listPositions(entries, text).at(isSpanish ? -1 : 0) ?? []),
  );
  return new Set(positions).size === labels.length ? positions : undefined;
}

/** From 0 for Monday, if all of `labels` name different weekdays. */
export function findWeekdayPositions(labels: readonly string[]): number[] | undefined {
  return findPositions(WEEKDAY_NAMES, labels);
}

/** `labels` in calendar order, if all of them name different months or different weekdays. */
export function findCalendarOrder(labels: readonly string[]): string[] | undefined {
  const positions = findPositions(MONTH_NAMES, labels) ?? findWeekdayPositions(labels);
  return positions && sort(labels, (label) => positions[labels.indexOf(label)]);
}
