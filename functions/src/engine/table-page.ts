import type { Field } from '@core/fields';
import { ROWS_PER_PAGE } from '@core/limits';
import type { TablePage } from '@core/results';
import type { RowSort } from '@core/widgets';

import { BLANK_CODE, FIRST_VALUE_CODE, groupByValue, readCell } from './dictionary';
import { listAllRows } from './kernels/filter-rows';
import { sortRowsByCode } from './kernels/sorted-rows';
import { memoizeByColumn } from './memoize';
import { countRows } from './scans';
import type { Selection } from './selection';
import { type Column, getColumn, type Table, type TextColumn } from './table';

export interface PageQuery {
  columns: Field[];
  sort: { field: Field; direction: RowSort['direction'] } | null;
  pageIndex: number;
}

/** Alphabetical, with "Store 2" before "Store 10". The locale is fixed, so every user gets one order. */
export const compareAlphabetically = new Intl.Collator('en', { numeric: true }).compare;

const sortLabelCodes = memoizeByColumn(({ labels }: TextColumn) =>
  listAllRows(labels.length)
    .slice(FIRST_VALUE_CODE)
    .sort((left, right) => compareAlphabetically(labels[left]!, labels[right]!)),
);

/** Blanks come last in both directions, and equal values stay in load order. */
function sortRows(selection: Selection, column: Column, direction: RowSort['direction']): Int32Array {
  const byValue = groupByValue(column);
  const ascendingCodes =
    column.type === 'text'
      ? sortLabelCodes(column)
      : listAllRows(byValue.groupCount).subarray(FIRST_VALUE_CODE);
  const codeOrder = new Int32Array(byValue.groupCount).fill(BLANK_CODE);
  codeOrder.set(direction === 'asc' ? ascendingCodes : ascendingCodes.toReversed());
  return sortRowsByCode(selection.rows, byValue.codes, countRows(selection, byValue), codeOrder);
}

/** A `pageIndex` past the end gives the last page, as happens when a filter shortens an open table. */
export function readTablePage(table: Table, selection: Selection, query: PageQuery): TablePage {
  const { columns, sort } = query;
  const rows = sort ? sortRows(selection, getColumn(table, sort.field), sort.direction) : selection.rows;
  const pageIndex = Math.max(0, Math.min(query.pageIndex, Math.ceil(rows.length / ROWS_PER_PAGE) - 1));
  const pageRows = rows.subarray(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE);
  const pageColumns = columns.map((field) => getColumn(table, field));
  return {
    columns,
    rows: Array.from(pageRows, (row) => pageColumns.map((column) => readCell(column, row))),
    pageIndex,
  };
}
