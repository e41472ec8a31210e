/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter. */
import { PROJECT_ID } from '@dev/stack/addresses';
import { ADMIN_SDK_ENVIRONMENT } from '@dev/stack/environment';
import { test as baseTest, expect } from '@playwright/test';

import { createTeam } from '../http';

/** What Chromium and the Firestore SDK log for a refused call or a lost connection, both of which the app handles. */
const NETWORK_ERRORS = [/^Failed to load resource/, /Could not reach Cloud Firestore backend/];

const DOCUMENTS_URL = `http://${ADMIN_SDK_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

async function clearDatabase() {
  const response = await fetch(DOCUMENTS_URL, { method: 'DELETE' });
  expect(response.status, await response.text()).toBe(200);
}

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
}

export const test = baseTest.extend({
  /**
   * The Firestore emulator keeps the listeners of closed pages and runs their queries on each write to their
   * collection, which takes seconds after 100 page loads. Clearing ends those that need a membership.
   */
  emptyDatabase: [
    async ({}, provide, { config }) => {
      const isOnlyClient = process.env.TALLGRASS_OWNS_EMULATORS === 'true' && config.workers === 1;
      // A transaction of the previous test's row job may still hold locks.
      if (isOnlyClient) await expect(clearDatabase).toPass();
      await provide();
    },
    { auto: true },
  ],

  /** The test fails if this list is not empty at its end. A test that provokes an error removes it. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      const unexpectedErrors = errors.filter(
        (error) => !NETWORK_ERRORS.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** A new workspace named "Sales Ops": `{workspaceId, admin, analyst, viewer}`. */
  team: async ({}, provide) => provide(await createTeam()),

  /** Opens a page with storage of its own, as on a second phone. */
  openSecondPhone: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(() => context.newPage());
    await context.close();
  },
});
