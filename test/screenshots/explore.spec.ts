import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { getButton, waitForSheetToSettle } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset } from '@test/support/content';
import { ORDER_LINES } from '@test/support/order-lines';

test('Explore', { tag: '@editor' }, async ({ page, team }) => {
  const rows = generateOrders({ rowCount: 3_000, lastDate: '2025-10-14' });
  await createDataset(team.analyst, team.workspaceId, { fields: ORDER_FIELDS, rows });
  await createDashboard(team.analyst, team.workspaceId, { isPublished: false });
  await openApp(page, team.analyst, { path: '/explore' });
  await getButton(page, 'Add to dashboard').waitFor();
  await captureScreen(page, 'explore');

  await page.getByRole('radio', { name: 'Pivot' }).tap();
  await page.getByRole('table').waitFor();
  await captureScreen(page, 'explore-pivot');

  await getButton(page, 'Add to dashboard').tap();
  await waitForSheetToSettle(page, 'Add to dashboard');
  await captureScreen(page, 'explore-add');
});

test('a dashboard from a file', { tag: '@editor' }, async ({ page, team }) => {
  await openApp(page, team.analyst, { path: '/editor' });
  await getButton(page, 'Start from a file').waitFor();
  await captureScreen(page, 'proposal-start');

  await chooseFile(
    page,
    createCsvFile('Shop.csv', [Object.keys(ORDER_LINES.fieldTypes), ...ORDER_LINES.rows]),
    'Start from a file',
  );
  await getButton(page, /^Import \d+ rows/).tap();
  await getButton(page, 'Add metrics').waitFor();
  await captureScreen(page, 'proposal-metrics');
});
