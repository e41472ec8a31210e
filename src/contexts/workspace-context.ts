import type { MemberSummary } from '@core/api/access';
import type { Calendar } from '@core/time/calendar';
import type { Role } from '@core/workspaces/permissions';
import type { Member, Workspace } from '@core/workspaces/workspaces';
import { createContext, use } from 'react';

export interface ActiveWorkspace {
  workspace: Workspace;
  workspaceId: string;
  member: Member;
  /** The member whose portal is shown in place of the user's own. */
  viewedMember: MemberSummary | null;
  /** `viewer` while there is a `viewedMember`, so that nothing is edited in their view. */
  role: Role;
  userId: string;
  calendar: Calendar;
}

export const WorkspaceContext = createContext<ActiveWorkspace | null>(null);

/** For the screens that also open without a workspace. */
export function useOptionalWorkspace(): ActiveWorkspace | null {
  return use(WorkspaceContext);
}

export function useWorkspace(): ActiveWorkspace {
  const activeWorkspace = useOptionalWorkspace();
  if (!activeWorkspace) throw new Error('useWorkspace() requires an active workspace');
  return activeWorkspace;
}
