// Each scan reduces a selection to one state per group: from a pre-aggregate if one serves it, and otherwise from the
// rows. Its result is shared, so never modify it.
import { BLANK_CODE, groupByValue } from './dictionary';
import {
  addFixedPoints,
  compactLimbSums,
  encodeFixedPoint,
  encodeValues,
  type FixedPoint,
} from './fixed-point';
import { gatherRows } from './gather-buffer';
import {
  accumulateRowCounts,
  COUNT_REDUCER,
  createStates,
  type Extreme,
  EXTREME_REDUCERS,
  SUM_REDUCER,
} from './kernels/accumulate';
import { sortRowsByCode } from './kernels/sort-rows';
import { takeNumbers } from './kernels/take-rows';
import { encodeBlocks, type RowRange } from './lineage';
import { getObjectId, getOrEncode, memoizeByColumn } from './memoize';
import { countPreaggregatedRows, selectParts } from './preaggregates/select-parts';
import { createListedPart, type ScanPart } from './scan-parts';
import { type Selection, shareScan } from './selection';
import { type Column, getRowCount, type Grouping, type NumberColumn } from './table';

const MAX_SELECTED_SHARE = 1 / 8;

/** All groupings with a single group are equal. */
export function getGroupingId({ codes, groupCount }: Grouping): number | string {
  return groupCount === 1 ? 'all' : getObjectId(codes);
}

/** Runs `reduceParts` once per call. `name` must identify it, and it may read only `column`. */
function runScan<States extends object>(
  selection: Selection,
  grouping: Grouping,
  { name, column }: { name: string; column: Column | undefined },
  reduceParts: (parts: readonly ScanPart[]) => States,
): States {
  const inputIds = [getGroupingId(grouping), column ? getObjectId(column) : ''];
  return selection.scans.getOrScan(selection.identity, name, inputIds, () =>
    reduceParts(selectParts(selection, grouping, column) ?? [createListedPart(selection, grouping)]),
  );
}

export function countRows(selection: Selection, grouping: Grouping): Int32Array {
  return runScan(selection, grouping, { name: 'scan-rows', column: undefined }, (parts) => {
    const counts = createStates(COUNT_REDUCER, grouping.groupCount);
    for (const part of parts) part.reduceValues(counts, COUNT_REDUCER, null);
    return new Int32Array(counts);
  });
}

/** Unlike `selection.rows.length`, it lists no rows where a pre-aggregate can count them. */
export function countSelectedRows(selection: Selection): number {
  return selection.identity.getOrCompute(
    'row-count',
    [],
    () => countPreaggregatedRows(selection) ?? selection.rows.length,
  );
}

function includesBlank(column: Column, { start, end }: RowRange): boolean {
  if (column.type === 'number') return column.values.subarray(start, end).includes(NaN);
  const codes = column.codes.subarray(start, end);
  // A Buffer finds a byte many times as fast.
  const searched =
    codes instanceof Uint8Array ? Buffer.from(codes.buffer, codes.byteOffset, codes.length) : codes;
  return searched.includes(BLANK_CODE);
}

const findBlanks = memoizeByColumn((column: Column) =>
  encodeBlocks('blanks', column, (block) => ({ hasBlank: includesBlank(column, block) })),
);

export function hasBlanks(column: Column): boolean {
  return findBlanks(column).some(({ hasBlank }) => hasBlank);
}

/** For each row within `range`: 0 if it is blank in `column`, and otherwise 1. Default: all rows. */
function flagValues(
  column: Column,
  { start, end }: RowRange = { start: 0, end: getRowCount(column) },
): Int32Array {
  return getOrEncode(`value-flags:${start}-${end}`, [column], () => {
    const flags = new Int32Array(end - start);
    if (column.type === 'number') {
      const values = column.values.subarray(start, end);
      for (let row = 0; row < flags.length; row++) flags[row] = +!Number.isNaN(values[row]);
    } else {
      const codes = groupByValue(column).codes.subarray(start, end);
      for (let row = 0; row < flags.length; row++) flags[row] = +(codes[row] !== BLANK_CODE);
    }
    return flags;
  });
}

