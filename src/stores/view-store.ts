import { create } from 'zustand';

import { useSessionStore } from './session-store';
import type { ViewState } from './view-state';

interface ViewStore {
  /** By dashboard id. Views last for the session, so a dashboard reopens as it was left. */
  views: Record<string, ViewState>;
}

export const useViewStore = create<ViewStore>()(() => ({ views: {} }));

export function saveView(dashboardId: string, view: ViewState): void {
  useViewStore.setState(({ views }) => ({ views: { ...views, [dashboardId]: view } }));
}

useSessionStore.subscribe((current, previous) => {
  if (current.session?.userId !== previous.session?.userId) useViewStore.setState({ views: {} });
});
