import { useMutation } from '@tanstack/react-query';

import { queryClient } from '@/lib/query-client';

/** Pull to refresh: repeats the mounted queries. Listeners are current already. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const { isPending, mutate } = useMutation({
    mutationFn: () => queryClient.invalidateQueries({ queryKey: ['fetch'] }),
  });
  return { isRefreshing: isPending, refresh: () => mutate() };
}
