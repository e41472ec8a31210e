import { flatGroup } from 'd3-array';

import type { Group } from '@core/queries/results';

import type { SeriesLayout } from '@core/wording/series-layout';
import type { BarSegment } from './chart-series';
import { ColumnMark } from './marks';
import { getStepWidth, type PlotFrame } from './plot-layout';

const MAX_COLUMN_WIDTH = 44;
/** The part of each step that its columns fill. Bins nearly touch, as in a histogram. */
const FILL_RATIOS = { period: 0.7, bin: 0.92 };

interface ColumnSeriesProps {
  frame: PlotFrame;
  groups: readonly Group[];
  /** Parallel to `groups`. */
  segments: readonly BarSegment[][];
  layout: SeriesLayout;
}

export function getColumnWidth(frame: PlotFrame, groups: readonly Group[], laneCount: number): number {
  const fillRatio = FILL_RATIOS[groups[0]?.bin ? 'bin' : 'period'];
  return Math.min((getStepWidth(frame) * fillRatio) / laneCount, MAX_COLUMN_WIDTH);
}

export function ColumnSeries({ frame, groups, segments, layout }: ColumnSeriesProps) {
  const stepWidth = getStepWidth(frame);
  const isGrouped = layout === 'grouped';
  const laneCount = isGrouped ? (segments[0]?.length ?? 1) : 1;
  const columnWidth = getColumnWidth(frame, groups, laneCount);
  const getLaneOffset = (lane: number) =>
    isGrouped ? ((lane - (laneCount - 1) / 2) * columnWidth) / stepWidth : 0;

  const columns = segments
    .flatMap((groupSegments, index) =>
      groupSegments.map((segment, lane) => ({
        ...segment,
        x: index + getLaneOffset(lane),
        isPartial: groups[index]?.partial === true,
      })),
    )
    .filter((column) => column.from !== column.to);

  return flatGroup(
    columns,
    (column) => column.color,
    (column) => column.isPartial,
  ).map(([color, isPartial, markColumns]) => (
    <ColumnMark
      key={`${color}-${isPartial}`}
      frame={frame}
      columns={markColumns}
      columnWidth={columnWidth}
      color={color}
      isOutlined={isPartial}
      cornerRadius={isGrouped ? Math.min(2, columnWidth / 4) : 0}
    />
  ));
}
