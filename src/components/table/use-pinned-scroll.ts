import { useEffect, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, Platform, type ScrollView, StyleSheet } from 'react-native';

/**
 * Scrolling for a table whose header follows its body sideways and whose first column stays in place.
 * The body returns to its top when `firstRowKey` changes, as with another page or order but not with a refresh.
 */
export function usePinnedScroll(firstRowKey: string | undefined, onOffsetChange: (offset: number) => void) {
  const [scrollX] = useState(() => new Animated.Value(0));
  const verticalScrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    verticalScrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [firstRowKey]);

  const onScroll = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }) => onOffsetChange(nativeEvent.contentOffset.x),
  });

  return {
    verticalScrollRef,
    /** For the `Animated.ScrollView` around the rows. */
    bodyProps: {
      role: 'rowgroup',
      tabIndex: 0,
      horizontal: true,
      bounces: false,
      overScrollMode: 'never',
      scrollEventThrottle: 1,
      onScroll,
    } as const,
    /** For a cell in the body. A browser has no native animation driver, so a translated cell would trail there. */
    pinnedStyle: Platform.OS === 'web' ? styles.sticky : { transform: [{ translateX: scrollX }] },
    /** For cells outside the body. */
    followingStyle: { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
  };
}

export type PinnedScroll = ReturnType<typeof usePinnedScroll>;

const styles = StyleSheet.create({
  sticky: Platform.select({ web: { position: 'sticky', left: 0 }, default: {} }),
});
