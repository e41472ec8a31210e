import IconLayoutGrid from '@tabler/icons-react-native/IconLayoutGrid';

import type { ChartResult } from '@core/queries/results';

import { getChartTitle } from '@core/wording/measure-label';
import { CHART_EXPORT } from '../../charts/chart-export';
import { hasChartFields } from '../../editor/controls/chart-edits';
import { defineQueryModule } from '../widget-module';
import { createDefaultMultiples } from './multiples-defaults';
import { MultiplesFields, MultiplesOptions } from './multiples-form';
import { MultiplesThumbnail } from './multiples-thumbnail';
import { MultiplesView } from './multiples-view';

export const MULTIPLES_MODULE = defineQueryModule<ChartResult>({
  icon: IconLayoutGrid,
  accent: 'blue',
  sketch: {
    fill: 'M1 1H34V18H1ZM38 1H71V18H38ZM1 22H34V39H1ZM38 22H71V39H38Z',
    stroke: 'M5 14L14 9L21 11L30 5M42 9L51 11L58 8L67 9M5 27L14 29L21 33L30 35M42 35L51 30L58 32L67 27',
  },
  typicalHeight: 320,
  getDefaultTitle: (definition, t) =>
    getChartTitle({ ...definition, dimension: definition.options.splitBy ?? null }, t),
  View: MultiplesView,
  Thumbnail: MultiplesThumbnail,
  SharedImage: MultiplesView,
  dataExport: CHART_EXPORT,
  form: {
    Fields: MultiplesFields,
    Options: MultiplesOptions,
    isComplete: (definition) => hasChartFields(definition) && definition.options.splitBy !== undefined,
    optionsSummaryKey: 'types.multiples.options',
    createDefault: createDefaultMultiples,
  },
});
