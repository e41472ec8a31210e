// Each query runs twice: on a fresh copy of the rows, which it must scan, and on pre-aggregates built at first use.
import { formatIsoDate } from '@core/time/calendar';
import { findVisibleRows } from '@server/access/visible-rows';
import { lookUpColumn } from '@server/datasets/lookups/lookup-columns';
import { takeRows } from '@server/datasets/segments/column-values';
import { buildTextColumn } from '@server/engine/build-column';
import { recordSubset } from '@server/engine/lineage';
import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';

import { anyMetric } from '../metrics/metric-arbitraries';
import {
  createDatasetArbitrary,
  createWidgetArbitrary,
  FIELD_TYPES,
  fieldNames,
  OPTIONS,
  requests,
} from '../support/arbitraries';
import { RUN_OPTIONS, TEST_OPTIONS } from '../support/property-options';
import { createTable, createWidgetQuery, runQuery } from '../support/run-widget';
import { createNextVersion } from './support';

const probe = vi.hoisted(() => ({
  isEnabled: true,
  refusesDays: false,
  servedCount: 0,
  multiBlockCount: 0,
  edgeCount: 0,
}));

vi.mock('@server/engine/preaggregates/admission', () => ({ admitBuild: () => true }));
vi.mock('@server/engine/preaggregates/cells', async (importOriginal) => {
  const original = await importOriginal();
  const hasDays = (keys) => keys.some(({ column, isBinned }) => column.type === 'date' && !isBinned);
  const getCellTree = (block, keys) =>
    probe.refusesDays && hasDays(keys) ? null : original.getCellTree(block, keys);
  return { ...original, getCellTree };
});
vi.mock('@server/engine/preaggregates/select-cells', async (importOriginal) => {
  const original = await importOriginal();
  function selectCells(...parameters) {
    const found = probe.isEnabled ? original.selectCells(...parameters) : null;
    if (found) probe.servedCount++;
    if (found?.parts.length > 1) probe.multiBlockCount++;
    if (found?.edges.length > 0) probe.edgeCount++;
    return found;
  }
  return { selectCells };
});

beforeEach(() => {
  Object.assign(probe, { refusesDays: false, servedCount: 0, multiBlockCount: 0, edgeCount: 0 });
});

const formulas = fc.oneof(
  { weight: 4, arbitrary: anyMetric.map(({ formula }) => formula) },
  // Only some blocks of a quotient have guard digits, and a load changes a window function's earlier rows.
  fc.constantFrom('sum([amount] / [size])', 'sum(days(first([day], [segment]), last([day], [segment])))'),
);
const queries = fc.oneof(
  createWidgetArbitrary({ type: fc.constantFrom('bar', 'line', 'kpi'), dimension: fieldNames }, OPTIONS).map(
    createWidgetQuery,
  ),
  fc.record({
    shape: fc.constant('summary'),
    filters: fc.constant([]),
    dimensions: fc.array(fc.record({ field: fieldNames, grain: OPTIONS.grain }), { maxLength: 3 }),
    metrics: fc.array(formulas, { minLength: 1, maxLength: 3 }),
  }),
);
const dashboards = fc.array(fc.tuple(queries, requests), { minLength: 4, maxLength: 4 });
/** A load removes some trailing rows, as an update or an undo does, and then appends some. */
const loads = fc.record({
  removedCount: fc.constantFrom(0, 0, 0, 2, 30),
  addedRows: fc
    .tuple(createDatasetArbitrary(), fc.constantFrom(0, 1, 5, 25))
    .map(([{ rows }, addedCount]) => rows.slice(rows.length - addedCount)),
});

async function expectScanResults(dashboard, table, rows, deriveTable = (stored) => stored) {
  const runDashboard = (derived) => dashboard.map(([query, request]) => runQuery(derived, query, request));
  probe.isEnabled = false;
  const expected = runDashboard(await deriveTable(createTable(FIELD_TYPES, rows)));
  probe.isEnabled = true;
  expect(runDashboard(await deriveTable(table))).toEqual(expected);
}

async function applyRowRule(table) {
  const predicate = {
    field: { name: 'segment', type: 'text' },
    op: 'in',
    values: ['a', 'b'],
    isExcluded: true,
  };
  const rows = await findVisibleRows([{ rules: [{ predicates: [predicate] }] }], async () => table);
  const columns = [...table.columns].map(([name, column]) => [
    name,
    recordSubset(takeRows(column, rows), column, rows),
  ]);
  return { ...table, rowCount: rows.length, columns: new Map(columns) };
}

