import { createPageClient, extractCode, extractTicket } from '@dev/client/sign-in';
import { createEmailAddress } from '@test/support/content';
import { callInProcess, mailer, serveHttpFunction, server } from '@test/support/server';
import { onTestFinished, vi } from 'vitest';

export function getMailsTo(email) {
  return mailer.send.mock.calls.map(([mail]) => mail).filter((mail) => mail.to === email);
}

/** One device's visit to the hosted page. */
export async function openPage({ email = createEmailAddress(), ...query } = {}) {
  const client = createPageClient(query, await serveHttpFunction(server.signIn));
  return {
    ...client,
    email,
    requestCode: (headers?) => client.submitForm({ intent: 'send', email }, headers),
    getLatestCode: () => extractCode(getMailsTo(email).at(-1)),
    submitCode: (code) => client.submitForm({ intent: 'verify', email, code }),
  };
}

export async function openCodeStep(options = {}) {
  const page = await openPage(options);
  await page.requestCode();
  const code = page.getLatestCode();
  return { ...page, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

export async function obtainTicket(email = createEmailAddress()) {
  const { submitCode, code, codeVerifier } = await openCodeStep({ email });
  return { ticket: extractTicket(await submitCode(code)), codeVerifier };
}

export function redeemTicket(input) {
  return callInProcess('redeemSignInTicket', input);
}

export function advanceClock(minutes) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000, shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}
