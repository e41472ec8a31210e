import { createPeriodFilter } from '@core/queries/period-filters';
import { parseIsoDate } from '@core/time/calendar';
import { expect, it } from 'vitest';

import { createFindingView } from '@/dashboard/findings/finding-view';

const CALENDAR = { today: parseIsoDate('2027-01-09'), weekStart: 'monday' };
const LAST_MONTH = createPeriodFilter({ unit: 'month', count: 1, end: 'previous-period' });
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const LAST_WEEK = { from: '2026-12-28', to: '2027-01-03' };

function listViewFilters(range, defaultFilters, dateField = 'Ordered') {
  const chart = { periodField: 'Ordered', dimension: { name: dateField } };
  const dashboard = { defaultView: { filters: defaultFilters }, viewerFields: {} };
  return createFindingView({ current: { ...range, value: 1 }, chart }, dashboard, CALENDAR).filters;
}

it('replaces the default period with the days of the finding', () => {
  expect(listViewFilters(LAST_WEEK, [LAST_MONTH])).toEqual([createPeriodFilter(LAST_WEEK)]);
});

it('keeps a relative default period that has the same days', () => {
  expect(listViewFilters(DECEMBER, [LAST_MONTH])).toMatchObject([LAST_MONTH]);
});

it('keeps the default filters under which the finding was computed', () => {
  const online = { field: 'Channel', type: 'text', op: 'in', values: ['Online'] };
  const shippedLastMonth = { ...LAST_MONTH, field: 'Shipped' };
  expect(listViewFilters(LAST_WEEK, [online, shippedLastMonth])).toMatchObject([
    createPeriodFilter(LAST_WEEK),
    online,
  ]);
});

it('filters the date field of the finding if that is not the main date', () => {
  expect(listViewFilters(DECEMBER, [LAST_MONTH], 'Shipped')).toMatchObject([
    { field: 'Shipped', values: [DECEMBER.from, DECEMBER.to] },
  ]);
});
