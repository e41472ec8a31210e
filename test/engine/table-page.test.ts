import { expect, it } from 'vitest';

import { createTable, runWidget } from './support/run-widget';

const stores = createTable({ store: 'text', amount: 'number' }, [
  ['Store 10', 1],
  [null, 2],
  ['store 2', 3],
  ['Épicerie', 4],
  ['store 2', 5],
]);

it.each([
  ['asc', [4, 3, 5, 1, 2]],
  ['desc', [1, 3, 5, 4, 2]],
])('sorts text %s alphabetically, with equal values in load order and blanks last', (direction, expected) => {
  const options = { columns: ['amount'], rowSort: { field: 'store', direction } };
  expect(runWidget(stores, { type: 'table', options }).table.rows.flat()).toEqual(expected);
});

it('gives the last page for an index past the end', () => {
  const table = createTable(
    { amount: 'number' },
    Array.from({ length: 51 }, (_unused, index) => [index]),
  );
  expect(runWidget(table, { type: 'table' }, { pageIndex: 9 }).table).toMatchObject({
    pageIndex: 1,
    rows: [[50]],
  });
});

it.each([
  ['within the leading labels', 0, 'Store 600'],
  ['that straddles their end', 5, 'Store 350'],
  ['after them', 11, 'Store 50'],
])('sorts a page %s', (_name, pageIndex, expectedFirstLabel) => {
  const rows = Array.from({ length: 600 }, (_unused, index) => [`Store ${index + 1}`]);
  const options = { columns: ['store'], rowSort: { field: 'store', direction: 'desc' } };
  const { table } = runWidget(
    createTable({ store: 'text' }, rows),
    { type: 'table', options },
    { pageIndex },
  );
  expect([table.rows[0][0], table.rows.length]).toEqual([expectedFirstLabel, 50]);
});
