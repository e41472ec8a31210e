import { isAdditive, type WidgetOptions } from '../widgets/widgets';
import type { MeasureDefinition } from './measure-label';

export type SeriesLayout = NonNullable<WidgetOptions['seriesLayout']>;

export function getSeriesLayout(definition: MeasureDefinition): SeriesLayout {
  const { splitBy, seriesLayout = 'stacked' } = definition.options;
  return splitBy && isAdditive(definition) ? seriesLayout : 'grouped';
}
