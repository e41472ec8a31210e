import { createDashboard, createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { expect, test } from 'vitest';

test("an answer carries the version of a metric filter's other dataset", async () => {
  const { analyst, workspaceId } = await createTeam();
  const ordersId = await createDataset(analyst, workspaceId, SMALL_ORDERS);
  const returnsId = await createDataset(analyst, workspaceId, { ...SMALL_ORDERS, name: 'Returns' });
  const { widgetIds } = await createDashboard(analyst, workspaceId, {
    widgets: [ordersId, returnsId].map((datasetId) => ({
      type: 'kpi',
      datasetId,
      measure: 'amount',
      aggregation: 'sum',
    })),
  });
  const metric = { datasetId: returnsId, measure: { field: 'amount', aggregation: 'sum' } };
  const filters = [
    { field: 'region', op: 'metric', values: [], condition: { kind: 'top', value: 1, metric } },
  ];

  const orders = await analyst.call('aggregate', { widgetId: widgetIds[0], filters });
  const returns = await analyst.call('aggregate', { widgetId: widgetIds[1] });
  expect(orders.lookupVersions).toEqual({ [returnsId]: returns.datasetVersion });
});
