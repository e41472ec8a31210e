import { type ReactNode, useId, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HorizontalScrollView } from '@/components/ui/horizontal-scroll-view';
import { useIsMotionReduced } from '@/theme/reduced-motion';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface ChipScrollerProps {
  /** Keeps the last chip in view as chips are added. */
  isPinnedToEnd?: boolean;
  children: ReactNode;
}

/** One row of chips that scrolls sideways and fades into the page at its end. */
export function ChipScroller({ isPinnedToEnd = false, children }: ChipScrollerProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View style={styles.container}>
      <HorizontalScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => {
          if (isPinnedToEnd) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
        }}
      >
        {children}
      </HorizontalScrollView>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
              <Stop offset="1" stopColor={colors.page} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: spacing.lg, pointerEvents: 'none' },
});
