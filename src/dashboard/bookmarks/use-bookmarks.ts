import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { type Bookmark, bookmarkSchema } from '@/schemas/bookmarks';

import { showToast } from '@/lib/toast';
import { useWorkspace } from '@/contexts/workspace-context';
import { createDocumentId } from '@/lib/firebase';
import { createBookmark, deleteBookmark, type NewBookmark, renameBookmark } from '@/services/bookmarks';
import { isSameSnapshot, type ViewSnapshot } from '@/stores/view-state';
import { isGlobalFilter } from '@/utils/filter-scope';

import { useDashboard } from '@/hooks/use-dashboard';
import { useLiveQuery } from '@/hooks/use-live-read';
import { useWrite } from '@/hooks/use-write';

/** The user's bookmarks of a dashboard, newest first. `view` is the current view, global filters included. */
export function useBookmarks(dashboardId: string, view: ViewSnapshot) {
  const { t } = useTranslation(['filters', 'common']);
  const { workspaceId, userId } = useWorkspace();
  const owner = { workspaceId, userId, dashboardId };
  const read = useLiveQuery({ collection: 'bookmarks', where: owner, schema: bookmarkSchema });
  const widgetKeys = useDashboard(dashboardId).data?.widgets.map((widget) => widget.key) ?? [];
  const currentView: ViewSnapshot = {
    filters: view.filters.filter((filter) => !isGlobalFilter(filter)),
    grains: Object.fromEntries(Object.entries(view.grains).filter(([key]) => widgetKeys.includes(key))),
  };

  function addBookmark(bookmark: NewBookmark): Promise<void> {
    return createBookmark(bookmark, read.data?.map(({ id }) => id) ?? []);
  }

  const { mutate: restore } = useWrite(addBookmark);
  const { mutate: deleteWithUndo } = useWrite(async (bookmark: Bookmark) => {
    await deleteBookmark(bookmark);
    showToast(t('bookmarks.deleted', { name: bookmark.name }), {
      tone: 'info',
      action: {
        label: t('common:undo'),
        onPress: () => {
          restore(bookmark);
        },
      },
    });
  });

  return {
    read: { ...read, data: read.data && sort(read.data, ({ createdAt }) => -createdAt) },
    currentView,
    isActive: (bookmark: Bookmark) => isSameSnapshot(bookmark, currentView, widgetKeys),
    addCurrentView: (name: string) =>
      addBookmark({ ...owner, ...currentView, name, key: createDocumentId(), createdAt: Date.now() }),
    rename: renameBookmark,
    deleteWithUndo,
  };
}

export type Bookmarks = ReturnType<typeof useBookmarks>;
