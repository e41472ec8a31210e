import { mergeCounts } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import type { Grouping } from '../table';
import type { CubeDimension } from './cube';

/** One reason to show a group: it has rows, or had some in a compared range, or has a budget. */
export interface Presence {
  /** By leaf. */
  counts: Int32Array;
  /** It is no reason to show the groups of these fields, or any group within one. */
  ignoredFieldNames: readonly string[];
}

/** The groups to show, ascending. `leafGroups` merges the leaves by `dimensions`. */
export function listPresentGroups(
  presences: readonly Presence[],
  dimensions: readonly CubeDimension[],
  leafGroups: Grouping,
): Int32Array {
  const countLists = presences
    .filter(
      ({ ignoredFieldNames }) => !dimensions.some(({ field }) => ignoredFieldNames.includes(field.name)),
    )
    .map(({ counts }) => mergeCounts(counts, leafGroups));
  return listAllRows(leafGroups.groupCount).filter((group) =>
    countLists.some((counts) => counts[group]! > 0),
  );
}
