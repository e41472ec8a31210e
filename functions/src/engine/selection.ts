import { bisector } from 'd3-array';

import { BLANK_CODE, findCodeRange, getCodesByLabel, groupByValue } from './dictionary';
import { filterByMask, filterByRange, listAllRows } from './kernels/filter-rows';
import { getObjectId, getOrCompute, type ScanCache } from './memoize';
import { getOperandRanges, type Predicate } from './predicates';
import { EMPTY_RANGE, UNBOUNDED_RANGE } from './ranges';
import { type Column, getColumn, type Table, type TextColumn } from './table';

/** The rows that pass some filters. Scans of a selection are shared through `scans`. */
export interface Selection {
  /** Row indexes in ascending order. */
  rows: Int32Array;
  scans: ScanCache;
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
  const codesByLabel = getCodesByLabel(column);
  for (const value of values) {
    const code = typeof value === 'string' ? codesByLabel.get(value) : undefined;
    if (code !== undefined) mask[code] = 1;
  }
}

/** A 1 for each group of `groupByValue(column)` that passes `condition`. */
function createMask(column: Column, condition: Condition): Uint8Array {
  const mask = new Uint8Array(groupByValue(column).groupCount);
  if (column.type === 'text') markLabels(mask, column, condition);
  else for (const range of getOperandRanges(condition)) mask.fill(1, ...findCodeRange(column, range));
  mask[BLANK_CODE] = Number(condition.op === 'in' && condition.values.includes(null));
  return condition.isExcluded ? mask.map((bit) => bit ^ 1) : mask;
}

function findMatchingRows(rows: Int32Array, column: Column, condition: Condition): Int32Array {
  const { op, values, isExcluded } = condition;
  // One range, or the blanks alone, need no dictionary of the numbers.
  if (column.type === 'number' && (op === 'between' || values.length === 1)) {
    if (op === 'in' && values[0] === null)
      return filterByRange(rows, column.values, UNBOUNDED_RANGE, !isExcluded);
    const [range = EMPTY_RANGE] = getOperandRanges(condition);
    return filterByRange(rows, column.values, range, isExcluded);
  }
  const { codes, isSorted } = groupByValue(column);
  if (isSorted && column.type === 'date' && op === 'between' && !isExcluded) {
    const [range = EMPTY_RANGE] = getOperandRanges(condition);
    const rowBisector = bisector((row: number) => codes[row]);
    const [start, end] = findCodeRange(column, range).map((code) => rowBisector.left(rows, code));
    return rows.subarray(start, end);
  }
  return filterByMask(rows, codes, createMask(column, condition));
}

export function filterRows(selection: Selection, column: Column, condition: Condition): Selection {
  const key = JSON.stringify([getObjectId(column), condition.op, condition.isExcluded, condition.values]);
  const rows = shareScan(selection, key, () => findMatchingRows(selection.rows, column, condition));
  return { rows, scans: selection.scans };
}

/** Applies `predicates` in order. Lists with a common prefix share its passes, so put common ones first. */
export function selectRows(table: Table, predicates: readonly Predicate[], scans: ScanCache): Selection {
  const rows = getOrCompute(scans, `all:${table.rowCount}`, () => listAllRows(table.rowCount));
  return predicates.reduce<Selection>(
    (selection, predicate) => filterRows(selection, getColumn(table, predicate.field), predicate),
    { rows, scans },
  );
}
