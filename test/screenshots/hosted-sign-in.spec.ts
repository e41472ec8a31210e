import { createPageClient } from '@dev/client/sign-in';
import { test } from '@test/support/browser/fixtures';
import { captureScreen, HOSTED_PAGE_LANGUAGE } from '@test/support/browser/screenshots';
import { createEmailAddress } from '@test/support/content';

async function submitField(page, value) {
  await page.getByRole('textbox').fill(value);
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

test('hosted sign-in page', async ({ page }) => {
  await page.goto(createPageClient({ language: HOSTED_PAGE_LANGUAGE }).url);
  await captureScreen(page, 'hosted-email');
  await submitField(page, 'ada@');
  await captureScreen(page, 'hosted-email-error');
  await submitField(page, createEmailAddress('ada.okafor'));
  await captureScreen(page, 'hosted-code');
  await submitField(page, '48213');
  await captureScreen(page, 'hosted-code-error');
  for (let count = 0; count < 10; count++) {
    await Promise.all([page.waitForEvent('load'), page.locator('[value=resend]').tap()]);
  }
  await captureScreen(page, 'hosted-long-code');
  await page.goto(createPageClient({ language: HOSTED_PAGE_LANGUAGE, returnUrl: '' }).url);
  await captureScreen(page, 'hosted-invalid-link');
});
