// A query with targets runs on an extended table: the dataset's own rows, then the spread rows of each budget.
// Only the columns that it filters or groups by are extended. A selection holds own rows only, so row counts and
// every ordinary aggregate are as without targets, while one grouping numbers the groups of both.
import type { GroupedRows } from '../aggregations/aggregate-function';
import type { Range } from '../ranges';
import type { Column, DateColumn, Table } from '../table';
import type { Budget } from './budget';
import type { SpreadBudget } from './spread-budget';

export interface AlignedBudget extends SpreadBudget {
  budget: Budget;
  /** The index of its first spread row in the extended table. */
  offset: number;
  /** The indexes of all of them; none if the query rules the target out. */
  rows: Int32Array;
  /** The extended columns in which its rows have a value that no own row has. */
  lackedFieldNames: string[];
  /** Whether it has every dimension, so that a group with a budget and no actuals can be shown. */
  hasAllDimensions: boolean;
}

export interface TableExtension {
  ownTable: Table;
  /** By `getTargetKey`. */
  budgets: ReadonlyMap<string, AlignedBudget>;
  /** As in `TargetNotes`. */
  missingFields: string[];
  isUnavailable: boolean;
  /** Null unless a budget is aligned by date. */
  dates: { column: DateColumn; coveredDays: Range[] } | null;
}

/** Weak both ways, because an extended column is cached for as long as its own column lives. */
const ownColumns = new WeakMap<Column, WeakRef<Column>>();
const ownCodeViews = new WeakMap<Uint32Array, Uint32Array>();

export function recordOwnColumn(extendedColumn: Column, ownColumn: Column): void {
  ownColumns.set(extendedColumn, new WeakRef(ownColumn));
}

/** `column` without the rows of any budget. */
export function getOwnColumn<Extended extends Column>(column: Extended): Extended {
  return (ownColumns.get(column)?.deref() as Extended | undefined) ?? column;
}

export function getOwnTable(table: Table): Table {
  return table.extension?.ownTable ?? table;
}

/** `rows` without the rows of any budget. The groups keep their numbers. */
export function getOwnRows(rows: GroupedRows): GroupedRows {
  if (!rows.table.extension) return rows;
  const table = getOwnTable(rows.table);
  const { codes, groupCount, columns } = rows.grouping;
  // Scans are shared by the identity of a grouping's codes.
  const ownCodes = ownCodeViews.get(codes) ?? codes.subarray(0, table.rowCount);
  ownCodeViews.set(codes, ownCodes);
  return { table, selection: rows.selection, grouping: { codes: ownCodes, groupCount, columns } };
}
