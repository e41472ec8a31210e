import type { Icon } from '@tabler/icons-react-native';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';

import { FirstLineIcon } from './first-line-icon';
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
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <FirstLineIcon icon={ICON_BY_TONE[tone]} color={color} variant="small" />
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
