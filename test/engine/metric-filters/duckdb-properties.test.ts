import { createScanCache } from '@server/engine/memoize';
import { executeQuery } from '@server/queries/execute-query';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { createDatasetArbitrary, createWidgetArbitrary, loadInParts, requests } from '../support/arbitraries';
import { createOracle, toConditionSql, toMeasureSql } from '../support/duckdb-oracle';
import { createFilterSource } from '../support/filter-source';
import { RUN_OPTIONS, TEST_OPTIONS } from '../support/property-options';

const TODAY = '2024-03-05';
const oracle = await createOracle();
afterAll(() => oracle.close());

const datasets = createDatasetArbitrary({ hasStrayDates: true });
const filterLists = requests.map(({ filters }) => filters);

async function checkRows(dataset, filters, conditionSql) {
  await oracle.loadRows(dataset.rows);
  const [expected] = await oracle.queryRows(
    `SELECT count(*)::INT AS rowCount, sum(size)::DOUBLE AS total FROM facts WHERE ${conditionSql}`,
  );
  const query = { shape: 'summary', dimensions: [], metrics: ['sum([size])'], filters: [], pageIndex: 0 };
  const source = createFilterSource(loadInParts(dataset), { today: TODAY });
  const { rowCount, totals } = await executeQuery(query, source, filters, { scans: createScanCache() });
  expect({ rowCount, total: totals[0] }, conditionSql).toEqual(expected);
}

it('filters by "contains" as DuckDB does', TEST_OPTIONS, () => {
  const filters = fc.record({
    field: fc.constant('category'),
    op: fc.constant('contains'),
    values: fc.array(fc.constantFrom('NORTH', 'SÜD', 'sud', 'сев', '1', 'h1', '🌾', "'", '_', '%'), {
      minLength: 1,
      maxLength: 2,
    }),
    exclude: fc.boolean(),
  });
  const property = fc.asyncProperty(datasets, filters, (dataset, filter) =>
    checkRows(dataset, [filter], toConditionSql([filter])),
  );
  return fc.assert(property, RUN_OPTIONS);
});

it.for(['top', 'bottom', 'above', 'below', 'inactive'])(
  'filters by %s as DuckDB does',
  TEST_OPTIONS,
  (kind) => {
    const scenarios = fc.record({
      dataset: datasets,
      widget: createWidgetArbitrary({}),
      field: fc.constantFrom('category', 'segment', 'size'),
      value: fc.constantFrom(1, 2, 5, 40),
      exclude: fc.boolean(),
      rowFilters: filterLists,
      drills: filterLists.map((filters) => filters.map((filter) => ({ ...filter, scope: 'drill' }))),
    });
    const property = fc.asyncProperty(
      scenarios,
      ({ dataset, widget, field, value, exclude, rowFilters, drills }) => {
        const metric = {
          measure: { field: widget.measure, aggregation: widget.aggregation, ...widget.options },
          filters: widget.localFilters,
        };
        const measureSql = toMeasureSql(widget);
        const havingSql = {
          top: `${measureSql} IS NOT NULL ORDER BY ${measureSql} DESC, ${field} LIMIT ${value}`,
          bottom: `${measureSql} IS NOT NULL ORDER BY ${measureSql}, ${field} LIMIT ${value}`,
          above: `${measureSql} > ${value}`,
          below: `${measureSql} < ${value}`,
          inactive: `count(*) FILTER (day > DATE '${TODAY}' - ${value} AND day <= '${TODAY}') = 0`,
        }[kind];
        const earlierFilters = rowFilters.filter((filter) => kind !== 'inactive' || filter.field !== 'day');
        const valuesSql = `
      SELECT ${field} FROM facts WHERE ${field} IS NOT NULL AND ${toConditionSql([...earlierFilters, ...metric.filters])}
      GROUP BY ${field} HAVING ${havingSql}`;
        return checkRows(
          dataset,
          [
            { field, op: 'metric', values: [], exclude, condition: { kind, value, metric } },
            ...rowFilters,
            ...drills,
          ],
          `(${field} IN (${valuesSql})) IS ${exclude ? 'NOT TRUE' : 'TRUE'} AND ${toConditionSql([...rowFilters, ...drills])}`,
        );
      },
    );
    return fc.assert(property, RUN_OPTIONS);
  },
);
