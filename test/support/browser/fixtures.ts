/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter. */
import { test as baseTest, expect } from '@playwright/test';

import { startAccountServer } from '../account-server';
import { createTeam } from '../http';
import { startBackend } from './backend';

/** What Chromium and the Firestore SDK log for a refused call or a lost connection, both of which the app handles. */
const NETWORK_ERRORS = [/^Failed to load resource/, /Could not reach Cloud Firestore backend/];

function connectToBackend(context, { projectId, ports }) {
  return context.addInitScript((testBackend) => void Object.assign(globalThis, { testBackend }), {
    projectId,
    ports,
  });
}

function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
}

export const test = baseTest.extend({
  /** Tests of the real sign-in replace it with the Auth emulator's port. */
  authPort: async ({}, provide) => {
    const { url, stop } = await startAccountServer();
    await provide(Number(new URL(url).port));
    stop();
  },

  /** While it runs, `getDatabase()` and every session's calls reach this test's own Firestore project. */
  backend: [
    async ({ authPort }, provide) => {
      const backend = await startBackend(authPort);
      await provide(backend);
      await backend.stop();
    },
    { auto: true },
  ],

  context: async ({ backend, context }, provide) => {
    await connectToBackend(context, backend);
    await provide(context);
  },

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
  openSecondPhone: async ({ backend, browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    await connectToBackend(context, backend);
    collectErrors(context, consoleErrors);
    await provide(() => context.newPage());
    await context.close();
  },
});
