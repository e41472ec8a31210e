import { formatImageUrl, splitImage } from '@core/dashboards/dashboard-images';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openMenu, openMenuItem } from '@test/support/browser/menu';
import { goOffline, goOnline, refuseServer, stallServer } from '@test/support/browser/network';
import { getBar, getCard, getCardValue, publishRegions, readDeviceCache } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

const getBanner = (page) => page.getByRole('status').filter({ hasText: /^Offline — showing data from .*\d/ });

/** A widget that the portal's card does not load. */
const SECOND_WIDGET = { type: 'kpi', dimension: null };

/** Ends on the portal, with the dashboard viewed once. */
async function viewDashboardOnce(page, team, otherWidgets) {
  const regions = await publishRegions(team, otherWidgets);
  await openApp(page, team.analyst);
  await getCard(page, 'Regions').tap();
  await expect(getBar(page, 'North', 15)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page).toHaveURL('/');
  return regions;
}

async function publishImageAndTable({ analyst, workspaceId }, jpegBase64) {
  const datasetId = await createDataset(analyst, workspaceId);
  const { dashboardId, revision } = await createDashboard(analyst, workspaceId);
  const [part] = splitImage('photo', jpegBase64);
  await analyst.call('saveImagePart', { dashboardId, part });
  const widgets = [
    { type: 'image', title: 'Shop', imageUrl: formatImageUrl({ dashboardId, ...part }) },
    createWidgetDefinition(datasetId, { type: 'table', title: 'Orders' }),
  ];
  await createDashboard(analyst, workspaceId, { dashboardId, baseRevision: revision, widgets });
}

test.describe('offline', { tag: '@offline' }, () => {
  test(
    'a dashboard viewed once opens after a restart, with Edit disabled',
    { tag: '@acceptance' },
    async ({ page, context, team }) => {
      await viewDashboardOnce(page, team);

      await goOffline(context);
      await page.reload();
      await expect(getBanner(page)).toBeVisible();
      await getCardValue(page, 'Regions', 15).tap();

      await expect(getBar(page, 'North', 15)).toBeVisible();
      await expect(getBar(page, 'South', 7)).toBeVisible();
      await expect(getBanner(page)).toBeVisible();
      await expect(page.getByRole('button', { name: 'Edit' })).toBeDisabled();
      await expect((await openMenu(page)).getByRole('button', { name: 'Create dashboard' })).toBeDisabled();
    },
  );

  test('a dashboard never viewed says so, and loads by itself on reconnection', async ({
    page,
    context,
    team,
  }) => {
    await publishRegions(team, [SECOND_WIDGET]);
    await openApp(page, team.viewer);
    await expect(getCardValue(page, 'Regions', 15)).toBeVisible();

    await goOffline(context);
    await getCard(page, 'Regions').tap();
    await expect(page.getByText('Not available offline')).toBeVisible();

    await goOnline(context);
    await expect(getBar(page, 'North', 15)).toBeVisible();
  });

  test('an unreachable server counts as offline, and its return refreshes the numbers', async ({
    page,
    context,
    team,
  }) => {
    const { appendRow } = await viewDashboardOnce(page, team);

    await refuseServer(context);
    await page.reload();
    await expect(getBanner(page)).toBeVisible();
    await expect(getCardValue(page, 'Regions', 15)).toBeVisible();

    await appendRow({ region: 'North', amount: 100 });
    await goOnline(context);
    await expect(getCardValue(page, 'Regions', 115)).toBeVisible();
    await expect(getBanner(page)).toBeHidden();
  });

  test('with a server that never answers, cached screens open before the banner appears', async ({
    page,
    context,
    team,
  }) => {
    await viewDashboardOnce(page, team);

    await stallServer(context);
    await page.reload();
    await expect(getCardValue(page, 'Regions', 15)).toBeVisible();
    expect(await getBanner(page).count()).toBe(0);

    await expect(getBanner(page)).toBeVisible();
  });

  test('an image, a table page and bookmarks open after a restart', async ({ page, context, team }) => {
    await publishImageAndTable(team, (await page.screenshot({ type: 'jpeg' })).toString('base64'));
    const image = page.getByRole('img', { name: 'Shop' });
    const tableCell = page.getByRole('region', { name: 'Orders' }).getByText('South');
    const bookmark = page.getByRole('dialog').getByText('Everything', { exact: true });
    await openApp(page, team.viewer);
    await getCard(page, 'Sales').tap();
    await Promise.all([image.waitFor(), tableCell.waitFor()]);
    await page.getByRole('button', { name: 'Bookmarks' }).tap();
    await page.getByPlaceholder('Name this view').fill('Everything');
    await page.keyboard.press('Enter');
    await bookmark.waitFor();

    await goOffline(context);
    await page.reload();

    await expect(image).toBeVisible();
    await expect(tableCell).toBeVisible();
    await page.getByRole('button', { name: 'Bookmarks' }).tap();
    await expect(bookmark).toBeVisible();
  });

  test('the banner gives the time of the oldest data on screen', async ({ page, context, team }) => {
    await viewDashboardOnce(page, team);
    await goOffline(context);
    await page.evaluate(() => {
      for (const [key, text] of Object.entries(localStorage)) {
        if (!text.includes('"groups"')) continue;
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(text), fetchedAt: Date.UTC(2026, 5, 3, 9, 30) }),
        );
      }
    });

    await page.reload();

    await expect(getBanner(page)).toHaveText(/from Jun 3, 2026, 9:30\sAM$/);
  });

  test('after the cache is cleared, a closed dashboard no longer opens offline', async ({
    page,
    context,
    team,
  }) => {
    await viewDashboardOnce(page, team, [SECOND_WIDGET]);
    await openMenuItem(page, 'Settings');

    await Promise.all([
      page.waitForResponse('**/aggregate'),
      page.getByRole('button', { name: 'Clear cache' }).tap(),
    ]);
    await expect.poll(() => readDeviceCache(page)).toContain('Regions');
    await goOffline(context);
    await page.goto('/');
    await getCard(page, 'Regions').tap();

    await expect(page.getByText('Not available offline')).toBeVisible();
  });
});
