import { gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { previewFile, readFile, readRows, toFields } from './support/reading';

const TYPES = { region: 'text', amount: 'number', day: 'date' };
const CLEAN_FILE = 'region,amount,day\nNorth,10.5,2026-03-01\nSüd,6,2026-03-02\n';
const EXPECTED_ROWS = [
  ['North', 10.5, '2026-03-01'],
  ['Süd', 6, '2026-03-02'],
];

describe.each([
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a sep= line', `sep=|\n${CLEAN_FILE.replaceAll(',', '|')}`],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['mixed line ends', CLEAN_FILE.replace('\n', '\r')],
  ['blank rows', CLEAN_FILE.replaceAll('\n', '\n\n,,\n')],
  ['a blank first column', CLEAN_FILE.replace(/^(?=.)/gm, ',')],
  ['a title', `Orders, March 2026\n\n${CLEAN_FILE}`],
  ['a title padded with separators', `Orders,,\n${CLEAN_FILE}`],
  ['export details', `Exported,2026-04-01\nBy,Finance\n\n${CLEAN_FILE}`],
  ['group names above the header', `Where,Values,\n${CLEAN_FILE}`],
  ['padding', CLEAN_FILE.replaceAll(',', ' , ')],
  ['padded quoted cells', CLEAN_FILE.replace(/[^,\n]+/g, ' "$&"')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a repeated header', CLEAN_FILE.replace('Süd', 'region,amount,day\nSüd')],
  ['gzip compression', gzipSync(CLEAN_FILE)],
])('a file with %s', (_variant, content) => {
  test('appends the same rows as the clean file', async () => {
    expect(await readRows(content, TYPES)).toEqual(EXPECTED_ROWS);
  });

  test('proposes the same dataset as the clean file', async () => {
    const expected = {
      fields: toFields(TYPES),
      sampleRows: EXPECTED_ROWS,
      questions: [],
      skippedColumns: [],
    };
    expect(await previewFile(content)).toMatchObject(expected);
  });
});

describe('columns on append', () => {
  test('match in any order and letter case', async () => {
    expect(await readRows('DAY,Amount,Region\n2026-03-01,10.5,North', TYPES)).toEqual([EXPECTED_ROWS[0]]);
  });

  test('are skipped and reported when no field has their name', async () => {
    expect((await readFile(CLEAN_FILE, { amount: 'number' })).skippedColumns).toEqual(['region', 'day']);
  });

  test('are required unless missingFields is set', async () => {
    await expect(readFile('region,amount\nNorth,1', TYPES)).rejects.toThrow(/“day”.*missingFields=blank/);
  });

  test('are blank when missing and missingFields is set', async () => {
    const settings = { options: { missingFields: 'blank' } };
    expect(await readRows('region,amount\nNorth,1', TYPES, settings)).toEqual([['North', 1, null]]);
  });
});

describe('separator detection', () => {
  test('prefers the separator that splits every line alike', async () => {
    const preview = await previewFile('item;net, EUR\nnut;0,75\nbolt, long;1.204,50');
    expect(preview.sampleRows).toEqual([
      ['nut', 0.75],
      ['bolt, long', 1204.5],
    ]);
  });

  test('does not split a single column at its decimal commas', async () => {
    expect((await previewFile('amount\n1,5\n2,25\n3,5')).sampleRows).toEqual([[1.5], [2.25], [3.5]]);
  });
});

describe.each([
  ['a totals row', 'Total,16.5,'],
  ['a qualified totals row', 'March total,16.5,'],
  ['an unlabelled totals row', ',16.5,'],
  ['a footnote', '\nSource: finance,,'],
])('%s', (_kind, lastLines) => {
  const content = CLEAN_FILE + lastLines;

  test('refuses the file and names the option', async () => {
    await expect(readFile(content, TYPES)).rejects.toThrow(
      /Row [45], column .*totalsRow=skip or totalsRow=keep/,
    );
  });

  test('is left out with totalsRow=skip', async () => {
    expect(await readRows(content, TYPES, { options: { totalsRow: 'skip' } })).toEqual(EXPECTED_ROWS);
  });

  test('is loaded with totalsRow=keep', async () => {
    expect(await readRows(content, TYPES, { options: { totalsRow: 'keep' } })).toHaveLength(3);
  });
});

test('a name that starts with "Total" is data', async () => {
  expect(await readRows(`${CLEAN_FILE}Total Wine,4,2026-03-03`, TYPES)).toHaveLength(3);
});

test('reads a full dataset of one-cell rows below a header with thousands of blank columns', async () => {
  const content = `region,amount${','.repeat(16_000)}\n${'North\n'.repeat(199_999)}South,1`;
  expect((await readFile(content, { region: 'text', amount: 'number' })).rowCount).toBe(200_000);
});

test.each([
  ['fileEmpty', ''],
  ['fileEmpty', 'region,amount,day\n'],
  ['fileMalformed', Buffer.from([0x89, 0, 0, 0, 0, 0xff])],
  ['fileMalformed', gzipSync(CLEAN_FILE).subarray(0, 20)],
  ['quoteUnbalanced', `${CLEAN_FILE}"West,1,2026-03-03`],
  ['noMatchingColumns', 'a,b\n1,2'],
  ['fileTooManyRows', CLEAN_FILE + 'a,1,\n'.repeat(199_999)],
  ['fileContentTooLarge', Buffer.concat(Array(201).fill(gzipSync(Buffer.alloc(1024 * 1024, 'a'))))],
])('refuses with %s (%#)', async (reason, content) => {
  await expect(readFile(content, TYPES)).rejects.toMatchObject({ reason });
});

test.each([
  ['encoding=windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
  ['encoding=utf-16le', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
  ['wideRows=skip', `${CLEAN_FILE}West,1,5,2026-03-03`],
  ['longCells=shorten', `${CLEAN_FILE}${'x'.repeat(1001)},1,2026-03-03`],
])('refuses a file that needs %s', async (setting, content) => {
  await expect(readFile(content, TYPES)).rejects.toThrow(setting);
});
