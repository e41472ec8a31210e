import { selectIsOffline, useConnectionStore } from '@/lib/connection-store';

/** True without a network, and on a network from which the database or the functions cannot be reached. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
