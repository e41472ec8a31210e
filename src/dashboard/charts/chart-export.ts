import type { ChartResult } from '@core/queries/results';

import { getChartCsvTable } from '../share/csv';
import { createWidgetPresenter } from '../widget-presenter';
import type { DataExport } from '../widgets/widget-module';

/** One row per group. */
export const CHART_EXPORT: DataExport<ChartResult> = {
  source: 'result',
  getTable: ({ widget, result }, t, formatters) =>
    getChartCsvTable(createWidgetPresenter(widget, result, t, formatters)),
};
