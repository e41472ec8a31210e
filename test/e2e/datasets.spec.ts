import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { defineFields, openDatasetAction, typeCells } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { drag } from '@test/support/browser/touch';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.describe('datasets', { tag: '@datasets' }, () => {
  test('a typed dataset is listed with its rows', { tag: '@acceptance' }, async ({ page, team }) => {
    await openApp(page, team.analyst, { path: '/datasets' });
    await getButton(page, 'Type or paste rows').tap();
    await page.getByLabel('Dataset name').fill('Orders');
    await defineFields(page, SMALL_ORDERS.fields);
    await getButton(page, 'Continue to rows').tap();
    await expect(page.getByRole('textbox', { name: 'Row 1, region' })).toBeFocused();
    await typeCells(page, ['North', '10', '6/1/2026', 'North', '5', '6/2/2026', 'South', '7', '2026-06-03']);
    await getButton(page, 'Done').tap();
    await getButton(page, 'Create dataset').tap();

    await expect(page.getByRole('row').last()).toHaveText(/South\s*7\s*Jun 3, 2026/);
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('button', { name: 'Orders' })).toContainText('3 rows');
  });

  test('a pasted table becomes fields and rows', async ({ page, team }) => {
    await openApp(page, team.analyst, { path: '/datasets/new' });
    await page.evaluate(() => navigator.clipboard.writeText('store\tnet\n007\t$1,200.50\n012\t80\n'));
    await page.getByLabel('Dataset name').fill('Stores');
    await page.getByRole('button', { name: 'Paste from a spreadsheet' }).tap();
    await expect(getButton(page, 'Type of store: Text')).toBeVisible();
    await expect(getButton(page, 'Type of net: Number')).toBeVisible();
    await getButton(page, 'Continue to rows').tap();
    await getButton(page, 'Create dataset').tap();

    await expect(page.getByText('80 to 1,200.5')).toBeVisible();
    await expect(page.getByRole('table')).toContainText('007');
  });

  test('rows are added and corrected in the grid', async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });

    await getButton(page, 'Add rows').tap();
    await getButton(page, 'Row 1, region').tap();
    await typeCells(page, ['West', '3']);
    await getButton(page, 'Done').tap();
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('table')).toContainText('West');

    await getButton(page, 'Edit rows').tap();
    await getButton(page, 'Row 4, amount: 3').tap();
    await page.getByRole('textbox').fill('30');
    await getButton(page, 'Done').tap();
    await getButton(page, 'Save').tap();
    await expect(page.getByText('5 to 30')).toBeVisible();
    await expect(page.getByRole('row').last()).toHaveText(/West\s*30/);
  });

  test('the preview shows 50 rows a page', async ({ page, team }) => {
    const rows = Array.from({ length: 120 }, (_row, index) => [`item ${index + 1}`]);
    const datasetId = await createDataset(team.analyst, team.workspaceId, {
      fields: [{ name: 'item', type: 'text' }],
      rows,
    });
    await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });
    await expect(page.getByText('1–50 of 120')).toBeVisible();

    await getButton(page, 'Next page').tap();

    await expect(page.getByText('51–100 of 120')).toBeVisible();
    await expect(page.getByRole('cell')).toHaveText(rows.slice(50, 100).flat());
  });

  test('a dataset is renamed, and a sheet dragged shut keeps the typed name', async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.admin, { path: `/datasets/${datasetId}` });
    await openDatasetAction(page, 'Rename');
    await page.getByLabel('Dataset name').tap();
    await page.keyboard.press('Home');
    await page.keyboard.type('Web ');
    await drag(page.getByRole('heading', { name: 'Rename dataset' }), { y: 190 });
    await expect(page.getByRole('dialog')).toBeHidden();

    await openDatasetAction(page, 'Rename');
    await getButton(page, 'Save').tap();

    await expect(page.getByRole('heading', { name: 'Web Orders' })).toBeVisible();
  });

  test('the copied loader command loads rows until its key is revoked', async ({ page, request, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });
    await getButton(page, 'New loader key').tap();
    await page.getByLabel('Key name').fill('Nightly');
    await getButton(page, 'Create key').tap();
    await getButton(page.getByRole('dialog'), 'Copy command').tap();
    await getButton(page, 'Done').tap();
    const command = await page.evaluate(() => navigator.clipboard.readText());
    const headers = Object.fromEntries(
      [...command.matchAll(/-H "(.+): (.+)"/g)].map((match) => match.slice(1)),
    );
    const sendRows = () =>
      request.post(/"(http.+)"/.exec(command)[1], { headers, data: 'region,amount,day\nEast,4,2026-06-04' });

    await expect(await sendRows()).toBeOK();
    await expect(page.getByText('4 rows', { exact: true })).toBeVisible();

    await getButton(page, 'Revoke Nightly').tap();
    await getButton(page.getByRole('alertdialog'), 'Revoke').tap();
    await expect(page.getByText('Key revoked')).toBeVisible();
    expect((await sendRows()).status()).toBe(401);
  });

  test('deleting a dataset empties its widgets until it is restored', async ({
    page,
    team,
    openSecondPhone,
  }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, {
      widgets: [createWidgetDefinition(datasetId)],
    });
    const viewerPage = await openSecondPhone();
    await openApp(viewerPage, team.viewer, { path: `/dashboards/${dashboardId}` });
    await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });

    await openDatasetAction(page, 'Delete');
    await expect(page.getByRole('alertdialog')).toContainText('1 widget uses this dataset');
    await getButton(page.getByRole('alertdialog'), 'Delete').tap();
    await expect(viewerPage.getByText('Data source removed').filter({ visible: true })).toBeVisible();

    await getButton(page, 'Restore Orders').tap();
    await expect(page.getByRole('button', { name: /^Orders/ })).toContainText('3 rows');
    await expect(viewerPage.getByRole('button', { name: /North.*15/ })).toBeVisible();
  });
});
