import { startTransition, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { CrosstabPresenter } from '../crosstab-presenter';
import { getBlockWindow, type GridShape } from './block-window';

const SCROLL_PAUSE_MS = 120;

/**
 * Which blocks of a wide grid are mounted. For each new `presenter`, those in view are drawn first, and the others
 * follow in background renders. `trackOffset` receives the horizontal scroll offset.
 */
export function useBlockWindow(presenter: CrosstabPresenter, shape: GridShape, startsAtEnd: boolean) {
  const [offset, setOffset] = useState(startsAtEnd ? Infinity : 0);
  const [progress, setProgress] = useState({ presenter, batchCount: 0 });
  const batchCount = progress.presenter === presenter ? progress.batchCount : 0;
  const blockWindow = getBlockWindow(shape, offset, batchCount);

  useEffect(() => {
    if (!blockWindow.isComplete)
      startTransition(() => setProgress({ presenter, batchCount: batchCount + 1 }));
  }, [blockWindow.isComplete, presenter, batchCount]);

  // A scroll within the window renders nothing, but the next presenter's window starts from where it ended.
  const setOffsetAfterPause = useDebouncedCallback(
    (nextOffset: number) => startTransition(() => setOffset(nextOffset)),
    SCROLL_PAUSE_MS,
  );
  function trackOffset(nextOffset: number): void {
    setOffsetAfterPause(nextOffset);
    if (getBlockWindow(shape, nextOffset, batchCount).start !== blockWindow.start) setOffset(nextOffset);
  }

  return { blockWindow, trackOffset };
}
