import IconChartLine from '@tabler/icons-react-native/IconChartLine';

import type { ChartResult } from '@core/queries/results';

import { getChartTitle } from '@core/wording/measure-label';
import { CHART_EXPORT } from '../../charts/chart-export';
import { MEASURE_FORM } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultLine } from './line-defaults';
import { LineThumbnail } from './line-thumbnail';
import { LineView } from './line-view';

export const LINE_MODULE = defineQueryModule<ChartResult>({
  icon: IconChartLine,
  accent: 'blue',
  sketch: { fill: 'M2 32L16 24L28 28L42 12L54 18L70 4V40H2Z', stroke: 'M2 32L16 24L28 28L42 12L54 18L70 4' },
  typicalHeight: 299,
  getDefaultTitle: getChartTitle,
  View: LineView,
  Thumbnail: LineThumbnail,
  SharedImage: LineView,
  dataExport: CHART_EXPORT,
  form: {
    ...MEASURE_FORM,
    optionsSummaryKey: 'types.line.options',
    multiMeasureType: 'combo',
    createDefault: createDefaultLine,
  },
});
