// A field's totals do not depend on the search text, the order or the page, so its list keeps them between calls.
import { hash } from 'node:crypto';

import { createSharedCache } from '../../memory/shared-cache';
import { getObjectId } from '../memoize';
import type { Table } from '../table';

/** By code. */
export interface Totals {
  counts: Int32Array;
  /** NaN where the metric has no value. */
  metricValues?: Float64Array;
}

const keptTotals = createSharedCache<Totals>();

/**
 * `definition` must determine the totals, given the columns of `fieldNames`. A load or another row rule gives other
 * column objects, and so another key.
 */
export function createTotalsKey(table: Table, fieldNames: readonly string[], definition: unknown): string {
  const columnIds = [...new Set(fieldNames)]
    .sort()
    .map((name) => [name, getObjectId(table.columns.get(name)!)]);
  return hash('sha256', JSON.stringify([columnIds, definition]), 'base64url');
}

export const findKeptTotals = keptTotals.get;

export function keepTotals(key: string, { counts, metricValues }: Totals): Totals {
  // Copies, since a short array may be a view that keeps a whole pool alive.
  const totals = { counts: counts.slice(), metricValues: metricValues?.slice() };
  keptTotals.set(key, totals);
  return totals;
}
