import { randomBytes } from 'node:crypto';

import { APP_RETURN_URL, SIGN_IN_FUNCTION_NAME } from '@core/api/sign-in';
import type { Mail } from '@server/mail/mailer';
import { computeDigest } from '@server/platform/digest';

import { FIREBASE_OPTIONS } from '../stack/addresses';
import { AUTH_URL, FUNCTIONS_URL, OUTBOX_URL } from '../stack/environment';
import { callOverHttp, fetchJson, postJson, sendRequest } from './http';
import type { Session } from './session';

export interface HttpSession extends Session {
  idToken: string;
}

/** Drives the hosted page without a browser. */
export function createPageClient(
  query: Record<string, string> = {},
  pageUrl = `${FUNCTIONS_URL}/${SIGN_IN_FUNCTION_NAME}`,
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const search = new URLSearchParams({
    returnUrl: APP_RETURN_URL,
    codeChallenge: computeDigest(codeVerifier),
    ...query,
  });
  const url = `${pageUrl}?${search.toString()}`;
  function submitForm(fields: Record<string, string>, headers: Record<string, string> = {}) {
    return sendRequest(url, {
      method: 'POST',
      headers,
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
  }
  return { url, codeVerifier, submitForm };
}

export function extractCode(mail: Mail | undefined): string {
  const code = mail?.text.match(/\d[\d ]{4,}\d/)?.[0];
  if (!code) throw new Error('No mail with a sign-in code was sent');
  return code;
}

export function extractTicket(response: Response): string {
  const location = response.headers.get('Location');
  const ticket = location && new URL(location).searchParams.get('ticket');
  if (!ticket) throw new Error(`The sign-in page answered ${response.status} without a ticket`);
  return ticket;
}

export async function readLatestCode(email: string): Promise<string> {
  const [latestMail] = await fetchJson<Mail[]>(`${OUTBOX_URL}?to=${encodeURIComponent(email)}`, {
    headers: { Accept: 'application/json' },
  });
  return extractCode(latestMail);
}

/** Calls the Auth emulator's REST interface, as the Firebase SDK does. */
export function callAuthApi(method: string, body: object): Promise<{ localId: string; idToken: string }> {
  return postJson(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${FIREBASE_OPTIONS.apiKey}`,
    body,
  );
}

export function signInWithEmailLink({ email, emailLink }: { email: string; emailLink: string }) {
  return callAuthApi('signInWithEmailLink', {
    email,
    oobCode: new URL(emailLink).searchParams.get('oobCode'),
  });
}

/** The complete sign-in: hosted page, mailed code, ticket and e-mail link. */
export async function signInOverHttp(email: string): Promise<HttpSession> {
  const { codeVerifier, submitForm } = createPageClient();
  const { ok, status } = await submitForm({ intent: 'send', email });
  if (!ok) throw new Error(`The sign-in page answered ${status} to a code request for ${email}`);
  const ticket = extractTicket(
    await submitForm({ intent: 'verify', email, code: await readLatestCode(email) }),
  );
  const { localId, idToken } = await signInWithEmailLink(
    await callOverHttp('redeemSignInTicket', { ticket, codeVerifier }),
  );
  return { userId: localId, email, idToken, call: (name, input) => callOverHttp(name, input, idToken) };
}
