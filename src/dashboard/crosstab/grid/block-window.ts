export interface GridShape {
  blockCount: number;
  blockWidth: number;
  cellsPerBlock: number;
  /** The width beside the pinned labels. */
  viewportWidth: number;
}

/** Indexes of blocks. `end` is exclusive. */
interface BlockWindow {
  start: number;
  end: number;
}

/** The blocks within `margin` of the viewport at `offset`, and further ones up to `maxCellCount` cells. */
export function getBlockWindow(
  { blockCount, blockWidth, cellsPerBlock, viewportWidth }: GridShape,
  offset: number,
  { margin, maxCellCount }: { margin: number; maxCellCount: number },
): BlockWindow {
  const requiredCount = Math.ceil((viewportWidth + 2 * margin) / blockWidth) + 1;
  const count = Math.min(blockCount, Math.max(requiredCount, Math.floor(maxCellCount / cellsPerBlock)));
  const centeredStart = Math.round((offset + viewportWidth / 2) / blockWidth - count / 2);
  const start = Math.max(0, Math.min(centeredStart, blockCount - count));
  return { start, end: start + count };
}
