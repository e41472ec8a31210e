import { mergeSums } from './kernels/accumulate';
import { allocateArray } from './kernels/array-pool';
import { memoizeByColumn } from './memoize';
import type { Grouping, NumberColumn } from './table';

/** Below this, `value * 10 ** places` is within a quarter of the integer that it stands for. */
const MAX_EXACT_UNITS = 2 ** 50;
/** The powers of ten that a double holds exactly. */
const POWERS_OF_TEN = Array.from({ length: 23 }, (_unused, exponent) => Number(`1e${exponent}`));
/** A double holds the sum of nine million such limbs exactly. */
const LIMB_DIGITS = 9;
const LIMB_BASE = 10n ** BigInt(LIMB_DIGITS);
const MAX_LIMB_SUM_DIGITS = 16;
/** More significant digits than a double holds. */
const QUOTIENT_DIGITS = 24;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
/** Kept beyond a column's decimal places if its values have more, so that thirds still add up to 1. */
const GUARD_PLACES = 7;
/** Bounds the number of limbs. Digits beyond this place do not reach a sum. */
const MAX_PLACES = 100;

/**
 * A column's values as whole multiples of 10 ** −`places`, which add up without rounding error.
 * Integers too large for that are split into limbs, least significant first, that are summed separately.
 */
export interface ScaledValues {
  /** A blank is 0. */
  limbs: Float64Array[];
  places: number;
}

/** Returns NaN where doubles cannot compute the integer exactly. */
function toUnits(value: number, places: number): number {
  const units = Math.round(value * (POWERS_OF_TEN[places] ?? NaN));
  return Math.abs(units) < MAX_EXACT_UNITS ? units : NaN;
}

/** Leaves `value` as it is if a double has no digits to spare at that place. */
export function roundToPlaces(value: number, places: number): number {
  const units = toUnits(value, places);
  return Number.isNaN(units) ? value : units / POWERS_OF_TEN[places]!;
}

/** Distributes the digits of each value's shortest decimal form, which is the number as it was loaded. */
function splitIntoLimbs(values: Float64Array, places: number): Float64Array[] {
  const limbs = [new Float64Array(values.length)];
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (value === 0 || Number.isNaN(value)) continue;
    const text = Math.abs(value).toExponential();
    const exponentIndex = text.indexOf('e');
    let position = Number(text.slice(exponentIndex + 1)) + places;
    while (limbs.length * LIMB_DIGITS <= position) limbs.push(new Float64Array(values.length));
    // Index 1 is the decimal point.
    for (let index = 0; index < exponentIndex && position >= 0; index += index === 0 ? 2 : 1, position--) {
      const digit = Math.sign(value) * (text.charCodeAt(index) - ZERO_CHAR_CODE);
      limbs[Math.floor(position / LIMB_DIGITS)]![row]! += digit * POWERS_OF_TEN[position % LIMB_DIGITS]!;
    }
  }
  return limbs;
}

export const scaleColumn = memoizeByColumn(({ values, decimalPlaces }: NumberColumn): ScaledValues => {
  const units = new Float64Array(values.length);
  let absoluteSum = 0;
  let places = decimalPlaces;
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (Number.isNaN(value)) continue;
    units[row] = toUnits(value, decimalPlaces);
    absoluteSum += Math.abs(units[row]!);
    if (roundToPlaces(value, decimalPlaces) !== value) places = decimalPlaces + GUARD_PLACES;
  }
  places = Math.min(places, MAX_PLACES);
  const fitsOneLimb = places === decimalPlaces && absoluteSum <= Number.MAX_SAFE_INTEGER;
  return { limbs: fitsOneLimb ? [units] : splitIntoLimbs(values, places), places };
});

export function mergeScaledSums({ limbs, places }: ScaledValues, target: Grouping): ScaledValues {
  return { limbs: limbs.map((sums) => mergeSums(sums, target)), places };
}

function joinLimbs({ limbs }: ScaledValues, index: number): bigint {
  return limbs.reduceRight((units, limb) => units * LIMB_BASE + BigInt(limb[index]!), 0n);
}

/** The doubles nearest to `scaled`. */
export function unscaleValues(scaled: ScaledValues): Float64Array {
  const units = scaled.limbs[0]!;
  const scale = POWERS_OF_TEN[scaled.places];
  if (scaled.limbs.length > 1 || !scale) {
    return units.map((_units, index) => Number(`${joinLimbs(scaled, index)}e-${scaled.places}`));
  }
  const values = allocateArray(Float64Array, units.length);
  for (let i = 0; i < values.length; i++) values[i] = units[i]! / scale;
  return values;
}

/** The quotients, or NaN for a zero divisor. Integers are divided, so 0.6 / 3 is 0.2 without residue. */
export function divideScaled(dividends: ScaledValues, divisors: ScaledValues): Float64Array {
  const exponent = divisors.places - dividends.places;
  const dividendScale = POWERS_OF_TEN[Math.max(exponent, 0)];
  const divisorScale = POWERS_OF_TEN[Math.max(-exponent, 0)];
  const dividendUnits = dividends.limbs[0]!;
  const divisorUnits = divisors.limbs[0]!;
  if (dividends.limbs.length > 1 || divisors.limbs.length > 1 || !dividendScale || !divisorScale) {
    const extraDigits = QUOTIENT_DIGITS + divisors.limbs.length * MAX_LIMB_SUM_DIGITS;
    const extraScale = 10n ** BigInt(extraDigits);
    return dividendUnits.map((_units, index) => {
      const divisor = joinLimbs(divisors, index);
      if (divisor === 0n) return NaN;
      return Number(`${(joinLimbs(dividends, index) * extraScale) / divisor}e${exponent - extraDigits}`);
    });
  }
  const quotients = allocateArray(Float64Array, dividendUnits.length);
  for (let i = 0; i < quotients.length; i++) {
    const divisor = divisorUnits[i]! * divisorScale;
    quotients[i] = divisor === 0 ? NaN : (dividendUnits[i]! * dividendScale) / divisor;
  }
  return quotients;
}

/** The exact mean of two values, which has at most one more decimal place than they do. */
export function computeMidpoint(lower: number, upper: number, decimalPlaces: number): number {
  if (lower === upper) return lower;
  const places = decimalPlaces + 1;
  const units = toUnits(lower, places) + toUnits(upper, places);
  if (!Number.isNaN(units)) return units / 2 / POWERS_OF_TEN[places]!;
  const scaled = { limbs: splitIntoLimbs(Float64Array.of(lower, upper), places), places };
  return Number(`${(joinLimbs(scaled, 0) + joinLimbs(scaled, 1)) / 2n}e-${places}`);
}
