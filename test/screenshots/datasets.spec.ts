import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import {
  chooseFile,
  chooseReplace,
  createCsvFile,
  defineFields,
  openDatasetAction,
  typeCells,
} from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';

const STORE_SALES = createCsvFile('Store_sales.csv', [
  'Day;Store;Product;Net amount',
  '03/04/2026;007;Trail tent;1.204,50',
  '04/04/2026;012;Camp stove;89,90',
  '05/04/2026;007;Day pack;129,00',
  'Total;;;1.423,40',
]);

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}

test('dataset entry', { tag: '@datasets' }, async ({ page, team }) => {
  await openApp(page, team.analyst, { path: '/datasets' });
  await expect(page.getByText('No datasets yet')).toBeVisible();
  await captureScreen(page, 'datasets-empty');

  await getButton(page, 'Type or paste rows').tap();
  await getButton(page, 'Continue to rows').tap();
  await captureScreen(page, 'datasets-create-errors');

  await page.getByLabel('Dataset name').fill('Orders');
  await defineFields(page, SMALL_ORDERS.fields);
  await captureScreen(page, 'datasets-create-fields');
  await getButton(page, 'Type of amount: Number').tap();
  await captureScreen(page, 'datasets-create-type');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Continue to rows').tap();
  await typeCells(page, ['North', '1250.5', '6/1/2026', 'South', '7', '6/31/2026']);
  await captureScreen(page, 'datasets-grid-editing');
  await getButton(page, 'Done').tap();
  await captureScreen(page, 'datasets-grid-error');
  await getButton(page, 'Back').tap();
  await expect(page.getByText('2 rows are ready')).toBeVisible();
  await getButton(page, 'Back').tap();
  await captureScreen(page, 'datasets-create-discard');
});

