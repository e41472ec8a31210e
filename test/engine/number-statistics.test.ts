import { buildNumberColumn } from '@server/engine/build-column';
import { computeNumberStatistics } from '@server/engine/number-statistics';
import { expect, it } from 'vitest';

it.each([
  ['cents that lie close together', [0.3, -0.05, NaN, 0.3, 0.27], -0.05, 0.3],
  ['values that lie far apart', [7, 1e12, NaN, 7, -3], -3, 1e12],
  ['values too large for exact units', [1e300, 2e300, NaN, 1e300, 3e300], 1e300, 3e300],
])('counts %s', (_description, values, min, max) => {
  expect(computeNumberStatistics(buildNumberColumn(values))).toMatchObject({
    blankCount: 1,
    distinctCount: 3,
    min,
    max,
  });
});

it('tells apart quotients that differ only beyond the decimal places of their column', () => {
  const column = { type: 'number', values: Float64Array.of(1 / 3, 1 / 3 + 1e-13), decimalPlaces: 10 };
  expect(computeNumberStatistics(column).distinctCount).toBe(2);
});

it('gives a blank column no bounds', () => {
  expect(computeNumberStatistics(buildNumberColumn([NaN]))).toMatchObject({
    distinctCount: 0,
    min: null,
    max: null,
  });
});
