import { describe, expect, it } from 'vitest';

import {
  createRows,
  findPeriod,
  LAST_MONTH,
  listDates,
  runKpi,
  runLine,
  THIS_MONTH,
} from '../support/dated-rows';
import { filterBetween, listValues } from '../support/run-widget';

it.each(['day', 'week', 'month'])('names two weeks without rows as a gap by %s', (grain) => {
  const dates = listDates('2026-01-01', '2027-01-08').filter(
    (date) => date < '2026-12-07' || date > '2026-12-20',
  );
  expect(runLine(createRows(dates, 1_000), { grain }).trend).toMatchObject({
    direction: 'flat',
    unusual: [],
    gaps: [{ from: '2026-12-07', to: '2026-12-20' }],
  });
});

it.each(['2026-01-01', '2026-11-01'])(
  'does not compare across a two-week gap in data since %s',
  (firstDate) => {
    const dates = listDates(firstDate, '2027-01-08').filter(
      (date) => date < '2026-12-07' || date > '2026-12-20',
    );
    expect(runKpi(createRows(dates, 1_000), [THIS_MONTH])).not.toHaveProperty('comparison');
  },
);

it('gives a period no base in a gap of the year before', () => {
  const dates = listDates('2025-01-01', '2027-01-08').filter((date) => !date.startsWith('2025-06'));
  const result = runLine(createRows(dates, 10), { grain: 'month' });
  const bases = ['2026-05-01', '2026-06-01'].map((label) => findPeriod(result, label).previous);
  expect(bases).toEqual([310, null]);
});

it('does not compare with a base that lies in a gap but for one day', () => {
  const dates = listDates('2025-01-01', '2027-01-08').filter((date) => !date.startsWith('2025-12'));
  const options = { comparison: 'previous-year-weekdays' };
  expect(runKpi(createRows(dates, 10), [LAST_MONTH], options).comparison).toBeUndefined();
});

describe('a quarter against the one before', () => {
  const isBetween = (from, to) => (date) => from <= date && date <= to;
  function compareQuarter(firstDate, isMissing) {
    const dates = listDates(firstDate, '2027-01-08').filter((date) => !isMissing(date));
    return runKpi(createRows(dates, 10), [filterBetween('day', '2026-10-01', '2026-12-31')]).comparison;
  }

  it.each([
    ['a month of the base', isBetween('2026-08-01', '2026-08-31')],
    ['a week of the base', isBetween('2026-08-03', '2026-08-09')],
    ['a month of its own', isBetween('2026-11-01', '2026-11-30')],
  ])('is not compared if %s is missing', (_description, isMissing) => {
    expect(compareQuarter('2025-01-01', isMissing)).toBeUndefined();
  });

  it.each([
    ['a long weekend', '2025-01-01', isBetween('2026-08-07', '2026-08-10'), 880],
    ['a yearly closure', '2025-01-01', (date) => date.includes('-08-'), 610],
    ['a Christmas closure in the first year', '2026-02-01', isBetween('2026-12-21', '2027-01-03'), 920],
  ])('is compared across %s', (_description, firstDate, isMissing, expectedBase) => {
    expect(compareQuarter(firstDate, isMissing).previous.value).toBe(expectedBase);
  });
});

describe('ten days without rows in June of last year', () => {
  const dates = listDates('2025-01-01', '2027-01-08').filter((date) => !date.startsWith('2025-06-1'));
  const rows = createRows(dates, 10);

  it('leave this June without a base', () => {
    expect(findPeriod(runLine(rows, { grain: 'month' }), '2026-06-01').previous).toBeNull();
  });

  it('leave June out of a sparkline of periods', () => {
    const { sparkline } = runKpi(rows, [], { comparison: 'none' });
    expect(findPeriod(sparkline, '2025-06-01').value).toBeNull();
  });

  it('make no dip in a trailing sparkline', () => {
    const { sparkline } = runKpi(rows, [filterBetween('day', '2025-09-01', '2025-09-30')]);
    expect(listValues(sparkline)).toEqual([310, 280, 310, 300, 310, 310, 310, 300]);
  });
});
