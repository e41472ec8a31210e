import { readPastedText } from '@server/datasets/files/pasted-cells';
import { expect, test } from 'vitest';

import { toFields } from './support/reading';

const FIELDS = toFields({ region: 'text', amount: 'number' });

function pasteText(text, settings = { fields: FIELDS }) {
  return readPastedText(text, { timeZone: 'UTC', ...settings });
}

test.each([
  [
    'cells without a header by position',
    'North\t1,200.5\r\n\t\r\nSouth\t7\r\n',
    [
      ['North', 1200.5],
      ['South', 7],
    ],
  ],
  ['cells under a header by name', 'Amount\tREGION\n7\tSouth', [['South', 7]]],
  ['a first row in which one value is a field name', 'region\t7', [['region', 7]]],
  ['fewer columns than fields', 'Doe, Jane', [['Doe, Jane', null]]],
  ['a quoted line break', '"North\nEast"\t1', [['North\nEast', 1]]],
  [
    'a cell that only starts with a quotation mark',
    '"Big" tent\t1\nStove\t2',
    [
      ['"Big" tent', 1],
      ['Stove', 2],
    ],
  ],
])('reads %s', async (_kind, text, rows) => {
  expect(await pasteText(text)).toMatchObject({ rows, questions: [] });
});

test('reports filled columns that have no field', async () => {
  expect((await pasteText('South\t7\tnote\t')).skippedColumns).toEqual(['Column 3']);
});

test('asks about a totals row', async () => {
  expect((await pasteText('North\t4\nSouth\t7\nTotal\t11')).questions).toMatchObject([
    { option: 'totalsRow' },
  ]);
});

test('guesses a percentage as a number with its format', async () => {
  expect(await pasteText('rate\n5%', {})).toMatchObject({
    fields: [{ name: 'rate', type: 'number', format: { style: 'percent' } }],
    rows: [[0.05]],
  });
});

test('refuses more rows than the grid holds', async () => {
  await expect(pasteText('North\t1\n'.repeat(1001))).rejects.toThrow('holds up to 1,000 rows');
});
