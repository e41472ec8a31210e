import { ISO_CALENDAR } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';
import { expect, test } from 'vitest';

import { listAlertSpans } from '@/dashboard/alerts/alert-spans';

const TIMELINE = { grain: 'week', grains: ['day', 'week', 'month'] };
const KPI = { dimension: null, applied: [], history: { dateField: 'Day', timeline: TIMELINE } };

function filterKpi(filter, kpi = KPI) {
  return {
    ...kpi,
    applied: [{ field: 'Day', type: 'date', op: 'between', values: ['2026-04-01', '2026-06-30'], ...filter }],
  };
}

test.each([
  ['a line by week', { dimension: { name: 'Day' }, timeline: TIMELINE }, { unit: 'week', count: 1 }],
  [
    'a line by hour',
    { dimension: { name: 'Day' }, timeline: { grain: 'hour', grains: ['hour', 'day'] } },
    { unit: 'day', count: 1 },
  ],
  ['a KPI of all dates', KPI, null],
  ['a KPI of last month', filterKpi({ relative: DATE_PRESETS.lastMonth }), { unit: 'month', count: 1 }],
  ['a KPI of the last 30 days', filterKpi({ relative: DATE_PRESETS.last30Days }), { unit: 'day', count: 30 }],
  ['a KPI of a fixed quarter', filterKpi({}), { unit: 'quarter', count: 1 }],
  [
    'a KPI of the year to date',
    filterKpi({ window: { unit: 'year', count: 1 } }),
    { unit: 'year', count: 1 },
  ],
])('an alert on %s starts with the span that it shows', (_label, result, expected) => {
  const { shown, spans } = listAlertSpans(result, ISO_CALENDAR);

  expect(shown).toEqual(expected);
  expect(spans).toContain(shown);
});

test('monthly rows offer nothing shorter than a month', () => {
  const monthlyKpi = {
    ...KPI,
    history: { dateField: 'Day', timeline: { grain: 'month', grains: ['month'] } },
  };
  const { spans } = listAlertSpans(
    filterKpi({ relative: DATE_PRESETS.last90Days }, monthlyKpi),
    ISO_CALENDAR,
  );

  expect(spans.map(({ unit }) => unit)).toEqual(['month', 'quarter', 'year']);
});

test('a viewer to whom the date is closed is offered only the total', () => {
  expect(listAlertSpans({ ...KPI, openFields: ['Region'] }, ISO_CALENDAR).spans).toEqual([null]);
});
