import { createEmailAddress } from '@test/support/content';
import { createUser, mailer } from '@test/support/server';
import { describe, expect, test } from 'vitest';

import { getMailsTo, openCodeStep, openPage } from './support';

describe('the link', () => {
  test.each([
    'https://other.example/sign-in',
    'tallgrass://sign-in.other.example',
    'tallgrass://sign-in?next=x',
    'javascript:alert(1)',
    '',
  ])('refuses the return address "%s"', async (returnUrl) => {
    const page = await openPage({ returnUrl });
    const response = await page.requestCode();
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('This sign-in link is not valid');
    expect(getMailsTo(page.email)).toEqual([]);
  });

  test('refuses a malformed PKCE challenge', async () => {
    const { url } = await openPage({ codeChallenge: 'short' });
    expect((await fetch(url)).status).toBe(400);
  });

  test('falls back to English for an unknown language', async () => {
    const { url } = await openPage({ language: '"><b>' });
    expect(await (await fetch(url)).text()).toContain('<html lang="en"');
  });

  test('lets forms lead only to the page and the app', async () => {
    const { headers } = await fetch((await openPage()).url);
    expect(headers.get('Content-Security-Policy')).toMatch(/form-action 'self' tallgrass:$/);
  });
});

describe('the address', () => {
  test.each([
    '"><img src=x>@mail.example',
    'ada@mail.example\r\nBcc: eve@mail.example',
    'ada@mail.example,eve@mail.example',
    'Ada <ada@mail.example>',
    `${'a'.repeat(250)}@mail.example`,
    '',
  ])('sends nothing to %j', async (email) => {
    mailer.send.mockClear();
    const response = await (await openPage({ email })).requestCode();
    expect(response.status).toBe(400);
    expect(mailer.send).not.toHaveBeenCalled();
  });

  test.each(['send', 'resend', 'verify', 'edit'])('stays text in the answer to "%s"', async (intent) => {
    const { submitForm } = await openPage();
    const html = await (await submitForm({ intent, email: '"><img src=x>', code: '"><img src=y>' })).text();
    expect(html).toContain('value="&quot;&gt;&lt;img src=x&gt;"');
    expect(html).not.toContain('<img');
  });

  test('is trimmed and lower-cased', async () => {
    const email = createEmailAddress();
    await (await openPage({ email: ` ${email.toUpperCase()} ` })).requestCode();
    expect(getMailsTo(email)).toHaveLength(1);
  });

  test('gets the same answer whether or not it has an account', async () => {
    async function getAnswer(email) {
      const response = await (await openPage({ email })).requestCode();
      return [response.status, (await response.text()).replaceAll(email, '')];
    }
    expect(await getAnswer((await createUser()).email)).toEqual(await getAnswer(createEmailAddress()));
  });
});

describe('the mail', () => {
  test.each([
    ['en', 'Check your e-mail', 'Your Tallgrass sign-in code'],
    ['de', 'Prüfen Sie Ihr Postfach', 'Ihr Anmeldecode für Tallgrass'],
    ['es', 'Revisa tu correo', 'Tu código de acceso a Tallgrass'],
  ])('and the page are in the language "%s"', async (language, heading, subject) => {
    const page = await openPage({ language });
    expect(await (await page.requestCode()).text()).toContain(heading);
    expect(getMailsTo(page.email)).toMatchObject([{ subject }]);
  });

  test('reports a delivery failure and keeps the typed address', async () => {
    const page = await openPage();
    mailer.send.mockRejectedValueOnce(new Error('Connection refused'));
    const response = await page.requestCode();
    const html = await response.text();
    expect(response.status).toBe(503);
    expect(html).toContain('We could not send the code');
    expect(html).toContain(`value="${page.email}"`);
  });

  test('leaves the earlier code valid when delivery fails', async () => {
    const page = await openCodeStep();
    mailer.send.mockRejectedValueOnce(new Error('Connection refused'));
    await page.requestCode();
    expect((await page.submitCode(page.code)).status).toBe(303);
  });

  test.each([
    ['resend', true],
    ['send', false],
  ])('is confirmed as a new code after "%s": %s', async (intent, expected) => {
    const { submitForm, email } = await openCodeStep();
    const html = await (await submitForm({ intent, email })).text();
    expect(html.includes('A new code is on its way')).toBe(expected);
  });

  test('is limited per client, whatever address the client claims', async () => {
    const { submitForm } = await openPage();
    const clientIp = `client-${crypto.randomUUID()}`;
    const statuses = [];
    for (let index = 0; index <= 50; index++) {
      const headers = { 'X-Forwarded-For': `claimed-${index}, ${clientIp}` };
      statuses.push((await submitForm({ intent: 'send', email: createEmailAddress() }, headers)).status);
    }
    expect(statuses).toEqual([...Array(50).fill(200), 429]);
  });
});
