import { createScanCache } from '@server/engine/memoize';
import { compileCallerFilters } from '@server/engine/predicates';
import { planQuery } from '@server/engine/query/plan-query';
import {
  createScope,
  createTable,
  createWidgetQuery,
  filterBetween,
  filterIn,
} from '@test/engine/support/run-widget';
import { createSalesRows, SALES_TYPES } from '@test/support/regional-sales';
import { cross } from 'd3-array';
import { expect, it } from 'vitest';

const TODAY = '2026-06-18';
const table = createTable(SALES_TYPES, createSalesRows(TODAY));
const PERIOD = filterBetween('day', '2026-05-01', '2026-05-31');
const OPTION_SETS = [
  {},
  { grain: 'month' },
  { comparison: 'none' },
  { comparison: 'previous-year' },
  { transform: 'running-total' },
  { transform: 'share-of-total' },
  { splitBy: 'region' },
  { window: { unit: 'month', count: 3 } },
];
const QUERIES = cross(['kpi', 'line'], ['sum', 'avg'], OPTION_SETS, [[], [PERIOD]]).map(
  ([type, aggregation, options, localFilters]) =>
    createWidgetQuery({ type, dimension: 'day', aggregation, options, localFilters }),
);

function runCall(queries, filters) {
  const scope = createScope(table, { today: TODAY });
  const { predicates } = compileCallerFilters(filters, scope.fields, scope.calendar);
  const scans = createScanCache();
  return queries.map((query) => planQuery(query, scope, predicates).execute(table, scans));
}

it.each([
  { name: 'no filter', filters: [] },
  { name: 'a period', filters: [PERIOD] },
  { name: 'a period and a value', filters: [PERIOD, filterIn('region', 'East')] },
])('widgets of one call under $name give what each gives alone', ({ filters }) => {
  expect(runCall(QUERIES, filters)).toEqual(QUERIES.flatMap((query) => runCall([query], filters)));
});
