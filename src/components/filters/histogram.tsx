import { memo, use } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/theme/themes';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { CountsKnownContext } from './use-count-labels';

const HEIGHT = 44;
/** A bin with a single row must still differ from an empty one. */
const MIN_BAR_HEIGHT = 3;
const EMPTY_BAR_HEIGHT = 1;

interface HistogramProps {
  /** Read by screen readers. */
  label: string;
  counts: readonly number[];
  /** The first and last bin within the range; −1 if there is none. */
  firstSelectedIndex: number;
  lastSelectedIndex: number;
}

/** Memoised, since most steps of a drag stay within one bin. */
export const Histogram = memo(function Histogram({
  label,
  counts,
  firstSelectedIndex,
  lastSelectedIndex,
}: HistogramProps) {
  const styles = useStyles();
  const areCountsKnown = use(CountsKnownContext);
  const maxCount = Math.max(...counts);
  return (
    <View accessible role="img" aria-label={label} style={styles.histogram}>
      {counts.map((count, binIndex) => {
        const hasRows = areCountsKnown && count > 0;
        const isSelected = firstSelectedIndex <= binIndex && binIndex <= lastSelectedIndex;
        const height = hasRows ? Math.max(MIN_BAR_HEIGHT, (HEIGHT * count) / maxCount) : EMPTY_BAR_HEIGHT;
        return (
          <View
            key={binIndex}
            style={[styles.bar, hasRows && isSelected && styles.selectedBar, { height }]}
          />
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  histogram: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs, height: HEIGHT },
  bar: { flex: 1, borderRadius: spacing.xxs, backgroundColor: colors.border },
  selectedBar: { backgroundColor: applyOpacity(colors.success, 0.65) },
}));
