import { type CallableOptions, type HttpsOptions, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { saveAlert } from '../alerts/save-alert';
import { defineCallable } from '../platform/callable';
import type { DeliveryDependencies } from './deliver-mail';
import { handleLinkRequest } from './link-page';
import { saveMailSettings } from './mail-settings';

export interface MailDependencies extends DeliveryDependencies {
  mailerSecrets?: HttpsOptions['secrets'];
  /** What the app's links start with. */
  appUrl: string;
}

export function createMailFunctions(dependencies: MailDependencies, queryOptions: CallableOptions) {
  const { mailerSecrets: secrets = [], appUrl } = dependencies;
  return {
    saveAlert: defineCallable('saveAlert', saveAlert, queryOptions),
    saveMailSettings: defineCallable('saveMailSettings', saveMailSettings),
    mailLink: onRequest({ cors: false }, (request, response) => handleLinkRequest(appUrl, request, response)),
    sendDueMail: onSchedule(
      { schedule: '*/10 * * * *', memory: queryOptions.memory, timeoutSeconds: 540, secrets },
      async () => (await import('./send-due-mail')).sendDueMail(dependencies),
    ),
  };
}
