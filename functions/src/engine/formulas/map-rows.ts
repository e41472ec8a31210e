// Work on text is slow, so it is done once for each combination of operands that occurs, not once for each row.
import { MAX_CELL_LENGTH } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';

import { getCapacity } from '../../memory/capacity';
import { encodePairs } from '../kernels/regroup-rows';
import type { Steps } from '../steps';
import type { Grouping } from '../table';
import { createVector, getIndexMask, groupEntries, type Vector } from './vectors';

const RESULTS_PER_STEP = 4_096;
/** A character takes two bytes, and a formula's texts may take a quarter of its query's memory. */
const QUERY_BYTES_PER_CHARACTER = 8;

export function readNumber({ values }: Vector, row: number): number {
  return values[row & getIndexMask(values)]!;
}

/** The empty string for a blank. */
export function readText(vector: Vector, row: number): string {
  return vector.labels[readNumber(vector, row)] ?? '';
}

/** Returns a function that throws once the texts given to it are too long in total. */
export function createTextSizeCheck(): (text: string) => void {
  let remainingCount: number | undefined;
  return (text) => {
    remainingCount ??= getCapacity().maxQueryBytes / QUERY_BYTES_PER_CHARACTER;
    remainingCount -= text.length;
    if (remainingCount < 0) throw new DomainError('calculatedTextTooLarge');
  };
}

function groupCombinations(operands: readonly Vector[]): Grouping {
  const [first, ...others] = operands.filter(({ values }) => values.length !== 1).map(groupEntries);
  if (!first) return { codes: Uint32Array.of(0), groupCount: 1 };
  return others.reduce((outer, inner) => encodePairs(outer, inner).byRow, first);
}

/** The results of `compute`, and for each row the index of its result. */
function* mapCombinations<Result>(
  operands: readonly Vector[],
  compute: (row: number) => Result,
): Steps<{ indexes: Float64Array; results: Result[] }> {
  const { codes, groupCount } = groupCombinations(operands);
  const indexesByCode = new Int32Array(groupCount).fill(-1);
  const indexes = new Float64Array(codes.length);
  const results: Result[] = [];
  for (let row = 0; row < codes.length; row++) {
    const code = codes[row]!;
    if (indexesByCode[code] === -1) {
      indexesByCode[code] = results.push(compute(row)) - 1;
      if (results.length % RESULTS_PER_STEP === 0) yield;
    }
    indexes[row] = indexesByCode[code]!;
  }
  return { indexes, results };
}

/** `compute` must depend on nothing but the row's values in `operands`. */
export function* computeNumbers(
  operands: readonly Vector[],
  compute: (row: number) => number,
): Steps<Vector> {
  const { indexes, results } = yield* mapCombinations(operands, compute);
  for (let row = 0; row < indexes.length; row++) indexes[row] = results[indexes[row]!]!;
  return createVector(indexes);
}

/** As `computeNumbers`. A text is cut to the length of a cell. */
export function* computeTexts(operands: readonly Vector[], compute: (row: number) => string): Steps<Vector> {
  const checkSize = createTextSizeCheck();
  const { indexes, results } = yield* mapCombinations(operands, (row) => {
    const text = compute(row);
    checkSize(text);
    return text.slice(0, MAX_CELL_LENGTH);
  });
  // Labels are what marks a vector as text, even if it has no rows.
  return { values: indexes, decimalPlaces: 0, labels: results.length > 0 ? results : [''] };
}
