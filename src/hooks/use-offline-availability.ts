import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { showToast } from '@/lib/toast';

import { type DatasetQuery, useHasCachedResult } from './use-dataset-query';
import { useIsOffline } from './use-is-offline';

/** One cached answer suffices, since a widget that was never scrolled into view says so itself. */
function useWasViewed(): (queries: DatasetQuery[]) => Promise<boolean> {
  const hasCachedResult = useHasCachedResult();
  return useCallback(
    async (queries) =>
      queries.length === 0 || (await Promise.all(queries.map(hasCachedResult))).includes(true),
    [hasCachedResult],
  );
}

/** Whether the view that sends `queries` can be shown: always online, and offline if it was viewed before. */
export function useIsViewAvailable(queries: DatasetQuery[]): boolean {
  const isOffline = useIsOffline();
  const wasViewed = useWasViewed();
  const { data } = useQuery({
    queryKey: ['was-viewed', useCacheScope(), isOffline && queries],
    queryFn: () => wasViewed(queries),
    enabled: isOffline,
    gcTime: 0,
  });
  return !isOffline || data !== false;
}

/** Returns a function that runs `showView` if the view that sends `queries` is available, or says why not. */
export function useViewGuard(): (queries: DatasetQuery[], showView: () => void) => void {
  const { t } = useTranslation('filters');
  const isOffline = useIsOffline();
  const wasViewed = useWasViewed();
  return useCallback(
    (queries, showView) => {
      if (!isOffline) {
        showView();
        return;
      }
      void wasViewed(queries).then((isAvailable) => {
        if (isAvailable) showView();
        else showToast(t('offline.unavailable'), { tone: 'info' });
      });
    },
    [isOffline, wasViewed, t],
  );
}
