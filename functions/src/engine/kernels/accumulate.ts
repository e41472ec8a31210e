// The loops over rows take four at a time and read their groups before updating any. A processor may hold
// back loads until the addresses of earlier stores are known, which makes the plain loop three times slower.
// Four rows of one group, as sorted rows have, update it once, because each update waits for the previous one.
import { allocateFloat64, allocateInt32 } from '../pooled-arrays';
import type { Grouping } from '../table';
import type { Slices } from './filter-rows';

export type Extreme = 'min' | 'max';

/** Folds the entries of `values` within `slices` into `states`, which is indexed by their `codes`. */
type Kernel<Values> = (states: Float64Array, codes: Uint32Array, slices: Slices, values: Values) => void;

/** An associative reduction to one number per group. */
export interface Reducer<Values> {
  name: string;
  /** The state of a group without rows. */
  identity: number;
  reduceRows: Kernel<Values>;
  mergeStates: Kernel<Float64Array>;
}

function areEqual(code0: number, code1: number, code2: number, code3: number): boolean {
  return ((code0 ^ code1) | (code0 ^ code2) | (code0 ^ code3)) === 0;
}

function countCodes(counts: Float64Array, codes: Uint32Array, slices: Slices): void {
  for (let slice = 0; slice < slices.length; slice += 2) {
    const end = slices[slice + 1]!;
    let i = slices[slice]!;
    for (; i < end - 3; i += 4) {
      const code0 = codes[i]!;
      const code1 = codes[i + 1]!;
      const code2 = codes[i + 2]!;
      const code3 = codes[i + 3]!;
      if (areEqual(code0, code1, code2, code3)) {
        counts[code0]! += 4;
      } else {
        counts[code0]!++;
        counts[code1]!++;
        counts[code2]!++;
        counts[code3]!++;
      }
    }
    for (; i < end; i++) counts[codes[i]!]!++;
  }
}

function addIntegers(sums: Float64Array, codes: Uint32Array, slices: Slices, values: Int32Array): void {
  for (let slice = 0; slice < slices.length; slice += 2) {
    const end = slices[slice + 1]!;
    let i = slices[slice]!;
    for (; i < end - 3; i += 4) {
      const code0 = codes[i]!;
      const code1 = codes[i + 1]!;
      const code2 = codes[i + 2]!;
      const code3 = codes[i + 3]!;
      const value0 = values[i]!;
      const value1 = values[i + 1]!;
      const value2 = values[i + 2]!;
      const value3 = values[i + 3]!;
      if (areEqual(code0, code1, code2, code3)) {
        sums[code0]! += value0 + value1 + value2 + value3;
      } else {
        sums[code0]! += value0;
        sums[code1]! += value1;
        sums[code2]! += value2;
        sums[code3]! += value3;
      }
    }
    for (; i < end; i++) sums[codes[i]!]! += values[i]!;
  }
}

/** Adds up neighbours first, because they mostly merge into the same period, or into Other. */
function addSums(merged: Float64Array, codes: Uint32Array, slices: Slices, sums: Float64Array): void {
  for (let slice = 0; slice < slices.length; slice += 2) {
    for (let i = slices[slice]!, end = slices[slice + 1]!; i < end;) {
      const code = codes[i]!;
      let sum = sums[i++]!;
      while (i < end && codes[i] === code) sum += sums[i++]!;
      merged[code]! += sum;
    }
  }
}

function keepMinimums(
  extremes: Float64Array,
  codes: Uint32Array,
  slices: Slices,
  values: Float64Array,
): void {
  for (let slice = 0; slice < slices.length; slice += 2) {
    const end = slices[slice + 1]!;
    let i = slices[slice]!;
    for (; i < end - 3; i += 4) {
      const code0 = codes[i]!;
      const code1 = codes[i + 1]!;
      const code2 = codes[i + 2]!;
      const code3 = codes[i + 3]!;
      const value0 = values[i]!;
      const value1 = values[i + 1]!;
      const value2 = values[i + 2]!;
      const value3 = values[i + 3]!;
      if (value0 < extremes[code0]!) extremes[code0] = value0;
      if (value1 < extremes[code1]!) extremes[code1] = value1;
      if (value2 < extremes[code2]!) extremes[code2] = value2;
      if (value3 < extremes[code3]!) extremes[code3] = value3;
    }
    for (; i < end; i++) if (values[i]! < extremes[codes[i]!]!) extremes[codes[i]!] = values[i]!;
  }
}

