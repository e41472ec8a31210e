import { MAX_FILE_BYTES } from '@core/common/limits';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { previewFile, readRows } from './support/reading';
import { buildWorkbook } from './support/workbook';

const TWO_SHEETS = buildWorkbook({ March: [['qty'], [3]], April: [['qty'], [4]] });

test.each([
  ['0', 46083],
  ['1', 44621],
  ['true', 44621],
])('reads a date cell with date1904="%s"', async (date1904, serialDate) => {
  const workbook = buildWorkbook({ Orders: [['day'], [{ serialDate }]] }, { date1904 });
  expect((await previewFile(workbook)).sampleRows).toEqual([['2026-03-02']]);
});

test('a serial number without a date format stays a number', async () => {
  expect((await previewFile(buildWorkbook({ Orders: [['day'], [46083]] }))).sampleRows).toEqual([[46083]]);
});

test('the binary residue of a formula is dropped', async () => {
  expect((await previewFile(buildWorkbook({ Orders: [['net'], [0.1 + 0.2]] }))).sampleRows).toEqual([[0.3]]);
});

test('an error cell is refused, not blanked', async () => {
  const workbook = buildWorkbook({ Orders: [['net'], [1], [{ error: '#DIV/0!' }]] });
  await expect(readRows(workbook, { net: 'number' })).rejects.toThrow('Row 3, column “net”: “#DIV/0!”');
});

test('the preview lists the sheets and reads the chosen one', async () => {
  const preview = await previewFile(TWO_SHEETS, { options: { sheet: 'April' } });
  expect(preview).toMatchObject({ sheets: ['March', 'April'], sheet: 'April', sampleRows: [[4]] });
});

test('the loader takes the only sheet that has the fields', async () => {
  const workbook = buildWorkbook({ Cover: [['Monthly report']], Data: [['qty'], [4]] });
  expect(await readRows(workbook, { qty: 'number' })).toEqual([[4]]);
});

test('the loader refuses to choose between sheets that both have the fields', async () => {
  await expect(readRows(TWO_SHEETS, { qty: 'number' })).rejects.toThrow('March, April. Set sheet=NAME');
});

test('an unknown sheet is refused with the names that exist', async () => {
  await expect(previewFile(TWO_SHEETS, { options: { sheet: 'May' } })).rejects.toThrow('March, April');
});

test('a value in the last cell of a sheet is refused before the sheet is expanded', async () => {
  const workbook = buildWorkbook({ Orders: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' });
  await expect(previewFile(workbook)).rejects.toMatchObject({ reason: 'fileTooManyCells' });
});

test('a workbook that unpacks beyond the size limit is refused', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 });
  await expect(previewFile(workbook)).rejects.toMatchObject({ reason: 'fileContentTooLarge' });
});

test('a truncated workbook is refused', async () => {
  await expect(previewFile(TWO_SHEETS.subarray(0, 200))).rejects.toThrow('not valid XLSX');
});
