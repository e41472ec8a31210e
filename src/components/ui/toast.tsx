import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { clearVisibleMessage, type ToastCardProps } from '@/lib/toast';
import { useIsMotionReduced } from '@/theme/reduced-motion';
import { MAX_DIALOG_WIDTH, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Button } from './button';
import { FirstLineIcon } from './first-line-icon';
import { FLOATING_BUTTON_CLEARANCE } from './floating-add-button';
import { Text } from './text';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TONES = {
  success: { icon: IconCircleCheck, colorRole: 'brandText' },
  error: { icon: IconAlertCircle, colorRole: 'dangerText' },
  info: { icon: IconInfoCircle, colorRole: 'mutedText' },
} as const;

function ToastCard({ message, tone = 'success', action }: ToastCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, colorRole } = TONES[tone];
  return (
    <View role="status" style={styles.card}>
      <View style={styles.content}>
        <FirstLineIcon icon={icon} color={colors[colorRole]} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="link"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where its action would still be reachable by screen readers.
  card: ({ isVisible, props }: ToastConfigParams<ToastCardProps>) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => clearVisibleMessage, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      swipeable={false}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + FLOATING_BUTTON_CLEARANCE}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // Only the action takes touches, so a toast never blocks the control beneath it.
  card: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '92%',
    maxWidth: MAX_DIALOG_WIDTH,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    boxShadow: shadows.raised,
  },
  content: { pointerEvents: 'none', flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: 14 },
  message: { flex: 1 },
}));
