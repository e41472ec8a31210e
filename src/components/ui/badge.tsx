import type { Icon } from '@tabler/icons-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { iconSize, radius, spacing } from '@/theme/tokens';

import { type StatusTone, useStatusColors } from './status-colors';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon: BadgeIcon, style }: BadgeProps) {
  const { backgroundColor, color } = useStatusColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {BadgeIcon && <BadgeIcon size={iconSize.badge} color={color} />}
      <Text variant="micro" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.5} style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
