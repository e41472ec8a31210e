import { MAX_WORKBOOK_XML_BYTES } from '@server/datasets/files/sources/workbook-archive';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { previewFile, readRows } from './support/reading';
import { buildFormattedWorkbook, buildWorkbook } from './support/workbook';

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
  expect((await previewFile(buildWorkbook({ Orders: [['net'], [46083]] }))).sampleRows).toEqual([[46083]]);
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
  const workbook = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100) }, { level: 0 }));
  // The unpacked size is at offset 24 of an entry of the central directory.
  workbook.writeUInt32LE(MAX_WORKBOOK_XML_BYTES + 1, workbook.indexOf('PK\x01\x02') + 24);
  await expect(previewFile(workbook)).rejects.toMatchObject({ reason: 'fileContentTooLarge' });
});

test('a truncated workbook is refused', async () => {
  await expect(previewFile(TWO_SHEETS.subarray(0, 200))).rejects.toThrow('not valid XLSX');
});

test.each([
  [45964, 'yyyymmdd', '2025-11-03', { type: 'date' }],
  [1.5625, '[h]:mm:ss', 37.5, { type: 'number' }],
  [0.5625, 'h:mm', '13:30:00', { type: 'text' }],
  [742, '000000', '000742', { type: 'text' }],
  [2134, '[<=99999]00000;00000\\-0000', '02134', { type: 'text' }],
  [6175550100, '\\(###\\)\\ ###\\-####', '(617) 555-0100', { type: 'text' }],
  [12.345, '#,##0.00 [$€-407]', 12.345, { format: { style: 'currency', currency: 'EUR' } }],
  [0.082, '0.0%', 0.082, { format: { style: 'percent' } }],
])('%d in the format %s is %s', async (value, pattern, expected, field) => {
  const preview = await previewFile(buildFormattedWorkbook([['cell'], [[value, pattern]]]));
  expect(preview).toMatchObject({ sampleRows: [[expected]], fields: [field] });
});

test('a second currency in the formats of a column is asked about', async () => {
  const workbook = buildFormattedWorkbook([['net'], [[5, '"£"0']], [[900, '[$₹-4009]0']]]);
  await expect(readRows(workbook, { net: 'number' })).rejects.toThrow('“900 INR” is not in GBP');
});

test('a merged label belongs to each of its rows, and a merged amount to the first', async () => {
  const rows = [
    ['order', 'item', 'freight'],
    ['A-1', 'nut', 12],
    [null, 'bolt', null],
  ];
  const preview = await previewFile(buildFormattedWorkbook(rows, { merges: ['A2:A3', 'C2:C3'] }));
  expect(preview.sampleRows).toEqual([
    ['A-1', 'nut', 12],
    ['A-1', 'bolt', null],
  ]);
});

test.each(['xls', 'xlml', 'html'])('reads a workbook saved as %s', async (bookType) => {
  const workbook = buildFormattedWorkbook(
    [
      ['ort', 'net'],
      ['Zürich', 4.5],
    ],
    { bookType },
  );
  expect((await previewFile(workbook)).sampleRows).toEqual([['Zürich', 4.5]]);
});

test('a new dataset is read from the sheet that the workbook was saved on', async () => {
  const workbook = buildWorkbook({ March: [['qty'], [3]], April: [['qty'], [4]] }, { activeTab: 1 });
  expect(await readRows(workbook, { qty: 'number' }, { isNewDataset: true })).toEqual([[4]]);
});

test('a hidden sheet is passed over', async () => {
  const workbook = buildWorkbook({ Draft: [['qty'], [3]], Final: [['qty'], [4]] }, { hiddenSheet: 'Draft' });
  expect(await readRows(workbook, { qty: 'number' })).toEqual([[4]]);
});

test.each(['', '0'])('an uncalculated formula that stores %j is refused', async (result) => {
  const workbook = buildWorkbook({ Orders: [['net'], [1], [{ formula: 'A2*2', result }]] });
  await expect(readRows(workbook, { net: 'number' })).rejects.toThrow(
    'Row 3, column “net”: the formula has no stored result',
  );
});

const HEADER_XML = '<row><c t="inlineStr"><is><t>cell</t></is></c></row>';

test('a formula without a value element is refused, also if no recalculation is requested', async () => {
  const rowsXml = `${HEADER_XML}<row><c><f>1+1</f></c></row>`;
  const workbook = buildWorkbook({ Orders: rowsXml }, { fullCalcOnLoad: '0' });
  await expect(readRows(workbook, { cell: 'number' })).rejects.toThrow('the formula has no stored result');
});

test('a formula that gives empty text is blank beside calculated ones', async () => {
  const rowsXml = `${HEADER_XML}<row><c><f>1+1</f><v>2</v></c></row><row><c t="str"><f>""</f></c></row>`;
  expect(await readRows(buildWorkbook({ Orders: rowsXml }), { cell: 'number' })).toEqual([[2]]);
});

test.each([
  ['rich text', '<c t="inlineStr"><is><r><t>a </t></r><r><t>b</t></r></is></c>', 'a b'],
  ['a phonetic run', '<c t="inlineStr"><is><t>東京</t><rPh><t>トウキョウ</t></rPh></is></c>', '東京'],
  ['entities', '<c t="str"><v>&lt;&#228;&#x1F33E;&amp;amp;</v></c>', '<ä🌾&amp;'],
  ['an escaped line break', '<c t="str"><v>a_x000D_\nb</v></c>', 'a\nb'],
  ['a CDATA section', '<c t="inlineStr"><is><t><![CDATA[R&D]]></t></is></c>', 'R&D'],
  ['a shared string after an empty one', '<c t="s"><v>1</v></c>', 'Graz'],
  ['a namespace prefix', '<x:c><x:v>4.5</x:v></x:c>', 4.5],
  ['a boolean', '<c t="b"><v>1</v></c>', 'TRUE'],
  ['an ISO date', '<c t="d"><v>2026-03-02T00:00:00.000Z</v></c>', '2026-03-02'],
  ['a built-in East Asian date format', '<c s="2"><v>46083</v></c>', '2026-03-02'],
])('reads a cell with %s', async (_kind, cellXml, expected) => {
  const sharedStrings = '<si/><si><t>Graz</t></si>';
  const workbook = buildWorkbook({ Orders: `${HEADER_XML}<row>${cellXml}</row>` }, { sharedStrings });
  expect((await previewFile(workbook)).sampleRows).toEqual([[expected]]);
});

test.each([
  ['malformed XML', '<row><c><v>1</c></row>'],
  ['a missing shared string', '<row><c t="s"><v>7</v></c></row>'],
  ['an attribute that the parser skips', '<row><c t = "s"><v>0</v></c></row>'],
  ['an invalid row number', '<row r="x"><c><v>1</v></c></row>'],
])('a sheet with %s is refused', async (_kind, rowsXml) => {
  await expect(previewFile(buildWorkbook({ Orders: HEADER_XML + rowsXml }))).rejects.toThrow(
    'not valid XLSX',
  );
});
