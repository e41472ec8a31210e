import type { WidgetType } from '@core/widgets/widgets';

import { BAR_MODULE } from './bar/bar-module';
import { IMAGE_MODULE } from './image/image-module';
import { KPI_MODULE } from './kpi/kpi-module';
import { LINE_MODULE } from './line/line-module';
import { PIVOT_MODULE } from './pivot/pivot-module';
import { SUMMARY_MODULE } from './summary/summary-module';
import { TABLE_MODULE } from './table/table-module';
import type { QueryWidgetModule, WidgetModule } from './widget-module';

/** Names and descriptions are under `types` in the `charts` namespace. */
export const WIDGET_MODULES: Record<WidgetType, WidgetModule> = {
  line: LINE_MODULE,
  bar: BAR_MODULE,
  kpi: KPI_MODULE,
  summary: SUMMARY_MODULE,
  pivot: PIVOT_MODULE,
  table: TABLE_MODULE,
  image: IMAGE_MODULE,
};

/** For code that only a widget with a query reaches, such as whatever handles a result. */
export function getQueryModule({ type }: { type: WidgetType }): QueryWidgetModule {
  const widgetModule = WIDGET_MODULES[type];
  if (widgetModule.kind !== 'query') throw new Error(`Widget type "${type}" has no query`);
  return widgetModule;
}
