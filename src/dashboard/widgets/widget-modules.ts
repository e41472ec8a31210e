import type { WidgetType } from '@core/widgets/widgets';

import { BAR_MODULE } from './bar/bar-module';
import { COMBO_MODULE } from './combo/combo-module';
import { FUNNEL_MODULE } from './funnel/funnel-module';
import { HEATMAP_MODULE } from './heatmap/heatmap-module';
import { IMAGE_MODULE } from './image/image-module';
import { KPI_MODULE } from './kpi/kpi-module';
import { LINE_MODULE } from './line/line-module';
import { MULTIPLES_MODULE } from './multiples/multiples-module';
import { PIVOT_MODULE } from './pivot/pivot-module';
import { RETENTION_MODULE } from './retention/retention-module';
import { SCATTER_MODULE } from './scatter/scatter-module';
import { SUMMARY_MODULE } from './summary/summary-module';
import { TABLE_MODULE } from './table/table-module';
import { TEXT_MODULE } from './text/text-module';
import { WATERFALL_MODULE } from './waterfall/waterfall-module';
import type { QueryWidgetModule, WidgetModule } from './widget-module';

/**
 * Names and descriptions are under `types` in the `charts` namespace. With inline requires (metro.config.js), a
 * getter evaluates a type's files when it is first used.
 */
export const WIDGET_MODULES: Record<WidgetType, WidgetModule> = {
  get line() {
    return LINE_MODULE;
  },
  get bar() {
    return BAR_MODULE;
  },
  get kpi() {
    return KPI_MODULE;
  },
  get summary() {
    return SUMMARY_MODULE;
  },
  get pivot() {
    return PIVOT_MODULE;
  },
  get table() {
    return TABLE_MODULE;
  },
  get image() {
    return IMAGE_MODULE;
  },
  get combo() {
    return COMBO_MODULE;
  },
  get multiples() {
    return MULTIPLES_MODULE;
  },
  get heatmap() {
    return HEATMAP_MODULE;
  },
  get retention() {
    return RETENTION_MODULE;
  },
  get scatter() {
    return SCATTER_MODULE;
  },
  get funnel() {
    return FUNNEL_MODULE;
  },
  get waterfall() {
    return WATERFALL_MODULE;
  },
  get text() {
    return TEXT_MODULE;
  },
};

/** For code that only a widget with a query reaches, such as whatever handles a result. */
export function getQueryModule({ type }: { type: WidgetType }): QueryWidgetModule {
  const widgetModule = WIDGET_MODULES[type];
  if (widgetModule.kind !== 'query') throw new Error(`Widget type "${type}" has no query`);
  return widgetModule;
}
