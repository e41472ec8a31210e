import { getAccessKey, MAX_ALERT_EVENTS, NO_FIGURES } from '@core/alerts/alerts';
import { findCrossings } from '@core/alerts/readings';
import type { DomainError } from '@core/errors/domain-error';
import { MS_PER_DAY, MS_PER_MINUTE } from '@core/time/calendar';

import { enqueueMail } from '../mail/outbox';
import { getNextScheduledTime } from '../mail/schedule';
import type { DueWork } from '../platform/due-work';
import { isRefusal } from '../platform/errors';
import { parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import { createQueryContext } from '../queries/query-context';
import { evaluateAlert, type StoredAlert, storedAlertSchema } from './stored-alerts';

/** Periods end at midnight. By morning, the loads that bring their last rows have come. */
const DAILY_CHECK = { frequency: 'daily', hour: 6 } as const;
/** A load may come in several batches, and half of it would read as a fall. */
const SETTLING_TIME_MS = 5 * MS_PER_MINUTE;
/** A dataset that is loaded all the time never settles. */
const MAX_POSTPONEMENTS = 3;
/** Replaces what an alert has copied from a dashboard that its user may no longer open. */
const NO_TITLES = { dashboardTitle: '', 'subject.title': '', applied: [] };

export function getNextCheckTime(timeZone: string): number {
  return getNextScheduledTime(DAILY_CHECK, timeZone, Date.now());
}

async function recordReadings(work: DueWork, alert: StoredAlert): Promise<void> {
  const { id: alertId, workspaceId, userId } = alert;
  const accessKey = getAccessKey(await requireMember(workspaceId, userId, 'view'));
  const { result, source, readings, properties } = await evaluateAlert(alert, createQueryContext({ userId }));
  if (Date.now() - result.dataUpdatedAt < SETTLING_TIME_MS && work.attemptCount < MAX_POSTPONEMENTS) return;

  const crossings = findCrossings(readings, alert).toReversed().slice(0, MAX_ALERT_EVENTS);
  const newEvents = crossings.map((crossing) => ({ ...crossing, firedAt: Date.now() }));
  const batch = work.reschedule(getNextCheckTime(source.calendar.timeZone), {
    ...properties,
    accessKey,
    latest: readings.at(-1) ?? null,
    events: [...newEvents, ...(alert.accessKey === accessKey ? alert.events : [])].slice(0, MAX_ALERT_EVENTS),
  });
  const { datasetVersion } = result;
  if (crossings.length > 0)
    enqueueMail(batch, alert, { kind: 'alert', alertId, crossings, accessKey, datasetVersion });
  await batch.commit();
}

/** Its user is told once, since they would otherwise take its silence for good news. */
async function pauseAlert(
  work: DueWork,
  alert: StoredAlert,
  { code, reason, parameters }: DomainError,
): Promise<void> {
  const batch = work.reschedule(Date.now() + MS_PER_DAY, {
    problem: { reason, parameters },
    ...((code === 'permission-denied' || reason === 'alertFilterNotApplied') && NO_FIGURES),
    ...(reason === 'dashboardNotReadable' && NO_TITLES),
    checkedAt: Date.now(),
  });
  if (!alert.problem) enqueueMail(batch, alert, { kind: 'paused-alert', alertId: alert.id });
  await batch.commit();
}

/** An alert's state and its mail commit together, so a crossing is mailed exactly once. */
export async function checkAlert(work: DueWork): Promise<void> {
  const alert = parseDocument(storedAlertSchema, work.snapshot);
  try {
    await recordReadings(work, alert);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await (error.reason === 'notMember' ? work.remove().commit() : pauseAlert(work, alert, error));
  }
}
