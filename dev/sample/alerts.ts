import { randomUUID } from 'node:crypto';

import { getWidgetId } from '@core/widgets/widgets';
import { getMemberId } from '@core/workspaces/workspaces';
import { enqueueMail } from '@server/mail/outbox';
import { getDatabase } from '@server/platform/firebase';

import type { Session } from '../client/session';

const ENGLISH = { language: 'en', locale: 'en-US' } as const;

/** Each is on the first widget of the dashboard with this title. */
const ALERTS = [
  { title: 'Monthly review', unit: 'month', condition: { kind: 'behind-target' } },
  { title: 'Delivery times', unit: 'week', condition: { kind: 'below', threshold: 0.9 } },
] as const;

/** Gives each of `members` alerts, favourites and a Monday mail. The first one's mail is queued at once. */
export async function addAlertsAndMail(
  members: [Session, ...Session[]],
  workspaceId: string,
  dashboardIdsByTitle: ReadonlyMap<string, string>,
): Promise<void> {
  const favoriteIds = ALERTS.map(({ title }) => dashboardIdsByTitle.get(title)!);
  const batch = getDatabase().batch();
  for (const member of members) {
    for (const [index, { unit, condition }] of ALERTS.entries()) {
      const source = { widgetId: getWidgetId(favoriteIds[index]!, 0), span: { unit, count: 1 } };
      await member.call('saveAlert', { ...ENGLISH, workspaceId, alertId: randomUUID(), condition, source });
    }
    await member.call('saveMailSettings', { ...ENGLISH, workspaceId, schedule: { frequency: 'weekly' } });
    const { userId } = member;
    const choicesRef = getDatabase().collection('portalChoices').doc(getMemberId(workspaceId, userId));
    batch.set(choicesRef, { workspaceId, userId, favoriteIds, dismissedKeys: [] });
  }
  enqueueMail(batch, { workspaceId, userId: members[0].userId }, { kind: 'favorites' });
  await batch.commit();
}
