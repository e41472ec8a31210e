import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { goOffline } from '@test/support/browser/network';
import { captureScreen } from '@test/support/browser/screenshots';
import { openApp } from '@test/support/browser/sign-in';

async function captureAfterTap(page, buttonName, expectedText, screenshotName) {
  await page.getByRole('button', { name: buttonName }).tap();
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, screenshotName);
}

test('members and invites', async ({ page, team }) => {
  await team.admin.call('setDisplayName', { displayName: 'Ada Okafor' });
  await team.analyst.call('setDisplayName', {
    displayName: 'María de los Ángeles Fernández-Villaverde y Ruiz',
  });
  await openApp(page, team.admin, { path: '/members' });
  await expect(page.getByText('Open invites')).toBeVisible();
  await captureScreen(page, 'members');
  await captureAfterTap(page, /^María/, 'Remove from workspace', 'members-role');
  await captureAfterTap(page, 'Remove from workspace', 'They lose access', 'members-remove');
  await page.reload();
  await captureAfterTap(page, 'Invite someone', 'Choose the role', 'members-invite-role');
  await captureAfterTap(page, 'Generate invite code', 'Valid until', 'members-invite-code');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await goOffline(page.context());
  await expect(page.getByText('Changes need a connection')).toBeVisible();
  await captureScreen(page, 'members-offline');
});

test('workspace settings of an admin', async ({ page, team }) => {
  await openApp(page, team.admin, { path: '/workspace' });
  await expect(page.getByText('Delete workspace')).toBeVisible();
  await captureScreen(page, 'workspace-admin');
  await page.getByRole('button', { name: 'Time zone' }).tap();
  await page.getByRole('textbox', { name: 'Search' }).fill('united');
  await captureScreen(page, 'workspace-zone-search');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await captureAfterTap(page, 'Leave workspace', 'revokes all open invites', 'workspace-leave');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await captureAfterTap(page, 'Delete workspace', 'cannot be undone', 'workspace-delete');
});

test('workspace, account and joining of a viewer', async ({ page, team }) => {
  await openApp(page, team.viewer, { path: '/workspace' });
  await expect(page.getByText('Only admins')).toBeVisible();
  await captureScreen(page, 'workspace-viewer');
  await page.goto('/account');
  await expect(page.getByText('Display name')).toBeVisible();
  await captureScreen(page, 'account');
  await page.goto('/join?code=AAAA-AAAA');
  await captureAfterTap(page, /^Join$/, 'Invite not valid', 'join-invalid');
  const { code } = await team.admin.call('createInvite', { workspaceId: team.workspaceId, role: 'analyst' });
  await page.goto(`/join?code=${code}`);
  await captureAfterTap(page, /^Join$/, 'already a member', 'join-role-kept');
});
