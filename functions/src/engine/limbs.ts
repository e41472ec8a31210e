// An integer is stored as limbs of `LIMB_DIGITS` decimal digits, least significant first.
import { allocateArray } from './kernels/array-pool';

/** A limb fits 32 bits, and a double holds the sum of nine million limbs exactly. */
export const LIMB_DIGITS = 9;
export const LIMB_BASE = 1e9;
/** The powers of ten that a double holds exactly. */
export const POWERS_OF_TEN = Array.from({ length: 23 }, (_unused, exponent) => Number(`1e${exponent}`));
const ZERO_CHAR_CODE = '0'.charCodeAt(0);

/**
 * The limbs of each value times 10 ** `places`, for values of any size. It distributes the digits of the
 * shortest decimal form, which is the number as it was loaded. NaN becomes 0.
 */
export function splitDecimals(values: Float64Array, places: number): Int32Array[] {
  const limbs = [new Int32Array(values.length)];
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (value === 0 || Number.isNaN(value)) continue;
    const text = Math.abs(value).toExponential();
    const exponentIndex = text.indexOf('e');
    let position = Number(text.slice(exponentIndex + 1)) + places;
    while (limbs.length * LIMB_DIGITS <= position) limbs.push(new Int32Array(values.length));
    // Index 1 is the decimal point.
    for (let index = 0; index < exponentIndex && position >= 0; index += index === 0 ? 2 : 1, position--) {
      const digit = Math.sign(value) * (text.charCodeAt(index) - ZERO_CHAR_CODE);
      limbs[Math.floor(position / LIMB_DIGITS)]![row]! += digit * POWERS_OF_TEN[position % LIMB_DIGITS]!;
    }
  }
  return limbs;
}

export function joinLimbs(limbs: readonly (Int32Array | Float64Array)[], index: number): bigint {
  return limbs.reduceRight((integer, limb) => integer * BigInt(LIMB_BASE) + BigInt(limb[index]!), 0n);
}

/** Joins the sums of two limbs into one array if a double holds any total of them, which avoids slow bigints. */
export function compactLimbSums(limbSums: Float64Array[]): Float64Array[] {
  const [lowSums, highSums] = limbSums;
  if (!lowSums || !highSums || limbSums.length > 2) return limbSums;
  const sums = allocateArray(Float64Array, lowSums.length);
  let absoluteTotal = 0;
  for (let group = 0; group < sums.length; group++) {
    const highPart = highSums[group]! * LIMB_BASE;
    sums[group] = highPart + lowSums[group]!;
    absoluteTotal += Math.abs(highPart) + Math.abs(lowSums[group]!);
  }
  return absoluteTotal <= Number.MAX_SAFE_INTEGER ? [sums] : limbSums;
}
