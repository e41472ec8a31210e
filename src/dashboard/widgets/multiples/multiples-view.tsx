import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { getValues, type TimeSeries, toPoints } from '@/utils/points';

import { typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import { getGroupFilters, getSeriesFilters } from '@/utils/group-filters';

import { createCenteredBox } from '../../charts/boxes';
import { CanvasLabels } from '../../charts/canvas-labels';
import { ChartCanvas } from '../../charts/chart-canvas';
import { ChartFrame, ChartNotes, getSpokenSummary } from '../../charts/chart-frame';
import { isTableDisplay } from '../../charts/chart-table';
import { describeGroupAxis } from '../../charts/group-axis';
import { GroupsView } from '../../charts/groups-view';
import { LineSeries, listLineValues } from '../../charts/line-series';
import { MarkCursor } from '../../charts/mark-cursor';
import { hasValues } from '../../charts/no-values';
import { PeriodBands } from '../../charts/period-bands';
import { PlotAxes } from '../../charts/plot-axes';
import { findNearestIndex, getStepWidth, getX, getY, type PlotContent } from '../../charts/plot-layout';
import { summarizeTrend } from '../../charts/trend-summary';
import { formatTicks } from '../../charts/value-axis';
import { getAxisGroups } from '../../groups';
import { useMarkActions } from '../../hooks/use-mark-actions';
import { useWidgetPresenter } from '../../hooks/use-widget-presenter';
import type { SnapshotViewProps } from '../widget-module';
import {
  countColumns,
  getMinMultiplesHeight,
  layOutMultiples,
  type Panel,
  placeHeader,
} from './multiples-layout';

const RING_SIZE = 12;

/** One for each value. Its box is the panel's strip above and below it. */
function placeMarks({ frame, origin }: Panel, values: TimeSeries) {
  const { top, bottom } = frame.padding;
  const width = getStepWidth(frame);
  return toPoints(values).map(({ index, value }) => {
    const x = origin.x + getX(frame, index);
    const box = { x: x - width / 2, y: origin.y + top / 2, width, height: frame.height - bottom - top / 2 };
    return { index, value, box, ring: createCenteredBox({ x, y: origin.y + getY(frame, value) }, RING_SIZE) };
  });
}

function renderPanels(panels: readonly Panel[], renderPanel: (panel: Panel, index: number) => ReactNode) {
  return panels.map((panel, index) => (
    <G key={index} transform={`translate(${panel.origin.x} ${panel.origin.y})`}>
      {renderPanel(panel, index)}
    </G>
  ));
}

/** Other gets no panel, since its size would flatten the rest. */
function PanelGrid({ snapshot, title, accent, controls }: SnapshotViewProps) {
  const { widget, result } = snapshot;
  const presenter = useWidgetPresenter(widget, result);
  const { t, formatters } = presenter;
  const { accents, colors } = useTheme();
  const color = accents[accent].base;
  const getActions = useMarkActions(snapshot, controls);
  const sentence = summarizeTrend(presenter, useTranslation('trends').t, { drawsOther: false });
  const groups = getAxisGroups(result);
  const { field = null, series: allSeries = [] } = result.split ?? {};
  const lines = allSeries
    .filter(({ other }) => !other)
    .map((series) => ({
      series,
      name: presenter.formatCategory(series, field),
      values: listLineValues(result, series.values),
    }));
  const counts = {
    panelCount: lines.length,
    columnCount: countColumns(lines.length, useWindowDimensions().width),
  };
  const latestIndex = result.timeline ? groups.findLastIndex(({ partial }) => !partial) : -1;
  const latestGroup = groups[latestIndex];
  const content: PlotContent = {
    ...describeGroupAxis(presenter, false),
    values: lines.flatMap(({ values }) => getValues(toPoints(values))),
    includesZero: false,
    formatTicks: (values) => formatTicks(values, presenter.format, formatters),
  };

  const headers = lines.map(({ name, values }) => ({
    name,
    valueText: latestGroup ? formatters.formatCompact(values[latestIndex] ?? null, presenter.format) : '',
  }));

  function renderAxes(panel: Panel, index: number) {
    const { width, height, padding } = panel.frame;
    return (
      <>
        <Rect
          y={padding.top}
          width={width}
          height={height - padding.top - padding.bottom}
          fill={colors.surface}
        />
        <PeriodBands frame={panel.frame} fontSize={panel.fontSize} presenter={presenter} />
        <PlotAxes layout={panel} />
        <CanvasLabels labels={placeHeader(panel, headers, index)} fontSize={panel.fontSize} />
      </>
    );
  }

  return (
    <ChartFrame sentence={sentence}>
      <ChartCanvas
        minHeight={getMinMultiplesHeight(counts.panelCount, counts.columnCount, typography.micro.fontSize)}
        createLayout={(size) => ({ size, panels: layOutMultiples(content, counts, size) })}
        renderAxes={({ panels }) => renderPanels(panels, renderAxes)}
        renderMarks={({ panels }) =>
          renderPanels(panels, ({ frame }, index) => (
            <LineSeries
              frame={frame}
              groups={groups}
              series={{ color, symbol: 'circle', values: lines[index]!.values }}
            />
          ))
        }
        findGroupIndex={({ panels }, x) => {
          const { frame, origin } =
            panels.slice(0, counts.columnCount).findLast((panel) => panel.origin.x <= x) ?? panels[0]!;
          return findNearestIndex(frame, x - origin.x);
        }}
        renderCursor={({ size, panels }) => (
          <MarkCursor
            size={size}
            summary={getSpokenSummary(title, sentence)}
            marks={lines.flatMap((line, index) =>
              placeMarks(panels[index]!, line.values).map((mark) => ({
                ...mark,
                line,
                group: groups[mark.index]!,
              })),
            )}
            describeMark={({ line, group, value }) => ({
              title: `${line.name}, ${presenter.formatGroupLabel(group)}`,
              valueText: presenter.formatExact(value),
              note: group.partial && t('details.partial'),
              rows: [
                { label: t('total', { ns: 'crosstabs' }), valueText: presenter.formatShort(group.value) },
              ],
            })}
            getActions={({ line: { series }, group }) =>
              getActions({
                hasRows: group.rowCount > 0,
                drillFilters: getSeriesFilters(result, series),
                furtherFilters: getGroupFilters(result, group),
              })
            }
          />
        )}
      >
        <ChartNotes
          notes={[
            lines.length > 1 && t('multiples.sharedScale', { ns: 'plots' }),
            latestGroup &&
              t('multiples.latest', { ns: 'plots', period: presenter.formatGroupLabel(latestGroup) }),
            lines.length < allSeries.length &&
              t('multiples.largest', { ns: 'plots', panelCount: lines.length }),
          ]}
        />
      </ChartCanvas>
    </ChartFrame>
  );
}

/** Its table, and a result without points, are those of a split line. */
export function MultiplesView(props: SnapshotViewProps) {
  const { result } = props.snapshot;
  const hasPanels = !isTableDisplay(props.display) && hasValues(result) && getAxisGroups(result).length > 0;
  return hasPanels ? <PanelGrid {...props} /> : <GroupsView {...props} mark="line" />;
}
