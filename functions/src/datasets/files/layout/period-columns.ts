import type { Language } from '@core/common/languages';
import { findFieldOrAlias } from '@core/datasets/fields';
import { type EpochDay, getDateParts, type Grain, toEpochDay } from '@core/time/calendar';
import { greatest, groups, min, pairs } from 'd3-array';

import { classifyCell, parseUtcDate } from '../cells/cell-type';
import { findMonth, isYear, parsePeriod } from '../cells/period-text';
import type { QuestionLog } from '../questions';
import type { TargetField } from '../read-settings';
import { findTotalWord } from '../totals/total-words';
import type { Table } from './data-rows';
import { findColumnIndexes, getTitles, type Header, toUniqueNames } from './header';

/** `firstDay` if the title states the year; otherwise only the period's first `month`. */
type Period = { grain: Grain } & ({ firstDay: EpochDay } | { month: number });

type PeriodColumn = Period & {
  name: string;
  /** What the title says besides the period, such as "Budget" in "Budget Q1". */
  measure: string;
};

/** How period columns become rows of the fields that no column names. */
export interface PeriodPlan {
  dateField: TargetField;
  columns: (PeriodColumn & { valueField: TargetField; yearOffset: number })[];
  /** For titles without a year: the year of the first, or the field that gives it for each row. */
  year: number | TargetField;
}

const FIELD_NAMES: Record<Language, Record<Grain | 'value', string>> = {
  en: { day: 'Date', week: 'Week', month: 'Month', quarter: 'Quarter', year: 'Year', value: 'Value' },
  de: { day: 'Datum', week: 'Woche', month: 'Monat', quarter: 'Quartal', year: 'Jahr', value: 'Wert' },
  es: { day: 'Fecha', week: 'Semana', month: 'Mes', quarter: 'Trimestre', year: 'Año', value: 'Valor' },
};
const YEAR_NAME = /^(year|jahr|año)$/i;
const MIN_MONTH_DAYS = 28;

function parsePeriodTitle(text: string): Period | undefined {
  if (isYear(text)) return { grain: 'year', firstDay: toEpochDay(Number(text), 1, 1) };
  if (/^q[1-4]$/i.test(text)) return { grain: 'quarter', month: 3 * Number(text[1]) - 2 };
  const month = findMonth(text.toLowerCase().replace(/\.$/, ''));
  if (month > 0) return { grain: 'month', month };
  const period = parsePeriod(text);
  if (period !== undefined || classifyCell(text) !== 'date') return period;
  const [firstDay, ...otherDays] = new Set(parseUtcDate(text).readings.filter((day) => !Number.isNaN(day)));
  if (firstDay === undefined) return undefined;
  // Of the readings of 01/02/2026, a column title means the one that starts a month.
  const day =
    otherDays.length === 0
      ? firstDay
      : [firstDay, ...otherDays].find((candidate) => getDateParts(candidate).dayOfMonth === 1);
  return day === undefined ? undefined : { grain: 'day', firstDay: day };
}

/** Tries the longest run of words first, at the end of the name and at its start. */
function toPeriodColumn(name: string): PeriodColumn | undefined {
  const words = name.split(/[ _]/);
  for (let length = words.length; length > 0; length--) {
    for (const start of [words.length - length, 0]) {
      const period = parsePeriodTitle(words.slice(start, start + length).join(' '));
      if (period) return { ...period, name, measure: words.toSpliced(start, length).join(' ') };
    }
  }
  return undefined;
}

/** The columns of the most frequent grain, for the measures that have several of them. */
function findPeriodColumns(names: string[]): PeriodColumn[] {
  // Leaving one date out would lose its values.
  if (names.some((name) => classifyCell(name) === 'date' && !parsePeriodTitle(name))) return [];
  const columnsByGrain = groups(
    names.flatMap((name) => toPeriodColumn(name) ?? []),
    ({ grain }) => grain,
  );
  const [, columns = []] = greatest(columnsByGrain, ([, group]) => group.length) ?? [];
  return groups(columns, ({ measure }) => measure).flatMap(([, group]) => (group.length > 1 ? group : []));
}

function findGrain(columns: PeriodColumn[]): Grain {
  const grain = columns[0]?.grain ?? 'day';
  const days = columns.flatMap((column) => ('firstDay' in column ? column.firstDay : []));
  const minStep = min(pairs(days, (left, right) => Math.abs(right - left))) ?? 0;
  return grain === 'day' && minStep >= MIN_MONTH_DAYS ? 'month' : grain;
}

function askAboutPeriodColumns(columns: PeriodColumn[], log: QuestionLog, defaultChoice?: 'rows' | 'keep') {
  return log.askQuestion({
    option: 'periodColumns',
    reason: 'periodColumnsFound',
    parameters: { first: columns[0]?.name ?? '', last: columns.at(-1)?.name ?? '' },
    count: columns.length,
    choices: ['rows', 'keep'],
    defaultChoice,
  });
}

