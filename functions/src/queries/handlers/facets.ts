import type { FacetsResult, ValuesResult } from '@core/api/facets';
import type { ParsedQueryRequest } from '@core/api/queries';

import { answerFacetsRequest, answerValuesRequest } from '../../engine/facets/answer-requests';
import { runInTimeSlice } from '../../platform/time-slices';
import { authorizeSource } from '../authorize-source';
import type { QueryContext } from '../query-context';

export async function queryFacets(
  request: ParsedQueryRequest<'facets'>,
  context: QueryContext,
): Promise<FacetsResult> {
  return answerFacetsRequest(request, await authorizeSource(request.source, context), {
    scans: context.scans,
    runInTimeSlice,
  });
}

export async function queryValues(
  request: ParsedQueryRequest<'values'>,
  context: QueryContext,
): Promise<ValuesResult> {
  return answerValuesRequest(request, await authorizeSource(request.source, context), {
    scans: context.scans,
    runInTimeSlice,
  });
}
