import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { createDatasetArbitrary, createWidgetArbitrary, loadInParts, requests } from '../support/arbitraries';
import { createOracle, toConditionSql, toMeasureSql } from '../support/duckdb-oracle';
import { createFacetDataset, runFacets, runValues, TODAY } from './run-facets';

const oracle = await createOracle();
afterAll(() => oracle.close());

/** On enough fields to take the single-pass path, and mild enough to leave rows. */
const MILD_SELECTIONS = [
  { field: 'category', op: 'contains', values: ['north'], exclude: true },
  { field: 'segment', op: 'in', values: ['a'], exclude: true },
  { field: 'size', op: 'between', values: [-2, null] },
  { field: 'day', op: 'between', values: [null, '2024-03-09'] },
];

const filterLists = requests.map(({ filters }) => filters);
const scenarios = fc.record({
  dataset: createDatasetArbitrary({ hasStrayDates: true }),
  /** The rows are dealt to this many datasets, whose counts must add up to those of all rows. */
  datasetCount: fc.constantFrom(1, 1, 2),
  rowScope: fc.array(filterLists, { minLength: 1, maxLength: 2 }),
  filters: filterLists,
  selections: fc.oneof(
    filterLists,
    filterLists.map((filters) => [...filters, ...MILD_SELECTIONS]),
  ),
  widget: createWidgetArbitrary({ type: fc.constant('kpi') }),
  search: fc.constantFrom('', '', 'NORTH', 'sud', 'сев', '1', 'h1', '🌾', "'"),
  pageIndex: fc.constantFrom(0, 0, 1, 2),
});

function checkScenarios(checkScenario, overrides = {}) {
  const property = fc.asyncProperty(
    scenarios.map((scenario) => ({ ...scenario, ...overrides })),
    async ({ dataset, datasetCount, rowScope, widget, ...request }) => {
      await oracle.loadRows(dataset.rows);
      const datasets = Array.from({ length: datasetCount }, (_unused, datasetIndex) => {
        const rows = dataset.rows.filter((_row, index) => index % datasetCount === datasetIndex);
        return createFacetDataset(loadInParts({ ...dataset, rows }), {
          grants: [{ rowScope }],
          widgets: [widget],
        });
      });
      await checkScenario({
        datasets,
        request,
        getMetricSql: (condition) =>
          toMeasureSql(widget, `${condition} AND ${toConditionSql(widget.localFilters)}`),
        openRows: `(FROM facts WHERE ${rowScope.map(toConditionSql).join(' OR ')})`,
        getCondition: (field) =>
          toConditionSql([
            ...request.filters,
            ...request.selections.filter((filter) => filter.field !== field),
          ]),
      });
    },
  );
  return fc.assert(property, {
    numRuns: Number(process.env.PROPERTY_RUNS ?? 40),
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    endOnFailure: true,
  });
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
      FROM ${openRows} GROUP BY segment ORDER BY 2 DESC, segment NULLS FIRST`);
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

/** A metric comes from one dataset. */
const WITH_METRIC = { datasetCount: 1, metric: 'lead' };
/** DuckDB averages in doubles. */
const roundMetric = (value) => (value === null ? null : Number(value.toPrecision(11)));
const roundFigures = ({ count, metricValue }) => [count, roundMetric(metricValue)];

it('previews the metric as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition, getMetricSql }) => {
    const [{ total }] = await oracle.queryRows(
      `SELECT ${getMetricSql(getCondition())} AS total FROM ${openRows}`,
    );
    expect(roundMetric((await runFacets(datasets, request)).metric.total)).toBe(roundMetric(total));
  }, WITH_METRIC));

it('gives each value its metric, and ranks by it, as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition, getMetricSql }) => {
    const condition = getCondition('segment');
    const expected = await oracle.queryRows(`
      SELECT segment AS value, (count(*) FILTER (${condition}))::INT AS count, ${getMetricSql(condition)} AS metricValue
      FROM ${openRows} GROUP BY segment ORDER BY 3 DESC NULLS LAST, segment NULLS FIRST`);
    const toRow = (entry) => [entry.value, ...roundFigures(entry)];
    expect((await runFacets(datasets, request)).facets.segment.values.map(toRow)).toEqual(
      expected.map(toRow),
    );
  }, WITH_METRIC));

it('gives each value that a search finds its metric, as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition, getMetricSql }) => {
    const condition = getCondition('category');
    const expected = await oracle.queryRows(`
      SELECT category AS value, (count(*) FILTER (${condition}))::INT AS count, ${getMetricSql(condition)} AS metricValue
      FROM ${openRows} GROUP BY category`);
    // Opening the list keeps its totals. Half of the scenarios search without them.
    if (request.pageIndex === 0) await runValues(datasets, { ...request, field: 'category', search: '' });
    const { values } = await runValues(datasets, { ...request, field: 'category', pageIndex: 0 });
    expect(values.map(roundFigures)).toEqual(
      values.map(({ value }) => roundFigures(expected.find((entry) => entry.value === value))),
    );
  }, WITH_METRIC));

it('fills the timeline as DuckDB does', () =>
  checkScenarios(async ({ datasets, request, openRows, getCondition, getMetricSql }) => {
    const { timeline } = (await runFacets(datasets, request)).facets.day;
    if (!timeline) return;
    const periodsSql = timeline.periods.map(({ from, to }) => `(DATE '${from}', DATE '${to}')`).join();
    const condition = `day BETWEEN firstDay AND lastDay AND ${getCondition('day')}`;
    const expected = await oracle.queryRows(`
      SELECT (count(*) FILTER (${condition}))::INT AS count, ${getMetricSql(condition)} AS metricValue
      FROM ${openRows}, (VALUES ${periodsSql}) periods(firstDay, lastDay) GROUP BY firstDay ORDER BY firstDay`);
    expect(timeline.periods.map(roundFigures)).toEqual(expected.map(roundFigures));
  }, WITH_METRIC));
