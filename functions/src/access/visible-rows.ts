import { OWN_EMAIL, usesOwnEmail } from '@core/access/row-rules';
import { DomainError } from '@core/errors/domain-error';

import { listAllRows } from '../engine/kernels/filter-rows';
import { recordDerivation } from '../engine/lineage';
import { getOrEncode } from '../engine/memoize';
import type { Predicate } from '../engine/predicates';
import { findMatchingRows } from '../engine/selection';
import { type Column, getColumn, type Table } from '../engine/table';
import { computeDigest } from '../platform/digest';
import type { RowLimit } from './row-access';

/** Replaces `OWN_EMAIL` by the labels of `column` that equal `email` apart from letter case and padding. */
function resolveOwnEmail(predicate: Predicate, column: Column, email: string | undefined): Predicate {
  if (column.type !== 'text' || !usesOwnEmail(predicate)) return predicate;
  const address = email?.toLowerCase();
  const ownLabels = column.labels.filter((label) => label.trim().toLowerCase() === address);
  return {
    ...predicate,
    op: 'in',
    values: [...predicate.values.filter((value) => value !== OWN_EMAIL), ...ownLabels],
  };
}

function applyLimit(rows: Int32Array, table: Table, { rules, email }: RowLimit): Int32Array {
  const matchesByRule = rules.map(({ predicates }) =>
    predicates.reduce((matches, predicate) => {
      const column = getColumn(table, predicate.field);
      return findMatchingRows(matches, column, resolveOwnEmail(predicate, column, email));
    }, rows),
  );
  // Copied, because a view would retain a larger array than the cache counts.
  if (matchesByRule.length === 1) return matchesByRule[0]!.slice();
  const isVisible = new Uint8Array(table.rowCount);
  for (const matches of matchesByRule) for (const row of matches) isVisible[row] = 1;
  return rows.filter((row) => isVisible[row]);
}

/** Members with the same rules get the same key, and so share their columns in the cache. */
function getLimitKey({ rules, email }: RowLimit): string {
  const predicateLists = rules.map(({ predicates }) => predicates);
  return JSON.stringify([predicateLists, predicateLists.flat().some(usesOwnEmail) && email]);
}

/** The rows that match an address would confirm a guess of it. */
function revealsHiddenEmail({ rules, isEmailHidden = false }: RowLimit): boolean {
  return isEmailHidden && rules.some(({ predicates }) => predicates.some(usesOwnEmail));
}

/**
 * The rows within all of `limits`, in ascending order. `loadAllRows` supplies the columns that the limits test.
 * The array keeps its identity for as long as it is cached.
 */
export async function findVisibleRows(
  limits: readonly RowLimit[],
  loadAllRows: (fieldNames: readonly string[]) => Promise<Table>,
): Promise<Int32Array> {
  if (limits.some(revealsHiddenEmail)) throw new DomainError('viewAsNeedsAdmin');
  const fields = limits.flatMap(({ rules }) =>
    rules.flatMap(({ predicates }) => predicates.map(({ field }) => field)),
  );
  const table = await loadAllRows(fields.map(({ name }) => name));
  const name = `visibleRows:${computeDigest(limits.map(getLimitKey).join())}`;
  const columns = fields.map((field) => getColumn(table, field));
  return getOrEncode(name, columns, () => {
    const visibleRows = limits.reduce(
      (rows, limit) => applyLimit(rows, table, limit),
      listAllRows(table.rowCount),
    );
    return recordDerivation(visibleRows, name, columns);
  });
}
