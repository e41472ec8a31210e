import { z } from 'zod';

import { INVITE_CODE_LENGTH } from '../common/limits';
import { idSchema, timestampSchema } from '../common/primitives';
import { roleSchema } from './permissions';

/** Omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

/** `invites/{code}`. Revoking an invite deletes its document. */
export const inviteSchema = z.object({
  code: z.string(),
  workspaceId: idSchema,
  role: roleSchema,
  /** The groups that its holder joins. */
  groupIds: z.array(idSchema).default([]),
  createdAt: timestampSchema.default(0),
  expiresAt: timestampSchema,
  usedCount: z.int(),
  /** Read it through `getUseLimit`. */
  maxUses: z.int().nullish(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** Accepts a code as it is typed or pasted: any letter case, with spaces or dashes. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .length(INVITE_CODE_LENGTH)
  .regex(/^[A-Z\d]*$/);

/** `ACDE-3467`, which is easier to read out. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

/** Null for any number of uses. A code that opens raw rows works once, whatever its document says. */
export function getUseLimit({ role, maxUses }: Pick<Invite, 'role' | 'maxUses'>): number | null {
  return role === 'viewer' ? (maxUses ?? null) : 1;
}

export function isInviteOpen(invite: Invite, nowMs: number): boolean {
  return invite.expiresAt > nowMs && invite.usedCount < (getUseLimit(invite) ?? Infinity);
}
