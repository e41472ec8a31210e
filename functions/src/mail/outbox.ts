// The outbox holds what a mail is about, never its text or address: those are computed at each attempt.
import { randomUUID } from 'node:crypto';

import { readingSchema } from '@core/alerts/alerts';
import { idSchema, timestampSchema } from '@core/common/primitives';
import { getMemberId, type Member } from '@core/workspaces/workspaces';
import type { WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import { buildDueTime } from '../platform/due-work';
import { getDatabase } from '../platform/firebase';

export type MemberKey = Pick<Member, 'workspaceId' | 'userId'>;

const mailRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('favorites') }),
  z.object({
    kind: z.literal('alert'),
    alertId: idSchema,
    crossings: z.array(readingSchema),
    accessKey: z.string(),
    /** The version in which `crossings` were found. */
    datasetVersion: z.number().optional(),
  }),
  z.object({ kind: z.literal('paused-alert'), alertId: idSchema }),
  z.object({ kind: z.literal('load-notice'), noticeId: idSchema }),
]);
type AnyMailRequest = z.infer<typeof mailRequestSchema>;
export type MailRequest<Kind = AnyMailRequest['kind']> = Extract<AnyMailRequest, { kind: Kind }>;

/** `outbox/{id}` */
export const queuedMailSchema = z.object({
  workspaceId: idSchema,
  userId: z.string(),
  mailId: z.string(),
  request: mailRequestSchema,
  createdAt: timestampSchema,
});

/** Adds a mail to `batch`, which must also record that it is queued. */
export function enqueueMail(
  batch: WriteBatch,
  { workspaceId, userId }: MemberKey,
  request: MailRequest,
): void {
  const mailId = randomUUID();
  // After an outage of days, all waiting mails of a subscription would say the same, so the latest replaces them.
  const documentId = request.kind === 'favorites' ? getMemberId(workspaceId, userId) : mailId;
  const createdAt = Date.now();
  batch.set(getDatabase().collection('outbox').doc(documentId), {
    workspaceId,
    userId,
    mailId,
    request,
    createdAt,
    ...buildDueTime(createdAt),
  });
}
