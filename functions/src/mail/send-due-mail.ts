import { MS_PER_MINUTE } from '@core/time/calendar';
import * as logger from 'firebase-functions/logger';

import { checkAlert } from '../alerts/check-alert';
import { checkNextLoad } from '../alerts/missing-loads';
import { scanChanges } from '../alerts/scan-changes';
import { processDueWork } from '../platform/due-work';
import { deliverMail, type DeliveryDependencies } from './deliver-mail';
import { queueSubscriptionMail } from './mail-settings';

/** Minutes into a run at which each stage stops starting work, so that a backlog in one starves no other. */
const STAGE_DEADLINES = { subscriptions: 1, loads: 2, alerts: 5, outbox: 8 };

/** One scheduled run. It reads only what is due, and leaves what it does not reach to the next run. */
export async function sendDueMail(dependencies: DeliveryDependencies): Promise<void> {
  const startMs = Date.now();
  const getDeadline = (stage: keyof typeof STAGE_DEADLINES) =>
    startMs + STAGE_DEADLINES[stage] * MS_PER_MINUTE;
  await processDueWork('mailSettings', getDeadline('subscriptions'), queueSubscriptionMail);
  await scanChanges().catch((error) => logger.error('The scan for changes failed', error));
  await processDueWork('loadChecks', getDeadline('loads'), checkNextLoad);
  await processDueWork('alerts', getDeadline('alerts'), checkAlert);
  await processDueWork('outbox', getDeadline('outbox'), (work) => deliverMail(dependencies, work));
}
