import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { analyzeSeries } from '@server/engine/trend/analyze-series';

export const SEEDS = range(1, 101);

export function createSeries({ length, seed = 1, noise = 3, getLevel = () => 100 }) {
  const sampleNoise = randomNormal.source(randomLcg(seed))(0, noise);
  return range(length).map((index) => getLevel(index) + sampleNoise());
}

export const getWeeklyLevel = (index) => (index % 7 >= 5 ? 40 : 100) * (1 + index / 200);
export const getYearlyLevel = (index) => (index % 12 === 11 ? 180 : 100) + index;

const YEAR_LENGTHS = { day: 365.25, week: 52.18, month: 12, quarter: 4 };

/** Periods before `firstIndex` are history outside the filter. */
export function analyzeTrend(values, grain, firstIndex = 0, firstShownIndex = firstIndex) {
  const analysis = analyzeSeries(
    {
      values: Float64Array.from(values, (value) => value ?? NaN),
      dayCounts: values.map(() => 1),
      weekLength: grain === 'day' ? 7 : 1,
      yearLength: YEAR_LENGTHS[grain],
    },
    { firstFilteredIndex: firstIndex, firstShownIndex },
  );
  const outlierIndexes = analysis?.unusualPoints
    .filter(({ isCertain }) => isCertain)
    .map(({ index }) => index);
  return analysis && { ...analysis, slope: analysis.segments.at(-1).slope, outlierIndexes };
}
