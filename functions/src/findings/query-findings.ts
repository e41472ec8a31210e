import type { FindingsRequest, FindingsResult } from '@core/api/portal';
import { type Finding, MAX_SHOWN_FINDINGS, rankFindings } from '@core/findings/findings';
import type { PortalChoices } from '@core/portal/portal-choices';
import { groups } from 'd3-array';
import pMap from 'p-map';

import type { QueryContext } from '../queries/query-context';
import { checkMetric } from './check-metric';
import { findCause } from './find-cause';
import { mergeFindings } from './merge-findings';
import { createMetricQueries } from './metric-queries';
import { checkLoads } from './overdue-loads';
import { skipIfBroken } from './skip-if-broken';
import { type AuthorizedDashboard, listWatchedMetrics } from './watched-metrics';

const MAX_CHECKED_METRICS = 100;
/** A cause scans every open field, so only the leading findings get one. */
const MAX_EXPLAINED_FINDINGS = 12;
const MAX_RETURNED_FINDINGS = 2 * MAX_SHOWN_FINDINGS;
/** Few, so that the instance's other calls, such as those of the portal's cards, do not queue behind them. */
const QUERY_CONCURRENCY = 2;

function isDismissed({ dismissalKeys }: Finding, { dismissedKeys }: PortalChoices): boolean {
  return dismissalKeys.some((key) => dismissedKeys.includes(key));
}

/** The findings about the metrics of `dashboards`, the most important first. */
export async function checkMetrics(
  dashboards: AuthorizedDashboard[],
  request: PortalChoices & Pick<FindingsRequest, 'filters'>,
  context: QueryContext,
) {
  const metrics = (await listWatchedMetrics(dashboards, request)).slice(0, MAX_CHECKED_METRICS);
  const outcomes = await pMap(
    metrics,
    async (metric) => {
      const queries = createMetricQueries(metric, request.filters, context);
      return (await skipIfBroken(checkMetric(queries)))?.map((finding) => ({ ...finding, queries }));
    },
    { concurrency: QUERY_CONCURRENCY },
  );
  const findingLists = outcomes.filter((outcome) => outcome !== undefined);
  const candidates = findingLists.flat().filter((finding) => !isDismissed(finding, request));
  const findings = await pMap(
    rankFindings(candidates, request.favoriteIds),
    async ({ queries, ...finding }, index) => ({
      ...finding,
      cause: index < MAX_EXPLAINED_FINDINGS ? await skipIfBroken(findCause(queries, finding)) : null,
    }),
    { concurrency: QUERY_CONCURRENCY },
  );
  return { metricCount: findingLists.length, findings: mergeFindings(findings) };
}

function listDatasets(dashboards: AuthorizedDashboard[]) {
  const uses = dashboards.flatMap(({ dashboard, sources }) =>
    sources.map((source) => ({ source, dashboard })),
  );
  return groups(uses, ({ source }) => source.stamp.datasetId).map(([, ofDataset]) => ({
    source: ofDataset[0]!.source,
    dashboards: ofDataset.map(({ dashboard }) => dashboard),
  }));
}

/** The findings of the member of `context`, who need not be signed in. They say only what that member could query. */
export async function queryFindings(
  request: FindingsRequest,
  context: QueryContext,
): Promise<FindingsResult> {
  const { workspaceId, favoriteIds, onlyFavorites } = request;
  const dashboardIds = await context.authorizePortal(workspaceId);
  const dashboards = await Promise.all(
    dashboardIds.filter((id) => !onlyFavorites || favoriteIds.includes(id)).map(context.authorizeDashboard),
  );
  const datasets = listDatasets(dashboards);
  const [{ metricCount, findings }, loadFindings] = await Promise.all([
    checkMetrics(dashboards, request, context),
    Promise.all(datasets.map((dataset) => skipIfBroken(checkLoads(dataset.source, dataset.dashboards)))),
  ]);
  const overdueFindings = loadFindings
    .filter((finding) => finding !== null)
    .filter((finding) => !isDismissed(finding, request));
  return {
    datasets: datasets.map(({ source }) => source.stamp),
    metricCount,
    findings: rankFindings([...findings, ...overdueFindings], favoriteIds).slice(0, MAX_RETURNED_FINDINGS),
  };
}
