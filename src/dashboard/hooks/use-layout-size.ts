import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that gets `onLayout`. It is zero until that view is laid out. */
export function useLayoutSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one reports no size. Keeping the last one saves a redraw on return.
    if (layout.width === 0) return;
    setWidth(Math.floor(layout.width));
    setHeight(Math.floor(layout.height));
  }

  return { width, height, onLayout };
}
