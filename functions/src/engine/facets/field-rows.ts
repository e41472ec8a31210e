import { groupByValue } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { filterByMask, listAllRows } from '../kernels/filter-rows';
import { getObjectId, getOrCompute, memoizeByColumn, type ScanCache } from '../memoize';
import { narrowSelection, type Selection, selectRows } from '../selection';
import { type Column, type DateColumn, getColumn, getRowCount, type Table, type TextColumn } from '../table';
import { type FieldPlan, isUnrestricted, type RowPlan } from './plan-count';

/** One dataset's part of a filterable field. */
export interface FieldRows<FieldColumn extends Column = Column> {
  column: FieldColumn;
  /** The rows to count. */
  selection: Selection;
  /** The rows whose values may be listed; null for all rows. */
  domainRows: Int32Array | null;
}

/** Keeps the code 1 of a column of flags. */
const FLAG_MASK = Uint8Array.of(0, 1);

export function selectPlannedRows(
  table: Table,
  { rowScope, predicates }: RowPlan,
  scans: ScanCache,
): Selection {
  const selection = selectRows(table, predicates, scans);
  if (isUnrestricted(rowScope)) return selection;

  const rowLists = [
    ...new Set(rowScope.map((scopePredicates) => selectRows(table, scopePredicates, scans).rows)),
  ];
  const key = `union:${table.rowCount}:${rowLists.map(getObjectId).join()}`;
  const flags = getOrCompute(scans, key, () => {
    const isInScope = new Uint32Array(table.rowCount);
    for (const rows of rowLists) for (let i = 0; i < rows.length; i++) isInScope[rows[i]!] = 1;
    return isInScope;
  });
  return narrowSelection(selection, key, (rows) => filterByMask(rows, flags, FLAG_MASK));
}

export function selectFieldRows(table: Table, plan: FieldPlan, scans: ScanCache): FieldRows {
  return {
    column: getColumn(table, plan.field),
    selection: selectPlannedRows(table, plan, scans),
    domainRows: isUnrestricted(plan.domain)
      ? null
      : selectPlannedRows(table, { rowScope: plan.domain, predicates: [] }, scans).rows,
  };
}

/** Applies `summarize` to a field's domain. The summary of all rows depends on no query, so it is kept. */
export function createDomainSummary<FieldColumn extends Column, Summary extends object>(
  summarize: (column: FieldColumn, rows: Int32Array) => Summary,
): (domain: Omit<FieldRows<FieldColumn>, 'selection'>) => Summary {
  const summarizeAllRows = memoizeByColumn((column: FieldColumn) =>
    summarize(column, listAllRows(getRowCount(column))),
  );
  return ({ column, domainRows }) => (domainRows ? summarize(column, domainRows) : summarizeAllRows(column));
}

/** The row count of each code in a field's domain, and the codes that occur there, ascending. */
export const countDomain = createDomainSummary((column: TextColumn | DateColumn, rows) => {
  const counts = accumulateRowCounts(rows, groupByValue(column));
  return { counts, codes: listAllRows(counts.length).filter((code) => counts[code]! > 0) };
});
