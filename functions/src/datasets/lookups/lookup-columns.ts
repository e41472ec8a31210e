import type { CellValue } from '@core/datasets/fields';

import { decodeValue, readCell } from '../../engine/dictionary';
import { getOrEncode } from '../../engine/memoize';
import { type Column, getColumnType, getRowCount } from '../../engine/table';
import { createBlankColumn, getDictionarySize, listRowRange, takeRows } from '../segments/column-values';
import { concatenateColumns } from '../segments/concatenate-columns';
import { NO_ROW } from '../segments/row-index';

const PLAIN_NUMBER = /^-?\d{1,15}(\.\d+)?$/;

/** One export holds an id as the number 42, and another as the text "0042". */
function toNumberIfPlain(value: CellValue): CellValue {
  return typeof value === 'string' && PLAIN_NUMBER.test(value) ? Number(value) : value;
}

/** A blank matches nothing, and neither does a key that several rows have. */
function createRowFinder(keyColumn: Column, comparesNumbers: boolean): (value: CellValue) => number {
  const toKey = comparesNumbers ? toNumberIfPlain : (value: CellValue) => value;
  const rowsByKey = new Map<CellValue, number>([[null, NO_ROW]]);
  for (let row = getRowCount(keyColumn) - 1; row >= 0; row--) {
    const key = toKey(readCell(keyColumn, row));
    rowsByKey.set(key, rowsByKey.has(key) ? NO_ROW : row);
  }
  return (value) => rowsByKey.get(toKey(value)) ?? NO_ROW;
}

/** For each row of `matchColumn`: the row of `keyColumn` that has its value, or `NO_ROW`. */
export function matchKeys(matchColumn: Column, keyColumn: Column): Int32Array {
  return getOrEncode('matchKeys', [matchColumn, keyColumn], () => {
    const findRow = createRowFinder(keyColumn, matchColumn.type === 'number' || keyColumn.type === 'number');
    const keyRows = new Int32Array(getRowCount(matchColumn));
    if (matchColumn.type === 'number' || getColumnType(keyColumn) === 'datetime') {
      for (let row = 0; row < keyRows.length; row++) keyRows[row] = findRow(readCell(matchColumn, row));
      return keyRows;
    }
    const rowsByCode = listRowRange(0, getDictionarySize(matchColumn)).map((code) =>
      findRow(decodeValue(matchColumn, code)),
    );
    for (let row = 0; row < keyRows.length; row++) keyRows[row] = rowsByCode[matchColumn.codes[row]!]!;
    return keyRows;
  });
}

/** For each row of `matchColumn`: the value of `sourceColumn` in the row with that key, or the blank. */
export function lookUpColumn(matchColumn: Column, keyColumn: Column, sourceColumn: Column): Column {
  return getOrEncode('lookUpColumn', [matchColumn, keyColumn, sourceColumn], () => {
    const type = getColumnType(sourceColumn);
    const blankRow = getRowCount(sourceColumn);
    return takeRows(
      concatenateColumns(type, [sourceColumn, createBlankColumn(type, 1)]),
      matchKeys(matchColumn, keyColumn).map((row) => (row === NO_ROW ? blankRow : row)),
    );
  });
}
