import { ROWS_PER_PAGE } from '@core/common/limits';
import type { CellValue, Field } from '@core/datasets/fields';
import type { RowSort } from '@core/queries/query';
import type { TablePage } from '@core/queries/results';
import { sum } from 'd3-array';

import { BLANK_CODE, FIRST_VALUE_CODE, groupByValue, readCell } from './dictionary';
import { filterByMask, listAllRows } from './kernels/filter-rows';
import { sortRowsByCode } from './kernels/sort-rows';
import { sortLabelCodesInSteps, sortLeadingLabelCodes } from './label-order';
import { countRows } from './scans';
import type { Selection } from './selection';
import type { Steps } from './steps';
import { type Column, getColumn, type Table } from './table';
import { getExactColumn } from './time-columns';

interface PageQuery {
  columns: Field[];
  sort: { field: Field; direction: RowSort['direction'] } | null;
  pageIndex: number;
  rowOffset?: number;
}

/** A chunk of an export ends at either limit. Escaped as JSON, a character takes at most six bytes. */
const CHUNK_LIMITS = { rowCount: 50_000, characterCount: 2_000_000 };
/** Separators and quotation marks of a text, and the typical length of any other cell. */
const CELL_CHARACTERS = { textOverhead: 3, other: 8 };

/** Returns the code at each rank of the sort order, as far as the first `rowCount` rows reach. Blanks come last. */
function* createCodeLookup(
  column: Column,
  direction: RowSort['direction'],
  { rowCounts, rowCount }: { rowCounts: Int32Array; rowCount: number },
): Steps<(rank: number) => number> {
  if (column.type === 'text') {
    const leadingCodes = yield* sortLeadingLabelCodes(column, direction);
    if (sum(leadingCodes, (code) => rowCounts[code]) >= rowCount) return (rank) => leadingCodes[rank]!;
  }
  const ascendingCodes =
    column.type === 'text'
      ? yield* sortLabelCodesInSteps(column)
      : listAllRows(rowCounts.length).subarray(FIRST_VALUE_CODE);
  return (rank) =>
    ascendingCodes[direction === 'asc' ? rank : ascendingCodes.length - 1 - rank] ?? BLANK_CODE;
}

/** Sorts only the rows whose values reach the `pageSize` rows from `start`. Equal values stay in load order. */
function* findSortedPage(
  selection: Selection,
  column: Column,
  direction: RowSort['direction'],
  start: number,
  pageSize: number,
): Steps<Int32Array> {
  const byValue = groupByValue(column);
  const rowCounts = countRows(selection, byValue);
  const getCodeAt = yield* createCodeLookup(column, direction, { rowCounts, rowCount: start + pageSize });
  const mask = new Uint8Array(byValue.groupCount);
  const pageCodes: number[] = [];
  let skippedCount = 0;
  for (let rank = 0, end = 0; rank < byValue.groupCount && end < start + pageSize; rank++) {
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

/** Returns a function that takes the rows of a chunk in turn, and tells whether the chunk is then full. */
export function createChunkSizeCheck(): (cells: readonly CellValue[]) => boolean {
  let characterCount = 0;
  return (cells) => {
    for (const cell of cells) {
      characterCount +=
        typeof cell === 'string' ? cell.length + CELL_CHARACTERS.textOverhead : CELL_CHARACTERS.other;
    }
    return characterCount >= CHUNK_LIMITS.characterCount;
  };
}

function readRowChunk(columns: readonly Column[], rows: Int32Array): CellValue[][] {
  const chunk: CellValue[][] = [];
  const isFullAfter = createChunkSizeCheck();
  for (const row of rows) {
    chunk.push(columns.map((column) => readCell(column, row)));
    if (isFullAfter(chunk.at(-1)!)) break;
  }
  return chunk;
}

/** Without `query.columns`, each row holds only its index in `table`. */
export function* readTablePage(table: Table, selection: Selection, query: PageQuery): Steps<TablePage> {
  const { columns, sort, rowOffset } = query;
  const pageColumns = columns.map((field) => getColumn(table, field));

  function* listRows(start: number, count: number): Steps<Int32Array> {
    const rows = sort
      ? yield* findSortedPage(
          selection,
          getExactColumn(getColumn(table, sort.field)),
          sort.direction,
          start,
          count,
        )
      : selection.rows.subarray(start);
    return rows.subarray(0, count);
  }

  const isChunk = rowOffset !== undefined;
  const pageIndex = isChunk ? 0 : clampPageIndex(query.pageIndex, selection.rows.length, ROWS_PER_PAGE);
  const rows = isChunk
    ? yield* listRows(rowOffset, CHUNK_LIMITS.rowCount)
    : yield* listRows(pageIndex * ROWS_PER_PAGE, ROWS_PER_PAGE);
  if (columns.length === 0) return { columns, rows: Array.from(rows, (row) => [row]), pageIndex };
  return { columns, rows: (isChunk ? readRowChunk : readRows)(pageColumns, rows), pageIndex };
}
