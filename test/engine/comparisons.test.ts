import { describe, expect, it } from 'vitest';

import {
  createDailyRows,
  createTable,
  filterBetween,
  filterIn,
  filterRelative,
  runWidget,
} from './support/run-widget';

const createDailySales = (rows) => createTable({ day: 'date', amount: 'number' }, rows);
const MAY_AND_TEN_DAYS = [...createDailyRows('2026-05-01', 31, 10), ...createDailyRows('2026-06-01', 10, 12)];
/** One per day, so a value is the length of its range. */
const DAY_COUNTS = createDailySales(createDailyRows('2024-01-01', 1_096, 1));
const KPI = { type: 'kpi' };

describe('a KPI', () => {
  it('compares an unfinished month if the data has no two complete ones', () => {
    expect(runWidget(createDailySales(MAY_AND_TEN_DAYS), KPI).comparison).toEqual({
      dateField: 'day',
      basis: 'latest-month',
      current: { from: '2026-06-01', to: '2026-06-10', value: 120 },
      previous: { from: '2026-05-01', to: '2026-05-10', value: 100 },
      partial: true,
    });
  });

  it('does not compare if the data starts inside the previous month', () => {
    expect(runWidget(createDailySales(createDailyRows('2026-02-15', 45, 1)), KPI)).not.toHaveProperty(
      'comparison',
    );
  });

  it('is absent if the data covers only the last day of the previous month', () => {
    const { comparison } = runWidget(createDailySales(createDailyRows('2026-02-28', 32, 1)), KPI);
    expect(comparison).toBeUndefined();
  });

  it('takes monthly rows to cover their whole month', () => {
    const { comparison } = runWidget(
      createDailySales([
        ['2026-05-15', -40],
        ['2026-06-15', -10],
      ]),
      KPI,
    );
    expect(comparison).toMatchObject({
      current: { value: -10 },
      previous: { from: '2026-05-01', value: -40 },
    });
  });

  it('does not compare three monthly rows with two', () => {
    const rows = ['03', '04', '05', '06', '07', '08'].map((month) => [`2026-${month}-01`, 1]);
    const filters = [filterBetween('day', '2026-05-01', '2026-07-31')];
    const { comparison } = runWidget(createDailySales(rows), KPI, { filters });
    expect(comparison).toBeUndefined();
  });

  it('compares 28 February with one day of a leap year', () => {
    const widget = { ...KPI, options: { comparison: 'previous-year' } };
    const { comparison } = runWidget(DAY_COUNTS, widget, { filters: [filterIn('day', '2025-02-28')] });
    expect(comparison.previous.value).toBe(1);
  });

  it('does not take a stray date for the latest month', () => {
    const { comparison } = runWidget(createDailySales([...MAY_AND_TEN_DAYS, ['9999-12-31', 1]]), KPI);
    expect(comparison.current.value).toBe(120);
  });

  it('has a base of exactly zero where amounts cancel', () => {
    const rows = [1.1, 2.2, -3.3].map((amount) => ['2026-05-01', amount]);
    expect(runWidget(createDailySales([...rows, ['2026-06-01', 15]]), KPI).comparison.previous.value).toBe(0);
  });

  it.each([
    ['a month', filterBetween('day', '2026-06-01', '2026-06-30'), '2026-05-01', '2026-05-31'],
    ['a quarter', filterBetween('day', '2026-04-01', '2026-06-30'), '2026-01-01', '2026-03-31'],
    ['the start of a month', filterBetween('day', '2026-06-01', '2026-06-10'), '2026-05-01', '2026-05-10'],
    ['a week from the 1st', filterBetween('day', '2026-06-01', '2026-06-07'), '2026-05-25', '2026-05-31'],
    ['a day', filterIn('day', '2026-06-01'), '2026-05-31', '2026-05-31'],
    ['any other range', filterBetween('day', '2026-06-11', '2026-06-15'), '2026-06-06', '2026-06-10'],
  ])('finds the period before %s', (_description, filter, from, to) => {
    const { comparison } = runWidget(DAY_COUNTS, KPI, { filters: [filter] });
    expect(comparison).toMatchObject({ basis: 'filter', previous: { from, to }, partial: false });
  });

  it.each([
    ['the last 15 days', filterRelative('day', { unit: 'day', count: 15 }), '2026-05-17', '2026-05-30'],
    ['the year to date', filterRelative('day', { unit: 'year', count: 1 }), '2025-01-01', '2025-06-14'],
    ['a running month', filterBetween('day', '2026-06-01', '2026-06-30'), '2026-05-01', '2026-05-14'],
  ])('leaves today out of %s', (_description, filter, from, to) => {
    const { comparison } = runWidget(DAY_COUNTS, KPI, { filters: [filter], today: '2026-06-15' });
    expect(comparison).toMatchObject({
      current: { to: '2026-06-14' },
      previous: { from, to },
      partial: true,
    });
  });

  it("compares February with all of a leap year's February", () => {
    const widget = { ...KPI, options: { comparison: 'previous-year' } };
    const { comparison } = runWidget(DAY_COUNTS, widget, {
      filters: [filterBetween('day', '2025-02-01', '2025-02-28')],
    });
    expect(comparison.previous).toEqual({ from: '2024-02-01', to: '2024-02-29', value: 29 });
  });

  it.each([
    ['there is no earlier data', filterBetween('day', '2024-01-01', '2024-01-31')],
    ['the range lies after the data', filterBetween('day', '2027-02-01', '2027-02-28')],
    ['separate days are picked', filterIn('day', '2026-06-01', '2026-06-05')],
  ])('does not compare if %s', (_description, filter) => {
    expect(runWidget(DAY_COUNTS, KPI, { filters: [filter] })).not.toHaveProperty('comparison');
  });

  it('does not compare with days that the widget excludes', () => {
    const localFilters = [{ ...filterBetween('day', '2026-03-01', '2026-03-31'), exclude: true }];
    const filters = [filterBetween('day', '2026-04-01', '2026-04-30')];
    expect(runWidget(DAY_COUNTS, { ...KPI, localFilters }, { filters })).not.toHaveProperty('comparison');
  });

  it('does not compare under a range on another date field', () => {
    const rows = MAY_AND_TEN_DAYS.map(([day, amount]) => [day, day, amount]);
    const table = createTable({ ordered: 'date', shipped: 'date', amount: 'number' }, rows);
    const filters = [filterBetween('shipped', '2026-05-08', null)];
    expect(runWidget(table, KPI, { filters })).not.toHaveProperty('comparison');
  });

  it('has a sparkline of periods only', () => {
    const { sparkline } = runWidget(
      createDailySales([
        ['2026-06-01', 4],
        ['2026-06-03', 6],
        [null, 1],
      ]),
      KPI,
    );
    expect(sparkline).toMatchObject({ grain: 'day', groups: [{ value: 4 }, { value: 0 }, { value: 6 }] });
  });
});

