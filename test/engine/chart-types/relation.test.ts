import { readFileSync } from 'node:fs';

import { analyzeCloud } from '@server/engine/scatter/relation';
import { mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { describe, expect, it } from 'vitest';

const TRIAL_COUNT = 300;

function analyzePoints(points) {
  return analyzeCloud({
    x: Float64Array.from(points, ([x]) => x),
    y: Float64Array.from(points, ([, y]) => y),
  });
}

/** `createPoint(first, second, index)` gets two independent standard normal values. */
function analyzeTrials(pointCount, createPoint) {
  const getNoise = randomNormal.source(randomLcg(1))();
  return range(TRIAL_COUNT).map(() =>
    analyzePoints(range(pointCount).map((index) => createPoint(getNoise(), getNoise(), index))),
  );
}

const getFitRate = (trials) => mean(trials, ({ fit }) => fit !== undefined);

function readPoints(name, xField, yField, isIncluded = () => true) {
  return JSON.parse(readFileSync(`node_modules/vega-datasets/data/${name}.json`, 'utf8'))
    .filter(isIncluded)
    .map((row) => [row[xField], row[yField]])
    .filter((point) => !point.includes(null));
}

describe.each([12, 40, 200])('among %i points', (pointCount) => {
  it('unrelated values rarely get a fit', () => {
    expect(getFitRate(analyzeTrials(pointCount, (x, y) => [x, y]))).toBeLessThan(0.03);
  });

  it('one distant point does not make a fit', () => {
    expect(
      getFitRate(analyzeTrials(pointCount, (x, y, index) => (index === 0 ? [30, 30] : [x, y]))),
    ).toBeLessThan(0.05);
  });

  it('a strong relation gets a fit', () => {
    expect(getFitRate(analyzeTrials(pointCount, (x, noise) => [x, 3 * x + noise]))).toBeGreaterThan(0.9);
  });

  it('normal noise rarely has an outlier', () => {
    const trials = analyzeTrials(pointCount, (x, y) => [x, y]);
    expect(mean(trials, ({ outlierIndexes }) => outlierIndexes.length > 0)).toBeLessThan(0.1);
  });

  it('a planted outlier is named first', () => {
    const trials = analyzeTrials(pointCount, (x, y, index) => [x, index === 5 ? 10 : y]);
    expect(mean(trials, ({ outlierIndexes }) => outlierIndexes[0] === 5)).toBeGreaterThan(0.95);
  });
});

it('draws no line through a relation that turns', () => {
  expect(getFitRate(analyzeTrials(100, (x, noise) => [x, (x + 0.3) ** 2 + 0.2 * noise]))).toBeLessThan(0.03);
});

it('draws no line through seven points', () => {
  expect(analyzePoints(range(7).map((x) => [x, 2 * x])).fit).toBeUndefined();
});

it('finds nothing in equal points', () => {
  expect(analyzePoints(Array(20).fill([1, 1]))).toEqual({ outlierIndexes: [] });
});

describe('on public data', () => {
  const readAnscombe = (series) => readPoints('anscombe', 'X', 'Y', ({ Series }) => Series === series);

  it('fits Anscombe’s third set without its outlier', () => {
    expect(analyzePoints(readAnscombe('III'))).toMatchObject({
      outlierIndexes: [2],
      fit: { slope: expect.closeTo(0.345) },
    });
  });

  it('draws no line through Anscombe’s fourth set', () => {
    expect(analyzePoints(readAnscombe('IV'))).toEqual({ outlierIndexes: [7] });
  });

  it('finds that heavier cars go less far on a gallon', () => {
    expect(
      analyzePoints(readPoints('cars', 'Weight_in_lbs', 'Miles_per_Gallon')).fit.correlation,
    ).toBeCloseTo(-0.83);
  });
});
