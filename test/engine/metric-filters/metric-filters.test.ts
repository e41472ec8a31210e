import { filterListSchema, rowFilterListSchema } from '@core/queries/filters';
import { pinFilters, restoreFilters } from '@core/queries/pinned-filters';
import { createScanCache } from '@server/engine/memoize';
import { executeQuery } from '@server/queries/execute-query';
import { describe, expect, it } from 'vitest';

import { createFilterSource } from '../support/filter-source';
import { createTable, filterBetween, filterIn } from '../support/run-widget';

const ORDERS = createTable(
  { customer: 'text', region: 'text', day: 'date', amount: 'number', cost: 'number' },
  [
    ['Ada', 'North', '2026-12-30', 50, 1],
    ['Ada', 'South', '2026-01-10', 10, 1],
    ['Ben', 'South', '2026-10-03', 40, 2],
    ['Cy', 'South', '2026-10-02', 30, 9],
    ['Straße Café', 'North', '2026-02-01', 5, 3],
    [null, 'North', '2026-02-01', 900, 0],
  ],
);
const AMOUNT = { measure: { field: 'amount', aggregation: 'sum' } };
const AMOUNT_KPI = { type: 'kpi', measure: 'amount', aggregation: 'sum' };

function filterCustomers(kind, value, metric = AMOUNT) {
  return { field: 'customer', op: 'metric', values: [], condition: { kind, value, metric } };
}

function queryCustomers(filters, { ownFilters = [], table = ORDERS, ...options } = {}) {
  const query = {
    shape: 'summary',
    dimensions: [{ field: 'customer' }],
    metrics: ['count()'],
    order: { by: 'dimension', index: 0, direction: 'asc' },
    filters: ownFilters,
    pageIndex: 0,
  };
  const source = createFilterSource(table, options);
  return executeQuery(query, source, filterListSchema.parse(filters), { scans: createScanCache() });
}

async function listCustomers(filters, options) {
  return (await queryCustomers(filters, options)).rows.map(({ labels }) => labels[0]);
}

describe('contains', () => {
  it.each([
    [['aD'], ['Ada']],
    [['STRASSE'], ['Straße Café']],
    [['cafe'], []],
    [['ab'], []],
    [['.'], []],
    [
      ['en', 'y'],
      ['Ben', 'Cy'],
    ],
  ])('%j keeps %j', async (values, expected) => {
    expect(await listCustomers([{ field: 'customer', op: 'contains', values }])).toEqual(expected);
  });

  it('keeps blanks when it excludes', async () => {
    const filter = { field: 'customer', op: 'contains', values: ['a'], exclude: true };
    expect(await listCustomers([filter])).toEqual(['Ben', 'Cy', null]);
  });

  it.each(['amount', 'day'])('is not applied to the field %s', async (field) => {
    const { notApplied } = await queryCustomers([{ field, op: 'contains', values: ['2026-02-01'] }]);
    expect(notApplied).toEqual([field]);
  });
});

describe('the schema', () => {
  it.each([
    { field: 'customer', op: 'contains', values: [] },
    { field: 'customer', op: 'contains', values: [''] },
    { field: 'customer', op: 'contains', values: [null] },
    { field: 'customer', op: 'metric', values: [] },
    { ...filterCustomers('top', 1), op: 'in' },
    filterCustomers('top', 0),
    filterCustomers('inactive', 1.5),
    filterCustomers('top', 1, { measure: 'sum([cost])' }),
  ])('refuses %j', (filter) => {
    expect(filterListSchema.safeParse([filter]).success).toBe(false);
  });

  it('of row rules refuses a metric filter', () => {
    expect(rowFilterListSchema.safeParse([filterCustomers('top', 1)]).success).toBe(false);
  });
});

