import IconDots from '@tabler/icons-react-native/IconDots';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useIsOffline } from '@/hooks/use-is-offline';
import { iconSize } from '@/theme/tokens';
import type { Dataset } from '@core/datasets/datasets';

import { DeleteDatasetDialog } from './delete-dataset-dialog';
import { RenameDatasetSheet } from './rename-dataset-sheet';

export function DatasetMenu({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation(['datasets', 'common', 'shell']);
  const isOffline = useIsOffline();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <>
      <IconButton
        icon={IconDots}
        size={iconSize.navigation}
        label={t('common:moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        title={dataset.name}
        subtitle={isOffline ? t('shell:offline.changesNeedConnection') : undefined}
        actions={[
          {
            label: t('common:rename'),
            icon: IconPencil,
            isDisabled: isOffline,
            onPress: () => setOverlay('rename'),
          },
          {
            label: t('common:delete'),
            icon: IconTrash,
            isDestructive: true,
            isDisabled: isOffline,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <RenameDatasetSheet dataset={dataset} isOpen={overlay === 'rename'} onClose={closeOverlay} />
      {overlay === 'delete' && <DeleteDatasetDialog dataset={dataset} onClose={closeOverlay} />}
    </>
  );
}
