import { roundToPlaces } from '../decimals';
import { allocateResult, getIndexMask } from './vectors';

// Each loop is written out: a callback per row would be several times slower.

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

/** `outcomes` holds the result for less, equal and greater. */
export function compareValues(
  left: Float64Array,
  right: Float64Array,
  [less, equal, greater]: readonly [number, number, number],
) {
  const result = allocateResult(left, right);
  const [leftMask, rightMask] = [getIndexMask(left), getIndexMask(right)];
  for (let i = 0; i < result.length; i++) {
    const difference = left[i & leftMask]! - right[i & rightMask]!;
    if (difference < 0) result[i] = less;
    else if (difference > 0) result[i] = greater;
    else result[i] = difference === 0 ? equal : NaN;
  }
  return result;
}

export function chooseValues(conditions: Float64Array, whenTrue: Float64Array, whenFalse: Float64Array) {
  const result = allocateResult(conditions, whenTrue, whenFalse);
  const conditionMask = getIndexMask(conditions);
  const [trueMask, falseMask] = [getIndexMask(whenTrue), getIndexMask(whenFalse)];
  for (let i = 0; i < result.length; i++) {
    const condition = conditions[i & conditionMask]!;
    if (condition === 1) result[i] = whenTrue[i & trueMask]!;
    else result[i] = condition === 0 ? whenFalse[i & falseMask]! : NaN;
  }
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
