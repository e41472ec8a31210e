import { resolveDateBounds } from '@core/queries/date-filters';
import { createPeriodFilter, stepPeriod } from '@core/queries/period-filters';
import { parseIsoDate } from '@core/time/calendar';
import { DATE_PRESET_NAMES, DATE_PRESETS } from '@core/time/date-presets';
import { expect, it } from 'vitest';

const calendar = { today: parseIsoDate('2027-01-09'), weekStart: 'monday', fiscalYearStartMonth: 4 };

function applySteps(range, directions) {
  return directions.reduce(
    (period, direction) => stepPeriod(period, direction, calendar),
    createPeriodFilter(range),
  );
}

const listBounds = (period) => Object.values(resolveDateBounds(period, calendar));

it.each([
  ['thisQuarter', ['2027-01-01', '2027-03-31']],
  ['yearToDate', ['2026-04-01', '2027-01-09']],
  ['thisYear', ['2026-04-01', '2027-03-31']],
  ['lastYear', ['2025-04-01', '2026-03-31']],
])('resolves %s in the fiscal year', (name, expected) => {
  expect(listBounds(createPeriodFilter(DATE_PRESETS[name]))).toEqual(expected);
});

it.each([
  [DATE_PRESETS.lastMonth, ['2026-10-01', '2026-10-31']],
  [DATE_PRESETS.lastWeek, ['2026-12-14', '2026-12-20']],
  [DATE_PRESETS.yearToDate, ['2024-04-01', '2025-01-09']],
  [{ from: '2024-04-01', to: '2024-04-30' }, ['2024-02-01', '2024-02-29']],
  [{ from: '2026-07-01', to: '2026-09-30' }, ['2026-01-01', '2026-03-31']],
  // The first step starts on the 1st, which must not turn ten days into a month.
  [{ from: '2026-06-11', to: '2026-06-20' }, ['2026-05-22', '2026-05-31']],
])('steps %o back twice', (range, expected) => {
  expect(listBounds(applySteps(range, [-1, -1]))).toEqual(expected);
});

it.each(DATE_PRESET_NAMES)('returns to the preset %s after steps back and forth', (name) => {
  expect(applySteps(DATE_PRESETS[name], [-1, -1, -1, 1, 1, 1])).toEqual(
    createPeriodFilter(DATE_PRESETS[name]),
  );
});

it('does not step from the present into the future', () => {
  expect(applySteps(DATE_PRESETS.thisMonth, [1])).toBeNull();
});

it('does not step a range with an open end', () => {
  expect(applySteps({ from: '2026-01-01', to: null }, [-1])).toBeNull();
});

it('does not step before the first year', () => {
  expect(applySteps({ from: '0001-01-01', to: '0001-01-31' }, [-1])).toBeNull();
});
