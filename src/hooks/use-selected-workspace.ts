import { getCalendar } from '@core/time-zone';
import { useMemo } from 'react';

import type { OpenWorkspace } from '@/contexts/workspace-context';
import type { ReadState } from '@/lib/read-state';
import { useSessionStore } from '@/stores/session-store';

import { useMemberships, useMemberWorkspace } from './use-memberships';
import { useNow } from './use-now';

/** `data` is null if no workspace is selected, or the user is no longer a member of the selected one. */
export function useSelectedWorkspace(): ReadState<OpenWorkspace | null> {
  const { session, selection } = useSessionStore();
  const memberships = useMemberships(session?.userId);
  const member = memberships.data?.find(({ workspaceId }) => workspaceId === selection?.workspaceId);
  const workspaceRead = useMemberWorkspace(member);
  const workspace = workspaceRead.data;

  const now = useNow();
  const today = useMemo(() => workspace && getCalendar(workspace, now).today, [workspace, now]);
  const openWorkspace = useMemo(() => {
    if (!member || !workspace || typeof today !== 'number') return undefined;
    const { workspaceId, userId, role } = member;
    return {
      workspace,
      workspaceId,
      member,
      userId,
      role,
      calendar: { today, weekStart: workspace.weekStart },
    };
  }, [member, workspace, today]);

  // A workspace that was just created or joined is selected before its membership arrives.
  const isMembershipPending = !!selection && (memberships.fetchedAt ?? 0) < selection.selectedAt;
  if (member) return { ...workspaceRead, data: workspace === null ? null : openWorkspace };
  if (!isMembershipPending) return { ...memberships, data: null, status: 'ready', error: null };
  return { ...memberships, data: undefined, status: memberships.data ? 'loading' : memberships.status };
}
