import { expect } from '@playwright/test';
import { getButton, getSheet, selectOption, waitForSheetToSettle } from '@test/support/browser/controls';
import { chooseFile, createWorkbookFile } from '@test/support/browser/datasets';
import { runMenuAction } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { openMenuItem } from '@test/support/browser/menu';
import { openApp } from '@test/support/browser/sign-in';
import { getTile } from '@test/support/browser/widgets';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

const MAX_BUDGET_TAP_COUNT = 15;
/** The tap on the file, in the system's picker. */
const FILE_PICKER_TAP_COUNT = 1;

test.describe('metrics', { tag: '@metrics' }, () => {
  test('a budget sheet with month columns is held against the actuals in at most 15 taps', async ({
    page,
    team,
  }) => {
    await createDataset(team.analyst, team.workspaceId);
    const file = await createWorkbookFile('Budget.xlsx', {
      Budget: [
        ['Region', 'May 2026', 'Jun 2026', 'Jul 2026'],
        ['North', 4, 12, 4],
        ['West', 3, 4, 2],
      ],
    });
    await openApp(page, team.analyst, { path: '/' });
    let tapCount = FILE_PICKER_TAP_COUNT;
    await page.exposeFunction('countTap', () => tapCount++);
    await page.evaluate(() => document.addEventListener('touchstart', () => window.countTap(), true));

    await openMenuItem(page, 'Datasets');
    await getButton(page, 'Create dataset').tap();
    await getButton(page, /^Import a file/).tap();
    await chooseFile(page, file);
    await page.getByRole('radio', { name: 'Turn into rows' }).tap();
    await getButton(page, 'Import 6 rows').tap();
    await getButton(page, 'Use as budget').tap();
    await expect(page.getByTestId('live-value')).toHaveText('29');
    await waitForSheetToSettle(page, 'Use as budget');
    await getButton(page, 'Compare with budget').tap();
    await getButton(page, 'Publish').tap();
    await getButton(page.getByRole('dialog'), 'Publish').tap();

    await expect(page).toHaveURL(/\/dashboards\/\w/);
    await expect(getButton(getTile(page, 'Amount by region'), /^North: 15.*94% of budget/)).toBeVisible();
    await expect(getButton(getTile(page, 'Amount by region'), /^West: .*0% of budget/)).toBeVisible();
    await expect(getTile(page, 'Amount by day').getByTestId('target-marks')).toBeAttached();
    expect(tapCount).toBeLessThanOrEqual(MAX_BUDGET_TAP_COUNT);
  });

  test('a measure saved as a metric follows that metric on a viewer’s open dashboard', async ({
    page,
    team,
    openSecondPhone,
  }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, {
      widgets: [createWidgetDefinition(datasetId)],
    });
    await openApp(page, team.analyst, { path: `/dashboards/${dashboardId}` });
    await getButton(page, /^Edit/).tap();
    await runMenuAction(page, 'Amount by region', 'Save as a metric');
    await page.getByLabel('Name', { exact: true }).fill('Revenue');
    await getButton(getSheet(page, 'New metric'), 'Save').tap();
    await getSheet(page, 'New metric').waitFor({ state: 'hidden' });
    await getButton(page, 'Save').tap();

    const viewerPage = await openSecondPhone();
    await openApp(viewerPage, team.viewer, { path: `/dashboards/${dashboardId}` });
    await expect(getButton(getTile(viewerPage, 'Revenue by region'), /^North: 15/)).toBeVisible();

    await page.goto(`/datasets/${datasetId}`);
    await page.getByRole('button', { name: /^Revenue/ }).tap();
    await page.getByLabel('Name', { exact: true }).fill('Average order');
    await selectOption(page, 'Aggregation', 'Average');
    await expect(page.getByTestId('live-value')).toHaveText('7.33');
    await getButton(getSheet(page, 'Revenue'), 'Save').tap();

    await expect(getButton(getTile(viewerPage, 'Average order by region'), /^North: 7\.5/)).toBeVisible();
  });
});