function keepMaximums(
  extremes: Float64Array,
  codes: Uint32Array,
  slices: Slices,
  values: Float64Array,
): void {
  for (let slice = 0; slice < slices.length; slice += 2) {
    const end = slices[slice + 1]!;
    let i = slices[slice]!;
    for (; i < end - 3; i += 4) {
      const code0 = codes[i]!;
      const code1 = codes[i + 1]!;
      const code2 = codes[i + 2]!;
      const code3 = codes[i + 3]!;
      const value0 = values[i]!;
      const value1 = values[i + 1]!;
      const value2 = values[i + 2]!;
      const value3 = values[i + 3]!;
      if (value0 > extremes[code0]!) extremes[code0] = value0;
      if (value1 > extremes[code1]!) extremes[code1] = value1;
      if (value2 > extremes[code2]!) extremes[code2] = value2;
      if (value3 > extremes[code3]!) extremes[code3] = value3;
    }
    for (; i < end; i++) if (values[i]! > extremes[codes[i]!]!) extremes[codes[i]!] = values[i]!;
  }
}

export const COUNT_REDUCER: Reducer<null> = {
  name: 'count',
  identity: 0,
  reduceRows: countCodes,
  mergeStates: addSums,
};

export const SUM_REDUCER: Reducer<Int32Array> = {
  name: 'sum',
  identity: 0,
  reduceRows: addIntegers,
  mergeStates: addSums,
};

/** Both reducers skip NaN. */
export const EXTREME_REDUCERS: Record<Extreme, Reducer<Float64Array>> = {
  min: { name: 'min', identity: Infinity, reduceRows: keepMinimums, mergeStates: keepMinimums },
  max: { name: 'max', identity: -Infinity, reduceRows: keepMaximums, mergeStates: keepMaximums },
};

export function createStates({ identity }: Pick<Reducer<never>, 'identity'>, length: number): Float64Array {
  const states = allocateFloat64(length);
  return identity === 0 ? states : states.fill(identity);
}

/** The number of `rows` in each group. `grouping.codes` is indexed by row. */
export function accumulateRowCounts(rows: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const counts = new Int32Array(groupCount);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const code0 = codes[rows[i]!]!;
    const code1 = codes[rows[i + 1]!]!;
    const code2 = codes[rows[i + 2]!]!;
    const code3 = codes[rows[i + 3]!]!;
    counts[code0]!++;
    counts[code1]!++;
    counts[code2]!++;
    counts[code3]!++;
  }
  for (; i < rows.length; i++) counts[codes[rows[i]!]!]!++;
  return counts;
}

function mergeStates(reducer: Reducer<never>, states: Float64Array, target: Grouping): Float64Array {
  const merged = createStates(reducer, target.groupCount);
  reducer.mergeStates(merged, target.codes, [0, states.length], states);
  return merged;
}

export function mergeSums(sums: Float64Array, target: Grouping): Float64Array {
  return mergeStates(SUM_REDUCER, sums, target);
}

/** NaN is skipped. A group without values gets an infinite extreme. */
export function mergeExtremes(values: Float64Array, target: Grouping, extreme: Extreme): Float64Array {
  return mergeStates(EXTREME_REDUCERS[extreme], values, target);
}

/** As `mergeSums`. A kernel that is compiled for two array types is slower for both. */
export function mergeCounts(counts: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const merged = allocateInt32(groupCount);
  for (let i = 0; i < counts.length;) {
    const code = codes[i]!;
    let count = counts[i++]!;
    while (i < counts.length && codes[i] === code) count += counts[i++]!;
    merged[code]! += count;
  }
  return merged;
}
