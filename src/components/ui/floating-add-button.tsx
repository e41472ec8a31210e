import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { IconButton } from './icon-button';

const DIAMETER = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + spacing.xl + spacing.lg;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** For the `floatingButton` of a `Screen`. */
export function FloatingAddButton(props: FloatingAddButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      {...props}
      icon={IconPlus}
      size={iconSize.navigation}
      color={colors.onSolid}
      style={[styles.button, { bottom: insets.bottom + spacing.xl }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
}));
