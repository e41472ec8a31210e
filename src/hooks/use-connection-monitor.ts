import { useEffect } from 'react';

import { selectIsOffline, useConnectionStore } from '@/lib/connection-store';
import type { ListenerState } from '@/lib/listeners';
import { probeServer } from '@/services/connection';

const PROBE_INTERVAL_MS = 5_000;

/** How long a listener may stay in a phase before the database counts as unreachable. */
const UNREACHABLE_AFTER_MS: Partial<Record<ListenerState['phase'], number>> = {
  // Firestore's own limit for a first connection.
  connecting: 10_000,
  // Firestore is also briefly out of sync while it confirms that a document was removed.
  unsynced: 1_500,
};

/** Derives the database's reachability from a listener that always runs, and probes for recovery. */
export function useConnectionMonitor(listenerPhase: ListenerState['phase'] | null): void {
  useEffect(() => {
    const delayMs = listenerPhase ? UNREACHABLE_AFTER_MS[listenerPhase] : undefined;
    if (delayMs === undefined) {
      useConnectionStore.setState({ isDatabaseReachable: true });
      return;
    }
    const timer = setTimeout(() => useConnectionStore.setState({ isDatabaseReachable: false }), delayMs);
    return () => clearTimeout(timer);
  }, [listenerPhase]);

  const shouldProbe = useConnectionStore((state) => state.hasNetwork && selectIsOffline(state));
  useEffect(() => {
    if (!shouldProbe) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;
    const scheduleProbe = () => {
      if (!isStopped) timer = setTimeout(() => void probeServer().then(scheduleProbe), PROBE_INTERVAL_MS);
    };
    scheduleProbe();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [shouldProbe]);
}
