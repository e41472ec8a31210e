import type { QueryKind, QueryRequest, QueryResults } from '@core/api/queries';
import type { Dashboard } from '@core/dashboards/dashboards';
import { getFieldKey } from '@core/datasets/fields';
import { PERIOD_FIELD } from '@core/queries/period-filters';
import { max } from 'd3-array';

import type { QuerySources } from '@/contexts/query-sources-context';

function isAuthorizedThrough(request: QueryRequest, dashboard: Dashboard): boolean {
  if ('widgetId' in request) return dashboard.widgetIds.some((widgetId) => widgetId === request.widgetId);
  if (!('source' in request)) return false;
  const { source } = request;
  return 'dashboardId' in source ? source.dashboardId === dashboard.id : 'workspaceId' in source;
}

/** `datasetIds` with the datasets that they look up, directly or through others. */
function addLookupDatasets(datasetIds: readonly string[], { lookupDatasetIds }: QuerySources): string[] {
  const allIds = new Set(datasetIds);
  // A set's iteration also visits the entries that are added during it.
  allIds.forEach((id) => lookupDatasetIds.get(id)?.forEach((lookupId) => allIds.add(lookupId)));
  return [...allIds];
}

/** The datasets in which the request's metric filters pick their values. */
function listMetricDatasetIds(request: QueryRequest): string[] {
  const filters = 'filters' in request ? (request.filters ?? []) : [];
  const selections = 'selections' in request ? (request.selections ?? []) : [];
  return [...filters, ...selections].flatMap(({ condition }) => condition?.metric.datasetId ?? []);
}

/** A value that changes with the rows of `datasetIds` and with the dashboards that authorise `request`. */
export function getSourceRevision(
  request: QueryRequest,
  datasetIds: readonly string[],
  sources: QuerySources,
) {
  const dashboards = sources.publishedDashboards.filter((dashboard) =>
    isAuthorizedThrough(request, dashboard),
  );
  return {
    versions: addLookupDatasets([...datasetIds, ...listMetricDatasetIds(request)], sources).map((datasetId) =>
      sources.datasetVersions.get(datasetId),
    ),
    // Saving or publishing a dashboard raises the latest time, and unpublishing one lowers the count.
    savedAt: max(dashboards, ({ updatedAt }) => updatedAt),
    dashboardCount: dashboards.length,
  };
}

/** Whether `result` was computed from an earlier version of a dataset than the device knows of. */
export function isResultOutdated(
  result: QueryResults[QueryKind] | undefined,
  sources: QuerySources | undefined,
): boolean {
  if (!result || !sources) return false;
  const { datasetVersions } = sources;
  const stamps = 'datasets' in result ? result.datasets : [result];
  return stamps
    .flatMap(({ datasetId, datasetVersion, lookupVersions }) =>
      Object.entries({ [datasetId]: datasetVersion, ...lookupVersions }),
    )
    .some(([datasetId, version]) => version < (datasetVersions.get(datasetId) ?? 0));
}

/** The keys of the fields whose being open decides the answer to `request`. Null if every field may. */
function listDecidingFieldKeys(request: QueryRequest): string[] | null {
  if (request.kind !== 'widget' || request.comparison) return null;
  const filters = request.filters ?? [];
  // A pinned filter may apply to a field of another name, and a period or metric filter to the main date.
  if (filters.some(({ field, fieldIds, condition }) => fieldIds ?? condition ?? field === PERIOD_FIELD.name))
    return null;
  return [...filters.map(({ field }) => field), request.breakdownBy, request.rowSort?.field]
    .filter((name) => name !== undefined)
    .map(getFieldKey);
}

/** By dataset, the keys of the fields that the dashboards behind `request` open. Null while a list is missing. */
export function listViewerFields(
  request: QueryRequest,
  datasetIds: readonly string[],
  publishedDashboards: readonly Dashboard[],
): (string[] | null)[] {
  const dashboards = publishedDashboards.filter((dashboard) => isAuthorizedThrough(request, dashboard));
  return datasetIds.map((datasetId) => {
    const lists = dashboards
      .map(({ viewerFields }) => viewerFields[datasetId])
      .filter((list) => list !== undefined);
    return lists.length > 0 ? [...new Set(lists.flat().map(getFieldKey))].sort() : null;
  });
}

/** Those of `listViewerFields` on which the answer depends. */
export function listUsedViewerFields(
  request: QueryRequest,
  datasetIds: readonly string[],
  publishedDashboards: readonly Dashboard[],
) {
  const usedKeys = listDecidingFieldKeys(request);
  if (usedKeys?.length === 0) return [];
  return listViewerFields(request, datasetIds, publishedDashboards).map(
    (keys) => keys && keys.filter((key) => usedKeys?.includes(key) ?? true),
  );
}
