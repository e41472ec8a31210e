import { getBaseType } from '@core/datasets/fields';
import { getDateParts } from '@core/time/calendar';
import { range, rollup } from 'd3-array';

import type { ReadColumn } from '../columns/read-column';
import { markRows, type RowMarks } from './row-marks';

export interface TotalsInput {
  /** Without a column that only numbers the rows. */
  numberColumns: number[][];
  textColumns: string[][];
  /** The table's first date column. */
  days: number[] | undefined;
  /** A column counts up by one from the first row to the last. */
  isNumbered: boolean;
  marks: RowMarks;
  /** The rows that have a number, in order. */
  rowIndexes: number[];
}

function countsRows(values: number[]): boolean {
  return values.length > 2 && values.every((value, index) => value === values[0]! + index);
}

export function prepareTotalsInput(columns: ReadColumn[], rowCount: number): TotalsInput {
  const listValues = (type: 'number' | 'date') =>
    columns.flatMap(({ parsed }) =>
      parsed.type !== 'text' && getBaseType(parsed.type) === type ? [parsed.values] : [],
    );
  const allColumns = listValues('number');
  // Only the first of several columns: 1, 2 and 3 may also be two amounts and their total.
  const isNumbered =
    allColumns.length > 1 && columns[0]?.parsed.type === 'number' && countsRows(allColumns[0]!);
  const numberColumns = allColumns.slice(Number(isNumbered));
  return {
    numberColumns,
    textColumns: columns.flatMap(({ parsed }) => (parsed.type === 'text' ? [parsed.values] : [])),
    days: listValues('date')[0]?.map(Math.floor),
    isNumbered,
    marks: markRows(columns, rowCount),
    rowIndexes: range(rowCount).filter((rowIndex) =>
      numberColumns.some((values) => !Number.isNaN(values[rowIndex])),
    ),
  };
}

/** A row of data has its own number or date. A total has none, or the date of `previousRowIndex`, or its month's end. */
export function hasOwnKey(
  { days, isNumbered }: TotalsInput,
  rowIndex: number,
  previousRowIndex: number,
): boolean {
  const day = days?.[rowIndex] ?? NaN;
  const dayCount = day - (days?.[previousRowIndex] ?? NaN);
  if (isNumbered || Number.isNaN(day) || dayCount === 0) return isNumbered;
  return !(dayCount > 1 && getDateParts(day + 1).dayOfMonth === 1 && dayCount < getDateParts(day).dayOfMonth);
}

/** The distinct words in a row's labels. One or two letters are a code, except in scripts without case. */
function listWords({ textColumns }: TotalsInput, rowIndex: number): string[] {
  const text = textColumns.map((values) => values[rowIndex]).join(' ');
  return [...new Set(text.match(/\p{L}{3,}|\p{Lo}+/gu))];
}

/** Whether most of `totalRowIndexes` have a word that no other row has, which then means "total" in this file. */
export function shareRareWord(input: TotalsInput, totalRowIndexes: number[]): boolean {
  const [firstRowIndex = -1] = totalRowIndexes;
  // A repeated group is one coincidence, not several.
  const isRepeated = input.numberColumns.some((values) =>
    totalRowIndexes.every((rowIndex) => values[rowIndex] && values[rowIndex] === values[firstRowIndex]),
  );
  if (isRepeated) return false;
  const counts = rollup(
    totalRowIndexes.flatMap((rowIndex) => listWords(input, rowIndex)),
    (group) => group.length,
    (word) => word,
  );
  const totals = new Set(totalRowIndexes);
  for (const rowIndex of input.rowIndexes) {
    if (!totals.has(rowIndex)) for (const word of listWords(input, rowIndex)) counts.delete(word);
  }
  return [...counts.values()].some((count) => count > totals.size / 2);
}
