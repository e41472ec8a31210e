import { create } from 'zustand';

import type { Filter } from '@core/queries/filters';

import { useSessionStore } from './session-store';

/** A global filter that is in effect although the stored document does not hold it. */
export interface UnsavedGlobalFilter {
  filters: Filter[];
  isSaving: boolean;
  /** Signature of the stored filters that it stands in for. When those change, they take over again. */
  storedSignature: string;
}

interface GlobalFilterStore {
  /** By workspace id. */
  unsaved: Record<string, UnsavedGlobalFilter | undefined>;
}

export const useGlobalFilterStore = create<GlobalFilterStore>()(() => ({ unsaved: {} }));

export function setUnsavedGlobalFilter(workspaceId: string, filter: UnsavedGlobalFilter | undefined): void {
  useGlobalFilterStore.setState(({ unsaved }) => ({ unsaved: { ...unsaved, [workspaceId]: filter } }));
}

/** Does nothing if a later change has superseded `expected`. */
export function replaceUnsavedGlobalFilter(
  workspaceId: string,
  expected: UnsavedGlobalFilter,
  replacement: UnsavedGlobalFilter | undefined,
): void {
  if (useGlobalFilterStore.getState().unsaved[workspaceId] === expected) {
    setUnsavedGlobalFilter(workspaceId, replacement);
  }
}

useSessionStore.subscribe((current, previous) => {
  if (current.session?.userId !== previous.session?.userId) useGlobalFilterStore.setState({ unsaved: {} });
});
