import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { getButton, getSheet, selectOption } from '@test/support/browser/controls';
import { choosePicture, createFloorPlan, runMenuAction, startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { pinch } from '@test/support/browser/touch';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';

function createOrders({ analyst, workspaceId }) {
  return createDataset(analyst, workspaceId, {
    fields: ORDER_FIELDS,
    rows: generateOrders({ rowCount: 1000 }),
  });
}

async function captureLoadedScreen(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, name);
}

const scrollIntoView = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));

test('new dashboard', async ({ page, team }) => {
  await openApp(page, team.analyst, { path: '/editor' });
  await getButton(page, 'Add a dataset').waitFor();
  await captureScreen(page, 'editor-no-datasets');

  await createOrders(team);
  await getButton(page, 'Start from a dataset').waitFor();
  await captureScreen(page, 'editor-empty');

  await getButton(page, 'Start from a dataset').tap();
  await page.getByRole('radio', { name: 'Orders' }).tap();
  await getButton(page, 'Actions for Amount').waitFor();
  await captureLoadedScreen(page, 'editor-proposal');

  await getButton(page, 'Collapse widgets').tap();
  await captureScreen(page, 'editor-collapsed');

  await getButton(page, 'Actions for Amount').tap();
  await captureScreen(page, 'editor-widget-menu');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Publish').tap();
  await captureLoadedScreen(page, 'editor-publish');
});

test('widget sheet', async ({ page, team }) => {
  await createOrders(team);
  await openApp(page, team.analyst, { path: '/editor' });
  const sheet = await startWidget(page, 'Bar');
  await getButton(sheet, /^More/).waitFor();
  await captureLoadedScreen(page, 'editor-form-bar');

  await getButton(sheet, /^More/).tap();
  await selectOption(page, 'Split by', 'Channel');
  await scrollIntoView(sheet.getByRole('button', { name: 'Sort: ' }));
  await captureLoadedScreen(page, 'editor-form-more');

  await selectOption(page, 'Type', 'Line');
  await captureLoadedScreen(page, 'editor-form-line');

  await selectOption(page, 'Type', 'KPI');
  await sheet.getByRole('radio', { name: 'Currency' }).tap();
  await sheet.getByRole('textbox', { name: 'Target' }).fill('250000');
  await scrollIntoView(sheet.getByRole('radio', { name: 'A rise' }));
  await captureLoadedScreen(page, 'editor-form-kpi');

  await selectOption(page, 'Type', 'Table');
  await scrollIntoView(sheet.getByRole('button', { name: 'Sort rows by' }));
  await captureLoadedScreen(page, 'editor-form-table');

  await getButton(sheet, 'Back').tap();
  await captureScreen(page, 'editor-gallery');
});

test('images', async ({ page, team }) => {
  const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, { title: 'Warehouse' });
  await openApp(page, team.analyst, { path: `/editor?dashboardId=${dashboardId}` });
  const sheet = await startWidget(page, 'Image');
  await captureScreen(page, 'editor-form-image-empty');

  await sheet.getByRole('textbox', { name: 'Widget title' }).fill('Floor plan');
  await sheet.getByRole('textbox', { name: 'Caption' }).fill('Aisles A to D after the spring refit');
  await choosePicture(page, await createFloorPlan(page));
  await sheet.getByRole('img', { name: 'Aisles' }).waitFor();
  await captureScreen(page, 'editor-form-image');

  await getButton(sheet, 'Add').tap();
  await captureLoadedScreen(page, 'editor-published');

  await getButton(page, 'Save').tap();
  await getButton(page, 'Open Floor plan full screen').waitFor();
  await captureScreen(page, 'image-widget');

  await getButton(page, 'Open Floor plan full screen').tap();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'image-viewer');

  await pinch(page.getByRole('img', { name: 'Aisles' }), { startDistance: 50, endDistance: 280 });
  await captureScreen(page, 'image-viewer-zoomed');
});

test('dashboards list and save conflict', async ({ page, team: { admin, analyst, workspaceId } }) => {
  await openApp(page, admin, { path: '/dashboards' });
  await page.getByText('No dashboards yet').waitFor();
  await captureScreen(page, 'dashboards-empty');

  const datasetId = await createDataset(analyst, workspaceId);
  const addDashboard = (owner, title, type, isPublished) =>
    createDashboard(owner, workspaceId, {
      title,
      isPublished,
      widgets: [createWidgetDefinition(datasetId, { type })],
    });
  await addDashboard(admin, 'Returns by reason, carrier and warehouse for the second half', 'table', false);
  await addDashboard(analyst, 'Delivery times', 'line', true);
  await addDashboard(admin, 'Revenue overview', 'kpi', true);
  const { dashboardId } = await addDashboard(analyst, 'Product mix', 'bar', false);
  await getButton(page, 'Actions for Product mix').waitFor();
  await captureScreen(page, 'dashboards-list');

  await getButton(page, 'Actions for Delivery times').tap();
  await captureScreen(page, 'dashboards-menu');
  await getButton(getSheet(page, 'Delivery times'), 'Delete').tap();
  await captureScreen(page, 'dashboards-delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();
  await page.getByRole('radio', { name: 'Recently deleted' }).tap();
  await captureScreen(page, 'dashboards-deleted');

  await page.getByRole('radio', { name: 'Drafts' }).tap();
  await runMenuAction(page, 'Product mix', 'Edit');
  await page.getByRole('textbox', { name: 'Dashboard title' }).fill('Product mix by region');
  await analyst.call('saveDashboard', {
    workspaceId,
    dashboardId,
    baseRevision: 1,
    title: 'Products',
    widgets: [],
  });
  await getButton(page, 'Save').tap();
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'editor-conflict');
});
