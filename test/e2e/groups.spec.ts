import { expect } from '@playwright/test';
import { getDatabase } from '@server/platform/firebase';
import { downloadFile, openShareSheet } from '@test/support/browser/analysis';
import { getButton } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { createGroup, limitToRegion, openSheet } from '@test/support/browser/groups';
import { getBar, getCard, publishRegions, readDeviceCache } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { range } from 'd3-array';
import { FieldValue } from 'firebase-admin/firestore';

test.describe('groups', { tag: '@roles' }, () => {
  test('an admin gives each region a group, adds a viewer and views as them', async ({ page, team }) => {
    const { datasetId } = await publishRegions(team);
    await openApp(page, team.admin, { path: `/datasets/${datasetId}` });

    await getButton(page, /^Access: everyone/).tap();
    await getButton(
      await openSheet(page, /^One group per value/, 'One group per region'),
      'Add 2 rules',
    ).tap();
    await getButton(page, 'Save').tap();
    await page.getByText('Access saved').waitFor();
    await getButton(page, 'Put members into groups').tap();
    const groupSheet = await openSheet(page, /^North\s*0 members/, 'North');
    await groupSheet.getByRole('checkbox', { name: 'viewer' }).tap();
    await getButton(groupSheet, 'Save').tap();
    await groupSheet.waitFor({ state: 'hidden' });
    await getButton(page, 'Back').tap();
    await expect(page.getByText('North only, through North')).toBeVisible();

    await getButton(page, 'View as viewer').tap();
    await getCard(page, 'Regions').tap();
    await expect(getBar(page, 'North', 15)).toBeVisible();
    await expect(getButton(page, 'North only')).toBeVisible();
    await expect(getBar(page, 'South', 7)).toBeHidden();

    await getButton(page, 'Stop').tap();
    await expect(page.getByText('Who can see it')).toBeVisible();
  });

  test('a new rule reaches an open dashboard, the device cache and exports', async ({ page, team }) => {
    const { datasetId, dashboardId } = await publishRegions(team);
    const groupId = await createGroup(team, 'North', [team.viewer]);
    await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
    await expect.poll(() => readDeviceCache(page)).toContain('South');

    await limitToRegion(team, datasetId, groupId, 'North');

    await expect(getButton(page, 'North only')).toBeVisible();
    await expect(getBar(page, 'North', 15)).toBeVisible();
    await expect(page.getByText('South')).toHaveCount(0);
    await expect.poll(() => readDeviceCache(page)).not.toContain('South');
    await openShareSheet(page, 'Amount by region');
    expect((await downloadFile(getButton(page, 'Share CSV'))).name).toBe('North-only-Amount-by-region.csv');
  });

  test('a dashboard without an audience stays on the portal until its owner chooses one', async ({
    page,
    team,
    openSecondPhone,
  }) => {
    const { dashboardId } = await publishRegions(team);
    await getDatabase().doc(`dashboards/${dashboardId}`).update({ audience: FieldValue.delete() });
    const financeId = await createGroup(team, 'Finance', []);
    await openApp(page, team.viewer);
    await getCard(page, 'Regions').tap();
    await getBar(page, 'South', 7).waitFor();

    const ownerPage = await openSecondPhone();
    await openApp(ownerPage, team.analyst, { path: `/editor?dashboardId=${dashboardId}` });
    const sheet = await openSheet(ownerPage, 'Access', 'Access');
    await sheet.getByRole('radio', { name: 'These groups' }).tap();
    await sheet.getByRole('checkbox', { name: 'Finance' }).tap();
    await getButton(sheet, 'Save').tap();

    await expect(page.getByText('Dashboard not available')).toBeVisible();
    await expect(page.getByText('No published dashboards')).toBeAttached();
    await expect.poll(() => readDeviceCache(page)).not.toMatch(/South|Regions/);

    await team.admin.call('setMemberGroups', {
      workspaceId: team.workspaceId,
      userId: team.viewer.userId,
      groupIds: [financeId],
    });
    await expect(getBar(page, 'South', 7)).toBeVisible();
  });

  test('a member of 31 groups gets each dashboard of any of them once', async ({ page, team }) => {
    const { analyst, workspaceId } = team;
    const groupIds = [];
    for (const index of range(31)) groupIds.push(await createGroup(team, `Team ${index}`, [team.viewer]));
    const widgets = [createWidgetDefinition(await createDataset(analyst, workspaceId))];
    const audiences = {
      Closed: [await createGroup(team, 'Finance', [])],
      Shared: [groupIds[0], groupIds[15]],
      Latest: [groupIds[30]],
    };
    for (const [title, audience] of Object.entries(audiences))
      await createDashboard(analyst, workspaceId, { title, audience, widgets });
    await openApp(page, team.viewer);

    await expect(getCard(page, 'Shared')).toHaveCount(1);
    await expect(getCard(page, 'Closed')).toHaveCount(0);
    await getCard(page, 'Latest').tap();
    await expect(getBar(page, 'South', 7)).toBeVisible();
  });

  test('a restricted analyst finds the dataset with only their rows', async ({ page, team }) => {
    const datasetId = await createDataset(team.admin, team.workspaceId);
    await limitToRegion(team, datasetId, await createGroup(team, 'North', [team.analyst]), 'North');
    await openApp(page, team.analyst, { path: '/datasets' });

    await getButton(page, /^Orders\s*2 rows/).tap();

    await expect(page.getByText('North only')).toBeVisible();
    await expect(page.getByText('North', { exact: true })).toHaveCount(2);
    await expect(page.getByText(/South|3 rows/)).toHaveCount(0);
  });
});
