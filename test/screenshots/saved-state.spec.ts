import { getSheet } from '@test/support/browser/controls';
import { applyFilters, getFilterBar, pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { goOffline } from '@test/support/browser/network';
import { getBar, getCard, getCardValue, publishRegions } from '@test/support/browser/portal';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';

test('an expired cache', async ({ page, context, team }) => {
  await publishRegions(team);
  await openApp(page, team.viewer);
  await getCardValue(page, 'Regions', 15).waitFor();
  await goOffline(context);
  await page.evaluate(() => {
    for (const [key, text] of Object.entries(localStorage)) {
      if (!key.startsWith('cache-entry:')) continue;
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(text), fetchedAt: 0 }));
    }
  });

  await page.reload();
  await page.getByText('Connect to continue').waitFor();
  await captureScreen(page, 'offline-expired');
});

test('a bookmark that changes the global filter', async ({ page, team }) => {
  const openBookmarks = () => getFilterBar(page).getByRole('button', { name: 'Bookmarks' }).tap();
  const bookmark = getSheet(page).getByRole('radio', { name: 'South view' });
  await publishRegions(team);
  await openApp(page, team.viewer);
  await page.getByRole('button', { name: 'Add global filter' }).tap();
  await pickValue(page, 'South');
  await applyFilters(page);
  await getCard(page, 'Regions').tap();
  await openBookmarks();
  await page.getByRole('textbox', { name: 'Add current view' }).fill('South view');
  await page.keyboard.press('Enter');
  await bookmark.tap();
  await getFilterBar(page)
    .getByRole('button', { name: /^Remove/ })
    .tap();
  await getBar(page, 'North', 15).waitFor();

  await openBookmarks();
  await bookmark.tap();
  await getSheet(page).waitFor({ state: 'hidden' });
  await captureScreen(page, 'bookmark-global-undo');
});
