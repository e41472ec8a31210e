import { mean, range } from 'd3-array';
import { randomLcg, randomLogNormal, randomNormal, randomPoisson } from 'd3-random';
import { describe, expect, it } from 'vitest';

import { analyzeTrend, createSeries, getWeeklyLevel, getYearlyLevel, SEEDS } from './support';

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

  it('marks a few low days, and not the last day that ends them', () => {
    const series = createSeries({ length: 49, getLevel: (index) => (index >= 43 && index < 48 ? 50 : 100) });

    expect(analyzeTrend(series, 'day')).toMatchObject({ onset: null, outlierIndexes: range(43, 48) });
  });

  it('marks a collapse that is too recent to be a new level', () => {
    const series = createSeries({ length: 30, getLevel: (index) => (index < 28 ? 100 : 10) });

    expect(analyzeTrend(series, 'day').outlierIndexes).toEqual([28, 29]);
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
    const yearEarlier = createSeries({
      length: 12,
      seed: 2,
      getLevel: (index) => getYearlyLevel(index) - 12,
    });

    expect(analyzeTrend(series, 'month').outlierIndexes).toEqual([11]);
    expect(analyzeTrend([...yearEarlier.slice(8), ...series], 'month', 4).outlierIndexes).toEqual([]);
  });

  it('does not mark an ordinary week that held a holiday in other years', () => {
    const getLevel = (index) => ([20, 72, 124, 177].includes(index) || index % 52.18 > 50 ? 70 : 100);

    expect(
      analyzeTrend(createSeries({ length: 261, noise: 1, getLevel }), 'week').outlierIndexes,
    ).not.toContain(229);
  });

  it('does not mark a holiday that comes 53 weeks after the last', () => {
    const series = createSeries({ length: 420, getLevel: (index) => (index % 371 === 30 ? 0 : 100) });

    expect(analyzeTrend(series, 'day').outlierIndexes).toEqual([]);
  });

  it('does not mark the end of exponential growth', () => {
    const series = createSeries({ length: 30, getLevel: (index) => 100 * 1.15 ** index });

    expect(analyzeTrend(series, 'week').outlierIndexes).toEqual([]);
  });
});
