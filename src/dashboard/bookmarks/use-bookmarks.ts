import { sort } from 'd3-array';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';

import { restoreFilters } from '@core/queries/pinned-filters';

import { useFieldRenames, usePortalDatasetIds } from '@/contexts/field-renames-context';
import { useWorkspace } from '@/contexts/workspace-context';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { useLiveQuery } from '@/hooks/use-live-read';
import { useWrite } from '@/hooks/use-write';
import { createDocumentId } from '@/lib/firebase';
import { showToast } from '@/lib/toast';
import { bookmarkSchema } from '@/schemas/bookmarks';
import { createBookmark, deleteBookmark, type NewBookmark, renameBookmark } from '@/services/bookmarks';

import type { DashboardView } from '../view/use-dashboard-view';
import { isViewApplied, type SavedView, toSavedView } from './saved-view';

/** A deletion moves another row's button under the finger, where the second tap of a double tap would hit it. */
const DOUBLE_TAP_WINDOW_MS = 600;

/** The user's bookmarks of a dashboard, newest first. Unless `isLive`, they are the device's copy, which costs no reads. */
export function useBookmarks({ dashboard, widgets }: DashboardContent, view: DashboardView, isLive: boolean) {
  const { t } = useTranslation(['filters', 'common']);
  const { workspaceId, userId } = useWorkspace();
  const owner = { workspaceId, userId, dashboardId: dashboard.id };
  const read = useLiveQuery({
    collection: 'bookmarks',
    where: owner,
    schema: bookmarkSchema,
    isPaused: !isLive,
  });
  const widgetKeys = widgets.map((widget) => widget.key);
  const renames = useFieldRenames();
  const portalDatasetIds = usePortalDatasetIds();
  const restoreView = <View extends SavedView>(saved: View): View => ({
    ...saved,
    filters: restoreFilters(saved.filters, renames, dashboard.datasetIds),
    ...(saved.globalFilters && {
      globalFilters: restoreFilters(saved.globalFilters, renames, portalDatasetIds),
    }),
  });
  const currentView = toSavedView(view.state, view.globalFilters, widgetKeys);
  const isActive = (bookmark: SavedView) => isViewApplied(bookmark, currentView, widgetKeys);
  const storeBookmark = (bookmark: NewBookmark) => createBookmark(bookmark, read.data ?? []);

  // A failed write may have been applied, so adding the same name and view again reuses its key.
  const unconfirmedRef = useRef<NewBookmark | null>(null);
  async function addCurrentView(name: string): Promise<void> {
    const unconfirmed = unconfirmedRef.current;
    const key = unconfirmed?.name === name && isActive(unconfirmed) ? unconfirmed.key : createDocumentId();
    unconfirmedRef.current = { ...owner, ...currentView, name, key, createdAt: Date.now() };
    await storeBookmark(unconfirmedRef.current);
    unconfirmedRef.current = null;
  }

  const { mutate: restoreBookmark } = useWrite(storeBookmark);
  const deletion = useWrite(deleteBookmark, {
    onSuccess: (_result, bookmark) =>
      showToast(t('bookmarks.deleted', { name: bookmark.name }), {
        tone: 'info',
        action: { label: t('common:undo'), onPress: () => restoreBookmark(bookmark) },
      }),
  });
  const deleteWithUndo = useThrottledCallback(deletion.mutate, DOUBLE_TAP_WINDOW_MS, { trailing: false });

  return {
    read: { ...read, data: read.data && sort(read.data.map(restoreView), ({ createdAt }) => -createdAt) },
    currentView,
    isActive,
    addCurrentView,
    rename: renameBookmark,
    deleteWithUndo,
  };
}

export type Bookmarks = ReturnType<typeof useBookmarks>;
