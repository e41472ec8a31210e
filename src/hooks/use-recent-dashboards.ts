// What someone has opened is never sent to the server. The device cache drops it with the rest of their data.
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import type { CacheEntry } from '@/lib/cache/device-cache';
import { getQueryKey, restoreEntry, saveEntry } from '@/lib/cache/entries';

const CACHE_KEY = 'recent-dashboards';
const MAX_RECENT_DASHBOARDS = 12;
const recentIdsSchema = z.array(z.string());

/** Last opened first. */
export function useRecentDashboardIds(): string[] {
  const scope = useCacheScope();
  useEffect(() => void restoreEntry({ scope, key: CACHE_KEY }, recentIdsSchema), [scope]);
  const { data: entry } = useQuery<CacheEntry<string[]> | null>({
    queryKey: getQueryKey('entry', { scope, key: CACHE_KEY }),
    queryFn: skipToken,
  });
  return entry?.data ?? [];
}

export function useRecordDashboardVisit(dashboardId: string | undefined): void {
  const scope = useCacheScope();
  useEffect(() => {
    if (!dashboardId) return;
    const address = { scope, key: CACHE_KEY };
    void restoreEntry(address, recentIdsSchema).then((entry) =>
      saveEntry(address, [...new Set([dashboardId, ...(entry?.data ?? [])])].slice(0, MAX_RECENT_DASHBOARDS)),
    );
  }, [scope, dashboardId]);
}
