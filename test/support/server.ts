// Runs the server in the test's own process, against the Firestore emulator.
import { randomUUID } from 'node:crypto';

import { APP_RETURN_URL, APP_URL } from '@core/api/sign-in';
import type { Session } from '@dev/client/session';
import { getAdminApp } from '@server/platform/firebase';
import { createServer } from '@server/server';
import { ANY_DOMAIN } from '@server/workspaces/creator-domains';
import { getAuth } from 'firebase-admin/auth';
import { onTestFinished, vi } from 'vitest';

import { createEmailAddress, createTeamWith } from './content';
import { startHttpFunction } from './http-function';

export const mailer = { send: vi.fn(() => Promise.resolve()) };
export const server = createServer({
  mailer,
  getMailLinkUrl: () => 'https://functions.example/mailLink',
  appUrl: APP_URL,
  returnUrls: [APP_RETURN_URL],
  getCreatorDomains: () => ANY_DOMAIN,
});

/** Passes a value through JSON as the callable protocol does, which also refuses NaN and Infinity. */
function copyThroughJson(value) {
  const json = JSON.stringify(value ?? null, (key, property) => {
    if (typeof property === 'number' && !Number.isFinite(property)) {
      throw new TypeError(`Property "${key}" is ${property}, which a callable cannot encode`);
    }
    return property;
  });
  return JSON.parse(json);
}

/** Without `auth`, the caller is signed out. A refusal rejects with `{code, message, details: {reason}}`. */
export async function callInProcess(name, input, auth?) {
  return copyThroughJson(await server[name].run({ data: copyThroughJson(input), auth }));
}

export async function createUser(
  label = 'user',
  { emailVerified = true, email = createEmailAddress(label), uid = randomUUID() } = {},
): Promise<Session> {
  await getAuth(getAdminApp()).createUser({ uid, email, emailVerified });
  const auth = { uid, token: { email, email_verified: emailVerified } };
  return { userId: uid, email, call: (name, input) => callInProcess(name, input, auth) };
}

export function createTeam(workspace = {}) {
  return createTeamWith(createUser, workspace);
}

/** Serves an HTTP function until the test ends. Returns its URL. */
export async function serveHttpFunction(httpFunction) {
  const { url, stop } = await startHttpFunction(httpFunction);
  onTestFinished(stop);
  return url;
}
