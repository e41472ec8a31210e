import { readLatestCode } from '@dev/client/sign-in';
import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { getCardValue, publishRegions } from '@test/support/browser/portal';
import { openApp, openHostedPage, requestCode, submitCode } from '@test/support/browser/sign-in';
import { createEmailAddress } from '@test/support/content';

test.describe('session', { tag: '@session' }, () => {
  test('the session and the open workspace survive a restart', async ({ page, team }) => {
    await openApp(page, team.viewer);

    await page.reload();
    await publishRegions(team);

    await expect(getCardValue(page, 'Regions', 15)).toBeVisible();
  });

  test('closing the hosted page fails the sign-in', async ({ page }) => {
    const hostedPage = await openHostedPage(page);

    await hostedPage.close();

    await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  });

  test('a ticket that cannot be redeemed fails the sign-in', async ({ page }) => {
    const email = createEmailAddress();
    await page.route('**/redeemSignInTicket', (route) => route.abort());
    const hostedPage = await openHostedPage(page);

    await requestCode(hostedPage, email);
    await submitCode(hostedPage, await readLatestCode(email));

    await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  });
});
