import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import { cumsum } from 'd3-array';

import { BLANK_CODE, findCodeRange, getCodesByLabel, groupByValue } from './dictionary';
import { accumulateRowCounts } from './kernels/accumulate';
import { filterByMask, filterByRange, isAllRows, listAllRows } from './kernels/filter-rows';
import { findRowIndex } from './kernels/sorted-groups';
import { sortRowsByCode } from './kernels/sort-rows';
import { findLabelsContaining } from './label-search';
import { getObjectId, getOrCompute, memoizeByColumn, type ScanCache } from './memoize';
import { getOperandRanges, getOperandTimeRanges, hasTimeOperand, type Predicate } from './predicates';
import { EMPTY_RANGE, UNBOUNDED_RANGE } from './ranges';
import { type Column, getColumn, getRowCount, type NumberColumn, type Table, type TextColumn } from './table';
import { getTimeColumn } from './time-columns';
import { getOwnColumn, getOwnTable } from './targets/extended-table';

/** The rows that pass some filters. Scans of a selection are shared through `scans`. */
export interface Selection {
  /** Row indexes in ascending order. */
  rows: Int32Array;
  scans: ScanCache;
  /** Applies the same filters to other ascending rows. */
  selectAmong: (rows: Int32Array) => Selection;
}

type Condition = Omit<Predicate, 'field'>;

/** Runs `scan` once per call for each combination of selection and `key`. */
export function shareScan<Result extends object>(
  selection: Selection,
  key: string,
  scan: () => Result,
): Result {
  return getOrCompute(selection.scans, `${getObjectId(selection.rows)}:${key}`, scan);
}

function markLabels(mask: Uint8Array, column: TextColumn, { op, values }: Condition): void {
  if (op === 'between') {
    const [from = null, to = null] = values;
    column.labels.forEach((label, code) => {
      mask[code] = Number((from === null || label >= from) && (to === null || label <= to));
    });
    return;
  }
  if (op === 'contains') {
    for (const text of values) for (const code of findLabelsContaining(column, String(text))) mask[code] = 1;
    return;
  }
  const codesByLabel = getCodesByLabel(column);
  for (const value of values) {
    const code = typeof value === 'string' ? codesByLabel.get(value) : undefined;
    if (code !== undefined) mask[code] = 1;
  }
}

/** A 1 for each group of `groupByValue(column)` that passes `condition`. */
export function createMask(column: Column, condition: Condition, getRanges = getOperandRanges): Uint8Array {
  const mask = new Uint8Array(groupByValue(column).groupCount);
  if (column.type === 'text') markLabels(mask, column, condition);
  else for (const range of getRanges(condition)) mask.fill(1, ...findCodeRange(column, range));
  mask[BLANK_CODE] = Number(condition.op === 'in' && condition.values.includes(null));
  return condition.isExcluded ? mask.map((bit) => bit ^ 1) : mask;
}

/** All rows by code, so that the commonest filter, one value, needs no scan. */
const getInvertedIndex = memoizeByColumn((column: Column) => {
  const byValue = groupByValue(column);
  const rows = listAllRows(byValue.codes.length);
  const rowCounts = accumulateRowCounts(rows, byValue);
  return { sortedRows: sortRowsByCode(rows, byValue.codes, rowCounts), ends: cumsum(rowCounts) };
});

function findRowsByTime(rows: Int32Array, times: NumberColumn, condition: Condition): Int32Array {
  if (condition.op === 'in') {
    return filterByMask(rows, groupByValue(times).codes, createMask(times, condition, getOperandTimeRanges));
  }
  const [range = EMPTY_RANGE] = getOperandTimeRanges(condition);
  return filterByRange(rows, times.values, range, condition.isExcluded);
}

export function findMatchingRows(rows: Int32Array, column: Column, condition: Condition): Int32Array {
  const { op, values, isExcluded } = condition;
  if (column.type === 'date' && hasTimeOperand(condition))
    return findRowsByTime(rows, getTimeColumn(column), condition);
  // One range, or the blanks alone, need no dictionary of the numbers.
  if (column.type === 'number' && (op === 'between' || values.length === 1)) {
    if (op === 'in' && values[0] === null)
      return filterByRange(rows, column.values, UNBOUNDED_RANGE, !isExcluded);
    const [range = EMPTY_RANGE] = getOperandRanges(condition);
    return filterByRange(rows, column.values, range, isExcluded);
  }
  const { codes, groupEnds } = groupByValue(column);
  if (groupEnds && column.type === 'date' && op === 'between' && !isExcluded) {
    const [range = EMPTY_RANGE] = getOperandRanges(condition);
    const [start, end] = findCodeRange(column, range).map((code) => findRowIndex(rows, groupEnds[code - 1]!));
    return rows.subarray(start, end);
  }
  const mask = createMask(column, condition);
  const firstCode = mask.indexOf(1);
  if (isAllRows(rows, codes) && firstCode !== -1 && firstCode === mask.lastIndexOf(1)) {
    const { sortedRows, ends } = getInvertedIndex(column);
    return sortedRows.subarray(ends[firstCode - 1] ?? 0, ends[firstCode]);
  }
  return filterByMask(rows, codes, mask);
}

function createSelection(rows: Int32Array, scans: ScanCache): Selection {
  return { rows, scans, selectAmong: (otherRows) => createSelection(otherRows, scans) };
}

/** The part of `selection` that `keepRows` returns. `key` must identify `keepRows`. */
export function narrowSelection(
  selection: Selection,
  key: string,
  keepRows: (rows: Int32Array) => Int32Array,
): Selection {
  return {
    rows: shareScan(selection, key, () => keepRows(selection.rows)),
    scans: selection.scans,
    selectAmong: (otherRows) => narrowSelection(selection.selectAmong(otherRows), key, keepRows),
  };
}

export function filterRows(selection: Selection, column: Column, condition: Condition): Selection {
  // Own rows are filtered on the own column, so that queries with and without targets share the pass.
  const ownColumn = getOwnColumn(column);
  const { op, isExcluded, values } = condition;
  // Only a metric filter has more values, and the queries of a call share its list.
  const valuesKey = values.length > MAX_VALUES_PER_FILTER ? getObjectId(values) : values;
  const key = JSON.stringify([getObjectId(ownColumn), op, isExcluded, valuesKey]);
  return narrowSelection(selection, key, (rows) =>
    findMatchingRows(rows, (rows.at(-1) ?? 0) < getRowCount(ownColumn) ? ownColumn : column, condition),
  );
}

/** Applies `predicates` in order. Lists with a common prefix share its passes, so put common ones first. */
export function selectRows(table: Table, predicates: readonly Predicate[], scans: ScanCache): Selection {
  const { rowCount } = getOwnTable(table);
  const rows = getOrCompute(scans, `all:${rowCount}`, () => listAllRows(rowCount));
  return predicates.reduce(
    (selection, predicate) => filterRows(selection, getColumn(table, predicate.field), predicate),
    createSelection(rows, scans),
  );
}
