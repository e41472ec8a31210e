import IconBookmark from '@tabler/icons-react-native/IconBookmark';
import IconBookmarkFilled from '@tabler/icons-react-native/IconBookmarkFilled';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import type { Bookmark } from '@/schemas/bookmarks';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { DatasetQuery } from '@/hooks/use-dataset-query';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useIsViewAvailable } from '@/hooks/use-offline-availability';
import { iconSize } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { useViewDescription } from './use-view-description';

interface BookmarkRowProps {
  bookmark: Bookmark;
  isActive: boolean;
  /** The queries that applying the bookmark leads to. */
  queries: DatasetQuery[];
  onApply: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function BookmarkRow({ bookmark, isActive, queries, onApply, onRename, onDelete }: BookmarkRowProps) {
  const { t } = useTranslation('filters');
  const { colors } = useTheme();
  const describeView = useViewDescription();
  const isAvailable = useIsViewAvailable(queries);
  const actionProps = { color: colors.mutedText, isDisabled: useIsOffline() };
  const { name } = bookmark;

  return (
    <ListRow
      title={name}
      subtitle={isAvailable ? describeView(bookmark) : t('bookmarks.unavailableOffline')}
      icon={isActive ? undefined : IconBookmark}
      leading={isActive && <IconBookmarkFilled size={iconSize.list} color={colors.brandText} />}
      isSelected={isActive}
      isDisabled={!isAvailable}
      onPress={onApply}
      iconActions={
        <>
          <IconButton
            icon={IconPencil}
            label={t('bookmarks.rename', { name })}
            onPress={onRename}
            {...actionProps}
          />
          <IconButton
            icon={IconTrash}
            label={t('bookmarks.delete', { name })}
            onPress={onDelete}
            {...actionProps}
          />
        </>
      }
    />
  );
}
