import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';
import { restoreDataset } from '@/services/datasets';
import type { Dataset } from '@core/datasets/datasets';

import { useWrite } from './use-write';

export function useRestoreDataset({ id, name }: Dataset) {
  const { t } = useTranslation('datasets');
  return useWrite(() => restoreDataset({ datasetId: id }), {
    onSuccess: () => showToast(t('deleted.restored', { name })),
  });
}
