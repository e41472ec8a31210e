import type { AccentName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { getGroupKey } from '@core/queries/group-key';
import { getMeasureLabel } from '@core/wording/measure-label';
import type { WidgetPresenter } from '@core/wording/widget-presenter';
import type { ChartMark } from '../charts/chart-props';
import type { ChartSeries } from '../charts/chart-series';
import { type LegendStore, useLegendState } from '../charts/legend-state';
import type { MarkSymbol } from '../charts/marks';
import { getNegativeColor } from '../charts/negative-color';
import { useSeriesColors } from './use-series-colors';

const LINE_SYMBOLS: MarkSymbol[] = ['circle', 'square', 'triangleUp', 'diamond', 'triangleDown', 'star'];

/** The series of a split with the legend's state, or else the widget's only series. */
export function useChartSeries(
  presenter: WidgetPresenter,
  accent: AccentName,
  mark: ChartMark,
  legend: LegendStore | undefined,
): {
  seriesList: ChartSeries[];
  toggleSeries: (key: string) => void;
} {
  const { widget, result, t } = presenter;
  const theme = useTheme();
  const [{ hiddenSeriesKeys: hiddenKeys }, setLegendState] = useLegendState(legend);
  const colorIndexes = useSeriesColors(result, theme.series.length);
  const { split } = result;
  const keys = split?.series.map(getGroupKey) ?? [];
  // Hiding the last visible series, by a tap or by a filter, brings all of them back.
  const activeHiddenKeys = keys.every((key) => hiddenKeys.includes(key)) ? [] : hiddenKeys;

  function toggleSeries(key: string) {
    setLegendState({
      hiddenSeriesKeys: activeHiddenKeys.includes(key)
        ? activeHiddenKeys.filter((other) => other !== key)
        : [...activeHiddenKeys, key],
    });
  }

  if (!split) {
    const onlySeries: ChartSeries = {
      key: 'value',
      label: getMeasureLabel(widget, t),
      color: theme.accents[accent].base,
      negativeColor: getNegativeColor(widget, theme),
      symbol: 'circle',
      values: result.groups.map((group) => group.value),
      isVisible: true,
    };
    return { seriesList: [onlySeries], toggleSeries };
  }

  const seriesList = split.series.map((series): ChartSeries => {
    const key = getGroupKey(series);
    // Other has no index, and so is grey.
    const index = colorIndexes.get(key) ?? theme.series.length;
    const lineSymbol = series.other ? 'plus' : LINE_SYMBOLS[index % LINE_SYMBOLS.length]!;
    return {
      key,
      label: presenter.formatCategory(series, split.field),
      color: theme.series[index] ?? theme.colors.chartMuted,
      symbol: mark === 'line' ? lineSymbol : 'square',
      values: series.values,
      isVisible: !activeHiddenKeys.includes(key),
    };
  });
  return { seriesList, toggleSeries };
}
