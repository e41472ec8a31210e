import { createOrderMetrics } from '@dev/sample/metrics';
import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { closeSheet } from '@test/support/browser/analysis';
import { getButton } from '@test/support/browser/controls';
import { runMenuAction } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { scrollToTile } from '@test/support/browser/widgets';
import { createDashboard, createDataset } from '@test/support/content';

/** The data ends in the middle of a month. */
const HISTORY = { rowCount: 9_000, lastDate: '2025-10-14' };

async function createOrders({ analyst, workspaceId }) {
  const rows = generateOrders(HISTORY).filter((order) => order['Order date'] >= '2025-01-01');
  const datasetId = await createDataset(analyst, workspaceId, { fields: ORDER_FIELDS, rows });
  await createOrderMetrics(analyst, { workspaceId, datasetId }, HISTORY);
  return datasetId;
}

async function captureForm(page, name) {
  await expect(page.getByTestId('live-value').last()).toHaveText(/\d/);
  await captureScreen(page, `metrics-${name}`);
}

test('targets on KPIs, bars and lines', { tag: '@metrics' }, async ({ page, team }) => {
  const datasetId = await createOrders(team);
  const createWidget = (type, title, metric, [from, to], dimension = null) => ({
    type,
    title,
    datasetId,
    dimension,
    localFilters: [
      { field: 'Order date', type: 'date', op: 'between', values: [`2025-${from}`, `2025-${to}`] },
    ],
    options: { metric, grain: 'month', ...(dimension && { comparison: 'none' }) },
  });
  const [september, year] = [
    ['09-01', '09-30'],
    ['01-01', '12-31'],
  ];
  const widgets = [
    createWidget('kpi', 'Revenue', 'Revenue', september),
    createWidget('kpi', 'This month', 'Revenue', ['10-01', '10-31']),
    { type: 'kpi', title: 'All revenue', datasetId, options: { metric: 'Revenue' } },
    { type: 'kpi', title: 'All deliveries', datasetId, options: { metric: 'On time' } },
    createWidget('kpi', 'On time', 'On time', september),
    {
      type: 'kpi',
      title: 'Online',
      datasetId,
      localFilters: [{ field: 'Channel', op: 'in', values: ['Online'] }],
      options: { metric: 'Revenue' },
    },
    {
      ...createWidget('summary', 'Variances', 'Revenue', year, 'Region'),
      options: {
        measures: [{ measure: { metric: 'Revenue' }, calculations: ['value', 'target', 'variance'] }],
      },
    },
    createWidget('bar', 'By region', 'Revenue', september, 'Region'),
    createWidget('bar', 'By month', 'Revenue', year, 'Order date'),
    createWidget('line', 'Revenue trend', 'Revenue', ['01-15', '09-30'], 'Order date'),
    createWidget('line', 'On time trend', 'On time', year, 'Order date'),
  ];
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, {
    title: 'Against budget',
    widgets,
  });
  await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });

  for (const [title, name] of [
    ['Revenue', 'kpis'],
    ['Variances', 'table'],
    ['By region', 'bars'],
    ['Revenue trend', 'lines'],
  ]) {
    await scrollToTile(page, title);
    await captureScreen(page, `targets-${name}`);
  }

  await createDashboard(team.analyst, team.workspaceId, { title: 'Sales', widgets: widgets.slice(2, 3) });
  await page.goto('/');
  await page.getByText('All revenue').waitFor();
  await captureScreen(page, 'targets-cards');
});

test('the Metrics card and its forms', { tag: '@metrics' }, async ({ page, team }) => {
  await openApp(page, team.analyst, { path: `/datasets/${await createOrders(team)}` });
  await page.getByRole('heading', { name: 'Metrics' }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'metrics-card');

  await page.getByRole('button', { name: /^Revenue/ }).tap();
  await page.getByText(/^Matched by/).scrollIntoViewIfNeeded();
  await captureForm(page, 'budget-target');
  await closeSheet(page, 'Revenue');

  await page.getByRole('button', { name: /^Online share/ }).tap();
  await captureForm(page, 'ratio');
  await page.getByRole('radio', { name: 'Formula' }).tap();
  await page.getByRole('textbox', { name: 'Formula' }).fill('[Revenue] / [Quantity]');
  await expect(page.getByTestId('formula-mistake')).toHaveText('[Quantity]');
  await captureScreen(page, 'metrics-formula-error');

  await page.goto('/datasets');
  await page.getByRole('button', { name: /^Budget/ }).tap();
  await getButton(page, 'Use as budget').tap();
  await captureForm(page, 'use-as-budget');
});

test('a metric in the widget form', { tag: '@metrics' }, async ({ page, team }) => {
  const widgets = [
    { type: 'bar', datasetId: await createOrders(team), dimension: 'Region', options: { metric: 'Margin' } },
  ];
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, { widgets });
  await openApp(page, team.analyst, { path: `/dashboards/${dashboardId}` });
  await getButton(page, /^Edit/).tap();
  await runMenuAction(page, 'Margin by Region', 'Edit');
  await getButton(page, 'Measure: Margin').waitFor();
  await captureScreen(page, 'metrics-widget-form');
  await getButton(page, 'Measure: Margin').tap();
  await captureScreen(page, 'metrics-measure-choice');
});
