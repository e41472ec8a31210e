import { createPeriodFilter } from '@core/queries/period-filters';
import { parseIsoDate } from '@core/time/calendar';
import { expect, it } from 'vitest';

import { createFindingView } from '@/dashboard/findings/finding-view';

const CALENDAR = { today: parseIsoDate('2027-01-09'), weekStart: 'monday' };
const LAST_MONTH = createPeriodFilter({ unit: 'month', count: 1, end: 'previous-period' });
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const LAST_WEEK = { from: '2026-12-28', to: '2027-01-03' };

function listViewFilters(range, defaultFilters, { dateField = 'Ordered', kind = 'unusual' } = {}) {
  const chart = { periodField: 'Ordered', dimension: { name: dateField } };
  const dashboard = { defaultView: { filters: defaultFilters }, viewerFields: {} };
  const base = { range: { from: '2026-11-16', to: '2026-11-22' } };
  return createFindingView({ event: { kind }, current: range, base, chart }, dashboard, CALENDAR).filters;
}

it('replaces the default period with the days of the finding', () => {
  expect(listViewFilters(LAST_WEEK, [LAST_MONTH])).toEqual([createPeriodFilter(LAST_WEEK)]);
});

it('keeps a relative default period that has the same days', () => {
  expect(listViewFilters(DECEMBER, [LAST_MONTH])).toMatchObject([LAST_MONTH]);
});

it('keeps a default period that holds both sides of a step', () => {
  const last13Weeks = createPeriodFilter({ unit: 'week', count: 13, end: 'previous-period' });
  expect(listViewFilters(LAST_WEEK, [last13Weeks], { kind: 'step' })).toMatchObject([last13Weeks]);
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
  expect(listViewFilters(DECEMBER, [LAST_MONTH], { dateField: 'Shipped' })).toMatchObject([
    { field: 'Shipped', values: [DECEMBER.from, DECEMBER.to] },
  ]);
});
