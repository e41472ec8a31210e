import { expect, it } from 'vitest';

import { createSliderScale } from '@/components/filters/slider-scale';

it('gives round values without float residue', () => {
  const { getValue } = createSliderScale({ start: -0.5, binWidth: 0.5, binCount: 4 }, 2);
  expect([2, 5, 8].map(getValue)).toEqual([-0.3, 0, 0.3]);
});

it('stops only on the values of a field of small integers', () => {
  const { getValue, stepCount } = createSliderScale({ start: 1, binWidth: 1, binCount: 5 }, 0);
  expect([getValue(1), getValue(stepCount)]).toEqual([2, 5]);
});

it('puts a typed outlier at the end of the track', () => {
  const { getPosition, stepCount } = createSliderScale({ start: 0, binWidth: 5, binCount: 20 }, 0);
  expect([getPosition(-1e9), getPosition(1e9)]).toEqual([0, stepCount]);
});

it('marks the last bin for a range of outliers', () => {
  const { isBinInRange } = createSliderScale({ start: 0, binWidth: 5, binCount: 3 }, 0);
  expect([0, 1, 2].map((binIndex) => isBinInRange(binIndex, 1_000, null))).toEqual([false, false, true]);
});
