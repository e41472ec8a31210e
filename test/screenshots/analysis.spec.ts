import { writeFile } from 'node:fs/promises';

import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { closeSheet, downloadFile, openShareSheet, runValueAction } from '@test/support/browser/analysis';
import { getButton, getSheet } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, openDashboard, scrollToTile } from '@test/support/browser/widgets';
import { createDataset } from '@test/support/content';

const DOLLARS = { style: 'currency', currency: 'USD' };
const SPIKE_WEEK = [
  { field: 'Order date', type: 'date', op: 'between', values: ['2026-11-23', '2026-11-29'] },
];
const ORDERS = {
  fields: ORDER_FIELDS,
  rows: generateOrders({ rowCount: 12_000 }).filter((order) => order['Order date'] >= '2026-09-28'),
};

function createWidget(type, title, overrides) {
  return { type, title, dimension: null, measure: 'Amount', options: { format: DOLLARS }, ...overrides };
}

async function captureSheet(page, name) {
  await expect(page.getByRole('dialog').locator('[aria-busy=true], [role=progressbar]')).toHaveCount(0);
  await captureScreen(page, `analysis-${name}`);
}

test('what changed, rows and breakdown', async ({ page, context, team }) => {
  const onTime = { measure: 'On time', aggregation: 'avg', options: { format: { style: 'percent' } } };
  const widgets = [
    createWidget('kpi', 'Revenue', { localFilters: SPIKE_WEEK }),
    createWidget('kpi', 'On time', { localFilters: SPIKE_WEEK, ...onTime }),
    createWidget('kpi', 'Median order', { localFilters: SPIKE_WEEK, aggregation: 'median' }),
    createWidget('bar', 'Revenue by region', { dimension: 'Region' }),
  ];
  await openDashboard(page, team, { dataset: ORDERS, widgets, user: team.analyst });

  for (const [title, name] of [
    ['On time', 'change-rate'],
    ['Median order', 'change-median'],
  ]) {
    await runValueAction(getTile(page, title), new RegExp(`^${title}: `), 'What changed?');
    await getSheet(page, 'What changed?').getByRole('radio').first().waitFor();
    await captureSheet(page, name);
    await closeSheet(page, 'What changed?');
  }

  await runValueAction(getTile(page, 'Revenue'), /^Revenue: /, 'What changed?');
  await getSheet(page, 'What changed?').getByRole('radio').first().waitFor();
  await captureSheet(page, 'change');
  await getButton(getSheet(page, 'What changed?'), 'See rows').tap();
  await page.getByRole('table').waitFor();
  await captureSheet(page, 'rows');
  await closeSheet(page, 'Rows');
  await closeSheet(page, 'What changed?');

  const sheet = getSheet(page, 'Break down by');
  await runValueAction(getTile(page, 'Revenue by region'), /^South: /, 'Break down by');
  await sheet.getByRole('radio', { name: 'Category' }).tap();
  await captureSheet(page, 'breakdown');
  await getButton(sheet, /^Outdoor: /).tap();
  await captureScreen(page, 'analysis-breakdown-tooltip');
  await getButton(page.getByRole('tooltip'), 'See rows').tap();
  await closeSheet(page, 'Rows');
  await sheet.getByRole('radio', { name: 'Order date' }).tap();
  await captureSheet(page, 'breakdown-dates');
  await context.setOffline(true);
  await sheet.getByRole('radio', { name: 'Carrier' }).tap();
  await captureSheet(page, 'breakdown-offline');
});

test('sharing', async ({ page, team }) => {
  const online = [{ field: 'Channel', op: 'in', values: ['Online'] }];
  const widgets = [
    createWidget('line', 'Revenue by week', { dimension: 'Order date', localFilters: online }),
    createWidget('bar', 'Revenue by region', { dimension: 'Region', localFilters: SPIKE_WEEK }),
    createWidget('table', 'Orders', {
      options: { columns: ['Product', 'Region', 'Amount', 'Order date', 'Channel'] },
    }),
  ];
  await openDashboard(page, team, { dataset: ORDERS, widgets: [createWidget('kpi', 'Revenue'), ...widgets] });

  await runValueAction(getTile(page, 'Revenue'), /^Revenue: /, 'Share');
  await captureSheet(page, 'share-kpi');
  await closeSheet(page, 'Share');

  for (const { type, title } of widgets) {
    await scrollToTile(page, title);
    await openShareSheet(page, title);
    await captureSheet(page, `share-${type}`);
    const { bytes } = await downloadFile(getButton(page, 'Share image'));
    await writeFile(`screenshots/analysis-shared-${type}.png`, bytes);
    await closeSheet(page, 'Share');
  }
});

test('calculated fields', async ({ page, team }) => {
  const datasetId = await createDataset(team.analyst, team.workspaceId, {
    ...ORDERS,
    rows: ORDERS.rows.slice(0, 50),
  });
  await team.analyst.call('saveCalculatedField', { datasetId, name: 'Cost', formula: '[Amount] - [Profit]' });
  await team.analyst.call('saveCalculatedField', {
    datasetId,
    name: 'Order size',
    formula: 'if([Amount] > 100, "Large", "Small")',
  });
  await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });
  const sheet = getSheet(page, 'New calculated field');

  await getButton(page, 'Add calculated field').evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'analysis-fields');
  await getButton(page, 'Add calculated field').tap();
  await captureSheet(page, 'formula-empty');
  await sheet.getByLabel('Name').fill('Margin');
  await sheet.getByLabel('Formula').fill('round([Profit] / [Amout], 2)');
  await sheet.getByTestId('formula-mistake').waitFor();
  await captureSheet(page, 'formula-mistake');
  await sheet.getByLabel('Formula').fill('round([Profit] / [Amount], 2)');
  await sheet.getByRole('table').waitFor();
  await captureSheet(page, 'formula');
});
