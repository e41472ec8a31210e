import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { createDatasetArbitrary, loadInParts, requests } from '../support/arbitraries';
import { createOracle, toConditionSql } from '../support/duckdb-oracle';
import { createFacetDataset, runFacets, runValues, TODAY } from './run-facets';

const oracle = await createOracle();
afterAll(() => oracle.close());

const filterLists = requests.map(({ filters }) => filters);
const scenarios = fc.record({
  dataset: createDatasetArbitrary({ hasStrayDates: true }),
  /** The rows are dealt to this many datasets, whose counts must add up to those of all rows. */
  datasetCount: fc.constantFrom(1, 1, 2),
  rowScope: fc.array(filterLists, { minLength: 1, maxLength: 2 }),
  filters: filterLists,
  selections: filterLists,
  search: fc.constantFrom('', '', 'NORTH', 'sud', 'сев', '1', 'h1', '🌾', "'"),
  pageIndex: fc.constantFrom(0, 0, 1, 2),
});

function checkScenarios(checkScenario) {
  const property = fc.asyncProperty(scenarios, async ({ dataset, datasetCount, rowScope, ...request }) => {
    await oracle.loadRows(dataset.rows);
    const datasets = Array.from({ length: datasetCount }, (_unused, datasetIndex) => {
      const rows = dataset.rows.filter((_row, index) => index % datasetCount === datasetIndex);
      return createFacetDataset(loadInParts({ ...dataset, rows }), { grants: [{ rowScope }] });
    });
    await checkScenario({
      datasets,
      request,
      openRows: `(FROM facts WHERE ${rowScope.map(toConditionSql).join(' OR ')})`,
      getCondition: (field) =>
        toConditionSql([
          ...request.filters,
          ...request.selections.filter((filter) => filter.field !== field),
        ]),
    });
  });
  return fc.assert(property, { numRuns: Number(process.env.PROPERTY_RUNS ?? 60), seed: 1 });
}

it('counts the matching rows as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition }) => {
    const [expected] = await oracle.queryRows(
      `SELECT count(*)::INT AS rowCount FROM ${openRows} WHERE ${getCondition()}`,
    );
    expect(await runFacets(datasets, request)).toMatchObject(expected);
  }));

it('counts chips as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition }) => {
    const expected = await oracle.queryRows(`
      SELECT segment AS value, (count(*) FILTER (${getCondition('segment')}))::INT AS count
      FROM ${openRows} GROUP BY segment ORDER BY count(*) DESC, segment NULLS FIRST`);
    expect((await runFacets(datasets, request)).facets.segment.values).toEqual(expected);
  }));

it('searches and pages values as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition }) => {
    const matches = await oracle.queryRows(`
      SELECT category AS value, (count(*) FILTER (${getCondition('category')}))::INT AS count FROM ${openRows}
      WHERE contains(lower(strip_accents(coalesce(category, ''))), lower($$${request.search}$$))
      GROUP BY category ORDER BY 2 DESC, category NULLS FIRST`);
    expect(await runValues(datasets, { ...request, field: 'category' })).toMatchObject({
      matchCount: matches.length,
      values: matches.slice(request.pageIndex * 50, (request.pageIndex + 1) * 50),
    });
  }));

it('fills histogram bins as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition }) => {
    const { histogram } = (await runFacets(datasets, request)).facets.amount;
    const [extent] = await oracle.queryRows(
      `SELECT min(amount)::VARCHAR::DOUBLE AS min, max(amount)::VARCHAR::DOUBLE AS max FROM ${openRows}`,
    );
    expect(histogram ?? { min: null, max: null }).toMatchObject(extent);
    if (!histogram) return;

    const getEdge = (index) => (histogram.start + index * histogram.binWidth).toFixed(3);
    const binCounts = histogram.counts.map((_count, index) => {
      const isAboveStart = index === 0 || `amount >= ${getEdge(index)}`;
      const isBelowEnd = index === histogram.binCount - 1 || `amount < ${getEdge(index + 1)}`;
      return `(count(amount) FILTER (${isAboveStart} AND ${isBelowEnd}))::INT`;
    });
    const [{ counts }] = await oracle.queryRows(
      `SELECT [${binCounts}] AS counts FROM ${openRows} WHERE ${getCondition('amount')}`,
    );
    expect(histogram.counts).toEqual(counts);
  }));

it('counts date presets as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition }) => {
    const countWhere = (condition) => `(count(*) FILTER (${getCondition('day')} AND ${condition}))::INT`;
    const [{ firstDay, lastDay, ...presetCounts }] = await oracle.queryRows(`
      SELECT min(day) AS firstDay, max(day) AS lastDay,
        ${countWhere(`day BETWEEN DATE '${TODAY}' - 29 AND '${TODAY}'`)} AS last30Days,
        ${countWhere(`date_trunc('week', day) = date_trunc('week', DATE '${TODAY}' - 7)`)} AS lastWeek,
        ${countWhere(`date_trunc('month', day) = date_trunc('month', DATE '${TODAY}')`)} AS thisMonth
      FROM ${openRows}`);
    expect((await runFacets(datasets, request)).facets.day).toMatchObject({
      extent: firstDay && { from: firstDay, to: lastDay },
      presetCounts,
    });
  }));
