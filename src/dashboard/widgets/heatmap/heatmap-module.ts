import IconGridDots from '@tabler/icons-react-native/IconGridDots';

import type { CrosstabResult } from '@core/queries/crosstab';

import { CROSSTAB_PARTS } from '../../crosstab/crosstab-module';
import { hasChartFields } from '../../editor/controls/chart-edits';
import { MeasureOptions } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultHeatmap } from './heatmap-defaults';
import { HeatmapFields } from './heatmap-form';
import { HeatmapImage, HeatmapThumbnail, HeatmapView } from './heatmap-view';

export const HEATMAP_MODULE = defineQueryModule<CrosstabResult>({
  icon: IconGridDots,
  accent: 'teal',
  sketch: {
    fill: 'M2 2H17V12H2ZM20 2H35V12H20ZM38 2H53V12H38ZM56 2H71V12H56ZM2 15H17V25H2ZM20 15H35V25H20ZM56 15H71V25H56ZM2 28H17V38H2ZM38 28H53V38H38ZM56 28H71V38H56Z',
    stroke: 'M39 16H52V24H39ZM39 18H52M39 20H52M39 22H52M21 29H34V37H21ZM21 31H34M21 33H34M21 35H34',
  },
  typicalHeight: 260,
  getDefaultTitle: CROSSTAB_PARTS.getDefaultTitle,
  View: HeatmapView,
  Thumbnail: HeatmapThumbnail,
  printedDisplay: 'chart',
  SharedImage: HeatmapImage,
  dataExport: CROSSTAB_PARTS.dataExport,
  form: {
    Fields: HeatmapFields,
    Options: MeasureOptions,
    isComplete: (definition) =>
      hasChartFields(definition) && definition.options.columnDimension !== undefined,
    optionsSummaryKey: 'types.heatmap.options',
    createDefault: createDefaultHeatmap,
  },
});
