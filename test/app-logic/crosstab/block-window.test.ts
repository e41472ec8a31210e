import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { getBlockWindow } from '@/dashboard/crosstab/grid/block-window';

const SHAPE = { blockCount: 25, blockWidth: 70, cellsPerBlock: 50, viewportWidth: 220 };

test('a window holds every block in view, whatever the cell limit', () => {
  for (const offset of range(0, 1_531, 9)) {
    const { start, end } = getBlockWindow(SHAPE, offset, { margin: 0, maxCellCount: 1 });
    expect(start * SHAPE.blockWidth).toBeLessThanOrEqual(offset);
    expect(end * SHAPE.blockWidth).toBeGreaterThanOrEqual(offset + SHAPE.viewportWidth);
  }
});

test('a window at the end grows towards the start, up to the cell limit', () => {
  expect(getBlockWindow(SHAPE, Infinity, { margin: 0, maxCellCount: 500 })).toEqual({ start: 15, end: 25 });
});

test('a grid within the cell limit is one window', () => {
  expect(getBlockWindow(SHAPE, 700, { margin: 0, maxCellCount: 1_500 })).toEqual({ start: 0, end: 25 });
});
