import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text } from './text';

interface CardProps {
  title?: string;
  description?: string;
  icon?: Icon;
  /** Icon buttons at the end of the title row. */
  headerAction?: ReactNode;
  /** False lets rows or a table reach the edges. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  description,
  icon: TitleIcon,
  headerAction,
  isPadded = true,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, style]}>
      {title ? (
        <View style={styles.header}>
          <View style={styles.titleRow}>
            {TitleIcon && <TitleIcon size={iconSize.list} color={colors.mutedText} />}
            <Text role="heading" variant="subheading" style={styles.title}>
              {title}
            </Text>
            {headerAction ? <View style={styles.action}>{headerAction}</View> : null}
          </View>
          {description ? (
            <Text variant="small" tone="muted">
              {description}
            </Text>
          ) : null}
        </View>
      ) : null}
      <View style={[styles.body, isPadded && styles.padded]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  header: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The 44-point touch target overlaps the header's padding.
  action: { marginVertical: -10, marginRight: -spacing.md },
  body: { flexGrow: 1, flexShrink: 1 },
  padded: { padding: spacing.lg, gap: spacing.lg },
}));
