import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type Dataset, getMainDateField } from '@core/datasets/datasets';
import { listMetrics } from '@core/metrics/dataset-metrics';

import { queryDataset } from '@/services/dataset-queries';

import { analyzeDataset } from './dashboard-proposal';

/** Always asks the server, since the device's copy of a profile may predate the dataset's rows. */
export function useDatasetAnalysis(dataset: Dataset | undefined) {
  const { t } = useTranslation('proposals');

  async function fetchAnalysis(subject: Dataset) {
    const profile = await queryDataset<'profile'>({ kind: 'profile', datasetId: subject.id });
    return analyzeDataset(
      { ...profile, metrics: listMetrics(subject), mainDateName: getMainDateField(subject)?.name },
      t,
      queryDataset<'query'>,
    );
  }

  return useQuery({
    queryKey: ['dataset-analysis', dataset?.id],
    queryFn: dataset ? () => fetchAnalysis(dataset) : skipToken,
    gcTime: 0,
    retry: false,
  });
}
