import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { drag, longPress } from '@test/support/browser/touch';
import { getTile, openDashboard, scrollToTile } from '@test/support/browser/widgets';
import { SMALL_ORDERS } from '@test/support/content';

import { formatIsoDate, parseIsoDate } from '@core/time/calendar';

const TAGS = { tag: '@charts' };
const LINE = { type: 'line', title: 'Weekly', dimension: 'day' };

/** Ten weeks from Monday 5 January 2026, whose totals are 700, 770, … 1,330. */
const TEN_WEEKS = {
  fields: SMALL_ORDERS.fields,
  rows: Array.from({ length: 70 }, (_unused, index) => ({
    region: index % 7 < 5 ? 'North' : 'South',
    amount: 100 + 10 * Math.floor(index / 7),
    day: formatIsoDate(parseIsoDate('2026-01-05') + index),
  })),
};
const ORDERS = { fields: ORDER_FIELDS, rows: generateOrders({ rowCount: 600 }) };

function getScrollTop(page) {
  return page.getByTestId('widget-stack').evaluate((stack) => stack.scrollTop);
}

async function tapLastPoint(plot) {
  const { width } = await plot.boundingBox();
  await plot.tap({ position: { x: width - 8, y: 150 } });
}

test('a tap pins the tooltip of a point, and a second tap closes it', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [LINE] });
  const plot = page.getByRole('slider', { name: 'Rising about 70 a week.' });

  await tapLastPoint(plot);
  await expect(page.getByRole('tooltip')).toContainText(/Week of Mar 9, 2026.*1,330.*vs Mar 2.*5\.6%/);

  await tapLastPoint(plot);
  await expect(page.getByRole('tooltip')).toBeHidden();
});

test('a sideways drag scrubs and a vertical drag scrolls', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [LINE, {}, {}, {}, {}] });
  await scrollToTile(page, 'Weekly');
  const plot = page.getByRole('slider');
  const initialScrollTop = await getScrollTop(page);

  await test.step('scrubbing moves the tooltip and redraws no mark', async () => {
    const mutations = await page.getByTestId('plot').evaluateHandle((drawing) => {
      const records = [];
      new MutationObserver((batch) => records.push(...batch)).observe(drawing, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      return records;
    });

    await drag(plot, { position: { x: 0.9, y: 0.5 }, x: -280, y: -25 });

    await expect(page.getByRole('tooltip')).toContainText('Week of Jan 5, 2026');
    expect(await mutations.evaluate((records) => records.length)).toBe(0);
    expect(await getScrollTop(page)).toBe(initialScrollTop);
  });

  await test.step('scrolling leaves the tooltip on its point', async () => {
    await drag(plot, { position: { x: 0.9, y: 0.9 }, x: -15, y: -150 });

    await expect.poll(() => getScrollTop(page)).toBeGreaterThan(initialScrollTop + 100);
    await expect(page.getByRole('tooltip')).toContainText('Week of Jan 5, 2026');
  });
});

test('a viewer switches the grain and pages back in time', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [LINE] });
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();

  await page.getByRole('radio', { name: 'Day' }).tap();
  await expect(page.getByText('Other, before Jan 26, 2026: 2,310')).toBeVisible();

  await page.getByRole('button', { name: 'Earlier dates' }).tap();
  await expect(page.getByText('Other, after Jan 25, 2026: 7,840')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Earlier dates' })).toBeDisabled();

  await test.step('the table keeps the page', async () => {
    await page.getByRole('button', { name: 'More actions' }).tap();
    await page.getByRole('button', { name: 'Show as table' }).tap();
    await expect(page.getByRole('cell', { name: 'Jan 5, 2026' })).toBeVisible();
  });
});

