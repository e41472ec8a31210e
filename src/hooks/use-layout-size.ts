import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** The size of the view that gets `layoutProps`. It is zero until that view is laid out. */
export function useLayoutSize() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const setSize = useCallback((newWidth = 0, newHeight = 0) => {
    // A screen under another one reports no size. Keeping the last one saves a redraw on return.
    if (newWidth === 0) return;
    setWidth(Math.floor(newWidth));
    setHeight(Math.floor(newHeight));
  }, []);

  // `onLayout` reports only after the first paint, which would show an empty chart.
  useLayoutEffect(() => setSize(ref.current?.offsetWidth, ref.current?.offsetHeight), [setSize]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => setSize(layout.width, layout.height);
  return { width, height, layoutProps: { ref, onLayout } };
}
