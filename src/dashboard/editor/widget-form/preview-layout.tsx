import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { WidgetTile } from '../../components/widget-tile';

/** In a shorter window, a pinned preview would leave too little room for the form. */
const MIN_WINDOW_HEIGHT_TO_PIN = 780;
const MAX_PINNED_HEIGHT_RATIO = 0.4;

interface PreviewProps {
  definition: WidgetDefinition;
  filters: Filter[];
  maxHeight: number;
}

/** Never shrinks, so that the form does not move under the finger each time the preview reloads. */
function Preview({ definition, filters, maxHeight }: PreviewProps) {
  const styles = useStyles();
  const [tallestHeight, setTallestHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setTallestHeight(Math.max(tallestHeight, Math.floor(nativeEvent.layout.height)))
      }
      style={[styles.preview, { minHeight: Math.min(tallestHeight, maxHeight) }]}
    >
      <WidgetTile definition={definition} filters={filters} isInteractive={false} />
    </View>
  );
}

interface PreviewLayoutProps {
  preview: WidgetDefinition | null;
  filters: Filter[];
  children: ReactNode;
}

/** A scrolling form under a live preview, which stays in view while there is room for both. */
export function PreviewLayout({ preview, filters, children }: PreviewLayoutProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPinned = height / fontScale >= MIN_WINDOW_HEIGHT_TO_PIN;
  const maxHeight = height * MAX_PINNED_HEIGHT_RATIO;
  const tile = preview && (
    <Preview
      key={`${preview.type}:${preview.dimension}`}
      definition={preview}
      filters={filters}
      maxHeight={maxHeight - 2 * spacing.sm}
    />
  );

  return (
    <>
      {tile && isPinned && !isKeyboardVisible && (
        <ScrollView
          tabIndex={0}
          style={[styles.pinned, { maxHeight }]}
          contentContainerStyle={styles.pinnedContent}
        >
          {tile}
        </ScrollView>
      )}
      <SheetScrollView contentContainerStyle={styles.form}>
        {!isPinned && tile}
        {children}
      </SheetScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { justifyContent: 'center' },
  pinned: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  pinnedContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  form: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