test('dataset detail', { tag: '@datasets' }, async ({ page, context, team: { analyst, workspaceId } }) => {
  const rows = generateOrders({ rowCount: 600 });
  const datasetId = await createDataset(analyst, workspaceId, { fields: ORDER_FIELDS, rows: rows.slice(40) });
  await analyst.call('appendRows', { datasetId, rows: rows.slice(0, 40) });
  await createDashboard(analyst, workspaceId, {
    widgets: [createWidgetDefinition(datasetId, { dimension: 'Region', measure: 'Amount' })],
  });
  await createDataset(analyst, workspaceId, {
    name: 'Regional sales targets for the outdoor and footwear lines',
  });
  await createDataset(analyst, workspaceId, { name: 'Returns', rows: [] });

  await openApp(page, analyst, { path: '/datasets' });
  await expect(page.getByText('Returns')).toBeVisible();
  await captureScreen(page, 'datasets-list');
  await getButton(page, 'Create dataset').tap();
  await captureScreen(page, 'datasets-list-menu');
  await getButton(page, 'Close').tap();

  await page.getByRole('button', { name: 'Returns' }).tap();
  await expect(page.getByText('No rows yet')).toBeVisible();
  await captureScreen(page, 'datasets-detail-empty');
  await getButton(page, 'Back').tap();

  await page.getByRole('button', { name: 'Orders' }).tap();
  await expect(page.getByText('distinct').first()).toBeVisible();
  await expect(page.getByText('1–50 of 600')).toBeVisible();
  await expect(page.getByRole('table')).toBeVisible();
  await captureScreen(page, 'datasets-detail');
  await context.setOffline(true);
  await expect(getButton(page, 'Add rows')).toBeDisabled();
  await captureScreen(page, 'datasets-detail-offline');
  await context.setOffline(false);
  await expect(getButton(page, 'Add rows')).toBeEnabled();
  await scrollToHeading(page, 'Preview');
  await captureScreen(page, 'datasets-detail-preview');

  await getButton(page, 'New loader key').tap();
  await page.getByLabel('Key name').fill('Nightly export');
  await captureScreen(page, 'datasets-key-name');
  await getButton(page, 'Create key').tap();
  await expect(getButton(page, 'Copy key')).toBeVisible();
  await captureScreen(page, 'datasets-key-created');
  await getButton(page, 'Done').tap();
  await expect(getButton(page, 'Revoke Nightly export')).toBeVisible();
  await scrollToHeading(page, 'Loader');
  await captureScreen(page, 'datasets-detail-loader');

  await openDatasetAction(page, 'Delete');
  await expect(page.getByText('1 widget uses')).toBeVisible();
  await captureScreen(page, 'datasets-delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();
  await expect(getButton(page, 'Restore Orders')).toBeVisible();
  await captureScreen(page, 'datasets-list-deleted');
});

test('file import', { tag: '@datasets' }, async ({ page, team }) => {
  await openApp(page, team.analyst, { path: '/datasets/import' });
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await captureScreen(page, 'datasets-import-start');

  await chooseFile(page, { ...STORE_SALES, buffer: Buffer.from('region\n"Süd') });
  await expect(page.getByText('quotation mark')).toBeVisible();
  await captureScreen(page, 'datasets-import-refused');

  const heldUpload = new Promise((resolve) => page.route('**/uploadPart', resolve, { times: 1 }));
  await chooseFile(page, STORE_SALES, 'Choose another file');
  await captureScreen(page, 'datasets-import-uploading');
  await (await heldUpload).continue();

  await expect(page.getByText('Answer 2 questions')).toBeVisible();
  await captureScreen(page, 'datasets-import-questions');
  await page.getByRole('radio', { name: 'Day first' }).tap();
  await page.getByRole('radio', { name: 'Leave out 1 row' }).tap();
  await expect(getButton(page, 'Import 3 rows')).toBeEnabled();
  await captureScreen(page, 'datasets-import-check');
  await scrollToHeading(page, 'Fields');
  await captureScreen(page, 'datasets-import-fields');

  await getButton(page, 'Import 3 rows').tap();
  await expect(getButton(page, 'Build a dashboard')).toBeVisible();
  await captureScreen(page, 'datasets-import-done');

  await getButton(page, 'Import a file').tap();
  await chooseFile(page, createCsvFile('May.csv', ['store,day,net amount,clerk', '007,2026-05-02,15.5,Ada']));
  await page.getByRole('radio', { name: 'Leave the field blank' }).tap();
  await chooseReplace(page);
  await captureScreen(page, 'datasets-import-replace');
});

test('file review', { tag: '@datasets' }, async ({ page, team }) => {
  const lines = [
    'Budget 2027',
    'Region;Office;Jan;Feb;Mar;Total',
    'Süd;München;£1200;£1350;£1400;£3950',
    'Süd;Nürnberg;£800;£820;£910;£2530',
    'Süd Total;;£2000;£2170;£2310;£6480',
    'West;Köln;£950;£990;£1010;£2950',
    'West;Düsseldorf;£700;tbd;£760;£1460',
    'West Total;;£1650;£990;£1770;£4410',
    'Grand Total;;£3650;£3160;£4080;£10890',
  ];
  await openApp(page, team.analyst, { path: '/datasets/import' });
  await chooseFile(page, {
    ...STORE_SALES,
    name: 'Budget.csv',
    buffer: Buffer.from(lines.join('\n'), 'latin1'),
  });
  await expect(page.getByText('Answer 1 question')).toBeVisible();
  await captureScreen(page, 'datasets-review-encoding');

  await page.getByRole('radio', { name: /windows-1252/ }).tap();
  await expect(page.getByText('Answer 3 questions')).toBeVisible();
  await scrollToHeading(page, 'Turn the period columns into rows?');
  await captureScreen(page, 'datasets-review-questions');
  for (const name of ['Turn into rows', 'Leave out 3 rows', 'Leave 1 cell blank']) {
    await page.getByRole('radio', { name }).tap();
    await expect(page.getByRole('radio', { name })).toBeHidden();
  }
  await scrollToHeading(page, 'Check against your file');
  await captureScreen(page, 'datasets-review-check');
  await scrollToHeading(page, 'First rows');
  await captureScreen(page, 'datasets-review-rows');

  for (const [name, screenName] of [
    [/^Header in row 2/, 'header'],
    [/^1 column is left out/, 'columns'],
    [/^3 totals or notes/, 'totals'],
  ]) {
    await page.getByRole('button', { name }).tap();
    await captureScreen(page, `datasets-review-${screenName}`);
    await getButton(page, 'Close').tap();
  }
});

test('pasted cells', { tag: '@datasets' }, async ({ page, context, team }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, team.analyst, { path: '/datasets/new' });
  await page.evaluate(() => navigator.clipboard.writeText('Store\tNet\nLeeds\t40\nYork\t25\nTotal\t65\n'));
  await page.getByRole('button', { name: 'Paste from a spreadsheet' }).tap();
  await expect(page.getByText('Before pasting')).toBeVisible();
  await captureScreen(page, 'datasets-review-paste');
});