describe('a metric filter', () => {
  it.each([
    ['top', 2, ['Ada', 'Ben']],
    ['bottom', 1, ['Straße Café']],
    ['above', 40, ['Ada']],
    ['below', 40, ['Cy', 'Straße Café']],
    ['inactive', 90, ['Cy', 'Straße Café']],
  ])('%s %i keeps %j', async (kind, value, expected) => {
    expect(await listCustomers([filterCustomers(kind, value)])).toEqual(expected);
  });

  it('comes after the row filters, wherever it is in the list', async () => {
    expect(await listCustomers([filterCustomers('top', 1), filterIn('region', 'South')])).toEqual(['Ben']);
  });

  it('comes before a drill-down', async () => {
    const drill = { ...filterIn('region', 'South'), scope: 'drill' };
    expect(await listCustomers([filterCustomers('top', 1), drill])).toEqual(['Ada']);
  });

  it("of a caller picks the same values whatever a widget's own filters", async () => {
    const ownFilters = [filterIn('region', 'South')];
    expect(await listCustomers([filterCustomers('top', 1)], { ownFilters })).toEqual(['Ada']);
  });

  it("of a widget comes after the widget's other filters", async () => {
    const ownFilters = [filterCustomers('top', 1), filterIn('region', 'South')];
    expect(await listCustomers([], { ownFilters })).toEqual(['Ben']);
  });

  it('does not see another metric filter', async () => {
    expect(await listCustomers([filterCustomers('below', 50), filterCustomers('top', 2)])).toEqual(['Ben']);
  });

  it('looks for recent rows outside the date filter', async () => {
    const firstHalf = filterBetween('day', '2026-01-01', '2026-06-30');
    expect(await listCustomers([firstHalf, filterCustomers('inactive', 90)])).toEqual(['Straße Café']);
  });

  it("applies the values of its metric's dataset to another one", async () => {
    const table = createTable({ Customer: 'text' }, [['Ada'], ['Cy'], ['Di']]);
    const filter = filterCustomers('top', 2, { ...AMOUNT, datasetId: 'orders' });
    const options = { table, datasetId: 'tickets', siblings: { orders: createFilterSource(ORDERS) } };
    expect(await listCustomers([filter], options)).toEqual(['Ada']);
  });

  it('is reported as applied without the values that met it', async () => {
    const filter = filterCustomers('top', 2);
    expect((await queryCustomers([filter])).applied).toEqual([{ ...filter, type: 'text' }]);
  });

  it('of a widget fails the query if its measure is gone', async () => {
    const ownFilters = [filterCustomers('top', 1, { measure: { metric: 'Margin' } })];
    await expect(queryCustomers([], { ownFilters })).rejects.toMatchObject({
      reason: 'localFilterNotApplicable',
    });
  });

  it('in a bookmark follows its measure through two renames', async () => {
    const renameCost = (name) => new Map([['orders', [{ id: 'spend', name }]]]);
    const metric = { measure: { field: 'outlay', aggregation: 'sum' }, datasetId: 'orders' };
    const stored = pinFilters([filterCustomers('top', 1, metric)], renameCost('outlay'));

    const restored = restoreFilters(stored, renameCost('cost'), ['orders']);

    expect(restored[0].condition.metric.measure.field).toBe('cost');
    expect(await listCustomers(restored, { renames: renameCost('cost').get('orders') })).toEqual(['Cy']);
  });
});

describe("a viewer's metric filter", () => {
  const viewer = { openNames: ['customer', 'day'], widgets: [AMOUNT_KPI] };
  const southKpi = { ...AMOUNT_KPI, localFilters: [filterIn('region', 'South')] };

  it('uses the metric of a published widget, although its field is closed', async () => {
    expect(await listCustomers([filterCustomers('top', 1)], viewer)).toEqual(['Ada']);
  });

  it("reads the rows of that widget's own filters", async () => {
    const filter = filterCustomers('top', 1, { ...AMOUNT, filters: southKpi.localFilters });
    expect(await listCustomers([filter], { ...viewer, widgets: [southKpi] })).toEqual(['Ben']);
  });

  it.each([
    ['another field', { measure: { field: 'cost', aggregation: 'sum' } }, viewer],
    ['another aggregation', { measure: { field: 'amount', aggregation: 'max' } }, viewer],
    [
      'another field in its ids',
      { ...AMOUNT, ids: { measure: { field: 'cost', aggregation: 'sum' } } },
      viewer,
    ],
    ['filters of their own', { ...AMOUNT, filters: [filterBetween('cost', 5, null)] }, viewer],
    ['more rows than the widget reads', AMOUNT, { ...viewer, widgets: [southKpi] }],
    ['a closed field to group by', AMOUNT, { ...viewer, openNames: ['day'] }],
  ])('is not applied with %s', async (_case, metric, options) => {
    const { notApplied } = await queryCustomers([filterCustomers('top', 1, metric)], options);
    expect(notApplied).toEqual(['customer']);
  });

  it('on recent rows is not applied if the main date is closed', async () => {
    const options = { ...viewer, openNames: ['customer'] };
    expect((await queryCustomers([filterCustomers('inactive', 90)], options)).notApplied).toEqual([
      'customer',
    ]);
  });
});
