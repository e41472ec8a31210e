import { writeFile } from 'node:fs/promises';

import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { closeSheet, downloadFile, openShareSheet, runValueAction } from '@test/support/browser/analysis';
import { failQueries, storeGlobalFilters, viewDashboardBeforeLoad } from '@test/support/browser/captions';
import { getButton, getSheet } from '@test/support/browser/controls';
import { applyFilters, openFilterSheet } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { goOffline } from '@test/support/browser/network';
import { getCard } from '@test/support/browser/portal';
import { captureScreen } from '@test/support/browser/screenshots';
import { getTile, openDashboard, scrollToTile } from '@test/support/browser/widgets';

const ORDERS = { fields: ORDER_FIELDS, rows: generateOrders({ rowCount: 3_000 }) };

test('outdated numbers', async ({ page, context, team }) => {
  await storeGlobalFilters(team, team.viewer, [
    { field: 'day', type: 'date', op: 'between', values: ['2026-06-01', '2026-06-20'] },
    { field: 'carrier', type: 'text', op: 'in', values: ['Kestrel'] },
  ]);
  const addToNorth = await viewDashboardBeforeLoad(page, team);
  await failQueries(page);
  await addToNorth(61);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'captions-card-outdated');

  await page.unroute('**/aggregate');
  await goOffline(context);
  await getCard(page, 'Regions').tap();
  await page.getByText('Some widgets show outdated data').waitFor();
  await captureScreen(page, 'captions-tiles-outdated');
});

test('a range that the global one cuts', async ({ page, team }) => {
  const relative = { unit: 'week', count: 13, end: 'previous-period' };
  await storeGlobalFilters(team, team.analyst, [
    { field: 'Order date', type: 'date', op: 'between', values: [], relative },
  ]);
  const widgets = [{ title: 'Revenue by region', dimension: 'Region', measure: 'Amount' }];
  await openDashboard(page, team, { dataset: ORDERS, widgets, user: team.analyst });

  await openFilterSheet(page);
  await getSheet(page)
    .getByRole('radio', { name: /^Last 30 days/ })
    .tap();
  await captureScreen(page, 'captions-range-sheet');
  await applyFilters(page);
  await captureScreen(page, 'captions-range-dashboard');
});

test('exports', async ({ page, team }) => {
  const widgets = [
    {
      type: 'line',
      title: 'Revenue',
      dimension: 'Order date',
      measure: 'Amount',
      options: { splitBy: 'Region' },
    },
    { title: 'By region', dimension: 'Region', measure: 'Amount' },
    { type: 'table', title: 'Orders', options: { columns: ORDER_FIELDS.map(({ name }) => name) } },
  ];
  const { datasetId } = await openDashboard(page, team, { dataset: ORDERS, widgets, user: team.analyst });

  await page.getByRole('checkbox', { name: 'South' }).tap();
  await openShareSheet(page, 'Revenue');
  await captureScreen(page, 'captions-share-hidden-series');
  await closeSheet(page, 'Share');

  await scrollToTile(page, 'By region');
  await runValueAction(getTile(page, 'By region'), /^South: /, 'See rows');
  await getSheet(page, 'Rows').getByRole('table').waitFor();
  await captureScreen(page, 'captions-rows');
  await closeSheet(page, 'Rows');

  await scrollToTile(page, 'Orders');
  await openShareSheet(page, 'Orders');
  const { bytes } = await downloadFile(getButton(page, 'Share image'));
  await writeFile('screenshots/captions-shared-wide-table.png', bytes);
  await page.route('**/aggregate', () => undefined);
  await getButton(page, 'Share Excel').tap();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'captions-export-progress');
  await getButton(page, 'Cancel').tap();
  await page.unroute('**/aggregate');

  await page.goto(`/datasets/${datasetId}`);
  await getButton(page, 'Download all rows').tap();
  await captureScreen(page, 'captions-dataset-download');
});
