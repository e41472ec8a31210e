import { parseJsonRows } from '@server/datasets/files/json-rows';
import { expect, test } from 'vitest';

import { readRows, toFields, toRows } from './support/reading';

const TYPES = { region: 'text', amount: 'number' };
const SETTINGS = { fields: toFields(TYPES), timeZone: 'UTC' };

test.each(['[{"Region":"North","amount":1}]', '{"rows":[{"region":"North","amount":"1"}]}'])(
  'reads the file %s',
  async (content) => {
    expect(await readRows(content, TYPES)).toEqual([['North', 1]]);
  },
);

test('missing, null and empty values are blank', () => {
  const rows = parseJsonRows([{}, { region: null, amount: null }, { region: ' ', amount: '' }], SETTINGS);
  expect(toRows(rows)).toEqual(Array(3).fill([null, null]));
});

test('unknown keys are reported', () => {
  expect(parseJsonRows([{ region: 'North', amt: 1 }], SETTINGS).skippedColumns).toEqual(['amt']);
});

test('a field may be named __proto__', () => {
  const settings = { fields: [{ name: '__proto__', type: 'number' }], timeZone: 'UTC' };
  expect(toRows(parseJsonRows(JSON.parse('[{"__proto__":5},{}]'), settings))).toEqual([[5], [null]]);
});

test.each([
  ['invalidInput', { region: 'North' }],
  ['rowNotObject', [['North', 1]]],
  ['rowNotObject', [{ region: { name: 'North' } }]],
  ['rowNotObject', [{ amount: 1, AMOUNT: 2 }]],
  ['noMatchingColumns', [{ area: 'North' }]],
  ['numberInvalid', [{ amount: true }]],
])('refuses with %s: %j', (reason, rows) => {
  expect(() => parseJsonRows(rows, SETTINGS)).toThrow(expect.objectContaining({ reason }));
});

test('a file in which a key was renamed is refused', async () => {
  await expect(readRows('[{"region":"North","amount_usd":1}]', TYPES)).rejects.toThrow(
    /“amount”.*missingFields=blank/,
  );
});

test('a file that only omits a key loads it as blank', async () => {
  expect(await readRows('[{"region":"North"}]', TYPES)).toEqual([['North', null]]);
});
