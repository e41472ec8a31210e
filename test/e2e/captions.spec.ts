import { read, utils } from '@e965/xlsx';
import { expect } from '@playwright/test';
import { closeSheet, downloadFile, openShareSheet, runValueAction } from '@test/support/browser/analysis';
import { failQueries, storeGlobalFilters, viewDashboardBeforeLoad } from '@test/support/browser/captions';
import { getButton, getSheet, waitForSheetToSettle } from '@test/support/browser/controls';
import { applyFilters, openFilterSheet } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { goOffline, goOnline } from '@test/support/browser/network';
import { getBar, getCard, getCardValue } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, openDashboard } from '@test/support/browser/widgets';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';
import { WEEKLY_ORDERS } from '@test/support/weekly-orders';

const TAGS = { tag: '@captions' };

async function downloadWorkbook(page) {
  const { name, bytes } = await downloadFile(getButton(page, 'Share Excel'));
  const { Data, About } = read(bytes).Sheets;
  const listRows = (sheet) => utils.sheet_to_json(sheet, { header: 1 });
  return { name, rows: listRows(Data), notes: listRows(About).flat() };
}

test(
  'closing a field withdraws its breakdown and drill-down from an open dashboard',
  TAGS,
  async ({ page, team }) => {
    const widget = { title: 'By region' };
    const { datasetId, dashboardId } = await openDashboard(page, team, {
      dataset: WEEKLY_ORDERS,
      widgets: [widget],
    });
    const sheet = getSheet(page, 'Break down by');
    await runValueAction(getTile(page, 'By region'), /^South: 800/, 'Break down by');
    await expect(sheet).toContainText(/Amount: 800.*region: South/);

    await createDashboard(team.analyst, team.workspaceId, {
      dashboardId,
      baseRevision: 1,
      widgets: [createWidgetDefinition(datasetId, widget)],
      viewerFields: { [datasetId]: ['product'] },
    });

    await expect(sheet).toContainText('“region” is not available on this dashboard');
    await closeSheet(page, 'Break down by');
    await expect(page.getByText('Hold a bar to drill down')).toBeHidden();
    await getBar(page, 'South', 800).tap();
    await expect(page.getByRole('tooltip').getByRole('button')).toHaveAccessibleName('Close');
  },
);

test(
  'offline, the tiles that missed a load are marked until they are renewed',
  TAGS,
  async ({ page, context, team }) => {
    await viewDashboardBeforeLoad(page, team);

    await goOffline(context);
    await getCard(page, 'Regions').tap();

    await expect(getTile(page, 'Total')).toContainText(/22.*Outdated/);
    await expect(getTile(page, 'By region')).not.toContainText('Outdated');
    await expect(page.getByText('Some widgets show outdated data')).toBeVisible();

    await goOnline(context);
    await expect(getBar(page, 'Total', 122)).toBeVisible();
    await expect(page.getByText(/outdated/i)).toHaveCount(0);
  },
);

test(
  'a card that cannot be renewed says so, keeps its badge and recovers by itself',
  TAGS,
  async ({ page, team }) => {
    await storeGlobalFilters(team, team.viewer, [
      { field: 'carrier', type: 'text', op: 'in', values: ['Kestrel'] },
    ]);
    const addToNorth = await viewDashboardBeforeLoad(page, team);

    await failQueries(page);
    await addToNorth(61);

    await expect(getCard(page, 'Regions')).toContainText(/115.*Outdated/);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(page.getByText('filter not applied')).toBeVisible();

    await page.unroute('**/aggregate');
    await expect(getCardValue(page, 'Regions', 176)).toBeVisible();
  },
);

test(
  'a global range that cuts the chosen one is named, and one tap removes it',
  TAGS,
  async ({ page, team }) => {
    await storeGlobalFilters(team, team.viewer, [
      { field: 'day', type: 'date', op: 'between', values: ['2020-01-01', '2020-01-31'] },
    ]);
    const rows = [{ region: 'North', amount: 3, day: new Date().toISOString().slice(0, 10) }];
    await openDashboard(page, team, { dataset: { ...SMALL_ORDERS, rows } });
    const message = 'The global range “January 2020” leaves none of these days.';

    await openFilterSheet(page);
    await getSheet(page)
      .getByRole('radio', { name: /^Last 7 days/ })
      .tap();
    await expect(getSheet(page)).toContainText(message);
    await applyFilters(page);
    await expect(page.getByText(message)).toHaveCount(1);
    await getButton(page, 'Remove global range').tap();

    await expect(getBar(page, 'North', 3)).toBeVisible();
  },
);

test('a table is shared whole as a workbook with its caption', TAGS, async ({ page, team }) => {
  const rows = Array.from({ length: 3_000 }, (_unused, amount) => ({
    region: '=North',
    amount,
    day: '2026-06-01',
  }));
  const widget = {
    type: 'table',
    title: 'Orders',
    options: { columns: ['region', 'day', 'amount'] },
    localFilters: [{ field: 'amount', op: 'between', values: [100, null] }],
  };
  await openDashboard(page, team, { dataset: { ...SMALL_ORDERS, rows }, widgets: [widget] });
  await openShareSheet(page, 'Orders');

  const workbook = await downloadWorkbook(page);

  expect(workbook.rows).toHaveLength(1 + 2_900);
  expect(workbook.rows.at(-1)).toEqual(['=North', 46_174, 2_999]);
  expect(workbook.notes).toEqual(['Orders', 'amount: from 100', expect.stringMatching(/^Data as of/)]);
});

test('an analyst downloads another member’s dataset', TAGS, async ({ page, team }) => {
  const datasetId = await createDataset(team.admin, team.workspaceId);
  await openApp(page, team.analyst, { path: `/datasets/${datasetId}` });

  await getButton(page, 'Download all rows').tap();
  await waitForSheetToSettle(page, 'Download all rows');
  const { name, bytes } = await downloadFile(getButton(page, 'Share CSV'));

  expect(name).toBe('Orders.csv');
  expect(bytes.toString()).toBe(
    '\ufeffregion,amount,day\r\nNorth,10,2026-06-01\r\nNorth,5,2026-06-02\r\nSouth,7,2026-06-03',
  );
});