/** The rows of each group that are not blank in `column`. */
export function countValues(selection: Selection, grouping: Grouping, column: Column): Int32Array {
  if (!hasBlanks(column)) return countRows(selection, grouping);
  return runScan(selection, grouping, { name: 'scan-values', column }, (parts) => {
    const counts = createStates(SUM_REDUCER, grouping.groupCount);
    for (const { block, arrangeIntegers, getValues, reduceValues } of parts) {
      const flags = getValues('flags', column, () => arrangeIntegers(flagValues(column, block)));
      reduceValues(counts, SUM_REDUCER, flags);
    }
    return new Int32Array(counts);
  });
}

/** `addLimb` folds the selected rows of one limb into its sums by group. */
function sumLimbs(
  values: FixedPoint<Int32Array>,
  { groupCount }: Grouping,
  addLimb: (sums: Float64Array, limb: Int32Array) => void,
): FixedPoint {
  const limbs = values.limbs.map((limb) => {
    const sums = createStates(SUM_REDUCER, groupCount);
    addLimb(sums, limb);
    return sums;
  });
  return { limbs, places: values.places };
}

function sumPart(part: ScanPart, grouping: Grouping, column: NumberColumn): FixedPoint {
  const values = part.getValues(`limbs:${column.decimalPlaces}`, column, () => {
    const { limbs, places } = encodeFixedPoint(column, part.block);
    return { limbs: limbs.map(part.arrangeIntegers), places };
  });
  return sumLimbs(values, grouping, (sums, limb) => part.reduceValues(sums, SUM_REDUCER, limb));
}

/**
 * After a load, encoding a whole column would take most of a selective query's time. So only the selected values are
 * encoded, until such selections add up to `MAX_SELECTED_SHARE` of the column. From then on it gives null.
 */
function encodeSelectedValues(selection: Selection, column: NumberColumn): FixedPoint<Int32Array> | null {
  return shareScan(selection, `limbs:${getObjectId(column)}`, () => {
    const selected = getOrEncode('selected-row-count', [column], () => ({ rowCount: 0 }));
    selected.rowCount += selection.rows.length;
    if (selected.rowCount > MAX_SELECTED_SHARE * column.values.length) return { values: null };
    return { values: encodeValues(takeNumbers(column.values, selection.rows), column.decimalPlaces) };
  }).values;
}

function sumSelectedValues(
  selection: Selection,
  grouping: Grouping,
  values: FixedPoint<Int32Array>,
): FixedPoint {
  const { codes } = gatherRows(selection, grouping, null);
  return sumLimbs(values, grouping, (sums, limb) =>
    SUM_REDUCER.reduceRows(sums, codes, [0, codes.length], limb),
  );
}

export function scanSums(selection: Selection, grouping: Grouping, column: NumberColumn): FixedPoint {
  return runScan(selection, grouping, { name: 'scan-sums', column }, (parts) => {
    const selectedValues = parts[0]!.isListed && encodeSelectedValues(selection, column);
    const { limbs, places } = selectedValues
      ? sumSelectedValues(selection, grouping, selectedValues)
      : parts.map((part) => sumPart(part, grouping, column)).reduce(addFixedPoints);
    return { limbs: compactLimbSums(limbs), places };
  });
}

/** A group without values gets an infinite extreme. */
export function scanExtreme(
  selection: Selection,
  grouping: Grouping,
  column: NumberColumn,
  extreme: Extreme,
): Float64Array {
  return runScan(selection, grouping, { name: `scan-${extreme}`, column }, (parts) => {
    const reducer = EXTREME_REDUCERS[extreme];
    const extremes = createStates(reducer, grouping.groupCount);
    for (const { block, arrangeNumbers, getValues, reduceValues } of parts) {
      const values = getValues('numbers', column, () =>
        arrangeNumbers(block ? column.values.subarray(block.start, block.end) : column.values),
      );
      reduceValues(extremes, reducer, values);
    }
    return extremes;
  });
}

export function scanExtremes(
  selection: Selection,
  grouping: Grouping,
  column: NumberColumn,
): Record<Extreme, Float64Array> {
  return {
    min: scanExtreme(selection, grouping, column, 'min'),
    max: scanExtreme(selection, grouping, column, 'max'),
  };
}

/** The selected rows that have a value in `column`, in the order of their codes. */
export function sortByValue(selection: Selection, column: Column): Int32Array {
  return shareScan(selection, `sort:${getObjectId(column)}`, () => {
    const { rows } = selection;
    const byValue = groupByValue(column);
    const rowCounts = accumulateRowCounts(rows, byValue);
    return sortRowsByCode(rows, byValue.codes, rowCounts).subarray(rowCounts[BLANK_CODE]);
  });
}
