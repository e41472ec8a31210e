import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { createSmtpMailer } from '@server/mail/smtp-mailer';
import { startSmtpServer } from '@test/support/smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const MAIL = { to: 'ada@mail.example', subject: 'Code', text: '123456' };

/** A mail server that offers no TLS and records the commands that it receives. */
async function startPlaintextServer() {
  const commands = [];
  const server = createServer((socket) => {
    socket.write('220 ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      commands.push(line.split(' ')[0]);
      socket.write(line.startsWith('EHLO') ? '250-ready\r\n250 AUTH PLAIN\r\n' : '502 unsupported\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const settings = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: server.address().port,
    SMTP_USER: 'user',
    SMTP_PASSWORD: 'password',
    MAIL_FROM: 'tallgrass@mail.example',
  };
  return { commands, settings };
}

test('the error names every missing setting', async () => {
  const { settings } = await startPlaintextServer();
  const mailer = createSmtpMailer(() => ({ ...settings, SMTP_PASSWORD: '', MAIL_FROM: '' }));
  await expect(mailer.send(MAIL)).rejects.toThrow(
    'Missing or invalid function parameters: SMTP_PASSWORD, MAIL_FROM',
  );
});

test('neither the password nor the mail is sent without TLS', async () => {
  const { settings, commands } = await startPlaintextServer();
  await expect(createSmtpMailer(() => settings).send(MAIL)).rejects.toThrow('STARTTLS');
  expect(commands).toEqual(['EHLO', 'STARTTLS']);
});

test('a server with an untrusted certificate gets no password', async () => {
  const { createMailer, logins } = await startSmtpServer();
  await expect(createMailer({}, { tls: {} }).send(MAIL)).rejects.toThrow('certificate');
  expect(logins).toEqual([]);
});

describe('with OAuth2', () => {
  const OAUTH_SETTINGS = {
    SMTP_OAUTH_TOKEN_URL: 'https://127.0.0.1/tenant/oauth2/v2.0/token',
    SMTP_OAUTH_CLIENT_ID: 'client',
    SMTP_OAUTH_SCOPE: 'mail/.default',
  };

  /** Answers as Microsoft's token endpoint is documented to. */
  function mockTokenEndpoint({ lifetimeSeconds = 3599 } = {}) {
    const requestToken = vi.spyOn(globalThis, 'fetch').mockImplementation(async () =>
      Response.json({
        token_type: 'Bearer',
        expires_in: lifetimeSeconds,
        access_token: `token-${requestToken.mock.calls.length}`,
      }),
    );
    onTestFinished(() => requestToken.mockRestore());
    return requestToken;
  }

  test('the client credentials are exchanged for a token, which logs in by XOAUTH2', async () => {
    const requestToken = mockTokenEndpoint();
    const { createMailer, logins } = await startSmtpServer();
    await createMailer(OAUTH_SETTINGS).send(MAIL);
    const [[url, { body }]] = requestToken.mock.calls;

    expect(url).toBe(OAUTH_SETTINGS.SMTP_OAUTH_TOKEN_URL);
    expect(Object.fromEntries(body)).toEqual({
      grant_type: 'client_credentials',
      client_id: 'client',
      client_secret: 'secret',
      scope: 'mail/.default',
    });
    expect(logins).toMatchObject([
      { method: 'XOAUTH2', username: 'sender@mail.example', accessToken: 'token-1' },
    ]);
  });

  test.each([
    [3599, 'token-1'],
    [1, 'token-2'],
  ])('after a token that lasts %i s the next mail uses %s', async (lifetimeSeconds, expected) => {
    mockTokenEndpoint({ lifetimeSeconds });
    const { createMailer, logins } = await startSmtpServer();
    const mailer = createMailer(OAUTH_SETTINGS);
    await mailer.send(MAIL);
    await mailer.send(MAIL);

    expect(logins[1].accessToken).toBe(expected);
  });

  test('a refused client secret fails that mail with its cause, and not the next', async () => {
    mockTokenEndpoint().mockResolvedValueOnce(Response.json({ error: 'invalid_client' }, { status: 401 }));
    const { createMailer, mails } = await startSmtpServer();
    const mailer = createMailer(OAUTH_SETTINGS);

    await expect(mailer.send(MAIL)).rejects.toThrow(/401.*invalid_client/);
    await mailer.send(MAIL);
    expect(mails).toHaveLength(1);
  });

  test.each([
    ['SMTP_OAUTH_CLIENT_ID', ''],
    ['SMTP_OAUTH_TOKEN_URL', ''],
    ['SMTP_OAUTH_TOKEN_URL', 'http://127.0.0.1/token'],
  ])('%s must not be "%s"', async (name, value) => {
    mockTokenEndpoint();
    const { createMailer } = await startSmtpServer();
    await expect(createMailer({ ...OAUTH_SETTINGS, [name]: value }).send(MAIL)).rejects.toThrow(name);
  });
});
