import { probit } from 'simple-statistics';

/**
 * The two-sided critical value of Student's t, which simple-statistics lacks. The closed form
 * transforms the normal quantile; it is within 3% of the exact value from 4 degrees of freedom.
 */
export function getCriticalValue(significanceLevel: number, degreesOfFreedom: number): number {
  const normalQuantile = probit(1 - significanceLevel / 2);
  const exponent = (normalQuantile ** 2 * (degreesOfFreedom - 1.5)) / (degreesOfFreedom - 1) ** 2;
  return Math.sqrt(degreesOfFreedom * Math.expm1(exponent));
}
