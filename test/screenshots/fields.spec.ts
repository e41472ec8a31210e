import { expect } from '@playwright/test';
import { getButton, getSheet } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { range } from 'd3-array';

const toFields = (types) => Object.entries(types).map(([name, type]) => ({ name, type }));
const STAGES = ['Quoted', 'Ordered', 'Shipped', 'Invoiced', 'Paid'];

const ORDERS = {
  fields: toFields({ Stage: 'text', Amount: 'number', Due: 'text', 'Product ID': 'number' }),
  rows: range(240).map((index) => [
    STAGES[index % STAGES.length],
    40 + ((index * 37) % 400),
    index % 40 === 0 ? ['on request', 'tbc'][(index % 3) % 2] : `0${(index % 9) + 1}/11/2026`,
    1001 + (index % 23),
  ]),
};
const PRODUCTS = {
  name: 'Products',
  fields: toFields({ 'Product ID': 'number', Product: 'text', Category: 'text', 'List price': 'number' }),
  rows: range(20).map((index) => [
    1001 + index,
    `Tent ${index + 1}`,
    index % 2 ? 'Outdoor' : 'Family',
    99 + index,
  ]),
};

test.beforeEach(async ({ page, team: { analyst, viewer, workspaceId } }) => {
  const datasetId = await createDataset(analyst, workspaceId, ORDERS);
  await createDataset(analyst, workspaceId, PRODUCTS);
  await analyst.call('saveCalculatedField', { datasetId, name: 'Gross', formula: '[Amount] * 1.2' });
  const widgets = [
    createWidgetDefinition(datasetId, { type: 'kpi', title: 'Revenue', dimension: null, measure: 'Amount' }),
    createWidgetDefinition(datasetId, { dimension: 'Stage', measure: 'Amount' }),
  ];
  const { widgetIds } = await createDashboard(analyst, workspaceId, { widgets });
  const alert = { source: { widgetId: widgetIds[0] }, condition: { kind: 'below', threshold: 50_000 } };
  for (const user of [analyst, viewer])
    await user.call('saveAlert', {
      ...alert,
      workspaceId,
      alertId: user.userId,
      language: 'en',
      locale: 'en-US',
    });
  await openApp(page, analyst, { path: `/datasets/${datasetId}` });
});

test('field changes', { tag: '@datasets' }, async ({ page }) => {
  await getButton(page, /^Stage/).tap();
  await getButton(page, /^Order of values/).tap();
  for (const stage of STAGES.slice(0, 3))
    await getSheet(page, 'Order of values').getByRole('button', { name: stage }).tap();
  await captureScreen(page, 'fields-order');
  await getButton(page, 'Done').tap();
  await captureScreen(page, 'fields-settings');
  await getButton(page, 'Save').tap();
  await expect(getSheet(page, 'Stage')).toBeHidden();

  await getButton(page, /^Amount/).tap();
  await captureScreen(page, 'fields-format');
  await getButton(page, 'Delete').tap();
  await page.getByText('Amount by Stage').waitFor();
  await captureScreen(page, 'fields-delete');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Close').tap();

  await getButton(page, /^Due/).tap();
  await page.getByRole('button', { name: 'Type: ' }).tap();
  await page.getByRole('radio', { name: /^Date/ }).first().tap();
  await getButton(page, 'Save').tap();
  await page.getByRole('alertdialog').getByRole('radio').first().tap();
  await captureScreen(page, 'fields-retype');
  await getButton(page, 'Change type').tap();
  await expect(page.getByText('Main date: Due')).toBeVisible();
});

test('lookups', { tag: '@datasets' }, async ({ page }) => {
  await getButton(page, 'Add fields from a dataset').tap();
  await page.getByRole('radio', { name: 'Products' }).tap();
  await page.getByText('rows matched').waitFor();
  await captureScreen(page, 'lookups-new');
  await getButton(page, /^See \d+ unmatched/).tap();
  await captureScreen(page, 'lookups-unmatched');
  await getButton(page, /^1021/).tap();
  await getSheet(page, 'Product ID: 1021').getByText('1–10 of 10').waitFor();
  await captureScreen(page, 'lookups-rows');
  for (const name of ['Product ID: 1021', 'Unmatched rows'])
    await getButton(getSheet(page, name), 'Close').tap();
  await getButton(page, 'Add 3 fields').tap();
  await page.getByText('30 unmatched', { exact: true }).waitFor();
  await getButton(page, 'Add fields from a dataset').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lookups-card');
});

test('import with changed columns', { tag: '@datasets' }, async ({ page }) => {
  await getButton(page, 'Import a file').tap();
  const lines = range(12).map((index) => `Quoted,${900 + index},tbc,${1001 + index},Ada Okafor`);
  await chooseFile(page, createCsvFile('week-1.csv', ['Stage,Net sales,Due,Product ID,Sales rep', ...lines]));
  await page.getByText('Add “Sales rep” as a field').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fields-import');
  await getButton(page, /^“Net sales”/).tap();
  await captureScreen(page, 'fields-import-choice');
});
