import { readDateBounds, resolveDateBounds } from '@core/queries/date-filters';
import type { ResultHeader } from '@core/queries/results';

import { useWorkspace } from '@/contexts/workspace-context';

import type { CachedReadState } from './use-cached-read';
import { useIsOffline } from './use-is-offline';

/** An answer that is known to be old is `renewing` while a newer one can be expected, and `outdated` otherwise. */
export type Freshness = 'current' | 'renewing' | 'outdated';

/** Returns a function that rates the answer of a read. */
export function useFreshness(): (read: CachedReadState<ResultHeader>) => Freshness {
  const isOffline = useIsOffline();
  const { calendar } = useWorkspace();
  return ({ data, isOutdated, hasRefreshFailed }) => {
    if (!data) return 'current';
    if (!isOffline && !hasRefreshFailed) return isOutdated ? 'renewing' : 'current';
    // "Last 7 days", fetched yesterday, no longer stands for the days that its chip means today.
    const hasRangeMoved = data.applied.some(
      (filter) => resolveDateBounds(filter, calendar).to !== readDateBounds(filter).to,
    );
    return isOutdated || hasRangeMoved ? 'outdated' : 'current';
  };
}
