import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

/** A browser has no native animation driver. There one element scrolls both ways, and the pinned parts are sticky. */
const IS_WEB = Platform.OS === 'web';

const ScrollOffsetContext = createContext<Animated.Value | number>(0);

/** In a browser, the view's own methods would reset the other axis. */
function setElementOffset(
  scrollView: ScrollView | null,
  name: 'scrollLeft' | 'scrollTop',
  offset: number,
): void {
  if (scrollView) (scrollView.getScrollableNode() as HTMLElement)[name] = offset;
}

export function TableRow({ style, ...props }: ViewProps) {
  return <View role="row" {...props} style={[styles.row, style]} />;
}

/** A part of a row that stays at the left edge of its `TableScrollView`. */
export function PinnedView({ style, ...props }: ViewProps) {
  const translateX = use(ScrollOffsetContext);
  return IS_WEB ? (
    <View {...props} style={[styles.pinned, style]} />
  ) : (
    <Animated.View {...props} style={[styles.pinned, style, { transform: [{ translateX }] }]} />
  );
}

interface TableScrollViewProps {
  header: ReactNode;
  footer?: ReactNode;
  /** The rows between them. */
  children: ReactNode;
  contentWidth: number;
  /** As tall as its rows. Otherwise they scroll between the header and the footer. */
  isInline: boolean;
  /** The rows return to their top when it changes, as with another page or order but not with a refresh. */
  firstRowKey: string | undefined;
  startsAtEnd?: boolean;
  snapToOffsets?: number[];
  onOffsetChange: (offset: number) => void;
}

/** Moves the header, the rows and the footer sideways as one, so that no script has to keep them aligned. */
export function TableScrollView(props: TableScrollViewProps) {
  const { header, footer, children, contentWidth, isInline, firstRowKey, startsAtEnd, snapToOffsets } = props;
  const [scrollX] = useState(() => new Animated.Value(0));
  const horizontalScrollRef = useRef<ScrollView>(null);
  const verticalScrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (IS_WEB) setElementOffset(horizontalScrollRef.current, 'scrollTop', 0);
    else verticalScrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [firstRowKey]);

  const alignedWidthRef = useRef(0);
  /** Not for a change of height alone, as when a group expands. */
  function scrollToStartPosition(width: number) {
    if (!startsAtEnd || width === alignedWidthRef.current) return;
    alignedWidthRef.current = width;
    if (IS_WEB) setElementOffset(horizontalScrollRef.current, 'scrollLeft', width);
    else horizontalScrollRef.current?.scrollToEnd({ animated: false });
  }

  const onScroll = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: !IS_WEB,
    listener: ({ nativeEvent }) => props.onOffsetChange(nativeEvent.contentOffset.x),
  });

  return (
    <Animated.ScrollView
      ref={horizontalScrollRef}
      role="rowgroup"
      tabIndex={0}
      horizontal
      bounces={false}
      overScrollMode="never"
      snapToOffsets={snapToOffsets}
      decelerationRate={snapToOffsets ? 'fast' : 'normal'}
      scrollEventThrottle={1}
      onScroll={onScroll}
      onContentSizeChange={scrollToStartPosition}
      style={[styles.shrinking, !isInline && styles.bidirectional]}
      contentContainerStyle={styles.content}
    >
      <ScrollOffsetContext value={scrollX}>
        <View style={{ width: contentWidth }}>
          <View style={styles.header}>{header}</View>
          {isInline || IS_WEB ? (
            children
          ) : (
            <ScrollView ref={verticalScrollRef} nestedScrollEnabled style={styles.shrinking}>
              {children}
            </ScrollView>
          )}
          <View style={styles.footer}>{footer}</View>
        </View>
      </ScrollOffsetContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexGrow: 0, flexShrink: 1 },
  // A row that is a stacking context would get a compositor layer of its own.
  row: { flexDirection: 'row', ...(IS_WEB && { zIndex: 'auto' as never }) },
  pinned: { zIndex: 1, ...(IS_WEB && { position: 'sticky', left: 0 }) },
  bidirectional: IS_WEB ? { overflowY: 'auto' } : {},
  content: IS_WEB ? { alignSelf: 'flex-start' } : {},
  header: IS_WEB ? { position: 'sticky', top: 0, zIndex: 2 } : {},
  footer: IS_WEB ? { position: 'sticky', bottom: 0, zIndex: 2 } : {},
});
