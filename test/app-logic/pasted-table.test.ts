import { describe, expect, test } from 'vitest';

import { createCellParser } from '@/components/datasets/grid/cell-parser';
import { alignPastedRows, guessPastedFields, splitPastedText } from '@/components/datasets/grid/pasted-table';
import { getFormatters } from '@/i18n/use-formatters';

const FIELDS = [
  { name: 'region', type: 'text' },
  { name: 'amount', type: 'number' },
];

describe('splitPastedText', () => {
  test('drops blank lines', () => {
    expect(splitPastedText('North\t1,200\r\n\t\r\nSouth\t7\r\n')).toEqual([
      ['North', '1,200'],
      ['South', '7'],
    ]);
  });

  test('keeps a quoted line break inside its cell', () => {
    expect(splitPastedText('"North\nEast"\t1')).toEqual([['North\nEast', '1']]);
  });

  test('keeps the rows after a cell that only starts with a quotation mark', () => {
    expect(splitPastedText('"Big" tent\t1\nStove\t2')).toEqual([
      ['"Big" tent', '1'],
      ['Stove', '2'],
    ]);
  });
});

describe('alignPastedRows', () => {
  test('orders columns by a header row', () => {
    expect(alignPastedRows(splitPastedText('Amount\tREGION\n7\tSouth'), FIELDS).rows).toEqual([
      ['South', '7'],
    ]);
  });

  test('keeps a first row in which one value happens to be a field name', () => {
    expect(alignPastedRows([['region', '7']], FIELDS).rows).toEqual([['region', '7']]);
  });

  test('counts filled columns that have no field', () => {
    expect(alignPastedRows([['South', '7', 'note', '']], FIELDS).skippedColumnCount).toBe(1);
  });
});

test.each([
  ['1,200\n$5', 'number'],
  ['2026-06-01\n6/2/2026', 'date'],
  ['007\n7', 'text'],
  ['12345678901234567', 'text'],
  ['5\nNA', 'text'],
])('a pasted column of %j is guessed as %s', (cells, type) => {
  const { fields } = guessPastedFields(
    splitPastedText(`value\n${cells}`),
    createCellParser(getFormatters('en')),
  );

  expect(fields).toEqual([{ name: 'value', type }]);
});
