// Aggregations whose state is a few numbers per group, so that a merge never reads a row.
import type { Aggregate } from '../../aggregate';
import type { Grouping } from '../../table';
import { type Counts, mergeAllCounts } from './counts';

interface StateOperations<State> {
  mergeState: (state: State, target: Grouping) => State;
  computeValues: (state: State, valueCounts: Int32Array) => Float64Array;
}

export function createAggregate<State>(
  counts: Counts,
  state: State,
  operations: StateOperations<State>,
): Aggregate {
  return {
    rowCounts: counts.rowCounts,
    computeValues: () => operations.computeValues(state, counts.valueCounts),
    merge: (target) =>
      createAggregate(mergeAllCounts(counts, target), operations.mergeState(state, target), operations),
  };
}

export function clearGroupsWithoutValues(values: Float64Array, valueCounts: Int32Array): Float64Array {
  for (let i = 0; i < values.length; i++) if (valueCounts[i] === 0) values[i] = NaN;
  return values;
}
