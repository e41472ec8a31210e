import { sort } from 'd3-array';

import { groupByValue } from '../dictionary';
import { filterByMask } from '../kernels/filter-rows';
import { getObjectId, type ScanCache } from '../memoize';
import type { Predicate } from '../predicates';
import { prepareFilter } from '../query/prepare-encodings';
import { filterRows, findMatchingRows, narrowSelection, type Selection, selectRows } from '../selection';
import { runSteps, type Steps } from '../steps';
import { getColumn, type Table } from '../table';
import { isUnrestricted, type RowScope } from './facet-dataset';

export interface RowFilters {
  rowScope: RowScope;
  /** They narrow every count. */
  predicates: Predicate[];
  /** By `getFacetKey`. They narrow the counts of all fields but their own. */
  selections: ReadonlyMap<string, Predicate[]>;
}

/** All tables given to a selector must have the same rows. */
export interface RowSelector {
  /** Does the work that grows with the number of filters in steps, so that `selectRows` is quick. */
  prepareRows: (table: Table) => Steps<void>;
  /** Selects the rows that pass all filters, except the selection under `skippedKey`. */
  selectRows: (table: Table, skippedKey?: string) => Selection;
}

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
  const flags = scans.getOrScan(scans.root, key, [], () => {
    const isInScope = new Uint32Array(table.rowCount);
    for (const rows of rowLists) for (let i = 0; i < rows.length; i++) isInScope[rows[i]!] = 1;
    return isInScope;
  });
  return narrowSelection(selection, key, (rows) => filterByMask(rows, flags, FLAG_MASK));
}

/** By row, for `rows`: `FIRST_FAILURE_CODE` plus the index of the only selection that it fails, if there is one. */
function* encodeFailures(
  table: Table,
  rows: Int32Array,
  selections: readonly Predicate[][],
): Steps<Uint32Array> {
  const codes = new Uint32Array(table.rowCount);
  for (const [index, predicates] of selections.entries()) {
    const code = FIRST_FAILURE_CODE + index;
    for (const predicate of predicates) {
      const negation = { ...predicate, isExcluded: !predicate.isExcluded };
      const failedRows = findMatchingRows(rows, getColumn(table, predicate.field), negation);
      for (let i = 0; i < failedRows.length; i++) {
        const row = failedRows[i]!;
        codes[row] = codes[row] === NO_FAILURE || codes[row] === code ? code : SEVERAL_FAILURES;
      }
      yield;
    }
  }
  return codes;
}

/** The selector holds its own selections, because `scans` could evict them between two fields. */
export function createRowSelector(filters: RowFilters, scans: ScanCache): RowSelector {
  const { selections } = filters;
  const keys = [...selections.keys()];
  const predicateLists = [...selections.values()];
  let scopedRows: Selection | undefined;
  let draftRows: Selection | undefined;
  let failureCodes: Uint32Array | undefined;

  function* prepareRows(table: Table): Steps<void> {
    for (const predicate of [filters.predicates, ...predicateLists].flat()) {
      const column = getColumn(table, predicate.field);
      yield* prepareFilter(column, predicate);
      // A list of numbers needs the column's dictionary, which takes a sort.
      if (predicate.op === 'in' && predicate.values.length > 1) groupByValue(column);
      yield;
    }
    if (keys.length <= MAX_DIRECT_SELECTIONS) return;
    scopedRows ??= selectScopedRows(table, filters, scans);
    failureCodes ??= yield* encodeFailures(table, scopedRows.rows, predicateLists);
  }

  function applySelections(table: Table, skippedKey?: string): Selection {
    scopedRows ??= selectScopedRows(table, filters, scans);
    if (keys.length <= MAX_DIRECT_SELECTIONS) {
      const predicates = predicateLists.filter((_predicates, index) => keys[index] !== skippedKey).flat();
      // Rows mostly arrive in date order, so a date range skips most of them unread.
      return applyPredicates(
        table,
        scopedRows,
        sort(predicates, ({ field }) => field.type !== 'date'),
      );
    }
    const codes = (failureCodes ??= runSteps(encodeFailures(table, scopedRows.rows, predicateLists)));
    const mask = Uint8Array.of(1, 0, ...keys.map((key) => Number(key === skippedKey)));
    return narrowSelection(scopedRows, `failures:${getObjectId(codes)}:${mask.join('')}`, (rows) =>
      filterByMask(rows, codes, mask),
    );
  }

  function selectDraftRows(table: Table, skippedKey?: string): Selection {
    if (keys.length === 0 || (skippedKey !== undefined && selections.has(skippedKey)))
      return applySelections(table, skippedKey);
    // The other fields share these rows. As a plain list, they build no pre-aggregate for each of those fields.
    return (draftRows ??= narrowSelection(applySelections(table), 'draft', (rows) => rows));
  }

  return { prepareRows, selectRows: selectDraftRows };
}
