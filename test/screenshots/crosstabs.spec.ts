import { createPeriodFilter } from '@core/queries/period-filters';
import { bindDataset, MONTHLY_REVIEW } from '@dev/sample/dashboards';
import { createOrderMetrics } from '@dev/sample/metrics';
import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { closeSheet, openShareSheet } from '@test/support/browser/analysis';
import { getButton, getSheet } from '@test/support/browser/controls';
import { startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, scrollToTile } from '@test/support/browser/widgets';
import { createDashboard, createDataset } from '@test/support/content';

const HISTORY = { rowCount: 9_000, lastDate: '2025-10-14' };

async function createReview({ analyst, workspaceId }) {
  const datasetId = await createDataset(analyst, workspaceId, {
    fields: ORDER_FIELDS,
    rows: generateOrders(HISTORY),
  });
  await createOrderMetrics(analyst, { workspaceId, datasetId }, HISTORY);
  const defaultView = { filters: [createPeriodFilter({ from: '2025-09-01', to: '2025-09-30' })] };
  const review = { ...bindDataset(MONTHLY_REVIEW, datasetId), defaultView };
  await createDashboard(analyst, workspaceId, {
    ...review,
    title: 'Regions',
    widgets: review.widgets.slice(2, 3),
  });
  return (await createDashboard(analyst, workspaceId, review)).dashboardId;
}

test('the monthly review', { tag: '@charts' }, async ({ page, team }) => {
  await openApp(page, team.analyst, { path: `/dashboards/${await createReview(team)}` });
  await scrollToTile(page, 'Revenue');
  await captureScreen(page, 'crosstab-monthly-review');

  await getButton(getTile(page, 'By region'), 'North').tap();
  await scrollToTile(page, 'By region');
  await getButton(getTile(page, 'By region'), /^North: Margin/).tap();
  await captureScreen(page, 'crosstab-summary-details');
  await getButton(page, 'What changed?').tap();
  await page.getByRole('radiogroup', { name: 'Explain by' }).waitFor();
  await captureScreen(page, 'crosstab-change');
  await closeSheet(page, 'What changed?');

  await scrollToTile(page, 'Revenue by category');
  await captureScreen(page, 'crosstab-pivots');

  await getButton(page, 'More actions: Revenue by category').tap();
  await getButton(getSheet(page, 'Revenue by category'), /Full screen/i).tap();
  await page.waitForURL(/widgets/);
  await captureScreen(page, 'crosstab-full-screen');

  await page.goBack();
  await openShareSheet(page, 'Revenue by category');
  await captureScreen(page, 'crosstab-share');

  await page.goto('/');
  await page.getByText('North').waitFor();
  await captureScreen(page, 'crosstab-thumbnail');
});

test('the form of a summary table', { tag: '@editor' }, async ({ page, team }) => {
  const dashboardId = await createReview(team);
  await openApp(page, team.analyst, { path: `/editor?dashboardId=${dashboardId}` });
  const sheet = await startWidget(page, 'Summary table');
  await captureScreen(page, 'crosstab-form');

  await getButton(sheet, /^Amount.*Value/).tap();
  await sheet.getByRole('checkbox', { name: 'Share' }).tap();
  await captureScreen(page, 'crosstab-form-measure');
});
