import { DomainError } from '@core/errors/domain-error';
import { MS_PER_DAY } from '@core/time/calendar';
import { type Member, memberSchema, type Workspace, workspaceSchema } from '@core/workspaces/workspaces';

import { useReportDataAge } from '@/contexts/data-age-context';
import { getAccountScope, getRoleScope } from '@/lib/cache/scopes';

import { useIsOffline } from './use-is-offline';
import { type LiveReadState, useLiveDocument, useLiveRead } from './use-live-read';
import { useNow } from './use-now';

const CACHE_LIFETIME_DAYS = 14;
const CACHE_LIFETIME_MS = CACHE_LIFETIME_DAYS * MS_PER_DAY;
const EXPIRY_ERROR = new DomainError('cacheExpired', { days: CACHE_LIFETIME_DAYS });

const memberListSchema = memberSchema.array();

export interface MembershipsState extends LiveReadState<Member[]> {
  /** The server last confirmed the memberships too long ago. `data` is undefined until it does again. */
  isExpired: boolean;
}

export function useMemberships(userId: string | undefined): MembershipsState {
  const now = useNow();
  const isOffline = useIsOffline();
  const read = useLiveRead(
    userId
      ? { collection: 'members', where: { userId }, schema: memberSchema, scope: getAccountScope(userId) }
      : null,
    memberListSchema,
  );
  // The absolute value bounds what setting the clock back can gain.
  const isExpired = read.fetchedAt !== undefined && Math.abs(now - read.fetchedAt) >= CACHE_LIFETIME_MS;
  useReportDataAge(isExpired ? [] : [read], 'listener');
  if (!isExpired) return { ...read, isExpired };

  const expiredRead = { ...read, isExpired, data: undefined, hasRefreshFailed: false };
  if (isOffline) return { ...expiredRead, status: 'offline', error: EXPIRY_ERROR };
  return { ...expiredRead, status: read.error ? read.status : 'loading' };
}

/** The rules allow too few look-ups to list workspaces, so each is read through its membership. */
export function useMemberWorkspace(member: Member | undefined): LiveReadState<Workspace | null> {
  return useLiveDocument(
    member
      ? {
          collection: 'workspaces',
          id: member.workspaceId,
          schema: workspaceSchema,
          scope: getRoleScope(member),
        }
      : null,
  );
}
