// One explanation derives thousands of short arrays. Typed arrays, `map` and d3's reducers each take ten times as
// long as these loops. A result starts as a `slice`, which V8 need not convert to an array of doubles.

export function toGroupValues(values: Float64Array | Int32Array): number[] {
  const copy = new Array<number>(values.length);
  for (let group = 0; group < copy.length; group++) copy[group] = values[group]!;
  return copy;
}

export function mapGroups(
  values: readonly number[],
  convert: (value: number, group: number) => number,
): number[] {
  const converted = values.slice();
  for (let group = 0; group < converted.length; group++) converted[group] = convert(values[group]!, group);
  return converted;
}

export function addGroups(left: readonly number[], right: readonly number[]): number[] {
  const sums = left.slice();
  for (let group = 0; group < sums.length; group++) sums[group]! += right[group]!;
  return sums;
}

/** NaN is skipped. */
export function sumGroups(values: readonly number[]): number {
  let total = 0;
  for (let group = 0; group < values.length; group++) total += values[group]! || 0;
  return total;
}
