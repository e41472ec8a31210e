import { forecastSeries } from '@server/engine/forecast/forecast-series';
import { runSteps } from '@server/engine/steps';
import { cumsum, mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { expect, it } from 'vitest';

function forecastMonths(values, periodCount) {
  const series = {
    values: Float64Array.from(values),
    dayCounts: values.map(() => 1),
    weekLength: 1,
    yearLength: 12,
  };
  return runSteps(forecastSeries(series, Array(periodCount).fill(1)));
}

function createNoise(length, seed = 1) {
  return Array.from({ length }, randomNormal.source(randomLcg((seed * Math.SQRT2) % 1))());
}

const getSeasonalValue = (index) => (1_000 + 10 * index) * (index % 12 === 11 ? 1.6 : 1);

it.each([
  ['a level', () => 1_000],
  ['a straight line', (index) => 500 + 40 * index],
  ['a growing season', getSeasonalValue],
  ['a season of losses', (index) => (index % 12 === 11 ? 900 : -1_000)],
])('continues %s', (_description, getValue) => {
  const { periods } = forecastMonths(
    createNoise(48).map((noise, index) => getValue(index) + 5 * noise),
    12,
  );

  const errors = periods.map(({ value }, step) => Math.abs(value / getValue(48 + step) - 1));
  expect(Math.max(...errors)).toBeLessThan(0.03);
});

it.each([
  ['noise about a level', (noise) => noise.map((value) => 100 + 10 * value)],
  ['a random walk', (noise) => Array.from(cumsum(noise), (value) => 100 + value)],
  ['a noisy season', (noise) => noise.map((value, index) => getSeasonalValue(index) * (1 + 0.05 * value))],
])('holds about four in five values of %s within its band', (_description, createValues) => {
  const coverage = mean(range(1, 101), (seed) => {
    const values = createValues(createNoise(54, seed));
    const { periods } = forecastMonths(values.slice(0, 48), 6);
    return mean(periods, ({ lower, upper }, step) =>
      Number(lower <= values[48 + step] && values[48 + step] <= upper),
    );
  });

  expect(Math.abs(coverage - 0.8)).toBeLessThan(0.07);
});

it('expects the peak of a season that it has seen only once', () => {
  const getValue = (index) => [80, 70, 110, 95, 120, 90, 100, 85, 105, 100, 120, 150][index % 12];
  const values = createNoise(20).map((noise, index) => getValue(index) + noise);

  expect(forecastMonths(values, 4).periods[3].value).toBeGreaterThan(140);
});

it('does not repeat the step of a year earlier', () => {
  const values = createNoise(20).map((noise, index) => (index < 8 ? 100 : 200) + noise);

  expect(forecastMonths(values, 1).periods[0].value).toBeCloseTo(200, -1);
});

it.each([20, 35])('is not moved by a one-off at index %i', (spikeIndex) => {
  const values = createNoise(36).map((noise, index) => (index === spikeIndex ? 5_000 : 100 + noise));

  expect(forecastMonths(values, 3).periods[0].value).toBeCloseTo(100, -1);
});

it('follows a new level that has held for two periods', () => {
  const values = createNoise(36).map((noise, index) => (index < 34 ? 100 : 40) + noise);

  expect(forecastMonths(values, 3).periods[0].value).toBeLessThan(45);
});

it('ignores the periods before the first value', () => {
  const values = createNoise(20).map((noise, index) => getSeasonalValue(index) + noise);

  expect(forecastMonths([...Array(40).fill(NaN), ...values], 6).periods).toEqual(
    forecastMonths(values, 6).periods,
  );
});

it('keeps the spacing of periods across a gap', () => {
  const values = range(20).map((index) => (index > 8 && index < 12 ? NaN : 10 * index));

  expect(forecastMonths(values, 1).periods[0].value).toBeCloseTo(200);
});

it('keeps a falling quantity that was never negative at zero or above', () => {
  const { periods } = forecastMonths(
    createNoise(20).map((noise, index) => 1_000 - 50 * index + 10 * noise),
    18,
  );

  expect(Math.min(...periods.map(({ lower }) => lower))).toBe(0);
});

it('lets a quantity that has been negative fall further', () => {
  const values = range(20).map((index) => 900 - 50 * index);

  expect(forecastMonths(values, 2).periods[1].value).toBeCloseTo(-150);
});

it('gives a sum a narrower band than its periods have together', () => {
  const { periods, estimateSum } = forecastMonths(
    createNoise(48).map((noise) => 100 + 10 * noise),
    6,
  );
  const getWidth = ({ lower, upper }) => upper - lower;

  expect(getWidth(estimateSum(0, 6))).toBeLessThan(4 * mean(periods, getWidth));
});

it.each([
  [7, 1],
  [12, 13],
])('refuses %i values for %i periods', (valueCount, periodCount) => {
  expect(forecastMonths(range(valueCount), periodCount)).toBeNull();
});
