import type { Icon } from '@tabler/icons-react-native';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `outline` is a bordered square for toolbars; `round` is a filled disc. */
  variant?: 'plain' | 'outline' | 'round';
  size?: number;
  color?: string;
  /** Shown in a bubble when above zero. */
  count?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = iconSize.list,
  color,
  count,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const button = (
    <Touchable
      aria-label={label}
      accessibilityValue={count ? { text: String(count) } : undefined}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.centered, style]}
    >
      <View style={[styles.centered, styles[variant]]}>
        <Glyph icon={icon} size={size} color={color ?? colors.text} />
      </View>
    </Touchable>
  );

  if (count === undefined) return button;
  return (
    <View>
      {button}
      {count > 0 && (
        <View aria-hidden style={[styles.centered, styles.bubble]}>
          <Text variant="micro" weight="bold" tone="onSolid" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  plain: {},
  outline: {
    width: 40,
    height: 40,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  round: { width: 34, height: 34, borderRadius: radius.pill, backgroundColor: colors.fill },
  bubble: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
