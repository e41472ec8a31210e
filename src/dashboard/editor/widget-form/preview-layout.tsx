import type { WidgetDefinition } from '@core/widgets';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { WidgetTile } from '../../components/widget-tile';

/** In a shorter window, a pinned preview would leave too little room for the form. */
const MIN_WINDOW_HEIGHT_TO_PIN = 720;
const MAX_PINNED_HEIGHT_RATIO = 0.38;

/** A scrolling form under a live preview, which stays in view while there is room for both. */
export function PreviewLayout({
  preview,
  children,
}: {
  preview: WidgetDefinition | null;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPinned = height / fontScale >= MIN_WINDOW_HEIGHT_TO_PIN;
  const tile = preview && <WidgetTile key={preview.type} definition={preview} isInteractive={false} />;

  return (
    <>
      {tile && isPinned && !isKeyboardVisible && (
        <ScrollView
          style={[styles.pinned, { maxHeight: height * MAX_PINNED_HEIGHT_RATIO }]}
          contentContainerStyle={styles.pinnedContent}
        >
          {tile}
        </ScrollView>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        {!isPinned && tile}
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pinned: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  pinnedContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  form: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
