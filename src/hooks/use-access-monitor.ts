import { useEffect, useEffectEvent } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { subscribeToAccessChecks } from '@/lib/access-checks';
import { checkAccess, retainWorkspaceData, verifyAccount } from '@/services/access';
import { useViewAsStore } from '@/stores/view-as-store';

import type { MembershipsState } from './use-memberships';
import { useNow } from './use-now';

/** One change of access causes many refusals, which share a check. */
const CHECK_WINDOW_MS = 300;
/** A listener reports only changes, so an unchanged membership has to be confirmed by a new read. */
const CONFIRMATION_INTERVAL_MS = 3_600_000;
const ACCOUNT_CHECK_INTERVAL_MS = 10_000;

/** Asks the server for the user's access whenever it is in doubt, and removes the data of access that ended. */
export function useAccessMonitor(userId: string | undefined, memberships: MembershipsState): void {
  const { data: members, fetchedAt: confirmedAt = 0, phase, isExpired } = memberships;

  const scheduleCheck = useThrottledCallback(checkAccess, CHECK_WINDOW_MS, { leading: false });
  useEffect(() => subscribeToAccessChecks(scheduleCheck), [scheduleCheck]);

  const now = useNow();
  const confirmIfDue = useEffectEvent(() => {
    if (phase === 'synced' && Math.abs(now - confirmedAt) > CONFIRMATION_INTERVAL_MS) checkAccess();
  });
  useEffect(() => confirmIfDue(), [now]);

  // A deleted account has no membership, and its token stays valid for up to an hour.
  const hasNoMembership = members?.length === 0;
  useEffect(() => {
    if (!hasNoMembership) return;
    const timer = setInterval(() => void verifyAccount(), ACCOUNT_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNoMembership]);

  const viewedUserId = useViewAsStore(({ viewedMember }) => viewedMember?.userId);
  useEffect(() => {
    if (userId && (members || isExpired)) void retainWorkspaceData(userId, members ?? [], viewedUserId);
  }, [userId, members, isExpired, viewedUserId]);
}
