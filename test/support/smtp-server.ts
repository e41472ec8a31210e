import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@dev/stack/addresses';
import { createSmtpMailer } from '@server/mail/smtp-mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/**
 * A real SMTP server with STARTTLS on loopback, until the test ends. `faults` maps a step (`connect`, `auth`,
 * `recipient`, `data` or `confirmation`) to the reply code that refuses it, or to `hang`.
 */
export async function startSmtpServer() {
  const state = { mails: [], logins: [], faults: {} };

  function runStep(step, callback, proceed = () => callback()) {
    const fault = state.faults[step];
    if (!fault) proceed();
    else if (fault !== 'hang') callback(Object.assign(new Error('Refused'), { responseCode: fault }));
  }

  const server = new SMTPServer({
    authMethods: ['PLAIN', 'XOAUTH2'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => runStep('connect', callback),
    onAuth: (login, _session, callback) => {
      state.logins.push(login);
      runStep('auth', callback, () => callback(null, { user: login.username }));
    },
    onRcptTo: (_address, _session, callback) => runStep('recipient', callback),
    onData: async (stream, { envelope }, callback) => {
      const mail = await PostalMime.parse(await buffer(stream));
      runStep('data', callback, () => {
        state.mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        runStep('confirmation', callback);
      });
    },
  });
  // A client that times out resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void server.close());

  const settings = {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: server.server.address().port,
    SMTP_USER: 'sender@mail.example',
    SMTP_PASSWORD: 'secret',
    MAIL_FROM: 'Tallgrass <tallgrass@mail.example>',
  };
  return Object.assign(state, {
    // The server's built-in certificate is self-signed.
    createMailer: (changes = {}, connectionOptions = {}) =>
      createSmtpMailer(() => ({ ...settings, ...changes }), {
        tls: { rejectUnauthorized: false },
        ...connectionOptions,
      }),
  });
}
