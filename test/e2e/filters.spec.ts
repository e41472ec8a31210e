import { expect } from '@playwright/test';
import { range } from 'd3-array';

import { formatIsoDate, MS_PER_DAY } from '@core/time/calendar';
import { getSheet } from '@test/support/browser/controls';
import { applyFilters, getFilterBar, openFilterSheet, pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { getBar } from '@test/support/browser/portal';
import { drag, longPress } from '@test/support/browser/touch';
import { openDashboard } from '@test/support/browser/widgets';

const TAGS = { tag: '@filters' };

const getDateDaysAgo = (dayCount) => formatIsoDate(Math.floor(Date.now() / MS_PER_DAY) - dayCount);

async function disconnectAndAwaitBanner(page, context) {
  await context.setOffline(true);
  await expect(page.getByRole('status').getByText(/^Offline — showing data from/)).toBeVisible();
}

function expectRowCount(page, text) {
  return expect(getSheet(page).getByRole('button', { name: /^Apply/ })).toContainText(`· ${text}`);
}

test(
  '"Last 30 days, North only" takes four taps, and the sheet opens with one call',
  TAGS,
  async ({ page, team }) => {
    await openDashboard(page, team, {
      dataset: {
        rows: [
          { region: 'North', amount: 10, day: getDateDaysAgo(3) },
          { region: 'North', amount: 5, day: getDateDaysAgo(60) },
          { region: 'South', amount: 7, day: getDateDaysAgo(60) },
        ],
      },
    });
    await expect(getBar(page, 'North', 15)).toBeVisible();
    const calls = [];
    page.on('request', (request) => {
      if (request.method() === 'POST' && request.url().endsWith('/aggregate')) calls.push(request);
    });

    await openFilterSheet(page);
    await expectRowCount(page, '3 rows');
    expect(calls).toHaveLength(1);
    await getSheet(page)
      .getByRole('radio', { name: /^Last 30 days/ })
      .tap();
    await expect(page.getByRole('checkbox', { name: 'South, 0 rows' })).toBeVisible();
    await pickValue(page, 'North');
    await applyFilters(page);

    await expect(getBar(page, 'North', 10)).toBeVisible();
    await expect(getFilterBar(page)).toContainText('Last 30 days');
  },
);

test('a tap is drawn in the next frame while the server does not answer', TAGS, async ({ page, team }) => {
  await openDashboard(page, team);
  await openFilterSheet(page);
  await expectRowCount(page, '3 rows');
  await page.route('**/aggregate', () => undefined);

  const stateInNextFrame = await page.getByRole('checkbox', { name: /^North/ }).evaluate(async (chip) => {
    chip.click();
    await new Promise(requestAnimationFrame);
    return chip.ariaChecked;
  });
  expect(stateInNextFrame).toBe('true');
});

test('dragging the sheet shut drops the draft', TAGS, async ({ page, team }) => {
  await openDashboard(page, team);
  await openFilterSheet(page);
  await pickValue(page, 'North');
  await expectRowCount(page, '2 rows');

  await drag(getSheet(page).getByRole('heading', { name: 'Filters' }), { y: 600 });
  await expect(getSheet(page)).toBeHidden();
  await expect(getBar(page, 'South', 7)).toBeVisible();
  await openFilterSheet(page);
  await expect(page.getByRole('checkbox', { name: /^North/ })).not.toBeChecked();
});

test('a slider works despite an outlier and leaves the untouched end open', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, {
    dataset: { rows: [...range(100), 1e6].map((amount) => ({ region: 'North', amount })) },
    user: team.analyst,
  });
  await openFilterSheet(page);
  await pickValue(page, 'North');

  const slider = page.getByRole('slider', { name: 'amount from' });
  await drag(slider, { x: (await slider.boundingBox()).width / 2, position: { x: 0.03, y: 0.5 } });
  const from = Number(await page.getByRole('textbox', { name: 'amount from' }).inputValue());
  expect(from).toBeGreaterThan(40);
  expect(from).toBeLessThan(65);
  await expectRowCount(page, `${101 - from} rows`);
  await applyFilters(page);
  await expect(getFilterBar(page)).toContainText(`amount: from ${from}`);
});

test(
  'many values are paged by name, searched without accents, and excluded',
  TAGS,
  async ({ page, team }) => {
    const towns = range(100, 300).map((index) => ({ region: `Town ${index}`, amount: 1 }));
    await openDashboard(page, team, { dataset: { rows: [...towns, { region: 'Zürich', amount: 9 }] } });
    await expect(getBar(page, 'Zürich', 9)).toBeVisible();
    await openFilterSheet(page);
    await page.getByRole('button', { name: 'Order: Largest' }).tap();
    await page.getByRole('button', { name: 'Search 201 values' }).tap();

    await expect(async () => {
      await page.getByRole('checkbox').evaluateAll((rows) => {
        rows.sort((left, right) => right.getBoundingClientRect().top - left.getBoundingClientRect().top);
        rows[0]?.scrollIntoView();
      });
      await expect(page.getByRole('checkbox', { name: /^Zürich/ })).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [50] });
    expect(await page.getByRole('checkbox').count()).toBeLessThan(80);

    await page.getByRole('textbox', { name: 'Search 201 values' }).fill('ZURI');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await pickValue(page, 'Zürich');
    await page.getByRole('radio', { name: 'Exclude' }).tap();
    await expectRowCount(page, '200 rows');
    await applyFilters(page);
    await expect(getFilterBar(page)).toContainText('region: not Zürich');
    await expect(getBar(page, 'Zürich', 9)).toBeHidden();
  },
);

