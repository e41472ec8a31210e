import { MS_PER_SECOND } from '@core/time/date-time';
import type { Transporter } from 'nodemailer';
import { z } from 'zod';

import type { Mail, Mailer } from './mailer';

const IMPLICIT_TLS_PORT = 465;
const CONNECTION_TIMEOUT_MS = 15_000;
/** Longer, because a server that is slow to confirm a mail has often accepted it. */
const REPLY_TIMEOUT_MS = 40_000;
/** A token is renewed this long before it expires. */
const TOKEN_MARGIN_MS = 60_000;

const smtpSettingsSchema = z
  .object({
    SMTP_HOST: z.string().min(1),
    SMTP_PORT: z.int().min(1).max(65_535),
    SMTP_USER: z.string().min(1),
    /** With OAuth2, the client secret. */
    SMTP_PASSWORD: z.string().min(1),
    /** Empty for a login by password. */
    SMTP_OAUTH_TOKEN_URL: z
      .url({ protocol: /^https$/ })
      .or(z.literal(''))
      .default(''),
    SMTP_OAUTH_CLIENT_ID: z.string().default(''),
    SMTP_OAUTH_SCOPE: z.string().default(''),
    MAIL_FROM: z.string().includes('@'),
  })
  .refine((settings) => !settings.SMTP_OAUTH_TOKEN_URL || settings.SMTP_OAUTH_CLIENT_ID, {
    path: ['SMTP_OAUTH_CLIENT_ID'],
  })
  .refine((settings) => !settings.SMTP_OAUTH_CLIENT_ID || settings.SMTP_OAUTH_TOKEN_URL, {
    path: ['SMTP_OAUTH_TOKEN_URL'],
  });
type SmtpSettings = z.infer<typeof smtpSettingsSchema>;

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

function parseSettings(settings: unknown): SmtpSettings {
  const { data, error } = smtpSettingsSchema.safeParse(settings);
  if (!error) return data;
  const names = error.issues.map((issue) => issue.path.join('.'));
  throw new Error(`Missing or invalid function parameters: ${names.join(', ')}`);
}

/** The client credentials grant (RFC 6749, section 4.4), which Microsoft 365 needs and nodemailer lacks. */
async function requestAccessToken(settings: SmtpSettings) {
  const response = await fetch(settings.SMTP_OAUTH_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: settings.SMTP_OAUTH_CLIENT_ID,
      client_secret: settings.SMTP_PASSWORD,
      scope: settings.SMTP_OAUTH_SCOPE,
    }),
    signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`SMTP_OAUTH_TOKEN_URL answered ${response.status}: ${await response.text()}`);
  const token = tokenSchema.parse(await response.json());
  return {
    accessToken: token.access_token,
    expiresAt: Date.now() + token.expires_in * MS_PER_SECOND - TOKEN_MARGIN_MS,
  };
}

async function createSmtpTransport(settings: SmtpSettings, connectionOptions: object): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const { SMTP_USER: user, SMTP_PASSWORD: pass } = settings;
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    auth: settings.SMTP_OAUTH_TOKEN_URL ? { type: 'OAuth2', user } : { user, pass },
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: true,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
    ...connectionOptions,
  });
  // nodemailer keeps the token, and asks again when it has expired or the server refuses it.
  transport.set('oauth2_provision_cb', (_user, _isRenewal, callback) => {
    requestAccessToken(settings).then(
      ({ accessToken, expiresAt }) => callback(null, accessToken, expiresAt),
      callback,
    );
  });
  return transport;
}

function buildMessage({ id, stopUrl, ...mail }: Mail, from: string) {
  const domain = from
    .slice(from.lastIndexOf('@') + 1)
    .replace('>', '')
    .trim();
  const listHeaders = {
    // Prepared, because some mail services cannot read a folded address.
    'List-Unsubscribe': { prepared: true, value: `<${stopUrl}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
  return {
    ...mail,
    from,
    ...(id && { messageId: `<${id}@${domain}>` }),
    headers: { 'Auto-Submitted': 'auto-generated', ...(stopUrl && listHeaders) },
  };
}

/**
 * `readSettings` runs for each mail, because function parameters have no value while the module loads.
 * `connectionOptions` are nodemailer's, such as timeouts and trusted certificates.
 */
export function createSmtpMailer(
  readSettings: () => z.input<typeof smtpSettingsSchema>,
  connectionOptions: object = {},
): Mailer {
  let transport: Promise<Transporter> | undefined;
  return {
    async send(mail) {
      const settings = parseSettings(readSettings());
      transport ??= createSmtpTransport(settings, connectionOptions);
      await (await transport).sendMail(buildMessage(mail, settings.MAIL_FROM));
    },
  };
}
