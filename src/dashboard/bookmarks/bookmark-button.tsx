import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconBookmarkFilled from '@tabler/icons-react-native/IconBookmarkFilled';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useTheme } from '@/theme/use-theme';
import type { DashboardView } from '../view/use-dashboard-view';
import { useBookmarks } from './use-bookmarks';

import { BookmarkSheet } from './bookmark-sheet';

/** Opens the bookmark panel. The icon is filled while the view equals a bookmark. */
export function BookmarkButton({ dashboardId, view }: { dashboardId: string; view: DashboardView }) {
  const { t } = useTranslation('filters');
  const { colors } = useTheme();
  const bookmarks = useBookmarks(dashboardId);
  const [isOpen, setIsOpen] = useState(false);
  const hasActive = bookmarks.read.data?.some(bookmarks.isActive) ?? false;

  return (
    <>
      <IconButton
        variant="outline"
        icon={hasActive ? IconBookmarkFilled : IconBookmark}
        color={hasActive ? colors.brandText : undefined}
        label={t('bookmarks.title')}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <BookmarkSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        bookmarks={bookmarks}
        view={view}
      />
    </>
  );
}