test(
  'a viewer asks the sheet for the best regions of some days, and opens their bookmark offline',
  TAGS,
  async ({ page, team, context }) => {
    const rows = range(10, 30).flatMap((day) => [
      { region: 'North', amount: day < 20 ? 9 : 1, day: `2026-06-${day}` },
      { region: 'South', amount: 3, day: `2026-06-${day}` },
    ]);
    await openDashboard(page, team, { dataset: { rows } });
    const sheet = getSheet(page);
    const applyButton = sheet.getByRole('button', { name: /^Apply/ });
    await openFilterSheet(page);
    await expect(applyButton).toContainText('Apply · 160');
    await applyButton.tap({ trial: true });

    const timeline = sheet.getByRole('img', { name: 'Amount by day' });
    const { width } = await timeline.boundingBox();
    await drag(timeline, { x: 0.45 * width, position: { x: 0.525, y: 0.5 } });
    await expect(sheet.getByRole('checkbox', { name: 'North, 10 rows, Amount 10' })).toBeVisible();

    await sheet.getByRole('button', { name: 'region: all ways to filter' }).tap();
    await sheet.getByRole('radio', { name: 'By metric' }).tap();
    await sheet.getByRole('textbox', { name: 'How many' }).fill('1');
    await expect(sheet.getByRole('group', { name: /rows, Amount/ })).toHaveText(['South30']);
    await expect(applyButton).toContainText('Apply · 30');
    await expect(sheet.getByText('75.0% of 40')).toBeVisible();
    await applyFilters(page);
    await expect(getBar(page, 'South', 30)).toBeVisible();

    await getFilterBar(page).getByRole('button', { name: 'Bookmarks' }).tap();
    await page.getByRole('textbox', { name: 'Add current view' }).fill('Best');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('radio', { name: /^Best/ })).toContainText('region: top 1 by Amount');
    await sheet.getByRole('button', { name: 'Close' }).tap();
    await page.getByRole('button', { name: 'Remove region: top 1 by Amount' }).tap();
    await expect(getBar(page, 'North', 10)).toBeVisible();
    await disconnectAndAwaitBanner(page, context);
    await getFilterBar(page).getByRole('button', { name: 'Bookmarks' }).tap();
    await page.getByRole('radio', { name: /^Best/ }).tap();
    await expect(getBar(page, 'North', 10)).toBeHidden();
  },
);

test('a custom date range includes its last day', TAGS, async ({ page, team }) => {
  await openDashboard(page, team);
  await openFilterSheet(page);
  await page.getByRole('radio', { name: 'Pick dates' }).tap();
  await page.getByLabel('From', { exact: true }).fill('2026-06-02');
  await page.getByLabel('To', { exact: true }).fill('2026-06-03');
  await applyFilters(page);
  await expect(getBar(page, 'North', 5)).toBeVisible();
  await expect(getBar(page, 'South', 7)).toBeVisible();
});

test('drills into Other and blank stack, and are undone one at a time', TAGS, async ({ page, team }) => {
  await openDashboard(page, team, {
    dataset: { rows: [{ region: 'North', amount: 9 }, { region: 'South', amount: 2 }, { amount: 1 }] },
    widgets: [{ options: { topCount: 1 } }],
  });
  await longPress(getBar(page, 'Other', 3));
  await expect(getBar(page, 'South', 2)).toBeVisible();
  await longPress(getBar(page, '\\(Blank\\)', 1));
  await expect(getBar(page, 'South', 2)).toBeHidden();

  await page.getByRole('button', { name: 'Remove region: (Blank)' }).tap();
  await expect(getBar(page, 'South', 2)).toBeVisible();
  await page.getByRole('button', { name: 'Remove region: not North' }).tap();
  await expect(getBar(page, 'North', 9)).toBeVisible();
});

test(
  'offline, filters seen before work and new ones say why not',
  { tag: ['@filters', '@offline'] },
  async ({ page, team, context }) => {
    await openDashboard(page, team);
    await expect(getBar(page, 'South', 7)).toBeVisible();
    await openFilterSheet(page);
    await pickValue(page, 'North');
    await applyFilters(page);
    await expect(getBar(page, 'South', 7)).toBeHidden();

    await disconnectAndAwaitBanner(page, context);
    await page.getByRole('button', { name: 'Remove region: North' }).tap();
    await longPress(getBar(page, 'South', 7));
    await expect(page.getByText(/^This needs a connection/)).toBeVisible();

    await openFilterSheet(page);
    await pickValue(page, 'South');
    await expect(page.getByRole('button', { name: /^Apply/ })).toBeDisabled();
    await pickValue(page, 'South');
    await pickValue(page, 'North');
    await applyFilters(page);
    await expect(getBar(page, 'South', 7)).toBeHidden();
    await expect(getBar(page, 'North', 15)).toBeVisible();
  },
);
