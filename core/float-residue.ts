/** A double represents every decimal of this many digits exactly enough to print it back. */
const SIGNIFICANT_DIGITS = 15;

/** Turns 3 × 0.1 = 0.30000000000000004 into 0.3. */
export function removeFloatResidue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}
