import { describe, expect, it } from 'vitest';

import { getChange } from '@core/trend/change';

describe('getChange', () => {
  it.each([
    { previous: 100, current: 120, direction: 'up', fraction: 0.2 },
    { previous: 8, current: 10, direction: 'up', fraction: 0.25 },
    { previous: -40, current: -10, direction: 'up', fraction: 0.75 },
    { previous: -40, current: -60, direction: 'down', fraction: -0.5 },
  ])('measures $previous to $current against the absolute base', ({ previous, current, ...expected }) => {
    expect(getChange(current, previous)).toMatchObject(expected);
  });

  it('gives a difference and no percentage for a zero base', () => {
    expect(getChange(15, 0)).toEqual({ direction: 'up', difference: 15, fraction: null, points: null });
  });

  it('reports no change from zero to zero', () => {
    expect(getChange(0, 0)).toMatchObject({ direction: 'flat', difference: 0 });
  });

  it('treats floating-point residue as a zero base', () => {
    expect(getChange(15, 1.1 + 2.2 - 3.3)?.fraction).toBeNull();
  });

  it('treats floating-point residue as no change', () => {
    expect(getChange(0.1 + 0.2, 0.3)?.direction).toBe('flat');
  });

  it('measures rates in points', () => {
    const change = getChange(0.912, 0.935, { isRate: true });

    expect(change).toMatchObject({ fraction: null, points: expect.closeTo(-2.3) });
  });

  it.each([
    [null, 1],
    [1, null],
    [1, undefined],
  ])('has no result for %s against %s', (current, previous) => {
    expect(getChange(current, previous)).toBeNull();
  });
});
