import { mean, range } from 'd3-array';
import { randomLcg, randomPoisson } from 'd3-random';
import { describe, expect, it } from 'vitest';

import { analyzeTrend, createSeries, SEEDS } from './support';

describe('the latest stretch', () => {
  it('is unknown for fewer than four values', () => {
    expect(analyzeTrend([1, 2, null, 3], 'week')).toBeNull();
  });

  it('is unknown for values whose squares overflow', () => {
    expect(analyzeTrend([1e200, 2e200, 3e200, 5e200], 'week')).toBeNull();
  });

  it('is level in a constant series', () => {
    expect(analyzeTrend([0, 0, 0, 0], 'week')).toMatchObject({ slope: 0, onset: null });
  });

  it('is level in a count that once left zero', () => {
    expect(
      analyzeTrend(
        range(84).map((index) => Number(index === 65)),
        'month',
      ),
    ).toMatchObject({ slope: 0, onset: null });
  });

  it('keeps the spacing of periods across a gap', () => {
    expect(analyzeTrend([10, 20, null, null, 50, 60], 'week').slope).toBeCloseTo(10);
  });

  it('keeps a spike out of the slope', () => {
    const getLevel = (index) => 260 + 8 * index + (index === 11 ? 200 : 0);

    expect(analyzeTrend(createSeries({ length: 13, getLevel }), 'week').slope).toBeCloseTo(8, 0);
  });

  it('finds a gentle decline under a strong weekly season', () => {
    const getLevel = (index) => (index % 7 >= 5 ? 40 : 100) * (1 - index / 250);

    expect(analyzeTrend(createSeries({ length: 42, getLevel }), 'day').slope).toBeCloseTo(-0.33, 0.7);
  });

  it.each([6, 39, 46])('begins with a step at a collapse at index %i', (stepIndex) => {
    const series = range(49).map((index) => (index < stepIndex ? 100 : 1));

    expect(analyzeTrend(series, 'day')).toMatchObject({
      onset: {
        kind: 'step',
        index: stepIndex,
        levelBefore: expect.closeTo(100),
        levelAfter: expect.closeTo(1),
      },
      outlierIndexes: [],
    });
  });

  it('begins at the peak between a rise and a fall', () => {
    const series = createSeries({
      length: 40,
      noise: 1,
      getLevel: (index) => 200 - 5 * Math.abs(index - 21),
    });

    expect(analyzeTrend(series, 'week')).toMatchObject({
      slope: expect.closeTo(-5, 0),
      onset: { kind: 'turn', index: 21 },
    });
  });

  it('begins at the peak of a recent fall that slows down', () => {
    const getLevel = (index) => (index < 30 ? 40 + 2 * index : 100 * 0.85 ** (index - 30));

    expect(analyzeTrend(createSeries({ length: 41, noise: 0.5, getLevel }), 'week').onset.index).toBe(30);
  });

  it('stays a level after a step that also raises the noise', () => {
    const stepRate = mean(SEEDS, (seed) => {
      const drawCount = randomPoisson.source(randomLcg((seed * Math.SQRT2) % 1));
      const { slope, onset } = analyzeTrend(
        range(100).map((index) => drawCount(index < 80 ? 3 : 200)()),
        'week',
      );
      return Number(slope === 0 && onset?.index === 80);
    });

    expect(stepRate).toBeGreaterThanOrEqual(0.98);
  });

  it('begins with a step in a rate that is close to 100%', () => {
    const series = createSeries({
      length: 30,
      noise: 0.00003,
      getLevel: (index) => (index < 22 ? 0.9998 : 0.9992),
    });

    expect(analyzeTrend(series, 'week').onset).toMatchObject({ kind: 'step', index: 22 });
  });

  it('does not follow a fall that is slight beside it', () => {
    const getLevel = (index) => (index < 30 ? 100 - 0.5 * index : 85 + 15 * (index - 30));

    expect(analyzeTrend(createSeries({ length: 45, noise: 1, getLevel }), 'week').onset.slopeBefore).toBe(0);
  });

  it('is level if it began before the chart and moves less than its noise', () => {
    const series = createSeries({ length: 360, noise: 10, getLevel: (index) => 100 + index / 36 });

    expect(analyzeTrend(series, 'day', 0, 311).slope).toBe(0);
  });

  it('is judged by the noise of the chart if a turbulent history hides it', () => {
    const history = createSeries({ length: 300, noise: 40 });
    const shown = createSeries({ length: 49, noise: 1, getLevel: (index) => (index < 39 ? 100 : 90) });

    expect(analyzeTrend([...history, ...shown], 'day', 0, 300).onset).toMatchObject({
      kind: 'step',
      index: 339,
    });
  });

  it('keeps a fall under two years of a season', () => {
    const getLevel = (index) => (130 - 0.4 * index) * (1 + 0.3 * Math.sin((2 * Math.PI * index) / 52.18));
    const slopes = SEEDS.slice(0, 20).map(
      (seed) => analyzeTrend(createSeries({ length: 104, seed, getLevel }), 'week').slope,
    );

    expect(Math.max(...slopes)).toBeLessThan(0);
  });

  it('does not reverse a long rise for three points that undo little of it', () => {
    const rise = [68, 65, 65, 67, 71, 72, 71, 73, 81, 78, 77, 80, 78, 84, 88, 90, 84, 87, 88, 93, 92, 92, 99];

    expect(analyzeTrend([...rise, 97, 94, 89], 'week').slope).toBeGreaterThanOrEqual(0);
  });

  it('is level under a yearly season', () => {
    const getLevel = (index) => 100 + 30 * Math.sin((2 * Math.PI * index) / 12);

    expect(analyzeTrend(createSeries({ length: 39, getLevel }), 'month')).toMatchObject({
      slope: 0,
      onset: null,
      hasYearlySeason: true,
    });
  });

  it('does not take a step after one of two years for a season', () => {
    const series = createSeries({ length: 24, getLevel: (index) => (index < 12 ? 100 : 160) });

    expect(analyzeTrend(series, 'month').onset).toMatchObject({ kind: 'step', index: 12 });
  });

  it.each([6, 13, 49])('has a slope or an onset in at most 5%% of noise series of length %i', (length) => {
    const claimRate = mean(SEEDS, (seed) => {
      const { slope, onset } = analyzeTrend(createSeries({ length, seed: (seed * Math.SQRT2) % 1 }), 'week');
      return Number(slope !== 0 || onset !== null);
    });

    expect(claimRate).toBeLessThanOrEqual(0.05);
  });
});
