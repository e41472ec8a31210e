import { createPeriodFilter } from '@core/queries/period-filters';
import { expect } from '@playwright/test';
import { cross, range } from 'd3-array';

import { getButton, getSheet, waitForSheetToSettle } from '@test/support/browser/controls';
import { createKpiDashboard } from '@test/support/browser/editor';
import { pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { getBar } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, openDashboard } from '@test/support/browser/widgets';

const TAGS = { tag: '@filters' };
/** In 2020 each region has the month's number as its amount, and in 2019 it has 1. */
const ROWS = cross([2019, 2020], range(1, 10), ['North', 'South']).map(([year, month, region]) => ({
  region,
  amount: year === 2020 ? month : 1,
  day: `${year}-0${month}-01`,
}));

const getResetButton = (page) => getButton(page, /Reset$/);

/** Opens on June 2020, in a fiscal year from April. */
async function openReview(page, team) {
  await team.admin.call('updateWorkspace', { workspaceId: team.workspaceId, fiscalYearStartMonth: 4 });
  await openDashboard(page, team, {
    dataset: { rows: ROWS },
    widgets: [
      { type: 'kpi', title: 'Month' },
      { type: 'kpi', title: 'Year', options: { window: { unit: 'year', count: 1 } } },
    ],
    defaultView: (datasetId) => ({
      filters: [createPeriodFilter({ from: '2020-06-01', to: '2020-06-30' })],
      pinnedFields: [{ datasetId, name: 'region', type: 'text' }],
    }),
  });
}

test('a step needs no network, outlasts a restart and is reset', TAGS, async ({ page, team }) => {
  const prefetch = page.waitForResponse((response) => response.request().postData()?.includes('2020-05-31'));
  await openReview(page, team);
  await expect(getBar(page, 'Year', 30)).toBeVisible();
  await expect(getResetButton(page)).toBeHidden();
  await (await prefetch).finished();

  await page.route('**/aggregate', () => undefined);
  await getButton(page, 'Previous period').tap();
  await expect(getBar(page, 'Month', 10)).toBeVisible();
  await expect(getBar(page, 'Year', 18)).toContainText('Apr – May 2020');

  await page.unroute('**/aggregate');
  await page.reload();
  await expect(getButton(page, 'Period: May 2020')).toBeVisible();
  await getResetButton(page).tap();
  await expect(getBar(page, 'Month', 12)).toBeVisible();
});

test('a bookmark keeps a pinned filter and the reader’s comparison', TAGS, async ({ page, team }) => {
  await openReview(page, team);
  await getButton(page, /^Period: /).tap();
  await waitForSheetToSettle(page, 'Period');
  await getButton(page, /^Compare with/).tap();
  await page.getByRole('radio', { name: /^Last year The same/ }).tap();
  await expect(getSheet(page)).toBeHidden();
  await getButton(page, 'region').tap();
  await pickValue(page, 'North');
  await page.keyboard.press('Escape');
  await getButton(page, 'Bookmarks').tap();
  await page.getByRole('textbox', { name: 'Add current view' }).fill('North');
  await getButton(page, 'Add').tap();
  await expect(page.getByRole('radio', { name: /^North.*vs last year/ })).toBeChecked();
  await page.keyboard.press('Escape');

  await getResetButton(page).tap();
  await expect(getTile(page, 'Month')).toContainText(/vs\sMay\s2020/);
  await getButton(page, 'Bookmarks').tap();
  await page.getByRole('radio', { name: /^North/ }).tap();
  await expect(getBar(page, 'Month', 6)).toContainText(/vs\sJun\s2019/);
});

test('an author sets the default view', TAGS, async ({ page, team }) => {
  const dashboardId = await createKpiDashboard(team, ['Total']);
  await openApp(page, team.analyst, { path: `/dashboards/${dashboardId}` });
  await getButton(page, 'Edit').tap();
  await getButton(page, /^Default view/).tap();
  await page.getByRole('checkbox', { name: 'region' }).tap();
  await getButton(getSheet(page, 'Default view'), 'Period: All dates').tap();
  await waitForSheetToSettle(page, 'Period');
  await page.getByRole('radio', { name: 'Last 30 days' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, /^Save/).tap();

  await expect(getButton(page, /^Period: /)).toContainText('Last 30 days');
  await expect(getButton(page, 'region')).toBeVisible();
  await expect(getResetButton(page)).toBeHidden();
});
