import type { LookupResult } from '@core/api/fields';
import type { ParsedQueryRequest } from '@core/api/queries';

import { findLookupMatch } from '../../datasets/lookups/lookup-match';
import type { QueryContext } from '../query-context';

export async function queryLookup(
  request: ParsedQueryRequest<'lookup'>,
  context: QueryContext,
): Promise<LookupResult> {
  const [own, other] = await Promise.all([
    context.authorizeDataset(request.datasetId),
    context.authorizeDataset(request.lookupDatasetId),
  ]);
  return { datasets: [own.stamp, other.stamp], match: await findLookupMatch(own, other, request) };
}
