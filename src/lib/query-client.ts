import { QueryClient } from '@tanstack/react-query';

/** Long enough that scrolling a list back and forth repeats no call. */
const STALE_TIME_MS = 10_000;

// `networkMode: 'always'`: by default an offline mutation is paused and sent on reconnection.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always' },
  },
});
