import { createPeriodFilter } from '@core/queries/period-filters';
import { formatIsoDate, MS_PER_DAY } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { FUNCTIONS_URL } from '@dev/stack/environment';
import { getButton, getSheet, selectOption } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { sendAllMail, setFavorites } from '@test/support/browser/mail';
import { openMenuItem } from '@test/support/browser/menu';
import { goOffline } from '@test/support/browser/network';
import { captureScreen, HOSTED_PAGE_LANGUAGE } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset } from '@test/support/content';
import { cross, range } from 'd3-array';
import { randomLcg } from 'd3-random';

const FIELD_TYPES = { Day: 'date', Region: 'text', Amount: 'number', Punctual: 'number' };
const LANGUAGE = { language: HOSTED_PAGE_LANGUAGE, locale: HOSTED_PAGE_LANGUAGE };
const EAST = { field: 'Region', type: 'text', op: 'in', values: ['East'] };
const SLUMP_DAY_COUNT = 15;

function createSales(ages, eastLevel) {
  const random = randomLcg(1);
  const today = Math.floor(Date.now() / MS_PER_DAY);
  return cross(ages, ['East', 'North', 'West']).map(([age, Region]) => {
    const level = Region === 'East' ? eastLevel : 1;
    const Amount = Math.round(14_000 * level * (0.85 + 0.3 * random()));
    return { Day: formatIsoDate(today - age), Region, Amount, Punctual: 0.6 + 0.3 * level + 0.08 * random() };
  });
}

async function publishReview({ analyst, workspaceId }) {
  const fields = Object.entries(FIELD_TYPES).map(([name, type]) => ({ name, type }));
  const datasetId = await createDataset(analyst, workspaceId, {
    fields,
    rows: createSales(range(SLUMP_DAY_COUNT, 830), 1),
  });
  const metrics = [
    {
      name: 'Revenue',
      formula: 'sum([Amount])',
      format: { style: 'currency', currency: 'USD', decimals: 0 },
      target: { value: 1_270_000, period: 'month' },
    },
    { name: 'On time', formula: 'avg([Punctual])', format: { style: 'percent' } },
  ];
  for (const metric of metrics) await analyst.call('saveMetric', { datasetId, ...metric });
  const dashboard = await createDashboard(analyst, workspaceId, {
    title: 'Monthly review',
    defaultView: { filters: [createPeriodFilter(DATE_PRESETS.lastMonth)] },
    widgets: [
      { title: 'Revenue', options: { metric: 'Revenue', addsPreviousYear: true } },
      { title: 'On time', options: { metric: 'On time' } },
      { title: 'Year to date', options: { metric: 'Revenue', window: { unit: 'year', count: 1 } } },
    ].map((widget) => ({ ...widget, type: 'kpi', datasetId })),
  });
  return { datasetId, ...dashboard };
}

/** The analyst's alerts and subscription, after a slump in the East and a refused load. Returns the mails. */
async function triggerAlerts(team) {
  const { analyst, workspaceId } = team;
  const { datasetId, dashboardId, widgetIds } = await publishReview(team);
  const alerts = [
    [widgetIds[1], { kind: 'below', threshold: 0.85 }, 'week', []],
    [widgetIds[0], { kind: 'behind-target' }, 'month', []],
    [widgetIds[0], { kind: 'below', threshold: 80_000 }, 'week', [EAST]],
  ];
  for (const [index, [widgetId, condition, unit, filters]] of alerts.entries()) {
    const source = { widgetId, filters, span: { unit, count: 1 } };
    await analyst.call('saveAlert', {
      ...LANGUAGE,
      workspaceId,
      alertId: `alert${index}`,
      condition,
      source,
    });
  }
  await setFavorites(workspaceId, analyst, [dashboardId]);
  await analyst.call('saveMailSettings', { ...LANGUAGE, workspaceId, schedule: { frequency: 'weekly' } });
  await analyst.call('appendRows', { datasetId, rows: createSales(range(1, SLUMP_DAY_COUNT), 0.5) });
  const { key } = await analyst.call('createLoaderKey', { datasetId });
  await fetch(`${FUNCTIONS_URL}/load?datasetId=${datasetId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'text/csv' },
    body: 'Day,Region,Amount,Punctual\n2026-01-01,East,twelve,1',
  });
  return sendAllMail();
}

test('a new alert', async ({ page, team }) => {
  const { dashboardId } = await publishReview(team);
  await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
  await page.getByRole('button', { name: /^Revenue: / }).tap();
  await getButton(page, 'Create alert').tap();
  await page.getByRole('textbox', { name: 'Value' }).fill('1400000');
  await page.getByText('This is already the case').waitFor();
  await captureScreen(page, 'alert-new');
  await page.getByRole('textbox', { name: 'Value' }).clear();
  await selectOption(page, 'Tell me when it', 'Falls behind');
  await captureScreen(page, 'alert-new-target');
  await getButton(getSheet(page, 'New alert'), 'Close').tap();
  await openMenuItem(page, 'Alerts and mail');
  await page.getByText('No alerts yet').waitFor();
  await captureScreen(page, 'alerts-empty');
});

test('the list of alerts', async ({ page, context, team }) => {
  await triggerAlerts(team);
  await openApp(page, team.analyst, { path: '/alerts' });
  await page.getByText('was refused').first().waitFor();
  await captureScreen(page, 'alerts');
  await page.getByText('Revenue below $80,000').tap();
  await captureScreen(page, 'alert-history');
  await getButton(page, 'Close').tap();
  await goOffline(context);
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-mail-offline');
});

test('mail', async ({ page, team }) => {
  const mails = await triggerAlerts(team);
  const topics = {
    'mail-favorites': 'stop=favorites',
    'mail-alert': 'alertId=alert2',
    'mail-load': 'stop=loads',
  };
  for (const [name, topic] of Object.entries(topics)) {
    await page.setContent(mails.find(({ stopUrl }) => stopUrl.includes(topic)).html);
    await captureScreen(page, name);
    await page.screenshot({ path: `screenshots/390/${name}-whole.png`, fullPage: true });
  }
  await page.getByRole('link').last().tap();
  await captureScreen(page, 'mail-stop-page');
  await page.goto(mails[0].text.match(/http\S+open=\S+/)[0]);
  await captureScreen(page, 'mail-open-page');
});
