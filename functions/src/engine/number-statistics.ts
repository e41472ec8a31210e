import { POWERS_OF_TEN, toUnits } from './decimals';
import type { NumberColumn } from './table';

/** A bitmap of up to this many bits for each row takes no more memory than a sorted copy of the values. */
const MAX_BITS_PER_ROW = 64;

interface Bounds {
  min: number;
  max: number;
}

/** Null if the values lie too far apart, or have more digits than `decimalPlaces`, as quotients do. */
function countDistinctByBitmap({ values, decimalPlaces }: NumberColumn, { min, max }: Bounds): number | null {
  const scale = POWERS_OF_TEN[decimalPlaces];
  const minUnits = toUnits(min, decimalPlaces);
  const bitCount = toUnits(max, decimalPlaces) - minUnits + 1;
  if (!scale || Number.isNaN(bitCount) || bitCount > MAX_BITS_PER_ROW * values.length) return null;

  const bitmap = new Int32Array(Math.ceil(bitCount / 32));
  let distinctCount = 0;
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (Number.isNaN(value)) continue;
    const units = toUnits(value, decimalPlaces);
    if (units / scale !== value) return null;
    const bit = units - minUnits;
    const mask = 1 << (bit & 31);
    if ((bitmap[bit >>> 5]! & mask) === 0) distinctCount++;
    bitmap[bit >>> 5]! |= mask;
  }
  return distinctCount;
}

function countDistinctBySorting(values: Float64Array, valueCount: number): number {
  // A typed array sorts NaN last.
  const sorted = values.toSorted();
  let distinctCount = 1;
  for (let i = 1; i < valueCount; i++) if (sorted[i] !== sorted[i - 1]) distinctCount++;
  return distinctCount;
}

/** `distinctCount` is without the blank. `min` and `max` are null if every cell is blank. */
export function computeNumberStatistics(column: NumberColumn) {
  const { values, decimalPlaces } = column;
  let blankCount = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let row = 0; row < values.length; row++) {
    const value = values[row]!;
    if (Number.isNaN(value)) blankCount++;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  if (blankCount === values.length)
    return { blankCount, distinctCount: 0, min: null, max: null, decimalPlaces };
  const distinctCount =
    countDistinctByBitmap(column, { min, max }) ?? countDistinctBySorting(values, values.length - blankCount);
  return { blankCount, distinctCount, min, max, decimalPlaces };
}
