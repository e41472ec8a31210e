import { describe, expect, it } from 'vitest';

import { getGroupFilters } from '@/utils/group-filters';
import { formatIsoDateTime, parseIsoDateTime, SECONDS_PER_HOUR } from '@core/time/date-time';

import {
  createTable,
  filterBetween,
  filterIn,
  listPairs,
  listValues,
  runSummary,
  runWidget,
} from '../support/run-widget';

const FIELD_TYPES = { at: 'datetime', amount: 'number' };
const SALES = createTable(FIELD_TYPES, [
  ['2026-03-02 09:59:59', 2],
  ['2026-03-02 09:00:00', 1],
  ['2026-03-02 11:30:00', 4],
  ['2026-03-03 00:00:00', 8],
  [null, 16],
]);
/** One row in each hour of ten days. */
const HOURLY = createTable(
  FIELD_TYPES,
  Array.from({ length: 240 }, (_unused, hour) => [
    formatIsoDateTime(parseIsoDateTime('2026-03-01 00:30') + hour * SECONDS_PER_HOUR),
    1,
  ]),
);
const BY_HOUR = { type: 'line', dimension: 'at', options: { grain: 'hour' } };
const BY_DAY = { ...BY_HOUR, options: { grain: 'day' } };

describe('filters', () => {
  it.each([
    [filterBetween('at', '2026-03-02', '2026-03-02'), 7],
    [{ ...filterIn('at', '2026-03-02'), type: 'datetime' }, 7],
    [filterBetween('at', '2026-03-02 09:00:00', '2026-03-02 09:59:59'), 3],
    [filterBetween('at', '2026-03-02T09:30', '2026-03-02'), 6],
    [{ ...filterBetween('at', null, '2026-03-02 09:59:59'), exclude: true }, 28],
    [filterIn('at', '2026-03-02 11:30:00', '2026-03-03', null), 28],
  ])('%j keeps a sum of %d', (filter, expected) => {
    expect(runWidget(SALES, { type: 'kpi' }, { filters: [filter] }).total).toBe(expected);
  });

  it('does not apply a time to a field without times', () => {
    const table = createTable({ at: 'date', amount: 'number' }, [['2026-03-02', 1]]);
    const filters = [filterBetween('at', '2026-03-02 09:00:00', null)];
    expect(runWidget(table, { type: 'kpi' }, { filters })).toMatchObject({ total: 1, notApplied: ['at'] });
  });

  it('never compares part of a day with a whole one', () => {
    const filters = [filterBetween('at', '2026-03-05 09:00:00', '2026-03-05 09:59:59')];
    expect(runWidget(HOURLY, { type: 'kpi' }, { filters }).comparison).toBeUndefined();
  });

  it('marks the day that a time cuts as partial', () => {
    const filters = [filterBetween('at', '2026-03-05 12:00:00', '2026-03-06')];
    const { groups } = runWidget(HOURLY, BY_DAY, { filters });
    expect(groups.map(({ value, partial }) => [value, partial])).toEqual([
      [12, true],
      [24, undefined],
    ]);
  });
});

describe('a chart by hour', () => {
  it('fills the hours between rows with zero', () => {
    const filters = [filterBetween('at', null, '2026-03-02 11:59:59')];
    expect(listPairs(runWidget(SALES, BY_HOUR, { filters }))).toEqual([
      ['2026-03-02 09:00:00', 3],
      ['2026-03-02 10:00:00', 0],
      ['2026-03-02 11:00:00', 4],
    ]);
  });

  it('shows all 24 hours of a day that is drilled into', () => {
    const byDay = runWidget(HOURLY, BY_DAY);
    const filters = getGroupFilters(byDay, byDay.groups[3]);
    expect(listValues(runWidget(HOURLY, BY_HOUR, { filters }))).toEqual(Array(24).fill(1));
  });

  it.each([0, 1, 4])('gives each group of page %d the value of its drill-down', (pageIndex) => {
    const result = runWidget(HOURLY, BY_HOUR, { pageIndex });
    const totals = result.groups.map(
      (group) => runWidget(HOURLY, BY_HOUR, { filters: getGroupFilters(result, group) }).total,
    );
    expect(totals).toEqual(listValues(result));
  });

  it('marks only the latest hour of today as partial', () => {
    const { groups } = runWidget(HOURLY, BY_HOUR, { today: '2026-03-10' });
    expect(groups.filter(({ partial }) => partial).map(({ label }) => label)).toEqual([
      '2026-03-10 23:00:00',
    ]);
  });

  it('is offered for a field with times', () => {
    expect(runWidget(HOURLY, BY_DAY).timeline.grains).toEqual(['hour', 'day', 'week', 'month']);
  });

  it('groups a field without times by day', () => {
    const table = createTable({ at: 'date', amount: 'number' }, [['2026-03-02', 1]]);
    expect(runWidget(table, BY_HOUR).timeline).toMatchObject({
      grain: 'day',
      grains: ['day', 'week', 'month'],
    });
  });
});

it('summarises by hour in time order', () => {
  const { rows } = runSummary(SALES, {
    dimensions: [{ field: 'at', grain: 'hour' }],
    metrics: ['sum([amount])'],
  });
  expect(rows.map(({ labels, values }) => [...labels, ...values])).toEqual([
    ['2026-03-02 09:00:00', 3],
    ['2026-03-02 11:00:00', 4],
    ['2026-03-03 00:00:00', 8],
    [null, 16],
  ]);
});

it('counts distinct times, not days', () => {
  expect(runSummary(SALES, { metrics: ['distinct([at])'] }).totals).toEqual([4]);
});

it('sorts the rows of one day by time', () => {
  const options = { columns: ['amount'], rowSort: { field: 'at', direction: 'asc' } };
  expect(runWidget(SALES, { type: 'table', options }).table.rows.flat()).toEqual([1, 2, 4, 8, 16]);
});
