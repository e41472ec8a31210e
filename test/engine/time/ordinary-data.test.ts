import { sum } from 'd3-array';
import { describe, expect, it } from 'vitest';

import {
  createRows,
  findPeriod,
  isFirstOfMonth,
  isFriday,
  isLastWorkingDay,
  isWorkingDay,
  listDates,
  runDatedWidget,
  runKpi,
  runLine,
  THIS_MONTH,
  TODAY,
} from '../support/dated-rows';
import { filterBetween, filterIn, filterRelative, listValues } from '../support/run-widget';

const PAST_DATES = listDates('2026-07-01', '2027-01-08');
const NO_CLAIM = { direction: 'flat', unusual: [], gaps: [] };

function listComparedValues({ comparison }) {
  return [comparison.previous.value, comparison.current.value];
}

describe('a row dated after today', () => {
  const rows = [...createRows(PAST_DATES, 1_000), ['2027-02-15', 50]];

  it('leaves this month unchanged', () => {
    expect(listComparedValues(runKpi(rows, [THIS_MONTH]))).toEqual([8_000, 8_000]);
  });

  it('counts in the total, but not in the comparison', () => {
    const result = runKpi([...rows, ['2027-01-20', 7]], [THIS_MONTH]);
    expect(result).toMatchObject({ total: 8_007, comparison: { current: { value: 8_000 } } });
  });

  it('is flagged and causes no zero fill', () => {
    expect(runLine(rows, { grain: 'day' }).groups.slice(47, 49)).toMatchObject([
      { label: '2027-01-08' },
      { label: '2027-02-15', value: 50, future: true },
    ]);
  });

  it('does not complete the running month', () => {
    expect(findPeriod(runLine(rows, { grain: 'month' }), '2027-01-01').partial).toBe(true);
  });

  it.each(['day', 'week', 'month'])('stays out of the trend by %s', (grain) => {
    expect(runLine(rows, { grain }).trend).toMatchObject(NO_CLAIM);
  });
});

it('compares nothing in a plan that lies wholly in the future', () => {
  const result = runLine(createRows(listDates('2027-02-01', '2027-12-01').filter(isFirstOfMonth), 5));
  expect(result).toMatchObject({ total: 55, trend: { direction: null } });
  expect(result).not.toHaveProperty('comparison');
});

describe('a today with two of its ten rows', () => {
  const rows = [...createRows(PAST_DATES, 1_000), [TODAY, 200]];

  it('is unfinished, not unusual', () => {
    const result = runLine(rows, { grain: 'day' });
    expect(findPeriod(result, TODAY).partial).toBe(true);
    expect(result.trend).toMatchObject(NO_CLAIM);
  });

  it.each([
    [{ unit: 'week', count: 1, end: 'current-period' }, 5_000],
    [{ unit: 'day', count: 7 }, 6_000],
  ])('leaves %j unchanged', (relative, expected) => {
    expect(listComparedValues(runKpi(rows, [filterRelative('day', relative)]))).toEqual([expected, expected]);
  });

  it('has no comparison of its own', () => {
    expect(runKpi(rows, [filterRelative('day', { unit: 'day', count: 1 })])).not.toHaveProperty('comparison');
  });
});

describe('10,000 every Friday', () => {
  const rows = createRows(PAST_DATES.filter(isFriday), 10_000);

  it('compares the latest complete week', () => {
    expect(listComparedValues(runKpi(rows))).toEqual([10_000, 10_000]);
  });

  it('compares the two Fridays of this month with the first two of the last', () => {
    expect(listComparedValues(runKpi(rows, [THIS_MONTH]))).toEqual([20_000, 20_000]);
  });

  it('says when a month has a fifth Friday', () => {
    const { comparison } = runKpi(rows, [filterBetween('day', '2026-10-01', '2026-10-31')]);
    expect(comparison.dayCounts).toEqual({ current: 5, previous: 4 });
  });

  it('gives a fifth Friday no base in a month of four', () => {
    const { groups } = runLine(rows, {}, [filterBetween('day', '2026-10-01', '2026-10-31')]);
    expect(groups.map(({ previous }) => previous)).toEqual([10_000, 10_000, 10_000, 10_000, null]);
  });

  it('is charted by week even if days are asked for', () => {
    expect(runLine(rows, { grain: 'day' }).timeline).toMatchObject({
      grain: 'week',
      grains: ['week', 'month'],
    });
  });
});

