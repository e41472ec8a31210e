import { describe, expect, it } from 'vitest';

import { createTable, filterBetween, filterIn } from '../support/run-widget';
import { createFacetDataset, runFacets, runValues } from './run-facets';

const ORDERS = createTable({ store: 'text', day: 'date', amount: 'number', cost: 'number' }, [
  ['Store 10', '2024-03-01', 50, 1],
  ['Store 2', '2024-03-02', 5, 7],
  ['Store 2', '2024-03-02', 10, 7],
  ['Store 3', '2024-03-03', -4, 2],
  ['Store 1', '2024-03-03', null, 2],
]);
const AMOUNT_KPI = { type: 'kpi', measure: 'amount', aggregation: 'sum' };
const COST_KPI = { ...AMOUNT_KPI, measure: 'cost' };
const COST = { measure: { field: 'cost', aggregation: 'sum' }, datasetId: 'orders' };
const orders = createFacetDataset(ORDERS, { widgets: [AMOUNT_KPI, AMOUNT_KPI, COST_KPI] });

const listValues = ({ values }) => values.map(({ value }) => value);
const listMeasureFields = ({ metrics }) => metrics.map(({ reference }) => reference.measure.field);

describe('the metrics of a dashboard', () => {
  it('are those of its widgets, each once', async () => {
    expect(listMeasureFields(await runFacets([orders], { metric: 'rows' }))).toEqual(['amount', 'cost']);
  });

  it('lead with one that has no dates of its own', async () => {
    const widgets = [{ ...AMOUNT_KPI, localFilters: [filterBetween('day', '2024-03-02', null)] }, COST_KPI];
    const { metric } = await runFacets([createFacetDataset(ORDERS, { widgets })], { metric: 'lead' });
    expect(metric).toMatchObject({ reference: COST, total: 19 });
  });

  it('leave out that of a widget whose measure is gone', async () => {
    const dataset = createFacetDataset(ORDERS, { widgets: [{ ...AMOUNT_KPI, measure: 'gone' }, COST_KPI] });
    expect(listMeasureFields(await runFacets([dataset], { metric: 'lead' }))).toEqual(['cost']);
  });

  it('are not computed for the portal', async () => {
    const result = await runFacets([orders], { source: { workspaceId: 'sales' }, metric: COST });
    expect([result.metrics, result.metric]).toEqual([[], undefined]);
  });

  it('are the only ones that a viewer gets', async () => {
    const dataset = createFacetDataset(ORDERS, {
      widgets: [AMOUNT_KPI],
      grants: [{ fieldNames: ['store'] }],
    });
    expect(await runFacets([dataset], { metric: COST })).toEqual(
      await runFacets([dataset], { metric: 'rows' }),
    );
  });
});

it.each([
  ['largest', ['Store 10', 'Store 2', 'Store 3', 'Store 1']],
  ['smallest', ['Store 3', 'Store 2', 'Store 10', 'Store 1']],
  ['name', ['Store 1', 'Store 2', 'Store 3', 'Store 10']],
])('orders values by %s', async (order, expected) => {
  expect(listValues(await runValues([orders], { field: 'store', metric: 'lead', order }))).toEqual(expected);
});

describe('the base of a preview', () => {
  const laterDays = filterBetween('day', '2024-03-02', null);
  const selections = [laterDays, filterIn('store', 'Store 2')];

  it('is the metric within the selected dates', async () => {
    const { metric } = await runFacets([orders], { metric: COST, selections });
    expect(metric).toMatchObject({ total: 14, baseTotal: 18 });
  });

  it.each([
    ['only dates are selected', { metric: COST, selections: [laterDays] }],
    ['the metric is an average', { metric: { measure: { field: 'cost', aggregation: 'avg' } }, selections }],
  ])('is absent if %s', async (_name, request) => {
    expect((await runFacets([orders], request)).metric.baseTotal).toBeUndefined();
  });
});

it("stamps the counts with the version of a metric selection's other dataset", async () => {
  const returns = createFacetDataset(ORDERS, { stamp: { datasetId: 'returns', datasetVersion: 7 } });
  const condition = { kind: 'top', value: 1, metric: { ...COST, datasetId: 'returns' } };
  const { datasets } = await runFacets([createFacetDataset(ORDERS, { siblings: { returns } })], {
    selections: [{ field: 'store', op: 'metric', values: [], condition }],
  });
  expect(datasets[0].lookupVersions).toEqual({ returns: 7 });
});

it('lists the values that a metric selection keeps', async () => {
  const selections = [
    { field: 'store', op: 'metric', values: [], condition: { kind: 'top', value: 1, metric: COST } },
  ];
  expect(listValues(await runValues([orders], { field: 'store', selections, onlySelected: true }))).toEqual([
    'Store 2',
  ]);
});

describe('beside a dataset without the metric', () => {
  const stock = createFacetDataset(createTable({ store: 'text', shelf: 'text' }, [['Store 9', 'A']]), {
    datasetId: 'stock',
  });

  it('a field of that dataset alone has only counts', async () => {
    const { facets } = await runFacets([orders, stock], { metric: 'lead' });
    expect(facets.shelf.values).toEqual([{ value: 'A', count: 1 }]);
  });

  it('a value of that dataset alone has no metric', async () => {
    const { facets } = await runFacets([orders, stock], { metric: 'lead' });
    expect(facets.store.values.at(-1)).toEqual({ value: 'Store 9', count: 1, metricValue: null });
  });

  it('the preview names the filter that it ignores', async () => {
    const { metric } = await runFacets([orders, stock], {
      metric: 'lead',
      selections: [filterIn('shelf', 'A')],
    });
    expect(metric).toMatchObject({ total: 61, notApplied: ['shelf'] });
  });
});
