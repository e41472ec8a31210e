import type { Member } from '@core/workspaces/workspaces';

/** Data that belongs to no workspace: the list of the user's memberships. */
export function getAccountScope(userId: string): string {
  return `${userId}/`;
}

/** Includes the role, so that a demoted member keeps nothing that was read under the former one. */
export function getRoleScope({ userId, workspaceId, role }: Member): string {
  return `${getAccountScope(userId)}${workspaceId}/${role}`;
}

/** For whatever groups and row rules can change. What is read while viewing as another member is kept apart. */
export function getMemberScope(member: Member, viewedUserId = ''): string {
  return `${getRoleScope(member)}/${member.accessVersion}/${viewedUserId}`;
}
