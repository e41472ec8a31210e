import { create } from 'zustand';

import type { MemberSummary } from '@core/api/access';

import { useSessionStore } from './session-store';

interface ViewAsState {
  /** The member of the selected workspace whose portal the app shows in place of the user's own. */
  viewedMember: MemberSummary | null;
  /** The stack to restore afterwards. */
  returnRoutes: { name: string; params?: object }[];
}

export const useViewAsStore = create<ViewAsState>()(() => ({ viewedMember: null, returnRoutes: [] }));

useSessionStore.subscribe((current, previous) => {
  const isSameUser = current.session?.userId === previous.session?.userId;
  if (!isSameUser || current.selection?.workspaceId !== previous.selection?.workspaceId) {
    useViewAsStore.setState({ viewedMember: null });
  }
});
