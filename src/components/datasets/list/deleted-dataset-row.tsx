import IconTrashX from '@tabler/icons-react-native/IconTrashX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRestoreDataset } from '@/hooks/use-restore-dataset';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { deleteArchivedDataset } from '@/services/datasets';
import type { Dataset } from '@core/datasets/datasets';

export function DeletedDatasetRow({ dataset, daysUntilPurge }: { dataset: Dataset; daysUntilPurge: number }) {
  const { id: datasetId, name } = dataset;
  const { t } = useTranslation(['datasets', 'loads']);
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useRestoreDataset(dataset);
  const purge = useWrite(() => deleteArchivedDataset({ datasetId }), {
    onSuccess: () => showToast(t('loads:purge.done', { name })),
  });

  const actions = (
    <>
      <Button
        label={t('deleted.restore')}
        accessibilityLabel={t('deleted.restoreNamed', { name })}
        variant="outline"
        size="small"
        isBusy={restore.isPending}
        isDisabled={isOffline}
        onPress={restore.mutate}
      />
      <IconButton
        icon={IconTrashX}
        label={t('loads:purge.actionNamed', { name })}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <>
      <ListRow
        title={name}
        subtitle={t('deleted.daysLeft', { count: daysUntilPurge })}
        iconActions={actions}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('loads:purge.title', { name })}
        message={t('loads:purge.message')}
        confirmLabel={t('loads:purge.confirm')}
        isBusy={purge.isPending}
        onConfirm={() => purge.mutate(undefined, { onSettled: () => setIsConfirming(false) })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
