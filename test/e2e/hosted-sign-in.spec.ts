import { readLatestCode } from '@dev/client/sign-in';
import { OUTBOX_URL } from '@dev/stack/environment';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openApp, openHostedPage, requestCode, submitCode } from '@test/support/browser/sign-in';
import { createEmailAddress } from '@test/support/content';

test.describe('the hosted sign-in page', { tag: '@sign-in' }, () => {
  test('signs a member in to their workspace', async ({ page, team }) => {
    await openApp(page, team.viewer);
    await expect(page.getByRole('heading', { name: 'Sales Ops' })).toBeVisible();
  });

  test('accepts the right code after a mistyped one', async ({ page }) => {
    const email = createEmailAddress();
    const hostedPage = await openHostedPage(page);
    await requestCode(hostedPage, email);
    await submitCode(hostedPage, '12345');
    await expect(hostedPage.getByRole('alert')).toContainText('That code is not correct');
    await submitCode(hostedPage, await readLatestCode(email));
    await expect(page).toHaveURL('/workspaces');
  });

  test('keeps the address for correction', async ({ page }) => {
    const email = createEmailAddress();
    const hostedPage = await openHostedPage(page);
    await requestCode(hostedPage, email);
    await hostedPage.getByRole('button', { name: 'Use another address' }).tap();
    await expect(hostedPage.getByLabel('E-mail address')).toHaveValue(email);
  });

  test('sends a new code, which the outbox page lists', async ({ page }) => {
    const email = createEmailAddress();
    const hostedPage = await openHostedPage(page);
    await requestCode(hostedPage, email);
    const pageLoad = hostedPage.waitForEvent('load');
    await hostedPage.getByRole('button', { name: 'Send a new code' }).tap();
    await pageLoad;
    await hostedPage.goto(OUTBOX_URL);
    await expect(hostedPage.getByRole('article').filter({ hasText: email })).toHaveCount(2);
  });
});
