import { groupDimensions } from '@server/engine/composite-groupings';
import { createScanCache } from '@server/engine/memoize';
import { range } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createDatasetArbitrary,
  createWidgetArbitrary,
  fieldNames,
  loadInParts,
  OPTIONS,
  requests,
} from './support/arbitraries';
import { createTable, listPairs, runWidget } from './support/run-widget';

const FIELD_TYPES = { category: 'text', product: 'text', amount: 'number' };
/** A composite needs several rows for each of its groups. */
const ROW_COPY_COUNT = 20;

/** Two categories of three products each. */
function createProductTable(rowCount) {
  return createTable(
    FIELD_TYPES,
    range(rowCount).map((row) => [`C${row % 2}`, `P${row % 6}`, 1]),
  );
}

function listTextColumns({ columns }) {
  return [columns.get('category'), columns.get('product')];
}

it('gives a composite one group for each pair of values that occurs', () => {
  const columns = listTextColumns(createProductTable(120));
  expect(groupDimensions(columns).get(columns[0]).rollup.source.groupCount).toBe(6);
});

it('builds no composite that has nearly as many groups as rows', () => {
  const columns = listTextColumns(createProductTable(12));
  expect(groupDimensions(columns).get(columns[0]).rollup).toBeUndefined();
});

it('keeps the counts of datasets with different row counts apart', () => {
  const tables = [createProductTable(120), createProductTable(180)];
  const request = { groupings: groupDimensions(tables.flatMap(listTextColumns)), scans: createScanCache() };
  const results = tables.map((table) => runWidget(table, { dimension: 'category' }, request));
  expect(results.map((result) => Object.fromEntries(listPairs(result)))).toEqual([
    { C0: 60, C1: 60 },
    { C0: 90, C1: 90 },
  ]);
});

it('gives the same results whether or not dimensions roll up from a composite', { timeout: 60_000 }, () => {
  const charts = createWidgetArbitrary(
    { type: fc.constantFrom('bar', 'line'), dimension: fieldNames },
    OPTIONS,
  );
  const dashboards = fc.array(charts, { minLength: 4, maxLength: 8 });
  const property = fc.property(
    createDatasetArbitrary(),
    dashboards,
    requests,
    (dataset, widgets, request) => {
      const rows = dataset.rows.flatMap((row) => Array(ROW_COPY_COUNT).fill(row));
      const table = loadInParts({ rows, loadSize: dataset.loadSize * ROW_COPY_COUNT });
      const shared = {
        ...request,
        scans: createScanCache(),
        groupings: groupDimensions([...table.columns.values()]),
      };
      expect(widgets.map((widget) => runWidget(table, widget, shared))).toEqual(
        widgets.map((widget) => runWidget(table, widget, request)),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
});
