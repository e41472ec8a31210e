import { useMutation } from '@tanstack/react-query';

import { refreshReads } from '@/lib/refresh-reads';

/** Pull to refresh: repeats the mounted reads. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const { isPending, mutate } = useMutation({ mutationFn: refreshReads });
  return { isRefreshing: isPending, refresh: () => mutate() };
}
