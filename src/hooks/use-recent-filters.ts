import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { type Filter, filterSchema } from '@core/queries/filters';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { useWorkspace } from '@/contexts/workspace-context';
import { deviceCache } from '@/lib/cache/entries';
import { queryClient } from '@/lib/query-client';
import { getFilterSignature } from '@/utils/filter-signature';

const CACHE_KEY = 'recent-filters';
const MAX_RECENT_FILTERS = 30;
const NO_FILTERS: Filter[] = [];
const recentFiltersSchema = z.array(filterSchema);

/**
 * The filters last applied in this workspace, latest first. They hold values of its data, so they are kept in the
 * device cache, which drops them when the member loses access.
 */
export function useRecentFilters() {
  const { viewedMember } = useWorkspace();
  const address = { scope: useCacheScope(), key: CACHE_KEY };
  const queryKey = [CACHE_KEY, address];
  const { data: recentFilters = NO_FILTERS } = useQuery({
    queryKey,
    queryFn: async () => (await deviceCache.read(address, recentFiltersSchema))?.data ?? NO_FILTERS,
    staleTime: Infinity,
    gcTime: 0,
  });

  function addRecentFilters(filters: readonly Filter[]): void {
    if (viewedMember) return;
    const entries = [...filters, ...recentFilters]
      .map((filter): Filter => ({ ...filter, scope: 'local' }))
      .map((filter) => [getFilterSignature(filter), filter] as const);
    const data = [...new Map(entries).values()].slice(0, MAX_RECENT_FILTERS);
    queryClient.setQueryData(queryKey, data);
    void deviceCache.write(address, { data, fetchedAt: Date.now() });
  }

  return { recentFilters, addRecentFilters };
}
