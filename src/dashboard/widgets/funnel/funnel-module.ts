import IconChartFunnel from '@tabler/icons-react-native/IconChartFunnel';

import type { CrosstabResult } from '@core/queries/crosstab';
import { listWidgetMeasures } from '@core/widgets/widget-measures';

import { describeMeasure } from '@core/wording/measure-description';

import { DimensionOptions } from '../../editor/controls/measure-form';
import { defineQueryModule } from '../widget-module';
import { createDefaultFunnel } from './funnel-defaults';
import { FunnelFields } from './funnel-form';
import { createFunnelPresenter } from './funnel-presenter';
import { FunnelThumbnail, FunnelView } from './funnel-view';

export const FUNNEL_MODULE = defineQueryModule<CrosstabResult>({
  icon: IconChartFunnel,
  accent: 'violet',
  sketch: { fill: 'M2 2H70V12H2ZM14 15H58V25H14ZM26 28H46V38H26Z', stroke: 'M31 31L36 36L41 31' },
  typicalHeight: 270,
  getDefaultTitle(definition, t) {
    const { dimension } = definition;
    const names = listWidgetMeasures(definition).map(({ measure }) => describeMeasure(measure, t));
    return dimension
      ? t('measureByDimension', { measure: names[0], dimension })
      : [...new Set([names[0], names.at(-1)])].join(' → ');
  },
  View: FunnelView,
  Thumbnail: FunnelThumbnail,
  SharedImage: FunnelView,
  dataExport: {
    source: 'result',
    getTable: ({ widget, result }, t, formatters) =>
      createFunnelPresenter(widget, result, { t, formatters }).getTable(),
  },
  form: {
    Fields: FunnelFields,
    Options: DimensionOptions,
    isComplete: (definition) => listWidgetMeasures(definition).length > 0,
    optionsSummaryKey: 'types.funnel.options',
    createDefault: createDefaultFunnel,
  },
});
