import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getValues, type Point, toPoints } from '@/utils/points';
import type { Group } from '@core/queries/results';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/theme/use-theme';

import type { ChangeDescription } from '@core/wording/widget-presenter';
import { getX, getY, type PlotFrame } from './plot-layout';

const END_POINT_SIZE = 3;
/** Of the level: a smaller movement is not stretched to the full height. */
const MIN_RELATIVE_SPREAD = 0.05;

interface SparklineProps {
  /** Periods in date order. */
  groups: readonly Group[];
  /** Marks the last point. Given only if that point is the period whose change has this tone. */
  endTone?: ChangeDescription['tone'] | 'warning';
  style: StyleProp<ViewStyle>;
}

/** The line breaks at a missing value. */
function getLinePath(frame: PlotFrame, points: readonly Point[]): string {
  const commands = points.map(({ index, value }, position) => {
    const isJoined = points[position - 1]?.index === index - 1;
    return `${isJoined ? 'L' : 'M'}${getX(frame, index)} ${getY(frame, value)}`;
  });
  return commands.join('');
}

/**
 * Leaves partial periods out: without an axis, they would read as a fall. It is grey, as a line is neither good nor
 * bad. It is drawn without Victory, which the portal would otherwise evaluate at start-up.
 */
export function Sparkline({ groups, endTone, style }: SparklineProps) {
  const { colors } = useTheme();
  const { width, height, layoutProps } = useLayoutSize();
  const series = groups.filter((group) => !group.partial).map((group) => group.value);
  const points = toPoints(series);
  const lastPoint = points.at(-1);
  const min = Math.min(...getValues(points));
  const max = Math.max(...getValues(points));
  const spread = Math.max(max - min, MIN_RELATIVE_SPREAD * Math.abs(max)) || 1;
  const inset = END_POINT_SIZE + 1;
  const frame: PlotFrame = {
    width,
    height,
    padding: { top: inset, right: inset, bottom: inset, left: 1 },
    domain: { x: [0, series.length - 1], y: [(min + max - spread) / 2, (min + max + spread) / 2] },
  };

  return (
    <View aria-hidden testID="sparkline" {...layoutProps} style={style}>
      {width > 0 && lastPoint && points.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={getLinePath(frame, points)}
            fill="none"
            stroke={colors.chartMuted}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {endTone && (
            <Circle
              cx={getX(frame, lastPoint.index)}
              cy={getY(frame, lastPoint.value)}
              r={END_POINT_SIZE}
              fill={colors[`${endTone}Text`]}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
