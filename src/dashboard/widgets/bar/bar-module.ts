import IconChartBar from '@tabler/icons-react-native/IconChartBar';

import type { ChartResult } from '@core/queries/results';

import { getChartTitle } from '@core/wording/measure-label';
import { CHART_EXPORT } from '../../charts/chart-export';
import { MEASURE_FORM } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultBar } from './bar-defaults';
import { BarThumbnail } from './bar-thumbnail';
import { BarView } from './bar-view';

export const BAR_MODULE = defineQueryModule<ChartResult>({
  icon: IconChartBar,
  accent: 'violet',
  sketch: { fill: 'M2 2H70V12H2ZM2 15H50V25H2ZM2 28H30V38H2Z', stroke: 'M2 2V38' },
  typicalHeight: 217,
  getDefaultTitle: getChartTitle,
  View: BarView,
  Thumbnail: BarThumbnail,
  SharedImage: BarView,
  dataExport: CHART_EXPORT,
  form: {
    ...MEASURE_FORM,
    optionsSummaryKey: 'types.bar.options',
    multiMeasureType: 'combo',
    createDefault: createDefaultBar,
  },
});
