import { z } from 'zod';

import { groupIdListSchema } from '../access/groups';
import { idSchema } from '../common/primitives';
import { monthSchema, weekStartSchema } from '../time/calendar';
import { timeZoneSchema } from '../time/time-zone';
import { getUseLimit } from '../workspaces/invites';
import { roleSchema } from '../workspaces/permissions';
import { displayNameSchema, workspaceNameSchema } from '../workspaces/workspaces';
import type { ContractTable } from './contract';

const workspaceIdSchema = z.object({ workspaceId: idSchema });
const inviteCodeSchema = z.object({ code: z.string().max(100) });

export const WORKSPACE_CALLABLES = {
  createWorkspace: {
    input: z.object({
      name: workspaceNameSchema,
      timeZone: timeZoneSchema.nullish().transform((timeZone) => timeZone ?? 'UTC'),
      /** A repeat with the same `requestId` and `name` returns the workspace that the first call created. */
      requestId: idSchema.nullish(),
    }),
    output: workspaceIdSchema,
  },
  updateWorkspace: {
    input: workspaceIdSchema.extend({
      name: workspaceNameSchema.optional(),
      timeZone: timeZoneSchema.optional(),
      weekStart: weekStartSchema.optional(),
      fiscalYearStartMonth: monthSchema.nullish().transform((month) => month ?? undefined),
      mailShowsFigures: z.boolean().optional(),
    }),
    output: z.void(),
  },
  deleteWorkspace: { input: workspaceIdSchema, output: z.void() },
  createInvite: {
    input: workspaceIdSchema
      .extend({
        role: roleSchema,
        /** Default: any number for a viewer code, and 1 for the others. */
        maxUses: z.int().min(1).nullish(),
        groupIds: groupIdListSchema.nullish(),
      })
      .refine(
        (input) => !input.maxUses || input.maxUses === getUseLimit(input),
        'maxUses must be 1 for an analyst or admin code',
      ),
    output: inviteCodeSchema,
  },
  revokeInvite: { input: workspaceIdSchema.extend({ code: idSchema }), output: z.void() },
  /** `keptRole` is the caller's unchanged role, if they are already a member and the code is for a higher one. */
  redeemInvite: {
    input: inviteCodeSchema,
    output: workspaceIdSchema.extend({ keptRole: roleSchema.optional() }),
  },
  /** The members' verified addresses by user id. Admins only. */
  listMemberEmails: {
    input: workspaceIdSchema,
    output: z.object({ emails: z.record(z.string(), z.string()) }),
  },
  setMemberRole: {
    input: workspaceIdSchema.extend({ userId: idSchema, role: roleSchema }),
    output: z.void(),
  },
  /** With the caller's own `userId`, this leaves the workspace. */
  removeMember: { input: workspaceIdSchema.extend({ userId: idSchema }), output: z.void() },
  /** Applies in all of the caller's workspaces. */
  setDisplayName: { input: z.object({ displayName: displayNameSchema }), output: z.void() },
  deleteAccount: { input: z.object({}), output: z.void() },
} satisfies ContractTable;
