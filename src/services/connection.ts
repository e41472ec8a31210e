import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { callServer } from '@/lib/call-server';
import { useConnectionStore } from '@/lib/connection-store';
import { toDomainError } from '@/lib/errors';
import { getFirebase } from '@/lib/firebase';

/** Firestore's React Native build does not watch the network, and waits up to a minute between attempts. */
async function reconnectDatabase(): Promise<void> {
  const { firestore } = getFirebase();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** Follows the device's network state for as long as the app runs. */
export function watchNetwork(): void {
  // NetInfo's own reachability test would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // A call that failed on the previous network says nothing about this one.
    useConnectionStore.setState({ hasNetwork: isConnected !== false, isServerReachable: true });
  });
  useConnectionStore.subscribe((state, previous) => {
    const hasRecovered =
      (state.hasNetwork && !previous.hasNetwork) || (state.isServerReachable && !previous.isServerReachable);
    if (hasRecovered && !state.isDatabaseReachable) void reconnectDatabase();
  });
}

/** Sends an empty batch. Any answer, a refusal too, shows that the functions can be reached. */
export async function probeServer(): Promise<void> {
  const isServerReachable = await callServer('aggregate', { requests: [] }).then(
    () => true,
    (error: unknown) => toDomainError(error).code !== 'unavailable',
  );
  useConnectionStore.setState({ isServerReachable });
}
