import { inviteSchema } from '@core/workspaces/invites';
import { hasPermission } from '@core/workspaces/permissions';
import { memberSchema } from '@core/workspaces/workspaces';

import { useWorkspace } from '@/contexts/workspace-context';

import { useLiveQuery } from './use-live-read';

/** Only admins may read other members. For any other role, `data` stays undefined. */
export function useMembers() {
  const { workspaceId, role } = useWorkspace();
  return useLiveQuery(
    hasPermission(role, 'administer')
      ? { collection: 'members', where: { workspaceId }, schema: memberSchema }
      : null,
  );
}

/** Admins only. Includes expired and used-up invites. */
export function useInvites() {
  const { workspaceId } = useWorkspace();
  return useLiveQuery({ collection: 'invites', where: { workspaceId }, schema: inviteSchema });
}
