/** A double represents every decimal of this many digits exactly enough to print it back. */
const SIGNIFICANT_DIGITS = 15;
/** The limit of `toFixed`. */
const MAX_FIXED_PLACES = 100;

/** Turns 3 × 0.1 = 0.30000000000000004 into 0.3. */
export function removeFloatResidue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Turns 1000.1 − 1000 = 0.10000000000002274 into 0.1. A difference is only as exact as its larger operand. */
export function subtractWithoutResidue(minuend: number, subtrahend: number): number {
  const integerDigitCount = Math.ceil(Math.log10(Math.max(Math.abs(minuend), Math.abs(subtrahend))));
  const decimalPlaces = Math.min(Math.max(SIGNIFICANT_DIGITS - integerDigitCount, 0), MAX_FIXED_PLACES);
  return Number((minuend - subtrahend).toFixed(decimalPlaces));
}
