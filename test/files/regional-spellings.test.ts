import { expect, test } from 'vitest';

import { listOptionsAsked, previewFile, readColumn } from './support/reading';

test.each([
  ['12,-', 12],
  ['1.250,-- €', 1250],
  ['CHF 12.–', 12],
])('the dash for the cents in %s is no minus sign', async (text, expected) => {
  expect(await readColumn('number', [text])).toEqual([expected]);
});

test.each([
  ['CR 900.00', 'DR 400.00'],
  ['900.00 C', '400.00 D'],
  ['900,00 H', '400,00 S'],
])('%s is a credit and %s a debit', async (credit, debit) => {
  const settings = { options: { creditSign: 'positive' } };
  expect(await readColumn('number', [credit, debit], settings)).toEqual([900, -400]);
});

test('credits among unmarked charges can only be negative', async () => {
  const { questions } = await previewFile('text,net\nRefund,90.00 CR\nHotel,400.00');
  expect(questions).toMatchObject([{ option: 'creditSign', choices: ['negative'] }]);
});

test.each([
  ['beside weeks', 'KW;Menge\n9.2026;1.250\n14.2026;2.500'],
  ['beside codes of one width', 'Stelle;Menge\n4000.10;1.250\n4100.20;2.500'],
  ['under a euro sign', 'Stadt,Umsatz (€)\nBonn,1.250\nUlm,12.500'],
  ['beside a plain 45', 'Stadt,Umsatz\nBonn,1.250\nUlm,12.500\nKiel,45'],
])('1.250 %s is asked about', async (_kind, content) => {
  expect(await listOptionsAsked(content)).toEqual(['decimalMark']);
});

test.each(['ott-25', 'oct. 2025', '4. Quartal 2025', '4T2025', 'Qtr 4 2025', 'Wed Oct 01 02:30:00 UTC 2025'])(
  '%s is 1 October 2025',
  async (text) => {
    expect(await readColumn('date', [text])).toEqual(['2025-10-01']);
  },
);

test.each([
  ['BUDAT', '20260301|20260325', 'date'],
  ['Date', '20260301|00000000|20260325', 'date'],
  ['Invoice', '20260301|20260302', 'number'],
  ['Candidate', '46082|46083', 'number'],
  ['Invoice ID', '5881|5882|5885-23716', 'text'],
  ['No %', '42.2|35.1', 'number'],
  ['Article', 'CAD-100|RUB-200', 'text'],
  ['Ticket', 'GEN-2024|SET-2025', 'text'],
])('the column %s with %s has the type %s', async (name, cells, type) => {
  const { fields } = await previewFile([name, ...cells.split('|')].join('\n'));
  expect(fields).toEqual([{ name, type }]);
});
