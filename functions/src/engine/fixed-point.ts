// Exact sums of whole columns. Each value becomes its units (see decimals.ts), cut into limbs of nine digits.
// The kernels sum each limb on its own, and only the finished sums are joined and rounded to a double.
import { fromBigUnits, POWERS_OF_TEN, splitDigits, toUnits } from './decimals';
import { mergeSums } from './kernels/accumulate';
import type { RowRange } from './lineage';
import { getOrEncode } from './memoize';
import { allocateFloat64 } from './pooled-arrays';
import type { Grouping, NumberColumn } from './table';

/** A limb fits 32 bits, and a double holds the sum of nine million limbs exactly. */
const LIMB_DIGITS = 9;
const LIMB_BASE = 1e9;
const BIG_LIMB_BASE = BigInt(LIMB_BASE);
const MAX_LIMB_SUM_DIGITS = 16;
/** More significant digits than a double holds. */
const QUOTIENT_DIGITS = 24;
/** Bounds the number of limbs. */
const MAX_PLACES = 100;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);

/** Entry `i` stands for (`limbs[0][i]` + `limbs[1][i]` × `LIMB_BASE` + …) × 10 ** −`places`. */
export interface FixedPoint<Limb = Float64Array> {
  limbs: Limb[];
  places: number;
}

/** For a value too large or too fine for `toUnits`. Appends limbs as needed. */
function writeDigits(limbs: Int32Array[], row: number, value: number, places: number): void {
  const { digits, exponent } = splitDigits(value);
  const sign = Math.sign(value);
  while (limbs.length * LIMB_DIGITS <= exponent + places) limbs.push(new Int32Array(limbs[0]!.length));
  // A digit is worth 10 ** `position` units.
  for (
    let index = 0, position = exponent + places;
    index < digits.length && position >= 0;
    index++, position--
  ) {
    const digit = digits.charCodeAt(index) - ZERO_CHAR_CODE;
    limbs[Math.floor(position / LIMB_DIGITS)]![row]! += sign * digit * POWERS_OF_TEN[position % LIMB_DIGITS]!;
  }
}

function isAllZero(limb: Int32Array): boolean {
  for (let row = 0; row < limb.length; row++) if (limb[row] !== 0) return false;
  return true;
}

/** Null unless the units of every value are exact and fit one limb, as in most columns. */
function encodeSingleLimb(values: Float64Array, scale: number): Int32Array | null {
  const limb = new Int32Array(values.length);
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    const units = Math.floor(value * scale + 0.5);
    if (Math.abs(units) < LIMB_BASE && units / scale === value) limb[row] = units;
    else if (!Number.isNaN(value)) return null;
  }
  return limb;
}

/**
 * A blank becomes 0. Calculated quotients have more digits than their column's `decimalPlaces`; the guard limb
 * keeps the next nine, so that three thirds add up to 1.
 */
export function encodeValues(values: Float64Array, decimalPlaces: number): FixedPoint<Int32Array> {
  const places = Math.min(decimalPlaces, MAX_PLACES);
  const scale = POWERS_OF_TEN[places] ?? NaN;
  const singleLimb = encodeSingleLimb(values, scale);
  if (singleLimb) return { limbs: [singleLimb], places };

  const guardLimb = new Int32Array(values.length);
  const lowLimb = new Int32Array(values.length);
  const highLimb = new Int32Array(values.length);
  const limbs = [guardLimb, lowLimb, highLimb];
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (Number.isNaN(value)) continue;
    const units = toUnits(value, places);
    if (Number.isNaN(units)) {
      writeDigits(limbs, row, value, places + LIMB_DIGITS);
      continue;
    }
    const highUnits = Math.trunc(units / LIMB_BASE);
    const remainder = value - units / scale;
    lowLimb[row] = units - highUnits * LIMB_BASE;
    if (highUnits !== 0) highLimb[row] = highUnits;
    if (remainder !== 0) guardLimb[row] = toUnits(remainder * scale, LIMB_DIGITS);
  }
  // Each limb costs a scan.
  if (isAllZero(limbs.at(-1)!)) limbs.pop();
  return isAllZero(guardLimb) ? { limbs: limbs.slice(1), places } : { limbs, places: places + LIMB_DIGITS };
}

