import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { type FieldType, findField } from '@core/datasets/fields';
import { getDateParts, toEpochDay } from '@core/time/calendar';

import { classifyCell, parseUtcDate } from '../cells/cell-type';
import {
  hasDateStem,
  suggestsCode,
  suggestsDate,
  suggestsDuration,
  suggestsMeasure,
} from '../cells/column-names';
import { parseDuration } from '../cells/number-text';
import { forEachDataRow, getLoneText, type Table } from '../layout/data-rows';
import { offerPeriodFields } from '../layout/period-columns';
import type { QuestionLog } from '../questions';
import type { ReadSettings, TargetField } from '../read-settings';
import { formatRawCell, isFilled, type RawCell, UNCALCULATED_CELL } from '../sources/row-source';
import { findTotalWord } from '../totals/total-words';
import { OUTLINE_CODE } from './conventions';
import { hasRealTimes } from './times-of-day';

/** A leading zero, a phone number, or more digits than a number keeps exactly. */
const IDENTIFIER = /^(0\d+|\+\d{10,}|\d{16,})$/;
/** These say nothing about a column's type. In a number or date column they still raise a question. */
const PLACEHOLDER = /^([?.]+|#.{3,7})$/;
const MONTH_CODE = /^(0[1-9]|1[0-2])\.(19|20)\d\d$/;
const MIN_TYPED_SHARE = 0.6;
/** Later cells are only checked for identifiers; one of another type raises a question when it is read. */
const SAMPLE_CELL_COUNT = 2_000;
/** Up to this many lone texts are taken for headings and footnotes. */
const MAX_NOTE_COUNT = 50;
/** Fewer than a month has days. */
const MAX_SHORT_YEAR_COUNT = 25;
/** A number is proposed as a date only if it falls in these years. */
const LIKELY_DAYS = { from: toEpochDay(1950, 1, 1), to: toEpochDay(2070, 1, 1) };

interface ColumnSample {
  name: string;
  cells: RawCell[];
  hasIdentifier: boolean;
  isEmpty: boolean;
}

/** Serial numbers and `20260301` under a date's name, and `10.2026` under any but a measure's. */
function holdsDatesAsNumbers(name: string, texts: string[]): boolean {
  if (!suggestsMeasure(name) && texts.every((text) => MONTH_CODE.test(text))) return true;
  const isLikelyDay = (day: number) => day >= LIKELY_DAYS.from && day < LIKELY_DAYS.to;
  if (!suggestsDate(name) && !(hasDateStem(name) && texts.every((text) => /^\d{8}$/.test(text))))
    return false;
  // The rest may be placeholders, such as 00000000 and 99991231.
  const dateCount = texts.filter((text) => parseUtcDate(text).readings.some(isLikelyDay)).length;
  return dateCount >= MIN_TYPED_SHARE * texts.length;
}

/** As numbers, the positions 1.1 and 1.10 would become one, and the article CAD-100 an amount. */
function holdsCodes(name: string, texts: string[]): boolean {
  if (!suggestsMeasure(name) && texts.every((text) => /^[A-Z]{3}-\d+$/.test(text))) return true;
  const codes = new Set(texts.filter((text) => !/^\d\d?$/.test(text)));
  if (codes.size === 0 || ![...codes].every((text) => OUTLINE_CODE.test(text)) || suggestsMeasure(name))
    return false;
  return suggestsCode(name) || new Set([...codes].map(Number)).size < codes.size;
}

/** `Jan-05` to `Jan-28` are days without a year, not the Januaries of many years. */
function holdsDaysWithoutYear(texts: string[]): boolean {
  if (!texts.every((text) => /^\p{L}+\W*\d\d?$/u.test(text))) return false;
  const dates = texts.map((text) => getDateParts(parseUtcDate(text).readings[0] ?? NaN));
  const yearCount = new Set(dates.map(({ year }) => year)).size;
  if (dates.every(({ month }) => month === dates[0]?.month)) return yearCount > 1;
  return yearCount > Math.min(MAX_SHORT_YEAR_COUNT, Math.max(3, new Set(texts).size / 3));
}

function chooseDateType(texts: string[]): FieldType {
  return hasRealTimes(texts) ? 'datetime' : 'date';
}

function chooseType({ name, cells, hasIdentifier }: ColumnSample): FieldType {
  const typedCells = cells
    .map((cell) => ({ cell, text: formatRawCell(cell), type: classifyCell(cell) }))
    .filter(
      ({ text, type }) =>
        type !== 'blank' && text !== UNCALCULATED_CELL && !PLACEHOLDER.test(text) && !findTotalWord(text),
    );
  if (typedCells.length === 0) return cells.includes(UNCALCULATED_CELL) ? 'number' : 'text';
  const listTexts = (type: FieldType) =>
    typedCells.filter((cell) => cell.type === type).map(({ text }) => text);
  const minTypedCount = MIN_TYPED_SHARE * typedCells.length;

  const dateTexts = listTexts('date');
  // A short statement's closing lines can be as many as its dates.
  const hasOnlyFooterTexts =
    dateTexts.length >= Math.max(2, typedCells.length / 3) &&
    typedCells.slice(0, dateTexts.length).every(({ type }) => type === 'date');
  if (dateTexts.length >= minTypedCount || hasOnlyFooterTexts)
    return holdsDaysWithoutYear(dateTexts) || (suggestsCode(name) && !suggestsDate(name))
      ? 'text'
      : chooseDateType(dateTexts);

  const numberTexts = listTexts('number');
  const hasUnit = typedCells.some(({ cell }) => typeof cell === 'object');
  if (
    numberTexts.length + dateTexts.length >= minTypedCount &&
    !hasUnit &&
    holdsDatesAsNumbers(name, numberTexts)
  )
    return chooseDateType([...numberTexts, ...dateTexts]);
  if (numberTexts.length >= minTypedCount) {
    const hasOtherCodes = suggestsCode(name) && numberTexts.length < typedCells.length;
    return hasIdentifier || hasOtherCodes || holdsCodes(name, numberTexts) ? 'text' : 'number';
  }

  // Times of day end at 24:00; anything longer is a duration.
  const hours = typedCells.map(({ cell, text }) => (typeof cell === 'number' ? cell : parseDuration(text)));
  const isDuration = suggestsDuration(name) || hours.some((value) => value > 24);
  return !hours.some(Number.isNaN) && isDuration ? 'number' : 'text';
}

function sampleColumns(table: Table): ColumnSample[] {
  const samples = table.header.names.map((name): ColumnSample => ({
    name,
    cells: [],
    hasIdentifier: false,
    isEmpty: true,
  }));
  let noteCount = 0;
  forEachDataRow(table, (row) => {
    const isNote = noteCount < MAX_NOTE_COUNT && getLoneText(row, table.header) !== undefined;
    if (isNote) noteCount += 1;
    row.cells.forEach((cell, columnIndex) => {
      const sample = samples[columnIndex];
      if (!sample || !isFilled(cell)) return;
      sample.isEmpty = false;
      sample.hasIdentifier ||= typeof cell === 'string' && IDENTIFIER.test(cell);
      if (!isNote && sample.cells.length < SAMPLE_CELL_COUNT) sample.cells.push(cell);
    });
  });
  return samples.filter(({ isEmpty }, columnIndex) => !isEmpty || isFilled(table.header.titles[columnIndex]));
}

/** A field for each column that has a name or a value. Where those are too many, empty columns give way first. */
export function guessFields(
  table: Table,
  skippedNames: Set<string>,
  { fieldTypes = [], language = 'en' }: ReadSettings,
  log: QuestionLog,
): TargetField[] {
  const samples = sampleColumns(table).filter(({ name }) => !skippedNames.has(name));
  const columnFields = samples.map((sample) => ({
    name: sample.name,
    type: findField(fieldTypes, sample.name)?.type ?? chooseType(sample),
  }));
  const fields = offerPeriodFields(columnFields, language, log);
  if (fields.length <= MAX_FIELDS_PER_DATASET) return fields;

  const emptyNames = new Set(samples.filter(({ isEmpty }) => isEmpty).map(({ name }) => name));
  const filledFields = fields.filter(({ name }) => !emptyNames.has(name));
  if (filledFields.length > MAX_FIELDS_PER_DATASET) {
    log.askQuestion({
      option: 'extraColumns',
      reason: 'fileTooManyColumns',
      parameters: { limit: MAX_FIELDS_PER_DATASET },
      count: filledFields.length - MAX_FIELDS_PER_DATASET,
      choices: ['skip'],
    });
  }
  return filledFields.slice(0, MAX_FIELDS_PER_DATASET);
}
