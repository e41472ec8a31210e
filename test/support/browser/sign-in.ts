import { type HttpSession, readLatestCode } from '@dev/client/sign-in';
import { FIREBASE_OPTIONS } from '@dev/stack/addresses';
import { WEB_URL } from '@dev/stack/environment';
import { expect, type Page } from '@playwright/test';
import { getDatabase } from '@server/platform/firebase';

const TOKEN_LIFETIME_MS = 3_600_000;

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

/** What Firebase Auth and the app keep on a device after signing in and selecting a workspace. */
function buildDeviceStorage({ userId, email, idToken, refreshToken }: HttpSession, workspaceId: string) {
  const stsTokenManager = { accessToken: idToken, refreshToken, expirationTime: Date.now() + TOKEN_LIFETIME_MS };
  return {
    [`firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`]: { uid: userId, email, emailVerified: true, isAnonymous: false, stsTokenManager },
    session: {
      version: 1,
      state: { session: { userId, email }, selection: { workspaceId, selectedAt: Date.now() } },
    },
  };
}

/** Starts the app on a device where `user` is already signed in, at the workspace's portal or at `path`. */
export async function openApp(page: Page, user: HttpSession, { path = '/', workspaceName = 'Sales Ops' } = {}) {
  const storage = buildDeviceStorage(user, await findWorkspaceId(user.userId, workspaceName));
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  await page.context().setStorageState({ cookies: [], origins: [{ origin: WEB_URL, localStorage }] });
  await page.goto(path);
}
