import { range } from 'd3-array';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { anyMetric } from '../metrics/metric-arbitraries';
import { createDatasetArbitrary, loadInParts, OPTIONS, requests } from '../support/arbitraries';
import { createOracle, toConditionSql, toPeriodSql } from '../support/duckdb-oracle';
import { RUN_OPTIONS, TEST_OPTIONS } from '../support/property-options';
import { createTable, filterBetween, runSummary, runWidget } from '../support/run-widget';

const QUERIES_PER_DATASET = 4;
const BUDGET_FIELD_TYPES = { month: 'date', category: 'text', amount: 'number' };
/** The budget's own `amount` is not among them. */
const ALIGNED_FIELDS = ['day', 'category'];
const MONTHS = ['2023-12-01', '2024-01-01', '2024-02-01', '2024-03-01', '2024-04-01'];

let oracle;

beforeAll(async () => {
  oracle = await createOracle();
});

afterAll(() => oracle.close());

function matchValue(expected) {
  return expected === null ? null : expect.closeTo(expected, 9 - Math.log10(Math.abs(expected) + 1));
}

function createCases(queries) {
  return fc.array(fc.tuple(queries, requests), {
    minLength: QUERIES_PER_DATASET,
    maxLength: QUERIES_PER_DATASET,
  });
}

/** Every month occurs, so that the budget's cadence is monthly. "Unsold" is in no dataset. */
const budgets = fc
  .array(
    fc.tuple(
      fc.constantFrom('North', 'north', 'Süd', 'Unsold', null),
      fc.option(fc.integer({ min: -1_000, max: 900_000 })),
    ),
    { minLength: MONTHS.length, maxLength: 25 },
  )
  .map((rows) =>
    rows.map(([category, cents], index) => [MONTHS[index % MONTHS.length], category, cents && cents / 100]),
  );

/** `sql` reads one row for each budget row of a group, with `share`: the part of its month that the group holds. */
const budgetMetrics = fc.constantFrom(
  { formula: 'sum([amount])', sql: 'sum(amount * share)' },
  { formula: 'sum([amount] * 2) / count()', sql: 'sum(amount * 2 * share) / sum(share)' },
  { formula: 'where(sum([amount]), [amount] > 100)', sql: 'sum(amount * share) FILTER (amount > 100)' },
  { formula: 'avg([amount])', sql: 'avg(amount)' },
  { formula: 'median([amount])', sql: 'median(amount)' },
);

async function loadBudget(rows) {
  const values = rows.map((row) => `(${row.map((cell) => (cell === null ? 'NULL' : `'${cell}'`)).join()})`);
  await oracle.queryRows(`CREATE OR REPLACE TABLE budget_days AS
    SELECT id, category::VARCHAR AS category, NULL AS segment, amount::DOUBLE AS amount, start::DATE + age::INT AS day,
      1 / day(last_day(start::DATE)) AS day_share
    FROM (SELECT row_number() OVER () AS id, * FROM (VALUES ${values.join()}) rows(start, category, amount)), range(31) ages(age)
    WHERE age < day(last_day(start::DATE))`);
  return createTable(BUDGET_FIELD_TYPES, rows);
}

/** `[actual, target]` for each group, by its labels as JSON. */
async function queryAlignedGroups(dimensions, sql, { filters, ...calendar }) {
  const keys = dimensions.map(
    ({ field, grain }) => `${field === 'day' && grain ? toPeriodSql(grain, calendar) : field}::VARCHAR`,
  );
  const key = `to_json([${keys.join()}]::VARCHAR[])::VARCHAR AS key`;
  const isAligned = [...dimensions, ...filters].every(({ field }) => ALIGNED_FIELDS.includes(field));
  const groups = await oracle.queryRows(`
    WITH actuals AS (SELECT ${key}, sum(size)::DOUBLE AS actual FROM facts WHERE ${toConditionSql(filters)} GROUP BY key),
    shares AS (SELECT ${key}, id, amount, sum(day_share) AS share FROM budget_days
      WHERE ${isAligned ? toConditionSql(filters) : 'false'} GROUP BY key, id, amount),
    targets AS (SELECT key, ${sql} AS target FROM shares GROUP BY key)
    SELECT key, actual, target FROM actuals FULL JOIN targets USING (key)`);
  return new Map(
    groups.map(({ key, actual, target }) => [
      JSON.stringify(JSON.parse(key)),
      [actual, target].map(matchValue),
    ]),
  );
}

