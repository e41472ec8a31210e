import type { Icon } from '@tabler/icons-react-native';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';

import { type StatusTone, useStatusColors } from './status-colors';
import { Text } from './text';

const ICON_BY_TONE: Record<StatusTone, Icon> = {
  neutral: IconInfoCircle,
  brand: IconCircleCheck,
  warning: IconAlertTriangle,
  danger: IconAlertCircle,
};

interface NoticeProps {
  message: string;
  tone?: StatusTone;
  style?: StyleProp<ViewStyle>;
}

/** An inline message, such as the reason why a form was refused. */
export function Notice({ message, tone = 'neutral', style }: NoticeProps) {
  const { backgroundColor, color } = useStatusColors(tone);
  const ToneIcon = ICON_BY_TONE[tone];
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <ToneIcon size={18} color={color} />
      <Text variant="small" weight="medium" style={[styles.message, { color }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  message: { flex: 1 },
});
