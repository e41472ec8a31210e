import { z } from 'zod';

import { isInGroup } from '../access/groups';

export const ROLES = ['viewer', 'analyst', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** firestore.rules states the same table for direct reads and writes. */
const ROLES_BY_PERMISSION = {
  /** Open the portal, filter and bookmark. */
  view: ['viewer', 'analyst', 'admin'],
  /** Read datasets and rows; create dashboards and datasets. */
  build: ['analyst', 'admin'],
  /** Manage members, groups, invites and the workspace; change anyone's dashboards and datasets. */
  administer: ['admin'],
} satisfies Record<string, Role[]>;
export type Permission = keyof typeof ROLES_BY_PERMISSION;

interface Actor {
  userId: string;
  role: Role;
}

export interface Reader extends Actor {
  groupIds: readonly string[];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

export function isHigherRole(role: Role, otherRole: Role): boolean {
  return ROLES.indexOf(role) > ROLES.indexOf(otherRole);
}

/** Whether `actor` may change a dashboard or dataset of their workspace. */
export function canModify(actor: Actor, { ownerId }: { ownerId: string }): boolean {
  return hasPermission(actor.role, actor.userId === ownerId ? 'build' : 'administer');
}

export function canReadDashboard(
  reader: Reader,
  dashboard: { ownerId: string; state: string; audience: readonly string[] },
): boolean {
  const isInAudience = dashboard.audience.some((groupId) => isInGroup(reader, groupId));
  return (dashboard.state === 'published' && isInAudience) || canModify(reader, dashboard);
}
