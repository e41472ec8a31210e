import { inviteSchema } from '@core/invites';
import { memberSchema } from '@core/workspaces';

import { useWorkspace } from '@/contexts/workspace-context';

import { useLiveQuery } from './use-live-read';

/** Admins only. */
export function useMembers() {
  const { workspaceId } = useWorkspace();
  return useLiveQuery({ collection: 'members', where: { workspaceId }, schema: memberSchema });
}

/** Admins only. Includes expired and used-up invites. */
export function useInvites() {
  const { workspaceId } = useWorkspace();
  return useLiveQuery({ collection: 'invites', where: { workspaceId }, schema: inviteSchema });
}
