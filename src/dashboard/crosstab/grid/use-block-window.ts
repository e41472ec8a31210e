import { startTransition, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { CrosstabPresenter } from '../crosstab-presenter';
import type { TableLine } from '../use-table-lines';
import { getBlockWindow, type GridShape } from './block-window';

const SCROLL_PAUSE_MS = 120;

interface GridContent {
  presenter: CrosstabPresenter;
  lines: readonly TableLine[];
}

/**
 * Which blocks of a wide grid are mounted. Whenever its content changes, those in view are drawn first, and the
 * others follow in background renders. `trackOffset` receives the horizontal scroll offset.
 */
export function useBlockWindow({ presenter, lines }: GridContent, shape: GridShape, startsAtEnd: boolean) {
  const [offset, setOffset] = useState(startsAtEnd ? Infinity : 0);
  const lineKeys = lines.map(({ key }) => key).join();
  const [progress, setProgress] = useState({ presenter, lineKeys, batchCount: 0 });
  const batchCount =
    progress.presenter === presenter && progress.lineKeys === lineKeys ? progress.batchCount : 0;
  const blockWindow = getBlockWindow(shape, offset, batchCount);

  useEffect(() => {
    if (!blockWindow.isComplete)
      startTransition(() => setProgress({ presenter, lineKeys, batchCount: batchCount + 1 }));
  }, [blockWindow.isComplete, presenter, lineKeys, batchCount]);

  // A scroll within the window renders nothing, but the next content's window starts from where it ended.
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
