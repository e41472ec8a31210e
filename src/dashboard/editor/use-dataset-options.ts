import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option-sheet';
import { useDatasets } from '@/hooks/use-datasets';

/** The workspace's datasets as choices by id. Undefined while they load. */
export function useDatasetOptions(): Option<string>[] | undefined {
  const { t } = useTranslation();
  return useDatasets().data?.map(({ id, name, rowCount }) => ({
    value: id,
    label: name,
    description: t('rowCount', { count: rowCount }),
  }));
}
