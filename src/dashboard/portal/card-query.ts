import type { Dashboard } from '@core/dashboards/dashboards';
import type { Filter } from '@core/queries/filters';
import { isSupported } from '@core/widgets/stored-widgets';
import { hasQuery } from '@core/widgets/widgets';

import { getWidgetDatasetQuery } from '../widget-query';
import type { DatasetQuery } from '@/hooks/use-dataset-query';

/** The query behind a card's thumbnail, shared with the dashboard's first tile. Null if that needs no data. */
export function getCardQuery(
  { leadWidget, widgetIds }: Dashboard,
  filters: Filter[],
): DatasetQuery<'widget'> | null {
  const [id] = widgetIds;
  if (!id || !leadWidget || !isSupported(leadWidget)) return null;
  if (!hasQuery(leadWidget) || !leadWidget.datasetId) return null;
  return getWidgetDatasetQuery({ ...leadWidget, id }, filters);
}
