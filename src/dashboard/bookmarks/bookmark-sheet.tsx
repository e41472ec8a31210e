import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bookmark } from '@/schemas/bookmarks';
import { MAX_BOOKMARKS_PER_DASHBOARD } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRows } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { DashboardView } from '../view/use-dashboard-view';
import type { Bookmarks } from './use-bookmarks';

import { BookmarkNameForm } from './bookmark-name-form';
import { BookmarkRow } from './bookmark-row';
import { useViewDescription } from './use-view-description';

interface BookmarkSheetProps {
  isOpen: boolean;
  onClose: () => void;
  bookmarks: Bookmarks;
  view: DashboardView;
}

/** Lists, applies and edits the user's bookmarks over the dashboard that they belong to. */
export function BookmarkSheet({ isOpen, onClose, bookmarks, view }: BookmarkSheetProps) {
  const { t } = useTranslation(['filters', 'common']);
  const describeView = useViewDescription();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [renamedBookmark, setRenamedBookmark] = useState<Bookmark | null>(null);
  // Held outside the sheet, so that closing it to adjust a filter does not lose a typed name.
  const [newName, setNewName] = useState('');
  const isFull = (bookmarks.read.data?.length ?? 0) >= MAX_BOOKMARKS_PER_DASHBOARD;

  function getAddHint(): string {
    if (isOffline) return t('bookmarks.offline');
    if (isFull)
      return getErrorMessage(new DomainError('tooManyBookmarks', { limit: MAX_BOOKMARKS_PER_DASHBOARD }));
    return describeView(bookmarks.currentView);
  }

  function stopRenaming() {
    setRenamedBookmark(null);
  }

  function close() {
    stopRenaming();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      icon={IconBookmark}
      title={t('bookmarks.title')}
      footer={
        renamedBookmark ? (
          <BookmarkNameForm
            key={renamedBookmark.key}
            autoFocus
            label={t('bookmarks.newName')}
            submitLabel={t('common:save')}
            initialName={renamedBookmark.name}
            onSubmit={(name) => bookmarks.rename(renamedBookmark, name).then(stopRenaming)}
          >
            <IconButton icon={IconX} label={t('common:cancel')} onPress={stopRenaming} />
          </BookmarkNameForm>
        ) : (
          <BookmarkNameForm
            label={t('bookmarks.add')}
            submitLabel={t('common:add')}
            initialName={newName}
            hint={getAddHint()}
            isDisabled={isOffline || isFull}
            onNameChange={setNewName}
            onSubmit={async (name) => {
              await bookmarks.addCurrentView(name);
              setNewName('');
            }}
          />
        )
      }
    >
      <ReadBoundary isCompact read={bookmarks.read}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              isCompact
              icon={IconBookmark}
              title={t('bookmarks.emptyTitle')}
              message={t('bookmarks.emptyMessage')}
            />
          ) : (
            <ListRows isFullBleed>
              {list.map((bookmark) => (
                <BookmarkRow
                  key={bookmark.key}
                  bookmark={bookmark}
                  isActive={bookmarks.isActive(bookmark)}
                  queries={view.getBookmarkQueries(bookmark)}
                  onApply={() => {
                    view.applyBookmark(bookmark);
                    close();
                  }}
                  onRename={() => {
                    setRenamedBookmark(bookmark);
                  }}
                  onDelete={() => {
                    if (bookmark.key === renamedBookmark?.key) stopRenaming();
                    bookmarks.deleteWithUndo(bookmark);
                  }}
                />
              ))}
            </ListRows>
          )
        }
      </ReadBoundary>
    </Sheet>
  );
}
