import { describe, expect, it } from 'vitest';

import { hasNoDays, listDateOverlaps } from '@core/queries/date-filters';
import { parseIsoDate } from '@core/time/calendar';
import { DATE_PRESETS } from '@core/time/date-presets';

const calendar = { today: parseIsoDate('2027-01-09'), weekStart: 'monday' };

function createRange(scope, relative, field = 'day') {
  return { field, type: 'date', op: 'between', values: [], relative, scope };
}

const LAST_13_WEEKS = createRange('global', { unit: 'week', count: 13, end: 'previous-period' });

describe('under the global Last 13 weeks', () => {
  const listOverlaps = (...filters) => listDateOverlaps([LAST_13_WEEKS, ...filters], calendar);

  it('one day of Last 7 days remains', () => {
    expect(listOverlaps(createRange('local', DATE_PRESETS.last7Days))).toEqual([
      { globalFilter: LAST_13_WEEKS, bounds: { from: '2027-01-03', to: '2027-01-03' } },
    ]);
  });

  it('no day of Today remains', () => {
    const [{ bounds }] = listOverlaps(createRange('local', DATE_PRESETS.today));
    expect(hasNoDays(bounds)).toBe(true);
  });

  it('an open end is closed', () => {
    const [{ bounds }] = listOverlaps({ ...createRange('drill'), values: [null, '2026-10-31'] });
    expect(bounds).toEqual({ from: '2026-10-05', to: '2026-10-31' });
  });

  it.each([
    ['no other range', []],
    ['a range inside it', [createRange('local', DATE_PRESETS.lastMonth)]],
    [
      'an hour of its last day',
      [{ ...createRange('drill'), values: ['2027-01-03 14:00:00', '2027-01-03 14:59:59'] }],
    ],
    ['a range on another field', [createRange('local', DATE_PRESETS.today, 'shipped')]],
  ])('%s is no overlap', (_name, filters) => {
    expect(listOverlaps(...filters)).toEqual([]);
  });
});
