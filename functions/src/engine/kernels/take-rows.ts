// Each `take` function gives the entries of `rows`, in that order, and a view if they are a range. There is one for each
// array type, because a loop that is compiled for several is slower for all.
import type { Grouping } from '../table';
import { isRowRange } from './filter-rows';

function getBounds(rows: Int32Array): [start: number, end: number] {
  const start = rows[0] ?? 0;
  return [start, start + rows.length];
}

/** Separate from `takeGroups`: V8 compiles a long loop before any code after it has run, and then deoptimises there. */
function takeCodes(codes: Uint32Array, rows: Int32Array): Uint32Array {
  if (isRowRange(rows)) return codes.subarray(...getBounds(rows));
  const taken = new Uint32Array(rows.length);
  for (let i = 0; i < taken.length; i++) taken[i] = codes[rows[i]!]!;
  return taken;
}

export function takeGroups({ codes, groupCount }: Grouping, rows: Int32Array): Grouping {
  return { codes: takeCodes(codes, rows), groupCount };
}

export function takeIntegers(values: Int32Array, rows: Int32Array): Int32Array {
  if (isRowRange(rows)) return values.subarray(...getBounds(rows));
  const taken = new Int32Array(rows.length);
  for (let i = 0; i < taken.length; i++) taken[i] = values[rows[i]!]!;
  return taken;
}

export function takeNumbers(values: Float64Array, rows: Int32Array): Float64Array {
  if (isRowRange(rows)) return values.subarray(...getBounds(rows));
  const taken = new Float64Array(rows.length);
  for (let i = 0; i < taken.length; i++) taken[i] = values[rows[i]!]!;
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
