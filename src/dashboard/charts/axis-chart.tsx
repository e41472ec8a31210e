import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getValues, toPoints } from '@/utils/points';

import { spacing } from '@/theme/tokens';

import { getSeriesLayout } from '@core/wording/series-layout';
import { PERCENT_FORMAT } from '@core/wording/widget-presenter';
import { describeGroup } from '../details/value-details';
import { ForecastMarks, listForecastBounds } from '../forecast/forecast-marks';
import { getAxisGroups } from '../groups';
import { useChartSeries } from '../hooks/use-chart-series';
import { useGuideLines } from '../hooks/use-guide-lines';
import { TargetCaption } from '../targets/target-caption';
import { TargetMarks, useTargetLines } from '../targets/target-marks';
import { ChartLegend } from './chart-legend';
import type { ChartMark, ChartProps } from './chart-props';
import { getBarSegments } from './chart-series';
import { ColumnSeries } from './column-series';
import { GestureHint } from './gesture-hint';
import { describeGroupAxis } from './group-axis';
import { LineSeries, listLineValues } from './line-series';
import { LineMark } from './marks';
import { OffAxisGroups } from './off-axis-groups';
import { PeriodBands } from './period-bands';
import { Plot } from './plot';
import type { PlotInteraction } from './plot-cursor';
import type { PlotContent, PlotLayout } from './plot-layout';
import { TrendMarks } from './trend-marks';
import { TrendSentence } from './trend-sentence';
import { summarizeTrend } from './trend-summary';
import { formatTicks } from './value-axis';

const PLOT_HEIGHTS = { phone: 176, tablet: 260 };
/** The window's shorter side, so that a phone in landscape keeps the lower plot. */
const MIN_TABLET_SIZE = 600;
/** The tooltip of a split has a line per series and must fit inside the plot. */
const TOOLTIP_HEIGHTS = { base: 130, perSeries: 19 };

interface AxisChartProps extends ChartProps {
  /** What a screen reader announces first. */
  title: string;
  mark: ChartMark;
  /** For an image: leaves out what only a tap could use. */
  isStatic?: boolean;
}

/** Lines or columns over a horizontal axis. */
export function AxisChart({ title, mark, isStatic = false, ...props }: AxisChartProps) {
  const { presenter, accent, getActions, onDrill, legend } = props;
  const { widget, result, formatters } = presenter;
  const hasColumns = mark === 'bar';
  const { width, height } = useWindowDimensions();
  const groups = getAxisGroups(result);
  const { trend } = result;
  const summary = summarizeTrend(presenter, useTranslation('trends').t);
  const { seriesList, toggleSeries } = useChartSeries(presenter, accent, mark, legend);
  const { guideLines, toggleGuideLine } = useGuideLines(presenter, mark, accent, legend);
  const { targetLines, toggleTarget } = useTargetLines(presenter, mark);

  const seriesLayout = getSeriesLayout(widget);
  const segments = hasColumns
    ? groups.map((_group, index) => getBarSegments(seriesList, index, seriesLayout))
    : [];
  const lines = seriesList
    .filter((series) => series.isVisible && !hasColumns)
    .map((series) => ({ ...series, values: listLineValues(result, series.values) }));
  const visibleGuideLines = guideLines.filter((line) => line.isVisible);
  const visibleTargetLines = targetLines.filter((line) => line.isVisible);

  const content: PlotContent = {
    ...describeGroupAxis(presenter, hasColumns),
    values: [
      ...listForecastBounds(groups),
      ...segments.flat().map((segment) => segment.to),
      ...[...lines, ...visibleGuideLines, ...visibleTargetLines].flatMap(({ values }) =>
        getValues(toPoints(values.slice(0, groups.length))),
      ),
    ],
    includesZero: hasColumns,
    formatTicks: (values) =>
      formatTicks(
        values,
        hasColumns && seriesLayout === 'percent' ? PERCENT_FORMAT : presenter.format,
        formatters,
      ),
  };

  const interaction: PlotInteraction = {
    groups,
    summary: summary ? `${title}. ${summary.text}` : title,
    getDetails: (group) => describeGroup(presenter, group, seriesList, getActions(group)),
    lines,
    onLongPress: hasColumns ? onDrill : undefined,
  };

  const renderMarks = ({ frame, fontSize }: PlotLayout) => (
    <>
      <PeriodBands frame={frame} fontSize={fontSize} presenter={presenter} />
      {lines[0] && <ForecastMarks frame={frame} periods={groups} series={lines[0]} />}
      {hasColumns && <ColumnSeries frame={frame} groups={groups} segments={segments} layout={seriesLayout} />}
      {visibleGuideLines.map((line) => (
        <LineMark key={line.key} frame={frame} values={line.values} stroke={line} />
      ))}
      {visibleTargetLines.map((line) => (
        <TargetMarks key={line.key} frame={frame} line={line} />
      ))}
      {lines.map((series) => (
        <LineSeries key={series.key} frame={frame} groups={groups} series={series} />
      ))}
      {trend && !result.split && (
        <TrendMarks frame={frame} periods={groups} trend={trend} lineColor={lines[0]?.color} />
      )}
    </>
  );

  function renderLegend() {
    const legendLines = isStatic ? visibleGuideLines : guideLines;
    const items = result.split ? [...seriesList, ...targetLines] : [...targetLines, ...legendLines];
    const toggleOther = result.split ? toggleSeries : toggleGuideLine;
    const toggleItem = (key: string) => (key === targetLines[0]?.key ? toggleTarget() : toggleOther(key));
    if (items.length > 0) return <ChartLegend items={items} onToggle={toggleItem} />;
    const hasCaptions = groups.length < result.groups.length;
    return !hasCaptions && onDrill && <GestureHint gesture={hasColumns ? 'drill' : 'scrub'} />;
  }

  return (
    <View style={styles.chart}>
      {summary && <TrendSentence summary={summary} />}
      <Plot
        content={content}
        interaction={interaction}
        minHeight={Math.max(
          PLOT_HEIGHTS[Math.min(width, height) < MIN_TABLET_SIZE ? 'phone' : 'tablet'],
          TOOLTIP_HEIGHTS.base + seriesList.length * TOOLTIP_HEIGHTS.perSeries,
        )}
        renderMarks={renderMarks}
      >
        {renderLegend()}
        <OffAxisGroups {...props} seriesList={seriesList} />
      </Plot>
      <TargetCaption presenter={presenter} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, paddingTop: 10, paddingHorizontal: spacing.md },
});
