import { runMailSchedule } from '@dev/stack/mail-schedule';
import { getDatabase } from '@server/platform/firebase';

/** More than an alert is postponed for a load to settle. */
const PAST_ATTEMPT_COUNT = 10;

/** Makes every alert and subscription due and runs the schedule. Returns the mails that it sent. */
export async function sendAllMail() {
  const database = getDatabase();
  const start = new Date();
  for (const collection of ['alerts', 'mailSettings']) {
    const { docs } = await database.collection(collection).where('dueAt', '>', new Date(0)).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ dueAt: start, attemptCount: PAST_ATTEMPT_COUNT })));
  }
  await runMailSchedule();
  const { docs } = await database.collection('devOutbox').where('sentAt', '>=', start.toISOString()).get();
  return docs.map((document) => document.data());
}

export function setFavorites(workspaceId, { userId }, favoriteIds) {
  return getDatabase()
    .doc(`portalChoices/${workspaceId}_${userId}`)
    .set({ workspaceId, userId, favoriteIds, dismissedKeys: [] });
}
