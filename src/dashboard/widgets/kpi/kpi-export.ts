import type { ChartResult } from '@core/queries/results';

import { getChartExportTable } from '../../charts/chart-export';
import type { DataExport } from '../widget-module';
import { getKpiHistory } from './kpi-history';

/** From the tile, its one number. From the full screen, the periods that it charts or lists. */
export const KPI_EXPORT: DataExport<ChartResult> = {
  source: 'result',
  getTable: (view, t, formatters) => {
    const history = view.display === 'tile' ? null : getKpiHistory(view.result);
    return getChartExportTable({ ...view, result: history ?? view.result }, t, formatters);
  },
};
