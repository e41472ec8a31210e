import { expect, it } from 'vitest';

import { getCriticalScore, toStudentScore } from '@server/engine/statistics';

it.each([
  { level: 0.02, degreesOfFreedom: 4, expected: 3.747 },
  { level: 0.02, degreesOfFreedom: 10, expected: 2.764 },
  { level: 0.001, degreesOfFreedom: 5, expected: 6.869 },
  { level: 0.001, degreesOfFreedom: 40, expected: 3.551 },
])('is within 3% of t at level $level with $degreesOfFreedom degrees of freedom', (testCase) => {
  const actual = toStudentScore(getCriticalScore(testCase.level), testCase.degreesOfFreedom);

  expect(Math.abs(actual / testCase.expected - 1)).toBeLessThan(0.03);
});
