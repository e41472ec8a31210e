import { G, Path, type PathProps } from 'react-native-svg';
import { Bar, Curve, Point, VictoryBar } from 'victory-native';

import type { TimeSeries } from '@/utils/points';

import { getX, getY, type PlotFrame } from './plot-layout';

export type MarkSymbol = 'circle' | 'square' | 'triangleUp' | 'diamond' | 'triangleDown' | 'star' | 'plus';

export interface Stroke {
  color: string;
  width: number;
  dash?: string;
}

/** Victory's own path hands accessibility props to react-native-svg that it does not support. */
function MarkPath({ d, style = {} }: { d?: string; style?: PathProps }) {
  const { fill, fillOpacity, stroke, strokeWidth, strokeDasharray } = style;
  return (
    <Path
      d={d}
      {...{ fill, fillOpacity, stroke, strokeWidth, strokeDasharray }}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const MARK_PATH = <MarkPath />;

interface SeriesMarkProps {
  frame: PlotFrame;
  /** A null leaves a gap. */
  values: TimeSeries;
}

/** Victory's primitive, because `VictoryLine` would derive again the scales that `frame` already defines. */
export function LineMark({ frame, values, stroke }: SeriesMarkProps & { stroke: Stroke }) {
  if (values.length < 2) return null;
  return (
    <Curve
      data={values.map((value, index) => ({ _x: index, _y: value }))}
      scale={{ x: (index: number) => getX(frame, index), y: (value: number) => getY(frame, value) }}
      pathComponent={MARK_PATH}
      style={{ fill: 'none', stroke: stroke.color, strokeWidth: stroke.width, strokeDasharray: stroke.dash }}
    />
  );
}

interface Column {
  /** In index units. */
  x: number;
  from: number;
  to: number;
}

interface ColumnMarkProps {
  frame: PlotFrame;
  columns: readonly Column[];
  columnWidth: number;
  color: string;
  /** Pale with a dashed outline, for partial periods. */
  isOutlined?: boolean;
  cornerRadius?: number;
}

export function ColumnMark({
  frame,
  columns,
  columnWidth,
  color,
  isOutlined,
  cornerRadius = 0,
}: ColumnMarkProps) {
  if (columns.length === 0) return null;
  const outline = isOutlined
    ? { fillOpacity: 0.25, strokeWidth: 1, strokeDasharray: '2 3' }
    : { strokeWidth: 0 };
  return (
    <VictoryBar
      {...frame}
      standalone={false}
      groupComponent={<G />}
      data={columns.map(({ x, from, to }) => ({ x, y0: from, y: to }))}
      barWidth={columnWidth}
      cornerRadius={cornerRadius}
      dataComponent={<Bar pathComponent={MARK_PATH} />}
      style={{ data: { fill: color, stroke: color, ...outline } }}
    />
  );
}

interface PointMarkProps {
  x: number;
  y: number;
  size: number;
  fill: string;
  outline?: string;
  symbol?: MarkSymbol;
}

export function PointMark({ fill, outline = 'none', symbol = 'circle', ...position }: PointMarkProps) {
  return (
    <Point
      {...position}
      symbol={symbol}
      pathComponent={MARK_PATH}
      style={{ fill, stroke: outline, strokeWidth: 1.5 }}
    />
  );
}
