import { describe, expect, it } from 'vitest';

import { createDailyRows, createTable, runWidget } from '@test/engine/support/run-widget';

import { getPeriodStep } from '@/dashboard/details/period-step';
import { getFormatters } from '@/i18n/use-formatters';
import { getRangeNames } from '@core/wording/range-names';

const createRange = (from, to) => ({ from, to });

describe('getPeriodStep', () => {
  // 1 January to 10 March.
  const table = createTable({ day: 'date', amount: 'number' }, createDailyRows('2026-01-01', 69, 1));

  function findStep(grain, label) {
    const result = runWidget(table, { type: 'line', dimension: 'day', options: { grain } });
    return getPeriodStep(
      result,
      result.groups.find((group) => group.label === label),
    );
  }

  it('sets a whole month against the whole month before', () => {
    expect(findStep('month', '2026-02-01').previous).toEqual(createRange('2026-01-01', '2026-01-31'));
  });

  it('has the server cut the month before like a partial month', () => {
    expect(findStep('month', '2026-03-01')).toEqual({
      current: createRange('2026-03-01', '2026-03-10'),
      previous: createRange('2026-02-01', '2026-02-28'),
      cutsAlike: true,
    });
  });

  it('sets a day against the same weekday', () => {
    expect(findStep('day', '2026-03-09').previousGroup.label).toBe('2026-03-02');
  });

  it('has no step for Other', () => {
    expect(findStep('day', 'Other')).toBeNull();
  });
});

describe('getRangeNames', () => {
  function listNames(current, previous, language = 'en') {
    return Object.values(getRangeNames({ current, previous }, '2026-06-15', getFormatters(language)));
  }
  const earlyJune = createRange('2026-06-01', '2026-06-10');

  it('names a whole quarter', () => {
    expect(
      listNames(createRange('2026-01-01', '2026-03-31'), createRange('2025-10-01', '2025-12-31')),
    ).toEqual(['Q1 2026', 'Q4 2025']);
  });

  it('adds the years when the ranges are a year apart', () => {
    expect(listNames(earlyJune, createRange('2025-06-01', '2025-06-10'))).toEqual([
      'Jun 1–10, 2026',
      'Jun 1–10, 2025',
    ]);
  });

  it.each([
    ['en', ['Jun 1–10', 'May 1–10']],
    ['de', ['1.–10.\u00a0Juni', '1.–10.\u00a0Mai']],
    ['es', ['1–10 jun', '1–10 may']],
  ])('names the month once in %s', (language, expectedNames) => {
    expect(listNames(earlyJune, createRange('2026-05-01', '2026-05-10'), language)).toEqual(expectedNames);
  });
});
