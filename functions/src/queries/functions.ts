import {
  type ParsedQueryRequest,
  queryBatchSchema,
  type QueryKind,
  type QueryOutcome,
  queryRequestSchema,
  type QueryResults,
} from '@core/api/queries';
import { parseInput } from '@core/common/parse-input';
import type { CallableOptions } from 'firebase-functions/v2/https';

import { requireAccount } from '../platform/accounts';
import { defineCallable } from '../platform/callable';
import { toDomainError } from '../platform/errors';
import { consumeInstanceRateLimit, type RateLimit } from '../platform/rate-limit';
import { createResponseSizeCheck } from '../platform/response-size';
import { queryChange } from './handlers/change';
import { queryFacets, queryValues } from './handlers/facets';
import { queryFormula } from './handlers/formula';
import { queryLookup } from './handlers/lookup';
import { queryProfile } from './handlers/profile';
import { queryRenames } from './handlers/renames';
import { queryRows } from './handlers/rows';
import { querySummary } from './handlers/summary';
import { queryWidget } from './handlers/widget';
import { createQueryContext, type QueryContext } from './query-context';

/** Scans hold the instance's one thread, so more calls than this would queue rather than overlap. */
export const AGGREGATE_OPTIONS = { memory: '1GiB', cpu: 1, concurrency: 8 } as const;
const QUERY_LIMIT: RateLimit = { name: 'aggregate', maxCount: 10_000, windowMinutes: 10 };

const HANDLERS: {
  [Kind in QueryKind]: (
    request: ParsedQueryRequest<Kind>,
    context: QueryContext,
  ) => Promise<QueryResults[Kind]>;
} = {
  widget: queryWidget,
  query: querySummary,
  rows: queryRows,
  profile: queryProfile,
  change: queryChange,
  formula: queryFormula,
  facets: queryFacets,
  values: queryValues,
  renames: queryRenames,
  lookup: queryLookup,
};

/** Generic, so that the compiler can match the request with its handler. */
function dispatchRequest<Kind extends QueryKind>(
  kind: Kind,
  request: ParsedQueryRequest<Kind>,
  context: QueryContext,
) {
  return HANDLERS[kind](request, context);
}

/** The Firebase SDK sends an undefined property as null. Nulls in arrays are values, and stay. */
function omitNullProperties(input: object): object {
  return JSON.parse(JSON.stringify(input, (_key, value: unknown) => value ?? undefined)) as object;
}

async function answerRequest(input: unknown, context: QueryContext) {
  const request = parseInput(
    queryRequestSchema,
    typeof input === 'object' && input ? { kind: 'widget', ...omitNullProperties(input) } : input,
  );
  return dispatchRequest(request.kind, request, context);
}

function answerBatch(requests: unknown[], context: QueryContext): Promise<QueryOutcome[]> {
  const checkResponseSize = createResponseSizeCheck();
  return Promise.all(
    requests.map(async (request) => {
      try {
        const result = await answerRequest(request, context);
        if ('table' in result) checkResponseSize(result.table.rows);
        if ('rows' in result)
          checkResponseSize([...result.rows, ...(result.subtotals ?? [])].map(({ labels }) => labels));
        return result;
      } catch (error) {
        return { error: toDomainError(error).serialize() };
      }
    }),
  );
}

/** One function answers every query, so that all of them share an instance's column cache. */
export function createQueryFunctions(options: CallableOptions = AGGREGATE_OPTIONS) {
  const aggregate = defineCallable(
    'aggregate',
    async (input, { userId }) => {
      consumeInstanceRateLimit(QUERY_LIMIT, userId);
      const context = createQueryContext(userId);
      if (!('requests' in input)) return answerRequest(input, context);
      const { requests } = parseInput(queryBatchSchema, input);
      const results = await answerBatch(requests, context);
      if (results.some((result) => 'error' in result && result.error.reason === 'notMember'))
        await requireAccount(userId);
      return { results };
    },
    options,
  );
  return { aggregate };
}
