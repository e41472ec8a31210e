import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PinnedFontScale } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

/** What a sheet wraps its `footer` in. An unscrollable sheet's child may draw it, to share state with it. */
export function SheetFooter({ children }: PropsWithChildren) {
  return (
    <View style={useStyles().footer}>
      <PinnedFontScale>{children}</PinnedFontScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
