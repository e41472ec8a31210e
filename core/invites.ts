import { z } from 'zod';

import { roleSchema } from './permissions';
import { idSchema, timestampSchema } from './primitives';

/** Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

/** `invites/{code}`. Revoking an invite deletes its document. */
export const inviteSchema = z.object({
  code: z.string(),
  workspaceId: idSchema,
  role: roleSchema,
  createdAt: timestampSchema.default(0),
  expiresAt: timestampSchema,
  usedCount: z.int(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** Accepts a code as it is typed or pasted: any letter case, with spaces or dashes. */
export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** An admin invite works once; the others work until they expire. */
export function isInviteOpen(invite: Invite, nowMs: number): boolean {
  return invite.expiresAt > nowMs && !(invite.role === 'admin' && invite.usedCount > 0);
}
