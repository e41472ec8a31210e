import { createSampleWorkspace } from '@dev/sample/create-workspace';
import { expect } from '@playwright/test';
import { downloadPdf, openDashboardShareSheet, publishEastFall } from '@test/support/browser/briefing';
import { getButton } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/portal';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';
import { createUser } from '@test/support/http';
import { range } from 'd3-array';

const CITY_NAMES = ['東京', 'القاهرة', 'ירושלים', 'Київ', 'नई दिल्ली', 'Hà Nội', 'กรุงเทพฯ', '서울'];

async function savePdf(page, name) {
  await (await downloadPdf(page)).saveAs(`screenshots/pdf/${name}.pdf`);
}

test('the sample’s briefing and PDFs', { tag: '@briefing' }, async ({ page }) => {
  test.setTimeout(400_000);
  const [admin, analyst, viewer, eastManager] = await Promise.all(range(4).map(() => createUser()));
  const { workspaceId } = await createSampleWorkspace({ admin, analyst, viewer, eastManager });
  await openApp(page, viewer);
  await page.getByText('Needs a look', { exact: true }).waitFor();
  await captureScreen(page, 'briefing-portal');

  await getButton(page, /Parcelway/)
    .first()
    .tap();
  await captureScreen(page, 'briefing-finding');
  await page.reload();
  await getButton(page, 'Search dashboards').tap();
  await page.getByPlaceholder('Search dashboards').fill('margin');
  await expect(getCard(page, 'Monthly review')).toContainText('budget');
  await captureScreen(page, 'briefing-search');

  const { entries } = await viewer.call('aggregate', { kind: 'catalog', workspaceId });
  for (const { dashboard } of entries.filter(({ dashboard }) =>
    /review|shop|Stock|Outlook/i.test(dashboard.title),
  )) {
    await page.goto(`/dashboards/${dashboard.id}`);
    await openDashboardShareSheet(page);
    await savePdf(page, dashboard.title);
  }
});

test('a quiet portal, and a collection', { tag: '@briefing' }, async ({ page, team }) => {
  await createDashboard(team.analyst, team.workspaceId, { title: 'Costs', collection: 'Finance' });
  const { dashboardId } = await publishEastFall(team);
  await openApp(page, team.analyst);
  await getButton(page, /Lowest in/).tap();
  await getButton(page, 'Dismiss').tap();
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  await captureScreen(page, 'briefing-quiet');

  await page.goto(`/editor?dashboardId=${dashboardId}`);
  await getButton(page, 'Access').tap();
  await page.getByRole('checkbox', { name: 'Finance' }).tap();
  await captureScreen(page, 'briefing-collection');
});

test('sharing a dashboard with names in many scripts', { tag: '@briefing' }, async ({ page, team }) => {
  const rows = range(48).map((index) => ({
    region: `${CITY_NAMES[index % CITY_NAMES.length]} ${index + 1}`,
    amount: 5_000 - 90 * index,
    day: '2026-06-01',
  }));
  const datasetId = await createDataset(team.analyst, team.workspaceId, { ...SMALL_ORDERS, rows });
  const table = { type: 'table', datasetId, options: { columns: ['region', 'day', 'amount'] } };
  const widgets = [createWidgetDefinition(datasetId), table];
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, {
    title: 'Cities · المدن',
    widgets,
  });
  await openApp(page, team.analyst, { path: `/dashboards/${dashboardId}` });
  await openDashboardShareSheet(page);
  await captureScreen(page, 'briefing-share');
  await page.emulateMedia({ colorScheme: 'dark' });
  await savePdf(page, 'Cities');
});
