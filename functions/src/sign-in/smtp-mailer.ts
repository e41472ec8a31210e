import { z } from 'zod';

import type { Mailer } from './mailer';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 15_000;

const smtpSettingsSchema = z.object({
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.int().min(1).max(65_535),
  SMTP_USER: z.string().min(1),
  SMTP_PASSWORD: z.string().min(1),
  MAIL_FROM: z.string().includes('@'),
});
type SmtpSettings = z.infer<typeof smtpSettingsSchema>;

function validateSettings(settings: SmtpSettings): void {
  const names = smtpSettingsSchema.safeParse(settings).error?.issues.map((issue) => issue.path.join('.'));
  if (names) throw new Error(`Missing or invalid function parameters: ${names.join(', ')}`);
}

/** `readSettings` runs for each mail, because function parameters have no value while the module loads. */
export function createSmtpMailer(readSettings: () => SmtpSettings): Mailer {
  return {
    async send(mail) {
      const settings = readSettings();
      validateSettings(settings);
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        host: settings.SMTP_HOST,
        port: settings.SMTP_PORT,
        auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
        secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
        requireTLS: true,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
    },
  };
}
