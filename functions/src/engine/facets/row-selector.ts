import { filterByMask } from '../kernels/filter-rows';
import { getObjectId, getOrCompute, type ScanCache } from '../memoize';
import type { Predicate } from '../predicates';
import { filterRows, findMatchingRows, narrowSelection, type Selection, selectRows } from '../selection';
import { getColumn, type Table } from '../table';
import { isUnrestricted, type RowScope } from './facet-dataset';

export interface RowFilters {
  rowScope: RowScope;
  /** They narrow every count. */
  predicates: Predicate[];
  /** By `getFacetKey`. They narrow the counts of all fields but their own. */
  selections: ReadonlyMap<string, Predicate[]>;
}

/** Selects the rows that pass all filters, except the selection under `skippedKey`. */
export type RowSelector = (table: Table, skippedKey?: string) => Selection;

/** Applying all other selections for each field takes quadratically many passes, which is quicker up to here. */
const MAX_DIRECT_SELECTIONS = 3;
/** Keeps the code 1 of a column of flags. */
const FLAG_MASK = Uint8Array.of(0, 1);
const NO_FAILURE = 0;
const SEVERAL_FAILURES = 1;
const FIRST_FAILURE_CODE = 2;

export function applyPredicates(
  table: Table,
  selection: Selection,
  predicates: readonly Predicate[],
): Selection {
  return predicates.reduce(
    (narrowed, predicate) => filterRows(narrowed, getColumn(table, predicate.field), predicate),
    selection,
  );
}

export function selectScopedRows(
  table: Table,
  { rowScope, predicates }: Omit<RowFilters, 'selections'>,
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

/** By row, for `rows`: `FIRST_FAILURE_CODE` plus the index of the only selection that it fails, if there is one. */
function encodeFailures(table: Table, rows: Int32Array, selections: readonly Predicate[][]): Uint32Array {
  const codes = new Uint32Array(table.rowCount);
  selections.forEach((predicates, index) => {
    const code = FIRST_FAILURE_CODE + index;
    for (const predicate of predicates) {
      const negation = { ...predicate, isExcluded: !predicate.isExcluded };
      const failedRows = findMatchingRows(rows, getColumn(table, predicate.field), negation);
      for (let i = 0; i < failedRows.length; i++) {
        const row = failedRows[i]!;
        codes[row] = codes[row] === NO_FAILURE || codes[row] === code ? code : SEVERAL_FAILURES;
      }
    }
  });
  return codes;
}

/** All tables given to the selector must have the same rows. It keeps what `scans` could evict between two fields. */
export function createRowSelector(filters: RowFilters, scans: ScanCache): RowSelector {
  const { selections } = filters;
  const keys = [...selections.keys()];
  let scopedRows: Selection | undefined;
  let failureCodes: Uint32Array | undefined;

  return (table, skippedKey) => {
    scopedRows ??= selectScopedRows(table, filters, scans);
    if (keys.length <= MAX_DIRECT_SELECTIONS) {
      const predicates = [...selections].flatMap(([key, ofField]) => (key === skippedKey ? [] : ofField));
      if (predicates.length === 0) return scopedRows;
      const selection = applyPredicates(table, scopedRows, predicates);
      if (skippedKey !== undefined && selections.has(skippedKey)) return selection;
      // The other fields share these rows. As a plain list, they build no pre-aggregate for each of those fields.
      return narrowSelection(selection, 'draft', (rows) => rows);
    }
    const codes = (failureCodes ??= encodeFailures(table, scopedRows.rows, [...selections.values()]));
    const mask = Uint8Array.of(1, 0, ...keys.map((key) => Number(key === skippedKey)));
    return narrowSelection(scopedRows, `failures:${getObjectId(codes)}:${mask.join('')}`, (rows) =>
      filterByMask(rows, codes, mask),
    );
  };
}
