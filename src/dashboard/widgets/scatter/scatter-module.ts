import IconChartDots from '@tabler/icons-react-native/IconChartDots';

import type { ScatterResult } from '@core/queries/scatter';
import { listWidgetMeasures } from '@core/widgets/widget-measures';

import { describeMeasure } from '@core/wording/measure-description';

import { DimensionOptions } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultScatter } from './scatter-defaults';
import { ScatterFields } from './scatter-form';
import { createScatterPresenter } from './scatter-presenter';
import { ScatterThumbnail, ScatterView } from './scatter-view';

export const SCATTER_MODULE = defineQueryModule<ScatterResult>({
  icon: IconChartDots,
  accent: 'blue',
  sketch: {
    fill: 'M4 32a4 4 0 1 0 8 0a4 4 0 1 0-8 0M16 22a4 4 0 1 0 8 0a4 4 0 1 0-8 0M28 30a4 4 0 1 0 8 0a4 4 0 1 0-8 0M34 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M48 22a4 4 0 1 0 8 0a4 4 0 1 0-8 0M54 4a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
    stroke: 'M2 36L70 6',
  },
  typicalHeight: 345,
  getDefaultTitle(definition, t) {
    const [y = '', x = ''] = listWidgetMeasures(definition).map(({ measure }) => describeMeasure(measure, t));
    return t('scatter.title', { ns: 'plots', x, y });
  },
  View: ScatterView,
  Thumbnail: ScatterThumbnail,
  SharedImage: ScatterView,
  dataExport: {
    source: 'result',
    getTable: ({ widget, result }, t, formatters) =>
      createScatterPresenter(widget, result, { t, formatters }).getTable(true),
  },
  form: {
    Fields: ScatterFields,
    Options: DimensionOptions,
    isComplete: ({ dimension, options }) => dimension !== null && options.measures?.length === 2,
    optionsSummaryKey: 'types.scatter.options',
    createDefault: createDefaultScatter,
  },
});
