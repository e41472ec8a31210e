import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { createSmtpMailer } from '@server/sign-in/smtp-mailer';
import { expect, onTestFinished, test } from 'vitest';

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
