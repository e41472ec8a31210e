import type { EpochDay } from '@core/time/calendar';
import type { Range } from '@e965/xlsx';

import { isYear } from '../cells/period-text';
import {
  formatRawCell,
  isFilled,
  LEADING_ROW_COUNT,
  type RawCell,
  type RawRow,
  type RowSource,
} from './row-source';

export interface SheetGrid {
  /** Sparse, by row index. */
  rows: (RawCell[] | undefined)[];
  merges: Range[];
}

export function setCell(row: RawCell[], columnIndex: number, cell: RawCell): void {
  while (row.length < columnIndex) row.push('');
  row[columnIndex] = cell;
}

/**
 * A label that is merged over several rows belongs to each of them. An amount belongs to the group once, so a
 * number is repeated only as a year or in the first column.
 */
function fillMergedRows({ rows, merges }: SheetGrid): void {
  for (const { s: start, e: end } of merges.toSorted((left, right) => left.s.c - right.s.c)) {
    const firstRow = rows[start.r] ?? [];
    const cell = firstRow[start.c] ?? '';
    const isLabel =
      typeof cell === 'string' || isYear(formatRawCell(cell)) || firstRow.findIndex(isFilled) === start.c;
    if (cell === '' || !isLabel) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (row?.some(isFilled)) setCell(row, start.c, cell);
    }
  }
}

export function toRowSource(sheet: string, grid: SheetGrid, serialEpochDay: EpochDay): RowSource {
  fillMergedRows(grid);
  const rows: RawRow[] = [];
  let columnCount = 0;
  grid.rows.forEach((cells = [], rowIndex) => {
    cells.length = cells.findLastIndex(isFilled) + 1;
    columnCount = Math.max(columnCount, cells.length);
    if (cells.length > 0) rows.push({ rowNumber: rowIndex + 1, cells });
  });
  return {
    sheet,
    serialEpochDay,
    columnCount,
    leadingRows: rows.slice(0, LEADING_ROW_COUNT),
    impliesDecimalPoint: false,
    forEachRow: (visit) => rows.forEach((row) => visit(row)),
  };
}
