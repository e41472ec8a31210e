import type { CatalogResult } from '@core/api/portal';
import type { ParsedQueryRequest } from '@core/api/queries';
import { isPlainMeasure } from '@core/metrics/measures';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { listDimensionNames, type WidgetDefinition } from '@core/widgets/widgets';

import type { QueryContext } from '../query-context';

/** The names of the metrics and fields that the widget displays. */
function listShownNames(widget: WidgetDefinition): string[] {
  const measureNames = listWidgetMeasures(widget).flatMap(({ measure }) =>
    isPlainMeasure(measure) ? (measure.field ?? []) : measure.metric,
  );
  return [...measureNames, ...listDimensionNames(widget)];
}

export async function queryCatalog(
  { workspaceId }: ParsedQueryRequest<'catalog'>,
  context: QueryContext,
): Promise<CatalogResult> {
  const entries = (await context.authorizePortal(workspaceId)).map(async (dashboardId) => {
    const { dashboard, sources, readWidgetTitles } = await context.authorizeDashboard(dashboardId);
    const widgets = (await Promise.all(sources.map((source) => source.readWidgets()))).flat();
    const names = [...(await readWidgetTitles()), ...widgets.flatMap(listShownNames)];
    return { dashboard, names: [...new Set(names)].filter(Boolean) };
  });
  return { datasets: [], entries: await Promise.all(entries) };
}
