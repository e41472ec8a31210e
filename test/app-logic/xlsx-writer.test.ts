import { read, utils } from '@e965/xlsx';
import { expect, it } from 'vitest';

import { MAX_XLSX_ROWS } from '@/lib/spreadsheets/spreadsheet';
import { createXlsxWriter } from '@/lib/spreadsheets/xlsx-writer';

const TEXTS = { dataSheetName: 'Data', notesSheetName: 'About', notes: ['Revenue', 'Region: East'] };

/** Writes each of `batches` with one call, and reads the file with SheetJS. */
function roundTrip(columns, ...batches) {
  const parts = [];
  const writer = createXlsxWriter({ columns, rows: batches[0] }, TEXTS, (bytes) =>
    parts.push(Buffer.from(bytes)),
  );
  for (const rows of batches) writer.addRows(rows);
  writer.finish();
  return read(Buffer.concat(parts), { cellNF: true }).Sheets;
}

const roundTripCell = (column, cell) => roundTrip([{ name: 'value', ...column }], [[cell]]).Data.A2;
const listRows = (sheet) => utils.sheet_to_json(sheet, { header: 1, defval: null });

it.each([
  '=6*7',
  '+1',
  '007',
  '1e5',
  '2026-06-01',
  ' padded ',
  'a<b>&"c"',
  'Süd 🌾 東京',
  'a\nb',
  '\u0001',
  '_x0041_',
])('keeps the text %j as it is', (text) => {
  const { t, v, f } = roundTripCell({ type: 'text' }, text);
  expect({ t, v, f }).toEqual({ t: 's', v: text, f: undefined });
});

it.each([0, -8.5, 0.1 + 0.2, 1e21, 1e-7])('keeps the number %d exact', (value) => {
  expect(roundTripCell({ type: 'number' }, value)).toMatchObject({ t: 'n', v: value });
});

it("writes a date as a serial number in the reader's date format", () => {
  expect(roundTripCell({ type: 'date' }, '2026-06-01')).toMatchObject({ t: 'n', v: 46_174, w: '6/1/26' });
});

it('keeps the time of day', () => {
  expect(roundTripCell({ type: 'date' }, '2026-06-01 18:00:00')).toMatchObject({
    t: 'n',
    v: 46_174.75,
    w: '6/1/26 18:00',
  });
});

it.each(['1899-12-31', 'Other, before Nov 22, 2026'])('keeps %j in a date column as text', (text) => {
  expect(roundTripCell({ type: 'date' }, text)).toMatchObject({ t: 's', v: text });
});

it.each([
  [{ format: { style: 'percent' } }, 0.682, '68.2%'],
  [{ format: { style: 'currency', currency: 'EUR' } }, 1204.5, '1,204.50 EUR'],
  [{ format: { style: 'number', decimals: 0 } }, 1204.4, '1,204'],
  [{ name: 'Order ID' }, 123_456_789_012_345, '123456789012345'],
])('shows a number of the column %j as the app does', (column, value, expectedText) => {
  expect(roundTripCell({ type: 'number', ...column }, value)).toMatchObject({ v: value, w: expectedText });
});

it('continues the rows of earlier batches, and leaves blanks empty', () => {
  const { Data } = roundTrip([{ name: '=a' }, { name: 'b' }], [[null, 1]], [['x', null]]);
  expect(listRows(Data)).toEqual([
    ['=a', 'b'],
    [null, 1],
    ['x', null],
  ]);
});

it('addresses a hundred columns', () => {
  const cells = Array.from({ length: 100 }, (_unused, index) => index);
  const { Data } = roundTrip(
    cells.map((index) => ({ name: `c${index}` })),
    [cells],
  );
  expect(listRows(Data)[1]).toEqual(cells);
});

it('has the caption on a second sheet', () => {
  expect(listRows(roundTrip([{ name: 'a' }], []).About)).toEqual([['Revenue'], ['Region: East']]);
});

it('refuses more rows than Excel would open', () => {
  const writer = createXlsxWriter({ columns: [{ name: 'a' }], rows: [] }, TEXTS, () => undefined);
  expect(() => writer.addRows(Array(MAX_XLSX_ROWS + 1))).toThrow(RangeError);
});
