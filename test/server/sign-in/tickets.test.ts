import { callAuthApi, signInWithEmailLink } from '@dev/client/sign-in';
import { getAdminApp } from '@server/platform/firebase';
import { createEmailAddress } from '@test/support/content';
import { createUser } from '@test/support/server';
import { getAuth } from 'firebase-admin/auth';
import { expect, test } from 'vitest';

import { advanceClock, obtainTicket, redeemTicket } from './support';

const REFUSAL = { code: 'permission-denied', message: 'Sign-in failed, try again' };

async function signIn(email) {
  return signInWithEmailLink(await redeemTicket(await obtainTicket(email)));
}

test('a ticket signs a new user in with a verified address', async () => {
  const email = createEmailAddress();
  const { idToken } = await signIn(email);
  expect(await getAuth(getAdminApp()).verifyIdToken(idToken)).toMatchObject({ email, email_verified: true });
});

test('a returning user keeps their id', async () => {
  const { email, userId } = await createUser();
  expect((await signIn(email)).localId).toBe(userId);
});

test('an unknown ticket is refused', async () => {
  await expect(redeemTicket({ ...(await obtainTicket()), ticket: 'unknown' })).rejects.toMatchObject(REFUSAL);
});

test('a ticket is refused with another verifier', async () => {
  const input = { ...(await obtainTicket()), codeVerifier: 'x'.repeat(43) };
  await expect(redeemTicket(input)).rejects.toMatchObject(REFUSAL);
});

test('a ticket expires after two minutes', async () => {
  const input = await obtainTicket();
  advanceClock(2);
  await expect(redeemTicket(input)).rejects.toMatchObject(REFUSAL);
});

test('a ticket works once', async () => {
  const input = await obtainTicket();
  await redeemTicket(input);
  await expect(redeemTicket(input)).rejects.toMatchObject(REFUSAL);
});

test('a ticket redeemed twice in parallel yields one link', async () => {
  const input = await obtainTicket();
  const outcomes = await Promise.allSettled([redeemTicket(input), redeemTicket(input)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an e-mail link works once', async () => {
  const credential = await redeemTicket(await obtainTicket());
  await signInWithEmailLink(credential);
  await expect(signInWithEmailLink(credential)).rejects.toThrow('INVALID_OOB_CODE');
});

test('an unverified account that someone registered for the address is replaced', async () => {
  const registration = { email: createEmailAddress(), password: 'chosen-by-someone-else' };
  const { localId: unverifiedId } = await callAuthApi('signUp', registration);
  expect((await signIn(registration.email)).localId).not.toBe(unverifiedId);
  await expect(callAuthApi('signInWithPassword', registration)).rejects.toThrow('INVALID_PASSWORD');
});
