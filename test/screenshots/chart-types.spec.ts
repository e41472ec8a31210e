import { getToday } from '@dev/sample/order-history';
import { publishWebShop } from '@dev/sample/web-shop';
import { getButton, getSheet } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, openDashboard, runTileAction, scrollToTile } from '@test/support/browser/widgets';
import { listStoreCharts, STORE_MONTHS } from '@test/support/chart-cases';
import { createDashboard } from '@test/support/content';

const WEB_SHOP_TITLES = [
  'Orders by hour',
  'Checkout',
  'Returning customers',
  'Discount and margin',
  'Best sellers by month',
];
const TYPE_NAMES = [
  'Combo',
  'Small multiples',
  'Heat map',
  'Retention',
  'Scatter',
  'Funnel',
  'Waterfall',
  'Text',
];

function toFileName(title) {
  return title.toLowerCase().replaceAll(' ', '-');
}

test('the charts of the web shop', { tag: '@charts' }, async ({ page, team }) => {
  const { dashboardId } = await publishWebShop(team.analyst, team.workspaceId, getToday('UTC'));
  await openApp(page, team.analyst, { path: `/dashboards/${dashboardId}` });
  for (const title of WEB_SHOP_TITLES) {
    await scrollToTile(page, title);
    await captureScreen(page, `chart-${toFileName(title)}`);
  }

  await scrollToTile(page, 'Orders by hour');
  await getTile(page, 'Orders by hour').getByRole('slider').tap();
  await captureScreen(page, 'chart-heat-map-tooltip');
});

for (const storeCount of [1, 2, 50]) {
  test(
    `each chart with ${storeCount} groups, losses and long names`,
    { tag: '@charts' },
    async ({ page, team }) => {
      const widgets = listStoreCharts(storeCount);
      await openDashboard(page, team, { dataset: STORE_MONTHS, widgets });
      for (const { title } of widgets) {
        await scrollToTile(page, title);
        await captureScreen(page, `chart-${toFileName(title)}-${storeCount}`);
      }
    },
  );
}

test('each chart in full screen', { tag: '@charts' }, async ({ page, team }) => {
  const widgets = listStoreCharts(6);
  await openDashboard(page, team, { dataset: STORE_MONTHS, widgets });
  for (const { title } of widgets) {
    await scrollToTile(page, title);
    await runTileAction(page, title, /Full screen/i);
    await captureScreen(page, `chart-${toFileName(title)}-full-screen`);
    await page.goBack();
  }
});

test('thumbnails, and a zoomed chart in full screen', { tag: '@charts' }, async ({ page, team }) => {
  const widgets = listStoreCharts(6);
  const { datasetId } = await openDashboard(page, team, {
    dataset: STORE_MONTHS,
    widgets: widgets.slice(0, 1),
  });
  await getButton(page, 'More actions: Combo by month').tap();
  await getButton(getSheet(page, 'Combo by month'), /Full screen/i).tap();
  await getButton(page, 'Zoom in').tap();
  await captureScreen(page, 'chart-zoomed');

  for (const widget of widgets) {
    await createDashboard(team.analyst, team.workspaceId, {
      title: widget.title,
      widgets: [{ ...widget, title: '', datasetId }],
    });
  }
  await page.goto('/');
  for (const title of ['Small multiples', 'Heat map by store']) {
    await page
      .getByRole('heading', { name: title })
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await captureScreen(page, `chart-thumbnail-${toFileName(title)}`);
  }
});

test('the gallery and the forms of the chart types', { tag: '@editor' }, async ({ page, team }) => {
  await publishWebShop(team.analyst, team.workspaceId, getToday('UTC'));
  await openApp(page, team.analyst, { path: '/editor' });
  await getButton(page, 'Add widget').tap();
  const sheet = getSheet(page, 'Add widget');
  await sheet.getByText('Recommended').first().waitFor();
  await captureScreen(page, 'chart-gallery');

  for (const name of TYPE_NAMES) {
    await getButton(sheet, new RegExp(`^${name}`)).tap();
    await captureScreen(page, `chart-form-${toFileName(name)}`);
    await getButton(sheet, 'Back').tap();
  }
});