test('a bar drills down by a long press and from its tooltip', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, { widgets: [{ type: 'kpi', title: 'Total' }, {}] });

  await longPress(page.getByRole('button', { name: 'South: 7' }));
  await expect(page.getByRole('button', { name: 'Total: 7' })).toBeVisible();

  await page.getByRole('button', { name: /^Remove.*South/ }).tap();
  await page.getByRole('button', { name: 'North: 15' }).tap();
  await expect(page.getByRole('tooltip')).toContainText('68.2%');
  await page.getByRole('button', { name: 'Drill down' }).tap();
  await expect(page.getByRole('button', { name: 'Total: 15' })).toBeVisible();
});

test(
  "a tap elsewhere closes a KPI's or a bar's tooltip",
  { tag: ['@charts', '@captions'] },
  async ({ page, team }) => {
    await openDashboard(page, team, { widgets: [{ type: 'kpi', title: 'Total' }, {}] });

    for (const name of ['Total: 22', 'North: 15']) {
      await page.getByRole('button', { name }).tap();
      await page.getByRole('tooltip').getByText('Rows', { exact: true }).tap();
      await expect(page.getByRole('tooltip')).toBeVisible();

      await page.touchscreen.tap(8, 800);
      await expect(page.getByRole('tooltip')).toBeHidden();
    }
  },
);

test('a long press works after one that removed its own bar', TAGS, async ({ page, team }) => {
  const rows = [...SMALL_ORDERS.rows, { region: 'West', amount: 2 }];
  await openDashboard(page, team, { dataset: { rows }, widgets: [{ options: { topCount: 1 } }] });

  await longPress(page.getByRole('button', { name: 'Other: 9' }));
  await longPress(page.getByRole('button', { name: 'West: 2' }));

  await expect(page.getByRole('button', { name: 'West: 2, 100%' })).toBeVisible();
});

test('a long press on a column opens its period at the next finer grain', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [{ ...LINE, type: 'bar' }] });

  await longPress(page.getByRole('slider'), { position: { x: 0.97, y: 0.6 } });

  await expect(page.getByText('Steady at 190.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Day' })).toBeChecked();
});

test('a chart opens full screen and as a table', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [LINE] });

  await page.getByRole('button', { name: 'More actions: Weekly' }).tap();
  await page.getByRole('button', { name: 'Full screen' }).tap();
  await expect(page.getByRole('radio', { name: 'Chart' })).toBeChecked();
  expect((await page.getByRole('slider', { name: 'Weekly' }).boundingBox()).height).toBeGreaterThan(400);

  await page.getByRole('radio', { name: 'Table' }).tap();
  await expect(page.getByRole('row', { name: 'Week of Jan 12, 2026 770' })).toBeVisible();
});

test('a table pages, sorts and pins its header and first column', TAGS, async ({ page, team }) => {
  const columns = ['Region', 'Amount', 'Order date', 'Product', 'Channel'];
  await openDashboard(page, team, {
    dataset: ORDERS,
    widgets: [{ type: 'table', dimension: null, measure: null, options: { columns } }],
  });
  await page.getByRole('button', { name: 'Open table' }).tap();

  await page.getByRole('button', { name: 'Next page' }).tap();
  await expect(page.getByText('51–100 of 600')).toBeVisible();

  await page.getByRole('button', { name: 'Sort by Amount' }).tap();
  const largestAmount = Math.max(...ORDERS.rows.map((row) => row.Amount));
  await expect(page.getByRole('cell').nth(1)).toHaveText(
    largestAmount.toLocaleString('en-US', { minimumFractionDigits: 2 }),
  );

  await drag(page.getByRole('table'), { y: -200 });
  await drag(page.getByRole('table'), { position: { x: 0.9, y: 0.5 }, x: -320 });
  await expect(page.getByRole('columnheader', { name: 'Channel' })).toBeInViewport();
  const headerBox = await page.getByRole('columnheader', { name: 'Region' }).boundingBox();
  const firstCellBox = await page.getByRole('cell').first().boundingBox();
  expect(firstCellBox.x).toBeCloseTo(headerBox.x, 0);
  expect(firstCellBox.y).toBeLessThan(headerBox.y);
});

