import { skipToken, useQuery } from '@tanstack/react-query';

import type { Dataset } from '@core/datasets/datasets';

import { queryDataset } from '@/services/dataset-queries';

import { proposeBudgetPeriod } from './budget-proposal';

export function useBudgetPeriod(actuals: Dataset | undefined, metric: string | undefined) {
  return useQuery({
    queryKey: ['budget-period', actuals?.id, metric],
    queryFn:
      actuals && metric ? () => proposeBudgetPeriod(actuals.id, metric, queryDataset<'query'>) : skipToken,
    gcTime: 0,
    retry: false,
  });
}
