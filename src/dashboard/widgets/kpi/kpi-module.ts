import IconGauge from '@tabler/icons-react-native/IconGauge';

import type { ChartResult } from '@core/queries/results';

import { getMeasureLabel } from '@core/wording/measure-label';
import { MEASURE_FORM } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultKpi } from './kpi-defaults';
import { KPI_EXPORT } from './kpi-export';
import { KpiOptions, TARGET_OPTION } from './kpi-form';
import { KpiThumbnail } from './kpi-thumbnail';
import { KpiView } from './kpi-view';

export const KPI_MODULE = defineQueryModule<ChartResult>({
  icon: IconGauge,
  accent: 'emerald',
  sketch: { fill: 'M2 2H46V20H2ZM20 29H70V35H20Z', stroke: 'M3 37L13 27M6 27H13V34' },
  typicalHeight: 126,
  isHalfWidth: true,
  namesWindow: true,
  getDefaultTitle: getMeasureLabel,
  View: KpiView,
  Thumbnail: KpiThumbnail,
  printedDisplay: 'tile',
  SharedImage: KpiView,
  dataExport: KPI_EXPORT,
  form: {
    ...MEASURE_FORM,
    Options: KpiOptions,
    textOptions: { target: TARGET_OPTION },
    optionsSummaryKey: 'types.kpi.options',
    createDefault: createDefaultKpi,
  },
});
