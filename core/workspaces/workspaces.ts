import { z } from 'zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_WORKSPACE_NAME_LENGTH,
  MIN_WORKSPACE_NAME_LENGTH,
} from '../common/limits';
import { createNameSchema, idSchema, timestampSchema } from '../common/primitives';
import { JANUARY, monthSchema, weekStartSchema } from '../time/calendar';
import { hasPermission, roleSchema } from './permissions';

export const workspaceNameSchema = createNameSchema(MAX_WORKSPACE_NAME_LENGTH, MIN_WORKSPACE_NAME_LENGTH);
export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);

/** `workspaces/{id}` */
export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdBy: z.string(),
  createdAt: timestampSchema,
  timeZone: z.string(),
  weekStart: weekStartSchema,
  /** It has had a group or a row rule. */
  hasAccessLimits: z.boolean().default(false),
  fiscalYearStartMonth: monthSchema.default(JANUARY),
  /** False: alerts and subscriptions mail only names and links. */
  mailShowsFigures: z.boolean().default(true),
});
export type Workspace = z.infer<typeof workspaceSchema>;

/** `members/{workspaceId}_{userId}` */
export const memberSchema = z.object({
  workspaceId: idSchema,
  userId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  groupIds: z.array(idSchema).default([]),
  /** Rises when the member's groups or row rules change. Devices drop what they cached before. */
  accessVersion: z.int().default(0),
  joinedAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** Whether firestore.rules refuses the member a list of dashboards or datasets that does not filter by access. */
export function mustFilterByAccess(workspace: Workspace, member: Member): boolean {
  return workspace.hasAccessLimits && !hasPermission(member.role, 'administer');
}

export function getMemberId(workspaceId: string, userId: string): string {
  return `${workspaceId}_${userId}`;
}
