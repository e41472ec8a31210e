import { getBaseType } from '@core/datasets/fields';
import { getDateParts } from '@core/time/calendar';
import { range, rollup } from 'd3-array';

import { suggestsCode } from '../cells/column-names';
import type { ReadColumn } from '../columns/read-column';
import { markRows, type RowMarks } from './row-marks';

export interface TotalsInput {
  /** Without `ids`. */
  numberColumns: number[][];
  textColumns: string[][];
  /** The table's first date column. */
  days: number[] | undefined;
  /** A number column that identifies the rows, by its name or by counting them. */
  ids: number[] | undefined;
  marks: RowMarks;
  /** The rows that have a number, in order. */
  rowIndexes: number[];
}

function holdsIds({ field, parsed }: ReadColumn, columnIndex: number): boolean {
  if (parsed.type !== 'number') return false;
  const { values } = parsed;
  // Beyond the first column, 1, 2 and 3 may as well be two amounts and their total.
  return (
    suggestsCode(field.name) ||
    (columnIndex === 0 && values.every((value, index) => value === values[0]! + index))
  );
}

export function prepareTotalsInput(columns: ReadColumn[], rowCount: number): TotalsInput {
  const listValues = (type: 'number' | 'date') =>
    columns.flatMap(({ parsed }) =>
      parsed.type !== 'text' && getBaseType(parsed.type) === type ? [parsed.values] : [],
    );
  const allColumns = listValues('number');
  const idColumn = allColumns.length > 1 ? columns.find(holdsIds) : undefined;
  const ids = allColumns.find((values) => values === idColumn?.parsed.values);
  const numberColumns = allColumns.filter((values) => values !== ids);
  return {
    numberColumns,
    textColumns: columns.flatMap(({ parsed }) => (parsed.type === 'text' ? [parsed.values] : [])),
    days: listValues('date')[0]?.map(Math.floor),
    ids,
    marks: markRows(columns, rowCount),
    rowIndexes: range(rowCount).filter((rowIndex) =>
      numberColumns.some((values) => !Number.isNaN(values[rowIndex])),
    ),
  };
}

/**
 * A row of data has its own id or date. A total has none, or that of the row at `previousRowIndex`, or it is dated
 * at the end of that row's month.
 */
export function hasOwnKey({ days, ids }: TotalsInput, rowIndex: number, previousRowIndex: number): boolean {
  const isOwn = (keys: number[] | undefined) =>
    keys !== undefined && !Number.isNaN(keys[rowIndex]) && keys[rowIndex] !== keys[previousRowIndex];
  if (isOwn(ids)) return true;
  if (!days || !isOwn(days)) return false;
  const day = days[rowIndex]!;
  const gap = day - (days[previousRowIndex] ?? NaN);
  const closesMonth = gap > 1 && gap < getDateParts(day).dayOfMonth && getDateParts(day + 1).dayOfMonth === 1;
  return !closesMonth;
}

/** The distinct words in a row's labels. One or two letters are a code, except in scripts without case. */
function listWords({ textColumns }: TotalsInput, rowIndex: number): string[] {
  const text = textColumns.map((values) => values[rowIndex]).join(' ');
  return [...new Set(text.match(/\p{L}{3,}|\p{Lo}+/gu))];
}

/** Whether most of `totalRowIndexes` have a word that no other row has, which then means "total" in this file. */
export function haveExclusiveWord(input: TotalsInput, totalRowIndexes: number[]): boolean {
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