describe('10,000 every Friday in one region of daily data', () => {
  const dates = listDates('2026-01-01', '2027-01-08');
  const rows = [
    ...dates.map((date) => [date, 500, 'West']),
    ...dates.filter(isFriday).map((date) => [date, 10_000, 'East']),
  ];
  const east = filterIn('region', 'East');

  it('compares the two Fridays of this month with the first two of the last', () => {
    expect(listComparedValues(runKpi(rows, [THIS_MONTH, east]))).toEqual([20_000, 20_000]);
  });

  it('does so among rows from Monday to Friday too', () => {
    const workingRows = rows.filter(([date]) => isWorkingDay(date));
    expect(listComparedValues(runKpi(workingRows, [THIS_MONTH, east]))).toEqual([20_000, 20_000]);
  });

  it('has two Fridays in every point of the sparkline', () => {
    expect(listValues(runKpi(rows, [THIS_MONTH, east]).sparkline)).toEqual(Array(13).fill(20_000));
  });

  it('sets each Friday of a line against a Friday', () => {
    const fridays = runLine(rows, {}, [THIS_MONTH, east]).groups.filter(({ label }) => isFriday(label));
    expect(fridays.map(({ previous }) => previous)).toEqual([10_000, 10_000]);
  });

  it('says when a month has a fifth Friday', () => {
    const { comparison } = runKpi(rows, [filterBetween('day', '2026-10-01', '2026-10-31'), east]);
    expect(comparison.dayCounts).toEqual({ current: 5, previous: 4 });
  });

  it('is not compared across a gap of the whole dataset', () => {
    const remainingRows = rows.filter(([date]) => date < '2026-12-09' || date > '2026-12-17');
    expect(runKpi(remainingRows, [THIS_MONTH, east])).not.toHaveProperty('comparison');
  });

  it('leaves the daily region with the same dates', () => {
    const { comparison } = runKpi(rows, [THIS_MONTH, filterIn('region', 'West')]);
    expect(comparison.previous).toMatchObject({ from: '2026-12-01', to: '2026-12-08' });
  });
});

describe('monthly rows dated the last working day', () => {
  const amounts = { '2026-09-30': 10_026, '2026-10-30': 9_995 };
  const rows = createRows(
    listDates('2026-01-01', '2026-10-31').filter(isLastWorkingDay),
    (date) => amounts[date] ?? 10_000,
  );

  it('compare whole months', () => {
    expect(listComparedValues(runKpi(rows))).toEqual([10_026, 9_995]);
  });

  it('do not compare a month that is not loaded yet', () => {
    expect(runKpi(rows, [filterBetween('day', '2026-11-01', '2026-11-30')])).not.toHaveProperty('comparison');
  });
});

describe('monthly rows dated the 1st, of which December falls 60%', () => {
  const dates = listDates('2026-01-01', '2026-12-31').filter(isFirstOfMonth);
  const rows = createRows(dates, (date) => (date === '2026-12-01' ? 4_000 : 10_000));

  it('are twelve complete months', () => {
    expect(
      runLine(rows)
        .groups.filter(({ partial }) => !partial)
        .map(({ label }) => label),
    ).toEqual(dates);
  });

  it('mark December', () => {
    expect(runLine(rows).trend).toMatchObject({
      unusual: ['2026-12-01'],
      usualValues: [expect.closeTo(10_000)],
    });
  });

  it('leave January unfinished although it has its row', () => {
    expect(findPeriod(runLine([...rows, ['2027-01-01', 1]]), '2027-01-01').partial).toBe(true);
  });
});

