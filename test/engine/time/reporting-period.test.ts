import { DATE_PRESETS } from '@core/time/date-presets';
import { describe, expect, it } from 'vitest';

import {
  createRows,
  isFirstOfMonth,
  isWorkingDay,
  LAST_MONTH,
  listDates,
  THIS_MONTH,
  TODAY,
} from '../support/dated-rows';
import {
  createTable,
  createWidgetQuery,
  filterBetween,
  filterRelative,
  listPairs,
  runQuery,
} from '../support/run-widget';

const DATES = listDates('2024-01-01', '2027-01-08');
const KPI = { type: 'kpi' };
const LINE = { type: 'line', dimension: 'day' };
const YEAR_TO_DATE = { unit: 'year', count: 1 };

/** Every date has the amount 1, and the fiscal year starts in April. `comparison` is the reader's. */
function runReport(widget, { filters = [], dates = DATES, comparison, ...options } = {}) {
  const table = createTable({ day: 'date', amount: 'number' }, createRows(dates, 1));
  const query = { ...createWidgetQuery({ ...widget, options }), ...(comparison && { comparison }) };
  return runQuery(table, query, { filters, today: TODAY, fiscalYearStartMonth: 4 });
}

describe('the fiscal year', () => {
  it('bounds the years of a chart', () => {
    expect(listPairs(runReport(LINE, { grain: 'year' }))).toEqual([
      ['2023-04-01', 91],
      ['2024-04-01', 365],
      ['2025-04-01', 365],
      ['2026-04-01', 283],
    ]);
  });

  it('compares this year with the same days of the fiscal year before', () => {
    const filters = [filterRelative('day', DATE_PRESETS.thisYear)];
    expect(runReport(KPI, { filters }).comparison.previous).toEqual({
      from: '2025-04-01',
      to: '2026-01-08',
      value: 283,
    });
  });
});

describe('a window', () => {
  it.each([
    ['month', 1, 31],
    ['quarter', 1, 92],
    ['year', 1, 275],
    ['month', 13, 396],
    ['day', 7, 7],
  ])('of %s × %i ends with the reporting period', (unit, count, expected) => {
    expect(runReport(KPI, { window: { unit, count }, filters: [LAST_MONTH] }).total).toBe(expected);
  });

  it('ends today without a reporting period', () => {
    expect(runReport(KPI, { window: YEAR_TO_DATE, dates: [...DATES, '2027-01-20'] }).total).toBe(283);
  });

  it('ends with the current month under a year that is still running', () => {
    const filters = [filterRelative('day', DATE_PRESETS.thisYear)];
    expect(runReport(KPI, { window: { unit: 'month', count: 1 }, filters }).total).toBe(8);
  });

  it('ends where the dashboard’s range narrows the global one', () => {
    const filters = [
      filterRelative('day', DATE_PRESETS.thisYear),
      filterBetween('day', '2026-05-01', '2026-05-31'),
    ];
    expect(runReport(KPI, { window: YEAR_TO_DATE, filters }).total).toBe(61);
  });

  it('has no rows under ranges that share no day', () => {
    expect(runReport(KPI, { window: YEAR_TO_DATE, filters: [LAST_MONTH, THIS_MONTH] }).rowCount).toBe(0);
  });

  it('is narrowed, not moved, by the filter of one of its groups', () => {
    const june = { ...filterBetween('day', '2026-06-01', '2026-06-30'), scope: 'drill' };
    expect(runReport(KPI, { window: YEAR_TO_DATE, filters: [LAST_MONTH, june] }).total).toBe(30);
  });

  it('compares the year to date with the same months of the year before', () => {
    const { comparison } = runReport(KPI, { window: YEAR_TO_DATE, filters: [LAST_MONTH] });
    expect(comparison.previous).toEqual({ from: '2025-04-01', to: '2025-12-31', value: 275 });
  });

  it('is refused on a dataset without dates', () => {
    const query = createWidgetQuery({ ...KPI, options: { window: YEAR_TO_DATE } });
    expect(() => runQuery(createTable({ amount: 'number' }, [[1]]), query)).toThrow('no date field');
  });
});

