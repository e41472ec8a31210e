import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCsvWriter } from '@/lib/spreadsheets/csv-writer';

import { readRows } from '../files/support/reading';

function formatCsv(columnNames, rows) {
  const parts = [];
  createCsvWriter(
    columnNames.map((name) => ({ name })),
    (bytes) => parts.push(bytes),
  ).addRows(rows);
  return Buffer.concat(parts).toString();
}

function formatRow(row) {
  return formatCsv(['a', 'b'], [row]).replace('\ufeffa,b\r\n', '');
}

test('the file is UTF-8 with exactly one byte-order mark', () => {
  expect(formatCsv(['region'], [['Süd']])).toBe('\ufeffregion\r\nSüd');
});

test('text and headers are guarded against formulas, but numbers are not', () => {
  expect(formatCsv(['+net'], [['=6*7'], ['@depot'], [-8.5]])).toBe(
    `\ufeff"'+net"\r\n"'=6*7"\r\n"'@depot"\r\n-8.5`,
  );
});

test.each(['=1\n2', ' =1', '\t1'])('%j is guarded', (text) => {
  expect(formatRow([text])).toBe(`"'${text}"`);
});

test.each([
  ['x;=1+1;', "North,x;'=1+1;"],
  ['x\t@A1', "North,x\t'@A1"],
  ['x\n=1+1', 'North,"x\n\'=1+1"'],
  ['x;"=1+1', 'North,"x;\'""=1+1"'],
])('the formula inside %j is guarded', (text, expected) => {
  expect(formatRow(['North', text])).toBe(expected);
});

test('text cannot continue a leading negative number as a formula', () => {
  expect(formatRow([-1, '5+A1'])).toBe('-1,"5+A1"');
});

test('text with a separator and no formula is unchanged', () => {
  expect(formatRow(['North', 'tea; coffee - decaf'])).toBe('North,tea; coffee - decaf');
});

test.each([';', '\t', '|'])('no cell starts a formula when lines are split at %j', (separator) => {
  const text = fc.string({ unit: fc.constantFrom(...'x1 ,;|\t\r\n"=+-@'), maxLength: 8 });
  fc.assert(
    fc.property(text, text, (first, second) => {
      const cells = formatRow([first, second])
        .split(/[\r\n]/)
        .flatMap((line) => line.split(separator));
      expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});

test.each(['+49 30 123', '=6*7', "'=6*7", 'x;-1', 'x\n@y', "'t Hooft"])(
  '%j is imported again unchanged',
  async (text) => {
    const csv = formatCsv(['+note', 'qty'], [[text, 4]]);
    expect(await readRows(csv, { '+note': 'text', qty: 'number' })).toEqual([[text, 4]]);
  },
);
