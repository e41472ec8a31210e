import { getGroupFilters } from '@/utils/group-filters';
import { sum } from 'd3-array';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  createDailyRows,
  createTable,
  filterBetween,
  filterIn,
  listPairs,
  listValues,
  runWidget,
} from './support/run-widget';

function runLine(rows, options = {}, request = {}) {
  const table = createTable({ day: 'date', amount: 'number' }, rows);
  return runWidget(table, { type: 'line', dimension: 'day', options }, request);
}

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps a plain date in its month in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(listPairs(runLine([['2026-07-01', 9]], { grain: 'month' }))).toEqual([['2026-07-01', 9]]);
});

describe('weeks', () => {
  const rows = [
    ['2026-03-01', 3],
    ['2026-03-02', 5],
  ];

  it('start on Monday', () => {
    expect(listPairs(runLine(rows, { grain: 'week' }))).toEqual([
      ['2026-02-23', 3],
      ['2026-03-02', 5],
    ]);
  });

  it('start on Sunday if the workspace says so', () => {
    expect(listPairs(runLine(rows, { grain: 'week' }, { weekStart: 'sunday' }))).toEqual([['2026-03-01', 8]]);
  });
});

it.each([
  [50, 'day'],
  [51, 'week'],
  [350, 'week'],
  [351, 'month'],
  [1_600, 'quarter'],
  [5_000, 'year'],
])('groups %i days by %s automatically', (dayCount, expected) => {
  expect(runLine(createDailyRows('2007-01-01', dayCount, 1)).timeline.grain).toBe(expected);
});

describe('more than 50 periods', () => {
  const rows = [...createDailyRows('2026-01-01', 50, 100), ...createDailyRows('2026-02-20', 10, 1)];

  it('keep the latest 49 and merge the rest into Other', () => {
    const result = runLine(rows, { grain: 'day' });
    expect(result.timeline).toMatchObject({
      range: { from: '2026-01-12', to: '2026-03-01' },
      hasEarlierPage: true,
    });
    expect(sum(listValues(result).slice(0, 49))).toBe(3_910);
    expect(result.groups.slice(49)).toMatchObject([{ other: true, value: 1_100 }]);
  });

  it('page back in time', () => {
    const result = runLine(rows, { grain: 'day' }, { pageIndex: 1 });
    expect(listValues(result)).toEqual([...Array(11).fill(100), 3_910]);
    expect(result.timeline.hasEarlierPage).toBe(false);
  });

  it('open a running total with the earlier pages', () => {
    expect(listValues(runLine(rows, { grain: 'day', transform: 'running-total' }))[0]).toBe(1_200);
  });
});

describe('undated rows beside 50 periods', () => {
  const rows = [...createDailyRows('2026-01-01', 50, 1), [null, 7]];

  it('join Other, so that there are 50 groups', () => {
    expect(listPairs(runLine(rows)).slice(49)).toEqual([['Other', 8]]);
  });

  it('open with Other', () => {
    const result = runLine(rows);
    expect(runLine(rows, {}, { filters: getGroupFilters(result, result.groups[49]) }).total).toBe(8);
  });
});

describe('an empty period', () => {
  const table = createTable({ region: 'text', day: 'date', amount: 'number' }, [
    ['North', '2026-02-10', 40],
    ['North', '2026-05-10', 40],
    ['South', '2026-06-10', 1],
  ]);
  const filters = [filterIn('region', 'North'), filterBetween('day', '2026-02-01', '2026-08-31')];

  it.each([
    ['sum', [40, 0, 0, 40, 0]],
    ['count', [1, 0, 0, 1, 0]],
    ['avg', [40, null, null, 40, null]],
  ])("is filled for %s up to the dataset's last date", (aggregation, expected) => {
    const widget = { type: 'line', dimension: 'day', aggregation, options: { grain: 'month' } };
    expect(listValues(runWidget(table, widget, { filters }))).toEqual(expected);
  });

  it('is not filled where a filter excludes it', () => {
    const excluded = { ...filterBetween('day', '2026-01-02', '2026-01-04'), exclude: true };
    const { groups } = runLine(createDailyRows('2026-01-01', 5, 1), {}, { filters: [excluded] });
    expect(groups.map(({ label }) => label)).toEqual(['2026-01-01', '2026-01-05']);
  });
});

it('marks the periods that the filter or the end of the data cuts short', () => {
  const filters = [filterBetween('day', '2026-01-15', null)];
  const { groups } = runLine(createDailyRows('2026-01-01', 70, 1), { grain: 'month' }, { filters });
  expect(groups.map(({ partial }) => partial)).toEqual([true, undefined, true]);
});

it('has no timeline if no row has a date', () => {
  const result = runLine([[null, 4]]);
  expect(listPairs(result)).toEqual([[null, 4]]);
  expect(result).not.toHaveProperty('timeline');
});

describe.each(['9999-12-31', '2062-01-05', '2029-01-05', '1970-01-01', '0001-01-01'])(
  'the stray date %s',
  (strayDate) => {
    const rows = [...createDailyRows('2026-01-01', 3, 1), [strayDate, 7]];

    it.each([undefined, 'day'])('goes into Other at grain %s', (grain) => {
      expect(listPairs(runLine(rows, { grain }))).toEqual([...rows.slice(0, 3), ['Other', 7]]);
    });

    it('is charted when Other is opened', () => {
      const result = runLine(rows);
      const filters = getGroupFilters(result, result.groups[3]);
      expect(listPairs(runLine(rows, {}, { filters }))).toEqual([[strayDate, 7]]);
    });
  },
);

describe('a long gap makes no stray', () => {
  it('if the data resumed after it', () => {
    const rows = [...createDailyRows('2020-01-01', 300, 1), ['2026-06-01', 7]];
    expect(runLine(rows, { grain: 'day' }).timeline.range.to).toBe('2026-06-01');
  });

  it('if all gaps are that long', () => {
    const rows = ['2025', '2030', '2035'].map((year) => [`${year}-01-01`, 1]);
    expect(runLine(rows).timeline.range).toEqual({ from: '2025-01-01', to: '2035-01-01' });
  });
});
