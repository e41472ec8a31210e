import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useDatasets } from '@/hooks/use-datasets';
import { useRestoreDataset } from '@/hooks/use-restore-dataset';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { archiveDataset, getDatasetUsage } from '@/services/datasets';
import { ARCHIVE_RETENTION_DAYS } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';
import { listDependentDatasets } from '@core/datasets/field-dependencies';

export function DeleteDatasetDialog({ dataset, onClose }: { dataset: Dataset; onClose: () => void }) {
  const { id: datasetId, name } = dataset;
  const { t } = useTranslation(['datasets', 'fields', 'common']);
  const navigation = useNavigation();
  const restore = useRestoreDataset(dataset);
  const dependentNames = listDependentDatasets(useDatasets().data ?? [], datasetId).map(
    (other) => other.name,
  );
  const usage = useQuery({
    queryKey: ['dataset-usage', datasetId],
    queryFn: () => getDatasetUsage({ datasetId }),
    gcTime: 0,
  });
  const archive = useWrite(() => archiveDataset({ datasetId }), {
    onSuccess: () => {
      navigation.dispatch(StackActions.popTo('Datasets'));
      showToast(t('delete.done', { name }), { action: { label: t('common:undo'), onPress: restore.mutate } });
    },
  });

  function describeUsage(): string {
    if (usage.isPending) return t('delete.checkingUsage');
    if (!usage.data) return t('delete.usageUnknown');
    return usage.data.widgetCount === 0
      ? t('delete.unused')
      : t('delete.usage', { count: usage.data.widgetCount });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('delete.title', { name })}
      message={t('delete.message', { days: ARCHIVE_RETENTION_DAYS })}
      confirmLabel={t('common:delete')}
      isBusy={archive.isPending}
      isConfirmDisabled={usage.isPending}
      onConfirm={() => archive.mutate(undefined, { onSettled: onClose })}
      onCancel={onClose}
    >
      <Notice
        tone={usage.isPending || usage.data?.widgetCount === 0 ? 'neutral' : 'warning'}
        message={describeUsage()}
      />
      {dependentNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('fields:lookups.dependents', { names: dependentNames.join(', ') })}
        />
      )}
    </ConfirmDialog>
  );
}
