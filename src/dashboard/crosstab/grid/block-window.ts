const MAX_MOUNTED_CELLS = 1_500;
/** How many cells one background render adds. */
const BATCH_CELL_COUNT = 150;
/** However many cells a block has, a complete window is this many viewports wide. */
const MIN_VIEWPORT_COUNT = 5;

export interface GridShape {
  blockCount: number;
  blockWidth: number;
  cellsPerBlock: number;
  /** The width beside the pinned labels. */
  viewportWidth: number;
}

/** Indexes of blocks. `end` is exclusive. */
export interface BlockWindow {
  start: number;
  end: number;
  /** Further batches would add no block. */
  isComplete: boolean;
}

/** The blocks in view at `offset`, and `batchCount` batches of those around them. */
export function getBlockWindow(
  { blockCount, blockWidth, cellsPerBlock, viewportWidth }: GridShape,
  offset: number,
  batchCount: number,
): BlockWindow {
  const countBlocks = (width: number) => Math.ceil(width / blockWidth) + 1;
  const maxCount = Math.min(
    blockCount,
    Math.max(countBlocks(MIN_VIEWPORT_COUNT * viewportWidth), Math.floor(MAX_MOUNTED_CELLS / cellsPerBlock)),
  );
  const addedCount = batchCount * Math.ceil(BATCH_CELL_COUNT / cellsPerBlock);
  const count = Math.min(maxCount, countBlocks(viewportWidth) + addedCount);
  const centeredStart = Math.round((offset + viewportWidth / 2) / blockWidth - count / 2);
  const start = Math.max(0, Math.min(centeredStart, blockCount - count));
  return { start, end: start + count, isComplete: count === maxCount };
}
