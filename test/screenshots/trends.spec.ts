import { formatIsoDate, MS_PER_DAY } from '@core/time/calendar';
import { closeSheet, runValueAction } from '@test/support/browser/analysis';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { getTile, openDashboard, scrollToTile } from '@test/support/browser/widgets';
import { cross, range } from 'd3-array';
import { randomLcg } from 'd3-random';

const DOLLARS = { style: 'currency', currency: 'USD', decimals: 0 };
const FIELD_TYPES = { Day: 'date', Region: 'text', Channel: 'text', Amount: 'number', Refunds: 'number' };

/** Rises, turns nine weeks ago and loses Online in East. It has a gap, and rows after today. */
function createSales() {
  const random = randomLcg(1);
  const today = Math.floor(Date.now() / MS_PER_DAY);
  const ages = [...range(430).filter((age) => age < 150 || age > 177), -10, -17];
  const rows = cross(ages, ['East', 'North', 'West'], ['Online', 'Store']).map(([age, Region, Channel]) => {
    const factor = Region === 'East' && Channel === 'Online' && age <= 28 ? 0.3 : 1;
    const Amount = Math.round(
      (900 - Math.abs(age - 63) * (age < 63 ? 3 : 1)) * factor * (0.8 + 0.4 * random()),
    );
    return { Day: formatIsoDate(today - age), Region, Channel, Amount, Refunds: Math.round(40 * random()) };
  });
  return { fields: Object.entries(FIELD_TYPES).map(([name, type]) => ({ name, type })), rows };
}

function createWidget(type, title, options = {}, relative = null) {
  return {
    type,
    title,
    dimension: type === 'kpi' ? null : 'Day',
    measure: 'Amount',
    options: { format: DOLLARS, ...options },
    localFilters: relative ? [{ field: 'Day', op: 'between', values: [], relative }] : [],
  };
}

test('periods, turns, gaps and causes', async ({ page, team }) => {
  const fourWeeks = { unit: 'day', count: 28, end: 'previous-period' };
  const widgets = [
    createWidget('kpi', 'Revenue', { target: 160_000 }),
    createWidget('kpi', 'This month', { target: 160_000 }, { unit: 'month', count: 1 }),
    createWidget('kpi', 'Four weeks', {}, fourWeeks),
    { ...createWidget('kpi', 'Refunds', { goodDirection: 'down' }, fourWeeks), measure: 'Refunds' },
    createWidget('line', 'Revenue by week', { grain: 'week' }),
    createWidget('line', 'Regions', { grain: 'week', splitBy: 'Region' }, { unit: 'week', count: 18 }),
    createWidget(
      'bar',
      'Mix',
      { grain: 'week', splitBy: 'Region', seriesLayout: 'percent' },
      { unit: 'week', count: 18 },
    ),
  ];
  await openDashboard(page, team, { dataset: createSales(), widgets, user: team.analyst });
  await getTile(page, 'Revenue by week').getByRole('slider').waitFor();
  await captureScreen(page, 'trends-dashboard');

  for (const [title, name] of [
    ['Four weeks', 'pair'],
    ['Refunds', 'no-cause'],
  ]) {
    await runValueAction(getTile(page, title), new RegExp(`^${title}: `), 'What changed?');
    await page.getByRole('radio', { name: 'Region' }).waitFor();
    await captureScreen(page, `trends-change-${name}`);
    await closeSheet(page, 'What changed?');
  }

  await scrollToTile(page, 'Regions');
  await captureScreen(page, 'trends-splits');
});
