import type { ProfileResult } from '@core/queries/results';

import { type DatasetQueryState, useDatasetQuery } from './use-dataset-query';

/** A summary of each field of a dataset, calculated ones included. Pass null to skip the query. */
export function useDatasetProfile(datasetId: string | null): DatasetQueryState<ProfileResult> {
  return useDatasetQuery<'profile'>(
    { kind: 'profile', datasetId: datasetId ?? '' },
    { datasetIds: datasetId ? [datasetId] : [], isEnabled: datasetId !== null },
  );
}
