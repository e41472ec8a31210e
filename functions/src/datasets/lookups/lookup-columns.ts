import type { CellValue } from '@core/datasets/fields';

import { decodeValue, getDictionarySize, readCell } from '../../engine/dictionary';
import { encodeBlocks, getRangeLength, recordDerivation, type RowRange } from '../../engine/lineage';
import { getObjectId, getOrEncode } from '../../engine/memoize';
import { type Column, getColumnType, getRowCount } from '../../engine/table';
import { createBlankColumn, takeRows } from '../segments/column-values';
import { concatenateColumns } from '../segments/concatenate-columns';
import { NO_ROW } from '../segments/row-index';

const UNRESOLVED_ROW = NO_ROW - 1;
const PLAIN_NUMBER = /^-?\d{1,15}(\.\d+)?$/;

/** One export holds an id as the number 42, and another as the text "0042". */
function toNumberIfPlain(value: CellValue): CellValue {
  return typeof value === 'string' && PLAIN_NUMBER.test(value) ? Number(value) : value;
}

/** A blank matches nothing, and neither does a key that several rows have. */
function createRowFinder(keyColumn: Column, comparesNumbers: boolean): (value: CellValue) => number {
  const toKey = comparesNumbers ? toNumberIfPlain : (value: CellValue) => value;
  const rowsByKey = getOrEncode(`rowsByKey:${comparesNumbers}`, [keyColumn], () => {
    const rows = new Map<CellValue, number>([[null, NO_ROW]]);
    for (let row = getRowCount(keyColumn) - 1; row >= 0; row--) {
      const key = toKey(readCell(keyColumn, row));
      rows.set(key, rows.has(key) ? NO_ROW : row);
    }
    return rows;
  });
  return (value) => rowsByKey.get(toKey(value)) ?? NO_ROW;
}

/** For each row of `matchColumn` within `range`: the row of `keyColumn` that has its value, or `NO_ROW`. */
export function matchKeys(
  matchColumn: Column,
  keyColumn: Column,
  range: RowRange = { start: 0, end: getRowCount(matchColumn) },
): Int32Array {
  const { start, end } = range;
  return getOrEncode(`matchKeys:${start}-${end}`, [matchColumn, keyColumn], () => {
    const findRow = createRowFinder(keyColumn, matchColumn.type === 'number' || keyColumn.type === 'number');
    const keyRows = new Int32Array(getRangeLength(range));
    if (matchColumn.type === 'number' || getColumnType(keyColumn) === 'datetime') {
      for (let i = 0; i < keyRows.length; i++) keyRows[i] = findRow(readCell(matchColumn, start + i));
      return keyRows;
    }
    // By code, so that a time matches the key of its day. A short range needs only a few of the codes.
    const rowsByCode = new Int32Array(getDictionarySize(matchColumn)).fill(UNRESOLVED_ROW);
    for (let i = 0; i < keyRows.length; i++) {
      const code = matchColumn.codes[start + i]!;
      if (rowsByCode[code] === UNRESOLVED_ROW) rowsByCode[code] = findRow(decodeValue(matchColumn, code));
      keyRows[i] = rowsByCode[code]!;
    }
    return keyRows;
  });
}

/**
 * For each row of `matchColumn`: the value of `sourceColumn` in the row with that key, or the blank. After a load into
 * the dataset of `matchColumn`, only its new rows are looked up.
 */
export function lookUpColumn(matchColumn: Column, keyColumn: Column, sourceColumn: Column): Column {
  return getOrEncode('lookUpColumn', [matchColumn, keyColumn, sourceColumn], () => {
    const name = `lookup:${getObjectId(keyColumn)}:${getObjectId(sourceColumn)}`;
    const type = getColumnType(sourceColumn);
    const blankRow = getRowCount(sourceColumn);
    let sourceWithBlank: Column | undefined;
    const parts = encodeBlocks(name, matchColumn, (block) => {
      const rows = matchKeys(matchColumn, keyColumn, block).slice();
      for (let i = 0; i < rows.length; i++) if (rows[i] === NO_ROW) rows[i] = blankRow;
      sourceWithBlank ??= concatenateColumns(type, [sourceColumn, createBlankColumn(type, 1)]);
      return takeRows(sourceWithBlank, rows);
    });
    return recordDerivation(concatenateColumns(type, parts), name, [matchColumn]);
  });
}
