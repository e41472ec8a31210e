import { APP_RETURN_URL } from '@core/api/sign-in';
import { createDeployment } from '@server/deployment';
import { ANY_DOMAIN } from '@server/workspaces/creator-domains';

import { LOOPBACK_HOST } from '../stack/addresses';
import { PORTS } from '../stack/environment';
import { outbox, outboxMailer } from './outbox';

const hosts = ['localhost', LOOPBACK_HOST, process.env.TALLGRASS_LAN_HOST].filter(Boolean);
// The return addresses of the app in a browser and in Expo Go.
const devReturnUrls = hosts.flatMap((host) => [
  `http://${host}:${PORTS.web}/sign-in`,
  `exp://${host}:${PORTS.web}/--/sign-in`,
]);

export = {
  ...createDeployment({
    mailer: outboxMailer,
    returnUrls: [APP_RETURN_URL, ...devReturnUrls],
    getCreatorDomains: () => ANY_DOMAIN,
  }),
  outbox,
};
