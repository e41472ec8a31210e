import { expect } from '@playwright/test';
import { getDatabase } from '@server/platform/firebase';
import { closeSheet } from '@test/support/browser/analysis';
import { getButton, getSheet, selectOption } from '@test/support/browser/controls';
import { runMenuAction } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { getTile, openDashboard } from '@test/support/browser/widgets';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';

test('a widget that is newer than the app', async ({ page, team }) => {
  const datasetId = await createDataset(team.analyst, team.workspaceId);
  const widgets = [createWidgetDefinition(datasetId), createWidgetDefinition(datasetId)];
  const { dashboardId, widgetIds } = await createDashboard(team.analyst, team.workspaceId, { widgets });
  const leadWidget = { type: 'sunburst', title: 'Product mix' };
  await getDatabase().doc(`widgets/${widgetIds[0]}`).update(leadWidget);
  await getDatabase().doc(`dashboards/${dashboardId}`).update({ leadWidget });

  await openApp(page, team.analyst);
  await page.getByText('Update the app to see this').waitFor();
  await captureScreen(page, 'update-card');

  await page.getByText('Update the app to see this').tap();
  await getButton(page, /^North: 15/).waitFor();
  await captureScreen(page, 'update-tile');

  await getButton(page, 'Edit').tap();
  await page.getByText('Update the app to edit').waitFor();
  await captureScreen(page, 'update-editor');
});

test('losses and long values', async ({ page, team }) => {
  const rows = [1, 2, 3].flatMap((bay) =>
    [1, 2, 3, 4].map((day) => ({
      region: `Northern Distribution Centre, cold storage hall, loading bay ${bay}`,
      amount: [20_957.3297, 8_100.5, -6_250.25][bay - 1] + day * 300,
      day: `2026-06-0${day}`,
    })),
  );
  await openDashboard(page, team, {
    dataset: { fields: SMALL_ORDERS.fields, rows },
    widgets: [
      { type: 'line', title: 'Profit by day', dimension: 'day', options: { splitBy: 'region' } },
      { title: 'Profit by bay', options: { format: { style: 'currency', currency: 'USD' } } },
    ],
  });
  await getTile(page, 'Profit by day')
    .getByRole('slider')
    .tap({ position: { x: 80, y: 80 } });
  await captureScreen(page, 'charts-long-series');
  await getButton(page, 'Close').tap();

  await getButton(page, /bay 1: /).tap();
  await captureScreen(page, 'charts-loss-tooltip');
  await getButton(page.getByRole('tooltip'), 'Close').tap();
  await getTile(page, 'Profit by bay').scrollIntoViewIfNeeded();
  await captureScreen(page, 'charts-losses');

  await getButton(page, /^Filter/).tap();
  await page.getByRole('dialog').getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'filters-long-values');
});

test('a widget that does not fit its new dataset', async ({ page, team: { analyst, workspaceId } }) => {
  const fields = [
    { name: 'region', type: 'text' },
    { name: 'refund', type: 'number' },
  ];
  await createDataset(analyst, workspaceId, {
    name: 'Returns',
    fields,
    rows: [{ region: 'North', refund: 4 }],
  });
  const localFilters = [{ field: 'day', type: 'date', op: 'between', values: ['2026-06-01', null] }];
  const widget = createWidgetDefinition(await createDataset(analyst, workspaceId), {
    title: 'Since June',
    localFilters,
  });
  const { dashboardId } = await createDashboard(analyst, workspaceId, { widgets: [widget] });
  await openApp(page, analyst, { path: `/editor?dashboardId=${dashboardId}` });

  await runMenuAction(page, 'Since June', 'Edit');
  await selectOption(page, 'Dataset', 'Returns');
  await page.getByText('Measure: amount').waitFor();
  await expect(getButton(getSheet(page, 'Edit widget'), 'Apply')).toBeDisabled();
  await captureScreen(page, 'editor-form-mismatches');
});

test('a calculated field that widgets need', async ({ page, team: { analyst, workspaceId } }) => {
  const datasetId = await createDataset(analyst, workspaceId);
  await analyst.call('saveCalculatedField', { datasetId, name: 'Gross', formula: '[amount] * 1.1' });
  const widgets = ['kpi', 'bar'].map((type) => createWidgetDefinition(datasetId, { type, measure: 'Gross' }));
  await createDashboard(analyst, workspaceId, { widgets });
  await openApp(page, analyst, { path: `/datasets/${datasetId}` });

  await getButton(page, 'Settings of Gross').tap();
  await getButton(page, 'Delete').tap();
  await page.getByText('Gross by region').waitFor();
  await captureScreen(page, 'formula-delete');
  await getButton(page, 'Cancel').tap();
  await closeSheet(page, 'Gross');

  await getButton(page, /^Gross/).tap();
  await page.getByRole('textbox', { name: 'Formula' }).fill('[region]');
  await getButton(page, 'Save').tap();
  await page.getByText('Gross by region').waitFor();
  await captureScreen(page, 'formula-retype');
  await getButton(page, 'Change type').tap();
  await expect(getSheet(page, 'Gross')).toBeHidden();
});
