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
