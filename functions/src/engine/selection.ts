import { MAX_VALUES_PER_FILTER } from '@core/common/limits';
import type { CellValue } from '@core/datasets/fields';
import { bisectLeft } from 'd3-array';

import {
  BLANK_CODE,
  findCodeRange,
  FIRST_VALUE_CODE,
  getCodesByLabel,
  getSortedValues,
  groupByValue,
} from './dictionary';
import { filterByMask, filterByRange, listAllRows } from './kernels/filter-rows';
import { findLabelsContaining } from './label-search';
import { Memo } from './memo';
import { getObjectId, type ScanCache } from './memoize';
import { getOperandRanges, getOperandTimeRanges, hasTimeOperand, type Predicate } from './predicates';
import { EMPTY_RANGE, UNBOUNDED_RANGE } from './ranges';
import { runSteps } from './steps';
import { type Column, getColumn, getRowCount, type NumberColumn, type Table, type TextColumn } from './table';
import { getOwnColumn, getOwnTable } from './targets/extended-table';
import { getTimeColumn } from './time-columns';
import { skipZones } from './zone-maps';

type Condition = Omit<Predicate, 'field'>;

export interface ColumnFilter {
  column: Column;
  condition: Condition;
}

/** All rows of a table that pass `filters`. */
interface SelectionDefinition {
  tableRowCount: number;
  filters: readonly ColumnFilter[];
}

/** A pre-aggregate for more filters would seldom be asked for again. */
const MAX_PREAGGREGATED_FILTERS = 6;

/** The rows that pass some filters. Scans of a selection are shared through `scans`. */
export class Selection {
  private listedRows?: Int32Array;

  constructor(
    /** One object for equal selections of one call, which keeps what follows from them. */
    readonly identity: Memo,
    readonly scans: ScanCache,
    /** Null if no pre-aggregate can tell which rows are selected. */
    readonly definition: SelectionDefinition | null,
    private readonly listRows: () => Int32Array,
    /** Applies the same filters to other ascending rows. */
    readonly selectAmong: (rows: Int32Array) => Selection,
  ) {}

  /** Row indexes in ascending order. They are listed on first use, which a pre-aggregate avoids. */
  get rows(): Int32Array {
    return (this.listedRows ??= this.listRows());
  }
}

/** Runs `scan` once per call for each combination of selection and `key`. */
export function shareScan<Result extends object>(
  selection: Selection,
  key: string,
  scan: () => Result,
): Result {
  return selection.scans.getOrScan(selection.identity, key, [], scan);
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
    for (const text of values)
      for (const code of runSteps(findLabelsContaining(column, String(text)))) mask[code] = 1;
    return;
  }
  const codesByLabel = getCodesByLabel(column);
  for (const value of values) {
    const code = typeof value === 'string' ? codesByLabel.get(value) : undefined;
    if (code !== undefined) mask[code] = 1;
  }
}

/** A metric filter may list every number of a column, so they are looked up without a range for each. */
function markNumbers(mask: Uint8Array, column: NumberColumn, { values }: Condition): void {
  const sortedValues = getSortedValues(column);
  for (const value of values) {
    if (typeof value !== 'number') continue;
    const code = bisectLeft(sortedValues, value, FIRST_VALUE_CODE);
    if (sortedValues[code] === value) mask[code] = 1;
  }
}

/** A 1 for each group of `groupByValue(column)` that passes `condition`. */
export function createMask(column: Column, condition: Condition, getRanges = getOperandRanges): Uint8Array {
  const mask = new Uint8Array(groupByValue(column).groupCount);
  if (column.type === 'text') markLabels(mask, column, condition);
  else if (column.type === 'number' && !column.isTime && condition.op === 'in')
    markNumbers(mask, column, condition);
  else for (const range of getRanges(condition)) mask.fill(1, ...findCodeRange(column, range));
  mask[BLANK_CODE] = Number(condition.op === 'in' && condition.values.includes(null));
  return condition.isExcluded ? mask.map((bit) => bit ^ 1) : mask;
}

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
  const { codes } = groupByValue(column);
  const mask = createMask(column, condition);
  return filterByMask(skipZones(rows, codes, mask), codes, mask);
}

