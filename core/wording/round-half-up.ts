/** From here on, a double has no exact decimal digit after the point. */
const MAX_ROUNDED_MAGNITUDE = 1e15;

/** Shifts the decimal text, because multiplying would turn 1.005 into 100.49999999999999. */
function shiftDecimalPoint(value: number, placeCount: number): number {
  const [mantissa, exponent] = value.toExponential().split('e');
  return Number(`${mantissa}e${Number(exponent) + placeCount}`);
}

/** Rounds a non-negative number as `Intl.NumberFormat` should. Hermes on iOS rounds ties to even instead. */
export function roundHalfUp(magnitude: number, decimalCount: number): number {
  const shifted = shiftDecimalPoint(magnitude, decimalCount);
  return shifted < MAX_ROUNDED_MAGNITUDE ? shiftDecimalPoint(Math.round(shifted), -decimalCount) : magnitude;
}
