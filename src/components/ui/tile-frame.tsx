import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import type { AccentName } from '@/theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { AccentIcon } from './accent-icon';
import { Text } from './text';

interface TileFrameProps extends ViewProps {
  accent: AccentName;
  icon: Icon;
  title: string;
  /** Drawn at the end of the header, 4 points from the edge. */
  headerAction?: ReactNode;
  /** A string becomes a quiet caption. */
  footer?: ReactNode;
  bodyStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The frame of widgets and portal cards. Wrap it in `Touchable` to make the whole tile a button. */
export function TileFrame({
  accent,
  icon,
  title,
  headerAction,
  footer,
  style,
  bodyStyle,
  children,
  ...viewProps
}: TileFrameProps) {
  const styles = useStyles();
  const accentColor = useTheme().accents[accent].base;
  return (
    <View style={[styles.tile, { borderColor: accentColor }, style]} {...viewProps}>
      <View style={[styles.stripe, { backgroundColor: accentColor }]} />
      <View style={styles.header}>
        <AccentIcon icon={icon} accent={accent} />
        <Text
          role="heading"
          weight="semibold"
          align="left"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction ? <View style={styles.actions}>{headerAction}</View> : null}
      </View>
      <View style={[styles.body, bodyStyle]}>{children}</View>
      {footer ? (
        <View style={styles.footer}>
          {typeof footer === 'string' ? (
            <Text variant="caption" tone="muted" style={styles.caption}>
              {footer}
            </Text>
          ) : (
            footer
          )}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  stripe: { height: 4 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE + 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  title: {
    flex: 1,
    marginLeft: spacing.sm,
    marginRight: spacing.xs,
    marginVertical: spacing.xs,
    lineHeight: 18,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  body: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  footer: { borderTopWidth: 1, borderColor: colors.rule },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 6 },
}));
