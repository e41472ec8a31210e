import { addMember } from '@dev/client/session';
import { limitByRegion } from '@dev/sample/access';
import { bindDataset, ORDER_DASHBOARDS } from '@dev/sample/dashboards';
import { createOrderMetrics } from '@dev/sample/metrics';
import { getToday } from '@dev/sample/order-history';
import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { closeSheet } from '@test/support/browser/analysis';
import { getButton } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { openSheet } from '@test/support/browser/groups';
import { getCard } from '@test/support/browser/portal';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset } from '@test/support/content';
import { createUser } from '@test/support/http';

/** The sample's orders. `limitAccess` limits them by region, with an analyst in the East. */
async function publishOrders({ workspaceId, admin, analyst, viewer }) {
  const eastManager = await createUser('erin');
  await addMember(admin, workspaceId, eastManager, 'analyst');
  const usersByName = {
    'Ada Okafor': admin,
    'Noor Lindqvist': analyst,
    'Victor Reyes': viewer,
    'Erin Castillo': eastManager,
  };
  await Promise.all(
    Object.entries(usersByName).map(([displayName, user]) => user.call('setDisplayName', { displayName })),
  );

  const history = { rowCount: 4_000, lastDate: getToday('UTC') };
  const datasetId = await createDataset(analyst, workspaceId, {
    fields: ORDER_FIELDS,
    rows: generateOrders(history),
  });
  const budgetId = await createOrderMetrics(analyst, { workspaceId, datasetId }, history);
  const overview = ORDER_DASHBOARDS.find(({ title }) => title === 'Revenue overview');
  const { dashboardId } = await createDashboard(analyst, workspaceId, bindDataset(overview, datasetId));
  const access = { workspaceId, datasetIds: [datasetId, budgetId], headOffice: [viewer], eastManager };
  return { datasetId, dashboardId, eastManager, limitAccess: () => limitByRegion(admin, access) };
}

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('limiting a dataset', async ({ page, team }) => {
  const { datasetId } = await publishOrders(team);
  await openApp(page, team.admin, { path: `/datasets/${datasetId}/access` });
  await captureWithText(page, 'Ada Okafor', 'access-open');
  const sheet = await openSheet(page, /^One group per value/, 'One group per Region');
  await captureWithText(page, 'New group', 'access-per-value');
  await getButton(sheet, 'Add 4 rules').tap();
  await sheet.waitFor({ state: 'hidden' });
  await captureScreen(page, 'access-rules');
  await getButton(page, 'Save').tap();
  await page.getByText('Access saved').waitFor();

  await team.admin.call('deleteField', { datasetId, name: 'Region' });
  await captureWithText(page, 'Shows nothing', 'access-broken-rules');
});

test('groups, an audience and View as', async ({ page, team }) => {
  const { datasetId, dashboardId, limitAccess } = await publishOrders(team);
  await limitAccess();
  await openApp(page, team.admin, { path: `/editor?dashboardId=${dashboardId}` });
  const sheet = await openSheet(page, 'Access', 'Access');
  await sheet.getByRole('radio', { name: 'These groups' }).tap();
  await sheet.getByRole('checkbox', { name: 'Head office' }).tap();
  await captureWithText(page, 'Visible to Head office', 'access-audience');

  await page.goto(`/datasets/${datasetId}/access`);
  await openSheet(page, /^East\s*Region/, 'Edit rule');
  await captureScreen(page, 'access-rule');
  await closeSheet(page, 'Edit rule');
  await captureWithText(page, 'Put members into groups', 'access-readers');
  await getButton(page, 'Put members into groups').tap();
  await captureWithText(page, team.viewer.email, 'access-groups');
  await openSheet(page, /^East\s*1 member/, 'East');
  await captureScreen(page, 'access-group');
  await closeSheet(page, 'East');
  await openSheet(page, /^Erin Castillo/, 'Erin Castillo');
  await captureScreen(page, 'access-member');
  await getButton(page, 'View as this member').tap();
  await captureWithText(page, 'East only', 'access-view-as');
});

test('a restricted member', async ({ page, team }) => {
  const { datasetId, eastManager, limitAccess } = await publishOrders(team);
  await limitAccess();
  await openApp(page, eastManager);
  await getCard(page, 'Revenue overview').tap();
  await captureWithText(page, 'Average order', 'access-mark');
  await openSheet(page, 'East only', 'Your part of the data');
  await captureScreen(page, 'access-mark-sheet');
  await page.goto(`/datasets/${datasetId}`);
  await captureWithText(page, 'East only', 'access-restricted-dataset');
});
