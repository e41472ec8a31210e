import { type Member, memberSchema, type Workspace, workspaceSchema } from '@core/workspaces/workspaces';

import { getAccountScope, getMemberScope } from '@/lib/cache/scopes';

import { type LiveReadState, useLiveDocument, useLiveQuery } from './use-live-read';

export function useMemberships(userId: string | undefined): LiveReadState<Member[]> {
  return useLiveQuery(
    userId
      ? { collection: 'members', where: { userId }, schema: memberSchema, scope: getAccountScope(userId) }
      : null,
  );
}

/** The rules allow too few look-ups to list workspaces, so each is read through its membership. */
export function useMemberWorkspace(member: Member | undefined): LiveReadState<Workspace | null> {
  return useLiveDocument(
    member
      ? {
          collection: 'workspaces',
          id: member.workspaceId,
          schema: workspaceSchema,
          scope: getMemberScope(member),
        }
      : null,
  );
}
