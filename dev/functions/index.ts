import { APP_RETURN_URL } from '@core/api/sign-in';
import { createDeployment } from '@server/deployment';
import { ANY_DOMAIN } from '@server/workspaces/creator-domains';
import { onRequest } from 'firebase-functions/v2/https';

import { LOOPBACK_HOST } from '../stack/addresses';
import { FUNCTIONS_URL, PORTS, WEB_URL } from '../stack/environment';
import { outbox, outboxMailer } from './outbox';

const hosts = ['localhost', LOOPBACK_HOST, process.env.TALLGRASS_LAN_HOST].filter(Boolean);
// The return addresses of the app in a browser and in Expo Go.
const devReturnUrls = hosts.flatMap((host) => [
  `http://${host}:${PORTS.web}/sign-in`,
  `exp://${host}:${PORTS.web}/--/sign-in`,
]);

const mailDependencies = { mailer: outboxMailer, getMailLinkUrl: () => `${FUNCTIONS_URL}/mailLink` };

export = {
  ...createDeployment({
    ...mailDependencies,
    appUrl: `${WEB_URL}/`,
    returnUrls: [APP_RETURN_URL, ...devReturnUrls],
    getCreatorDomains: () => ANY_DOMAIN,
  }),
  outbox,
  /** Stands in for Cloud Scheduler, which has no emulator. */
  runMailSchedule: onRequest({ cors: false, timeoutSeconds: 540 }, async (_request, response) => {
    const { sendDueMail } = await import('@server/mail/send-due-mail');
    await sendDueMail(mailDependencies);
    response.json({});
  }),
};
