import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { openMenuItem } from '@test/support/browser/menu';
import { openApp } from '@test/support/browser/sign-in';
import { getTile } from '@test/support/browser/widgets';
import { ORDER_LINES } from '@test/support/order-lines';

const MAX_TAP_COUNT = 8;
/** The tap on the file, in the system's picker. */
const FILE_PICKER_TAP_COUNT = 1;

test(
  'a file becomes a published dashboard with metrics and a period in at most 8 taps',
  { tag: '@editor' },
  async ({ page, team }) => {
    const file = createCsvFile('Shop.csv', [Object.keys(ORDER_LINES.fieldTypes), ...ORDER_LINES.rows]);
    await openApp(page, team.analyst, { path: '/' });
    let tapCount = FILE_PICKER_TAP_COUNT;
    await page.exposeFunction('countTap', () => tapCount++);
    await page.evaluate(() => document.addEventListener('touchstart', () => window.countTap(), true));

    await openMenuItem(page, 'Create dashboard');
    await chooseFile(page, file, 'Start from a file');
    await getButton(page, `Import ${ORDER_LINES.rows.length} rows`).tap();
    await getButton(page, 'Add metrics').tap();
    await getButton(page, 'Add metrics').waitFor({ state: 'hidden' });
    await getButton(page, 'Publish').tap();
    await getButton(page.getByRole('dialog'), 'Publish').tap();

    await expect(page).toHaveURL(/\/dashboards\/\w/);
    // June, the last complete month, has 30 days of 110.
    await expect(getTile(page, 'Revenue')).toContainText('3,300');
    await expect(getTile(page, 'Average order')).toContainText('55');
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  },
);
