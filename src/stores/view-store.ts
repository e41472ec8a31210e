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

/** Viewing as another member neither starts from the user's own view nor changes it. */
export function getViewKey(dashboardId: string, viewedMember: { userId: string } | null): string {
  return viewedMember ? `${dashboardId}/${viewedMember.userId}` : dashboardId;
}

export function saveView(workspaceId: string, viewKey: string, view: ReaderView): void {
  useViewStore.setState(({ views }) => ({ views: { ...views, [viewKey]: { ...view, workspaceId } } }));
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
