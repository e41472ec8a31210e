import { hasPermission } from '@core/workspaces/permissions';
import type { Member } from '@core/workspaces/workspaces';

/** Data that belongs to no workspace: the list of the user's memberships. */
export function getAccountScope(userId: string): string {
  return `${userId}/`;
}

/** Includes the access level, so that a member who becomes a viewer keeps no rows or closed fields. */
export function getMemberScope({ userId, workspaceId, role }: Member): string {
  return `${getAccountScope(userId)}${workspaceId}/${hasPermission(role, 'build') ? 'build' : 'view'}`;
}
