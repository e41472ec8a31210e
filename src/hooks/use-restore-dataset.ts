import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';
import { callServer } from '@/lib/call-server';
import type { Dataset } from '@core/datasets/datasets';

import { useWrite } from './use-write';

export function useRestoreDataset({ id, name }: Dataset) {
  const { t } = useTranslation('datasets');
  return useWrite(() => callServer('restoreDataset', { datasetId: id }), {
    onSuccess: () => showToast(t('deleted.restored', { name })),
  });
}
