import type { QueryKind, QueryRequest, QueryResults } from '@core/api/queries';
import type { Dashboard } from '@core/dashboards/dashboards';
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
    versions: addLookupDatasets(datasetIds, sources).map((datasetId) =>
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
