import { getGroupFilters } from '@/utils/group-filters';
import { range } from 'd3-array';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createDatasetArbitrary,
  FIELD_TYPES,
  fieldNames,
  loadInParts,
  OPTIONS,
  requests,
} from '../support/arbitraries';
import { createOracle, toConditionSql, toPeriodSql } from '../support/duckdb-oracle';
import { RUN_OPTIONS, TEST_OPTIONS } from '../support/property-options';
import { runSummary, runWidget } from '../support/run-widget';
import { anyMetric } from './metric-arbitraries';

const QUERIES_PER_DATASET = 3;

let oracle;

beforeAll(async () => {
  oracle = await createOracle();
});

afterAll(() => oracle.close());

function checkQueries(queries, checkQuery) {
  const cases = fc.array(fc.tuple(queries, requests), {
    minLength: QUERIES_PER_DATASET,
    maxLength: QUERIES_PER_DATASET,
  });
  const property = fc.asyncProperty(createDatasetArbitrary(), cases, async (dataset, caseList) => {
    await oracle.loadRows(dataset.rows);
    const table = loadInParts(dataset);
    for (const [query, request] of caseList) {
      await checkQuery(table, query, request).catch((cause) => {
        throw new Error(`The results differ for ${JSON.stringify({ query, request })}`, { cause });
      });
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

/** DuckDB combines aggregates in doubles, which leaves residue. */
function matchValue(expected) {
  return expected === null ? null : expect.closeTo(expected, 11 - Math.log10(Math.abs(expected) + 1));
}

/** The values of `metrics` in each group, by the group's labels as JSON. */
async function queryGroups(dimensions, metrics, { filters, ...calendar }) {
  const keys = dimensions.map(({ field, grain }) =>
    field === 'day' && grain ? `${toPeriodSql(grain, calendar)}::VARCHAR` : `${field}::VARCHAR`,
  );
  const values = metrics.map(({ toSql }) => toSql('(FROM selected WHERE key = groups.key)'));
  const groups = await oracle.queryRows(`
    WITH selected AS (SELECT *, [${keys.join()}]::VARCHAR[] AS key FROM facts WHERE ${toConditionSql(filters)})
    SELECT key, [${values.join()}] AS values FROM (SELECT DISTINCT key FROM selected) groups`);
  const toLabel = (key, index) =>
    key !== null && FIELD_TYPES[dimensions[index].field] === 'number' ? String(Number(key)) : key;
  return new Map(groups.map(({ key, values }) => [JSON.stringify(key.map(toLabel)), values.map(matchValue)]));
}

async function queryTotals(metrics, filters) {
  const values = metrics.map(({ toSql }) => toSql(`(FROM facts WHERE ${toConditionSql(filters)})`));
  const [row] = await oracle.queryRows(`SELECT [${values.join()}] AS values`);
  return row.values.map(matchValue);
}

function indexByLabels(rows) {
  return new Map(rows.map(({ labels, values }) => [JSON.stringify(labels), values]));
}

describe('against DuckDB', TEST_OPTIONS, () => {
  it('pages through the same groups, subtotals and totals', () => {
    const queries = fc.record({
      dimensions: fc.array(fc.record({ field: fieldNames, grain: OPTIONS.grain }), {
        minLength: 1,
        maxLength: 3,
      }),
      metrics: fc.array(anyMetric, { minLength: 1, maxLength: 2 }),
    });
    return checkQueries(queries, async (table, { dimensions, metrics }, request) => {
      const query = { dimensions, metrics: metrics.map(({ formula }) => formula), includeSubtotals: true };
      const { groupCount, totals } = runSummary(table, query, request);
      const pages = range(groupCount / 50).map((pageIndex) =>
        runSummary(table, query, { ...request, pageIndex }),
      );
      const rows = pages.flatMap((page) => [...page.subtotals, ...page.rows]);

      expect(totals).toEqual(await queryTotals(metrics, request.filters));
      expect(indexByLabels(pages.flatMap((page) => page.rows)).size).toBe(groupCount);
      for (const depth of range(1, dimensions.length + 1)) {
        expect(indexByLabels(rows.filter(({ labels }) => labels.length === depth))).toEqual(
          await queryGroups(dimensions.slice(0, depth), metrics, request),
        );
      }
    });
  });

  it('charts any metric of the rows that a group, Other or a series opens', () => {
    const { topCount, grain, splitBy, isBinned } = OPTIONS;
    const options = fc.record({ topCount, grain, splitBy, isBinned });
    const widgets = fc.record({ metric: anyMetric, dimension: fieldNames, options });
    return checkQueries(widgets, async (table, { metric, ...widget }, request) => {
      const result = runWidget(table, { ...widget, formula: metric.formula }, request);
      const series = result.split?.series.at(-1);
      expect([result.total]).toEqual(await queryTotals([metric], request.filters));
      // The last two groups are Other and the blanks, if there are any.
      for (const group of result.groups.slice(-3)) {
        const filters = [...request.filters, ...getGroupFilters(result, group, series)];
        const [expected] = await queryTotals([metric], filters);
        const value = series ? series.values[result.groups.indexOf(group)] : group.value;
        // A period or bin without rows is charted as 0 if the metric is additive.
        expect(value).toEqual(expected ?? expect.toBeOneOf([null, 0]));
      }
    });
  });
});
