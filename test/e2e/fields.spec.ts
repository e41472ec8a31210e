import { expect } from '@playwright/test';
import { getButton, getSheet } from '@test/support/browser/controls';
import { chooseFile, createCsvFile } from '@test/support/browser/datasets';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

const REGIONS = {
  name: 'Regions',
  fields: [
    { name: 'Region', type: 'text' },
    { name: 'Office', type: 'text' },
  ],
  rows: [['North', 'Fargo']],
};

test(
  'a changed export loads, its field is renamed, and a lookup stays live',
  { tag: '@datasets' },
  async ({ page, team: { analyst, workspaceId } }) => {
    const datasetId = await createDataset(analyst, workspaceId);
    const regionsId = await createDataset(analyst, workspaceId, REGIONS);
    await openApp(page, analyst, { path: `/datasets/${datasetId}` });

    await getButton(page, 'Import a file').tap();
    await chooseFile(
      page,
      createCsvFile('july.csv', ['region,Net sales,day,Sales rep', 'North,3,2026-07-01,Ada']),
    );
    await expect(page.getByText('“Net sales” goes into “amount”')).toBeVisible();
    await getButton(page, 'Import 1 row').tap();
    await expect(page.getByRole('cell', { name: 'Ada' })).toBeAttached();

    await getButton(page, /^amount/).tap();
    await getSheet(page, 'amount').getByRole('textbox', { name: 'Name' }).fill('Net');
    await getButton(page, 'Save').tap();
    await expect(getButton(page, /^Net/)).toBeVisible();

    await getButton(page, 'Add fields from a dataset').tap();
    await page.getByRole('radio', { name: 'Regions' }).tap();
    await expect(page.getByText('3 of 4 rows matched')).toBeVisible();
    await getButton(page, 'Add 1 field').tap();
    await expect(page.getByText('1 unmatched', { exact: true })).toBeVisible();
    await analyst.call('appendRows', { datasetId: regionsId, rows: [['South', 'Tulsa']] });
    await expect(page.getByText('1 unmatched', { exact: true })).toBeHidden();
  },
);

test(
  'an owner’s own save keeps a widget on its renamed field',
  { tag: '@datasets' },
  async ({ page, team: { analyst, workspaceId } }) => {
    const datasetId = await createDataset(analyst, workspaceId);
    const widgets = [createWidgetDefinition(datasetId)];
    const { dashboardId, widgetIds } = await createDashboard(analyst, workspaceId, {
      widgets,
      isPublished: false,
    });
    await analyst.call('saveField', { datasetId, name: 'region', newName: 'area' });
    await analyst.call('saveField', { datasetId, name: 'region' });
    await openApp(page, analyst, { path: `/editor?dashboardId=${dashboardId}` });

    await expect(page.getByText('Amount by area')).toBeVisible();
    await page.getByRole('textbox', { name: 'title' }).fill('Areas');
    await getButton(page, /^Save/).tap();
    await expect(page.getByText('Draft saved')).toBeVisible();

    await analyst.call('saveField', { datasetId, name: 'area', newName: 'zone' });
    expect((await analyst.call('aggregate', { widgetId: widgetIds[0] })).dimension.name).toBe('zone');
  },
);
