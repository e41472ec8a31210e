import type { TimeSeries } from '@/utils/points';
import type { SeriesLayout } from '@core/wording/series-layout';

import type { MarkSymbol } from './marks';

export interface ChartSeries {
  key: string;
  label: string;
  color: string;
  /** For bars below zero. The series of a split have none, since their colours tell them apart. */
  negativeColor?: string;
  /** Tells series apart without colour. */
  symbol: MarkSymbol;
  /** Parallel to the result's groups. */
  values: TimeSeries;
  isVisible: boolean;
}

export interface BarSegment {
  key: string;
  color: string;
  from: number;
  to: number;
}

/** One segment per visible series. Positive and negative values stack away from zero separately. */
export function getBarSegments(
  seriesList: readonly ChartSeries[],
  groupIndex: number,
  layout: SeriesLayout,
): BarSegment[] {
  const getValue = (series: ChartSeries) => series.values[groupIndex] ?? 0;
  // Hidden series stay in the whole, so hiding one never changes another's share.
  const whole = seriesList.reduce((total, series) => total + Math.abs(getValue(series)), 0);
  const divisor = layout === 'percent' && whole > 0 ? whole : 1;
  const stackEnds = { positive: 0, negative: 0 };

  return seriesList
    .filter((series) => series.isVisible)
    .map((series) => {
      const value = getValue(series);
      const side = value < 0 ? 'negative' : 'positive';
      const from = layout === 'grouped' ? 0 : stackEnds[side];
      stackEnds[side] += value;
      const color = value < 0 ? (series.negativeColor ?? series.color) : series.color;
      return { key: series.key, color, from: from / divisor, to: (from + value) / divisor };
    });
}
