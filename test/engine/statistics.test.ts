import { quantile } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getCriticalScore, selectQuantile, toStudentScore } from '@server/engine/statistics';

it.each([
  { level: 0.02, degreesOfFreedom: 4, expected: 3.747 },
  { level: 0.02, degreesOfFreedom: 10, expected: 2.764 },
  { level: 0.001, degreesOfFreedom: 5, expected: 6.869 },
  { level: 0.001, degreesOfFreedom: 40, expected: 3.551 },
])('is within 3% of t at level $level with $degreesOfFreedom degrees of freedom', (testCase) => {
  const actual = toStudentScore(getCriticalScore(testCase.level), testCase.degreesOfFreedom);

  expect(Math.abs(actual / testCase.expected - 1)).toBeLessThan(0.03);
});

it('selects the quantile that d3 computes, also among equal values', () => {
  const valueLists = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 1, maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(valueLists, fc.integer({ min: 0, max: 16 }), (values, sixteenths) => {
      expect(selectQuantile(Float64Array.from(values), sixteenths / 16)).toBe(
        quantile(values, sixteenths / 16),
      );
    }),
    { seed: 1 },
  );
});
