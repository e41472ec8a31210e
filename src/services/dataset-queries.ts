import type { QueryKind, QueryOutcome, QueryRequest, QueryResults } from '@core/api/queries';
import { MAX_REQUESTS_PER_CALL } from '@core/common/limits';
import { DomainError, isErrorReason } from '@core/errors/domain-error';
import { type CrosstabResult, isCrosstabResult } from '@core/queries/crosstab';
import type { RowsResult } from '@core/queries/results';
import { hashKey } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import { callServer } from '@/lib/call-server';
import { useViewAsStore } from '@/stores/view-as-store';

/** About one frame, which also covers the components that a list mounts in its second layout pass. */
const BATCH_WINDOW_MS = 16;
/** A chunk is a few megabytes, which a slow connection does not deliver within the usual timeout. */
const ROW_CHUNK_TIMEOUT_MS = 60_000;

type QueryResult = QueryResults[QueryKind];

function toResultOrError(outcome: QueryOutcome): QueryResult | DomainError {
  if (!('error' in outcome)) return outcome;
  const { reason, parameters } = outcome.error;
  // A newer server may give a reason that this version of the app does not know.
  return isErrorReason(reason) ? new DomainError(reason, parameters) : new DomainError('serverFault');
}

const pendingDispatches: (() => void)[] = [];
let batchTimer: ReturnType<typeof setTimeout> | undefined;

/** Ends the batch window early, for a caller that has made all of its screen's requests. */
export function flushDatasetQueries(): void {
  clearTimeout(batchTimer);
  for (const dispatch of pendingDispatches.splice(0)) dispatch();
}

function scheduleBatch(dispatch: () => void): void {
  if (pendingDispatches.length === 0) batchTimer = setTimeout(flushDatasetQueries, BATCH_WINDOW_MS);
  pendingDispatches.push(dispatch);
}

const widgetCalls = new Set<Promise<unknown>>();

/** The answers in flight will ask for their forecasts too, and the server's reads are billed by the call. */
function scheduleAfterWidgets(dispatch: () => void): void {
  scheduleBatch(() =>
    // After the other batches of this window have left.
    queueMicrotask(() => {
      if (widgetCalls.size === 0) dispatch();
      else void Promise.allSettled(widgetCalls).then(() => scheduleBatch(dispatch));
    }),
  );
}

function createLoader(batchScheduleFn = scheduleBatch, calls?: Set<Promise<unknown>>) {
  const loader = new DataLoader<QueryRequest, QueryResult, string>(
    async (requests): Promise<(QueryResult | DomainError)[]> => {
      // The loader's cache only removes duplicates within one batch.
      loader.clearAll();
      const call = callServer('aggregate', { requests });
      calls?.add(call);
      const response = await call.finally(() => calls?.delete(call));
      if (!('results' in response)) throw new Error('aggregate answered a batch without "results"');
      return response.results.map(toResultOrError);
    },
    {
      maxBatchSize: MAX_REQUESTS_PER_CALL,
      batchScheduleFn,
      cacheKeyFn: (request) => hashKey([request]),
    },
  );
  return loader;
}

/** A batch returns when its slowest request does, so requests of different latency get separate loaders. */
const loaders = {
  definitions: createLoader(),
  queries: createLoader(scheduleBatch, widgetCalls),
  forecasts: createLoader(scheduleAfterWidgets),
  background: createLoader(),
};

function selectLoader(request: QueryRequest) {
  if (request.kind === 'definitions') return loaders.definitions;
  if ('includesForecast' in request && request.includesForecast) return loaders.forecasts;
  return ['findings', 'catalog'].includes(request.kind) ? loaders.background : loaders.queries;
}

function addViewedMember<Request extends QueryRequest>(request: Request): Request {
  const { viewedMember } = useViewAsStore.getState();
  return viewedMember ? { ...request, viewAs: viewedMember.userId } : request;
}

/** Requests that are made together are sent as one `aggregate` call, and succeed or fail one by one. */
export function queryDataset<Kind extends QueryKind>(
  request: QueryRequest<Kind>,
): Promise<QueryResults[Kind]> {
  return selectLoader(request).load(addViewedMember(request)) as Promise<QueryResults[Kind]>;
}

/** The request of a table widget, or for the rows of a widget or dataset. */
export type RowsRequest = QueryRequest<'widget' | 'rows'>;

/** As many rows from `rowOffset` as fit one answer. It is never batched, so that no tile waits for it. */
function fetchChunk(request: RowsRequest, rowOffset: number) {
  return callServer(
    'aggregate',
    { ...addViewedMember(request), rowOffset },
    { timeoutMs: ROW_CHUNK_TIMEOUT_MS },
  );
}

export async function fetchRowChunk(request: RowsRequest, rowOffset: number): Promise<RowsResult> {
  const result = await fetchChunk(request, rowOffset);
  if (!('table' in result && 'rowCount' in result)) {
    throw new Error(`aggregate answered a "${request.kind}" request with rowOffset without rows`);
  }
  return result;
}

export async function fetchCrosstabChunk(
  request: QueryRequest<'widget'>,
  rowOffset: number,
): Promise<CrosstabResult> {
  const result = await fetchChunk(request, rowOffset);
  if (!isCrosstabResult(result)) throw new Error('aggregate answered a crosstab request with another result');
  return result;
}
