import {
  type ParsedQueryRequest,
  queryBatchSchema,
  type QueryKind,
  type QueryOutcome,
  queryRequestSchema,
  type QueryResults,
  viewAsSchema,
} from '@core/api/queries';
import { parseInput } from '@core/common/parse-input';
import type { CallableOptions } from 'firebase-functions/v2/https';

import { queryAlert } from '../alerts/measure-alert';
import { queryFindings } from '../findings/query-findings';
import { requireAccount } from '../platform/accounts';
import { type Caller, defineCallable } from '../platform/callable';
import { toDomainError } from '../platform/errors';
import { consumeInstanceRateLimit, type RateLimit } from '../platform/rate-limit';
import { createResponseSizeCheck } from '../platform/response-size';
import { answerOnCurrentDocuments, createDocumentReader, type DocumentReader } from './document-reader';
import { queryDatasets, queryRestrictions } from './handlers/access';
import { queryCatalog } from './handlers/catalog';
import { queryChange } from './handlers/change';
import { queryDefinitions } from './handlers/definitions';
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
  restrictions: queryRestrictions,
  datasets: queryDatasets,
  alert: queryAlert,
  findings: queryFindings,
  catalog: queryCatalog,
  definitions: queryDefinitions,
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
function omitNullProperties(input: unknown): unknown {
  if (typeof input !== 'object' || input === null) return input;
  if (Array.isArray(input)) return input.map(omitNullProperties);
  const output: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(input)) {
    if (value !== null && value !== undefined) output[key] = omitNullProperties(value);
  }
  return output;
}

/** Returns the call's context for a request's `viewAs`. */
type ContextResolver = (viewAs?: string) => QueryContext;

function createContextResolver(caller: Caller, readDocument: DocumentReader): ContextResolver {
  const contexts = new Map<string | undefined, QueryContext>();
  return (viewAs) => {
    const context =
      contexts.get(viewAs) ??
      (viewAs
        ? createQueryContext({ userId: viewAs }, { inspector: caller, readDocument })
        : createQueryContext(caller, { readDocument }));
    contexts.set(viewAs, context);
    return context;
  };
}

async function answerRequest(input: unknown, getContext: ContextResolver) {
  const request = parseInput(
    queryRequestSchema,
    typeof input === 'object' && input ? { kind: 'widget', ...(omitNullProperties(input) as object) } : input,
  );
  const { viewAs } = parseInput(viewAsSchema, input);
  return dispatchRequest(request.kind, request, getContext(viewAs ?? undefined));
}

function answerBatch(requests: unknown[], getContext: ContextResolver): Promise<QueryOutcome[]> {
  const checkResponseSize = createResponseSizeCheck();
  return Promise.all(
    requests.map(async (request) => {
      try {
        const result = await answerRequest(request, getContext);
        if ('table' in result) checkResponseSize(result.table.rows);
        if ('rows' in result) checkResponseSize(result.rows);
        if ('points' in result) checkResponseSize(result.points);
        if ('subtotals' in result) checkResponseSize(result.subtotals ?? []);
        return result;
      } catch (error) {
        return { error: toDomainError(error).serialize() };
      }
    }),
  );
}

function isWidgetRequest(input: unknown): boolean {
  return typeof input === 'object' && input !== null && (!('kind' in input) || input.kind === 'widget');
}

/** Only widgets start before their documents are confirmed. Other kinds may take seconds, too long to risk twice. */
function answerCall<Result>(
  caller: Caller,
  requests: unknown[],
  answer: (getContext: ContextResolver) => Promise<Result>,
): Promise<Result> {
  const answerWith = (readDocument: DocumentReader) => answer(createContextResolver(caller, readDocument));
  return requests.every(isWidgetRequest)
    ? answerOnCurrentDocuments(answerWith)
    : answerWith(createDocumentReader());
}

/** One function answers every query, so that all of them share an instance's column cache. */
export function createQueryFunctions(options: CallableOptions = AGGREGATE_OPTIONS) {
  const aggregate = defineCallable(
    'aggregate',
    async (input, caller) => {
      consumeInstanceRateLimit(QUERY_LIMIT, caller.userId);
      if (!('requests' in input))
        return answerCall(caller, [input], (getContext) => answerRequest(input, getContext));
      const { requests } = parseInput(queryBatchSchema, input);
      const results = await answerCall(caller, requests, (getContext) => answerBatch(requests, getContext));
      if (results.some((result) => 'error' in result && result.error.reason === 'notMember'))
        await requireAccount(caller.userId);
      return { results };
    },
    options,
  );
  return { aggregate };
}
