import { extractCode } from '@dev/client/sign-in';
import { mailer } from '@test/support/server';
import { expect, test } from 'vitest';

import { advanceClock, getMailsTo, openCodeStep, openPage } from './support';

async function requestCodes(page, count) {
  for (let index = 0; index < count; index++) await page.requestCode();
}

/** A stranger's page, on which the address's six-digit codes for this hour are used up. */
async function exhaustShortCodes(requestCount = 11) {
  const page = await openPage();
  await requestCodes(page, requestCount);
  return page;
}

const listCodes = (email) => getMailsTo(email).map(extractCode);

test('the owner signs in after a stranger’s 31 requests and wrong guesses', async () => {
  const stranger = await exhaustShortCodes(31);
  for (let index = 0; index < 6; index++) await stranger.submitCode('0'.repeat(16));
  const owner = await openCodeStep({ email: stranger.email });
  expect((await owner.submitCode(owner.code)).status).toBe(303);
});

test('the page asks for 16 digits', async () => {
  const page = await exhaustShortCodes();
  expect(await (await page.requestCode()).text()).toContain('this one has 16 digits');
});

test('a burst of requests sends ten short codes and one long code', async () => {
  const { email } = await exhaustShortCodes(15);
  expect(listCodes(email).map((code) => code.replaceAll(' ', '').length)).toEqual([...Array(10).fill(6), 16]);
});

test('an address gets at most 30 short codes a day', async () => {
  const page = await openPage();
  for (let hour = 0; hour < 4; hour++) {
    await requestCodes(page, 10);
    advanceClock(61);
  }
  expect(listCodes(page.email).filter((code) => code.length === 6)).toHaveLength(30);
});

test('a later request leaves a long code valid', async () => {
  const stranger = await exhaustShortCodes();
  const owner = await openCodeStep({ email: stranger.email });
  advanceClock(16);
  await stranger.requestCode();
  expect(stranger.getLatestCode()).not.toBe(owner.code);
  expect((await owner.submitCode(owner.code)).status).toBe(303);
});

test('a long code expires after 25 minutes', async () => {
  const page = await exhaustShortCodes();
  advanceClock(25);
  expect((await page.submitCode(page.getLatestCode())).status).toBe(403);
});

test('a long code submitted twice in parallel yields one ticket', async () => {
  const { submitCode, getLatestCode } = await exhaustShortCodes();
  const responses = await Promise.all([submitCode(getLatestCode()), submitCode(getLatestCode())]);
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 403]);
});

test('a long code does not prove another address', async () => {
  const page = await exhaustShortCodes();
  expect((await (await openPage()).submitCode(page.getLatestCode())).status).toBe(403);
});

test('a second device gets a new long code once the first is used', async () => {
  const first = await exhaustShortCodes();
  await first.submitCode(first.getLatestCode());
  const second = await openCodeStep({ email: first.email });
  expect((await second.submitCode(second.code)).status).toBe(303);
});

test('a failed mail does not delay the next long code', async () => {
  const page = await exhaustShortCodes(10);
  mailer.send.mockRejectedValueOnce(new Error('Connection refused'));
  await requestCodes(page, 2);
  expect((await page.submitCode(page.getLatestCode())).status).toBe(303);
});
