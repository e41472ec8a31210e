import { expect } from '@playwright/test';
import { downloadFile, openShareSheet, runValueAction } from '@test/support/browser/analysis';
import { getButton, getSheet, selectOption } from '@test/support/browser/controls';
import { startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { drag, longPress } from '@test/support/browser/touch';
import { getTile, openDashboard } from '@test/support/browser/widgets';
import { createDataset } from '@test/support/content';
import { range } from 'd3-array';

/** Store n sells n in May and 2n in June. The even stores are in the North. */
const SALES = {
  fields: [
    { name: 'region', type: 'text' },
    { name: 'store', type: 'text' },
    { name: 'amount', type: 'number' },
    { name: 'day', type: 'date' },
  ],
  rows: range(1, 61).flatMap((number) =>
    ['2026-05-01', '2026-06-01'].map((day, index) => ({
      region: number % 2 === 0 ? 'North' : 'South',
      store: `Store ${number}`,
      amount: number * (index + 1),
      day,
    })),
  ),
};
const measures = [{ measure: { field: 'amount', aggregation: 'sum' } }];

function openTable(page, team, widget, user = team.viewer) {
  const options = { measures, ...widget.options };
  return openDashboard(page, team, {
    dataset: SALES,
    widgets: [{ type: 'summary', title: 'Sales', ...widget, options }],
    user,
  });
}

test.describe('summary tables and pivots', { tag: '@charts' }, () => {
  test('an analyst builds a summary table with a change column', async ({ page, team }) => {
    await createDataset(team.analyst, team.workspaceId, SALES);
    await openApp(page, team.analyst, { path: '/editor' });
    const sheet = await startWidget(page, 'Summary table');
    await selectOption(page, 'Rows', 'region');
    await getButton(sheet, /^Amount.*Value/).tap();
    await sheet.getByRole('checkbox', { name: 'vs prior period' }).tap();
    await getButton(sheet, 'Add').tap();

    await expect(page.getByText(/^Jun\s2026 vs\sMay\s2026$/)).toHaveCount(1);
    await expect(page.getByText('+100%')).toHaveCount(3);
  });

  test('a viewer expands a group, reads all its inner groups and drills into one', async ({ page, team }) => {
    await openTable(page, team, { options: { innerDimension: { field: 'store' } } });
    const tile = getTile(page, 'Sales');
    await getButton(tile, 'North').tap();
    await getButton(tile, 'Show all 30').tap();
    await longPress(getButton(tile, 'North, Store 2: Amount 6'));

    await expect(getButton(tile, 'Total: Amount 6')).toBeVisible();
  });

  test('the order chosen in a tile holds on all pages of the full screen', async ({ page, team }) => {
    await openTable(page, team, { dimension: 'store' });
    await getButton(page.getByRole('columnheader'), /^Amount/).tap();
    await getButton(page, 'Store 1: Amount 3').waitFor();
    await getButton(page, 'Show all 60').tap();
    await getButton(page, 'Next page').tap();

    await expect(getButton(page, 'Store 60: Amount 180')).toBeVisible();
  });

  test('an export holds the groups of all pages and the total', async ({ page, team }) => {
    await openTable(page, team, { dimension: 'store' });
    await openShareSheet(page, 'Sales');
    const { bytes } = await downloadFile(getButton(getSheet(page, 'Share'), /CSV/));

    const lines = bytes.toString().trim().split(/\r?\n/);
    expect(lines.filter((line) => line.startsWith('Store '))).toHaveLength(60);
    expect(lines).toContain('Total,5490');
  });

  test('a scrolled pivot keeps its header, labels and total in view', async ({ page, team }) => {
    await openTable(page, team, {
      type: 'pivot',
      dimension: 'amount',
      options: { columnDimension: { field: 'store' } },
    });
    await getButton(page, /^Show all/).tap();
    await page.getByRole('button', { name: 'Next page' }).waitFor();
    const table = page.getByRole('table');
    await drag(table, { y: -300 });
    await drag(table, { position: { x: 0.9, y: 0.5 }, x: -300 });

    await expect(getButton(table, '120')).not.toBeInViewport();
    await expect(getButton(table, /^Total, Store 60/)).not.toBeInViewport();
    await expect(table.getByRole('columnheader').first()).toBeInViewport({ ratio: 1 });
    await expect(getButton(table, 'Total')).toBeInViewport({ ratio: 1 });
  });

  test('a pivot by month opens on its latest months', async ({ page, team }) => {
    const rows = range(1, 10).map((month) => ({ region: 'North', amount: month, day: `2026-0${month}-01` }));
    const options = { measures, columnDimension: { field: 'day', grain: 'month' } };
    await openDashboard(page, team, { dataset: { ...SALES, rows }, widgets: [{ type: 'pivot', options }] });

    await expect(getButton(page, /^North, Sep\w*\s2026/)).toBeInViewport();
  });

  test('a cell of a pivot opens its rows', async ({ page, team }) => {
    await openTable(
      page,
      team,
      { type: 'pivot', options: { columnDimension: { field: 'day', grain: 'month' } } },
      team.analyst,
    );
    await runValueAction(getTile(page, 'Sales'), /^North, May\s2026: Amount 930/, 'See rows');

    await expect(page.getByRole('dialog').getByText(/30 rows/)).toBeVisible();
  });
});
