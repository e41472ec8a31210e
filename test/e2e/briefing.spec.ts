import { readFile } from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import { downloadPdf, openDashboardShareSheet, publishEastFall } from '@test/support/browser/briefing';
import { storeGlobalFilters } from '@test/support/browser/captions';
import { getButton } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { createGroup, limitToRegion } from '@test/support/browser/groups';
import { getBar, getCard, getCardValue, publishRegions } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard } from '@test/support/content';

function filterByRegion(region) {
  return [{ field: 'region', type: 'text', op: 'in', values: [region], scope: 'global' }];
}

test.describe('the portal’s briefing', { tag: '@briefing' }, () => {
  test('a finding opens its chart at that week, and stays dismissed', async ({ page, team }) => {
    await publishEastFall(team);
    await openApp(page, team.viewer);

    await getButton(page, /Lowest in \d+ weeks\. East \(region\)/).tap();
    await expect(page.getByRole('slider', { name: /^Revenue/ })).toHaveAttribute(
      'aria-valuetext',
      /^Week of .*: 2,[1-3]/,
    );
    await getButton(page, 'Dismiss').tap();
    await expect(page.getByText('Nothing needs a look')).toBeVisible();

    await page.reload();
    await expect(page.getByText('Nothing needs a look')).toBeVisible();
  });

  test('the cards do not wait for the findings', async ({ page, team }) => {
    await publishRegions(team);
    await page.route(
      '**/aggregate',
      (route) => route.request().postData()?.includes('"findings"') || route.continue(),
    );
    await openApp(page, team.viewer);

    await expect(getCardValue(page, 'Regions', 15)).toBeVisible();
    await expect(page.getByText('Checking your metrics')).toBeVisible();
  });

  test('a favourite reaches a second phone, and a recent dashboard does not', async ({
    page,
    team,
    openSecondPhone,
  }) => {
    await publishRegions(team);
    await createDashboard(team.analyst, team.workspaceId, { title: 'Costs' });
    await openApp(page, team.viewer);
    await page.getByRole('switch', { name: 'Favourite: Costs' }).tap();
    await getCardValue(page, 'Regions', 15).tap();
    await getButton(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Recent' }).tap();
    await expect(getCard(page, 'Costs')).toBeHidden();
    await expect(getCard(page, 'Regions')).toBeVisible();

    const secondPage = await openSecondPhone();
    await openApp(secondPage, team.viewer);
    await expect(getCard(secondPage, 'Costs')).toBeVisible();
    await expect(getCard(secondPage, 'Regions')).toBeHidden();
    await secondPage.getByRole('tab', { name: 'Recent' }).tap();
    await expect(secondPage.getByText('Nothing opened yet')).toBeVisible();
  });

  test('an old dashboard of a large portal is found by a widget’s name, until it is unpublished', async ({
    page,
    team,
  }) => {
    const { dashboardId } = await publishEastFall(team);
    for (let index = 0; index < 21; index++)
      await createDashboard(team.analyst, team.workspaceId, {
        title: `Report ${index}`,
        collection: 'Archive',
      });
    await openApp(page, team.viewer);
    await expect(page.getByRole('tab')).toHaveText(['Favourites', 'Recent', 'All 22', 'Archive']);

    await getButton(page, 'Search dashboards').tap();
    await page.getByPlaceholder('Search dashboards').fill('margin');
    await expect(page.getByText('Contains Gross margin')).toBeVisible();
    await expect(getCard(page, 'Sales')).toContainText('Revenue');

    await team.analyst.call('setDashboardState', { dashboardId, state: 'draft' });
    await expect(page.getByText('No matches')).toBeVisible();
  });

  test('a link shows the sender’s filters in place of the reader’s', async ({
    page,
    context,
    team,
    openSecondPhone,
  }) => {
    const { dashboardId } = await publishRegions(team);
    await storeGlobalFilters(team, team.analyst, filterByRegion('South'));
    await storeGlobalFilters(team, team.viewer, filterByRegion('North'));
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openApp(page, team.analyst, { path: `/dashboards/${dashboardId}` });
    await getButton(await openDashboardShareSheet(page), 'Copy link').tap();
    await page.getByText('Copied').waitFor();
    const { pathname, search } = new URL(await page.evaluate(() => navigator.clipboard.readText()));

    const readerPage = await openSecondPhone();
    await openApp(readerPage, team.viewer, { path: pathname + search });
    await expect(getBar(readerPage, 'South', 7)).toBeVisible();
    await getButton(readerPage, 'Undo').tap();
    await expect(getBar(readerPage, 'North', 15)).toBeVisible();
  });

  test('a restricted viewer’s PDF carries the mark and the whole table', async ({ page, team }) => {
    const { dashboardId, datasetId } = await publishEastFall(team);
    await limitToRegion(team, datasetId, await createGroup(team, 'East', [team.viewer]), 'East');
    await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
    await page.getByText('East only').filter({ visible: true }).waitFor();
    await openDashboardShareSheet(page);

    const download = await downloadPdf(page);
    expect(download.suggestedFilename()).toBe('East-only-Sales.pdf');
    // The East's 210 rows, at about 37 a page.
    const document = await PDFDocument.load(await readFile(await download.path()));
    expect([6, 7]).toContain(document.getPageCount());
  });
});
