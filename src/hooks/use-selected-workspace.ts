import type { EpochDay } from '@core/time/calendar';
import { getCalendar, timeZoneSchema } from '@core/time/time-zone';
import type { Workspace } from '@core/workspaces/workspaces';
import { useMemo } from 'react';

import type { ActiveWorkspace } from '@/contexts/workspace-context';
import type { ReadState } from '@/lib/read-state';
import { useSessionStore } from '@/stores/session-store';
import { useViewAsStore } from '@/stores/view-as-store';
import { getDeviceDay } from '@core/wording/date-formatters';

import { useMemberships, useMemberWorkspace } from './use-memberships';
import { useNow } from './use-now';

/**
 * A phone's zone database may be older than the server's (Europe/Kyiv dates from 2022), and Intl throws for an
 * unknown zone. The device's day then labels relative ranges; the server resolves them on its own calendar.
 */
function getToday(workspace: Workspace, nowMs: number): EpochDay {
  const isKnownZone = timeZoneSchema.safeParse(workspace.timeZone).success;
  return isKnownZone ? getCalendar(workspace, nowMs).today : getDeviceDay(nowMs);
}

/** `data` is null if no workspace is selected, or the user is no longer a member of the selected one. */
export function useSelectedWorkspace(): ReadState<ActiveWorkspace | null> {
  const { session, selection } = useSessionStore();
  const memberships = useMemberships(session?.userId);
  const member = memberships.data?.find(({ workspaceId }) => workspaceId === selection?.workspaceId);
  const workspaceRead = useMemberWorkspace(member);
  const workspace = workspaceRead.data;

  const viewedMember = useViewAsStore((state) => state.viewedMember);
  const now = useNow();
  const today = useMemo(() => workspace && getToday(workspace, now), [workspace, now]);
  const activeWorkspace = useMemo((): ActiveWorkspace | undefined => {
    if (!member || !workspace || typeof today !== 'number') return undefined;
    const { workspaceId, userId, role } = member;
    const { weekStart, fiscalYearStartMonth } = workspace;
    return {
      workspace,
      workspaceId,
      member,
      userId,
      viewedMember,
      role: viewedMember ? 'viewer' : role,
      calendar: { today, weekStart, fiscalYearStartMonth },
    };
  }, [member, viewedMember, workspace, today]);

  // A workspace that was just created or joined is selected before its membership arrives.
  const isMembershipPending =
    !!selection && (memberships.isExpired || (memberships.fetchedAt ?? 0) < selection.selectedAt);
  if (member) return { ...workspaceRead, data: workspace === null ? null : activeWorkspace };
  if (!isMembershipPending) return { ...memberships, data: null, status: 'ready', error: null };
  return { ...memberships, data: undefined, status: memberships.data ? 'loading' : memberships.status };
}
