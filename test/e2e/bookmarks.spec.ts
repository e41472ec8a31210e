import { expect } from '@playwright/test';

import { getSheet } from '@test/support/browser/controls';
import { applyFilters, getFilterBar, openFilterSheet, pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { getBar, getCard, publishRegions } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { longPress } from '@test/support/browser/touch';
import { openDashboard } from '@test/support/browser/widgets';

const openBookmarks = (page) => getFilterBar(page).getByRole('button', { name: 'Bookmarks' }).tap();
const getBookmark = (page, name) => getSheet(page).getByRole('radio', { name });

async function addBookmark(page, name) {
  await page.getByRole('textbox', { name: 'Add current view' }).fill(name);
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await expect(getBookmark(page, name)).toBeChecked();
}

test(
  'a bookmark restores a drill-down without leaving the page',
  { tag: ['@filters', '@acceptance'] },
  async ({ page, team }) => {
    await openDashboard(page, team);
    await longPress(getBar(page, 'South', 7));
    await expect(getBar(page, 'North', 15)).toBeHidden();
    const dashboardUrl = page.url();
    await openBookmarks(page);
    await addBookmark(page, 'South view');
    await page.getByRole('button', { name: 'Close' }).tap();

    await openFilterSheet(page);
    await page.getByRole('button', { name: 'Clear (1)' }).tap();
    await applyFilters(page);
    await expect(getBar(page, 'North', 15)).toBeVisible();

    await openBookmarks(page);
    await expect(getBookmark(page, 'South view')).not.toBeChecked();
    await getBookmark(page, 'South view').tap();
    await expect(getFilterBar(page)).toContainText('region: South');
    await expect(getBar(page, 'North', 15)).toBeHidden();
    await expect(getBar(page, 'South', 7)).toBeVisible();
    await expect(page).toHaveURL(dashboardUrl);
  },
);

test(
  'a bookmark is renamed, deleted and restored, and outlasts a restart',
  { tag: '@filters' },
  async ({ page, team }) => {
    await openDashboard(page, team);
    await openBookmarks(page);
    await addBookmark(page, 'Everything');

    await page.getByRole('button', { name: 'Rename Everything' }).tap();
    await page.getByRole('textbox', { name: 'New name' }).fill('Overview');
    await page.getByRole('button', { name: 'Save' }).tap();
    await page.getByRole('button', { name: 'Delete Overview' }).tap();
    await expect(page.getByText('No bookmarks yet')).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(getBookmark(page, 'Overview')).toBeVisible();

    await page.reload();
    await openBookmarks(page);
    await expect(getBookmark(page, 'Overview')).toBeVisible();
  },
);

test(
  'a bookmark restores the global filter, and a lost answer stores it once',
  { tag: ['@filters', '@captions'] },
  async ({ page, team }) => {
    await publishRegions(team);
    await openApp(page, team.viewer);
    await page.getByRole('button', { name: 'Add global filter' }).tap();
    await pickValue(page, 'South');
    await Promise.all([page.waitForResponse(/documents:commit/), applyFilters(page)]);
    await getCard(page, 'Regions').tap();
    await openBookmarks(page);
    await page.route(/documents:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await addBookmark(page, 'South view');
    await expect(page.getByRole('textbox', { name: 'Add current view' })).toBeEmpty();
    await page.getByRole('button', { name: 'Close' }).tap();

    await getFilterBar(page)
      .getByRole('button', { name: /^Remove/ })
      .tap();
    await expect(getBar(page, 'North', 15)).toBeVisible();
    await openBookmarks(page);
    await expect(getBookmark(page, 'South view')).toHaveCount(1);
    await expect(getBookmark(page, 'South view')).not.toBeChecked();
    await getBookmark(page, 'South view').tap();
    await expect(getFilterBar(page)).toContainText('region: South');
    await expect(getBar(page, 'North', 15)).toBeHidden();

    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(getBar(page, 'North', 15)).toBeVisible();
  },
);
