import { gatherRows } from './gather-buffer';
import { createStates, type Reducer } from './kernels/accumulate';
import type { RowRange } from './lineage';
import { getObjectId } from './memoize';
import { type Selection, shareScan } from './selection';
import { findSharedPairs } from './shared-pairs';
import type { Column, Grouping } from './table';

/** The selected rows of one block, under one grouping. */
export interface ScanPart {
  /** Absent for the whole table. */
  block?: RowRange;
  /** Set if no pre-aggregate serves the rows. */
  isListed?: true;
  /** These take a value for each row of `block`, and lay them out as `reduceValues` needs them. */
  arrangeIntegers: (values: Int32Array) => Int32Array;
  arrangeNumbers: (values: Float64Array) => Float64Array;
  /** Memoises `arrangeValues`, which reads only `column` and which `name` must identify. */
  getValues: <Values extends object>(name: string, column: Column, arrangeValues: () => Values) => Values;
  /** Folds the selected rows into `states`, by group. `values` must come from `getValues`. */
  reduceValues: <Values extends Int32Array | Float64Array | null>(
    states: Float64Array,
    reducer: Reducer<Values>,
    values: Values,
  ) => void;
}

interface ListedRows {
  selection: Selection;
  grouping: Grouping;
  /** Whether later calls will group by the same codes. */
  canPair: boolean;
}

function reduceListedRows<Values extends Int32Array | Float64Array | null>(
  states: Float64Array,
  { selection, grouping, canPair }: ListedRows,
  reducer: Reducer<Values>,
  values: Values,
): void {
  const pairs = canPair && findSharedPairs(selection, grouping);
  if (!pairs) {
    const gathered = gatherRows(selection, grouping, values);
    reducer.reduceRows(states, gathered.codes, [0, gathered.codes.length], gathered.values);
    return;
  }
  const { byRow, toGroups } = pairs;
  const key = `pairs-${reducer.name}:${getObjectId(byRow.codes)}:${values ? getObjectId(values) : ''}`;
  const pairStates = shareScan(selection, key, () => {
    const newStates = createStates(reducer, byRow.groupCount);
    reduceListedRows(newStates, { selection, grouping: byRow, canPair }, reducer, values);
    return newStates;
  });
  reducer.mergeStates(states, toGroups.codes, [0, pairStates.length], pairStates);
}

/** All of `selection`, without a pre-aggregate. */
export function createListedPart(selection: Selection, grouping: Grouping): ScanPart {
  const rows = { selection, grouping, canPair: grouping.columns !== undefined };
  return {
    isListed: true,
    arrangeIntegers: (values) => values,
    arrangeNumbers: (values) => values,
    getValues: (_name, _column, arrangeValues) => arrangeValues(),
    reduceValues: (states, reducer, values) => reduceListedRows(states, rows, reducer, values),
  };
}
