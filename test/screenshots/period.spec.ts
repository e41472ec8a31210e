import { createPeriodFilter } from '@core/queries/period-filters';
import { formatIsoDate, MS_PER_DAY } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { getButton, getSheet } from '@test/support/browser/controls';
import { runMenuAction } from '@test/support/browser/editor';
import { pickValue } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { getTile, openDashboard } from '@test/support/browser/widgets';
import { cross, range } from 'd3-array';
import { randomLcg } from 'd3-random';

const DOLLARS = { style: 'currency', currency: 'USD', decimals: 0 };
const FIELD_TYPES = { Day: 'date', Region: 'text', Channel: 'text', Amount: 'number' };

function createSales() {
  const random = randomLcg(1);
  const today = Math.floor(Date.now() / MS_PER_DAY);
  const rows = cross(range(1, 830), ['East', 'North', 'West']).map(([age, Region]) => ({
    Day: formatIsoDate(today - age),
    Region,
    Channel: random() < 0.4 ? 'Online' : 'Store',
    Amount: Math.round((14_000 - 4 * age) * (0.7 + 0.6 * random())),
  }));
  return { fields: Object.entries(FIELD_TYPES).map(([name, type]) => ({ name, type })), rows };
}

function createWidget(type, title, dimension, options) {
  return { type, title, dimension, measure: 'Amount', options: { format: DOLLARS, ...options } };
}

async function openReview(page, team, user) {
  await team.admin.call('updateWorkspace', { workspaceId: team.workspaceId, fiscalYearStartMonth: 4 });
  await openDashboard(page, team, {
    user,
    dataset: createSales(),
    widgets: [
      createWidget('kpi', 'Revenue', null, { addsPreviousYear: true, target: 1_400_000 }),
      createWidget('kpi', 'Year to date', null, { window: { unit: 'year', count: 1 } }),
      createWidget('line', 'Trend', 'Day', {
        window: { unit: 'month', count: 13 },
        comparison: 'previous-year',
      }),
      createWidget('bar', 'By region', 'Region'),
    ],
    defaultView: (datasetId) => ({
      filters: [createPeriodFilter(DATE_PRESETS.lastMonth)],
      pinnedFields: ['Region', 'Channel'].map((name) => ({ datasetId, name, type: 'text' })),
    }),
  });
  await getTile(page, 'Trend').getByRole('slider').waitFor();
}

test('a reader’s period and comparison', async ({ page, team }) => {
  await openReview(page, team, team.viewer);
  await captureScreen(page, 'period-default');

  await getButton(page, /^Period: /).tap();
  await page.getByText(/^The data covers/).waitFor();
  await captureScreen(page, 'period-sheet');
  await page.getByRole('radio', { name: 'Last 30 days' }).tap();

  await getButton(page, 'Compare').tap();
  await captureScreen(page, 'period-comparison');
  await page.getByRole('radio', { name: /^Same weekdays/ }).tap();
  await getSheet(page).waitFor({ state: 'hidden' });
  await getButton(page, 'Region').tap();
  await page.getByRole('checkbox', { name: /^East/ }).waitFor();
  await captureScreen(page, 'period-pinned-values');
  await pickValue(page, 'East');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'period-own-view');
});

test('an author’s default view', async ({ page, team }) => {
  await openReview(page, team, team.analyst);
  await getButton(page, 'Edit').tap();
  await getButton(page, /^Default view/).waitFor();
  await captureScreen(page, 'period-editor');

  await getButton(page, /^Default view/).tap();
  await page.getByRole('checkbox', { name: 'Region' }).waitFor();
  await captureScreen(page, 'period-default-view');
  await getButton(page, 'Done').tap();

  await runMenuAction(page, 'Trend', 'Edit');
  await getButton(getSheet(page, 'Edit widget'), /^More/).tap();
  await getButton(page, /^Number of periods/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'period-window');
});
