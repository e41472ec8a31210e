import { describe, expect, it } from 'vitest';

import { createTable, filterBetween, filterIn, filterRelative, runWidget } from './support/run-widget';

// Amounts are powers of two, so a total identifies the rows that it sums.
const table = createTable({ region: 'text', size: 'number', day: 'date', amount: 'number' }, [
  ['East', -1.5, '2026-06-08', 1],
  ['North', 0, '2026-06-09', 2],
  ['Süd', 2, '2026-06-15', 4],
  ['West', 30, '2026-06-20', 8],
  [null, null, null, 16],
]);
const ALL_ROWS = 31;

const runKpi = (filters) => runWidget(table, { type: 'kpi' }, { filters, today: '2026-06-15' });

describe.each([
  [{ field: 'region', op: 'eq', values: ['North'] }, 2],
  [{ field: 'size', op: 'eq', values: [0] }, 2],
  [{ field: 'day', op: 'eq', values: ['2026-06-09'] }, 2],
  [filterIn('region', 'East', null, 'Nowhere'), 17],
  [filterIn('size', -1.5, null, 7), 17],
  [filterIn('day', '2026-06-08', null, '2020-01-01'), 17],
  [filterIn('region', ''), 16],
  [filterIn('REGION', 'Süd'.normalize('NFD')), 4],
  [filterBetween('region', 'North', 'Süd'), 6],
  [filterBetween('size', 0, 2), 6],
  [filterBetween('day', '2026-06-09', '2026-06-15'), 6],
  [filterBetween('size', null, 0), 3],
  [filterBetween('day', '2026-06-15', null), 12],
  [filterRelative('day', { unit: 'day', count: 7 }), 6],
  [filterRelative('day', { unit: 'week', count: 1, end: 'previous-period' }), 3],
])('%j', (filter, expected) => {
  it('keeps the matching rows', () => {
    expect(runKpi([filter])).toMatchObject({ total: expected, notApplied: [] });
  });

  it('keeps all others when excluded', () => {
    expect(runKpi([{ ...filter, exclude: true }]).total).toBe(ALL_ROWS - expected);
  });
});

it.each([filterIn('region'), filterBetween('size', 2, 0), filterBetween('day', '2026-06-15', '2026-06-09')])(
  'keeps no rows for %j',
  (filter) => {
    expect(runKpi([filter])).toMatchObject({ rowCount: 0, total: null });
  },
);

it('narrows with each filter, also on the same field', () => {
  const widget = { type: 'kpi', localFilters: [filterIn('region', 'North', 'Süd', 'West')] };
  const filters = [
    filterIn('region', 'East', 'North', 'Süd'),
    { ...filterBetween('size', 1, null), scope: 'drill' },
  ];
  expect(runWidget(table, widget, { filters }).total).toBe(4);
});

describe.each([
  filterIn('country', 'Peru'),
  filterIn('size', 'large'),
  filterIn('region', 2),
  filterIn('day', '2026-02-30'),
  filterBetween('region', '2026-01-01', '2026-12-31'),
  filterRelative('region', { unit: 'day', count: 7 }),
  { ...filterIn('region', null), type: 'number' },
])('%j, which fits no field,', (filter) => {
  it("is skipped and named if it is the caller's", () => {
    expect(runKpi([filter])).toMatchObject({ total: ALL_ROWS, notApplied: [filter.field] });
  });

  it("is an error if it is the widget's own", () => {
    expect(() => runWidget(table, { type: 'kpi', localFilters: [filter] })).toThrow(
      expect.objectContaining({ reason: 'localFilterNotApplicable' }),
    );
  });
});
