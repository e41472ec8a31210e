import { type HttpSession, readLatestCode } from '@dev/client/sign-in';
import { FIREBASE_OPTIONS } from '@dev/stack/addresses';
import { WEB_URL } from '@dev/stack/environment';
import { expect, type Page } from '@playwright/test';
import { getDatabase } from '@server/platform/firebase';

import { TOKEN_LIFETIME_SECONDS } from '../http';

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
export async function signInThroughHostedPage(page: Page, { email }: { email: string }) {
  const hostedPage = await openHostedPage(page);
  await requestCode(hostedPage, email);
  await submitCode(hostedPage, await readLatestCode(email));
  await expect(page).toHaveURL('/workspaces');
}

async function findWorkspaceId(userId: string, workspaceName: string) {
  const memberships = await getDatabase().collection('members').where('userId', '==', userId).get();
  const workspaces = await getDatabase().getAll(
    ...memberships.docs.map((member) => getDatabase().doc(`workspaces/${member.get('workspaceId')}`)),
  );
  const workspace = workspaces.find((snapshot) => snapshot.get('name') === workspaceName);
  if (!workspace) throw new Error(`User ${userId} is no member of a workspace named "${workspaceName}"`);
  return workspace.id;
}

/** What Firebase Auth and the app keep in the device's storage after a sign-in. */
export function listSessionEntries({ userId, email, idToken }: HttpSession, workspaceId?: string) {
  const expirationTime = Date.now() + 1000 * TOKEN_LIFETIME_SECONDS;
  const stsTokenManager = { accessToken: idToken, expirationTime };
  const selection = workspaceId ? { workspaceId, selectedAt: Date.now() } : null;
  return Object.entries({
    [`firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`]: {
      uid: userId,
      email,
      emailVerified: true,
      isAnonymous: false,
      stsTokenManager,
    },
    session: { version: 1, state: { session: { userId, email }, selection } },
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

async function storeSession(page: Page, user: HttpSession, workspaceId?: string) {
  const localStorage = listSessionEntries(user, workspaceId);
  await page.context().setStorageState({ cookies: [], origins: [{ origin: WEB_URL, localStorage }] });
}

/** Starts the app on the workspace picker, with `user` already signed in. */
export async function openWorkspacePicker(page: Page, user: HttpSession) {
  await storeSession(page, user);
  await page.goto('/workspaces');
}

/** Starts the app on the workspace's portal or at `path`, with `user` already signed in. */
export async function openApp(
  page: Page,
  user: HttpSession,
  { path = '/', workspaceName = 'Sales Ops' } = {},
) {
  await storeSession(page, user, await findWorkspaceId(user.userId, workspaceName));
  await page.goto(path);
}