/** Offers to replace the guessed fields of period columns with a date field and a field for each measure. */
export function offerPeriodFields(
  fields: TargetField[],
  language: Language,
  log: QuestionLog,
): TargetField[] {
  const columns = findPeriodColumns(fields.map(({ name }) => name));
  const isPeriodField = (field: TargetField) => columns.some(({ name }) => name === field.name);
  if (fields.filter((field) => field.type === 'number' && isPeriodField(field)).length < 2) return fields;

  const grain = findGrain(columns);
  // A field for each month is hardly ever meant, but one for each year or quarter often is.
  if (askAboutPeriodColumns(columns, log, grain === 'month' ? undefined : 'keep') !== 'rows') return fields;

  // Numbers after the first period are totals or shares of the periods, which each new row would repeat.
  const firstIndex = fields.findIndex(isPeriodField);
  const keptFields = fields.filter(
    (field, index) =>
      !isPeriodField(field) &&
      (field.type !== 'number' || (index < firstIndex && !findTotalWord(field.name))),
  );
  const measures = new Set(columns.map(({ measure }) => measure || FIELD_NAMES[language].value));
  const newNames = toUniqueNames([
    ...fields.map(({ name }) => name),
    FIELD_NAMES[language][grain],
    ...measures,
  ]).slice(fields.length);
  return [
    ...keptFields,
    ...newNames.map((name, index): TargetField => ({ name, type: index === 0 ? 'date' : 'number' })),
  ];
}

/** The only year that the sheet's name and the rows above the header mention. */
function findTitleYear({ source, header }: Table): string | undefined {
  const titles = source.leadingRows
    .filter(({ rowNumber }) => rowNumber < header.rowNumber)
    .flatMap(getTitles);
  const texts = [source.sheet ?? '', ...titles].filter((text) => !/\d\D+\d/.test(text));
  const [year, ...otherYears] = new Set(texts.join(' ').match(/\b20\d\d\b/g));
  return otherYears.length === 0 ? year : undefined;
}

function askForYear(table: Table, columns: PeriodPlan['columns'], log: QuestionLog): number {
  const titleYear = findTitleYear(table);
  const likeliestYear = Number(titleYear ?? new Date().getUTCFullYear());
  const years = [-2, -1, 0, 1].map((offset) => likeliestYear + offset);
  const choice = log.askQuestion({
    option: 'periodYear',
    reason: 'periodYearMissing',
    parameters: { column: columns[0]?.name ?? '' },
    choices: [...new Set([...years, log.options.periodYear ?? likeliestYear])].map(String),
    // A fiscal year is named after either of its calendar years.
    defaultChoice: columns.some(({ yearOffset }) => yearOffset > 0) ? undefined : titleYear,
    storeChoice: () => undefined,
  });
  return Number(choice ?? likeliestYear);
}

function findUnmatched(header: Header, fields: readonly TargetField[], skippedNames: Set<string>) {
  const columnIndexes = findColumnIndexes(header.names, fields);
  return {
    freeFields: fields.filter((_field, index) => columnIndexes[index] === -1),
    freeNames: header.names.filter(
      (name, index) => !columnIndexes.includes(index) && !skippedNames.has(name),
    ),
  };
}

function findValueField(fields: TargetField[], measure: string): TargetField | undefined {
  const defaultNames = Object.values(FIELD_NAMES).map(({ value }) => value);
  return findFieldOrAlias(fields, { name: measure, aliases: measure ? [] : defaultNames });
}

/** Undefined unless the table has period columns, `fields` has room for them, and they are to become rows. */
export function planPeriodRows(
  table: Table,
  fields: readonly TargetField[],
  { skippedNames, isNewDataset }: { skippedNames: Set<string>; isNewDataset: boolean },
  log: QuestionLog,
): PeriodPlan | undefined {
  const { freeFields, freeNames } = findUnmatched(table.header, fields, skippedNames);
  const dateField = freeFields.find(({ type }) => type === 'date');
  const numberFields = freeFields.filter(({ type }) => type === 'number');
  if (!dateField || numberFields.length === 0) return undefined;

  const originalFields = numberFields.filter(({ addedAtVersion }) => addedAtVersion === undefined);
  const measures = groups(findPeriodColumns(freeNames), ({ measure }) => measure);
  const columns = measures.flatMap(([measure, group]) => {
    const isOnlyPair = measures.length === 1 && (numberFields.length === 1 || originalFields.length === 1);
    const valueField = isOnlyPair ? numberFields[0] : findValueField(numberFields, measure);
    const months = group.map((column) => ('month' in column ? column.month : 0));
    const countYearChanges = (index: number) =>
      pairs(months.slice(0, index + 1)).filter(([left, right]) => left - right > 6).length;
    return valueField
      ? group.map((column, index) => ({ ...column, valueField, yearOffset: countYearChanges(index) }))
      : [];
  });
  if (
    columns.length === 0 ||
    askAboutPeriodColumns(columns, log, isNewDataset ? 'rows' : undefined) === 'keep'
  )
    return undefined;

  if (columns.every((column) => 'firstDay' in column)) return { dateField, columns, year: NaN };
  const yearField = fields.find((field) => YEAR_NAME.test(field.name) && !freeFields.includes(field));
  return { dateField, columns, year: yearField ?? askForYear(table, columns, log) };
}
