// Firestore bills each read, by the app or by the server.
import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import { createPeriodFilter } from '@core/queries/period-filters';
import { MS_PER_DAY } from '@core/time/calendar';
import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { countDocumentReads } from '@test/support/document-reads';
import { range } from 'd3-array';

const MAX_READ_COUNT = 6;
/** Tiles below the screen mount after the first ones are drawn, and could call again. */
const SETTLE_MS = 1_500;
const WIDGET_SHAPES = [
  { type: 'line', dimension: 'day', options: { forecastPeriods: 3 } },
  { type: 'kpi', dimension: null },
  { type: 'kpi', dimension: null, aggregation: 'avg' },
  { type: 'bar' },
];

const formatDaysAgo = (dayCount) => new Date(Date.now() - dayCount * MS_PER_DAY).toISOString().slice(0, 10);

/** Twenty widgets with forecasts, under a period that can be stepped. Returns the dashboard's path. */
async function publishFullDashboard({ analyst, workspaceId }) {
  const rows = range(200).map((index) => ({
    region: 'North',
    amount: index % 17,
    day: formatDaysAgo(index),
  }));
  const datasetId = await createDataset(analyst, workspaceId, { rows });
  const { dashboardId } = await createDashboard(analyst, workspaceId, {
    widgets: range(MAX_WIDGETS_PER_DASHBOARD).map((slot) =>
      createWidgetDefinition(datasetId, WIDGET_SHAPES[slot % WIDGET_SHAPES.length]),
    ),
    defaultView: { filters: [createPeriodFilter({ from: formatDaysAgo(89), to: formatDaysAgo(0) })] },
  });
  return `/dashboards/${dashboardId}`;
}

/** Ends when the portal has made its own calls. */
async function openPortal(page, user) {
  const kinds = ['definitions', 'findings', 'widget'];
  await Promise.all([
    ...kinds.map((kind) =>
      page.waitForResponse((response) => response.request().postData()?.includes(`"kind":"${kind}"`)),
    ),
    openApp(page, user),
  ]);
}

/** The server's reads from `open` until the dashboard has settled, and the app's own requests for documents. */
async function countOpeningReads(page, open) {
  let appRequestCount = 0;
  page.on('request', (request) => {
    if (/addTarget|batchGet/.test(`${request.url()} ${request.postData()}`)) appRequestCount++;
  });
  const serverReadCount = await countDocumentReads(async () => {
    await open();
    await expect(page.getByText(/^Forecast for/).first()).toBeVisible();
    await page.waitForTimeout(SETTLE_MS);
  });
  return { serverReadCount, appRequestCount };
}

test('opening twenty widgets from their card costs at most six reads', async ({ page, team }) => {
  await publishFullDashboard(team);
  await openPortal(page, team.viewer);

  const { serverReadCount, appRequestCount } = await countOpeningReads(page, () =>
    getCard(page, 'Sales').tap(),
  );

  expect(appRequestCount).toBe(0);
  expect(serverReadCount).toBeLessThanOrEqual(MAX_READ_COUNT);
});

test('a link that starts the app leaves the portal’s cards unqueried until Back', async ({ page, team }) => {
  const path = await publishFullDashboard(team);
  await openPortal(page, team.viewer);

  const { serverReadCount } = await countOpeningReads(page, () => page.goto(path));
  await getButton(page, 'Back').tap();

  expect(serverReadCount).toBeLessThanOrEqual(MAX_READ_COUNT);
  await expect(getCard(page, 'Sales')).toBeVisible();
});
