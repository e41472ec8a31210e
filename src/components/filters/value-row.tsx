import { StyleSheet, View } from 'react-native';

import type { Field } from '@core/datasets/fields';

import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { truncateText } from '@core/common/truncate-text';

import { FigureBar } from './figure-bar';
import { getPickedValues, type SelectionProps, toggleValue } from './selections';
import { useFigureLabels } from './use-figure-labels';
import { useIsTextLarge } from './use-is-text-large';
import { getShownNumber, type ValueRowData } from './value-rows';

/** About three lines. */
const MAX_LABEL_LENGTH = 80;

interface ValueRowProps extends Partial<SelectionProps> {
  field: Field;
  row: ValueRowData;
  /** The magnitude that fills the bar. */
  maxMagnitude: number;
}

/** One value with its figure as a number and a bar. With `onChange` it is a checkbox. */
export function ValueRow({ field, row, maxMagnitude, selection, onChange }: ValueRowProps) {
  const isNarrowLayout = useIsNarrowLayout();
  const label = useFilterDescriber().describeValue(row.value, { type: field.type, field: field.name });
  const { figureText, accessibilityLabel } = useFigureLabels()(label, row);
  const isPicked = getPickedValues(selection).includes(row.value);
  const textBelow = useIsTextLarge() ? figureText : undefined;
  const figure = figureText !== undefined && (
    <>
      <FigureBar
        value={getShownNumber(row)}
        maxMagnitude={maxMagnitude}
        width={isNarrowLayout ? '10%' : '16%'}
        isPicked={isPicked || !onChange}
      />
      {!textBelow && (
        <Text variant="small" tone="muted" align="right" isTabular style={styles.figure}>
          {figureText}
        </Text>
      )}
    </>
  );

  if (!onChange) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={[styles.row, styles.readOnly]}>
        <View style={styles.label}>
          <Text>{truncateText(label, MAX_LABEL_LENGTH)}</Text>
          {textBelow ? (
            <Text variant="caption" tone="muted">
              {textBelow}
            </Text>
          ) : null}
        </View>
        {figure}
      </View>
    );
  }
  return (
    <Checkbox
      label={truncateText(label, MAX_LABEL_LENGTH)}
      description={textBelow}
      accessibilityLabel={accessibilityLabel}
      isChecked={isPicked}
      onChange={() => {
        onChange(toggleValue(field, selection, row.value));
      }}
      style={styles.row}
      trailing={figure}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  readOnly: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE - spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  figure: { minWidth: 74 },
});
