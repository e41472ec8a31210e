import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Filter } from '@core/queries/filters';

import { useSessionStore } from './session-store';

/** A global filter that is in effect although the listener has not reported it. A workspace has one at most. */
export interface GlobalFilterChange {
  workspaceId: string;
  filters: Filter[];
  isSaved: boolean;
}

interface GlobalFilterStore {
  changes: GlobalFilterChange[];
}

// Persisted, so that a change made offline outlasts a restart.
export const useGlobalFilterStore = create<GlobalFilterStore>()(
  persist((): GlobalFilterStore => ({ changes: [] }), {
    name: 'global-filter-changes',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ changes }) => ({ changes: changes.filter(({ isSaved }) => !isSaved) }),
    skipHydration: true,
  }),
);

export function useGlobalFilterChange(workspaceId: string): GlobalFilterChange | undefined {
  return useGlobalFilterStore(({ changes }) => changes.find((change) => change.workspaceId === workspaceId));
}

function updateChanges(update: (changes: GlobalFilterChange[]) => GlobalFilterChange[]): void {
  useGlobalFilterStore.setState(({ changes }) => ({ changes: update(changes) }));
}

export function changeGlobalFilter(workspaceId: string, filters: Filter[]): void {
  updateChanges((changes) => [
    ...changes.filter((change) => change.workspaceId !== workspaceId),
    { workspaceId, filters, isSaved: false },
  ]);
}

/** Does nothing if a later change has superseded `savedChange`. */
export function markGlobalFilterSaved(savedChange: GlobalFilterChange): void {
  updateChanges((changes) =>
    changes.map((change) => (change === savedChange ? { ...change, isSaved: true } : change)),
  );
}

/** Does nothing if a later change has superseded `droppedChange`. */
export function dropGlobalFilterChange(droppedChange: GlobalFilterChange): void {
  updateChanges((changes) => changes.filter((change) => change !== droppedChange));
}

export function retainGlobalFilterChanges(workspaceIds: readonly string[]): void {
  updateChanges((changes) => changes.filter(({ workspaceId }) => workspaceIds.includes(workspaceId)));
}

useSessionStore.subscribe((current, previous) => {
  if (previous.session && current.session?.userId !== previous.session.userId) retainGlobalFilterChanges([]);
});
