import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsNarrowLayout } from '@/theme/font-scale';
import { iconSize, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { playHaptic } from '@/lib/haptics';
import { FormField } from './form-field';
import type { ChoiceProps } from './option-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

/** Characters that fit across a regular control. With a longer label, segments are sized by their labels. */
const LINE_LENGTH = 33;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Read by screen readers. `SegmentedField` also shows it. */
  label: string;
  /** `regular` fills the width; `compact` fits its labels, for tile headers. */
  size?: 'regular' | 'compact';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = size === 'compact';
  const hasEqualWidths =
    !useIsNarrowLayout() && options.every((option) => option.label.length <= LINE_LENGTH / options.length);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.onSolid : colors.mutedText;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled || option.isDisabled}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={!isCompact && (hasEqualWidths ? styles.equal : styles.flexible)}
          >
            <View
              style={[
                styles.segment,
                styles[size],
                index === 0 && styles.first,
                index === options.length - 1 && styles.last,
                isSelected && styles.selected,
              ]}
            >
              {option.icon && <option.icon size={iconSize.button} color={color} />}
              <Text
                variant={isCompact ? 'caption' : 'small'}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { color }]}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedField<const Value>({
  hint,
  ...props
}: ChoiceProps<Value> & { label: string; hint?: string }) {
  return (
    <FormField label={props.label} hint={hint}>
      <SegmentedControl {...props} />
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row' },
  equal: { flex: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  regular: { minHeight: MIN_TOUCH_SIZE - spacing.xs, paddingHorizontal: spacing.xxs },
  compact: { minHeight: 28, paddingHorizontal: spacing.sm },
  first: { borderLeftWidth: 1, borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  last: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
