import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openMenu, openMenuItem } from '@test/support/browser/menu';
import { getBar, getCard, publishRegions, readDeviceCache } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createWidgetDefinition } from '@test/support/content';

/** Signs in as one of two admins, with Dashboards and Members on the stack. */
async function openAdminScreens(page, { admin, analyst, workspaceId }) {
  await admin.call('setMemberRole', { workspaceId, userId: analyst.userId, role: 'admin' });
  await createDashboard(analyst, workspaceId, { title: 'Salary draft', isPublished: false });
  await openApp(page, admin);
  await openMenuItem(page, 'Dashboards');
  await page.getByText('Salary draft').waitFor();
  await openMenuItem(page, 'Members');
  await page
    .getByRole('button', { name: /viewer/i })
    .first()
    .waitFor();
}

test.describe('a change of access', { tag: '@roles' }, () => {
  test("leaves a demoted admin no admin menu and no one else's draft", async ({ page, team }) => {
    const { admin, analyst, workspaceId } = team;
    await openAdminScreens(page, team);

    await analyst.call('setMemberRole', { workspaceId, userId: admin.userId, role: 'analyst' });

    await expect(page.getByText('Not available in your role')).toBeVisible();
    await expect(page.getByText('Salary draft')).toHaveCount(0);
    await expect((await openMenu(page)).getByRole('button', { name: 'Members' })).toBeHidden();
    await expect.poll(() => readDeviceCache(page)).not.toContain('Salary draft');
  });

  test('closes the Leave dialog of an admin who leaves', async ({ page, team }) => {
    await openAdminScreens(page, team);
    await openMenuItem(page, 'Workspace');

    await page.getByRole('button', { name: 'Leave workspace' }).tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Leave' }).tap();

    await expect(page.getByText('Create or join a workspace')).toBeVisible();
    await expect(page.getByRole('alertdialog')).toBeHidden();
  });

  test(
    'reaches a viewer at Unpublish and at the next Publish',
    { tag: '@captions' },
    async ({ page, team }) => {
      const { dashboardId, datasetId } = await publishRegions(team);
      await openApp(page, team.viewer);
      await getCard(page, 'Regions').tap();
      await getBar(page, 'North', 15).waitFor();

      // Like the editor, this rewrites the widgets in the same commit.
      await createDashboard(team.analyst, team.workspaceId, {
        dashboardId,
        baseRevision: 1,
        state: 'draft',
        widgets: [createWidgetDefinition(datasetId, { title: 'By region' })],
      });
      await expect(page.getByText('No published dashboards')).toBeAttached();
      await expect(getBar(page, 'North', 15)).toBeHidden();

      await team.analyst.call('setDashboardState', { dashboardId, state: 'published' });
      await expect(getBar(page, 'North', 15)).toBeVisible();
    },
  );

  test('signs a deleted account out of its second device', async ({ page, team }) => {
    await publishRegions(team);
    await openApp(page, team.viewer);
    await getCard(page, 'Regions').waitFor();

    await team.viewer.call('deleteAccount', {});

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await expect.poll(() => readDeviceCache(page)).toBe('');
  });
});