describe('rows from Monday to Friday, whose last week falls from 1,000 to 400', () => {
  const rows = createRows(PAST_DATES.filter(isWorkingDay), (date) => (date >= '2027-01-04' ? 400 : 1_000));

  it('complete that week', () => {
    expect(findPeriod(runLine(rows, { grain: 'week' }), '2027-01-04')).not.toHaveProperty('partial');
  });

  it('step from 1,000 to 400', () => {
    expect(runLine(rows, { grain: 'day' }).trend.stretch).toMatchObject({
      from: '2027-01-04',
      onset: { levelBefore: expect.closeTo(1_000), levelAfter: expect.closeTo(400) },
    });
  });

  it('have no zero on a weekend', () => {
    expect(listValues(runLine(rows, { grain: 'day' }))).not.toContain(0);
  });

  it('compare the first seven working days with the first seven', () => {
    const { comparison } = runKpi(rows, [filterBetween('day', '2026-09-01', '2026-09-09')]);
    expect(comparison.previous).toEqual({ from: '2026-08-01', to: '2026-08-11', value: 7_000 });
  });

  it('compare a Monday with the Friday', () => {
    const { comparison } = runKpi(rows, [filterBetween('day', '2026-12-07', '2026-12-07')]);
    expect(comparison.previous).toEqual({ from: '2026-12-04', to: '2026-12-04', value: 1_000 });
  });
});

describe('December without a sale on the 31st', () => {
  const dates = listDates('2025-01-01', '2026-12-30');

  const closedCases = [
    ['a day without sales is usual', dates.filter((_date, index) => index % 9 !== 4)],
    ['that day was closed last year too', dates.filter((date) => date !== '2025-12-31')],
    ['the shop closes on Christmas Day', dates.filter((date) => !date.endsWith('-12-25'))],
  ];

  it.each(closedCases)('is complete if %s', (_description, saleDates) => {
    expect(findPeriod(runLine(createRows(saleDates, 100)), '2026-12-01')).not.toHaveProperty('partial');
  });

  it.each(closedCases)(
    'is unfinished if it was last loaded on the 31st, although %s',
    (_description, saleDates) => {
      const line = { type: 'line', dimension: 'day' };
      const result = runDatedWidget(createRows(saleDates, 100), line, [], { loadDay: '2026-12-31' });
      expect(findPeriod(result, '2026-12-01').partial).toBe(true);
    },
  );

  it('is unfinished if the 30th is missing too', () => {
    const saleDates = dates.filter((date) => !date.endsWith('-12-25')).slice(0, -1);
    expect(findPeriod(runLine(createRows(saleDates, 100)), '2026-12-01').partial).toBe(true);
  });
});

describe('1,000 a day until 30 March', () => {
  const rows = createRows(listDates('2026-01-01', '2026-03-30'), 1_000);

  it('sets 28 days of March against 28', () => {
    const result = runKpi(rows, [filterBetween('day', '2026-03-01', '2026-03-31')]);
    expect(listComparedValues(result)).toEqual([28_000, 28_000]);
  });

  it('has February as its latest complete month', () => {
    expect(runKpi(rows).comparison.current).toMatchObject({ from: '2026-02-01', to: '2026-02-28' });
  });
});

describe.each([
  ['daily', listDates('2023-06-01', '2025-06-30')],
  ['Monday to Friday', listDates('2023-06-01', '2025-06-30').filter(isWorkingDay)],
])('the bases of the points of %s rows', (_cadence, dates) => {
  it.each([
    ['day', 'previous-year', '2025-02-01', '2025-02-28'],
    ['day', 'previous-year', '2025-02-20', '2025-03-05'],
    ['week', 'previous-year', '2025-02-01', '2025-03-31'],
    ['month', 'previous-year', '2025-01-01', '2025-04-10'],
    ['day', 'previous-period', '2025-04-01', '2025-04-30'],
  ])('add up by %s against the %s from %s to %s', (grain, comparison, from, to) => {
    const rows = createRows(dates, (_date, index) => index);
    const result = runLine(rows, { grain, comparison }, [filterBetween('day', from, to)]);
    expect(sum(result.groups, ({ previous }) => previous)).toBe(result.comparison.previous.value);
  });
});
