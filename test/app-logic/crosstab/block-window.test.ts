import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { getBlockWindow } from '@/dashboard/crosstab/grid/block-window';

const SHAPE = { blockCount: 25, blockWidth: 70, cellsPerBlock: 50, viewportWidth: 220 };

test('the first window holds every block in view', () => {
  for (const offset of range(0, 1_531, 9)) {
    const { start, end } = getBlockWindow(SHAPE, offset, 0);
    expect(start * SHAPE.blockWidth).toBeLessThanOrEqual(offset);
    expect(end * SHAPE.blockWidth).toBeGreaterThanOrEqual(offset + SHAPE.viewportWidth);
  }
});

test('each batch extends a window at the end towards the start', () => {
  expect(range(3).map((batchCount) => getBlockWindow(SHAPE, Infinity, batchCount))).toEqual([
    { start: 20, end: 25, isComplete: false },
    { start: 17, end: 25, isComplete: false },
    { start: 14, end: 25, isComplete: false },
  ]);
});

test('the complete window of a grid within the cell limit holds all blocks', () => {
  expect(getBlockWindow(SHAPE, 700, 20)).toEqual({ start: 0, end: 25, isComplete: true });
});

test('the complete window of a larger grid is centred on the viewport', () => {
  const shape = { ...SHAPE, blockWidth: 220, cellsPerBlock: 150 };

  expect(getBlockWindow(shape, 2_640, 20)).toEqual({ start: 8, end: 18, isComplete: true });
});
