import { assertNever } from '@core/assert-never';
import { DomainError } from '@core/errors/domain-error';

import { divideScaled, roundToPlaces, type ScaledValues } from './decimals';
import { groupAll, groupByValue } from './dictionary';
import {
  accumulateMinima,
  accumulateRowCounts,
  type Counts,
  mergeCounts,
  mergeSums,
} from './kernels/accumulate';
import { listAllRows } from './kernels/filter-rows';
import { countDistinctValues, findMedians, type MergedGrouping } from './kernels/sorted-rows';
import type { Measure } from './measure';
import { countBlanks, countRows, scanMinima, scanSums, sortByValue } from './scans';
import type { Selection } from './selection';
import { type Column, getColumn, type Grouping, type NumberColumn, type Table } from './table';

/** A measure's state for each group. Totals, periods and Other merge states, never finished values. */
export interface Aggregate {
  rowCounts: Int32Array;
  /** One value per group; NaN where the measure has none. */
  computeValues: () => Float64Array;
  /** `target.codes` is indexed by this aggregate's groups. */
  merge: (target: Grouping) => Aggregate;
}

type SumState = Counts & ScaledValues;

function createAggregate<State extends { rowCounts: Int32Array }>(
  state: State,
  mergeState: (state: State, target: Grouping) => State,
  computeValues: (state: State) => Float64Array,
): Aggregate {
  return {
    rowCounts: state.rowCounts,
    computeValues: () => computeValues(state),
    merge: (target) => createAggregate(mergeState(state, target), mergeState, computeValues),
  };
}

function mergeCountState({ rowCounts, blankCounts }: Counts, target: Grouping): Counts {
  return { rowCounts: mergeCounts(rowCounts, target), blankCounts: mergeCounts(blankCounts, target) };
}

function mergeSumState(state: SumState, target: Grouping): SumState {
  const limbs = state.limbs.map((sums) => mergeSums(sums, target));
  return { ...mergeCountState(state, target), limbs, places: state.places };
}

function countValues({ rowCounts, blankCounts }: Counts): Float64Array {
  const valueCounts = new Float64Array(rowCounts.length);
  for (let i = 0; i < rowCounts.length; i++) valueCounts[i] = rowCounts[i]! - blankCounts[i]!;
  return valueCounts;
}

function aggregateCount(selection: Selection, grouping: Grouping, column: Column | null): Aggregate {
  const blankCounts = column ? countBlanks(selection, grouping, column) : new Int32Array(grouping.groupCount);
  const rowCounts = countRows(selection, grouping);
  return createAggregate({ rowCounts, blankCounts }, mergeCountState, countValues);
}

function aggregateSum(selection: Selection, grouping: Grouping, column: NumberColumn): Aggregate {
  return createAggregate(scanSums(selection, grouping, column), mergeSumState, (state) => {
    // A divisor of 0 leaves a group without values blank.
    const divisors = countValues(state);
    for (let i = 0; i < divisors.length; i++) divisors[i] = +(divisors[i]! > 0);
    const sums = divideScaled(state, { limbs: [divisors], places: 0 });
    const { decimalPlaces } = column;
    return state.places > decimalPlaces ? sums.map((sum) => roundToPlaces(sum, decimalPlaces)) : sums;
  });
}

function aggregateAverage(selection: Selection, grouping: Grouping, column: NumberColumn): Aggregate {
  return createAggregate(scanSums(selection, grouping, column), mergeSumState, (state) =>
    divideScaled(state, { limbs: [countValues(state)], places: 0 }),
  );
}

function aggregateRatio(
  selection: Selection,
  grouping: Grouping,
  numerator: NumberColumn,
  denominator: NumberColumn,
): Aggregate {
  return createAggregate(
    { ...scanSums(selection, grouping, numerator), divisor: scanSums(selection, grouping, denominator) },
    (state, target) => ({ ...mergeSumState(state, target), divisor: mergeSumState(state.divisor, target) }),
    (state) => {
      const valueCounts = countValues(state);
      return divideScaled(state, state.divisor).map((ratio, group) =>
        valueCounts[group] === 0 ? NaN : ratio,
      );
    },
  );
}

