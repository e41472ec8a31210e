import { useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

interface LegendState {
  hiddenSeriesKeys: string[];
  /** By the line's key. */
  guideLineVisibility: Record<string, boolean>;
}

/** What the reader switched in a chart's legend. A store, so that the shared image draws the same. */
export type LegendStore = StoreApi<LegendState>;

export function createLegendStore(): LegendStore {
  return createStore<LegendState>(() => ({
    hiddenSeriesKeys: [],
    guideLineVisibility: { trend: true, previous: true },
  }));
}

/** Without `sharedStore`, the state belongs to the calling component. */
export function useLegendState(sharedStore: LegendStore | undefined) {
  const [ownStore] = useState(createLegendStore);
  const store = sharedStore ?? ownStore;
  return [useStore(store), store.setState] as const;
}
