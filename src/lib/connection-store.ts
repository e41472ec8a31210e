import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  isDatabaseReachable: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isDatabaseReachable: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !(state.hasNetwork && state.isDatabaseReachable && state.isServerReachable);
}
