import { useKeepAwake } from 'expo-keep-awake';

/** Prevents auto-lock while the component is mounted. A locked phone suspends the app and ends its requests. */
export function useWakeLock(): void {
  // The release rejects if the lock was refused, or if Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
