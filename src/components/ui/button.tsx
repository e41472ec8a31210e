import type { Icon } from '@tabler/icons-react-native';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { iconSize, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { BusyIndicator } from './busy-indicator';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLOR_BY_VARIANT = {
  solid: 'onSolid',
  danger: 'onSolid',
  outline: 'text',
  dangerOutline: 'dangerText',
  secondary: 'text',
  ghost: 'text',
  link: 'brandText',
} as const;

interface ButtonProps {
  label: string;
  /** A smaller second line. */
  detail?: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOR_BY_VARIANT;
  size?: 'small' | 'regular';
  icon?: Icon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'solid',
  size = 'regular',
  icon: ButtonIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = detail ? undefined : label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = useTheme().colors[LABEL_COLOR_BY_VARIANT[variant]];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={style}
    >
      <View style={[styles.shape, styles[size], styles[variant]]}>
        {isBusy && <BusyIndicator aria-hidden color={color} style={styles.spinner} />}
        {!isBusy && ButtonIcon && <ButtonIcon size={iconSize.button} color={color} />}
        <View style={styles.texts}>
          <Text
            variant={size === 'small' ? 'small' : 'label'}
            weight="semibold"
            align="center"
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" align="center" numberOfLines={2} style={{ color }}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  small: { minHeight: 34, paddingHorizontal: spacing.md, gap: 6 },
  regular: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: spacing.sm },
  solid: { backgroundColor: colors.brand },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.card, borderColor: colors.border },
  dangerOutline: { backgroundColor: colors.card, borderColor: colors.border },
  secondary: { backgroundColor: colors.fill },
  ghost: {},
  link: { paddingHorizontal: spacing.xs },
  texts: { flexShrink: 1 },
  // Two lines fit the regular height, so a wrapped label does not make one button of a row taller.
  label: { lineHeight: 18 },
  spinner: { width: iconSize.button, height: iconSize.button },
}));
