import IconStairsUp from '@tabler/icons-react-native/IconStairsUp';

import type { WaterfallResult } from '@core/queries/waterfall';

import { getChartTitle } from '@core/wording/measure-label';
import { MEASURE_FORM } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultWaterfall } from './waterfall-defaults';
import { WaterfallFields } from './waterfall-form';
import { createWaterfallPresenter } from './waterfall-presenter';
import { WaterfallThumbnail, WaterfallView } from './waterfall-view';

export const WATERFALL_MODULE = defineQueryModule<WaterfallResult>({
  icon: IconStairsUp,
  accent: 'sky',
  sketch: {
    fill: 'M2 18H14V40H2ZM20 4H32V18H20ZM38 4H50V12H38ZM56 12H68V40H56Z',
    stroke: 'M3 18H31M21 4H49M39 12H67',
  },
  typicalHeight: 350,
  getDefaultTitle: (definition, t) =>
    t('waterfall.title', { ns: 'plots', chart: getChartTitle(definition, t) }),
  View: WaterfallView,
  Thumbnail: WaterfallThumbnail,
  SharedImage: WaterfallView,
  dataExport: {
    source: 'result',
    getTable: ({ widget, result }, t, formatters) =>
      createWaterfallPresenter(widget, result, { t, formatters }).getTable(),
  },
  form: {
    ...MEASURE_FORM,
    Fields: WaterfallFields,
    optionsSummaryKey: 'types.waterfall.options',
    createDefault: createDefaultWaterfall,
  },
});
