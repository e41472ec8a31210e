import { type Ref, type RefObject, useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Room below a revealed input for its hint or error. */
const INPUT_MARGIN = 40;

/** Keeps the focused input in view while the sheet shrinks for the keyboard, as Android does by itself. */
export function SheetScrollView({
  ref,
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  function revealFocusedInput(viewportHeight: number) {
    if (!contentRef.current) return;
    // The measurement fails, and nothing scrolls, for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_MARGIN - viewportHeight;
        if (minOffset > scrollOffsetRef.current)
          scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        if (Platform.OS === 'ios') revealFocusedInput(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      {...props}
    />
  );
}
