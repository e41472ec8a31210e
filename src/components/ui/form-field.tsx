import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { Text } from './text';

export interface FormFieldProps {
  label: string;
  /** Hides the visible label. The control still announces it. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its hint or error below. */
export function FormField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FormFieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {note ? (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });

/** The box that text, search, date and select fields share. */
export const useInputBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.success, boxShadow: `0 0 0 1px ${colors.success}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  disabled: { opacity: 0.5 },
  value: { flex: 1 },
  trailing: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