test('no axis label overlaps or is clipped at 320 points', TAGS, async ({ page, team }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const grains = ['day', 'month', 'quarter'];
  const format = { style: 'currency', currency: 'CHF' };
  await openDashboard(page, team, {
    dataset: ORDERS,
    widgets: grains.map((grain) => ({
      type: 'line',
      title: grain,
      dimension: 'Order date',
      measure: 'Amount',
      options: { grain, format },
    })),
  });

  for (const grain of grains) {
    const labels = getTile(page, grain).locator('svg text');
    await labels.first().waitFor();
    const faultyLabels = await labels.evaluateAll((elements) => {
      const plot = elements[0].ownerSVGElement.getBoundingClientRect();
      const boxes = elements.map((element) => element.getBoundingClientRect());
      const isClipped = (box) =>
        box.left < plot.left || box.right > plot.right || box.top < plot.top || box.bottom > plot.bottom;
      const isOverlapped = (box) =>
        boxes.some(
          (other) =>
            other !== box &&
            other.left < box.right &&
            box.left < other.right &&
            other.top < box.bottom &&
            box.top < other.bottom,
        );
      return elements
        .filter((_element, index) => isClipped(boxes[index]) || isOverlapped(boxes[index]))
        .map((element) => element.textContent);
    });
    expect(faultyLabels).toEqual([]);
  }
});

test('an open dashboard follows new rows and its withdrawal', TAGS, async ({ page, team }) => {
  const { datasetId, dashboardId } = await openDashboard(page, team, { widgets: [{}] });
  await expect(page.getByRole('button', { name: 'North: 15' })).toBeVisible();

  await team.analyst.call('appendRows', {
    datasetId,
    batchId: 'more',
    rows: [{ region: 'North', amount: 5 }],
  });
  await expect(page.getByRole('button', { name: 'North: 20' })).toBeVisible();

  await team.analyst.call('setDashboardState', { dashboardId, state: 'draft' });
  await expect(page.getByText('Dashboard not available')).toBeVisible();
});

test('the grains open as a list where their segments do not fit', TAGS, async ({ page, team }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const widget = { ...LINE, dimension: 'Order date', measure: 'Amount', options: { grain: 'week' } };
  await openDashboard(page, team, { dataset: ORDERS, widgets: [widget] });

  await page.getByRole('button', { name: /: Week$/ }).tap();
  await page.getByRole('dialog').getByText('Quarter').tap();

  await expect(page.getByTestId('plot')).toContainText(/Q\d 2026/);
});

test.describe('with a mouse and reduced motion', () => {
  test.use({
    viewport: { width: 1440, height: 900 },
    isMobile: false,
    contextOptions: { reducedMotion: 'reduce' },
  });

  test(
    'a drag scrubs without selecting text, and its release offers the actions',
    TAGS,
    async ({ page, team }) => {
      await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [LINE] });
      const { x, y, width } = await page.getByRole('slider').boundingBox();

      await page.mouse.move(x + width - 8, y + 150);
      await page.mouse.down();
      await page.mouse.move(x - 40, y + 100, { steps: 20 });
      await expect(page.getByRole('tooltip')).toContainText('Week of Jan 5, 2026');
      await expect(page.getByRole('button', { name: 'Drill down' })).toBeHidden();
      await page.mouse.up();

      await expect(page.getByRole('button', { name: 'Drill down' })).toBeVisible();
      expect(await page.evaluate(() => getSelection().toString())).toBe('');
    },
  );

  test('clicks drill into a point and then into a bar', TAGS, async ({ page, team }) => {
    await openDashboard(page, team, { dataset: TEN_WEEKS, widgets: [LINE, {}] });

    await page.getByRole('slider').click({ position: { x: 8, y: 150 } });
    await page.getByRole('button', { name: 'Drill down' }).click();
    await page.getByRole('button', { name: /^South: 200/ }).click();
    await page.getByRole('button', { name: 'Drill down' }).click();

    await expect(page.getByRole('button', { name: 'South: 200, 100%' })).toBeVisible();
  });
});
