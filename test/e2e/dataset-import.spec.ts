import { UPLOAD_PART_BYTES } from '@core/api/uploads';
import { expect } from '@playwright/test';
import { getButton, selectOption } from '@test/support/browser/controls';
import { chooseFile, chooseReplace, createCsvFile, createWorkbookFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { createDataset } from '@test/support/content';

const JULY_ORDERS = createCsvFile('July orders.csv', [
  'Day,Region,Amount',
  '2026-07-01,East,40',
  '2026-07-02,West,2',
]);

test.describe('file import', { tag: '@datasets' }, () => {
  test('a picked file becomes a published dashboard in four taps', async ({ page, team }) => {
    await openApp(page, team.analyst, { path: '/datasets' });
    await getButton(page, 'Import a file').tap();
    await chooseFile(page, JULY_ORDERS);

    await getButton(page, 'Import 2 rows').tap();
    await getButton(page, 'Build a dashboard').tap();
    await getButton(page, 'Publish').tap();
    await getButton(page.getByRole('dialog'), 'Publish').tap();

    await expect(page).toHaveURL(/\/dashboards\/\w/);
    await page.goto('/');
    await expect(page.getByText('July orders overview')).toBeVisible();
  });

  test('an ambiguous file is imported once its questions are answered', async ({ page, team }) => {
    await openApp(page, team.analyst, { path: '/datasets/import' });
    await chooseFile(
      page,
      createCsvFile('sales.csv', ['day;zone;net', '03/04/2026;1;0,75', '05/04/2026;2;1.204,50']),
    );
    await expect(page.getByText('Answer 1 question')).toBeVisible();
    await expect(getButton(page, 'Import 2 rows')).toBeDisabled();

    await page.getByRole('radio', { name: 'Day first' }).tap();
    await selectOption(page, 'Type of zone', 'Text');
    await getButton(page, 'Import 2 rows').tap();

    await expect(page.getByText('Apr 3, 2026 to Apr 5, 2026')).toBeVisible();
    await expect(page.getByText('0.75 to 1,204.5')).toBeVisible();
    await expect(page.getByText('Text', { exact: true })).toBeVisible();
  });

  test('a report is checked against its total, and the next one raises no question', async ({
    page,
    team,
  }) => {
    const createReport = (lines) => ({
      ...JULY_ORDERS,
      buffer: Buffer.from(['Ort;Netto', ...lines].join('\n'), 'latin1'),
    });
    await openApp(page, team.analyst, { path: '/datasets/import' });
    await chooseFile(page, createReport(['Zürich;£40,50', 'Genève;£2,25', 'Summe;£42,75']));
    await page.getByRole('radio', { name: /Zürich.*windows-1252/ }).tap();
    await page.getByRole('radio', { name: 'Leave out 1 row' }).tap();
    await expect(page.getByText('£42.75')).toBeVisible();
    await expect(page.getByText('agrees')).toBeVisible();
    await getButton(page, 'Import 2 rows').tap();

    await getButton(page, 'Import a file').tap();
    await chooseFile(page, createReport(['Köniz;£1,00', 'Bülach;£6,00', 'Summe;£7,00']));
    await getButton(page, 'Import 2 rows').tap();

    await expect(page.getByText('4 rows', { exact: true })).toBeVisible();
  });

  test('the chosen sheet of a workbook is imported', async ({ page, team }) => {
    const workbook = await createWorkbookFile('Plan.xlsx', {
      Budget: [
        ['team', 'budget'],
        ['Ops', 5],
        ['Sales', 8],
      ],
      Staff: [
        ['city', 'people'],
        ['Graz', 12],
      ],
    });
    await openApp(page, team.analyst, { path: '/datasets/import' });
    await chooseFile(page, workbook);

    await selectOption(page, 'Sheet', 'Staff');
    await getButton(page, 'Import 1 row').tap();

    await expect(page.getByRole('heading', { name: 'Plan' })).toBeVisible();
    await expect(page.getByRole('table')).toContainText('Graz');
  });

  test('a file that was changed after Replace replaces the rows, and undo brings them back', async ({
    page,
    team,
  }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });
    await getButton(page, 'Import a file').tap();
    await chooseFile(page, JULY_ORDERS);
    await chooseReplace(page);
    await chooseFile(page, JULY_ORDERS, 'Change the file');
    await getButton(page, 'Replace with 2 rows').tap();
    await expect(page.getByText('Replaced with 2 rows')).toBeVisible();
    await expect(page.getByRole('row')).toHaveText([/region/, /East/, /West/]);

    await getButton(page, 'Undo last load').tap();
    await getButton(page.getByRole('alertdialog'), 'Undo').tap();

    await expect(page.getByText('Undone', { exact: true })).toBeVisible();
    await expect(page.getByRole('row')).toHaveText([/region/, /North/, /North/, /South/]);
  });

  test('a file of several parts is appended whole', async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const skippedCell = 'x'.repeat(Math.ceil(UPLOAD_PART_BYTES / 150));
    const lines = Array.from({ length: 200 }, (_line, index) => `Süd,${index + 1},2026-07-01,${skippedCell}`);
    await openApp(page, team.analyst, { path: `/datasets/import?datasetId=${datasetId}` });
    await chooseFile(page, createCsvFile('large.csv', ['region,amount,day,note', ...lines]));
    await page.getByRole('radio', { name: 'Leave out the column' }).tap();
    await expect(page.getByText('1 column is left out')).toBeVisible();

    await getButton(page, 'Import 200 rows').tap();

    await expect(page.getByText('203 rows', { exact: true })).toBeVisible();
    await expect(page.getByText('1 to 200')).toBeVisible();
  });

  test('cancelling a running import leaves the dataset unchanged', async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.analyst, { path: `/datasets/import?datasetId=${datasetId}` });
    const heldCommit = new Promise((resolve) => page.route('**/commitUpload', resolve));
    await chooseFile(page, JULY_ORDERS);
    await getButton(page, 'Import 2 rows').tap();

    await Promise.all([page.waitForResponse('**/cancelUpload'), getButton(page, 'Cancel').tap()]);
    await (await heldCommit).continue();

    await expect(page.getByText('Import cancelled')).toBeVisible();
    expect((await team.analyst.call('getEditableRows', { datasetId })).rows).toHaveLength(3);
  });
});
