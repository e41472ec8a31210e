import { useNavigation } from '@react-navigation/native';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconLock from '@tabler/icons-react-native/IconLock';
import { useTranslation } from 'react-i18next';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/i18n/use-formatters';
import type { Dataset } from '@core/datasets/datasets';

export function DatasetRow({ dataset, nowMs }: { dataset: Dataset; nowMs: number }) {
  const { t } = useTranslation(['datasets', 'access', 'common']);
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const rowCountText = t('common:rowCount', { count: dataset.rowCount });
  const refreshText = t('refreshed', { time: formatRelativeTime(dataset.updatedAt, nowMs) });
  return (
    <ListRow
      leading={<AccentIcon icon={IconDatabase} accent="emerald" size="large" />}
      title={dataset.name}
      subtitle={`${rowCountText} · ${refreshText}`}
      trailing={dataset.rowRules && <Badge icon={IconLock} label={t('access:card.badge')} />}
      hasChevron
      onPress={() => navigation.navigate('Dataset', { datasetId: dataset.id })}
    />
  );
}
