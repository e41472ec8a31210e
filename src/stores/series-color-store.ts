import { create } from 'zustand';

import type { ColorIndexes } from '@/utils/series-colors';

import { useSessionStore } from './session-store';

/** By dataset and split field: the colour with which each series was first drawn since the app started. */
export const useSeriesColorStore = create<ReadonlyMap<string, ColorIndexes>>(() => new Map());

/** Adds the series that have no colour yet. */
export function rememberSeriesColors(fieldKey: string, indexes: ColorIndexes): void {
  const known = useSeriesColorStore.getState().get(fieldKey) ?? new Map<string, number>();
  const added = [...indexes].filter(([seriesKey]) => !known.has(seriesKey));
  if (added.length === 0) return;
  useSeriesColorStore.setState(
    (fields) => new Map(fields).set(fieldKey, new Map([...known, ...added])),
    true,
  );
}

useSessionStore.subscribe((current, previous) => {
  if (current.session?.userId !== previous.session?.userId) useSeriesColorStore.setState(new Map(), true);
});
