import type { ParsedQueryRequest, QueryKind, QueryResults } from '@core/api/queries';

import { queryChange } from './handlers/change';
import { queryFormula } from './handlers/formula';
import { queryFacets, queryValues } from './handlers/facets';
import type { QueryContext } from './query-context';
import { queryProfile, queryRows, queryWidget } from './handlers/widget';

type QueryHandlers = {
  [Kind in QueryKind]: (
    request: ParsedQueryRequest<Kind>,
    context: QueryContext,
  ) => Promise<QueryResults[Kind]>;
};

const QUERY_HANDLERS: QueryHandlers = {
  widget: queryWidget,
  rows: queryRows,
  profile: queryProfile,
  change: queryChange,
  formula: queryFormula,
  facets: queryFacets,
  values: queryValues,
};

export function dispatchQuery<Kind extends QueryKind>(
  kind: Kind,
  request: ParsedQueryRequest<Kind>,
  context: QueryContext,
): Promise<QueryResults[Kind]> {
  return QUERY_HANDLERS[kind](request, context);
}