describe('a KPI that adds the previous year', () => {
  it('has both bases', () => {
    expect(runReport(KPI, { addsPreviousYear: true, filters: [LAST_MONTH] })).toMatchObject({
      comparison: { previous: { from: '2026-11-01', to: '2026-11-30', value: 30 } },
      yearComparison: { previous: { from: '2025-12-01', to: '2025-12-31', value: 31 } },
    });
  });

  it('does not repeat a base that is both', () => {
    const options = { addsPreviousYear: true, window: YEAR_TO_DATE, filters: [LAST_MONTH] };
    expect(runReport(KPI, options).yearComparison).toBeUndefined();
  });
});

describe('a stepped period', () => {
  const steppedDays = {
    ...filterBetween('day', '2026-06-01', '2026-06-10'),
    step: { unit: 'day', count: 300 },
  };

  it('is compared with the one a step earlier', () => {
    expect(runReport(KPI, { filters: [steppedDays] }).comparison.previous.from).toBe('2025-08-05');
  });

  it('cannot choose a base beyond the widget’s own dates', () => {
    const widget = { ...KPI, localFilters: [filterBetween('day', '2026-01-01', null)] };
    expect(runReport(widget, { filters: [steppedDays] }).comparison.previous.from).toBe('2026-05-01');
  });
});

describe('last year by weekdays', () => {
  const options = { comparison: 'previous-year-weekdays', filters: [LAST_MONTH] };

  it('moves a month back by 52 weeks', () => {
    expect(runReport(KPI, { ...options, dates: DATES.filter(isWorkingDay) }).comparison).toMatchObject({
      current: { value: 23 },
      previous: { from: '2025-12-02', to: '2026-01-01', value: 23 },
    });
  });

  it('keeps the weekdays of a whole year in step', () => {
    const filters = [filterRelative('day', DATE_PRESETS.lastYear)];
    expect(runReport(KPI, { ...options, filters }).comparison.previous).toMatchObject({
      from: '2024-04-02',
      to: '2025-04-01',
    });
  });

  it('sets each day of a line against the same weekday', () => {
    const { groups } = runReport(LINE, options);
    const getWeekday = (date) => new Date(date).getUTCDay();
    expect(groups.map(({ previousRange }) => getWeekday(previousRange.from))).toEqual(
      groups.map(({ label }) => getWeekday(label)),
    );
  });

  it('compares monthly rows with the same month', () => {
    const { comparison } = runReport(KPI, { ...options, dates: DATES.filter(isFirstOfMonth) });
    expect(comparison.previous).toMatchObject({ from: '2025-12-01', to: '2025-12-31' });
  });
});

describe('a range of the reader’s own', () => {
  const february = { from: '2026-02-01', to: '2026-02-28' };
  const listBases = ({ groups }) => groups.map(({ previous }) => previous);

  it('is compared whole, with both lengths stated', () => {
    expect(runReport(KPI, { comparison: february, filters: [LAST_MONTH] }).comparison).toMatchObject({
      previous: { ...february, value: 28 },
      dayCounts: { current: 31, previous: 28 },
    });
  });

  it('is cut like an unfinished period', () => {
    expect(runReport(KPI, { comparison: february, filters: [THIS_MONTH] }).comparison).toMatchObject({
      previous: { from: '2026-02-01', to: '2026-02-08' },
      partial: true,
    });
  });

  it('gives no comparison where the data does not reach', () => {
    const comparison = { from: '2020-01-01', to: '2020-01-31' };
    expect(runReport(KPI, { comparison, filters: [LAST_MONTH] }).comparison).toBeUndefined();
  });

  it('leaves the days beyond a shorter range without a base', () => {
    expect(listBases(runReport(LINE, { comparison: february, filters: [LAST_MONTH] })).slice(26)).toEqual([
      1,
      1,
      null,
      null,
      null,
    ]);
  });

  it('does not pile the rest of a longer range on the last day', () => {
    const comparison = { from: '2026-01-01', to: '2026-06-30' };
    expect(listBases(runReport(LINE, { comparison, filters: [LAST_MONTH] })).at(-1)).toBe(1);
  });

  it('sets month against month', () => {
    const filters = [filterRelative('day', DATE_PRESETS.lastQuarter)];
    const comparison = { from: '2026-01-01', to: '2026-03-31' };
    expect(listBases(runReport(LINE, { comparison, filters, grain: 'month' }))).toEqual([31, 28, 31]);
  });
});
