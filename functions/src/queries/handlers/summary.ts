import type { ParsedQueryRequest } from '@core/api/queries';
import type { SummaryResult } from '@core/queries/results';

import { executeQuery } from '../execute-query';
import type { QueryContext } from '../query-context';

export async function querySummary(
  request: ParsedQueryRequest<'query'>,
  context: QueryContext,
): Promise<SummaryResult> {
  const source = await context.authorizeDataset(request.datasetId);
  // The request's filters are a caller's, so one that cannot apply is named in `notApplied`.
  return executeQuery<'summary'>(
    { ...request, shape: 'summary', filters: [] },
    source,
    request.filters,
    context,
  );
}
