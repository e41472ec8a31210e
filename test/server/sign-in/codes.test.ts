import { getDatabase } from '@server/platform/firebase';
import { createEmailAddress } from '@test/support/content';
import { expect, test } from 'vitest';

import { advanceClock, openCodeStep, openPage } from './support';

async function expectRefusal(response, message) {
  expect(response.status).toBe(403);
  expect(await response.text()).toContain(message);
}

async function submitWrongCodes(page, count) {
  for (let index = 0; index < count; index++) await page.submitCode(page.wrongCode);
}

test('the right code redirects to the app with a ticket', async () => {
  const page = await openCodeStep();
  const response = await page.submitCode(page.code);
  expect(response.status).toBe(303);
  expect(response.headers.get('Location')).toMatch(/^tallgrass:\/\/sign-in\?ticket=[\w-]{43}$/);
});

test('a pasted code may contain spaces', async () => {
  const { submitCode, code } = await openCodeStep();
  expect((await submitCode(` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(303);
});

test('a wrong code is refused', async () => {
  const page = await openCodeStep();
  await expectRefusal(await page.submitCode(page.wrongCode), 'That code is not correct');
});

test('the fifth guess may be the right one', async () => {
  const page = await openCodeStep();
  await submitWrongCodes(page, 4);
  expect((await page.submitCode(page.code)).status).toBe(303);
});

test('the right code is refused after five wrong ones', async () => {
  const page = await openCodeStep();
  await submitWrongCodes(page, 5);
  await expectRefusal(await page.submitCode(page.code), 'no longer valid');
});

test('parallel guesses are all counted', async () => {
  const page = await openCodeStep();
  await Promise.all(Array.from({ length: 6 }, () => page.submitCode(page.wrongCode)));
  await expectRefusal(await page.submitCode(page.code), 'no longer valid');
});

test('a code works after nine minutes', async () => {
  const page = await openCodeStep();
  advanceClock(9);
  expect((await page.submitCode(page.code)).status).toBe(303);
});

test('a code expires after ten minutes', async () => {
  const page = await openCodeStep();
  advanceClock(10);
  await expectRefusal(await page.submitCode(page.code), 'no longer valid');
});

test('a code works once', async () => {
  const page = await openCodeStep();
  await page.submitCode(page.code);
  await expectRefusal(await page.submitCode(page.code), 'no longer valid');
});

test('a code submitted twice in parallel yields one ticket', async () => {
  const page = await openCodeStep();
  const responses = await Promise.all([page.submitCode(page.code), page.submitCode(page.code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 403]);
});

test('a new code replaces the earlier one', async () => {
  const page = await openCodeStep();
  while (page.getLatestCode() === page.code) await page.requestCode();
  await expectRefusal(await page.submitCode(page.code), 'That code is not correct');
});

test('a code does not prove another address', async () => {
  const { submitForm, code } = await openCodeStep();
  await expectRefusal(
    await submitForm({ intent: 'verify', email: createEmailAddress(), code }),
    'no longer valid',
  );
});

test('a code does not work on another device', async () => {
  const { email, code } = await openCodeStep();
  await expectRefusal(await (await openPage({ email })).submitCode(code), 'no longer valid');
});

test('wrong guesses on another device leave the code valid', async () => {
  const page = await openCodeStep();
  await submitWrongCodes(await openCodeStep({ email: page.email }), 5);
  expect((await page.submitCode(page.code)).status).toBe(303);
});

test('neither the code nor the address is stored in clear text', async () => {
  const { email, code } = await openCodeStep();
  const { docs } = await getDatabase().collection('signInCodes').get();
  const storedValues = docs.flatMap((document) => [document.id, ...Object.values(document.data())]);
  expect(storedValues).not.toEqual([]);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});
