// Exact arithmetic on single decimals. A decimal with `places` decimal places is a whole number of units of
// 10 ** −places: 12.5 is 1,250 units at two places. Whole numbers add and multiply without rounding error.

/** The powers of ten that a double holds exactly. */
export const POWERS_OF_TEN = Array.from({ length: 23 }, (_unused, exponent) => Number(`1e${exponent}`));
/** Below this, `value * 10 ** places` is within a quarter of the integer that it stands for. */
const MAX_EXACT_UNITS = 2 ** 50;

/** The nearest number of units, or NaN where doubles cannot compute it exactly. */
export function toUnits(value: number, places: number): number {
  // Math.round branches on the direction, which a processor cannot predict.
  const units = Math.floor(value * (POWERS_OF_TEN[places] ?? Number.NaN) + 0.5);
  // With the global NaN in a branch that has not run yet, V8 allocates an object for every result.
  return Math.abs(units) < MAX_EXACT_UNITS ? units : Number.NaN;
}

/**
 * The digits of a value's shortest decimal form, which is the number as it was loaded, and the power of ten of
 * the first: "125" and 1 for −12.5.
 */
export function splitDigits(value: number): { digits: string; exponent: number } {
  const text = Math.abs(value).toExponential();
  const exponentIndex = text.indexOf('e');
  // In "1.25e+1", index 1 is the decimal point.
  return { digits: text[0] + text.slice(2, exponentIndex), exponent: Number(text.slice(exponentIndex + 1)) };
}

/** As `toUnits`, for a value of any size. Digits beyond `places` are dropped. */
function toBigUnits(value: number, places: number): bigint {
  const { digits, exponent } = splitDigits(value);
  const digitCount = Math.max(0, exponent + 1 + places);
  return BigInt(Math.sign(value)) * BigInt(digits.padEnd(digitCount, '0').slice(0, digitCount));
}

/** The double nearest to `units` × 10 ** −`places`. Parsing rounds once, where a division would round twice. */
export function fromBigUnits(units: bigint, places: number): number {
  return Number(`${units}e${-places}`);
}

/** Leaves `value` as it is if a double has no digits to spare at that place. */
export function roundToPlaces(value: number, places: number): number {
  const units = toUnits(value, places);
  return Number.isNaN(units) ? value : units / POWERS_OF_TEN[places]!;
}

/**
 * `lower + (upper − lower) × weight` without residue. `places` must be at least the decimal places of the two
 * values plus `weightPlaces`, those of `weight`.
 */
export function interpolateDecimals(
  lower: number,
  upper: number,
  places: number,
  weight: number,
  weightPlaces: number,
): number {
  if (lower === upper || weight === 0) return lower;
  const lowerUnits = toUnits(lower, places);
  const weightedSpan = (toUnits(upper, places) - lowerUnits) * toUnits(weight, weightPlaces);
  if (Number.isSafeInteger(weightedSpan)) {
    return (lowerUnits + weightedSpan / POWERS_OF_TEN[weightPlaces]!) / POWERS_OF_TEN[places]!;
  }
  const bigLowerUnits = toBigUnits(lower, places);
  const bigWeightedSpan = (toBigUnits(upper, places) - bigLowerUnits) * toBigUnits(weight, weightPlaces);
  return fromBigUnits(bigLowerUnits + bigWeightedSpan / 10n ** BigInt(weightPlaces), places);
}
