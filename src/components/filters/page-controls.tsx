import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

/** The strip at the bottom of a field's page, where a thumb reaches it. It makes room for the keyboard. */
export function PageControls({ children }: PropsWithChildren) {
  const styles = useStyles();
  return useIsKeyboardVisible() ? null : <View style={styles.controls}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, backgroundColor: colors.surface },
}));
