import type { Dashboard } from '@core/dashboards/dashboards';
import type { Filter } from '@core/queries/filters';
import { isSupported } from '@core/widgets/stored-widgets';
import { hasQuery } from '@core/widgets/widgets';

import type { DatasetQuery } from '@/hooks/use-dataset-query';
import { listDefaultFilters } from '@core/dashboards/default-filters';
import { getWidgetDatasetQuery } from '../widget-query';

/**
 * The query behind a card's thumbnail: the lead widget in the default view, under `globalFilters`. That widget's
 * tile shares it. Null if that needs no data.
 */
export function getCardQuery(dashboard: Dashboard, globalFilters: Filter[]): DatasetQuery<'widget'> | null {
  const { leadWidget, leadWidgetId, widgetIds } = dashboard;
  const id = leadWidgetId ?? widgetIds[0];
  if (!id || !leadWidget || !isSupported(leadWidget)) return null;
  if (!hasQuery(leadWidget) || !leadWidget.datasetId) return null;
  return getWidgetDatasetQuery({ ...leadWidget, id }, [
    ...globalFilters,
    ...listDefaultFilters(dashboard, globalFilters),
  ]);
}
