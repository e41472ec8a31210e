import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCsvFile } from '@/dashboard/share/csv';

function formatRow(row) {
  const { bytes } = createCsvFile('', { columns: [{ name: 'a' }, { name: 'b' }], rows: [row] });
  return new TextDecoder().decode(bytes).replace('a,b\r\n', '');
}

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
