import { Platform, type StyleProp, StyleSheet, Switch, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({ label, description, value, onChange, isDisabled, style }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      {/* The label extends the touch target; screen readers and keyboards use the switch itself. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </Touchable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colors.borderStrong, true: colors.brand }}
        thumbColor={colors.onSolid}
        {...Platform.select({ web: { activeThumbColor: colors.onSolid } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingRight: spacing.md },
});
