import { readLatestCode } from '@dev/client/sign-in';
import { ensureEmulators } from '@dev/stack/emulators';
import { OUTBOX_URL, PORTS } from '@dev/stack/environment';
import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { test } from '@test/support/browser/fixtures';
import { openMenuItem, signOut } from '@test/support/browser/menu';
import { goOffline } from '@test/support/browser/network';
import { getBar, getCard, getCardValue, publishRegions, readDeviceCache } from '@test/support/browser/portal';
import {
  openApp,
  openHostedPage,
  requestCode,
  signInThroughHostedPage,
  submitCode,
} from '@test/support/browser/sign-in';
import { createEmailAddress } from '@test/support/content';

test.describe('the hosted sign-in page', { tag: ['@sign-in', '@session'] }, () => {
  // Only this file needs the Auth emulator. Its tests share one worker, which starts it once.
  test.describe.configure({ mode: 'default' });
  test.use({ authPort: PORTS.auth });
  let stopAuthEmulator;
  test.beforeAll(async () => {
    stopAuthEmulator = await ensureEmulators(['auth']);
  });
  test.afterAll(() => stopAuthEmulator());

  test(
    'a new account creates a workspace and sees an empty portal',
    { tag: '@acceptance' },
    async ({ page }) => {
      await signInThroughHostedPage(page, { email: createEmailAddress() });
      await expect(page.getByText('Create or join a workspace')).toBeVisible();

      await page.getByRole('button', { name: 'Create workspace' }).tap();
      const sheet = page.getByRole('dialog', { name: 'Create workspace' });
      await sheet.getByLabel('Workspace name').fill('SO');
      await sheet.getByRole('button', { name: 'Create' }).tap();
      await expect(sheet.getByText('Use 3 to 60 characters')).toBeVisible();
      await sheet.getByLabel('Workspace name').fill('Sales Ops');
      await sheet.getByRole('button', { name: 'Create' }).tap();

      await expect(page.getByRole('heading', { name: 'Sales Ops' })).toBeVisible();
      await expect(page.getByText('No published dashboards')).toBeVisible();
      await expect(page.getByRole('button', { name: 'Create dashboard' })).toBeVisible();
    },
  );

  test('a dashboard link opens after sign-in, above its portal', async ({ page, team }) => {
    const { dashboardId } = await publishRegions(team);
    await page.goto(`/dashboards/${dashboardId}`);

    const [hostedPage] = await Promise.all([
      page.waitForEvent('popup'),
      page.getByRole('button', { name: 'Sign in' }).tap(),
    ]);
    await requestCode(hostedPage, team.viewer.email);
    await submitCode(hostedPage, await readLatestCode(team.viewer.email));

    await expect(getBar(page, 'North', 15)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(getCard(page, 'Regions')).toBeVisible();
  });

  test('after sign-out, the next user finds nothing of the last one', async ({ page, context, team }) => {
    const { dashboardId } = await publishRegions(team);
    await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });
    await expect(getBar(page, 'North', 15)).toBeVisible();

    await signOut(page);
    await expect.poll(() => readDeviceCache(page)).toBe('');

    await signInThroughHostedPage(page, { email: createEmailAddress() });
    await goOffline(context);
    await page.goto(`/dashboards/${dashboardId}`);
    await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible();
  });

  test(
    'the app talks only to its own Firebase project',
    { tag: '@privacy' },
    async ({ page, context, team }) => {
      await publishRegions(team);
      const hosts = new Set();
      context.on('request', (request) => hosts.add(new URL(request.url()).host));
      page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));

      await signInThroughHostedPage(page, team.admin);
      await page.getByRole('button', { name: 'Sales Ops' }).tap();
      await getCard(page, 'Regions').tap();
      await expect(getBar(page, 'North', 15)).toBeVisible();
      for (const name of ['Dashboards', 'Datasets', 'Members', 'Workspace', 'Create dashboard']) {
        await openMenuItem(page, name);
        await page.goBack();
      }
      await openMenuItem(page, 'Switch workspace');
      await page.getByRole('button', { name: 'Join with a code' }).tap();
      await page.waitForURL('/join');
      await page.goBack();
      await signOut(page);

      const { hostname } = new URL(page.url());
      const ownPorts = [PORTS.web, PORTS.auth, PORTS.firestore, PORTS.functions];
      expect(hosts).toEqual(new Set(ownPorts.map((port) => `${hostname}:${port}`)));
    },
  );

  test('a member signs in despite mistakes, and stays signed in after a restart', async ({ page, team }) => {
    const { email } = team.viewer;
    const hostedPage = await openHostedPage(page);

    await test.step('a mistyped address is kept for correction', async () => {
      await requestCode(hostedPage, `x${email}`);
      await hostedPage.getByRole('button', { name: 'Use another address' }).tap();
      await expect(hostedPage.getByLabel('E-mail address')).toHaveValue(`x${email}`);
    });

    await test.step('the right code is accepted after a mistyped one', async () => {
      await requestCode(hostedPage, email);
      await submitCode(hostedPage, '12345');
      await expect(hostedPage.getByRole('alert')).toContainText('That code is not correct');
      await submitCode(hostedPage, await readLatestCode(email));
      await page.getByRole('button', { name: 'Sales Ops' }).tap();
      await expect(page.getByRole('heading', { name: 'Sales Ops' })).toBeVisible();
    });

    await test.step('the session and the open workspace survive a restart', async () => {
      await page.reload();
      await publishRegions(team);
      await expect(getCardValue(page, 'Regions', 15)).toBeVisible();
    });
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

  test.describe('in a desktop browser', { tag: '@desktop' }, () => {
    test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false });

    test('a member signs in with mouse and keyboard', async ({ page, team }) => {
      await page.goto('/');
      const [hostedPage] = await Promise.all([
        page.waitForEvent('popup'),
        getButton(page, 'Sign in').click(),
      ]);

      await hostedPage.getByLabel('E-mail address').fill(team.viewer.email);
      await getButton(hostedPage, 'Send code').click();
      await hostedPage.getByLabel('Code').click();
      await hostedPage.keyboard.type(await readLatestCode(team.viewer.email));
      await getButton(hostedPage, 'Sign in').click();

      await expect(page.getByRole('button', { name: 'Sales Ops' })).toBeVisible();
    });
  });
});
