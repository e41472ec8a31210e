import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { longPress } from '@test/support/browser/touch';
import { getTile, openDashboard, scrollToTile } from '@test/support/browser/widgets';

const DOLLARS = { style: 'currency', currency: 'USD' };
const THIRTEEN_WEEKS = [{ field: 'Order date', op: 'between', values: ['2026-09-28', '2026-12-27'] }];
const ORDERS = { fields: ORDER_FIELDS, rows: generateOrders({ rowCount: 2_000 }) };
const RECENT_ORDERS = {
  fields: ORDER_FIELDS,
  rows: generateOrders({ rowCount: 6_400 })
    .filter((order) => order['Order date'] >= '2026-06-29')
    .map(amplifyPattern),
};

/** Adds growth and a peak week that stand out from the noise of a small sample. */
function amplifyPattern(order, index) {
  const isPeakWeek = order['Order date'] >= '2026-11-23' && order['Order date'] <= '2026-11-29';
  return { ...order, Amount: Math.round(order.Amount * (0.5 + index / 500) * (isPeakWeek ? 1.8 : 1)) };
}

function createRevenueWidget(type, title, dimension, options = {}, overrides = {}) {
  return {
    type,
    title,
    dimension,
    measure: 'Amount',
    options: { format: DOLLARS, ...options },
    ...overrides,
  };
}

/** Keeps the tile at the top of the screen while each variant changes the heights of those above it. */
async function captureTile(page, title, name) {
  await scrollToTile(page, title);
  const timer = await getTile(page, title).evaluate((tile) => setInterval(() => tile.scrollIntoView(), 50));
  await captureScreen(page, `charts-${name}`);
  await page.evaluate((id) => clearInterval(id), timer);
}

async function chooseMenuAction(page, title, action) {
  await getTile(page, title).getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: action }).tap();
}

test('widgets, tooltips and full screen', async ({ page, team }) => {
  const recent = { localFilters: THIRTEEN_WEEKS };
  const columns = ['Product', 'Order date', 'Region', 'Channel', 'Amount', 'Quantity'];
  await openDashboard(page, team, {
    user: team.analyst,
    dataset: RECENT_ORDERS,
    widgets: [
      createRevenueWidget('kpi', 'Revenue', null, {}, recent),
      createRevenueWidget(
        'kpi',
        'On time',
        null,
        { format: { style: 'percent' } },
        { measure: 'On time', aggregation: 'avg' },
      ),
      createRevenueWidget('line', 'Revenue by week', 'Order date', {}, recent),
      createRevenueWidget('bar', 'Revenue by region', 'Region'),
      createRevenueWidget('bar', 'Revenue by product', 'Product'),
      { type: 'table', title: 'Orders', dimension: null, measure: null, options: { columns } },
    ],
  });
  const plot = getTile(page, 'Revenue by week').getByRole('slider');
  await expect(plot).toBeVisible();
  await captureScreen(page, 'charts-dashboard');

  await plot.tap({ position: { x: 235, y: 80 } });
  await captureTile(page, 'Revenue by week', 'line-tooltip');

  await page.getByRole('button', { name: /^Revenue: / }).tap();
  await captureScreen(page, 'charts-kpi-tooltip');
  await page.getByRole('button', { name: 'Full screen' }).tap();
  await captureScreen(page, 'charts-kpi-full-screen');
  await page.goBack();

  await getTile(page, 'Revenue by week').getByRole('radio', { name: 'Day' }).tap();
  await expect(page.getByRole('button', { name: 'Earlier dates' })).toBeEnabled();
  await captureTile(page, 'Revenue by week', 'line-by-day');

  await chooseMenuAction(page, 'Revenue by week', 'Show as table');
  await captureScreen(page, 'charts-line-as-table');
  await page.goBack();

  await captureTile(page, 'Revenue by region', 'bars');
  await page.getByRole('button', { name: /^South: / }).tap();
  await captureTile(page, 'Revenue by region', 'bar-tooltip');
  await page.keyboard.press('Escape');

  await captureTile(page, 'Orders', 'table');
  await page.getByRole('button', { name: 'Open table' }).tap();
  await captureScreen(page, 'charts-table-full-screen');
});

test('moving average, prior periods and targets', async ({ page, team }) => {
  const during = (from, to) => ({
    localFilters: [{ field: 'Order date', op: 'between', values: [from, to] }],
  });
  const lastYear = during('2026-01-01', '2026-12-31');
  await openDashboard(page, team, {
    dataset: ORDERS,
    widgets: [
      createRevenueWidget(
        'line',
        'Previous period',
        'Order date',
        { comparison: 'previous-period' },
        { localFilters: THIRTEEN_WEEKS },
      ),
      createRevenueWidget(
        'line',
        'Previous year',
        'Order date',
        { comparison: 'previous-year', grain: 'month' },
        lastYear,
      ),
      createRevenueWidget('kpi', 'Revenue', null, { target: 100_000, comparison: 'previous-year' }, lastYear),
      createRevenueWidget(
        'kpi',
        'Delivery days',
        null,
        { format: { style: 'number' }, target: 2, goodDirection: 'down' },
        { measure: 'Delivery days', aggregation: 'avg' },
      ),
    ],
  });
  await getTile(page, 'Previous period').getByRole('checkbox', { name: '4-week average' }).tap();
  await captureTile(page, 'Previous period', 'moving-average');

  await scrollToTile(page, 'Previous year');
  await getTile(page, 'Previous year')
    .getByRole('slider')
    .tap({ position: { x: 100, y: 80 } });
  await captureTile(page, 'Previous year', 'previous-year');
  await captureTile(page, 'Revenue', 'targets');

  await chooseMenuAction(page, 'Previous year', 'Full screen');
  await page.getByRole('checkbox', { name: '3-month average' }).tap();
  await captureScreen(page, 'charts-line-full-screen');
});

