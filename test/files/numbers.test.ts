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
  ['€ -', 0],
  ['37:45', 37.75],
])('reads %s as %d', async (text, expected) => {
  expect(await readColumn('number', [text])).toEqual([expected]);
});

test.each([
  'tbd',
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
  expect(await readColumn('number', ['1', 'tbd'], { options: { invalidValues: 'blank' } })).toEqual([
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

test.each(['NULL', 'n/a', 'NaN', '--'])('%s among numbers is blank', async (text) => {
  expect(await readColumn('number', ['1', text])).toEqual([1, null]);
});

test('the spellings of one currency are not a second currency', async () => {
  expect(await readColumn('number', ['£5', 'GBP 6', '9 GBP'])).toEqual([5, 6, 9]);
});

test('the less frequent currency is the one that is blanked', async () => {
  expect(await readColumn('number', ['€5', '$6', '$9'], { options: { invalidValues: 'blank' } })).toEqual([
    null,
    6,
    9,
  ]);
});

test('asks for the sign of a credit', async () => {
  await expect(readColumn('number', ['12.00 CR'])).rejects.toThrow(
    'creditSign=positive or creditSign=negative',
  );
});

test.each([
  ['positive', [12, -5]],
  ['negative', [-12, 5]],
])('reads CR and DR with creditSign=%s', async (creditSign, expected) => {
  expect(await readColumn('number', ['12.00 CR', '5.00Dr'], { options: { creditSign } })).toEqual(expected);
});

test.each([
  ['a period', 'other;qty\n09.2025;3.400'],
  ['a position', 'other;qty\n1.10;3.400'],
  ['a comma as separator, for euros', 'other,qty\n1,3.400 €'],
  ['a comma as separator, beside a number without decimals', 'other,qty\n1,3.400\n1,11.250\n1,800'],
])('%s is no evidence for a decimal point', async (_kind, content) => {
  await expect(readRows(content, { other: 'number', qty: 'number' })).rejects.toThrow('decimalMark=comma');
});
