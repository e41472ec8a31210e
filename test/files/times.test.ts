import { addZoneSuffix } from '@core/time/header-zone';
import { describe, expect, test } from 'vitest';

import { previewFile, readColumn, readRows } from './support/reading';
import { buildFormattedWorkbook } from './support/workbook';

describe('a datetime column', () => {
  test.each([
    ['2026-03-01T14:05:09', '2026-03-01 14:05:09'],
    ['2026-03-01 14:05:09.999', '2026-03-01 14:05:09'],
    ['25.03.2026 7:05', '2026-03-25 07:05:00'],
    ['3/25/2026 12:30 AM', '2026-03-25 00:30:00'],
    ['Mar 25, 2026 at 2:30 p.m.', '2026-03-25 14:30:00'],
    ['2026-03-01', '2026-03-01 00:00:00'],
    ['46082.75', '2026-03-01 18:00:00'],
    ['1969-12-31 23:59:59', '1969-12-31 23:59:59'],
    ['9999-12-31 23:59:60', '9999-12-31 23:59:59'],
  ])('reads %s as %s', async (text, expected) => {
    expect(await readColumn('datetime', [text])).toEqual([expected]);
  });

  test('converts zoned times to the workspace clock on both sides of a clock change', async () => {
    const texts = [
      '2026-03-28T23:30:00Z',
      '2026-03-29T00:59:59Z',
      '2026-03-29T01:00:00Z',
      '2026-03-29 09:00 EDT',
    ];
    expect(await readColumn('datetime', texts, { timeZone: 'Europe/Berlin' })).toEqual([
      '2026-03-29 00:30:00',
      '2026-03-29 01:59:59',
      '2026-03-29 03:00:00',
      '2026-03-29 15:00:00',
    ]);
  });

  test.each(['yyyy-mm-dd hh:mm', 'yyyy-mm-dd'])(
    'reads the time of a workbook cell formatted %s',
    async (pattern) => {
      const workbook = buildFormattedWorkbook([['at'], [[46082.5868055556, pattern]]]);
      expect(await readRows(workbook, { at: 'datetime' })).toEqual([['2026-03-01 14:05:00']]);
    },
  );
});

test.each([
  ['datetime', 'times that vary', ['2026-03-01 09:12', '2026-03-02 17:40']],
  ['datetime', 'full hours of one day', ['2026-03-01 09:00', '2026-03-01 10:00']],
  ['date', 'midnight', ['2026-03-01 00:00:00', '2026-03-02 00:00:00']],
  ['date', 'the end of each day', ['2026-03-01 23:59:59', '2026-03-02 23:59:59']],
  ['date', 'local midnight in UTC', ['2026-03-01T23:00:00Z', '2026-07-01T22:00:00Z']],
])('proposes %s for %s', async (type, _description, texts) => {
  const preview = await previewFile(['Created,Amount', ...texts.map((text) => `${text},5`)].join('\n'));
  expect(preview.fields[0]).toEqual({ name: 'Created', type });
});

describe('a zone in a header', () => {
  const timeZone = 'Europe/Berlin';

  test('does not convert the times of an export again', async () => {
    const content = `${addZoneSuffix('Paid (UTC)', timeZone)}\n2026-06-01 10:00:00`;
    expect(await readRows(content, { 'Paid (UTC)': 'datetime' }, { timeZone })).toEqual([
      ['2026-06-01 10:00:00'],
    ]);
  });

  test('still counts in a JSON key after the field is renamed', async () => {
    const fields = [{ name: 'Paid', type: 'datetime', aliases: ['paid_utc'] }];
    const content = JSON.stringify([{ paid_utc: '2026-06-01 08:00' }]);
    expect(await readRows(content, {}, { fields, timeZone })).toEqual([['2026-06-01 10:00:00']]);
  });
});
