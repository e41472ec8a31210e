// Waterfalls, cohorts and bins need more rows and groups than the generated datasets have.
import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { range, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createOracle, toConditionSql, toPeriodSql } from '../support/duckdb-oracle';
import { createTable, filterBetween, filterIn, runWidget } from '../support/run-widget';

const random = randomLcg(7);
/** Two years of orders. `category` is the customer. */
const ROWS = range(7_300)
  .map((index) => ({
    category: index % 97 === 0 ? null : `c${Math.floor((random() * index) / 8)}`,
    segment: index % 31 === 0 ? null : `s${Math.floor(random() * 12)}`,
    day: formatIsoDate(parseIsoDate('2024-01-02') + Math.floor(index / 10)),
    amount: Math.round(random() * 400 - 80),
    size: Math.ceil(random() * 9),
  }))
  .map(Object.values);
const ORDERS = createTable(
  { category: 'text', segment: 'text', day: 'date', amount: 'number', size: 'number' },
  ROWS,
);
const FILTER_CASES = [
  ['no filter', []],
  ['a text filter', [filterIn('segment', 's1', 's2', 's3')]],
  ['a date range', [filterBetween('day', '2025-04-01', '2025-09-30')]],
];

let oracle;
beforeAll(async () => {
  oracle = await createOracle();
  await oracle.loadRows(ROWS);
}, 60_000);
afterAll(() => oracle.close());

describe.each(FILTER_CASES)('against DuckDB, under %s', (_name, filters) => {
  it.each(['previous-period', 'previous-year'])(
    'a waterfall from the %s has the same steps',
    async (base) => {
      const widget = { type: 'waterfall', dimension: 'segment', options: { base, topCount: 20 } };
      const { steps, comparison } = runWidget(ORDERS, widget, { filters });
      const toSumSql = ({ from, to }) => `sum(if(day BETWEEN '${from}' AND '${to}', amount, 0))::DOUBLE`;

      expect(steps).toMatchObject(
        await oracle.queryRows(`
        SELECT segment AS label, ${toSumSql(comparison.previous)} AS base, ${toSumSql(comparison.current)} AS current
        FROM facts WHERE ${toConditionSql(filters.filter(({ field }) => field !== 'day'))}
        GROUP BY segment ORDER BY base - current`),
      );
    },
  );

  it.each(['week', 'month', 'quarter'])('cohorts by %s have the same counts', async (grain) => {
    const calendar = { weekStart: 'sunday', fiscalYearStartMonth: 2 };
    const widget = { type: 'retention', dimension: 'day', options: { customerField: 'category', grain } };
    const { cohorts } = runWidget(ORDERS, widget, { filters, ...calendar });
    const cells = cohorts.flatMap(({ label, counts }, index) =>
      counts.map((customerCount, offset) => ({
        cohort: label,
        period: cohorts[index + offset].label,
        customerCount,
      })),
    );

    expect(cells.filter(({ customerCount }) => customerCount > 0)).toEqual(
      await oracle.queryRows(`
        WITH active AS (SELECT DISTINCT category, ${toPeriodSql(grain, calendar)} AS period FROM facts WHERE ${toConditionSql(filters)}),
          members(category, cohort) AS (SELECT category, min(${toPeriodSql(grain, calendar)}) FROM facts GROUP BY category INTERSECT FROM active)
        SELECT cohort::VARCHAR AS cohort, period::VARCHAR AS period, count(*)::INTEGER AS customerCount
        FROM members JOIN active USING (category) WHERE cohort >= '${cohorts[0].label}' GROUP BY ALL ORDER BY ALL`),
    );
  });

  it('the bins of a scatter hold the same groups', async () => {
    const measures = ['amount', 'size'].map((field) => ({ measure: { field, aggregation: 'sum' } }));
    const { bins, points, outlierCount } = runWidget(
      ORDERS,
      { type: 'scatter', dimension: 'category', options: { measures } },
      { filters },
    );
    const outlierLabels = points.slice(0, outlierCount).map(({ label }) => label);
    const groups = await oracle.queryRows(`
      SELECT category AS label, sum(size)::DOUBLE AS x, sum(amount)::DOUBLE AS y
      FROM facts WHERE ${toConditionSql(filters)} GROUP BY category`);
    const isInBin = ({ label, x, y }, bin) =>
      !outlierLabels.includes(label) && x >= bin.x[0] && x < bin.x[1] && y >= bin.y[0] && y < bin.y[1];

    expect(bins).not.toHaveLength(0);
    expect(bins.map(({ groupCount }) => groupCount)).toEqual(
      bins.map((bin) => groups.filter((group) => isInBin(group, bin)).length),
    );
    expect(bins.map(({ labels }) => new Set(labels))).toEqual(
      bins.map((bin) => new Set(groups.filter((group) => isInBin(group, bin)).map(({ label }) => label))),
    );
    expect(sum(bins, ({ groupCount }) => groupCount) + points.length).toBe(groups.length);
  });
});
