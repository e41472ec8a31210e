// A pre-aggregate or shared pairs take longer to build than a scan, so they are built once scans have cost as much.
import { createSharedCache } from '../../memory/shared-cache';
import type { ScanCache } from '../memoize';

export const SCANS_PER_BUILD = 8;
/** A call starts no further build past this, so that no reader waits for many. */
export const MAX_BUILT_ROWS_PER_CALL = 2_000_000;

/** By key: the rows scanned since its last build. Starting again from 0 keeps a full cache from thrashing. */
const demands = createSharedCache<{ rowCount: number }>();

interface BuildRequest {
  /** Identifies the filtered and the grouped fields across loads. */
  key: string;
  tableRowCount: number;
  /** The rows that no cached block covers. After a small load they are few, and are admitted at once. */
  missingRowCount: number;
}

/** Counts one scan that a pre-aggregate could have served, and decides whether to build it now. */
export function admitBuild({ key, tableRowCount, missingRowCount }: BuildRequest, scans: ScanCache): boolean {
  const demand = demands.getOrCompute(key, () => ({ rowCount: 0 }));
  const built = scans.root.getOrCompute('built-rows', [], () => ({ rowCount: 0 }));
  demand.rowCount += tableRowCount;
  if (demand.rowCount < SCANS_PER_BUILD * missingRowCount || built.rowCount >= MAX_BUILT_ROWS_PER_CALL)
    return false;
  demand.rowCount = 0;
  built.rowCount += missingRowCount;
  return true;
}
