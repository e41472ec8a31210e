// Each query runs twice: alone on a fresh copy of the rows, which it must scan, and in one call with the rest of its
// dashboard on pre-aggregates built at first use.
import { formatIsoDate } from '@core/time/calendar';
import { findVisibleRows } from '@server/access/visible-rows';
import { lookUpColumn } from '@server/datasets/lookups/lookup-columns';
import { takeRows } from '@server/datasets/segments/column-values';
import { buildTextColumn } from '@server/engine/build-column';
import { recordSubset } from '@server/engine/lineage';
import { createScanCache } from '@server/engine/memoize';
import { range } from 'd3-array';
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

const probe = vi.hoisted(() => ({ isEnabled: true, servedCount: 0, multiBlockCount: 0, upperLevelCount: 0 }));

vi.mock('@server/engine/preaggregates/admission', () => ({ admitBuild: () => true }));
vi.mock('@server/engine/preaggregates/cell-tree', async (importOriginal) => {
  const original = await importOriginal();
  function coverSlices(tree, slices) {
    const cover = original.coverSlices(tree, slices);
    if (cover[2]?.length > 0) probe.upperLevelCount++;
    return cover;
  }
  return { ...original, coverSlices };
});
vi.mock('@server/engine/preaggregates/select-parts', async (importOriginal) => {
  const original = await importOriginal();
  function selectParts(...parameters) {
    const parts = probe.isEnabled ? original.selectParts(...parameters) : null;
    if (parts) probe.servedCount++;
    if (parts?.length > 1) probe.multiBlockCount++;
    return parts;
  }
  const countPreaggregatedRows = (selection) =>
    probe.isEnabled ? original.countPreaggregatedRows(selection) : null;
  return { selectParts, countPreaggregatedRows };
});

beforeEach(() => {
  Object.assign(probe, { servedCount: 0, multiBlockCount: 0, upperLevelCount: 0 });
});

/** Its days and "Unsold" renumber the groups of the queries that read it. */
const BUDGET_REQUEST = {
  metrics: [
    { name: 'Sales', formula: 'sum([size])', target: { datasetId: 'budget', formula: 'sum([amount])' } },
  ],
  budgets: {
    budget: createTable({ month: 'date', category: 'text', amount: 'number' }, [
      ['2024-01-01', 'North', 310],
      ['2024-02-01', 'Unsold', 58],
      ['2024-03-01', 'North', 620],
    ]),
  },
};

const formulas = fc.oneof(
  { weight: 4, arbitrary: anyMetric.map(({ formula }) => formula) },
  // Only some blocks of a quotient have guard digits, and a load changes a window function's earlier rows.
  fc.constantFrom('sum([amount] / [size])', 'sum(days(first([day], [segment]), last([day], [segment])))'),
  fc.constant('[Sales] - target([Sales])'),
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
/** The queries of one call have one calendar, and about half of them the same filters. */
const dashboards = fc
  .tuple(
    requests,
    fc.array(fc.tuple(queries, fc.option(requests, { freq: 2 })), { minLength: 4, maxLength: 4 }),
  )
  .map(([shared, cases]) =>
    cases.map(([query, own]) => [query, { ...shared, filters: (own ?? shared).filters }]),
  );
/** A load removes some trailing rows, as an update or an undo does, and then appends some. */
const loads = fc.record({
  removedCount: fc.constantFrom(0, 0, 0, 2, 30),
  addedRows: fc
    .tuple(createDatasetArbitrary(), fc.constantFrom(0, 1, 5, 25))
    .map(([{ rows }, addedCount]) => rows.slice(rows.length - addedCount)),
});

async function expectScanResults(dashboard, table, rows, deriveTable = (stored) => stored) {
  const runDashboard = (derived, scans) =>
    dashboard.map(([query, request]) => runQuery(derived, query, { ...request, ...BUDGET_REQUEST, scans }));
  probe.isEnabled = false;
  const expected = runDashboard(await deriveTable(createTable(FIELD_TYPES, rows)));
  probe.isEnabled = true;
  expect(runDashboard(await deriveTable(table), createScanCache())).toEqual(expected);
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
    async ({ rows }, dashboardList) => {
      const table = createTable(FIELD_TYPES, rows);
      for (const dashboard of dashboardList) await expectScanResults(dashboard, table, rows);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
  expect(probe.servedCount).toBeGreaterThan(20 * RUN_OPTIONS.numRuns);
});

const CELL_VALUES = {
  segment: [null, 'a', 'b', 'c'],
  day: [null, '1000-01-01', '9999-12-31', ...range(-20, 20).map(formatIsoDate)],
  amount: [null, -0, 1e-50, -1e-50, 1e50, -1e50, ...range(-30, 30, 0.5)],
  size: [null, 1, 2, 3, 4],
};

function createFilterArbitrary(field) {
  const operand = fc.constantFrom(...CELL_VALUES[field]);
  const list = fc.record({
    op: fc.constant('in'),
    values: fc.array(operand, { minLength: 2, maxLength: 4 }),
  });
  const bounds = fc
    .tuple(operand, operand)
    .filter(([from, to]) => from === null || to === null || from <= to);
  const between = { weight: 3, arbitrary: fc.record({ op: fc.constant('between'), values: bounds }) };
  return fc
    .tuple(field === 'segment' ? list : fc.oneof(list, between), fc.boolean())
    .map(([condition, exclude]) => ({ field, ...condition, exclude }));
}

it(
  'gives what a scan gives for several filters on rows that fill several levels of cells',
  TEST_OPTIONS,
  () => {
    const cells = Object.values(CELL_VALUES).map((values) => fc.constantFrom(...values));
    const rows = fc.sample(fc.tuple(...cells), { seed: 1, numRuns: 3_000, unbiased: true });
    const loaded = createTable(
      { segment: 'text', day: 'date', amount: 'number', size: 'number' },
      rows.slice(0, 2_500),
    );
    const table = createNextVersion(loaded, rows, loaded.rowCount);
    const fields = fc.constantFrom(...Object.keys(CELL_VALUES));
    const metrics = ['count()', 'sum([amount])', 'avg([size])', 'min([amount])', 'max([size])'];
    const property = fc.property(
      fc.array(fc.record({ field: fields }), { maxLength: 2 }),
      fc.array(fields.chain(createFilterArbitrary), { maxLength: 4 }),
      (dimensions, filters) => {
        const [expected, actual] = [false, true].map((isEnabled) => {
          probe.isEnabled = isEnabled;
          return runQuery(table, { shape: 'summary', filters: [], dimensions, metrics }, { filters });
        });
        expect(actual).toEqual(expected);
      },
    );
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 8 * RUN_OPTIONS.numRuns });
    expect(probe.upperLevelCount).toBeGreaterThan(RUN_OPTIONS.numRuns);
  },
);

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
