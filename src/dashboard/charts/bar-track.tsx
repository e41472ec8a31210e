import { View } from 'react-native';

import { createThemedStyles } from '@/theme/use-theme';

import type { BarSegment } from './chart-series';

const LANE_THICKNESS = 7;

interface BarTrackProps {
  segments: readonly BarSegment[];
  target?: number;
  /** Includes zero. A bar that runs past it is cut off and gets a break mark. */
  domain: [number, number];
  thickness: number;
  /** Gives each segment a lane of its own. */
  isGrouped: boolean;
}

export function BarTrack({ segments, target, domain: [min, max], thickness, isGrouped }: BarTrackProps) {
  const styles = useStyles();
  const toPercent = (value: number) => (100 * (value - min)) / (max - min);
  const overflowFactor = Math.max(1, ...segments.map(({ to }) => (to === 0 ? 0 : to / (to < 0 ? min : max))));
  const hasLanes = isGrouped && segments.length > 1;
  const breakValue = segments.some(({ to }) => to > max) ? max : min;

  return (
    <View style={{ height: hasLanes ? segments.length * (LANE_THICKNESS + 1) : thickness }}>
      {segments.map(({ key, color, from, to }, lane) => {
        if (from === to) return null;
        const start = toPercent(Math.min(from, to) / overflowFactor);
        const end = toPercent(Math.max(from, to) / overflowFactor);
        return (
          <View
            key={key}
            testID="bar"
            style={[
              styles.segment,
              from !== 0 && styles.stackedSegment,
              hasLanes && { top: lane * (LANE_THICKNESS + 1), height: LANE_THICKNESS },
              { left: `${start}%`, width: `${end - start}%`, backgroundColor: color },
            ]}
          />
        );
      })}
      {overflowFactor > 1 && (
        <View style={[styles.breakMark, { left: `${toPercent(breakValue * 0.85)}%` }]} />
      )}
      {(min < 0 || segments.every(({ to }) => to === 0)) && (
        <View style={[styles.zeroLine, { left: `${toPercent(0)}%` }]} />
      )}
      {target !== undefined && overflowFactor === 1 && min <= target && target <= max && (
        <View testID="bar-target" style={[styles.target, { left: `${toPercent(target)}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { position: 'absolute', height: '100%', minWidth: 2, borderRadius: 2 },
  stackedSegment: { borderLeftWidth: 1, borderColor: colors.card },
  breakMark: {
    position: 'absolute',
    width: 4,
    height: '100%',
    backgroundColor: colors.card,
    transform: [{ rotate: '20deg' }, { scaleY: 1.3 }],
  },
  target: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  zeroLine: { position: 'absolute', top: -3, bottom: -3, width: 1, backgroundColor: colors.borderStrong },
}));
