import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openMenu, openMenuItem } from '@test/support/browser/menu';
import { goOffline } from '@test/support/browser/network';
import { getCard, publishRegions } from '@test/support/browser/portal';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp, openHostedPage, openWorkspacePicker } from '@test/support/browser/sign-in';
import { createDashboard, createDataset } from '@test/support/content';
import { createUser } from '@test/support/http';

const DOLLARS = { format: { style: 'currency', currency: 'USD' } };
const LEAD_WIDGETS = {
  'Delivery times': {
    type: 'kpi',
    title: 'On time',
    measure: 'On time',
    aggregation: 'avg',
    options: { format: { style: 'percent', decimals: 1 } },
  },
  'Product mix': {
    type: 'bar',
    dimension: 'Category',
    measure: 'Amount',
    aggregation: 'sum',
    options: DOLLARS,
  },
  'Revenue overview': {
    type: 'line',
    title: 'Revenue',
    dimension: 'Order date',
    measure: 'Amount',
    aggregation: 'sum',
    options: DOLLARS,
  },
};

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('from sign-in to an empty portal', async ({ page }) => {
  await page.goto('/');
  await captureWithText(page, 'Sign in', 'sign-in');
  await (await openHostedPage(page)).close();
  await captureWithText(page, 'Sign-in failed', 'sign-in-failed');

  await openWorkspacePicker(page, await createUser('ada'));
  await captureWithText(page, 'Create or join a workspace', 'workspaces-empty');

  await page.getByRole('button', { name: 'Create workspace' }).tap();
  await page.getByLabel('Workspace name').fill('Sales Ops');
  await captureScreen(page, 'workspaces-create');
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  await captureWithText(page, 'No published dashboards', 'portal-empty');
});

test('the portal, the menu and settings', async ({ page, context, team }) => {
  const { admin, workspaceId } = team;
  const datasetId = await createDataset(admin, workspaceId, {
    fields: ORDER_FIELDS,
    rows: generateOrders({ rowCount: 2_000 }),
  });
  for (const [title, widget] of Object.entries(LEAD_WIDGETS)) {
    await createDashboard(admin, workspaceId, { title, widgets: [{ ...widget, datasetId }] });
  }
  await publishRegions(team, [{ aggregation: 'max' }]);
  await admin.call('createWorkspace', { name: 'Logistics and fulfilment, northern Europe' });
  await openApp(page, admin);
  await captureWithText(page, /^\$/, 'portal');

  await page.getByRole('button', { name: 'Add global filter' }).tap();
  await page.getByRole('dialog').getByText('Online', { exact: true }).tap();
  await page.getByRole('button', { name: /^Apply/ }).tap();
  await captureWithText(page, 'filter not applied', 'portal-filtered');

  await page.getByRole('button', { name: 'Search dashboards' }).tap();
  await page.getByPlaceholder('Search dashboards').fill('payroll');
  await captureWithText(page, 'No matches', 'portal-search');
  await page.getByRole('button', { name: 'Close search' }).tap();

  const menu = await openMenu(page);
  await captureScreen(page, 'menu');
  await menu.getByRole('button', { name: 'Switch workspace' }).tap();
  await captureWithText(page, 'Logistics', 'workspaces');

  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'settings');

  await openMenuItem(page, 'Portal');
  await goOffline(context);
  await captureWithText(page, 'Offline', 'portal-offline');
  await getCard(page, 'Regions').tap();
  await captureWithText(page, 'Not available offline', 'offline-not-cached');
});

test('screens that a viewer cannot open', async ({ page, team }) => {
  await openWorkspacePicker(page, team.viewer);
  await page.goto('/dashboards/unknown');
  await captureWithText(page, 'This link cannot be opened', 'link-unavailable');

  await page.getByRole('button', { name: 'Go to your workspaces' }).tap();
  await page.getByRole('button', { name: 'Sales Ops' }).tap();
  await page.getByText('No published dashboards').waitFor();
  await page.goto('/datasets');
  await captureWithText(page, 'Not available in your role', 'role-refusal');
});
