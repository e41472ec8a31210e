import {
  addDrills,
  EMPTY_VIEW,
  fromViewSnapshot,
  isSameSnapshot,
  setFilters,
  setGrains,
  toViewSnapshot,
} from '@/stores/view-state';

const NORTH = { field: 'region', type: 'text', op: 'in', values: ['North'], scope: 'drill' };
const MARCH = {
  field: 'day',
  type: 'date',
  op: 'between',
  values: ['2026-03-01', '2026-03-31'],
  scope: 'drill',
};
const CHANNELS = { field: 'channel', type: 'text', op: 'in', values: ['Online', 'Store'], scope: 'local' };

it('lists local filters before drills', () => {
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

  it('is restored by a bookmark', () => {
    const snapshot = toViewSnapshot(drilledView);
    expect(toViewSnapshot(fromViewSnapshot(snapshot))).toEqual(snapshot);
  });

  it('of a bookmark returns to the default grain when it is undone', () => {
    const restoredView = fromViewSnapshot(toViewSnapshot(drilledView));
    expect(toViewSnapshot(setFilters(restoredView, [NORTH])).grains).toEqual({});
  });
});

describe('isSameSnapshot', () => {
  const snapshot = { filters: [CHANNELS, NORTH], grains: { trend: 'week' } };

  it('ignores the order of filters and values', () => {
    const filters = [NORTH, { ...CHANNELS, values: ['Store', 'Online'] }];
    expect(isSameSnapshot(snapshot, { ...snapshot, filters }, ['trend'])).toBe(true);
  });

  it('compares the grains of existing widgets only', () => {
    expect(isSameSnapshot(snapshot, { ...snapshot, grains: {} }, ['trend'])).toBe(false);
    expect(isSameSnapshot(snapshot, { ...snapshot, grains: {} }, [])).toBe(true);
  });
});
