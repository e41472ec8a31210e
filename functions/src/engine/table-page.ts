import type { CellValue, Field } from '@core/datasets/fields';
import { ROWS_PER_PAGE } from '@core/common/limits';
import type { RowSort } from '@core/queries/query';
import type { TablePage } from '@core/queries/results';

import { BLANK_CODE, FIRST_VALUE_CODE, groupByValue, readCell } from './dictionary';
import { filterByMask, listAllRows } from './kernels/filter-rows';
import { sortRowsByCode } from './kernels/sort-rows';
import { sortLabelCodes } from './label-order';
import { countRows } from './scans';
import type { Selection } from './selection';
import { type Column, getColumn, type Table } from './table';

interface PageQuery {
  columns: Field[];
  sort: { field: Field; direction: RowSort['direction'] } | null;
  pageIndex: number;
}

/** Returns the code at each rank of the sort order. Blanks come last in both directions. */
function createCodeLookup(column: Column, direction: RowSort['direction']): (rank: number) => number {
  const ascendingCodes =
    column.type === 'text'
      ? sortLabelCodes(column)
      : listAllRows(groupByValue(column).groupCount).subarray(FIRST_VALUE_CODE);
  return (rank) =>
    ascendingCodes[direction === 'asc' ? rank : ascendingCodes.length - 1 - rank] ?? BLANK_CODE;
}

/** Sorts only the rows whose values reach the page from `start`. Equal values stay in load order. */
function findSortedPage(
  selection: Selection,
  column: Column,
  direction: RowSort['direction'],
  start: number,
): Int32Array {
  const byValue = groupByValue(column);
  const rowCounts = countRows(selection, byValue);
  const getCodeAt = createCodeLookup(column, direction);
  const mask = new Uint8Array(byValue.groupCount);
  const pageCodes: number[] = [];
  let skippedCount = 0;
  for (let rank = 0, end = 0; rank < byValue.groupCount && end < start + ROWS_PER_PAGE; rank++) {
    const code = getCodeAt(rank);
    end += rowCounts[code]!;
    if (end <= start) {
      skippedCount = end;
    } else {
      mask[code] = 1;
      pageCodes.push(code);
    }
  }
  const rows = filterByMask(selection.rows, byValue.codes, mask);
  return sortRowsByCode(rows, byValue.codes, rowCounts, new Int32Array(pageCodes)).subarray(
    start - skippedCount,
  );
}

/** An index past the end gives the last page, as happens when a filter shortens the table or chart on screen. */
export function clampPageIndex(pageIndex: number, itemCount: number, pageSize: number): number {
  return Math.max(0, Math.min(pageIndex, Math.ceil(itemCount / pageSize) - 1));
}

export function readRows(columns: readonly Column[], rows: Iterable<number>): CellValue[][] {
  return Array.from(rows, (row) => columns.map((column) => readCell(column, row)));
}

export function readTablePage(table: Table, selection: Selection, query: PageQuery): TablePage {
  const { columns, sort } = query;
  const pageIndex = clampPageIndex(query.pageIndex, selection.rows.length, ROWS_PER_PAGE);
  const start = pageIndex * ROWS_PER_PAGE;
  const rows = sort
    ? findSortedPage(selection, getColumn(table, sort.field), sort.direction, start)
    : selection.rows.subarray(start);
  const pageColumns = columns.map((field) => getColumn(table, field));
  return {
    columns,
    rows: readRows(pageColumns, rows.subarray(0, ROWS_PER_PAGE)),
    pageIndex,
  };
}
