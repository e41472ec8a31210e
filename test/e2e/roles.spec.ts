import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openMenu, openMenuItem } from '@test/support/browser/menu';
import { goOffline } from '@test/support/browser/network';
import { getBar, getCard, getCardValue, publishRegions, readDeviceCache } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';

test.describe('roles', { tag: '@roles' }, () => {
  test(
    "a viewer's menu has no Datasets and no Create dashboard",
    { tag: '@acceptance' },
    async ({ page, team }) => {
      await openApp(page, team.viewer);
      await expect(page.getByText('No published dashboards')).toBeVisible();

      const menu = await openMenu(page);

      await expect(menu.getByRole('button')).toHaveText([
        'Portal',
        'Alerts and mail',
        'Workspace',
        'Switch workspace',
        'Settings',
      ]);
      await expect(page.getByText('Create dashboard')).toHaveCount(0);
    },
  );

  test('a change of role opens and closes a screen at once', async ({ page, team }) => {
    const setRole = (role) =>
      team.admin.call('setMemberRole', { workspaceId: team.workspaceId, userId: team.viewer.userId, role });
    await publishRegions(team);
    await openApp(page, team.viewer, { path: '/datasets' });
    await expect(page.getByText('Not available in your role')).toBeVisible();

    await setRole('analyst');
    await expect(page.getByRole('button', { name: /Orders/ })).toBeVisible();
    const menu = await openMenu(page);
    await expect(menu.getByRole('button', { name: 'Datasets' })).toBeVisible();

    await setRole('viewer');
    await expect(page.getByText('Not available in your role')).toBeVisible();
    await expect(menu.getByRole('button', { name: 'Datasets' })).toBeHidden();
    await expect.poll(() => readDeviceCache(page)).not.toContain('Orders');
  });

  test('a member who is removed leaves the open dashboard at once', async ({ page, team }) => {
    const { dashboardId } = await publishRegions(team);
    await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
    await page.getByRole('button', { name: 'Filters', exact: true }).tap();
    await expect(page.getByRole('dialog')).toBeVisible();

    await team.admin.call('removeMember', { workspaceId: team.workspaceId, userId: team.viewer.userId });

    await expect(page.getByText('You are no longer a member of that workspace')).toBeVisible();
    await expect(page.getByText('Create or join a workspace')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test("a removed member's device drops the workspace's data on its next start", async ({
    page,
    context,
    team,
  }) => {
    const { dashboardId } = await publishRegions(team);
    await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
    await expect.poll(() => readDeviceCache(page)).toContain('North');
    await page.goto('about:blank');
    await team.admin.call('removeMember', { workspaceId: team.workspaceId, userId: team.viewer.userId });

    await page.goto('/');
    await expect(page.getByText('Create or join a workspace')).toBeVisible();
    await expect.poll(() => readDeviceCache(page)).not.toMatch(/North|Regions|Sales Ops/);

    await goOffline(context);
    await page.goto(`/dashboards/${dashboardId}`);
    await expect(page.getByText('This link cannot be opened')).toBeVisible();
  });
});

test.describe('switching workspaces', { tag: '@roles' }, () => {
  test.beforeEach(async ({ team }) => {
    const { workspaceId } = await team.analyst.call('createWorkspace', { name: 'Support' });
    const { appendRow } = await publishRegions({ ...team, workspaceId });
    await appendRow({ region: 'North', amount: 70 });
  });

  test('no filter, number or screen is carried across', async ({ page, team }) => {
    await publishRegions(team);
    await openApp(page, team.analyst);
    await page.getByRole('button', { name: 'Add global filter' }).tap();
    await page.getByRole('dialog').getByText('South').tap();
    await page.getByRole('button', { name: /^Apply/ }).tap();
    await expect(getCardValue(page, 'Regions', 7)).toBeVisible();

    await openMenuItem(page, 'Switch workspace');
    await page.getByRole('button', { name: 'Support' }).tap();

    await expect(getCardValue(page, 'Regions', 85)).toBeVisible();
    await expect(getCard(page, 'Regions')).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
  });

  test('an unsaved dashboard asks before the switch', async ({ page, team }) => {
    await openApp(page, team.analyst);
    await page.getByRole('button', { name: 'Create dashboard' }).tap();
    await page.getByRole('textbox').fill('Unsaved');

    await openMenuItem(page, 'Switch workspace');
    await page.getByRole('button', { name: 'Support' }).tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).tap();

    await expect(getCardValue(page, 'Regions', 85)).toBeVisible();
  });

  test("a link switches to its dashboard's workspace", async ({ page, team }) => {
    const { dashboardId } = await publishRegions(team);

    await openApp(page, team.analyst, { workspaceName: 'Support', path: `/dashboards/${dashboardId}` });

    await expect(getBar(page, 'North', 15)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByRole('heading', { name: 'Sales Ops' })).toBeVisible();
  });
});
