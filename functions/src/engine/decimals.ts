import { mergeSums } from './kernels/accumulate';
import { allocateArray } from './kernels/array-pool';
import { joinLimbs, LIMB_BASE, LIMB_DIGITS, POWERS_OF_TEN, splitDecimals } from './limbs';
import { memoizeByColumn } from './memoize';
import type { Grouping, NumberColumn } from './table';

/** Below this, `value * 10 ** places` is within a quarter of the integer that it stands for. */
const MAX_EXACT_UNITS = 2 ** 50;
const MAX_LIMB_SUM_DIGITS = 16;
/** More significant digits than a double holds. */
const QUOTIENT_DIGITS = 24;
/** Bounds the number of limbs. Digits beyond this place do not reach a sum. */
const MAX_PLACES = 100;

/**
 * Values as whole multiples of 10 ** −`places`, which add up without rounding error.
 * Large integers have several limbs, which are summed separately.
 */
export interface ScaledValues<Limb = Float64Array> {
  /** A blank is 0. */
  limbs: Limb[];
  places: number;
}

/** Returns NaN where doubles cannot compute the integer exactly. */
function toUnits(value: number, places: number): number {
  // Math.round branches on the direction, which a processor cannot predict.
  const units = Math.floor(value * (POWERS_OF_TEN[places] ?? NaN) + 0.5);
  return Math.abs(units) < MAX_EXACT_UNITS ? units : NaN;
}

/** Leaves `value` as it is if a double has no digits to spare at that place. */
export function roundToPlaces(value: number, places: number): number {
  const units = toUnits(value, places);
  return Number.isNaN(units) ? value : units / POWERS_OF_TEN[places]!;
}

/** Many times faster than `scaleByDigits`. Returns null if `toUnits` cannot convert some value. */
function scaleByArithmetic({ values, decimalPlaces }: NumberColumn): ScaledValues<Int32Array> | null {
  const scale = POWERS_OF_TEN[decimalPlaces] ?? NaN;
  const guardLimb = new Int32Array(values.length);
  const lowLimb = new Int32Array(values.length);
  const highLimb = new Int32Array(values.length);
  let usesGuardLimb = false;
  let usesHighLimb = false;
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (Number.isNaN(value)) continue;
    const units = toUnits(value, decimalPlaces);
    if (Number.isNaN(units)) return null;
    const highUnits = Math.trunc(units / LIMB_BASE);
    const remainder = value - units / scale;
    lowLimb[row] = units - highUnits * LIMB_BASE;
    if (highUnits !== 0) {
      highLimb[row] = highUnits;
      usesHighLimb = true;
    }
    if (remainder !== 0) {
      guardLimb[row] = toUnits(remainder * scale, LIMB_DIGITS);
      usesGuardLimb = true;
    }
  }
  const limbs = usesHighLimb ? [lowLimb, highLimb] : [lowLimb];
  return usesGuardLimb
    ? { limbs: [guardLimb, ...limbs], places: decimalPlaces + LIMB_DIGITS }
    : { limbs, places: decimalPlaces };
}

function scaleByDigits({ values, decimalPlaces }: NumberColumn): ScaledValues<Int32Array> {
  const usesGuardLimb = values.some(
    (value) => !Number.isNaN(value) && roundToPlaces(value, decimalPlaces) !== value,
  );
  const places = Math.min(decimalPlaces + (usesGuardLimb ? LIMB_DIGITS : 0), MAX_PLACES);
  return { limbs: splitDecimals(values, places), places };
}

/** Quotients have more places than their column. A guard limb keeps those, so that thirds still add up to 1. */
export const scaleColumn = memoizeByColumn(
  (column: NumberColumn) => scaleByArithmetic(column) ?? scaleByDigits(column),
);

export function mergeScaledSums({ limbs, places }: ScaledValues, target: Grouping): ScaledValues {
  return { limbs: limbs.map((sums) => mergeSums(sums, target)), places };
}

/** The doubles nearest to `scaled`. */
export function unscaleValues(scaled: ScaledValues): Float64Array {
  const units = scaled.limbs[0]!;
  const scale = POWERS_OF_TEN[scaled.places];
  if (scaled.limbs.length > 1 || !scale) {
    return units.map((_units, index) => Number(`${joinLimbs(scaled.limbs, index)}e-${scaled.places}`));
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
      const divisor = joinLimbs(divisors.limbs, index);
      if (divisor === 0n) return NaN;
      return Number(
        `${(joinLimbs(dividends.limbs, index) * extraScale) / divisor}e${exponent - extraDigits}`,
      );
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
  const limbs = splitDecimals(Float64Array.of(lower, upper), places);
  return Number(`${(joinLimbs(limbs, 0) + joinLimbs(limbs, 1)) / 2n}e-${places}`);
}
