import type { ParsedQueryRequest, QueryKind, QueryResults } from '@core/api/queries';

import { queryChange } from '../analysis/change-query';
import { queryFormula } from '../analysis/formula-query';
import { queryFacets, queryValues } from '../facets/facet-queries';
import type { QueryContext } from './query-context';
import { queryProfile, queryRows, queryWidget } from './widget-queries';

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
