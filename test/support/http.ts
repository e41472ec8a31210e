// Users who call the server over HTTP.
import './setup-admin-sdk';

import { callOverHttp } from '@dev/client/http';
import type { HttpSession } from '@dev/client/sign-in';
import { PROJECT_ID } from '@dev/stack/addresses';
import { getAdminApp } from '@server/platform/firebase';
import { getAuth } from 'firebase-admin/auth';

import { createEmailAddress, createTeamWith } from './content';

export const TOKEN_LIFETIME_SECONDS = 3600;

/** An ID token as the Auth emulator issues it: without a signature. */
export function createIdToken(userId: string, email: string) {
  const nowSeconds = Math.floor(Date.now() / 1000);
  const claims = {
    aud: PROJECT_ID,
    sub: userId,
    user_id: userId,
    email,
    email_verified: true,
    firebase: { sign_in_provider: 'password' },
    auth_time: nowSeconds,
    iat: nowSeconds,
    exp: nowSeconds + TOKEN_LIFETIME_SECONDS,
  };
  const encodePart = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

export async function createUser(label = 'user'): Promise<HttpSession> {
  const email = createEmailAddress(label);
  const { uid } = await getAuth(getAdminApp()).createUser({ email, emailVerified: true });
  const idToken = createIdToken(uid, email);
  return { userId: uid, email, idToken, call: (name, input) => callOverHttp(name, input, idToken) };
}

export function createTeam(workspace = {}) {
  return createTeamWith(createUser, workspace);
}
