import { max } from 'd3-array';

import type { ValueFormat } from '@core/datasets/value-format';
import { isPlainMeasure } from '@core/metrics/measures';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import type { AccentName, Theme } from '@/theme/themes';

import { getMeasureLabel } from '@core/wording/measure-label';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import type { ChartMark } from '../../charts/chart-props';
import type { ChartSeries } from '../../charts/chart-series';
import type { MarkSymbol } from '../../charts/marks';

export interface ComboSeries
  extends ChartSeries, Pick<WidgetPresenter, 'format' | 'formatShort' | 'formatExact'> {
  mark: ChartMark;
  unit: string;
}

/** After the accent: the colours of `theme.series` that differ most from it. */
const PALETTE_INDEXES = [1, 2, 6];
const LINE_SYMBOLS: MarkSymbol[] = ['circle', 'circle', 'triangleUp', 'diamond'];
/** A series that is this many times smaller than another would lie flat on its scale. */
const MAX_MAGNITUDE_RATIO = 15;

export function getMark({ mark }: WidgetMeasure, index: number): ChartMark {
  return mark ?? (index === 0 ? 'bar' : 'line');
}

export function listComboColors({ accents, series }: Theme, accent: AccentName): string[] {
  return [accents[accent].base, ...PALETTE_INDEXES.map((index) => series[index]!)];
}

/** Nothing tells what a plain number measures, so only counts are set apart from the others. */
function getUnit({ measure }: WidgetMeasure, { style, currency = 'USD' }: ValueFormat): string {
  if (style === 'currency') return currency;
  return style === 'number' &&
    isPlainMeasure(measure) &&
    AGGREGATION_TRAITS[measure.aggregation].precision === 'integer'
    ? 'count'
    : style;
}

/** One for each of the widget's measures. Hiding all of them shows all. */
export function listComboSeries(
  presenter: WidgetPresenter,
  colors: readonly string[],
  hiddenKeys: readonly string[] = [],
): ComboSeries[] {
  const { widget, result, t } = presenter;
  const metrics = [{ ...presenter, name: getMeasureLabel(widget, t) }, ...presenter.otherMetrics];
  return metrics.map(({ name, format, formatShort, formatExact }, index) => {
    const entry = widget.options.measures![index]!;
    const mark = getMark(entry, index);
    return {
      key: String(index),
      label: name,
      color: colors[index]!,
      symbol: mark === 'bar' ? 'square' : LINE_SYMBOLS[index]!,
      values: result.groups.map((group) =>
        index === 0 ? group.value : (group.otherValues?.[index - 1] ?? null),
      ),
      isVisible: hiddenKeys.length >= metrics.length || !hiddenKeys.includes(String(index)),
      mark,
      unit: getUnit(entry, format),
      format,
      formatShort,
      formatExact,
    };
  });
}

function canShareScale(first: ComboSeries, second: ComboSeries): boolean {
  const magnitudes = [first, second].map(({ values }) => max(values, (value) => Math.abs(value ?? 0)) ?? 0);
  return (
    first.unit === second.unit && Math.max(...magnitudes) <= MAX_MAGNITUDE_RATIO * Math.min(...magnitudes)
  );
}

/** The series that share each scale: those of one unit and of a similar size. */
export function groupByScale(seriesList: readonly ComboSeries[]): ComboSeries[][] {
  const scales: ComboSeries[][] = [];
  for (const series of seriesList) {
    const scale = scales.find((members) => members.every((member) => canShareScale(member, series)));
    if (scale) scale.push(series);
    else scales.push([series]);
  }
  return scales;
}
