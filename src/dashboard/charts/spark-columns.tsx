import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Group } from '@core/queries/results';

import { applyOpacity } from '@/theme/themes';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { getStepWidth, getX, getY, type PlotFrame } from './plot-layout';

const RANKED_COLUMN_COUNT = 6;

interface SparkColumnsProps {
  groups: readonly Group[];
  /** Shows only the leading groups. */
  isRanking: boolean;
  color: string;
  negativeColor: string;
  style: StyleProp<ViewStyle>;
}

/** Columns without axes. Of a ranking, the first one stands out. */
export function SparkColumns({ groups, isRanking, color, negativeColor, style }: SparkColumnsProps) {
  const { width, height, layoutProps } = useLayoutSize();
  const columns = (isRanking ? groups.slice(0, RANKED_COLUMN_COUNT) : groups).map((group, index) => {
    const to = group.value ?? 0;
    const isPale = isRanking ? index > 0 : group.partial === true;
    return { index, to, fill: applyOpacity(to < 0 ? negativeColor : color, isPale ? 0.5 : 1) };
  });
  const values = [0, ...columns.map((column) => column.to)];
  const frame: PlotFrame = {
    width,
    height,
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    // Few columns keep their width and stay at the right edge.
    domain: {
      x: [Math.min(0, columns.length - RANKED_COLUMN_COUNT) - 0.5, columns.length - 0.5],
      y: [Math.min(...values), Math.max(...values)],
    },
  };
  const columnWidth = getStepWidth(frame) * 0.7;

  return (
    <View aria-hidden {...layoutProps} style={style}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {columns
            .filter(({ to }) => to !== 0)
            .map(({ index, to, fill }) => (
              <Rect
                key={index}
                x={getX(frame, index) - columnWidth / 2}
                y={getY(frame, Math.max(to, 0))}
                width={columnWidth}
                height={Math.abs(getY(frame, to) - getY(frame, 0))}
                rx={Math.min(2, columnWidth / 4)}
                fill={fill}
              />
            ))}
        </Svg>
      )}
    </View>
  );
}
