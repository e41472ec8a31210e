import type { Icon } from '@tabler/icons-react-native';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { playHaptic } from '@/lib/haptics';
import { Glyph } from './glyph';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const CHIP_ICON_SIZE = 14;
/** Fully round for one line at any text size, without cutting into a label that wraps. */
const PILL_RADIUS = 25;

interface ChipProps {
  label: string;
  icon?: Icon;
  /** Quiet text after the label, such as a row count. */
  detail?: string;
  /** Drawn after `detail`. */
  trailing?: ReactNode;
  /** `checkbox` and `radio` announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Looks unavailable but can still be pressed. */
  isDimmed?: boolean;
  /** States something that the user cannot change. */
  isFilled?: boolean;
  isDisabled?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Adds a cross, labelled "Remove <label>". */
  onRemove?: () => void;
  accessibilityLabel?: string;
}

/** The pill is 32 points high within a 44-point touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  icon,
  detail,
  trailing,
  role = 'button',
  isSelected = false,
  isDimmed,
  isFilled,
  isDisabled,
  hasChevron,
  onPress,
  onRemove,
  accessibilityLabel,
}: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unselectedColor = isDimmed ? colors.mutedText : colors.text;
  const color = isSelected ? colors.brandText : unselectedColor;
  const contentStyle = [styles.content, onRemove && styles.contentBeforeRemove];

  const content = (
    <>
      {icon && <Glyph icon={icon} size={CHIP_ICON_SIZE} color={color} />}
      <Text
        variant="small"
        weight="medium"
        numberOfLines={role === 'button' ? 1 : undefined}
        ellipsizeMode="middle"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="small" tone={isSelected ? 'brand' : 'muted'} isTabular>
          {detail}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Glyph icon={IconChevronDown} size={CHIP_ICON_SIZE} color={color} />}
    </>
  );

  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.pill,
          isDimmed && styles.dimmed,
          isFilled && styles.filled,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      />
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={role === 'button' ? undefined : isSelected}
          aria-label={accessibilityLabel}
          isDisabled={isDisabled}
          onPress={() => {
            playHaptic('selection');
            onPress();
          }}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {onRemove && (
        <IconButton
          icon={IconX}
          size={CHIP_ICON_SIZE}
          color={color}
          label={t('removeItem', { label })}
          isDisabled={isDisabled}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', flexShrink: 1, maxWidth: 280 },
  pill: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  dimmed: { borderStyle: 'dashed', backgroundColor: colors.transparent },
  filled: { backgroundColor: colors.fill },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: 13,
  },
  contentBeforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
  remove: { marginLeft: -spacing.md, paddingLeft: spacing.sm },
}));
