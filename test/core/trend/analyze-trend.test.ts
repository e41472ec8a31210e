import { mean, range } from 'd3-array';
import { randomLcg, randomLogNormal, randomNormal, randomPoisson } from 'd3-random';
import { describe, expect, it } from 'vitest';

import { analyzeTrend, getTrendValue } from '@core/trend/analyze-trend';

const SEEDS = range(1, 201);

function createSeries({ length, seed = 1, noise = 3, getLevel = () => 100 }) {
  const sampleNoise = randomNormal.source(randomLcg(seed))(0, noise);
  return range(length).map((index) => getLevel(index) + sampleNoise());
}

const getWeeklyLevel = (index) => (index % 7 >= 5 ? 40 : 100) * (1 + index / 200);
const getYearlyLevel = (index) => (index % 12 === 11 ? 180 : 100) + index;

describe('pattern', () => {
  it('makes no claim on fewer than four values', () => {
    expect(analyzeTrend([1, 2, null, 3], 'week').pattern).toEqual({ kind: 'too-short' });
  });

  it('reports a constant series', () => {
    expect(analyzeTrend([0, 0, 0, 0], 'week').pattern).toEqual({ kind: 'constant', value: 0 });
  });

  it('keeps the spacing of periods across a gap', () => {
    const { pattern } = analyzeTrend([10, 20, null, null, 50, 60], 'week');

    expect(getTrendValue(pattern, 3)).toBeCloseTo(40);
  });

  it('keeps a spike out of the slope', () => {
    const series = createSeries({
      length: 13,
      getLevel: (index) => 260 + 8 * index + (index === 11 ? 200 : 0),
    });

    expect(analyzeTrend(series, 'week').pattern).toMatchObject({
      kind: 'linear',
      slope: expect.closeTo(8, 0),
    });
  });

  it('finds a gentle decline under a strong weekly season', () => {
    const series = createSeries({
      length: 42,
      getLevel: (index) => (index % 7 >= 5 ? 40 : 100) - 0.3 * index,
    });

    expect(analyzeTrend(series, 'day').pattern).toMatchObject({ slope: expect.closeTo(-0.3, 0.7) });
  });

  it.each([6, 39, 44])('reports a collapse at index %i as a level shift', (shiftIndex) => {
    const series = range(49).map((index) => (index < shiftIndex ? 100 : 1));

    expect(analyzeTrend(series, 'day')).toEqual({
      pattern: { kind: 'level-shift', index: shiftIndex, levelBefore: 100, levelAfter: 1 },
      outlierIndexes: [],
    });
  });

  it('makes no claim on a rise followed by an equal fall', () => {
    const series = createSeries({ length: 40, getLevel: (index) => 200 - 5 * Math.abs(index - 21) });

    expect(analyzeTrend(series, 'week').pattern).toEqual({ kind: 'unclear' });
  });

  it.each([6, 13, 49])('claims a trend in under 5%% of noise series of length %i', (length) => {
    const claimRate = mean(SEEDS, (seed) =>
      Number(analyzeTrend(createSeries({ length, seed }), 'week').pattern.kind !== 'unclear'),
    );

    expect(claimRate).toBeLessThan(0.05);
  });
});

describe('outliers', () => {
  const shapes = [
    { grain: 'day', length: 14 },
    { grain: 'day', length: 49 },
    { grain: 'week', length: 13 },
    { grain: 'month', length: 24 },
    { grain: 'quarter', length: 12 },
  ];
  const distributions = {
    normal: (source) => randomNormal.source(source)(100, 10),
    skewed: (source) => randomLogNormal.source(source)(4, 0.25),
    counts: (source) => randomPoisson.source(source)(3),
    sparse: (source) => randomPoisson.source(source)(0.1),
  };

  describe.each(Object.entries(distributions))('on %s noise', (_name, createSampler) => {
    it.each(shapes)('marks under 1% of $length points by $grain', ({ grain, length }) => {
      const sample = createSampler(randomLcg(7));
      const markedRate = mean(
        SEEDS,
        () =>
          analyzeTrend(
            range(length).map(() => sample()),
            grain,
          ).outlierIndexes.length / length,
      );

      expect(markedRate).toBeLessThan(0.01);
    });
  });

  it.each(shapes)(
    'marks a planted spike in 95% of series of $length points by $grain',
    ({ grain, length }) => {
      const detectionRate = mean(SEEDS, (seed) => {
        const spikeIndex = seed % length;
        const getLevel = (index) => 100 + index + (index === spikeIndex ? 45 : 0);
        const { outlierIndexes } = analyzeTrend(createSeries({ length, seed, getLevel }), grain);
        return Number(outlierIndexes.includes(spikeIndex));
      });

      expect(detectionRate).toBeGreaterThanOrEqual(0.95);
    },
  );

  it.each([7, 10, 14, 30, 49])('does not mark weekend dips in %i days', (length) => {
    const series = createSeries({ length, getLevel: getWeeklyLevel });

    expect(analyzeTrend(series, 'day').outlierIndexes).toEqual([]);
  });

  it('marks a weekday that falls to the weekend level', () => {
    const series = createSeries({
      length: 35,
      getLevel: (index) => (index === 16 ? 42 : getWeeklyLevel(index)),
    });

    expect(analyzeTrend(series, 'day').outlierIndexes).toEqual([16]);
  });

  it('marks several spikes that would mask each other', () => {
    const series = createSeries({
      length: 40,
      getLevel: (index) => ([5, 18, 31].includes(index) ? 300 : 100),
    });

    expect(analyzeTrend(series, 'week').outlierIndexes).toEqual([5, 18, 31]);
  });

  it('marks every day of an unusual week', () => {
    const series = createSeries({
      length: 49,
      getLevel: (index) => getWeeklyLevel(index) + (index >= 14 && index < 21 ? 60 : 0),
    });

    expect(analyzeTrend(series, 'day').outlierIndexes).toEqual(range(14, 21));
  });

  it('marks a collapse that is too recent to be a new level', () => {
    const series = createSeries({ length: 30, getLevel: (index) => (index < 27 ? 100 : 10) });

    expect(analyzeTrend(series, 'day').outlierIndexes).toEqual([27, 28, 29]);
  });

  it('does not mark a step of one in a series of whole numbers', () => {
    expect(analyzeTrend([3, 3, 3, 4, 3, 3, 3, 3, 3, 3, 3, 3], 'week').outlierIndexes).toEqual([]);
  });

  it.each([24, 36, 48])('does not mark a yearly peak in %i months', (length) => {
    const series = createSeries({ length, getLevel: getYearlyLevel });

    expect(analyzeTrend(series, 'month').outlierIndexes).toEqual([]);
  });

  it('does not mark a peak that the previous year also had', () => {
    const series = createSeries({ length: 12, getLevel: getYearlyLevel });
    const yearEarlier = createSeries({ length: 12, seed: 2, getLevel: getYearlyLevel });

    expect(analyzeTrend(series, 'month').outlierIndexes).toEqual([11]);
    expect(analyzeTrend(series, 'month', yearEarlier).outlierIndexes).toEqual([]);
  });

  it('does not mark the end of exponential growth', () => {
    const series = createSeries({ length: 30, getLevel: (index) => 100 * 1.15 ** index });

    expect(analyzeTrend(series, 'week').outlierIndexes).toEqual([]);
  });
});
