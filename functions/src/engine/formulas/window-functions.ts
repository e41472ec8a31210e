// A window function gives each row a value from all rows of its group. Filters do not narrow those.
import { FIELD_TYPES } from '@core/datasets/fields';

import { buildTextColumn } from '../build-column';
import { BLANK_CODE } from '../dictionary';
import { mergeExtremes } from '../kernels/accumulate';
import { createVector, groupEntries, type Operation, type Vector } from './vectors';

const SIGNATURES: Operation['signatures'] = Object.fromEntries(
  (['date', 'datetime'] as const).flatMap((type) =>
    FIELD_TYPES.map((groupType) => [`${type},${groupType}`, type]),
  ),
);

/** One entry for each of `rowCount` rows, equal for equal values. The blanks are a group too. */
function expandKeys({ values, labels }: Vector, rowCount: number): Vector {
  if (values.length === 1) return createVector(new Float64Array(rowCount));
  if (labels.length === 0) return createVector(values);
  const dictionary = buildTextColumn(labels);
  return {
    values: values.map((index) => dictionary.codes[index] ?? BLANK_CODE),
    decimalPlaces: 0,
    labels: dictionary.labels,
  };
}

function defineExtreme(name: string, extreme: 'min' | 'max'): Operation {
  return {
    signatures: SIGNATURES,
    example: `${name}([ordered], [customer])`,
    evaluate(dates, keys) {
      const rowCount = dates.values.length;
      if (rowCount === 1) return dates;
      const grouping = groupEntries(expandKeys(keys, rowCount));
      const extremes = mergeExtremes(dates.values, grouping, extreme);
      const values = new Float64Array(rowCount);
      for (let row = 0; row < rowCount; row++) {
        const value = extremes[grouping.codes[row]!]!;
        values[row] = Number.isFinite(value) ? value : NaN;
      }
      return createVector(values);
    },
  };
}

export const WINDOW_FUNCTIONS = new Map([
  ['first', [defineExtreme('first', 'min')]],
  ['last', [defineExtreme('last', 'max')]],
]);
export const WINDOW_FUNCTION_NAMES = [...WINDOW_FUNCTIONS.keys()];
