import { expect, test } from 'vitest';

import { listOptionsAsked, previewFile, toFields } from './support/reading';

test('leading zeros and "NA" stay text', async () => {
  const preview = await previewFile('store,zone,qty\n007,NA,1\n07,NA,2\n7,EU,4');
  expect(preview.sampleRows).toEqual([
    ['007', 'NA', 1],
    ['07', 'NA', 2],
    ['7', 'EU', 4],
  ]);
});

test('a leading zero in the last of many rows makes the column text', async () => {
  const preview = await previewFile(`postcode,qty\n${'10115,1\n'.repeat(5000)}01067,1`);
  expect(preview.fields[0].type).toBe('text');
});

test('an id too long for a number stays text', async () => {
  expect((await previewFile('id,qty\n12345678901234567890,1')).sampleRows).toEqual([
    ['12345678901234567890', 1],
  ]);
});

test('an international phone number keeps its plus sign', async () => {
  expect((await previewFile('phone,change\n+4930901820,+15')).sampleRows).toEqual([['+4930901820', 15]]);
});

test('duplicate, empty and over-long headers get usable names', async () => {
  const longName = 'n'.repeat(50);
  const preview = await previewFile(`Amount,amount,,${longName},${longName}\n1,2,3,4,5`);
  const expectedNames = ['Amount', 'amount 2', 'Column 3', 'n'.repeat(40), `${'n'.repeat(38)} 2`];
  expect(preview.fields.map((field) => field.name)).toEqual(expectedNames);
});

test('a word among numbers raises a question with its position', async () => {
  const preview = await previewFile('item,qty\na,1\nb,some\nc,3');
  const parameters = { row: 3, column: 'qty', value: 'some' };
  expect(preview.questions).toMatchObject([{ option: 'invalidValues', reason: 'numberInvalid', parameters }]);
});

test('a type chosen by the user replaces the guess', async () => {
  const preview = await previewFile('item,qty\na,1\nb,some', {
    fields: toFields({ item: 'text', qty: 'text' }),
  });
  expect(preview.sampleRows.map((row) => row[1])).toEqual(['1', 'some']);
});

test('years are accepted as column names', async () => {
  const preview = await previewFile('region,2025,2026\nNorth,1,2');
  expect(preview.fields).toEqual([
    { name: 'region', type: 'text' },
    { name: '2025', type: 'number' },
    { name: '2026', type: 'number' },
  ]);
});

test('a first row of data is not taken for a header', async () => {
  expect(await listOptionsAsked('North,10\nSouth,7')).toEqual(['header']);
});

test('more than 100 filled columns raise a question', async () => {
  const names = Array.from({ length: 101 }, (_value, index) => `f${index}`).join(',');
  expect(await listOptionsAsked(`${names}\n${'1,'.repeat(100)}1`)).toEqual(['extraColumns']);
});

test.each([
  ['Posting date', ['20251103', '20251104'], 'date'],
  ['OrderDate', ['45964', '45965'], 'date'],
  ['Sales to date', ['45964', '45965'], 'number'],
  ['Invoice', ['20251103', '20251104'], 'number'],
  ['Buchung', ['09.2025', '10.2025'], 'date'],
  ['Pos', ['1.9', '1.10'], 'text'],
  ['Logged', ['7:30', '41:15'], 'number'],
  ['Start', ['7:30', '21:15'], 'text'],
  ['Due', ['Jan 11', 'Jan 12', 'Jan 15', 'Jan 28'], 'text'],
  ['qty', ['NULL', 'NULL', 'NaN', '4'], 'number'],
])('the column %s of %j is guessed as %s', async (name, cells, type) => {
  const { fields } = await previewFile([`key;${name}`, ...cells.map((cell) => `k;${cell}`)].join('\n'));
  expect(fields[1].type).toBe(type);
});

test('hours below 24 are numbers under the name of a duration', async () => {
  const { sampleRows } = await previewFile('Start,Hours worked\n08:00,7:30\n09:15,8:15');
  expect(sampleRows[0]).toEqual(['08:00', 7.5]);
});
