import { startTransition, useDeferredValue, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { getBlockWindow, type GridShape } from './block-window';

const MAX_MOUNTED_CELLS = 1_500;
const MAX_PRESSABLE_CELLS = 250;
const SCROLL_PAUSE_MS = 120;

/**
 * Which blocks of a wide grid are mounted, and which of those can be pressed. Mounting buttons takes too long for
 * a scroll, so they follow when it pauses. `trackOffset` receives the horizontal scroll offset.
 */
export function useBlockWindows(shape: GridShape, startsAtEnd: boolean) {
  const { blockCount, viewportWidth } = shape;
  const initialOffset = startsAtEnd ? Infinity : 0;
  const [pausedOffset, setPausedOffset] = useState(initialOffset);
  const [roundedOffset, setRoundedOffset] = useState(initialOffset);
  const pressable = getBlockWindow(shape, pausedOffset, { margin: 0, maxCellCount: MAX_PRESSABLE_CELLS });
  const mounted = getBlockWindow(shape, roundedOffset, {
    margin: 2 * viewportWidth,
    maxCellCount: MAX_MOUNTED_CELLS,
  });
  // The blocks out of view mount in a background render.
  const isFirstRender = useDeferredValue(false, pressable.end - pressable.start < blockCount);

  const trackPause = useDebouncedCallback(
    (offset: number) => startTransition(() => setPausedOffset(offset)),
    SCROLL_PAUSE_MS,
  );
  function trackOffset(offset: number): void {
    trackPause(offset);
    if (mounted.end - mounted.start < blockCount) {
      setRoundedOffset(Math.round(offset / viewportWidth) * viewportWidth);
    }
  }

  return { mounted: isFirstRender ? pressable : mounted, pressable, trackOffset };
}
