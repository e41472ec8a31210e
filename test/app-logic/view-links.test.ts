import { createPeriodFilter } from '@core/queries/period-filters';
import { linkSchema } from '@server/mail/links';
import { expect, test } from 'vitest';

import { decodeView, encodeView } from '@/dashboard/share/view-links';

const CITIES = { field: 'city', type: 'text', op: 'in', values: ['東京 & "Zürich"?', '🌾', null] };
const MARCH = { ...createPeriodFilter({ from: '2026-03-01', to: '2026-03-31' }), scope: 'local' };
const VIEW = { globalFilters: [], filters: [MARCH], grains: { trend: 'week' }, comparison: 'previous-year' };

test('a link carries any text, in characters that need no escaping', () => {
  const view = { ...VIEW, filters: [MARCH, { ...CITIES, scope: 'drill' }] };
  expect(encodeView(view)).toMatch(/^[\w-]+$/);
  expect(decodeView(encodeView(view))).toEqual(view);
});

test('the page that opens the app accepts a link with a view', () => {
  const query = {
    open: `dashboards/review?view=${encodeView({ ...VIEW, filters: Array(10).fill(CITIES) })}`,
  };
  expect(linkSchema.parse(query)).toEqual(query);
});

test('the sender’s global filter becomes a filter of the dashboard', () => {
  expect(decodeView(encodeView({ ...VIEW, globalFilters: [CITIES] }))).toMatchObject({
    globalFilters: [],
    filters: [{ ...CITIES, scope: 'local' }, MARCH],
  });
});

test('a global period that narrows the dashboard’s own stays global', () => {
  const view = { ...VIEW, globalFilters: [createPeriodFilter({ from: '2026-03-10', to: null })] };
  expect(decodeView(encodeView(view))).toEqual(view);
});

test('a view without global filters gains none, so that the reader keeps their own', () => {
  expect(decodeView(encodeView({ filters: [MARCH], grains: {} }))).toEqual({ filters: [MARCH], grains: {} });
});

test.each(['', '%%%', encodeView(VIEW).slice(0, 40), btoa('{"filters":[{}]}')])(
  'the damaged text %j is no view',
  (text) => {
    expect(decodeView(text)).toBeNull();
  },
);
