import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { createDataset } from '@test/support/content';

const FIELDS = [
  { name: 'Order ID', type: 'text' },
  { name: 'Amount', type: 'number' },
];
const STORED_ROWS = [
  ['A-1', 10],
  ['A-2', 20],
];

test(
  'an overlapping file updates by key, a row is corrected, and both are undone',
  { tag: '@datasets' },
  async ({ page, team: { analyst, workspaceId } }) => {
    const datasetId = await createDataset(analyst, workspaceId, { fields: FIELDS, rows: STORED_ROWS });
    const expectPreview = (cells) => expect(page.getByRole('cell')).toHaveText(cells.split(' '));
    await openApp(page, analyst, { path: `/datasets/${datasetId}` });

    await getButton(page, 'Import a file').tap();
    await chooseFile(page, createCsvFile('week-2.csv', ['Order ID,Amount', 'A-1,10', 'A-2,27', 'A-3,41']));
    await page.getByRole('radio', { name: 'Update by key' }).tap();
    await getButton(page, 'Import 2 rows').tap();
    await expectPreview('A-1 10 A-2 27 A-3 41');
    await expect(page.getByText('Key: Order ID')).toBeVisible();

    await getButton(page, 'Find a row').tap();
    await page.getByPlaceholder('Text, number or date').fill('27');
    await expect(page.getByRole('button', { name: /^A-\d/ })).toHaveCount(1);
    await page.getByRole('button', { name: /^A-2/ }).tap();
    await page.getByRole('textbox', { name: 'Amount' }).fill('28');
    await getButton(page, 'Save').tap();
    await expect(page.getByText('No matches')).toBeVisible();
    await getButton(page, 'Back').tap();
    await expectPreview('A-1 10 A-2 28 A-3 41');

    await getButton(page, 'Undo the last 2 loads').tap();
    await getButton(page.getByRole('alertdialog'), 'Undo').tap();
    await expectPreview('A-1 10 A-2 20');
  },
);
