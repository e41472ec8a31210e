import { APP_RETURN_URL, APP_URL } from '@core/api/sign-in';
import { MAX_ROWS_PER_DATASET } from '@core/common/limits';
import { defineInt, defineSecret, defineString, projectID } from 'firebase-functions/params';

import { createDeployment } from './deployment';
import { createSmtpMailer } from './mail/smtp-mailer';

// `firebase deploy` asks for each parameter that has no value, and stops when it cannot ask.
const REQUIRED_TEXT = { text: { nonEmpty: true } };
const smtpHost = defineString('SMTP_HOST', {
  description: 'Host name of the mail server',
  input: REQUIRED_TEXT,
});
const smtpPort = defineInt('SMTP_PORT', {
  description: '465 for TLS; any other port must offer STARTTLS',
  default: 587,
});
const smtpUser = defineString('SMTP_USER', {
  description: 'User name on the mail server',
  input: REQUIRED_TEXT,
});
const smtpPassword = defineSecret('SMTP_PASSWORD');
const oauthTokenUrl = defineString('SMTP_OAUTH_TOKEN_URL', {
  description: 'For OAuth2, such as Microsoft 365: the token endpoint. Empty for a login by password',
  default: '',
});
const oauthClientId = defineString('SMTP_OAUTH_CLIENT_ID', {
  description: 'For OAuth2: the client id. SMTP_PASSWORD then holds the client secret',
  default: '',
});
const oauthScope = defineString('SMTP_OAUTH_SCOPE', {
  description: 'For OAuth2: the scope of the token',
  default: 'https://outlook.office365.com/.default',
});
const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender address of all mail',
  input: REQUIRED_TEXT,
});
const creatorDomains = defineString('WORKSPACE_CREATOR_DOMAINS', {
  description: 'E-mail domains that may create a workspace, separated by commas, or * for anyone',
  input: {
    text: {
      validationRegex: /^(\*|[\w.-]+(\s*,\s*[\w.-]+)*)$/,
      validationErrorMessage: 'Enter domains such as company.example,branch.example, or *',
    },
  },
});
const maxDatasetRows = defineInt('MAX_DATASET_ROWS', {
  description: 'The most rows in one dataset, up to 5000000',
  default: MAX_ROWS_PER_DATASET,
  input: {
    text: {
      validationRegex: /^([1-9]\d{0,5}|[1-4]\d{6}|5000000)$/,
      validationErrorMessage: 'Enter a whole number from 1 to 5000000',
    },
  },
});

export = createDeployment({
  mailer: createSmtpMailer(() => ({
    SMTP_HOST: smtpHost.value(),
    SMTP_PORT: smtpPort.value(),
    SMTP_USER: smtpUser.value(),
    SMTP_PASSWORD: smtpPassword.value(),
    SMTP_OAUTH_TOKEN_URL: oauthTokenUrl.value(),
    SMTP_OAUTH_CLIENT_ID: oauthClientId.value(),
    SMTP_OAUTH_SCOPE: oauthScope.value(),
    MAIL_FROM: mailFrom.value(),
  })),
  mailerSecrets: [smtpPassword],
  getMailLinkUrl: () => `https://us-central1-${projectID.value()}.cloudfunctions.net/mailLink`,
  appUrl: APP_URL,
  returnUrls: [APP_RETURN_URL],
  getCreatorDomains: () => creatorDomains.value(),
  // In MiB. `getCapacity` reads the same parameter from the environment.
  queryMemory: maxDatasetRows.greaterThan(MAX_ROWS_PER_DATASET).thenElse(4096, 1024),
});
