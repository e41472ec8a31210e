import { POWERS_OF_TEN, roundToPlaces } from '../decimals';
import { allocateResult, getIndexMask } from './vectors';

// Each loop is written out: a callback per row would be several times slower.

/** The relative error that a few operations on doubles leave. */
const RESIDUE_TOLERANCE = 4 * Number.EPSILON;
/** In units of the last place kept, so that the tolerance of a large value moves no digit that it has. */
const MAX_ROUNDING_TOLERANCE = 0.01;
/** A double of this size has no fraction. */
const MIN_WHOLE_DOUBLE = 2 ** 52;

/** `sign` is 1 to add and −1 to subtract. Rounding removes float residue, so 0.1 + 0.2 equals 0.3. */
export function addValues(left: Float64Array, right: Float64Array, sign: number, places: number) {
  const result = allocateResult(left, right);
  const [leftMask, rightMask] = [getIndexMask(left), getIndexMask(right)];
  for (let i = 0; i < result.length; i++) {
    result[i] = roundToPlaces(left[i & leftMask]! + sign * right[i & rightMask]!, places);
  }
  return result;
}

export function multiplyValues(left: Float64Array, right: Float64Array, places: number) {
  const result = allocateResult(left, right);
  const [leftMask, rightMask] = [getIndexMask(left), getIndexMask(right)];
  for (let i = 0; i < result.length; i++) {
    result[i] = roundToPlaces(left[i & leftMask]! * right[i & rightMask]!, places);
  }
  return result;
}

export function divideValues(left: Float64Array, right: Float64Array) {
  const result = allocateResult(left, right);
  const [leftMask, rightMask] = [getIndexMask(left), getIndexMask(right)];
  for (let i = 0; i < result.length; i++) {
    const divisor = right[i & rightMask]!;
    result[i] = divisor === 0 ? Number.NaN : left[i & leftMask]! / divisor;
  }
  return result;
}

/** Rounds those of `values` to `places` that differ from the result only by float residue. */
export function roundResidue(values: Float64Array, places: number) {
  const result = allocateResult(values);
  for (let i = 0; i < result.length; i++) {
    const value = values[i]!;
    const rounded = roundToPlaces(value, places);
    result[i] =
      Math.abs(rounded - value) <= RESIDUE_TOLERANCE * Math.max(1, Math.abs(value)) ? rounded : value;
  }
  return result;
}

/** Halves round away from zero, as in a spreadsheet: 1.005, which is stored as 1.00499…, becomes 1.01. */
export function roundValues(values: Float64Array, wholePlaces: Float64Array) {
  const result = allocateResult(values, wholePlaces);
  const [valueMask, placesMask] = [getIndexMask(values), getIndexMask(wholePlaces)];
  for (let i = 0; i < result.length; i++) {
    const value = values[i & valueMask]!;
    const places = wholePlaces[i & placesMask]!;
    const scale = POWERS_OF_TEN[Math.abs(places)] ?? 10 ** Math.abs(places);
    const scaled = places < 0 ? Math.abs(value) / scale : Math.abs(value) * scale;
    const units = Math.floor(scaled + Math.min(scaled * RESIDUE_TOLERANCE, MAX_ROUNDING_TOLERANCE) + 0.5);
    result[i] =
      scaled >= MIN_WHOLE_DOUBLE ? value : Math.sign(value) * (places < 0 ? units * scale : units / scale);
  }
  return result;
}

/** `outcomes` holds the result for less, equal and greater. */
export function compareValues(
  left: Float64Array,
  right: Float64Array,
  outcomes: readonly [number, number, number],
) {
  const result = allocateResult(left, right);
  const [leftMask, rightMask] = [getIndexMask(left), getIndexMask(right)];
  for (let i = 0; i < result.length; i++) {
    const difference = left[i & leftMask]! - right[i & rightMask]!;
    // An index, since a processor cannot predict a branch on the outcome.
    result[i] = Number.isNaN(difference) ? Number.NaN : outcomes[+(difference >= 0) + +(difference > 0)]!;
  }
  return result;
}

export function chooseValues(conditions: Float64Array, whenTrue: Float64Array, whenFalse: Float64Array) {
  const result = allocateResult(conditions, whenTrue, whenFalse);
  const conditionMask = getIndexMask(conditions);
  const [trueMask, falseMask] = [getIndexMask(whenTrue), getIndexMask(whenFalse)];
  const choices = new Float64Array(2);
  for (let i = 0; i < result.length; i++) {
    const condition = conditions[i & conditionMask]!;
    choices[0] = whenFalse[i & falseMask]!;
    choices[1] = whenTrue[i & trueMask]!;
    result[i] = Number.isNaN(condition) ? Number.NaN : choices[condition | 0]!;
  }
  return result;
}

export function flagBlanks(values: Float64Array) {
  const result = allocateResult(values);
  for (let i = 0; i < result.length; i++) result[i] = +Number.isNaN(values[i]);
  return result;
}

/** For the less common operations. */
export function combineValues(
  left: Float64Array,
  right: Float64Array,
  combine: (left: number, right: number) => number,
) {
  const result = allocateResult(left, right);
  const [leftMask, rightMask] = [getIndexMask(left), getIndexMask(right)];
  for (let i = 0; i < result.length; i++) result[i] = combine(left[i & leftMask]!, right[i & rightMask]!);
  return result;
}
