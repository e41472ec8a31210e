import { formatIsoDate, MS_PER_DAY } from '@core/time/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readColumn, readRows } from './support/reading';

test.each([
  '2026-03-25',
  '2026/3/25',
  '20260325',
  '25.03.2026',
  '25-03-2026',
  '3/25/26',
  '25-Mar-26',
  'March 25th, 2026',
  'Wed, 25 Mar 2026',
  '25. März 2026',
  '25. Mrz 26',
  '25 mars 2026',
  '46106',
  '25 de marzo de 2026',
  '2026-03-25T23:30:00',
  '3/25/2026 11:30 PM',
])('reads %s without shifting it', async (text) => {
  expect(await readColumn('date', [text], { timeZone: 'Pacific/Auckland' })).toEqual(['2026-03-25']);
});

test.each([
  ['2026-04-30T21:30Z', 'Europe/Berlin', '2026-04-30'],
  ['2026-04-30T22:30Z', 'Europe/Berlin', '2026-05-01'],
  ['2026-04-30 20:00:00.5-05:00', 'UTC', '2026-05-01'],
  ['2026-04-30T18:14:59Z', 'Asia/Kathmandu', '2026-04-30'],
  ['2026-04-30T18:15:00Z', 'Asia/Kathmandu', '2026-05-01'],
  ['2026-04-30 6:30 PM PDT', 'UTC', '2026-05-01'],
  ['2026-04-30 20:30 America/New_York', 'UTC', '2026-05-01'],
  ['2026-01-30 18:30 America/New_York', 'UTC', '2026-01-30'],
  ['9999-12-31T23:59:59Z', 'Europe/Berlin', '9999-12-31'],
])('converts %s to %s', async (text, timeZone, expected) => {
  expect(await readColumn('date', [text], { timeZone })).toEqual([expected]);
});

test.each([
  '2026-02-29',
  '31/04/2026',
  '13/13/2026',
  '0000-01-01',
  '2026-03-25T25:00',
  '2026-03-25 10:00 XYZ',
  '2025-W53',
  'soon',
])('refuses %s', async (text) => {
  await expect(readColumn('date', [text])).rejects.toThrow('is not a date that exists');
});

test.each([
  ['Nov-25', '2025-11-01'],
  ['11/2025', '2025-11-01'],
  ['202511', '2025-11-01'],
  ['Q3 2025', '2025-07-01'],
  ['2025Q3', '2025-07-01'],
  ['2025-W01', '2024-12-30'],
])('reads the period %s as its first day', async (text, expected) => {
  expect(await readColumn('date', [text])).toEqual([expected]);
});

test.each([
  ['Paid (UTC)', '2026-06-30'],
  ['paid_at_utc', '2026-06-30'],
  ['Paid (Europe/Madrid)', '2026-06-30'],
  ['Paid (est)', '2026-07-01'],
])('reads a time under the header %s', async (name, expected) => {
  expect(
    await readRows(`${name}\n2026-07-01 01:15`, { [name]: 'date' }, { timeZone: 'America/Denver' }),
  ).toEqual([[expected]]);
});

test('asks about short dates that may start with the year', async () => {
  await expect(readColumn('date', ['24/11/02', '24/11/19'])).rejects.toThrow(
    'dateOrder=dmy or dateOrder=ymd',
  );
});

test('reads short dates with dateOrder=ymd', async () => {
  expect(await readColumn('date', ['24-11-02'], { options: { dateOrder: 'ymd' } })).toEqual(['2024-11-02']);
});

test('does not ask about short dates that a leading year would scatter', async () => {
  expect(await readColumn('date', ['02.11.24', '19.11.24'])).toEqual(['2024-11-02', '2024-11-19']);
});

test('asks about a lone 03/04/2026', async () => {
  await expect(readColumn('date', ['03/04/2026'])).rejects.toThrow('dateOrder=dmy or dateOrder=mdy');
});

test('reads 03/04/2026 beside 25/04/2026 as 3 April', async () => {
  expect(await readColumn('date', ['03/04/2026', '25/04/2026'])).toEqual(['2026-04-03', '2026-04-25']);
});

test('refuses a date that contradicts dateOrder', async () => {
  const settings = { options: { dateOrder: 'mdy' } };
  await expect(readColumn('date', ['03/04/2026', '25/04/2026'], settings)).rejects.toThrow('“25/04/2026”');
});

const ORDER_BY_LOCALE = { 'en-US': 'mdy', 'en-GB': 'dmy', 'de-DE': 'dmy', 'es-ES': 'dmy' };

test('dates written in any locale and style read back unchanged', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.integer({ min: 0, max: 30_000 }), { minLength: 1 }),
    fc.constantFrom(...Object.entries(ORDER_BY_LOCALE)),
    fc.constantFrom('short', 'medium', 'long', 'full'),
    async (days, [locale, dateOrder], dateStyle) => {
      const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
      const texts = days.map((day) => dateFormat.format(day * MS_PER_DAY));
      expect(await readColumn('date', texts, { options: { dateOrder } })).toEqual(days.map(formatIsoDate));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
