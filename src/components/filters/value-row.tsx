import { View } from 'react-native';

import type { CellValue, Field } from '@core/datasets/fields';

import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import { truncateText } from '@/utils/truncate-text';

import { getPickedValues, type SelectionProps, toggleValue } from './selections';
import { useCountLabels } from './use-count-labels';

/** About three lines. */
const MAX_LABEL_LENGTH = 80;

interface ValueRowProps extends SelectionProps {
  field: Field;
  value: CellValue;
  count: number | undefined;
  /** The count that fills the bar. */
  maxCount: number;
}

/** A checkbox for one value, with its row count as a number and, if there is room, a bar. */
export function ValueRow({ field, value, count, maxCount, selection, onChange }: ValueRowProps) {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const label = useFilterDescriber().describeValue(value);
  const { countText, accessibilityLabel } = useCountLabels()(label, count);
  const isPicked = getPickedValues(selection).includes(value);
  const percent = count ? Math.max(4, (100 * count) / maxCount) : 0;

  return (
    <Checkbox
      label={truncateText(label, MAX_LABEL_LENGTH)}
      accessibilityLabel={accessibilityLabel}
      isChecked={isPicked}
      onChange={() => {
        onChange(toggleValue(field, selection, value));
      }}
      style={styles.row}
      trailing={
        countText !== undefined && (
          <>
            {!isNarrowLayout && (
              <View style={styles.track}>
                <View style={[styles.bar, isPicked && styles.pickedBar, { width: `${percent}%` }]} />
              </View>
            )}
            <Text variant="small" tone="muted" align="right" isTabular style={styles.count}>
              {countText}
            </Text>
          </>
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg },
  track: { width: '16%', height: 5, borderRadius: radius.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.chartMuted },
  pickedBar: { backgroundColor: colors.success },
  count: { minWidth: 44 },
}));