/** The values of `column` within `range`. Default: all rows. */
export function encodeFixedPoint(
  column: NumberColumn,
  { start, end }: RowRange = { start: 0, end: column.values.length },
): FixedPoint<Int32Array> {
  return getOrEncode(`fixed-point:${start}-${end}`, [column], () =>
    encodeValues(column.values.subarray(start, end), column.decimalPlaces),
  );
}

/** Adds the sums of two ranges of one column, of which only one may have a guard limb. It may modify both. */
export function addFixedPoints(left: FixedPoint, right: FixedPoint): FixedPoint {
  if (left.places < right.places) return addFixedPoints(right, left);
  const offset = (left.places - right.places) / LIMB_DIGITS;
  right.limbs.forEach((addends, index) => {
    const sums = (left.limbs[offset + index] ??= new Float64Array(addends.length));
    for (let group = 0; group < sums.length; group++) sums[group]! += addends[group]!;
  });
  return left;
}

/** Joins the sums of two limbs into one if a double holds any total of them, which avoids slow bigints. */
export function compactLimbSums(limbSums: Float64Array[]): Float64Array[] {
  const [lowSums, highSums] = limbSums;
  if (!lowSums || !highSums || limbSums.length > 2) return limbSums;
  const sums = new Float64Array(lowSums.length);
  let absoluteTotal = 0;
  for (let group = 0; group < sums.length; group++) {
    const highPart = highSums[group]! * LIMB_BASE;
    sums[group] = highPart + lowSums[group]!;
    absoluteTotal += Math.abs(highPart) + Math.abs(lowSums[group]!);
  }
  return absoluteTotal <= Number.MAX_SAFE_INTEGER ? [sums] : limbSums;
}

export function mergeFixedPoint({ limbs, places }: FixedPoint, target: Grouping): FixedPoint {
  return { limbs: limbs.map((sums) => mergeSums(sums, target)), places };
}

function joinLimbs({ limbs }: FixedPoint, index: number): bigint {
  return limbs.reduceRight((units, limb) => units * BIG_LIMB_BASE + BigInt(limb[index]!), 0n);
}

/** The nearest doubles. */
export function decodeFixedPoint(sums: FixedPoint): Float64Array {
  const units = sums.limbs[0]!;
  const scale = POWERS_OF_TEN[sums.places];
  if (sums.limbs.length > 1 || !scale) {
    return units.map((_units, index) => fromBigUnits(joinLimbs(sums, index), sums.places));
  }
  const values = allocateFloat64(units.length);
  for (let i = 0; i < values.length; i++) values[i] = units[i]! / scale;
  return values;
}

function divideAsBigInts(dividends: FixedPoint, divisors: FixedPoint): Float64Array {
  // Integer division truncates, so the dividend is padded until any quotient has `QUOTIENT_DIGITS` digits.
  const paddingDigits = QUOTIENT_DIGITS + divisors.limbs.length * MAX_LIMB_SUM_DIGITS;
  const padding = 10n ** BigInt(paddingDigits);
  const places = dividends.places + paddingDigits - divisors.places;
  return dividends.limbs[0]!.map((_units, index) => {
    const divisor = joinLimbs(divisors, index);
    return divisor === 0n ? NaN : fromBigUnits((joinLimbs(dividends, index) * padding) / divisor, places);
  });
}

/** The quotients, or NaN for a zero divisor. Integers are divided, so 0.6 / 3 is 0.2 without residue. */
export function divideFixedPoint(dividends: FixedPoint, divisors: FixedPoint): Float64Array {
  const commonPlaces = Math.max(dividends.places, divisors.places);
  const dividendScale = POWERS_OF_TEN[commonPlaces - dividends.places];
  const divisorScale = POWERS_OF_TEN[commonPlaces - divisors.places];
  if (dividends.limbs.length > 1 || divisors.limbs.length > 1 || !dividendScale || !divisorScale) {
    return divideAsBigInts(dividends, divisors);
  }
  const dividendUnits = dividends.limbs[0]!;
  const divisorUnits = divisors.limbs[0]!;
  const quotients = allocateFloat64(dividendUnits.length);
  for (let i = 0; i < quotients.length; i++) {
    const divisor = divisorUnits[i]! * divisorScale;
    quotients[i] = divisor === 0 ? NaN : (dividendUnits[i]! * dividendScale) / divisor;
  }
  return quotients;
}
