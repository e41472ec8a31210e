import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { iconSize, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { type StatusTone, useStatusColors } from './status-colors';
import { Text } from './text';

/** In a lower window, at normal text size, the large icon would push the buttons out of view. */
const MIN_HEIGHT_FOR_LARGE_ICON = 600;

interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: StatusTone;
  /** For use inside a tile, card or sheet. */
  isCompact?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon: StateIcon,
  title,
  message,
  tone = 'brand',
  isCompact = false,
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const { backgroundColor: tint, color } = useStatusColors(tone);
  // The neutral tint is nearly the colour of the page.
  const backgroundColor = tone === 'neutral' && !isCompact ? colors.card : tint;
  const { height, fontScale } = useWindowDimensions();
  const hasSmallIcon = isCompact || height / fontScale < MIN_HEIGHT_FOR_LARGE_ICON;
  return (
    <View style={[styles.state, hasSmallIcon && styles.compactState]}>
      <View style={[styles.disc, hasSmallIcon && styles.compactDisc, { backgroundColor }]}>
        <StateIcon
          size={hasSmallIcon ? iconSize.list : iconSize.state}
          strokeWidth={hasSmallIcon ? 2 : 1.5}
          color={color}
        />
      </View>
      <Text
        role={isCompact ? undefined : 'heading'}
        variant={isCompact ? 'label' : 'title'}
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      {message ? (
        <Text variant={isCompact ? 'small' : 'bodyLarge'} tone="muted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={!isCompact && styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  compactState: { gap: spacing.xs, paddingVertical: spacing.md },
  disc: { marginBottom: spacing.md, padding: 28, borderRadius: radius.pill },
  compactDisc: { marginBottom: spacing.xs, padding: 10 },
  text: { maxWidth: 300 },
  actions: { gap: spacing.md, minWidth: 220, marginTop: spacing.lg },
});
