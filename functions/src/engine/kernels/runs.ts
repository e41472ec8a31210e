// Kernels for a sorted grouping, in which each group is one run of the ascending `rows`.
// They read no codes and accumulate in registers.
import type { Grouping } from '../table';

/** The length of each group's run, found by bisection. */
export function measureRuns(rows: Int32Array, { codes, groupCount }: Grouping): Int32Array {
  const runLengths = new Int32Array(groupCount);
  for (let start = 0; start < rows.length;) {
    const group = codes[rows[start]!]!;
    let end = start + 1;
    for (let limit = rows.length; end < limit;) {
      const middle = (end + limit) >> 1;
      if (codes[rows[middle]!] === group) end = middle + 1;
      else limit = middle;
    }
    runLengths[group] = end - start;
    start = end;
  }
  return runLengths;
}

export function sumRuns(rows: Int32Array, runLengths: Int32Array, values: Float64Array): Float64Array {
  const sums = new Float64Array(runLengths.length);
  for (let group = 0, i = 0; group < sums.length; group++) {
    const end = i + runLengths[group]!;
    let sum = 0;
    for (; i < end - 3; i += 4) {
      sum += values[rows[i]!]! + values[rows[i + 1]!]! + values[rows[i + 2]!]! + values[rows[i + 3]!]!;
    }
    for (; i < end; i++) sum += values[rows[i]!]!;
    sums[group] = sum;
  }
  return sums;
}

/** NaN is skipped. A group without values gets infinite extremes. */
export function findRunExtremes(
  rows: Int32Array,
  runLengths: Int32Array,
  values: Float64Array,
): Record<'min' | 'max', Float64Array> {
  const extremes = { min: new Float64Array(runLengths.length), max: new Float64Array(runLengths.length) };
  for (let group = 0, i = 0; group < runLengths.length; group++) {
    let min = Infinity;
    let max = -Infinity;
    for (const end = i + runLengths[group]!; i < end; i++) {
      const value = values[rows[i]!]!;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    extremes.min[group] = min;
    extremes.max[group] = max;
  }
  return extremes;
}
