// Aggregations that need all values of a group. Their state is the rows in value order, which a merge regroups.
import type { Aggregate } from '../../aggregate';
import { mergeGroupings } from '../../kernels/regroup-rows';
import { sortRowsByCode } from '../../kernels/sort-rows';
import type { Grouping } from '../../table';
import { type Counts, mergeAllCounts } from './counts';

/** Computes the value of the group that holds `rows[start]` to `rows[end - 1]`, in value order. */
export type GroupReducer = (rows: Int32Array, start: number, end: number) => number;

/** The one group with values that each group of `target` merges, or −1 for none. Null if any merges several. */
function findSoleSources(valueCounts: Int32Array, target: Grouping): Int32Array | null {
  const sources = new Int32Array(target.groupCount).fill(-1);
  for (let source = 0; source < valueCounts.length; source++) {
    if (valueCounts[source] === 0) continue;
    const group = target.codes[source]!;
    if (sources[group] !== -1) return null;
    sources[group] = source;
  }
  return sources;
}

export function aggregateSortedRows(
  sortedRows: Int32Array,
  grouping: Grouping,
  sourceCounts: Counts,
  reduceGroup: GroupReducer,
): Aggregate {
  let sourceValues: Float64Array | undefined;

  function reduceGroups(rows: Int32Array, valueCounts: Int32Array): Float64Array {
    const values = new Float64Array(valueCounts.length);
    for (let group = 0, start = 0; group < values.length; group++) {
      const end = start + valueCounts[group]!;
      values[group] = reduceGroup(rows, start, end);
      start = end;
    }
    return values;
  }

  function computeValues({ codes }: Grouping, valueCounts: Int32Array): Float64Array {
    return reduceGroups(sortRowsByCode(sortedRows, codes, valueCounts), valueCounts);
  }

  function computeMergedValues(target: Grouping, valueCounts: Int32Array): Float64Array {
    if (target.groupCount === 1) return reduceGroups(sortedRows, valueCounts);
    // Ranking without an Other only reorders groups whose values are known already.
    const sources = sourceValues && findSoleSources(sourceCounts.valueCounts, target);
    if (!sources) return computeValues(mergeGroupings(grouping, target), valueCounts);
    const emptyValue = reduceGroup(sortedRows, 0, 0);
    return Float64Array.from(sources, (source) => sourceValues?.[source] ?? emptyValue);
  }

  function createMerged(target: Grouping, counts: Counts): Aggregate {
    return {
      rowCounts: counts.rowCounts,
      computeValues: () => computeMergedValues(target, counts.valueCounts),
      merge: (next) => createMerged(mergeGroupings(target, next), mergeAllCounts(counts, next)),
    };
  }

  return {
    rowCounts: sourceCounts.rowCounts,
    computeValues: () => (sourceValues ??= computeValues(grouping, sourceCounts.valueCounts)),
    merge: (target) => createMerged(target, mergeAllCounts(sourceCounts, target)),
  };
}
