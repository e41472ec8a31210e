import { expect, it } from 'vitest';

import { shrinkTextColumns, splitIntoBands } from '@/components/table/table-layout';

it.each([
  [[300], [[0]]],
  [[100, 100, 100.0001], [[0, 1, 2]]],
  [
    [100, 100, 100, 240, 50],
    [
      [0, 1, 2],
      [0, 3],
      [0, 4],
    ],
  ],
])('columns of the widths %j continue in bands that repeat the first', (widths, expectedBands) => {
  expect(splitIntoBands(widths, 300)).toEqual(expectedBands);
});

it('narrows text, never numbers, to fit an image', () => {
  expect(shrinkTextColumns([{ type: 'number' }, { type: 'text' }], [120, 240], 300)).toEqual([120, 180]);
});
