import type { QueryKind, QueryRequest, QueryResults } from '@core/api/queries';
import type { Dashboard } from '@core/dashboards/dashboards';
import { DomainError } from '@core/errors/domain-error';
import type { Calendar } from '@core/time/calendar';
import { getDefinitionHash, type WidgetDefinition } from '@core/widgets/widgets';
import { hasPermission } from '@core/workspaces/permissions';
import { hashKey } from '@tanstack/react-query';
import { use, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';

import { useCacheScope } from '@/contexts/cache-scope-context';
import { type QuerySources, QuerySourcesContext } from '@/contexts/query-sources-context';
import { useWorkspace } from '@/contexts/workspace-context';
import { restoreEntry } from '@/lib/cache/entries';
import { flushDatasetQueries, queryDataset } from '@/services/dataset-queries';

import {
  getSourceRevision,
  isResultOutdated,
  listUsedViewerFields,
  listViewerFields,
} from './query-freshness';
import {
  type CachedRead,
  type CachedReadState,
  isReadFresh,
  prefetchReads,
  useCachedRead,
  useCachedReads,
  usePrefetchedReads,
} from './use-cached-read';

interface DatasetQueryOptions {
  /** The request is repeated when one of these datasets changes. */
  datasetIds: readonly string[];
  /** The stored widget's definition as the device knows it. An answer for another definition is rejected. */
  definition?: WidgetDefinition;
  isEnabled?: boolean;
}

export interface DatasetQuery<Kind extends QueryKind = QueryKind> extends DatasetQueryOptions {
  request: QueryRequest<Kind>;
}

export interface DatasetQueryState<Result> extends CachedReadState<Result> {
  /** `data` answers the previous filters, grain or page, and is shown until the new answer arrives. */
  isStale: boolean;
  /** An earlier answer may stay on screen only while this is unchanged. */
  subject: string;
}

/** Every kind of result names the dataset versions that it answers. */
const stampedResultSchema = z.union([
  z.looseObject({ datasetVersion: z.number() }),
  z.looseObject({ datasets: z.array(z.unknown()) }),
]);
const storedResultSchema = z.custom((value) => stampedResultSchema.safeParse(value).success);

// Hashing on every render of every widget would be measurable on a phone.
const definitionHashes = new WeakMap<WidgetDefinition, string>();

function getExpectedHash({ definition }: DatasetQueryOptions): string | null {
  if (!definition) return null;
  const definitionHash = definitionHashes.get(definition) ?? getDefinitionHash(definition);
  definitionHashes.set(definition, definitionHash);
  return definitionHash;
}

interface Reader {
  sources: QuerySources | undefined;
  calendar: Calendar;
  /** They open fields to a viewer. Null for other roles, and undefined until they are known. */
  viewerDashboards: readonly Dashboard[] | null | undefined;
}

function useReader(): Reader {
  const { calendar, role } = useWorkspace();
  const sources = use(QuerySourcesContext);
  const viewerDashboards = hasPermission(role, 'build') ? null : sources?.publishedDashboards;
  return useMemo(() => ({ sources, calendar, viewerDashboards }), [sources, calendar, viewerDashboards]);
}

/**
 * Neither dataset versions nor today's date are in the key, so an entry still opens offline after both moved on.
 * The open fields that a viewer's answer uses are, so closing one puts the answer out of reach.
 */
function getCacheKey(query: DatasetQuery, viewerDashboards: Reader['viewerDashboards']): unknown[] {
  const { request, datasetIds } = query;
  const openFields = viewerDashboards ? listUsedViewerFields(request, datasetIds, viewerDashboards) : [];
  return ['aggregate', request, datasetIds, getExpectedHash(query), openFields];
}

function toCachedRead<Kind extends QueryKind>(
  query: DatasetQuery<Kind>,
  reader: Reader,
): CachedRead<QueryResults[Kind]> {
  const { sources, calendar, viewerDashboards } = reader;
  const expectedHash = getExpectedHash(query);
  return {
    key: getCacheKey(query, viewerDashboards),
    revision: [sources && getSourceRevision(query.request, query.datasetIds, sources), calendar],
    // A viewer's key is not known before the dashboards are.
    isEnabled: viewerDashboards !== undefined && query.isEnabled,
    isPaused: sources === undefined,
    schema: storedResultSchema as z.ZodType<QueryResults[Kind]>,
    read: async () => {
      const result = await queryDataset(query.request);
      if (expectedHash && 'definitionHash' in result && result.definitionHash !== expectedHash) {
        throw new DomainError('definitionMismatch');
      }
      return result;
    },
  };
}

function useCachedReadList<Kind extends QueryKind>(queries: DatasetQuery<Kind>[]) {
  const reader = useReader();
  return useMemo(() => queries.map((query) => toCachedRead(query, reader)), [queries, reader]);
}

/** Several queries in one call. A `useDatasetQuery` with an equal query shares its request and its answer. */
export function useDatasetQueries<Kind extends QueryKind>(
  queries: DatasetQuery<Kind>[],
): CachedReadState<QueryResults[Kind]>[] {
  const sources = use(QuerySourcesContext);
  const reads = useCachedReads(useCachedReadList(queries));
  return reads.map((read) => ({ ...read, isOutdated: isResultOutdated(read.data, sources) }));
}

/** Sends `queries` at once, in one call with those that the caller and its children have just started. */
export function usePrefetchedDatasetQueries(queries: DatasetQuery[]): void {
  usePrefetchedReads(useCachedReadList(queries));
  useEffect(() => queueMicrotask(flushDatasetQueries), [queries]);
}

/** Its functions keep their identity when rows are loaded. */
export function useQueryPrefetcher() {
  const scope = useCacheScope();
  const reader = useReader();
  const readerRef = useRef(reader);
  useLayoutEffect(() => {
    readerRef.current = reader;
  }, [reader]);
  return useMemo(() => {
    const toRead = (query: DatasetQuery) => toCachedRead(query, readerRef.current);
    return {
      /** Sends `queries` at once and in one call. */
      prefetchQueries: (queries: DatasetQuery[]) => {
        prefetchReads(queries.map(toRead), scope);
        flushDatasetQueries();
      },
      isQueryFresh: (query: DatasetQuery) => isReadFresh(toRead(query), scope),
    };
  }, [scope]);
}

/** Runs a request of the `aggregate` function, with the device cache behind it, and keeps the result current. */
export function useDatasetQuery<Kind extends QueryKind>(
  request: QueryRequest<Kind>,
  options: DatasetQueryOptions,
): DatasetQueryState<QueryResults[Kind]> {
  const reader = useReader();
  const read = useCachedRead(toCachedRead<Kind>({ ...options, request }, reader));

  // A result can stand in only for a request of the same subject; another widget's has another shape.
  const target = 'widgetId' in request ? request.widgetId : undefined;
  const subject = JSON.stringify([
    useCacheScope(),
    request.kind,
    target,
    options.datasetIds,
    getExpectedHash(options),
    reader.viewerDashboards && listViewerFields(request, options.datasetIds, reader.viewerDashboards),
  ]);
  const [previous, setPrevious] = useState({ subject, data: read.data, fetchedAt: read.fetchedAt });
  const isLoading = read.status === 'loading';
  if (
    !isLoading &&
    (previous.data !== read.data || previous.fetchedAt !== read.fetchedAt || previous.subject !== subject)
  ) {
    setPrevious({ subject, data: read.data, fetchedAt: read.fetchedAt });
  }

  const isStale = isLoading && previous.subject === subject && previous.data !== undefined;
  const { data, fetchedAt } = isStale ? previous : read;
  return { ...read, data, fetchedAt, isStale, subject, isOutdated: isResultOutdated(data, reader.sources) };
}

/** Returns a function that tells whether the device can answer a query without the server. */
export function useHasCachedResult(): (query: DatasetQuery) => Promise<boolean> {
  const scope = useCacheScope();
  const { viewerDashboards } = useReader();
  return useCallback(
    async (query) => {
      const address = { scope, key: hashKey(getCacheKey(query, viewerDashboards)) };
      return (await restoreEntry(address, storedResultSchema)) !== null;
    },
    [scope, viewerDashboards],
  );
}
