import type { Calendar } from '@core/time/calendar';
import type { Role } from '@core/workspaces/permissions';
import type { Member, Workspace } from '@core/workspaces/workspaces';
import { createContext, use } from 'react';

export interface OpenWorkspace {
  workspace: Workspace;
  workspaceId: string;
  member: Member;
  role: Role;
  userId: string;
  calendar: Calendar;
}

export const WorkspaceContext = createContext<OpenWorkspace | null>(null);

/** For the screens that also open without a workspace. */
export function useOptionalWorkspace(): OpenWorkspace | null {
  return use(WorkspaceContext);
}

export function useWorkspace(): OpenWorkspace {
  const openWorkspace = useOptionalWorkspace();
  if (!openWorkspace) throw new Error('useWorkspace() requires an open workspace');
  return openWorkspace;
}
