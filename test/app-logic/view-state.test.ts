import { describe, expect, it } from 'vitest';

import { fromSavedView, isViewApplied, toSavedView } from '@/dashboard/bookmarks/saved-view';
import { addDrills, EMPTY_VIEW, setFilters, setGrains, toViewSnapshot } from '@/stores/view-state';

const NORTH = { field: 'region', type: 'text', op: 'in', values: ['North'], scope: 'drill' };
const MARCH = {
  field: 'day',
  type: 'date',
  op: 'between',
  values: ['2026-03-01', '2026-03-31'],
  scope: 'drill',
};
const CHANNELS = { field: 'channel', type: 'text', op: 'in', values: ['Online', 'Store'], scope: 'local' };

it('lists dashboard filters before drills', () => {
  expect(toViewSnapshot(setFilters(EMPTY_VIEW, [NORTH, CHANNELS])).filters).toEqual([CHANNELS, NORTH]);
});

it('does not repeat a drill', () => {
  expect(toViewSnapshot(addDrills(addDrills(EMPTY_VIEW, [NORTH]), [NORTH])).filters).toEqual([NORTH]);
});

describe('a drill into a period', () => {
  const monthlyView = setGrains(EMPTY_VIEW, { trend: 'month' });
  const drilledView = setGrains(addDrills(monthlyView, [NORTH, MARCH]), { trend: 'week' });

  it('restores the earlier grain when it is undone', () => {
    expect(toViewSnapshot(setFilters(drilledView, [NORTH])).grains).toEqual({ trend: 'month' });
  });

  it('keeps its grain when another drill is undone', () => {
    expect(toViewSnapshot(setFilters(drilledView, [MARCH])).grains).toEqual({ trend: 'week' });
  });
});

describe('a saved view', () => {
  const SOUTH = { ...NORTH, values: ['South'], scope: 'global' };
  const FIRST_WEEK = { ...MARCH, values: ['2026-03-02', '2026-03-08'] };
  const monthlyView = setGrains(setFilters(EMPTY_VIEW, [CHANNELS]), { trend: 'month' });
  const weeklyView = setGrains(addDrills(monthlyView, [MARCH]), { trend: 'week' });
  const dailyView = setGrains(addDrills(weeklyView, [FIRST_WEEK]), { trend: 'day' });
  const saved = toSavedView(dailyView, [SOUTH], ['trend']);

  it('keeps the grain of each drill', () => {
    expect(fromSavedView(saved)).toEqual(dailyView);
  });

  it('is not applied under another global filter', () => {
    expect(isViewApplied(saved, toSavedView(dailyView, [], ['trend']), ['trend'])).toBe(false);
  });

  it('is applied whatever the order of values', () => {
    const filters = [{ ...CHANNELS, values: ['Store', 'Online'] }, MARCH, FIRST_WEEK];
    expect(isViewApplied(saved, { ...saved, filters }, ['trend'])).toBe(true);
  });

  it('is compared by the grains of existing widgets only', () => {
    const current = toSavedView(setGrains(dailyView, { trend: 'year' }), [SOUTH], ['trend']);
    expect(isViewApplied(saved, current, ['trend'])).toBe(false);
    expect(isViewApplied(saved, current, [])).toBe(true);
  });

  describe('from version 1', () => {
    const version1View = { filters: [CHANNELS, MARCH], grains: { trend: 'week' } };

    it('restores its filters and grains', () => {
      expect(toViewSnapshot(fromSavedView(version1View))).toEqual(version1View);
    });

    it('returns to the default grain when its drill is undone', () => {
      expect(toViewSnapshot(setFilters(fromSavedView(version1View), [CHANNELS])).grains).toEqual({});
    });

    it('is applied under any global filter', () => {
      expect(isViewApplied(version1View, toSavedView(weeklyView, [SOUTH], ['trend']), ['trend'])).toBe(true);
    });
  });
});
