import { test as baseTest, expect } from '@playwright/test';

import { createTeam } from '../http';

/** What Chromium and the Firestore SDK log for a refused call or a lost connection, both of which the app handles. */
const NETWORK_ERRORS = [/^Failed to load resource/, /Could not reach Cloud Firestore backend/];

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
}

export const test = baseTest.extend({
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
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  team: async ({}, provide) => provide(await createTeam()),

  /** Opens a page with storage of its own, as on a second phone. */
  openSecondPhone: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(() => context.newPage());
    await context.close();
  },
});
