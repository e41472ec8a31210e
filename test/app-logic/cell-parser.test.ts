import { expect, test } from 'vitest';

import { createCellParser } from '@/components/datasets/grid/cell-parser';
import { createDateInputFormat } from '@core/wording/date-input';
import { createNumberFormatters } from '@core/wording/number-format';

const parseCell = createCellParser({ ...createNumberFormatters('en'), ...createDateInputFormat('en-US') });

test.each(['1/9/0227', '0227-01-09'])('refuses the year in %s', (text) => {
  expect(parseCell(text, 'date')).toBeUndefined();
});

test('keeps the placeholder date that exports use for none', () => {
  expect(parseCell('0001-01-01', 'date')).toBe('0001-01-01');
});

test('reads a percentage as a fraction', () => {
  expect(parseCell('8.2%', 'number')).toBe(0.082);
});

test.each([
  ['1/9/2027 2:05 pm', '2027-01-09 14:05:00'],
  ['2027-01-09 00:00:07', '2027-01-09 00:00:07'],
  ['1/9/27', '2027-01-09 00:00:00'],
  ['1/9/2027 24:00', undefined],
  ['14:05', undefined],
])('reads the time %s as %s', (text, expected) => {
  expect(parseCell(text, 'datetime')).toBe(expected);
});
