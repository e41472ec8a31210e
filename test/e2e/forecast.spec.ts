import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { createSeasonalSales } from '@test/support/browser/forecast';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset } from '@test/support/content';

test('one switch adds a forecast to a line', { tag: '@forecast' }, async ({ page, team }) => {
  await createDataset(team.analyst, team.workspaceId, createSeasonalSales());
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, { isPublished: false });
  await openApp(page, team.analyst, { path: `/editor?dashboardId=${dashboardId}` });
  const sheet = await startWidget(page, 'Line');

  await getButton(sheet, /^More/).tap();
  await sheet.getByRole('switch', { name: 'Forecast' }).tap();
  await getButton(sheet, 'Add').tap();

  await expect(sheet).toBeHidden();
  // The sheet's preview stays in the page while the sheet slides away.
  const tile = page.getByRole('region', { name: 'Amount by Day' });
  await expect(tile.getByText(/^Forecast for .+, likely .+ Past forecasts were off by/)).toBeVisible();
  await expect(tile.getByTestId('forecast-band')).toBeVisible();
});
