import { BLANK_CODE, findCodeRange, getCodesByLabel, groupByValue } from './dictionary';
import { filterByMask, filterByRange, listAllRows } from './kernels/filter-rows';
import { getObjectId, getOrCompute, type ScanCache } from './memoize';
import { getOperandRanges, type Predicate } from './predicates';
import { type Column, getColumn, type Table, type TextColumn } from './table';

/** The rows that pass some filters. Scans of a selection are shared through `scans`. */
export interface Selection {
  /** Row indexes in ascending order. */
  rows: Int32Array;
  scans: ScanCache;
}

/** Runs `scan` once per call for each combination of selection and `key`. */
export function shareScan<Result extends object>(
  selection: Selection,
  key: string,
  scan: () => Result,
): Result {
  return getOrCompute(selection.scans, `${getObjectId(selection.rows)}:${key}`, scan);
}

function markLabels(mask: Uint8Array, column: TextColumn, { op, values }: Predicate): void {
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

function filterRows(rows: Int32Array, column: Column, predicate: Predicate): Int32Array {
  if (column.type === 'number' && predicate.op === 'between') {
    const [range = { from: Infinity, to: -Infinity }] = getOperandRanges(predicate);
    return filterByRange(rows, column.values, range, predicate.isExcluded);
  }
  const { codes, groupCount } = groupByValue(column);
  const mask = new Uint8Array(groupCount);
  if (column.type === 'text') markLabels(mask, column, predicate);
  else for (const range of getOperandRanges(predicate)) mask.fill(1, ...findCodeRange(column, range));
  mask[BLANK_CODE] = Number(predicate.op === 'in' && predicate.values.includes(null));
  return filterByMask(rows, codes, predicate.isExcluded ? mask.map((bit) => bit ^ 1) : mask);
}

/** Applies `predicates` in order. Lists with a common prefix share its passes, so put common ones first. */
export function selectRows(table: Table, predicates: readonly Predicate[], scans: ScanCache): Selection {
  let rows = getOrCompute(scans, `all:${table.rowCount}`, () => listAllRows(table.rowCount));
  for (const predicate of predicates) {
    const column = getColumn(table, predicate.field);
    const key = JSON.stringify([getObjectId(column), predicate.op, predicate.isExcluded, predicate.values]);
    rows = shareScan({ rows, scans }, key, () => filterRows(rows, column, predicate));
  }
  return { rows, scans };
}
