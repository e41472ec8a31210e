import { WORKSPACE_CALLABLES } from '@core/api/workspaces';
import type { Member } from '@core/workspaces/workspaces';

import { useWorkspace } from '@/contexts/workspace-context';
import { listMemberEmails } from '@/services/workspaces';

import { useCachedRead } from './use-cached-read';

/** The members' verified addresses, read again when `members` change. Admins only. */
export function useMemberEmails(members: readonly Member[]) {
  const { workspaceId } = useWorkspace();
  return useCachedRead({
    key: ['memberEmails'],
    read: () => listMemberEmails({ workspaceId }),
    schema: WORKSPACE_CALLABLES.listMemberEmails.output,
    revision: members.map(({ userId }) => userId).sort(),
  });
}
