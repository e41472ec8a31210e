import { groupAll } from './dictionary';
import type { Reducer } from './kernels/accumulate';
import { isRowRange } from './kernels/filter-rows';
import { takeGroups, takeIntegers, takeNumbers } from './kernels/take-rows';
import type { RowRange } from './lineage';
import { getObjectId } from './memoize';
import { type Selection, shareScan } from './selection';
import type { Column, Grouping } from './table';

/** The selected rows of one block, under one grouping. */
export interface ScanPart {
  /** Absent for the whole table. */
  block?: RowRange;
  /** These take a value for each row of `block`, and lay them out as `reduceValues` needs them. */
  arrangeIntegers: (values: Int32Array) => Int32Array;
  arrangeNumbers: (values: Float64Array) => Float64Array;
  /** Memoises `arrangeValues`, which reads only `column` and which `name` must identify. */
  getValues: <Values extends object>(name: string, column: Column, arrangeValues: () => Values) => Values;
  /** Folds the selected rows into `states`, by group. `values` must come from `getValues`. */
  reduceValues: <Values extends object | null>(
    states: Float64Array,
    reducer: Reducer<Values>,
    values: Values,
  ) => void;
}

/** All of `selection`, without a pre-aggregate. A call gathers each column once, and its scans read no other row. */
export function createListedPart(selection: Selection, grouping: Grouping): ScanPart {
  const { rows } = selection;
  const shareValues = <Values extends object>(name: string, source: object, arrangeValues: () => Values) =>
    isRowRange(rows)
      ? arrangeValues()
      : shareScan(selection, `taken-${name}:${getObjectId(source)}`, arrangeValues);
  return {
    arrangeIntegers: (values) => takeIntegers(values, rows),
    arrangeNumbers: (values) => takeNumbers(values, rows),
    getValues: shareValues,
    reduceValues(states, reducer, values) {
      const { codes } =
        grouping.groupCount === 1
          ? groupAll(rows.length)
          : shareValues('groups', grouping.codes, () => takeGroups(grouping, rows));
      reducer.reduceRows(states, codes, [0, rows.length], values);
    },
  };
}
