import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readColumn, readRows } from './support/reading';

test.each([
  ['1,234,567.8', 1234567.8],
  ['1.234.567,8', 1234567.8],
  ['1\u202f234,5', 1234.5],
  ['1’234.5', 1234.5],
  ['12,34,567', 1234567],
  ['-$1,200.50', -1200.5],
  ['12,5 €', 12.5],
  ['EUR 12.50', 12.5],
  ['($45.10)', -45.1],
  ['45.1-', -45.1],
  ['−3', -3],
  ['8.2%', 0.082],
  ['1.5E+3', 1500],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['１２', 12],
  ['-0', 0],
])('reads %s as %d', async (text, expected) => {
  expect(await readColumn('number', [text])).toEqual([expected]);
});

test.each([
  'n/a',
  'Infinity',
  '1e999',
  '0x10',
  '1,23,4',
  '1.2.3',
  '12€50',
  '5 kg',
  '--5',
  '9007199254740993',
])('refuses %s', async (text) => {
  await expect(readColumn('number', [text])).rejects.toThrow(/Row 2, column “value”.*invalidValues=blank/);
});

test('refuses a second currency in one column', async () => {
  await expect(readColumn('number', ['$5', '€5'])).rejects.toThrow('“€5”');
});

test('blanks invalid cells with invalidValues=blank', async () => {
  expect(await readColumn('number', ['1', 'n/a'], { options: { invalidValues: 'blank' } })).toEqual([
    1,
    null,
  ]);
});

test('asks about a lone 1,250', async () => {
  await expect(readColumn('number', ['1,250'])).rejects.toThrow('decimalMark=point or decimalMark=comma');
});

test('asks about 1,250 in a column that uses both marks', async () => {
  await expect(readColumn('number', ['1,250', '0.5', '0,5'])).rejects.toThrow('decimalMark=point');
});

test.each([
  ['point', 1250],
  ['comma', 1.25],
])('reads 1,250 with decimalMark=%s as %d', async (decimalMark, expected) => {
  expect(await readColumn('number', ['1,250'], { options: { decimalMark } })).toEqual([expected]);
});

test('a later cell settles an earlier ambiguous one', async () => {
  expect(await readColumn('number', ['7', '1,250', '0,5'])).toEqual([7, 1.25, 0.5]);
});

test('another column settles an ambiguous one', async () => {
  expect(await readRows('qty;price\n1.250;0,5', { qty: 'number', price: 'number' })).toEqual([[1250, 0.5]]);
});

test('a point is a decimal point in a comma-separated file', async () => {
  expect(await readRows('item,price\nnut,1.250', { price: 'number' })).toEqual([[1.25]]);
});

const LOCALES = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'es-ES', 'fr-FR', 'sv-SE', 'pt-BR', 'nl-NL'];
const STYLES = [
  { minimumFractionDigits: 2 },
  { style: 'currency', currency: 'EUR' },
  { style: 'currency', currency: 'EUR', currencySign: 'accounting' },
  { style: 'percent', minimumFractionDigits: 1 },
];

test('numbers written in any locale and style read back unchanged', async () => {
  const amounts = fc.array(
    fc.integer().map((cents) => cents / 100),
    { minLength: 1 },
  );
  const property = fc.asyncProperty(
    amounts,
    fc.constantFrom(...LOCALES),
    fc.constantFrom(...STYLES),
    async (values, locale, style) => {
      expect(
        await readColumn(
          'number',
          values.map((value) => value.toLocaleString(locale, style)),
        ),
      ).toEqual(values);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
