import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDataset } from '@test/support/content';
import Papa from 'papaparse';

const FIELDS = [{ name: 'Order ID', type: 'text' }, ...ORDER_FIELDS];
const ORDERS = generateOrders({ rowCount: 400 }).map((order, index) => ({
  'Order ID': `SO-${1001 + index}`,
  ...order,
}));

test('dataset updates', { tag: '@datasets' }, async ({ page, team: { analyst, workspaceId } }) => {
  const datasetId = await createDataset(analyst, workspaceId, { fields: FIELDS, rows: ORDERS.slice(0, 280) });
  await openApp(page, analyst, { path: `/datasets/${datasetId}` });
  await page.getByRole('button', { name: 'could be the key' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dataset-updates-key-proposal');
  await page.getByRole('button', { name: 'could be the key' }).tap();
  for (const name of ['Order ID', 'Region']) await page.getByRole('checkbox', { name }).tap();
  await getButton(page, 'Save key').tap();
  await expect(page.getByText('A key must differ')).toBeVisible();
  await captureScreen(page, 'dataset-updates-key-refused');
  await getButton(page, 'Close').tap();

  const fileRows = ORDERS.slice(180).map((order, index) =>
    index < 17 ? { ...order, Quantity: order.Quantity + 1 } : order,
  );
  const file = createCsvFile('week-1.csv', [Papa.unparse(fileRows)]);
  await getButton(page, 'Import a file').tap();
  await chooseFile(page, file);
  await expect(page.getByText('Matched by Order ID')).toBeVisible();
  await captureScreen(page, 'dataset-updates-overlap');
  await page.getByRole('radio', { name: 'Update by key' }).tap();
  await getButton(page, 'Import 137 rows').tap();

  await getButton(page, 'Find a row').tap();
  await page.getByPlaceholder('Text, number or date').fill('so-110');
  await expect(page.getByRole('button', { name: /^SO-/ })).toHaveCount(10);
  await captureScreen(page, 'dataset-updates-find');
  await page.getByRole('button', { name: 'SO-1105' }).tap();
  await captureScreen(page, 'dataset-updates-row');
  await getButton(page, 'Delete').tap();
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();
  await expect(page.getByRole('button', { name: /^SO-/ })).toHaveCount(9);
  await getButton(page, 'Back').tap();
  await getButton(page, 'Undo the last 3 loads').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dataset-updates-history');

  await getButton(page, 'Import a file').tap();
  await chooseFile(page, file);
  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
  await captureScreen(page, 'dataset-updates-keyed');
});
