// A pre-aggregate takes longer to build than a scan, so it is built only once scans have cost about as much.
import { createSharedCache } from '../../memory/shared-cache';
import { getOrCompute, type ScanCache } from '../memoize';
import { type CellKey, getKeyId } from './keys';

export const SCANS_PER_BUILD = 16;
/** A call starts no further build past this, so that no reader waits for many. */
const MAX_BUILT_ROWS_PER_CALL = 2_000_000;

/** By keys: the rows scanned since their last build. Starting again from 0 keeps a full cache from thrashing. */
const demands = createSharedCache<{ rowCount: number }>();

interface BuildRequest {
  keys: readonly CellKey[];
  tableRowCount: number;
  /** The rows that no cached block covers. After a small load they are few, and are admitted at once. */
  missingRowCount: number;
}

/** Counts one scan that a pre-aggregate could have served, and decides whether to build it now. */
export function admitBuild(
  { keys, tableRowCount, missingRowCount }: BuildRequest,
  scans: ScanCache,
): boolean {
  const keyIds = keys.map((key) => getKeyId(key, 1)).join();
  const demand = demands.getOrCompute(keyIds, () => ({ rowCount: 0 }));
  const built = getOrCompute(scans, 'built-rows', () => ({ rowCount: 0 }));
  demand.rowCount += tableRowCount;
  if (demand.rowCount < SCANS_PER_BUILD * missingRowCount || built.rowCount >= MAX_BUILT_ROWS_PER_CALL)
    return false;
  demand.rowCount = 0;
  built.rowCount += missingRowCount;
  return true;
}
