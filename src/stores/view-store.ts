import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type ReaderView, type StoredViews, storedViewsSchema } from '@/schemas/reader-view';

import { useSessionStore } from './session-store';

// Persisted, so that a dashboard reopens as it was left, also after a restart.
export const useViewStore = create<StoredViews>()(
  persist((): StoredViews => ({ views: {} }), {
    name: 'dashboard-views',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => storedViewsSchema.safeParse(stored).data ?? current,
    skipHydration: true,
  }),
);

export function saveView(workspaceId: string, dashboardId: string, view: ReaderView): void {
  useViewStore.setState(({ views }) => ({ views: { ...views, [dashboardId]: { ...view, workspaceId } } }));
}

/** A filter holds values of the data, so it leaves the device together with the membership. */
export function retainViews(workspaceIds: readonly string[]): void {
  useViewStore.setState(({ views }) => ({
    views: Object.fromEntries(
      Object.entries(views).filter(([, view]) => workspaceIds.includes(view.workspaceId)),
    ),
  }));
}

useSessionStore.subscribe((current, previous) => {
  if (previous.session && current.session?.userId !== previous.session.userId) retainViews([]);
});
