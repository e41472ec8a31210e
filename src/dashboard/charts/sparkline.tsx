import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Group } from '@core/queries/results';
import { getValues, toPoints } from '@core/trend/points';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { AreaMark, LineMark, PointMark } from './marks';
import { getX, getY, type PlotFrame } from './plot-layout';

const END_POINT_SIZE = 3;

interface SparklineProps {
  /** Periods in date order. */
  groups: readonly Group[];
  color: string;
  style: StyleProp<ViewStyle>;
}

/** Leaves partial periods out where it can: without an axis, they would read as a fall. */
export function Sparkline({ groups, color, style }: SparklineProps) {
  const { width, height, layoutProps } = useLayoutSize();
  const wholePeriods = groups.filter((group) => !group.partial);
  const series = (wholePeriods.length > 1 ? wholePeriods : groups).map((group) => group.value);
  const points = toPoints(series);
  const lastPoint = points.at(-1);
  const min = Math.min(...getValues(points));
  const max = Math.max(...getValues(points));
  const spread = max - min || Math.abs(max) || 1;
  const frame: PlotFrame = {
    width,
    height,
    padding: { top: END_POINT_SIZE + 1, right: END_POINT_SIZE + 1, bottom: 0, left: 1 },
    domain: { x: [0, series.length - 1], y: [min - spread / 4, min + spread] },
  };

  return (
    <View aria-hidden testID="sparkline" {...layoutProps} style={style}>
      {width > 0 && lastPoint && points.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <AreaMark frame={frame} values={series} color={color} opacity={0.14} />
          <LineMark frame={frame} values={series} stroke={{ color, width: 1.75 }} />
          <PointMark
            x={getX(frame, lastPoint.index)}
            y={getY(frame, lastPoint.value)}
            size={END_POINT_SIZE}
            fill={color}
          />
        </Svg>
      )}
    </View>
  );
}
