import { randomBytes } from 'node:crypto';

import type { ParsedInput } from '@core/api/callables';
import { idSchema } from '@core/common/primitives';
import { DEFAULT_MAIL_SETTINGS, mailSettingsSchema } from '@core/mail/mail-settings';
import { getMemberId } from '@core/workspaces/workspaces';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { readTimeZone } from '../datasets/loads/load-target';
import type { Caller } from '../platform/callable';
import { buildDueTime, type DueWork } from '../platform/due-work';
import { getDatabase, parseDocument } from '../platform/firebase';
import { requireMember } from '../platform/membership';
import { enqueueMail, type MemberKey } from './outbox';
import { getNextScheduledTime } from './schedule';

const storedMailSettingsSchema = mailSettingsSchema.extend({
  workspaceId: idSchema,
  userId: z.string(),
  /** In each mail's stop link. It can stop this member's mail and do nothing else. */
  stopToken: z.string(),
});
export type StoredMailSettings = z.infer<typeof storedMailSettingsSchema>;

export const NO_SUBSCRIPTION = { schedule: null, dueAt: null };

export function getMailSettingsCollection(): CollectionReference {
  return getDatabase().collection('mailSettings');
}

/** Creates the settings if there are none. It reads before it writes, and throws unless the user is a member. */
export async function updateMailSettings(
  transaction: Transaction,
  { workspaceId, userId }: MemberKey,
  changes: Partial<z.input<typeof mailSettingsSchema>>,
): Promise<StoredMailSettings> {
  await requireMember(workspaceId, userId, 'view', transaction);
  const snapshot = await transaction.get(getMailSettingsCollection().doc(getMemberId(workspaceId, userId)));
  const initial = {
    ...DEFAULT_MAIL_SETTINGS,
    workspaceId,
    userId,
    stopToken: randomBytes(24).toString('base64url'),
  };
  const settings = { ...(snapshot.data() ?? initial), ...changes };
  transaction.set(snapshot.ref, settings);
  return storedMailSettingsSchema.parse(settings);
}

export async function ensureMailSettings(member: MemberKey): Promise<StoredMailSettings> {
  const snapshot = await getMailSettingsCollection()
    .doc(getMemberId(member.workspaceId, member.userId))
    .get();
  if (snapshot.exists) return parseDocument(storedMailSettingsSchema, snapshot);
  return getDatabase().runTransaction((transaction) => updateMailSettings(transaction, member, {}));
}

export async function saveMailSettings(
  input: ParsedInput<'saveMailSettings'>,
  { userId }: Caller,
): Promise<void> {
  const { workspaceId, schedule, ...changes } = input;
  await requireMember(workspaceId, userId, 'view');
  const subscription = schedule
    ? {
        schedule,
        ...buildDueTime(getNextScheduledTime(schedule, await readTimeZone(workspaceId), Date.now())),
      }
    : NO_SUBSCRIPTION;
  await getDatabase().runTransaction((transaction) =>
    updateMailSettings(
      transaction,
      { workspaceId, userId },
      { ...changes, ...(schedule !== undefined && subscription) },
    ),
  );
}

/** The next due time and the mail commit together, so each scheduled time is queued exactly once. */
export async function queueSubscriptionMail(work: DueWork): Promise<void> {
  const settings = parseDocument(storedMailSettingsSchema, work.snapshot);
  const timeZone = await readTimeZone(settings.workspaceId);
  const batch = work.reschedule(getNextScheduledTime(settings.schedule!, timeZone, Date.now()));
  enqueueMail(batch, settings, { kind: 'favorites' });
  await batch.commit();
}
