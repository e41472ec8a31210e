// Scans that no pre-aggregate serves, within calls whose buffers are small enough to overflow.
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { SUM_REDUCER } from '@server/engine/kernels/accumulate';
import { createScanCache } from '@server/engine/memoize';
import { SCANS_PER_BUILD } from '@server/engine/preaggregates/admission';
import { MIN_PAIRED_ROWS } from '@server/engine/shared-pairs';
import { count, max, mean, min, range, rollups, sort, sum } from 'd3-array';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { createTable, filterBetween, filterIn, runSummary } from './support/run-widget';

const SCAN_CACHE_BYTES = vi.hoisted(() => 100_000);

vi.mock('@server/engine/preaggregates/select-parts', () => ({
  selectParts: () => null,
  countPreaggregatedRows: () => null,
}));
vi.mock('@server/memory/capacity', async (importOriginal) => {
  const original = await importOriginal();
  const limits = { scanCacheBytes: SCAN_CACHE_BYTES, gatherBytes: 150_000 };
  return { ...original, getCapacity: () => ({ ...original.getCapacity(), ...limits }) };
});

const FIELD_TYPES = { region: 'text', carrier: 'text', product: 'text', amount: 'number', size: 'number' };
const DIMENSIONS = ['region', 'carrier', 'product'];
const METRICS = ['count()', 'count([size])', 'sum([amount])', 'avg([size])', 'min([amount])', 'max([size])'];
const createLabels = (labelCount) => fc.nat(labelCount - 1).map((index) => `Label ${index}`);
const ROWS = fc.sample(
  fc.tuple(createLabels(3), createLabels(5), createLabels(30), fc.nat(99), fc.option(fc.nat(9))),
  { seed: 1, numRuns: 2 * MIN_PAIRED_ROWS, unbiased: true },
);

function summarizeRows(dimension, minAmount) {
  const groups = rollups(
    ROWS.filter(([, , , amount]) => amount >= minAmount),
    (rows) => {
      const [amounts, sizes] = [3, 4].map((index) => rows.map((row) => row[index]));
      return [rows.length, count(sizes), sum(amounts), mean(sizes) ?? null, min(amounts), max(sizes) ?? null];
    },
    (row) => row[DIMENSIONS.indexOf(dimension)],
  );
  return sort(groups, ([label]) => label);
}

function querySummary(table, dimension, minAmount, scans) {
  const filters = [filterBetween('amount', minAmount, null)];
  const { rows } = runSummary(table, { dimensions: [dimension], metrics: METRICS }, { filters, scans });
  return sort(
    rows.map(({ labels, values }) => [labels[0], values]),
    ([label]) => label,
  );
}

function runDashboard(table) {
  const scans = createScanCache();
  for (const dimension of DIMENSIONS) querySummary(table, dimension, 10, scans);
}

function createPairedTable() {
  const table = createTable(FIELD_TYPES, ROWS);
  // The first two dimensions are paired, and then their pairs with the third.
  for (let call = 0; call < 2 * SCANS_PER_BUILD; call++) runDashboard(table);
  return table;
}

it.each([
  ['separate', () => createTable(FIELD_TYPES, ROWS)],
  ['paired', createPairedTable],
])('gives the right values for interleaved calls on %s groupings', (_name, createTestTable) => {
  const table = createTestTable();
  const queries = fc.tuple(fc.nat(1), fc.constantFrom(...DIMENSIONS), fc.constantFrom(0, 10, 11, 45, 98));
  const property = fc.property(fc.array(queries, { minLength: 6 }), (queryList) => {
    const scanCaches = [createScanCache(), createScanCache()];
    for (const [call, dimension, minAmount] of queryList)
      expect(querySummary(table, dimension, minAmount, scanCaches[call])).toEqual(
        summarizeRows(dimension, minAmount),
      );
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

it('sums the rows once for groupings that are often scanned together', () => {
  const table = createPairedTable();
  const sumRows = vi.spyOn(SUM_REDUCER, 'reduceRows');
  const scans = createScanCache();
  for (const dimension of DIMENSIONS)
    runSummary(table, { dimensions: [dimension], metrics: ['sum([amount])'] }, { scans });
  expect(sumRows).toHaveBeenCalledTimes(1);
});

it('sums a few selected rows exactly beside a value that needs more digits', () => {
  const rows = [['A', 0.1], ['A', 0.2], ['A', null], ...range(100).map(() => ['B', 1e20])];
  const table = createTable({ region: 'text', amount: 'number' }, rows);
  const { totals } = runSummary(
    table,
    { metrics: ['sum([amount])', 'avg([amount])'] },
    { filters: [filterIn('region', 'A')] },
  );
  expect(totals).toEqual([0.3, 0.15]);
});

it('keeps no grouped column alive for the rest of the call', async () => {
  const scans = createScanCache();
  function groupNewColumn() {
    const table = createTable(FIELD_TYPES, ROWS);
    runSummary(table, { dimensions: ['product'], metrics: ['count()'] }, { scans });
    return new WeakRef(table.columns.get('product'));
  }
  const columnRef = groupNewColumn();
  // A WeakRef holds its target until the current task ends.
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  expect(columnRef.deref()?.type).toBeUndefined();
});

it('drops only the oldest scans of a call that exceeds its budget', () => {
  const scans = createScanCache();
  const scan = vi.fn(() => new Uint8Array(SCAN_CACHE_BYTES / 2));
  const getScan = (index) => scans.getOrScan(scans.root, 'scan', [index], scan);
  const [first, , third] = range(3).map(getScan);
  expect([getScan(2) === third, getScan(0) === first]).toEqual([true, false]);
});
