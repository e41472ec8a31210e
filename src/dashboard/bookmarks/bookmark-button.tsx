import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconBookmarkFilled from '@tabler/icons-react-native/IconBookmarkFilled';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { DashboardContent } from '@/hooks/use-dashboard';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useTheme } from '@/theme/use-theme';
import type { DashboardView } from '../view/use-dashboard-view';
import { useBookmarks } from './use-bookmarks';

import { BookmarkSheet } from './bookmark-sheet';

/** Opens the bookmark panel. The icon is filled while the view equals a bookmark. */
export function BookmarkButton({ content, view }: { content: DashboardContent; view: DashboardView }) {
  const { t } = useTranslation('filters');
  const { colors } = useTheme();
  const { subject: wasOpened = false, open, control } = useSheetState<boolean>();
  const bookmarks = useBookmarks(content, view, wasOpened);
  const hasActive = bookmarks.read.data?.some(bookmarks.isActive) ?? false;

  return (
    <>
      <IconButton
        variant="outline"
        icon={hasActive ? IconBookmarkFilled : IconBookmark}
        color={hasActive ? colors.brandText : undefined}
        label={t('bookmarks.title')}
        onPress={() => open(true)}
      />
      {wasOpened && <BookmarkSheet {...control} bookmarks={bookmarks} view={view} />}
    </>
  );
}