function checkBudgets(queries, checkQuery) {
  const property = fc.asyncProperty(
    createDatasetArbitrary(),
    budgets,
    createCases(fc.tuple(queries, budgetMetrics)),
    async (dataset, budgetRows, cases) => {
      await oracle.loadRows(dataset.rows);
      const table = loadInParts(dataset);
      const budget = await loadBudget(budgetRows);
      for (const [[query, { formula, sql }], request] of cases) {
        const metrics = [{ name: 'Sales', formula: 'sum([size])', target: { datasetId: 'budget', formula } }];
        await checkQuery(table, query, sql, { ...request, metrics, budgets: { budget } }).catch((cause) => {
          throw new Error(`The results differ for ${JSON.stringify({ query, formula, request })}`, { cause });
        });
      }
    },
  );
  return fc.assert(property, RUN_OPTIONS);
}

describe('against DuckDB', TEST_OPTIONS, () => {
  it('computes a formula of named metrics from their rows', () => {
    const property = fc.asyncProperty(
      createDatasetArbitrary(),
      anyMetric,
      anyMetric,
      requests,
      async (dataset, first, second, request) => {
        await oracle.loadRows(dataset.rows);
        const metrics = [
          { name: 'size', formula: first.formula },
          { name: 'Second]', formula: second.formula },
          { name: 'Large', formula: 'where([size], [size] > 0)' },
        ];
        const { totals } = runSummary(
          loadInParts(dataset),
          { metrics: ['[Large]', '[Large] * [second]]]'] },
          { ...request, metrics },
        );
        const rows = `(FROM facts WHERE ${toConditionSql(request.filters)})`;
        const large = first.toSql(`(FROM ${rows} WHERE size > 0)`);
        const [{ values }] = await oracle.queryRows(
          `SELECT [${large}, ${large} * ${second.toSql(rows)}] AS values`,
        );
        expect(totals).toEqual(values.map(matchValue));
      },
    );
    return fc.assert(property, RUN_OPTIONS);
  });

  it('aligns a budget with the groups, subtotals and totals of a summary', () => {
    const dimension = fc.record({
      field: fc.constantFrom('day', 'category', 'segment'),
      grain: OPTIONS.grain,
    });
    return checkBudgets(
      fc.array(dimension, { minLength: 1, maxLength: 2 }),
      async (table, dimensions, sql, request) => {
        const query = { dimensions, metrics: ['[Sales]', 'target([Sales])'], includeSubtotals: true };
        const { groupCount, totals } = runSummary(table, query, request);
        const pages = range(groupCount / 50).map((pageIndex) =>
          runSummary(table, query, { ...request, pageIndex }),
        );
        const rows = pages
          .flatMap((page) => page.rows)
          .map(({ labels, values }) => [JSON.stringify(labels), values]);

        expect(new Map(rows)).toEqual(await queryAlignedGroups(dimensions, sql, request));
        expect(totals).toEqual((await queryAlignedGroups([], sql, request)).get('[]') ?? [null, null]);
        const expectedSubtotals = await queryAlignedGroups(dimensions.slice(0, 1), sql, request);
        for (const { labels, values } of pages.flatMap((page) => page.subtotals)) {
          expect(values).toEqual(expectedSubtotals.get(JSON.stringify(labels)));
        }
      },
    );
  });

  it('gives the groups of a chart their targets', () => {
    const dimensions = fc.record({
      field: fc.constantFrom('day', 'category', 'segment'),
      grain: fc.constantFrom('day', 'month'),
    });
    return checkBudgets(dimensions, async (table, { field, grain }, sql, request) => {
      const result = runWidget(table, { dimension: field, options: { metric: 'Sales', grain } }, request);
      const { isCut, range: days } = result.target;
      const cutFilters = isCut && field !== 'day' ? [filterBetween('day', days.from, days.to)] : [];
      const expected = await queryAlignedGroups([{ field, grain }], sql, {
        ...request,
        filters: [...request.filters, ...cutFilters],
      });
      // A coarser grain may hold rows from before the budget, and its period then has no target.
      if (field === 'day' && result.timeline?.grain !== grain) return;
      for (const { label, target } of result.groups.filter((group) => !group.other && group.label !== null)) {
        expect(target?.value ?? null).toEqual(expected.get(JSON.stringify([label]))?.[1] ?? null);
      }
    });
  });
});
