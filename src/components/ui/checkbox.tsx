import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { playHaptic } from '@/lib/haptics';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Drawn at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A full-width row: box, label and optional trailing content. */
export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  trailing,
  isDisabled,
  accessibilityLabel = label,
  style,
}: CheckboxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      accessibilityHint={description}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      style={[styles.row, style]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <IconCheck size={14} strokeWidth={3} color={colors.onSolid} />}
      </View>
      <View style={styles.texts}>
        <Text align="left">{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
  texts: { flex: 1 },
}));