it("compares a bar's groups with the same groups, whatever their rank was", () => {
  const table = createTable({ day: 'date', product: 'text', amount: 'number' }, [
    ['2026-03-15', 'A', 8],
    ['2026-03-15', 'B', 90],
    ['2026-04-03', 'A', 10],
    ['2026-04-20', 'B', 2],
    ['2026-04-20', 'C', 1],
  ]);
  const widget = { dimension: 'product', options: { topCount: 1, comparison: 'previous-period' } };
  const { groups } = runWidget(table, widget, {
    filters: [filterBetween('day', '2026-04-01', '2026-04-30')],
  });
  expect(groups).toMatchObject([
    { label: 'A', value: 10, current: 10, previous: 8 },
    { other: true, value: 3, current: 3, previous: 90 },
  ]);
});

describe("a line's previous values", () => {
  function runLine(options, from, to) {
    const result = runWidget(
      DAY_COUNTS,
      { type: 'line', dimension: 'day', options },
      { filters: [filterBetween('day', from, to)] },
    );
    return { ...result, previousValues: result.groups.map(({ previous }) => previous) };
  }

  it('cover as many days as a partial period does', () => {
    const { previousValues } = runLine(
      { grain: 'month', comparison: 'previous-year' },
      '2026-05-01',
      '2026-06-10',
    );
    expect(previousValues).toEqual([31, 10]);
  });

  it('are null for days that the previous month lacks', () => {
    expect(runLine({}, '2026-03-01', '2026-03-31').previousValues.slice(27)).toEqual([1, null, null, null]);
  });

  it('are seven days each a year earlier', () => {
    const { previousValues } = runLine(
      { grain: 'week', comparison: 'previous-year' },
      '2026-06-01',
      '2026-06-14',
    );
    expect(previousValues).toEqual([7, 7]);
  });

  it('are null before the data starts', () => {
    const { previousValues } = runLine(
      { grain: 'month', comparison: 'previous-year' },
      '2024-12-01',
      '2025-01-31',
    );
    expect(previousValues).toEqual([null, 31]);
  });

  it('accumulate like a running total', () => {
    const { previousValues } = runLine(
      { grain: 'month', transform: 'running-total' },
      '2026-04-01',
      '2026-06-30',
    );
    expect(previousValues).toEqual([31, 59, 90]);
  });

  it('are shares of their own total', () => {
    expect(runLine({ transform: 'share-of-total' }, '2026-04-11', '2026-04-12').previousValues).toEqual([
      0.5, 0.5,
    ]);
  });
});
