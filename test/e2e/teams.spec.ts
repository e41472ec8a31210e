import { MS_PER_DAY } from '@core/time/calendar';
import { expect } from '@playwright/test';
import { getDatabase } from '@server/platform/firebase';
import { test } from '@test/support/browser/fixtures';
import { openApp, openWorkspacePicker } from '@test/support/browser/sign-in';
import { createUser } from '@test/support/http';

const TAG = { tag: '@teams' };

async function joinAsNewUser(page, code) {
  await openWorkspacePicker(page, await createUser('guest'));
  await page.getByRole('button', { name: 'Join with a code' }).tap();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('button', { name: 'Join', exact: true }).tap();
}

async function generateInvite(page, role) {
  await page.getByRole('button', { name: 'Invite someone' }).tap();
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).tap();
  await page.getByRole('button', { name: 'Generate invite code' }).tap();
  return page
    .getByRole('dialog', { name: 'Invite code' })
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
}

function confirmDialog(page, label) {
  return page.getByRole('alertdialog').getByRole('button', { name: label }).tap();
}

test(
  'an invite that expired yesterday shows "Invite not valid"',
  { tag: ['@teams', '@acceptance'] },
  async ({ page, team }) => {
    const { code } = await team.admin.call('createInvite', { workspaceId: team.workspaceId, role: 'viewer' });
    await getDatabase()
      .doc(`invites/${code}`)
      .update({ expiresAt: new Date(Date.now() - MS_PER_DAY) });
    await joinAsNewUser(page, code);
    await expect(page.getByText('Invite not valid')).toBeVisible();
  },
);

test('a person joins with the code that an admin generates', TAG, async ({ page, team, openSecondPhone }) => {
  await openApp(page, team.admin, { path: '/members' });
  const code = await generateInvite(page, 'Analyst');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();

  const guestPage = await openSecondPhone();
  await joinAsNewUser(guestPage, ` ${code.toLowerCase()}`);
  await expect(guestPage.getByText('No published dashboards')).toBeVisible();
  await expect(page.getByRole('button', { name: /^guest/ })).toContainText('Analyst');
  await expect(page.getByRole('button', { name: /^guest/ })).toContainText('guest@');
  await expect(page.getByText(code)).toHaveCount(0);
});

test('an admin manages members and invites', TAG, async ({ page, team }) => {
  await openApp(page, team.admin, { path: '/members' });

  await test.step('change a role', async () => {
    await page.getByRole('button', { name: /^viewer/ }).tap();
    await page.getByRole('radio', { name: /^Analyst/ }).tap();
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByRole('button', { name: /^viewer/ })).toContainText('Analyst');
  });

  await test.step('remove a member', async () => {
    await page.getByRole('button', { name: /^viewer/ }).tap();
    await page.getByRole('button', { name: 'Remove from workspace' }).tap();
    await confirmDialog(page, 'Remove');
    await expect(page.getByText('2 members')).toBeVisible();
  });

  await test.step('revoke an invite', async () => {
    const code = await generateInvite(page, 'Viewer');
    await page.getByRole('button', { name: 'Revoke invite' }).tap();
    await expect(page.getByText(code)).toHaveCount(0);
  });
});

test('an admin changes and then deletes the workspace', TAG, async ({ page, team }) => {
  await openApp(page, team.admin, { path: '/workspace' });

  await test.step('set name, week start and zone', async () => {
    await page.getByRole('textbox', { name: 'Workspace name' }).fill('Finance');
    await page.getByRole('radio', { name: 'Sunday' }).tap();
    await page.getByRole('button', { name: 'Time zone' }).tap();
    await page.getByRole('textbox', { name: 'Search' }).fill('new york');
    await page.getByRole('radio', { name: 'America/New York' }).tap();
    await page.getByRole('button', { name: 'Save' }).tap();
    await expect(page.getByText('Workspace saved')).toBeVisible();
    const workspace = await getDatabase().doc(`workspaces/${team.workspaceId}`).get();
    expect(workspace.data()).toMatchObject({
      name: 'Finance',
      weekStart: 'sunday',
      timeZone: 'America/New_York',
    });
  });

  await test.step('delete after typing its name', async () => {
    await page.getByRole('button', { name: 'Delete workspace' }).tap();
    await page.getByRole('alertdialog').getByRole('textbox').fill('finance');
    await confirmDialog(page, 'Delete');
    await expect(page.getByText('Create or join a workspace')).toBeVisible();
  });
});

test('a viewer leaves the workspace', TAG, async ({ page, team }) => {
  await openApp(page, team.viewer, { path: '/workspace' });
  await page.getByRole('button', { name: 'Leave workspace' }).tap();
  await confirmDialog(page, 'Leave');
  await expect(page.getByText('Create or join a workspace')).toBeVisible();
});

test('a display name shows in the member list', TAG, async ({ page, team }) => {
  await openApp(page, team.admin, { path: '/account' });
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada Okafor');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Name saved')).toBeVisible();
  await page.goto('/members');
  await expect(page.getByText('Ada Okafor (you)')).toBeVisible();
});

test('deleting the account signs the user out', TAG, async ({ page, team }) => {
  await openApp(page, team.viewer, { path: '/account' });
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await confirmDialog(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
