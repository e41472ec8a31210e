// One explanation derives thousands of short arrays. Typed arrays, `map` and d3's reducers each take ten times as
// long as these loops.

export function toGroupValues(values: Float64Array | Int32Array): number[] {
  const copy = new Array<number>(values.length);
  for (let group = 0; group < copy.length; group++) copy[group] = values[group]!;
  return copy;
}

export function mapGroups(
  values: readonly number[],
  convert: (value: number, group: number) => number,
): number[] {
  const converted = new Array<number>(values.length);
  for (let group = 0; group < converted.length; group++) converted[group] = convert(values[group]!, group);
  return converted;
}

/** NaN is skipped. */
export function sumGroups(values: readonly number[]): number {
  let total = 0;
  for (let group = 0; group < values.length; group++) total += values[group]! || 0;
  return total;
}
