import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, radius, spacing } from '@/theme/tokens';

import { type StatusTone, useStatusColors } from './status-colors';
import { Text } from './text';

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
  isCompact,
  children,
}: EmptyStateProps) {
  const { backgroundColor, color } = useStatusColors(tone);
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      <View style={[styles.disc, isCompact && styles.compactDisc, { backgroundColor }]}>
        <StateIcon
          size={isCompact ? iconSize.list : iconSize.state}
          strokeWidth={isCompact ? 2 : 1.5}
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
