import { useMemo, useState } from 'react';

import { usePrefetchedDatasetQueries } from '@/hooks/use-dataset-query';

import { AnalysisProvider } from '../analysis/analysis-provider';
import type { DashboardView } from '../view/use-dashboard-view';
import type { ViewReads } from '../view/use-view-reads';
import type { WidgetLayout } from '../widget-rows';
import { DataAge } from './data-age';
import { WidgetStack } from './widget-stack';

interface DashboardWidgetsProps extends Pick<ViewReads, 'reads' | 'answeredView'> {
  dashboardId: string;
  layout: WidgetLayout;
  view: DashboardView;
}

export function DashboardWidgets({ dashboardId, layout, view, reads, answeredView }: DashboardWidgetsProps) {
  // After a scroll, the period may be stepped at any tile. This prefetch waits until the current view is answered.
  const [hasScrolled, setHasScrolled] = useState(false);
  usePrefetchedDatasetQueries(
    useMemo(
      () => (hasScrolled && answeredView === view ? view.getAdjacentPeriodQueries(layout.rows.flat()) : []),
      [hasScrolled, answeredView, layout, view],
    ),
  );

  return (
    <AnalysisProvider dashboardId={dashboardId} onDrill={view.addDrill}>
      <WidgetStack
        layout={layout}
        view={view}
        answeredView={answeredView}
        header={<DataAge reads={reads} />}
        onScroll={(visibleWidgets) => {
          view.setVisibleWidgets(visibleWidgets);
          if (visibleWidgets.some((widget) => !layout.firstWidgets.includes(widget))) setHasScrolled(true);
        }}
      />
    </AnalysisProvider>
  );
}
