import { afterEach, describe, expect, test, vi } from 'vitest';

import { i18n } from '@/i18n/i18n';
import { createDateFormatters } from '@core/wording/date-formatters';
import { createDateInputFormat } from '@core/wording/date-input';

const { formatDateRange, formatPeriod, formatRelativeTime, formatTime } = createDateFormatters(
  'en-GB',
  i18n.getFixedT('en'),
);
const NOW = Date.parse('2027-01-08T14:00');

afterEach(() => vi.restoreAllMocks());

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'a plain date does not shift on a phone in %s',
  (timeZone) => {
    const { DateTimeFormat } = Intl;
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
      return new DateTimeFormat(locale, { timeZone, ...options });
    });

    expect(createDateFormatters('en-GB', i18n.t).formatDate('2026-01-01')).toBe('1 Jan 2026');
  },
);

test.each([
  ['2026-10-05', '2026-10-05', '5 Oct 2026'],
  ['2026-10-05 14:00:00', '2026-10-05 14:59:59', '5 Oct 2026, 14:00 – 14:59'],
  ['2026-10-05', '2026-11-03', '5 Oct – 3 Nov 2026'],
  ['2026-10-05', '2027-01-03', '5 Oct 2026 – 3 Jan 2027'],
])('the range from %s to %s reads %s', (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});

test.each([
  ['week', 'short', '1 Oct'],
  ['week', 'long', 'Week of 1 Oct 2026'],
  ['month', 'short', 'Oct 2026'],
  ['month', 'long', 'October 2026'],
  ['quarter', 'short', 'Q4 2026'],
])('a %s has the %s label %s', (grain, length, expected) => {
  expect(formatPeriod('2026-10-01', grain, length)).toBe(expected);
});

test.each([
  ['2027-01-08T14:02', 'just now'],
  ['2027-01-08T13:58', '2 min ago'],
  ['2027-01-08T12:30', '1 h ago'],
  ['2027-01-07T23:00', 'yesterday'],
  ['2027-01-04T09:00', '4 Jan'],
  ['2026-12-24T09:00', '24 Dec 2026'],
])('the instant %s reads %s', (instant, expected) => {
  expect(formatRelativeTime(Date.parse(instant), NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T10:05', '10:05'],
  ['2027-01-07T10:05', '7 Jan 2027, 10:05'],
])('the time %s reads %s', (instant, expected) => {
  expect(formatTime(Date.parse(instant), NOW)).toBe(expected);
});

describe('parseDate', () => {
  test.each([
    ['en-US', '3/4/2026', '2026-03-04'],
    ['en-GB', '3/4/2026', '2026-04-03'],
    ['de', '03.04.26', '2026-04-03'],
    ['es', '3-4-99', '1999-04-03'],
    ['de', '2026-03-04', '2026-03-04'],
  ])('in %s reads %s as %s', (locale, text, expected) => {
    expect(createDateInputFormat(locale).parseDate(text)).toBe(expected);
  });

  test.each(['2/29/2026', '25/4/2026', '3/4', '3/4/202', 'soon'])('in en-US refuses %s', (text) => {
    expect(createDateInputFormat('en-US').parseDate(text)).toBeNull();
  });

  test.each(['en-US', 'en-CA', 'en-GB', 'de', 'es'])('in %s reads back formatDateInput', (locale) => {
    const { parseDate, formatDateInput } = createDateInputFormat(locale);

    expect(parseDate(formatDateInput('2026-03-04'))).toBe('2026-03-04');
  });
});

test.each([
  ['2026-04-01', '2026-06-30', 'Q1 FY 2026/27'],
  ['2027-01-01', '2027-03-31', 'Q4 FY 2026/27'],
  ['2026-04-01', '2027-03-31', 'FY 2026/27'],
  ['2026-01-01', '2026-12-31', 'Jan – Dec 2026'],
  ['2025-12-01', '2026-12-31', 'Dec 2025 – Dec 2026'],
])('in a fiscal year from April, %s to %s reads %s', (from, to, expected) => {
  expect(createDateFormatters('en-GB', i18n.t, 4).formatWholeMonths({ from, to })).toBe(expected);
});

test('a quarter of an earlier fiscal calendar is named by its months', () => {
  expect(createDateFormatters('en-GB', i18n.t, 2).formatPeriod('2026-01-01', 'quarter')).toBe(
    'Jan – Mar 2026',
  );
});

test('a calendar year is named by its number', () => {
  expect(formatPeriod('2026-01-01', 'year')).toBe('2026');
});
