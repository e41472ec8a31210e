import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { checkAccessIfRefused } from './access-checks';

/** Long enough that scrolling a list back and forth repeats no call. */
export const STALE_TIME_MS = 10_000;

// `networkMode: 'always'`: by default an offline mutation is paused and sent on reconnection.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: checkAccessIfRefused }),
  mutationCache: new MutationCache({ onError: checkAccessIfRefused }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always' },
  },
});

const pendingNotifications: (() => void)[] = [];

// By default each query notifies in a task of its own, so one call's answers would be drawn one by one.
notifyManager.setScheduler((notification) => {
  pendingNotifications.push(notification);
  setTimeout(() => {
    for (const notify of pendingNotifications.splice(0)) notify();
  });
});
