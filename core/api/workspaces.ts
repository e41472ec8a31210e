import { z } from 'zod';

import { weekStartSchema } from '../time/calendar';
import { roleSchema } from '../workspaces/permissions';
import { idSchema } from '../common/primitives';
import { timeZoneSchema } from '../time/time-zone';
import { displayNameSchema, workspaceNameSchema } from '../workspaces/workspaces';
import type { ContractTable } from './contract';

const workspaceIdSchema = z.object({ workspaceId: idSchema });
const inviteCodeSchema = z.object({ code: z.string().max(100) });

export const WORKSPACE_CALLABLES = {
  createWorkspace: {
    input: z.object({
      name: workspaceNameSchema,
      timeZone: timeZoneSchema.nullish().transform((timeZone) => timeZone ?? 'UTC'),
    }),
    output: workspaceIdSchema,
  },
  updateWorkspace: {
    input: workspaceIdSchema.extend({
      name: workspaceNameSchema.optional(),
      timeZone: timeZoneSchema.optional(),
      weekStart: weekStartSchema.optional(),
    }),
    output: z.void(),
  },
  deleteWorkspace: { input: workspaceIdSchema, output: z.void() },
  createInvite: { input: workspaceIdSchema.extend({ role: roleSchema }), output: inviteCodeSchema },
  revokeInvite: { input: workspaceIdSchema.extend({ code: idSchema }), output: z.void() },
  redeemInvite: { input: inviteCodeSchema, output: workspaceIdSchema },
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
