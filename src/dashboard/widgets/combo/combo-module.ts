import IconChartHistogram from '@tabler/icons-react-native/IconChartHistogram';

import type { ChartResult } from '@core/queries/results';
import { listWidgetMeasures } from '@core/widgets/widget-measures';

import { describeMeasure } from '@core/wording/measure-description';

import { CHART_EXPORT } from '../../charts/chart-export';
import { DimensionOptions } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultCombo } from './combo-defaults';
import { ComboFields } from './combo-form';
import { ComboThumbnail, ComboView } from './combo-view';

export const COMBO_MODULE = defineQueryModule<ChartResult>({
  icon: IconChartHistogram,
  accent: 'violet',
  sketch: {
    fill: 'M3 24H15V40H3ZM21 20H33V40H21ZM39 22H51V40H39ZM57 16H69V40H57Z',
    stroke: 'M9 15L27 8L45 12L63 3',
  },
  typicalHeight: 380,
  getDefaultTitle(definition, t) {
    const measure = listWidgetMeasures(definition)
      .map((entry) => describeMeasure(entry.measure, t))
      .join(', ');
    return t('measureByDimension', { measure, dimension: definition.dimension ?? '' });
  },
  View: ComboView,
  Thumbnail: ComboThumbnail,
  SharedImage: ComboView,
  dataExport: CHART_EXPORT,
  form: {
    Fields: ComboFields,
    Options: DimensionOptions,
    isComplete: (definition) => definition.dimension !== null && listWidgetMeasures(definition).length > 0,
    optionsSummaryKey: 'types.combo.options',
    createDefault: createDefaultCombo,
  },
});
