/** Statistics of the `values` that are not NaN, in one pass. d3's functions take a pass each, through a far slower iterator. */
export function summarizeValues(values: Float64Array) {
  let count = 0;
  let nonzeroCount = 0;
  let sum = 0;
  let magnitudeSum = 0;
  let squareSum = 0;
  let min = Infinity;
  let max = -Infinity;
  let areIntegers = true;
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    if (Number.isNaN(value)) continue;
    count += 1;
    sum += value;
    magnitudeSum += Math.abs(value);
    squareSum += value * value;
    if (value !== 0) nonzeroCount += 1;
    areIntegers &&= Number.isInteger(value);
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return {
    count,
    nonzeroCount,
    min,
    max,
    areIntegers,
    mean: sum / count,
    meanMagnitude: magnitudeSum / count,
    meanSquare: squareSum / count,
  };
}
