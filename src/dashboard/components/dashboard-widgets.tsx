import { useMemo } from 'react';

import type { StoredWidget } from '@core/widgets/stored-widgets';

import { type DatasetQuery, usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';
import { AnalysisProvider } from '../analysis/analysis-provider';
import { useDashboardView } from '../view/use-dashboard-view';

import { getDashboardQueries } from '../widget-query';
import { DataAge } from './data-age';
import { WidgetStack } from './widget-stack';

/** A component of its own, because the hook renders its caller a second time for new queries. */
function QueryPrefetcher({ queries }: { queries: DatasetQuery[] }) {
  usePrefetchedDatasetQueries(queries);
  return null;
}

/** Queries all widgets at once, so that the dashboard is one call and is cached whole for offline use. */
export function DashboardWidgets({ dashboardId, widgets }: { dashboardId: string; widgets: StoredWidget[] }) {
  const view = useDashboardView(dashboardId);
  const queries = useMemo(() => getDashboardQueries(widgets, view), [widgets, view]);
  return (
    <AnalysisProvider dashboardId={dashboardId} onDrill={view.addDrill}>
      <WidgetStack widgets={widgets} view={view} header={<DataAge queries={queries} />} />
      {/* Last, so that the call includes the request of a tile that the viewer has sorted. */}
      <QueryPrefetcher queries={queries} />
    </AnalysisProvider>
  );
}