function aggregateExtreme(selection: Selection, grouping: Grouping, column: NumberColumn, sign: number) {
  return createAggregate(
    scanMinima(selection, grouping, column, sign),
    ({ rowCounts, minima }, target) => ({
      rowCounts: mergeCounts(rowCounts, target),
      minima: accumulateMinima(listAllRows(minima.length), target, minima, 1).minima,
    }),
    ({ minima }) => minima.map((minimum) => (minimum === Infinity ? NaN : sign * minimum)),
  );
}

/** Distinct counts and medians have no small state, so a merge regroups the sorted rows instead. */
function aggregateSortedRows(
  selection: Selection,
  grouping: Grouping,
  column: Column,
  computeValues: (sortedRows: Int32Array, state: MergedGrouping & Counts) => Float64Array,
): Aggregate {
  const { blankRows, sortedRows } = sortByValue(selection, column);
  const { codes: rowCodes, groupCount } = grouping;
  return createAggregate<MergedGrouping & Counts>(
    {
      rowCounts: countRows(selection, grouping),
      blankCounts: accumulateRowCounts(blankRows, grouping),
      rowCodes,
      merged: { codes: new Uint32Array(listAllRows(groupCount)), groupCount },
    },
    (state, target) => ({
      ...mergeCountState(state, target),
      rowCodes,
      merged: { ...target, codes: state.merged.codes.map((group) => target.codes[group]!) },
    }),
    (state) => computeValues(sortedRows, state),
  );
}

function aggregateDistinct(selection: Selection, grouping: Grouping, column: Column): Aggregate {
  return aggregateSortedRows(
    selection,
    grouping,
    column,
    (sortedRows, state) =>
      new Float64Array(countDistinctValues(sortedRows, state, groupByValue(column).codes)),
  );
}

function aggregateMedian(selection: Selection, grouping: Grouping, column: NumberColumn): Aggregate {
  return aggregateSortedRows(selection, grouping, column, (sortedRows, state) =>
    findMedians(sortedRows, state, column.values, new Int32Array(countValues(state))).map((median) =>
      // The mean of the two middle values has at most one more decimal place than they do.
      roundToPlaces(median, column.decimalPlaces + 1),
    ),
  );
}

/** Accumulates `measure` over the selected rows of each group. `grouping.codes` is indexed by row. */
export function aggregateRows(
  table: Table,
  selection: Selection,
  grouping: Grouping,
  measure: Measure,
): Aggregate {
  switch (measure.aggregation) {
    case 'count':
      return aggregateCount(selection, grouping, measure.field && getColumn(table, measure.field));
    case 'sum':
      return aggregateSum(selection, grouping, getColumn(table, measure.field));
    case 'avg':
      return aggregateAverage(selection, grouping, getColumn(table, measure.field));
    case 'min':
      return aggregateExtreme(selection, grouping, getColumn(table, measure.field), 1);
    case 'max':
      return aggregateExtreme(selection, grouping, getColumn(table, measure.field), -1);
    case 'distinct':
      return aggregateDistinct(selection, grouping, getColumn(table, measure.field));
    case 'median':
      return aggregateMedian(selection, grouping, getColumn(table, measure.field));
    case 'ratio': {
      const denominator = getColumn(table, measure.denominator);
      return aggregateRatio(selection, grouping, getColumn(table, measure.field), denominator);
    }
    default:
      return assertNever(measure);
  }
}

/** Converts a computed value for a response: JSON has no NaN, infinity or negative zero. */
export function toResultValue(value: number): number | null {
  if (Number.isNaN(value)) return null;
  if (!Number.isFinite(value)) throw new DomainError('resultOutOfRange');
  return value === 0 ? 0 : value;
}

/** The measure over the rows of all groups together. */
export function computeTotal(aggregate: Aggregate): number | null {
  return toResultValue(aggregate.merge(groupAll(aggregate.rowCounts.length)).computeValues()[0]!);
}
