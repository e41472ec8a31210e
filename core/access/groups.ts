import { z } from 'zod';

import { createNameSchema, idSchema } from '../common/primitives';

export const MAX_GROUPS_PER_WORKSPACE = 500;
export const MAX_GROUP_NAME_LENGTH = 60;

/** The id of the group that every member is in. It has no document. */
export const EVERYONE = 'everyone';

export const groupNameSchema = createNameSchema(MAX_GROUP_NAME_LENGTH);

export const groupIdListSchema = z
  .array(idSchema)
  .max(MAX_GROUPS_PER_WORKSPACE)
  .overwrite((groupIds) => [...new Set(groupIds)]);

/** `groups/{id}`. Its members list it in their own documents, which every request reads anyway. */
export const memberGroupSchema = z.object({ id: idSchema, workspaceId: idSchema, name: z.string() });
export type MemberGroup = z.infer<typeof memberGroupSchema>;

export function isInGroup({ groupIds }: { groupIds: readonly string[] }, groupId: string): boolean {
  return groupId === EVERYONE || groupIds.includes(groupId);
}

export function countGroupMembers(
  members: readonly { groupIds: readonly string[] }[],
  groupId: string,
): number {
  return members.filter((member) => isInGroup(member, groupId)).length;
}
