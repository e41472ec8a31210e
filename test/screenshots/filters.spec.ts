import { expect } from '@playwright/test';

import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { getSheet } from '@test/support/browser/controls';
import { applyFilters, getFilterBar, openFilterSheet, pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { drag } from '@test/support/browser/touch';
import { createDashboard, createDataset } from '@test/support/content';

async function createRevenueDashboard({ analyst, workspaceId }) {
  const rows = generateOrders({ rowCount: 2_000, lastDate: new Date().toISOString().slice(0, 10) });
  const datasetId = await createDataset(analyst, workspaceId, { fields: ORDER_FIELDS, rows });
  const revenue = {
    datasetId,
    measure: 'Amount',
    aggregation: 'sum',
    options: { format: { style: 'currency', currency: 'USD' } },
  };
  const { dashboardId } = await createDashboard(analyst, workspaceId, {
    title: 'Revenue overview',
    widgets: [
      { ...revenue, type: 'line', dimension: 'Order date' },
      { ...revenue, type: 'bar', dimension: 'Channel' },
      { ...revenue, type: 'kpi', measure: 'Profit' },
      { ...revenue, type: 'table', options: { columns: ['Product', 'Amount'] } },
    ],
  });
  return `/dashboards/${dashboardId}`;
}

async function captureSheet(page, name) {
  await expect(page.getByRole('button', { name: /^Apply ·/ })).toBeVisible();
  await captureScreen(page, `filters-${name}`);
}

test('filter sheet', async ({ page, team }) => {
  await openApp(page, team.analyst, { path: await createRevenueDashboard(team) });
  const sheet = getSheet(page);
  const goBack = () => sheet.getByRole('button', { name: 'Back' }).tap();
  await openFilterSheet(page);
  await captureSheet(page, 'sheet-empty');

  await sheet.getByRole('radio', { name: /^Last 90 days/ }).tap();
  await pickValue(page, 'Online');
  await captureSheet(page, 'sheet');

  await sheet.getByRole('button', { name: 'More date ranges' }).tap();
  await captureSheet(page, 'date-presets');
  await sheet.getByRole('radio', { name: 'Last…' }).tap();
  await captureSheet(page, 'date-last-periods');
  await sheet.getByRole('radio', { name: 'Pick dates' }).tap();
  await captureSheet(page, 'date-custom');
  await goBack();

  await sheet.getByRole('textbox', { name: 'Amount from' }).fill('50');
  await sheet.getByRole('textbox', { name: 'Amount to' }).fill('4');
  await captureScreen(page, 'filters-sheet-invalid');
  await sheet.getByRole('textbox', { name: 'Amount to' }).fill('400');
  await sheet.getByRole('group', { name: 'Profit', exact: true }).scrollIntoViewIfNeeded();
  await captureSheet(page, 'sheet-scrolled');

  await sheet.getByRole('button', { name: 'Clear (3)' }).tap();
  await sheet.getByRole('button', { name: /^Search .* values/ }).tap();
  await sheet.getByRole('textbox', { name: /^Search/ }).fill('tent');
  await sheet.getByRole('button', { name: /^Select all/ }).waitFor();
  await sheet.getByRole('checkbox').first().tap();
  await captureSheet(page, 'value-search');
  await goBack();

  await sheet.getByRole('button', { name: 'Find a field' }).tap();
  await captureSheet(page, 'field-search');
});

test('answers in the filter sheet', async ({ page, team }) => {
  await openApp(page, team.viewer, { path: await createRevenueDashboard(team) });
  const sheet = getSheet(page);
  const keptValues = sheet.getByRole('group', { name: /rows?, Amount/ });
  const chooseOption = (name) => sheet.getByRole('radio', { name, exact: true }).tap();
  await openFilterSheet(page);
  await pickValue(page, 'Online');
  await drag(sheet.getByRole('img', { name: /^Amount by/ }), { x: 90, position: { x: 0.6, y: 0.5 } });
  await captureSheet(page, 'timeline');
  await sheet.getByRole('button', { name: /^Zoom in/ }).tap();
  await expect(sheet.getByRole('img', { name: /^Amount by (week|day)/ })).toBeVisible();
  await captureSheet(page, 'timeline-zoomed');

  await sheet.getByRole('button', { name: 'Product: all ways to filter' }).tap();
  await chooseOption('Contains');
  await sheet.getByRole('textbox', { name: 'Product contains' }).fill('TENT');
  await expect(keptValues.last()).toContainText(/tent/i);
  await captureSheet(page, 'contains');
  const labels = await keptValues.evaluateAll((rows) => rows.map((row) => row.firstChild.textContent));

  await chooseOption('List');
  await captureSheet(page, 'list-empty');
  await sheet
    .getByRole('textbox', { name: 'List of Product' })
    .fill([...labels, 'Canoe 4', 'Sled'].join('\n').toLowerCase());
  await expect(sheet.getByText('Not found (2): canoe 4, sled')).toBeVisible();
  await captureSheet(page, 'list');

  await chooseOption('By metric');
  await expect(sheet.getByText('Keeps 10 values')).toBeVisible();
  await captureSheet(page, 'metric-top');
  await chooseOption('Inactive');
  await expect(sheet.getByText(/^Keeps/)).toBeVisible();
  await captureSheet(page, 'metric-inactive');
  await chooseOption('Top');
  await applyFilters(page);

  await openFilterSheet(page);
  await expect(sheet.getByRole('group', { name: 'Recent filters' })).toBeVisible();
  await captureSheet(page, 'recent');
  await sheet.getByRole('group', { name: 'Product', exact: true }).scrollIntoViewIfNeeded();
  await sheet.getByRole('button', { name: /^Shown beside each value/ }).tap();
  await captureScreen(page, 'filters-metric-choice');
});

test('bookmarks', async ({ page, team, context }) => {
  await openApp(page, team.viewer, { path: await createRevenueDashboard(team) });
  await page.getByRole('slider').first().waitFor();
  await captureScreen(page, 'filters-dashboard-unfiltered');
  await openFilterSheet(page);
  await getSheet(page)
    .getByRole('radio', { name: /^Last month/ })
    .tap();
  await pickValue(page, 'Online');
  await applyFilters(page);
  await captureScreen(page, 'filters-dashboard-bar');

  await getFilterBar(page).getByRole('button', { name: 'Bookmarks' }).tap();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await captureScreen(page, 'bookmarks-empty');
  await page.getByRole('textbox', { name: 'Add current view' }).fill('Online last month');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: /^Online last month/ })).toBeVisible();
  await captureScreen(page, 'bookmarks');

  await context.setOffline(true);
  await expect(page.getByText(/bookmarks needs a connection/)).toBeVisible();
  await captureScreen(page, 'bookmarks-offline');
  await getSheet(page).getByRole('button', { name: 'Close' }).tap();
  await openFilterSheet(page);
  await pickValue(page, 'Store');
  await expect(page.getByText(/^This needs a connection/)).toBeVisible();
  await captureScreen(page, 'filters-sheet-offline');
});

test('global filter', async ({ page, team }) => {
  const dashboardPath = await createRevenueDashboard(team);
  const datasetId = await createDataset(team.analyst, team.workspaceId, { name: 'Stock' });
  await createDashboard(team.analyst, team.workspaceId, {
    title: 'Stock on hand',
    widgets: [{ type: 'bar', datasetId, dimension: 'region', measure: 'amount', aggregation: 'sum' }],
  });
  await openApp(page, team.viewer);

  await page.getByRole('button', { name: /^Period: / }).tap();
  await captureScreen(page, 'filters-global-dates');
  await page.getByRole('radio', { name: /^Last 90 days/ }).tap();

  await page.getByRole('button', { name: 'Add global filter' }).tap();
  await pickValue(page, 'Online');
  await captureSheet(page, 'global-sheet');
  await applyFilters(page);
  await page.getByRole('button', { name: 'filter not applied' }).tap();
  await captureScreen(page, 'filters-not-applied');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Channel: Online', exact: true }).tap();
  await expect(page.getByRole('checkbox', { name: /^Store/ })).toBeVisible();
  await captureScreen(page, 'filters-global-values');

  await page.goto(dashboardPath);
  await openFilterSheet(page);
  await captureSheet(page, 'sheet-with-global');
});
