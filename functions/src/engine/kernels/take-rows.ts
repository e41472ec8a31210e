// Each `take` function gives the entries of `rows`, in that order: as a view if they are a range, and otherwise in
// `target` or a new array. There is one for each array type, because a loop that is compiled for several is slower for
// all. They take four rows at a time for the reason given in accumulate.ts.
import type { Grouping } from '../table';
import { isRowRange } from './filter-rows';

/** `rows` must be a range. */
export function getRowBounds(rows: Int32Array): [start: number, end: number] {
  const start = rows[0] ?? 0;
  return [start, start + rows.length];
}

/** Separate from `takeGroups`: V8 compiles a long loop before any code after it has run, and then deoptimises there. */
export function takeCodes(codes: Uint32Array, rows: Int32Array, target?: Uint32Array): Uint32Array {
  if (isRowRange(rows)) return codes.subarray(...getRowBounds(rows));
  const taken = target ?? new Uint32Array(rows.length);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const entry0 = codes[rows[i]!]!;
    const entry1 = codes[rows[i + 1]!]!;
    const entry2 = codes[rows[i + 2]!]!;
    const entry3 = codes[rows[i + 3]!]!;
    taken[i] = entry0;
    taken[i + 1] = entry1;
    taken[i + 2] = entry2;
    taken[i + 3] = entry3;
  }
  for (; i < rows.length; i++) taken[i] = codes[rows[i]!]!;
  return taken;
}

export function takeGroups({ codes, groupCount }: Grouping, rows: Int32Array): Grouping {
  return { codes: takeCodes(codes, rows), groupCount };
}

export function takeIntegers(values: Int32Array, rows: Int32Array, target?: Int32Array): Int32Array {
  if (isRowRange(rows)) return values.subarray(...getRowBounds(rows));
  const taken = target ?? new Int32Array(rows.length);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const entry0 = values[rows[i]!]!;
    const entry1 = values[rows[i + 1]!]!;
    const entry2 = values[rows[i + 2]!]!;
    const entry3 = values[rows[i + 3]!]!;
    taken[i] = entry0;
    taken[i + 1] = entry1;
    taken[i + 2] = entry2;
    taken[i + 3] = entry3;
  }
  for (; i < rows.length; i++) taken[i] = values[rows[i]!]!;
  return taken;
}

export function takeNumbers(values: Float64Array, rows: Int32Array, target?: Float64Array): Float64Array {
  if (isRowRange(rows)) return values.subarray(...getRowBounds(rows));
  const taken = target ?? new Float64Array(rows.length);
  let i = 0;
  for (const end = rows.length - 3; i < end; i += 4) {
    const entry0 = values[rows[i]!]!;
    const entry1 = values[rows[i + 1]!]!;
    const entry2 = values[rows[i + 2]!]!;
    const entry3 = values[rows[i + 3]!]!;
    taken[i] = entry0;
    taken[i + 1] = entry1;
    taken[i + 2] = entry2;
    taken[i + 3] = entry3;
  }
  for (; i < rows.length; i++) taken[i] = values[rows[i]!]!;
  return taken;
}

/** Moves entry `i` of `values` to `positions[i]`. Scattered writes take half as long as scattered reads. */
export function permuteValues<Values extends Int32Array | Uint32Array | Float64Array>(
  values: Values,
  positions: Int32Array,
): Values {
  if (isRowRange(positions)) return values;
  const permuted = values.slice() as Values;
  for (let i = 0; i < positions.length; i++) permuted[positions[i]!] = values[i]!;
  return permuted;
}
