import { type DimensionValue, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

interface FigureBarProps {
  value: number;
  /** The magnitude that fills the track. */
  maxMagnitude: number;
  width: DimensionValue;
  isPicked: boolean;
}

/** A small bar beside a figure. That of a negative figure is red. */
export function FigureBar({ value, maxMagnitude, width, isPicked }: FigureBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.track, { width }]}>
      {value !== 0 && (
        <View
          style={[
            styles.bar,
            isPicked && styles.picked,
            value < 0 && styles.negative,
            { width: `${(100 * Math.abs(value)) / maxMagnitude}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 5, borderRadius: radius.pill, backgroundColor: colors.fill },
  bar: { minWidth: 2, height: '100%', borderRadius: radius.pill, backgroundColor: colors.chartMuted },
  picked: { backgroundColor: colors.success },
  negative: { backgroundColor: colors.dangerText },
}));
