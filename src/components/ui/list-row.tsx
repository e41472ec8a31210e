import type { Icon } from '@tabler/icons-react-native';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { Children, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFontScale } from '@/theme/font-scale';
import { iconSize, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

/** With less room than this at normal text size, what is beside the title moves below it. */
const MIN_TITLE_WIDTH = 120;
const MIN_WIDTH_BESIDE_ACTION = 128;
const LEADING_WIDTH = 40;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  /** Quiet text at the end of the row. */
  value?: string;
  /** Content at the end of the row that is not itself pressable, such as a badge. */
  trailing?: ReactNode;
  /** A control beside the row, with a touch target of its own. */
  action?: ReactNode;
  /** In place of `action`: icon buttons, the last of which lines up with the chevrons of other rows. */
  iconActions?: ReactNode;
  hasChevron?: boolean;
  /** When defined, the row is a radio button with a check mark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function RowContent({
  title,
  subtitle,
  icon: RowIcon,
  leading,
  value,
  trailing,
  hasChevron,
  isSelected,
  isDestructive,
}: ListRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <>
      {leading}
      {RowIcon && (
        <RowIcon size={iconSize.list} color={isDestructive ? colors.dangerText : colors.mutedText} />
      )}
      <View style={[styles.wrapping, styles.texts]}>
        <View style={[styles.flexible, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text
            weight={isSelected ? 'semibold' : 'medium'}
            tone={isDestructive ? 'danger' : 'default'}
            align="left"
            numberOfLines={Math.round(2 * fontScale)}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="muted" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {isSelected && <IconCheck size={iconSize.list} color={colors.brandText} />}
      {hasChevron && <IconChevronRight size={iconSize.list} color={colors.mutedText} />}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { leading, action, iconActions, isSelected, isDisabled, onPress, accessibilityLabel, style } = props;
  const styles = useStyles();
  const flexBasis = MIN_WIDTH_BESIDE_ACTION * useFontScale() + (leading && action ? LEADING_WIDTH : 0);
  const rowStyle = [
    styles.row,
    styles.flexible,
    { flexBasis },
    Boolean(action || iconActions) && styles.rowBeforeAction,
    style,
  ];
  return (
    <View style={styles.wrapping}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-label={accessibilityLabel}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={rowStyle}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={rowStyle}>
          <RowContent {...props} />
        </View>
      )}
      {action ? <View style={[styles.controls, styles.action]}>{action}</View> : null}
      {iconActions ? <View style={styles.controls}>{iconActions}</View> : null}
    </View>
  );
}

interface ListRowsProps {
  /** Cancels the padding of the surrounding sheet or card, so that rows reach its edges. */
  isFullBleed?: boolean;
  hasDividers?: boolean;
  children: ReactNode;
}

export function ListRows({ isFullBleed, hasDividers = true, children }: ListRowsProps) {
  const styles = useStyles();
  return (
    <View style={isFullBleed && styles.fullBleed}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={hasDividers && index > 0 && styles.divider}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowBeforeAction: { paddingRight: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', paddingRight: spacing.xs },
  action: { paddingRight: spacing.lg, paddingVertical: spacing.sm },
  flexible: { flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1, columnGap: spacing.md, rowGap: spacing.xs },
  value: { flexShrink: 1 },
  fullBleed: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  divider: { borderTopWidth: 1, borderColor: colors.rule },
}));
