import { formatIsoDate, parseIsoDate } from '@core/time/calendar';
import { expect } from '@playwright/test';
import { closeSheet, downloadFile, openShareSheet, runValueAction } from '@test/support/browser/analysis';
import { getButton, getSheet, selectOption } from '@test/support/browser/controls';
import { startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { longPress, pinch } from '@test/support/browser/touch';
import { getTile, openDashboard, runTileAction, scrollToTile } from '@test/support/browser/widgets';
import { listStoreCharts, STORE_MONTHS } from '@test/support/chart-cases';
import { createDataset } from '@test/support/content';
import { range } from 'd3-array';

/** Ann orders at nine every day of 2025. Three guests order on one Friday in January, at six. */
const ORDERS = {
  fields: [
    { name: 'Ordered at', type: 'datetime' },
    { name: 'Customer', type: 'text' },
    { name: 'amount', type: 'number' },
  ],
  rows: [
    ...range(365).map((index) => [
      `${formatIsoDate(parseIsoDate('2025-01-01') + index)}T09:00:00`,
      'Ann',
      10,
    ]),
    ...range(60).map((minute) => [
      `2025-01-03T18:${String(minute).padStart(2, '0')}:00`,
      `Guest ${minute % 3}`,
      20,
    ]),
  ],
};

function openStoreChart(page, team, title) {
  const widgets = listStoreCharts(6).filter((widget) => widget.title === title);
  return openDashboard(page, team, { dataset: STORE_MONTHS, widgets, user: team.analyst });
}

test.describe('setting up a chart', { tag: '@charts' }, () => {
  test.beforeEach(async ({ page, team }) => {
    await createDataset(team.analyst, team.workspaceId, ORDERS);
    await openApp(page, team.analyst, { path: '/editor' });
  });

  test('one tap turns a heat map into hour by weekday', async ({ page }) => {
    const sheet = await startWidget(page, 'Heat map');
    await getButton(sheet, /^Hour × weekday of Ordered at/).tap();

    await expect(sheet.getByText(/Friday at 6:00\sPM/)).toBeVisible();
  });

  test('retention finds the customer and the date by itself, and is saved with a text', async ({ page }) => {
    const sheet = await startWidget(page, 'Retention');
    await getButton(sheet, /^Let readers drill into a cohort/).tap();
    await getButton(sheet, /^Let readers drill into a cohort/).waitFor({ state: 'hidden' });
    await getButton(sheet, 'Add').tap();
    await sheet.waitFor({ state: 'hidden' });
    await startWidget(page, 'Text');
    await sheet.getByLabel('Note', { exact: true }).fill('Guests do not return.');
    await getButton(sheet, 'Add').tap();
    await sheet.waitFor({ state: 'hidden' });

    await expect(page.getByText(/25(\.0)?% came back in the month after/)).toBeVisible();
    await expect(getTile(page, 'Text').getByText('Guests do not return.')).toBeVisible();
  });

  test('a line becomes small multiples and keeps its fields', async ({ page }) => {
    const sheet = await startWidget(page, 'Line');
    await selectOption(page, 'Type', 'Small multiples');

    await expect(sheet.getByTestId('plot').getByText('Ann', { exact: true })).toBeVisible();
  });
});

test.describe('reading a chart', { tag: '@charts' }, () => {
  test('a cell of a heat map drills down to its row and its column', async ({ page, team }) => {
    await openStoreChart(page, team, 'Heat map by store');
    await page.getByRole('slider').tap();
    await getButton(page.getByRole('tooltip'), 'Drill down').tap();

    await expect(getButton(page, /drill-down$/)).toHaveText([/^Line: /, /^Store: /]);
  });

  test('a long press on a point of a scatter drills down to its group', async ({ page, team }) => {
    await openStoreChart(page, team, 'Scatter of stores');
    await longPress(page.getByRole('slider'));

    await expect(getButton(page, /drill-down$/)).toHaveText([/^Store: /]);
  });

  test('a step of a waterfall opens its rows in the current period', async ({ page, team }) => {
    await openStoreChart(page, team, 'Waterfall');
    await runValueAction(getTile(page, 'Waterfall'), /^Store 2/, /rows/i);

    await expect(page.getByText(/^R-\d+-\d+$/)).toHaveText(['R-11-2']);
  });

  test('every chart has a table and a CSV file', async ({ page, team }) => {
    test.slow();
    const widgets = listStoreCharts(6).filter(({ title }) => !/by month|receipts/.test(title));
    await openDashboard(page, team, { dataset: STORE_MONTHS, widgets });
    for (const { title } of widgets) {
      await scrollToTile(page, title);
      await openShareSheet(page, title);
      const { bytes } = await downloadFile(getButton(getSheet(page, 'Share'), /CSV/));
      expect(bytes.toString(), title).toContain('Store 2');
      if (await getSheet(page, 'Share').isVisible()) await closeSheet(page, 'Share');

      await runTileAction(page, title, 'Show as table');
      await expect(page.getByRole('table').getByText('Store 2').first(), title).toBeAttached();
      await page.goBack();
    }
  });

  test('two fingers zoom a full-screen line from months to weeks', async ({ page, team }) => {
    const widgets = [{ type: 'line', title: 'Sales', dimension: 'Ordered at', options: { grain: 'month' } }];
    await openDashboard(page, team, { dataset: ORDERS, widgets });
    await runTileAction(page, 'Sales', /Full screen/i);
    await getButton(page, 'Zoom in').waitFor();
    await page.setViewportSize({ width: 844, height: 390 });
    await pinch(page.getByRole('slider'), { startDistance: 80, endDistance: 320 });
    await getButton(page, 'Reset zoom').waitFor();

    await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  });
});
