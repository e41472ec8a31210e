// Aggregations whose state is a few numbers per group, so that a merge never reads a row.
import type { Aggregate } from '../aggregate';
import { divideScaled, mergeScaledSums, roundToPlaces, unscaleValues } from '../decimals';
import { mergeExtremes } from '../kernels/accumulate';
import { scanExtremes, scanSums } from '../scans';
import type { Selection } from '../selection';
import type { Column, Grouping, NumberColumn } from '../table';
import { type Counts, mergeAllCounts, scanCounts } from './counts';

interface Aggregation<State> {
  mergeState: (state: State, target: Grouping) => State;
  computeValues: (state: State, valueCounts: Int32Array) => Float64Array;
}

function createAggregate<State>(counts: Counts, state: State, aggregation: Aggregation<State>): Aggregate {
  return {
    rowCounts: counts.rowCounts,
    computeValues() {
      return aggregation.computeValues(state, counts.valueCounts);
    },
    merge(target) {
      return createAggregate(
        mergeAllCounts(counts, target),
        aggregation.mergeState(state, target),
        aggregation,
      );
    },
  };
}

function clearGroupsWithoutValues(values: Float64Array, valueCounts: Int32Array): Float64Array {
  for (let i = 0; i < values.length; i++) if (valueCounts[i] === 0) values[i] = NaN;
  return values;
}

export function aggregateCount(selection: Selection, grouping: Grouping, column: Column | null): Aggregate {
  return createAggregate(scanCounts(selection, grouping, column), null, {
    mergeState: () => null,
    computeValues: (_state, valueCounts) => new Float64Array(valueCounts),
  });
}

export function aggregateSum(selection: Selection, grouping: Grouping, column: NumberColumn): Aggregate {
  const { decimalPlaces } = column;
  return createAggregate(scanCounts(selection, grouping, column), scanSums(selection, grouping, column), {
    mergeState: mergeScaledSums,
    computeValues(sums, valueCounts) {
      const values = clearGroupsWithoutValues(unscaleValues(sums), valueCounts);
      return sums.places > decimalPlaces
        ? values.map((value) => roundToPlaces(value, decimalPlaces))
        : values;
    },
  });
}

export function aggregateAverage(selection: Selection, grouping: Grouping, column: NumberColumn): Aggregate {
  return createAggregate(scanCounts(selection, grouping, column), scanSums(selection, grouping, column), {
    mergeState: mergeScaledSums,
    computeValues: (sums, valueCounts) =>
      divideScaled(sums, { limbs: [new Float64Array(valueCounts)], places: 0 }),
  });
}

export function aggregateRatio(
  selection: Selection,
  grouping: Grouping,
  numerator: NumberColumn,
  denominator: NumberColumn,
): Aggregate {
  const sums = {
    dividends: scanSums(selection, grouping, numerator),
    divisors: scanSums(selection, grouping, denominator),
  };
  return createAggregate(scanCounts(selection, grouping, numerator), sums, {
    mergeState: ({ dividends, divisors }, target) => ({
      dividends: mergeScaledSums(dividends, target),
      divisors: mergeScaledSums(divisors, target),
    }),
    computeValues: ({ dividends, divisors }, valueCounts) =>
      clearGroupsWithoutValues(divideScaled(dividends, divisors), valueCounts),
  });
}

export function aggregateExtreme(
  selection: Selection,
  grouping: Grouping,
  column: NumberColumn,
  extreme: 'min' | 'max',
): Aggregate {
  const extremes = scanExtremes(selection, grouping, column)[extreme];
  return createAggregate(scanCounts(selection, grouping, column), extremes, {
    mergeState: (values, target) => mergeExtremes(values, target, extreme),
    computeValues: (values, valueCounts) => clearGroupsWithoutValues(values.slice(), valueCounts),
  });
}