function createMemo(): Memo {
  return new Memo();
}

function selectListedRows(rows: Int32Array, scans: ScanCache): Selection {
  const selectAmong = (otherRows: Int32Array) => selectListedRows(otherRows, scans);
  const identity = scans.getOrScan(scans.root, 'listed', [getObjectId(rows)], createMemo);
  return new Selection(identity, scans, null, () => rows, selectAmong);
}

/** The part of `selection` that `keepRows` returns. `key` must identify `keepRows`. */
export function narrowSelection(
  selection: Selection,
  key: string | readonly CellValue[],
  keepRows: (rows: Int32Array) => Int32Array,
  definition: SelectionDefinition | null = null,
): Selection {
  const { scans } = selection;
  const inputs = typeof key === 'string' ? [key] : key;
  const identity = selection.identity.getOrCompute('narrowed', inputs, createMemo);
  const listRows = () => scans.getOrScan(identity, 'row-list', [], () => keepRows(selection.rows));
  // Without a definition every scan needs the rows, so they are listed now, in the caller's time slice.
  const rows = definition ? null : listRows();
  const selectAmong = (otherRows: Int32Array) =>
    narrowSelection(selection.selectAmong(otherRows), key, keepRows);
  return new Selection(identity, scans, definition, () => rows ?? listRows(), selectAmong);
}

/** The rows of a time of day or of a search lie scattered, even if they are sorted by the column's groups. */
function canPreaggregate(
  { column, condition }: ColumnFilter,
  earlierFilters: readonly ColumnFilter[],
): boolean {
  if (earlierFilters.length === MAX_PREAGGREGATED_FILTERS) return false;
  return column.type === 'text' ? condition.op === 'in' : !hasTimeOperand(condition);
}

function addFilter(definition: SelectionDefinition | null, filter: ColumnFilter): SelectionDefinition | null {
  return definition && canPreaggregate(filter, definition.filters)
    ? { tableRowCount: definition.tableRowCount, filters: [...definition.filters, filter] }
    : null;
}

export function filterRows(selection: Selection, column: Column, condition: Condition): Selection {
  // Own rows are filtered on the own column, so that queries with and without targets share the pass.
  const ownColumn = getOwnColumn(column);
  const { op, isExcluded, values } = condition;
  // Only a metric filter has more values, and the queries of a call share its list.
  const valueKeys = values.length > MAX_VALUES_PER_FILTER ? [getObjectId(values)] : values;
  return narrowSelection(
    selection,
    [getObjectId(ownColumn), op, Number(isExcluded), values.length, ...valueKeys],
    (rows) =>
      findMatchingRows(rows, (rows.at(-1) ?? 0) < getRowCount(ownColumn) ? ownColumn : column, condition),
    addFilter(selection.definition, { column: ownColumn, condition }),
  );
}

export function selectAllRows(rowCount: number, scans: ScanCache): Selection {
  return new Selection(
    // Once it is dropped, so is all that the selections below it keep, such as columns.
    scans.getOrScan(scans.root, 'all', [rowCount], createMemo),
    scans,
    { tableRowCount: rowCount, filters: [] },
    () => listAllRows(rowCount),
    (otherRows) => selectListedRows(otherRows, scans),
  );
}

/** Applies `predicates` in order. Lists with a common prefix share its passes, so put common ones first. */
export function selectRows(table: Table, predicates: readonly Predicate[], scans: ScanCache): Selection {
  return predicates.reduce(
    (selection, predicate) => filterRows(selection, getColumn(table, predicate.field), predicate),
    selectAllRows(getOwnTable(table).rowCount, scans),
  );
}
