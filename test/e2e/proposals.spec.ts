import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { openMenuItem } from '@test/support/browser/menu';
import { openApp } from '@test/support/browser/sign-in';
import { getTile } from '@test/support/browser/widgets';
import { ORDER_LINES } from '@test/support/order-lines';

const DAILY_REVENUE = 110;
const MAX_TAP_COUNT = 8;
/** The tap on the file, in the system's picker. */
const FILE_PICKER_TAP_COUNT = 1;

/** The rows of `ORDER_LINES`, moved so that the last is on `lastDate`. Only current data gets a period. */
function shiftOrderLines(lastDate) {
  const dayOffset = parseIsoDate(lastDate) - parseIsoDate(ORDER_LINES.rows.at(-1)[1]);
  return ORDER_LINES.rows.map((row) => row.with(1, formatIsoDate(parseIsoDate(row[1]) + dayOffset)));
}

test(
  'a file becomes a published dashboard with metrics and a period in at most 8 taps',
  { tag: '@editor' },
  async ({ page, team }) => {
    const now = new Date();
    const rows = shiftOrderLines(now.toISOString().slice(0, 10));
    const file = createCsvFile('Shop.csv', [Object.keys(ORDER_LINES.fieldTypes), ...rows]);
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
    const lastMonthDayCount = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), 0)).getUTCDate();
    await expect(getTile(page, 'Revenue')).toContainText(
      (lastMonthDayCount * DAILY_REVENUE).toLocaleString('en-US'),
    );
    await expect(getTile(page, 'Average order')).toContainText('55');
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  },
);
