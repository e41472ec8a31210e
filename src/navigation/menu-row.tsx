import type { Icon } from '@tabler/icons-react-native';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

interface MenuRowProps {
  icon: Icon;
  label: string;
  isCurrent: boolean;
  /** Disables the row and is shown below its label. */
  disabledReason?: string;
  onPress: () => void;
}

export function MenuRow({ icon: RowIcon, label, isCurrent, disabledReason, onPress }: MenuRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = isCurrent ? 'onSolid' : 'default';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={disabledReason}
      accessibilityState={{ selected: isCurrent }}
      feedback={isCurrent ? 'fade' : 'highlight'}
      isDisabled={disabledReason !== undefined}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <RowIcon size={iconSize.list} color={isCurrent ? colors.onSolid : colors.mutedText} />
      <View style={styles.text}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {disabledReason ? (
          <Text variant="caption" tone={tone}>
            {disabledReason}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  currentRow: { backgroundColor: colors.brand },
  text: { flex: 1 },
}));
