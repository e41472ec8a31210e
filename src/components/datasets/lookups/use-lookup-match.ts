import { type DatasetQueryState, useDatasetQuery } from '@/hooks/use-dataset-query';
import type { LookupResult } from '@core/api/fields';

import type { MatchFields } from './lookup-draft';

/** How the rows of one dataset match those of another. It is read again when either changes. */
export function useLookupMatch(
  datasetId: string,
  lookupDatasetId: string,
  fields: MatchFields,
): DatasetQueryState<LookupResult> {
  return useDatasetQuery<'lookup'>(
    { kind: 'lookup', datasetId, lookupDatasetId, ...fields },
    { datasetIds: [datasetId, lookupDatasetId] },
  );
}
