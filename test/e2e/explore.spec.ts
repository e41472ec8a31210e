import { expect } from '@playwright/test';
import { runValueAction } from '@test/support/browser/analysis';
import { getButton, getSheet } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { openMenuItem } from '@test/support/browser/menu';
import { openApp } from '@test/support/browser/sign-in';
import { getTile } from '@test/support/browser/widgets';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

test.describe('Explore', { tag: '@editor' }, () => {
  test('an answer is narrowed, redrawn and added to a published dashboard', async ({ page, team }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    await createDashboard(team.analyst, team.workspaceId, { widgets: [createWidgetDefinition(datasetId)] });
    await openApp(page, team.analyst, { path: '/' });
    await openMenuItem(page, 'Explore');
    await runValueAction(getTile(page, 'Amount by region'), /^North: 15/, 'Drill down');
    await getButton(page, 'Group by: region').tap();
    await getSheet(page, 'Group by').getByText('day').tap();
    await page.getByRole('radio', { name: 'Summary table' }).tap();
    await expect(getButton(page, 'Total: Amount 15')).toBeVisible();

    await getButton(page, 'Add to dashboard').tap();
    await getSheet(page, 'Add to dashboard').getByText('Sales').tap();
    await getButton(page, 'Save').tap();

    await expect(page).toHaveURL(/\/dashboards\/\w/);
    await expect(getButton(getTile(page, 'Amount by day'), 'Total: Amount 15')).toBeVisible();
  });

  test('an unsaved answer is broken down by another field', async ({ page, team }) => {
    await createDataset(team.analyst, team.workspaceId);
    await openApp(page, team.analyst, { path: '/explore' });
    await runValueAction(getTile(page, 'Amount by region'), /^North: 15/, 'Break down by');

    await expect(getSheet(page, 'Break down by').getByText('Amount: 15')).toBeVisible();
  });
});
