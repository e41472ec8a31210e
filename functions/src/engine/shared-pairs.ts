// A dashboard scans one selection under several groupings. If two of them have few pairs of groups, one scan by the
// pairs serves both. The pairs are a grouping too, and can be paired again.
import { createSharedCache } from '../memory/shared-cache';
import { encodePairs } from './kernels/regroup-rows';
import { getObjectId } from './memoize';
import { admitBuild } from './preaggregates/admission';
import type { Selection } from './selection';
import type { Grouping } from './table';

interface SharedPairs {
  /** Gives each row its pair of groups. */
  byRow: Grouping;
  /** Merges the pairs back into one side's groups. */
  toGroups: Grouping;
}

/** A call holds it outside any budget, so it keeps neither the codes nor their columns alive. */
interface ScannedGrouping {
  codesRef: WeakRef<Uint32Array>;
  groupCount: number;
}

/** With fewer selected rows for each pair, merging the states costs more than the scan that it saves. */
const MIN_ROWS_PER_PAIR = 8;
/** A shorter scan takes less time than looking for its pairs. */
export const MIN_PAIRED_ROWS = 4_096;

/** By the key of either side. */
const sharedPairs = createSharedCache<SharedPairs>();

function getKey({ codes }: Pick<Grouping, 'codes'>): string {
  return String(getObjectId(codes));
}

function pairGroupings(outer: Grouping, inner: Grouping): void {
  const { byRow, toOuter, toInner } = encodePairs(outer, inner);
  sharedPairs.set(getKey(outer), { byRow, toGroups: toOuter });
  sharedPairs.set(getKey(inner), { byRow, toGroups: toInner });
}

/** One of `scanned` that has no pairs yet, and few enough with `grouping` for a scan of `rowCount` rows. */
function findPartner(
  scanned: Iterable<ScannedGrouping>,
  grouping: Grouping,
  rowCount: number,
): Grouping | null {
  for (const { codesRef, groupCount } of scanned) {
    if (groupCount * grouping.groupCount * MIN_ROWS_PER_PAIR > rowCount) continue;
    const codes = codesRef.deref();
    if (codes?.length === grouping.codes.length && !sharedPairs.get(getKey({ codes })))
      return { codes, groupCount };
  }
  return null;
}

/** Counts the demand for pairing `grouping` with one that `selection` was scanned by, and pairs them if it suffices. */
function recordScan({ identity, rows, scans }: Selection, grouping: Grouping): void {
  const scanned = identity.getOrCompute('unpaired-groupings', [], () => new Map<string, ScannedGrouping>());
  if (scanned.has(getKey(grouping))) return;
  const partner = findPartner(scanned.values(), grouping, rows.length);
  scanned.set(getKey(grouping), { codesRef: new WeakRef(grouping.codes), groupCount: grouping.groupCount });
  if (!partner) return;
  const key = `pairs:${getKey(partner)}:${getKey(grouping)}`;
  const tableRowCount = grouping.codes.length;
  if (admitBuild({ key, tableRowCount, missingRowCount: tableRowCount }, scans))
    pairGroupings(partner, grouping);
}

/** The pairs by which to scan `selection` in place of `grouping`, or null. */
export function findSharedPairs(selection: Selection, grouping: Grouping): SharedPairs | null {
  const rowCount = selection.rows.length;
  if (grouping.groupCount === 1 || rowCount < MIN_PAIRED_ROWS) return null;
  const pairs = sharedPairs.get(getKey(grouping));
  if (pairs) return pairs.byRow.groupCount * MIN_ROWS_PER_PAIR <= rowCount ? pairs : null;
  recordScan(selection, grouping);
  return null;
}
