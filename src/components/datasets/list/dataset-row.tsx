import { useNavigation } from '@react-navigation/native';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import { useTranslation } from 'react-i18next';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRestoreDataset } from '@/hooks/use-restore-dataset';
import { useFormatters } from '@/i18n/use-formatters';
import type { Dataset } from '@core/datasets/datasets';

export function DatasetRow({ dataset, nowMs }: { dataset: Dataset; nowMs: number }) {
  const { t } = useTranslation(['datasets', 'common']);
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const rowCountText = t('common:rowCount', { count: dataset.rowCount });
  const refreshText = t('refreshed', { time: formatRelativeTime(dataset.updatedAt, nowMs) });
  return (
    <ListRow
      leading={<AccentIcon icon={IconDatabase} accent="emerald" size="large" />}
      title={dataset.name}
      subtitle={`${rowCountText} · ${refreshText}`}
      hasChevron
      onPress={() => navigation.navigate('Dataset', { datasetId: dataset.id })}
    />
  );
}

export function DeletedDatasetRow({ dataset, daysUntilPurge }: { dataset: Dataset; daysUntilPurge: number }) {
  const { t } = useTranslation('datasets');
  const isOffline = useIsOffline();
  const restore = useRestoreDataset(dataset);
  return (
    <ListRow
      title={dataset.name}
      subtitle={t('deleted.daysLeft', { count: daysUntilPurge })}
      action={
        <Button
          label={t('deleted.restore')}
          accessibilityLabel={t('deleted.restoreNamed', { name: dataset.name })}
          variant="outline"
          size="small"
          isBusy={restore.isPending}
          isDisabled={isOffline}
          onPress={restore.mutate}
        />
      }
    />
  );
}
