import { readLatestCode } from '@dev/client/sign-in';
import { expect, type Page } from '@playwright/test';

/** Returns the window that shows the hosted page. */
export async function openHostedPage(page: Page) {
  await page.goto('/');
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).tap();
  return popupPromise;
}

export async function requestCode(hostedPage: Page, email: string) {
  await hostedPage.getByLabel('E-mail address').fill(email);
  await hostedPage.getByRole('button', { name: 'Send code' }).tap();
  await hostedPage.getByLabel('Code').waitFor();
}

export async function submitCode(hostedPage: Page, code: string) {
  await hostedPage.getByLabel('Code').fill(code);
  await hostedPage.getByRole('button', { name: 'Sign in' }).tap();
}

/** Signs in through the hosted page with the code from the outbox. Ends on the workspace picker. */
export async function signIn(page: Page, { email }: { email: string }) {
  const hostedPage = await openHostedPage(page);
  await requestCode(hostedPage, email);
  await submitCode(hostedPage, await readLatestCode(email));
  await expect(page).toHaveURL('/workspaces', { timeout: 60_000 });
}

/** Signs in and opens the workspace's portal, or `path` within that workspace. */
export async function openApp(
  page: Page,
  user: { email: string },
  { path = '', workspaceName = 'Sales Ops' } = {},
) {
  await signIn(page, user);
  await page.getByRole('button', { name: workspaceName }).tap();
  await expect(page).toHaveURL('/');
  if (path) await page.goto(path);
}