test('splits, bins and transforms', async ({ page, team }) => {
  const byChannel = { splitBy: 'Channel' };
  await openDashboard(page, team, {
    dataset: ORDERS,
    widgets: [
      createRevenueWidget('line', 'Lines', 'Order date', { splitBy: 'Category' }),
      createRevenueWidget('bar', 'Stacked columns', 'Order date', byChannel),
      createRevenueWidget('bar', 'Grouped columns', 'Order date', {
        ...byChannel,
        seriesLayout: 'grouped',
        grain: 'quarter',
      }),
      createRevenueWidget('bar', '100% bars', 'Region', { ...byChannel, seriesLayout: 'percent' }),
      createRevenueWidget('bar', 'Grouped bars', 'Region', { ...byChannel, seriesLayout: 'grouped' }),
      createRevenueWidget('bar', 'Top products', 'Product', { topCount: 4, comparison: 'previous-year' }),
      {
        title: 'Delivery times',
        dimension: 'Delivery days',
        measure: null,
        aggregation: 'count',
        options: { isBinned: true },
      },
      createRevenueWidget('line', 'Running total', 'Order date', { transform: 'running-total' }),
      createRevenueWidget('bar', 'Weekly columns', 'Order date', { grain: 'week' }),
      createRevenueWidget('bar', 'Share of total', 'Segment', { transform: 'share-of-total' }),
    ],
  });
  await captureTile(page, 'Lines', 'split-lines');
  await getTile(page, 'Lines')
    .getByRole('slider')
    .tap({ position: { x: 80, y: 80 } });
  await captureTile(page, 'Lines', 'split-tooltip');
  await captureTile(page, 'Grouped columns', 'split-columns');
  await captureTile(page, 'Grouped bars', 'split-bars');
  await captureTile(page, 'Top products', 'compared-bars');
  await captureTile(page, 'Delivery times', 'bins');
  await captureTile(page, 'Weekly columns', 'columns');
});

test('extreme data and states', async ({ page, team }) => {
  const names = ['amount', 'zero', 'blank', 'huge', 'tiny'];
  const fields = [
    { name: 'region', type: 'text' },
    { name: 'day', type: 'date' },
    ...names.map((name) => ({ name, type: 'number' })),
  ];
  const regions = [
    'North',
    'South',
    'The northern islands, their coastal waters and all depots that serve them',
    null,
  ];
  const rows = regions.map((region, index) => ({
    region,
    day: `2026-06-0${index + 1}`,
    amount: [40, -25, 12, 3][index],
    zero: 0,
    huge: 9.87e14 + index * 1e10,
    tiny: (index + 1) * 1.5e-7,
  }));
  const overTime = { type: 'line', dimension: 'day' };
  const onlyIn = (region) => ({ localFilters: [{ field: 'region', op: 'in', values: [region] }] });
  await openDashboard(page, team, {
    dataset: { fields, rows },
    widgets: [
      { type: 'kpi', title: 'Huge total with a very long title', measure: 'huge', options: { target: 5e15 } },
      { type: 'kpi', title: 'All blank', measure: 'blank' },
      { title: 'Negative values' },
      { title: 'No rows', ...onlyIn('West') },
      { ...overTime, title: 'One point', localFilters: [{ field: 'day', op: 'eq', values: ['2026-06-01'] }] },
      { ...overTime, title: 'All zero', measure: 'zero' },
      { ...overTime, title: 'Huge values', measure: 'huge' },
      { ...overTime, title: 'Tiny values', measure: 'tiny' },
      { title: 'Negative columns', dimension: 'day' },
      { title: 'Zero bars', measure: 'zero', ...onlyIn('North') },
    ],
  });
  await expect(page.getByRole('button', { name: 'North: 40' })).toBeVisible();
  await captureScreen(page, 'charts-extremes');
  await captureTile(page, 'One point', 'one-point');
  await captureTile(page, 'Huge values', 'magnitudes');
  await captureTile(page, 'Negative columns', 'negative-columns');

  await page.route('**/aggregate', () => {});
  await longPress(page.getByRole('button', { name: 'North: 40' }));
  await getTile(page, 'All blank').scrollIntoViewIfNeeded();
  await captureScreen(page, 'charts-stale');
  await expect(getTile(page, 'All blank').getByText('Taking longer than usual')).toBeVisible();
  await captureScreen(page, 'charts-timeout');
});
