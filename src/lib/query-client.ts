import { notifyManager, QueryClient } from '@tanstack/react-query';

/** Long enough that scrolling a list back and forth repeats no call. */
const STALE_TIME_MS = 10_000;

// `networkMode: 'always'`: by default an offline mutation is paused and sent on reconnection.
export const queryClient = new QueryClient({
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
