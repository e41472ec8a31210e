import { hasQuery } from '@core/widgets/widgets';
import { addProductLookup } from '@dev/sample/catalog';
import { bindDataset, ORDER_DASHBOARDS, STOCK_DASHBOARD, SUPPLIER_DASHBOARD } from '@dev/sample/dashboards';
import { createOrderMetrics } from '@dev/sample/metrics';
import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { OUTLOOK_DASHBOARD } from '@dev/sample/outlook';
import { generateStock, STOCK_FIELDS } from '@dev/sample/stock';
import { publishWebShop } from '@dev/sample/web-shop';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { expect, test } from 'vitest';

const HISTORY = { rowCount: 500, lastDate: '2026-12-31' };
const ORDERS = { fields: ORDER_FIELDS, rows: generateOrders(HISTORY) };
const STOCK = { fields: STOCK_FIELDS, rows: generateStock() };

test.each([
  ...[...ORDER_DASHBOARDS, OUTLOOK_DASHBOARD].map((dashboard) => ({ dashboard, dataset: ORDERS })),
  { dashboard: SUPPLIER_DASHBOARD, dataset: ORDERS, addLookup: addProductLookup },
  { dashboard: STOCK_DASHBOARD, dataset: STOCK },
])(
  'every widget of the sample dashboard $dashboard.title has a result',
  async ({ dashboard, dataset, addLookup }) => {
    const { workspaceId, analyst, viewer } = await createTeam();
    const datasetId = await createDataset(analyst, workspaceId, dataset);
    if (dataset === ORDERS) await createOrderMetrics(analyst, { workspaceId, datasetId }, HISTORY);
    await addLookup?.(analyst, workspaceId, datasetId);
    const { widgetIds } = await createDashboard(analyst, workspaceId, bindDataset(dashboard, datasetId));

    const { results } = await viewer.call('aggregate', {
      requests: widgetIds
        .filter((_id, index) => hasQuery(dashboard.widgets[index]))
        .map((widgetId) => ({ widgetId })),
    });

    expect(results).toHaveLength(dashboard.widgets.filter(hasQuery).length);
    expect(results.filter((result) => 'error' in result)).toEqual([]);
  },
);

test('every widget of the sample dashboard Web shop has a result', async () => {
  const { workspaceId, analyst, viewer } = await createTeam();
  const { widgetIds } = await publishWebShop(analyst, workspaceId, HISTORY.lastDate);

  const { results } = await viewer.call('aggregate', {
    requests: widgetIds.map((widgetId) => ({ widgetId })),
  });

  expect(results.filter((result) => 'error' in result)).toEqual([]);
});
