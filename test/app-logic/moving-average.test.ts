import { describe, expect, it } from 'vitest';

import { getMovingAverage } from '@/utils/moving-average';

describe('getMovingAverage', () => {
  it('starts at the first full window', () => {
    expect(getMovingAverage([3, 6, 9, 12], 3)).toEqual([null, null, 6, 9]);
  });

  it('skips a gap instead of counting it as zero', () => {
    expect(getMovingAverage([4, null, 8], 3)).toEqual([null, null, 6]);
  });

  it('has no value where most of the window is missing', () => {
    expect(getMovingAverage([null, null, 8], 3)).toEqual([null, null, null]);
  });
});