const LOOKUP_KEYS = buildTextColumn(['a', 'b', 'c', 'd']);
const LOOKUP_VALUES = buildTextColumn(['g', 'g', 'a', 'f']);

function applyLookup(table) {
  const column = lookUpColumn(table.columns.get('segment'), LOOKUP_KEYS, LOOKUP_VALUES);
  return { ...table, columns: new Map([...table.columns, ['segment', column]]) };
}

it('gives what a scan gives', TEST_OPTIONS, async () => {
  const property = fc.asyncProperty(
    createDatasetArbitrary(),
    fc.array(dashboards, { minLength: 3, maxLength: 3 }),
    ({ rows }, dashboardList) =>
      expectScanResults(dashboardList.flat(), createTable(FIELD_TYPES, rows), rows),
  );
  await fc.assert(property, RUN_OPTIONS);
  expect(probe.servedCount).toBeGreaterThan(20 * RUN_OPTIONS.numRuns);
});

/** Filters a field of `type` by a range. `cellValues` generates its cells and the range's bounds. */
function expectScanResultsForRanges(type, cellValues, metrics) {
  const bounds = fc
    .tuple(cellValues, cellValues)
    .filter(([from, to]) => from === null || to === null || from <= to);
  const query = {
    shape: 'summary',
    filters: [],
    dimensions: [{ field: 'product' }],
    metrics,
  };
  const property = fc.property(
    fc.array(cellValues, { minLength: 40 }),
    bounds,
    fc.boolean(),
    (cells, values, exclude) => {
      const rows = cells.map((cell, row) => [cell, `P${row % 3}`, row % 7 === 0 ? null : row]);
      const loaded = createTable({ filtered: type, product: 'text', amount: 'number' }, rows.slice(0, 35));
      const table = createNextVersion(loaded, rows, loaded.rowCount);
      const [expected, actual] = [false, true].map((isEnabled) => {
        probe.isEnabled = isEnabled;
        return runQuery(table, query, { filters: [{ field: 'filtered', op: 'between', values, exclude }] });
      });
      expect(actual).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
  expect(probe.edgeCount).toBeGreaterThan(300);
}

it('gives what a scan gives for a number range that ends anywhere within a bin', () => {
  const amounts = fc.oneof(
    fc.constantFrom(null, 0, -0, 1e-50, -1e-50, 1e50, -1e50),
    fc.integer({ min: -40, max: 40 }),
    // These round to one 32-bit float, at which a bin starts.
    fc.constantFrom(1023.99999999, 1024, 1024.00000001),
  );
  expectScanResultsForRanges('number', amounts, ['count()', 'sum([filtered])', 'min([filtered])']);
});

it('gives what a scan gives for a date range whose days give too many cells', () => {
  probe.refusesDays = true;
  const dates = fc.oneof(fc.constantFrom(null, '1000-01-01', '1500-01-01', '2500-01-01', '9999-12-31'), {
    weight: 3,
    arbitrary: fc.integer({ min: -50, max: 50 }).map(formatIsoDate),
  });
  expectScanResultsForRanges('date', dates, ['count()', 'avg([amount])', 'min([amount])']);
});

it.for([
  ['stored columns', undefined],
  ['the rows of a row rule', applyRowRule],
  ['a looked-up column', applyLookup],
])('gives what a scan gives after each load, on %s', TEST_OPTIONS, async ([, deriveTable]) => {
  const property = fc.asyncProperty(
    createDatasetArbitrary(),
    fc.array(loads, { minLength: 3, maxLength: 3 }),
    dashboards,
    async (dataset, loadList, dashboard) => {
      let { rows } = dataset;
      let table = createTable(FIELD_TYPES, rows);
      await expectScanResults(dashboard, table, rows, deriveTable);
      for (const { removedCount, addedRows } of loadList) {
        const sharedRowCount = Math.max(0, rows.length - removedCount);
        rows = [...rows.slice(0, sharedRowCount), ...addedRows];
        table = createNextVersion(table, rows, sharedRowCount);
        await expectScanResults(dashboard, table, rows, deriveTable);
      }
    },
  );
  await fc.assert(property, RUN_OPTIONS);
  expect(probe.multiBlockCount).toBeGreaterThan(5 * RUN_OPTIONS.numRuns);
});
