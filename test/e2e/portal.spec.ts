import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { getBar, getCard, getCardValue, publishRegions, readDeviceCache } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

function getWidgetRequests(request) {
  if (!request.url().endsWith('/aggregate')) return [];
  return request.postDataJSON().data.requests.filter(({ kind }) => kind === 'widget');
}

test.describe('portal', { tag: '@portal' }, () => {
  test("a viewer's portal follows publishing and unpublishing", async ({ page, team }) => {
    await openApp(page, team.viewer);

    const { dashboardId } = await publishRegions(team);
    await expect(getCard(page, 'Regions')).toContainText('Updated just now');

    await team.analyst.call('setDashboardState', { dashboardId, state: 'draft' });
    await expect(page.getByText('No published dashboards')).toBeVisible();
  });

  test(
    "new rows reach a viewer's portal and dashboard without a tap",
    { tag: '@live' },
    async ({ page, team }) => {
      const { appendRow } = await publishRegions(team);
      await openApp(page, team.viewer);
      await expect(getCardValue(page, 'Regions', 15)).toBeVisible();

      await appendRow({ region: 'North', amount: 100 });
      await getCardValue(page, 'Regions', 115).tap();
      await expect(getBar(page, 'South', 7)).toBeVisible();

      await appendRow({ region: 'South', amount: 20 });
      await expect(getBar(page, 'South', 27)).toBeVisible();
    },
  );

  test("a card's touch-down starts the dashboard's queries, which its screen does not repeat", async ({
    page,
    team,
  }) => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const sumWidget = createWidgetDefinition(datasetId);
    const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, {
      title: 'Regions',
      widgets: [sumWidget, { ...sumWidget, aggregation: 'max' }],
    });
    let requestCount = 0;
    page.on('request', (request) => {
      requestCount += getWidgetRequests(request).filter(({ widgetId }) => widgetId === widgetIds[1]).length;
    });
    await openApp(page, team.viewer);

    await getCardValue(page, 'Regions', 15).hover();
    await page.mouse.down();
    await expect.poll(() => requestCount).toBe(1);
    await page.mouse.up();

    await expect(getBar(page, 'North', 10)).toBeVisible();
    expect(requestCount).toBe(1);
  });

  test('100 dashboards cost one call for the visible cards, and can be searched', async ({ page, team }) => {
    const widgets = [createWidgetDefinition(await createDataset(team.analyst, team.workspaceId))];
    for (let index = 0; index < 100; index++) {
      await createDashboard(team.analyst, team.workspaceId, {
        title: index === 0 ? 'Café sales' : `Report ${index}`,
        widgets,
      });
    }
    const batchSizes = [];
    page.on('request', (request) => {
      const batchSize = getWidgetRequests(request).length;
      if (batchSize) batchSizes.push(batchSize);
    });

    await openApp(page, team.viewer);
    await expect(getCardValue(page, 'Report 96', 15)).toBeVisible();
    expect(batchSizes).toHaveLength(1);
    expect(batchSizes[0]).toBeLessThan(12);

    await page.getByRole('button', { name: 'Search dashboards' }).tap();
    await page.getByPlaceholder('Search dashboards').fill('CAFE');
    await expect(getCardValue(page, 'Café sales', 15)).toBeVisible();
    await expect(getCard(page, 'Report 99')).toBeHidden();
  });

  test(
    'a query times out after 15 seconds, and Retry repeats it',
    { tag: '@live' },
    async ({ page, team }) => {
      const { dashboardId } = await publishRegions(team);
      let isStalled = true;
      await page.route('**/aggregate', (route) => isStalled || route.continue());
      await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
      const startedAt = Date.now();

      await page.getByText('Taking longer than usual').filter({ visible: true }).waitFor();
      expect(Date.now() - startedAt).toBeGreaterThan(14_000);

      isStalled = false;
      await page.getByRole('button', { name: 'Retry' }).tap();
      await expect(getBar(page, 'North', 15)).toBeVisible();
    },
  );

  test(
    'a slow answer for an earlier filter does not replace the current one',
    { tag: '@live' },
    async ({ page, team }) => {
      const { appendRow } = await publishRegions(team);
      await appendRow({ region: 'East', amount: 31 });
      await appendRow({ region: 'West', amount: 12 });
      await openApp(page, team.viewer);
      const heldRoutes = [];
      await page.route('**/aggregate', (route) => {
        const widgetRequests = getWidgetRequests(route.request());
        return JSON.stringify(widgetRequests).includes('East') ? heldRoutes.push(route) : route.continue();
      });

      for (const toggledRegions of [['East'], ['East', 'West']]) {
        await page.getByRole('button', { name: 'Add global filter' }).tap();
        for (const region of toggledRegions)
          await page.getByRole('dialog').getByText(region, { exact: true }).tap();
        await page.getByRole('button', { name: /^Apply · 1 row$/ }).tap();
        await page.getByRole('dialog').waitFor({ state: 'hidden' });
      }
      await expect(getCardValue(page, 'Regions', 12)).toBeVisible();

      await heldRoutes[0].continue();
      await expect.poll(() => readDeviceCache(page)).toContain('"total":31');
      await expect(getCardValue(page, 'Regions', 12)).toBeVisible();
    },
  );
});
