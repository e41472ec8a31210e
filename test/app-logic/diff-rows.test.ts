import fc from 'fast-check';
import { expect, test } from 'vitest';

import { diffRows } from '@/components/datasets/grid/diff-rows';

const toRows = (text) => [...text].map((cell) => [cell]);

test.each([
  ['a correction', 'aXcd', [[1, ['X']]]],
  [
    'a deletion before a correction',
    'bcX',
    [
      [0, null],
      [3, ['X']],
    ],
  ],
  ['a correction to another row’s values', 'dbcd', [[0, ['d']]]],
])('names only the rows of %s', (_label, edited, expected) => {
  const { corrections } = diffRows(toRows('abcd'), toRows(edited));
  expect(corrections.map(({ position, cells }) => [position, cells])).toEqual(expected);
});

test('applied to the stored rows, it gives the edited rows', () => {
  const rowsArbitrary = fc.array(fc.tuple(fc.constantFrom('a', 'b', 1, null)));
  const property = fc.property(rowsArbitrary, rowsArbitrary, (storedRows, editedRows) => {
    const { corrections, addedRows } = diffRows(storedRows, editedRows);
    const rows = [...storedRows, ...addedRows];
    for (const { position, cells } of corrections) rows[position] = cells;
    expect(rows.filter((row) => row !== null)).toEqual(editedRows);
  });
  fc.assert(property, { seed: 1 });
});
