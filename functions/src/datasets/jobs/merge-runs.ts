import { retryOnConflict } from '../../platform/conditional-commit';
import { getDatabase } from '../../platform/firebase';
import { findRowState, writeRunReferences } from '../loads/row-state';
import { concatenateColumns } from '../segments/concatenate-columns';
import { countBytes, countRows, MAX_RUN_BYTES, MAX_RUN_ROWS, type Run } from '../segments/manifest';
import { readRunColumn } from '../segments/read-runs';
import { planRuns } from '../segments/stage-runs';
import { getDatasetRef, type StoredDataset } from '../stored-dataset';

/** A run is rewritten only once the rows after it reach this share of it. */
const MERGE_SHARE = 1 / 32;
/** Merging two would rewrite the last run after every append. */
const MIN_MERGED_RUNS = 3;

/** The longest sequence of runs up to the last of `runs` that is worth merging and fits into one run. */
function collectMergeableRuns(runs: readonly Run[]): Run[] {
  const selected: Run[] = [];
  let rowCount = 0;
  let byteCount = 0;
  for (const run of runs.toReversed()) {
    if (selected.length > 0 && rowCount < run.rowCount * MERGE_SHARE) break;
    rowCount += run.rowCount;
    byteCount += run.byteCount;
    if (rowCount > MAX_RUN_ROWS || byteCount > MAX_RUN_BYTES) break;
    selected.unshift(run);
  }
  return selected;
}

/** A run that is outdated or of format 1, or else small neighbours. Empty if nothing needs rewriting. */
export function selectRunsToMerge(runs: readonly Run[]): Run[] {
  const outdatedRun = runs.find((run) => run.format1 ?? run.isOutdated);
  if (outdatedRun) return [outdatedRun];
  for (let end = runs.length; end >= MIN_MERGED_RUNS; end--) {
    const selected = collectMergeableRuns(runs.slice(0, end));
    if (selected.length >= MIN_MERGED_RUNS) return selected;
  }
  return [];
}

/** Does nothing if a load, an undo or another merge has removed any of `sourceRuns` meanwhile. */
async function substituteRuns(
  datasetId: string,
  sourceRuns: readonly Run[],
  mergedRuns: Run[],
): Promise<void> {
  const state = await findRowState(datasetId);
  if (!state) return;
  const { dataset, undoSteps, updateTime } = state;
  const startIndex = dataset.manifest.runs.findIndex((run) => run.id === sourceRuns[0]?.id);
  if (!sourceRuns.every((run, offset) => dataset.manifest.runs[startIndex + offset]?.id === run.id)) return;

  const runs = dataset.manifest.runs.toSpliced(startIndex, sourceRuns.length, ...mergedRuns);
  const manifest = { ...dataset.manifest, runs };
  await getDatabase().runTransaction((transaction) => {
    transaction.update(
      getDatasetRef(datasetId),
      { manifest, byteCount: countBytes(runs) },
      { lastUpdateTime: updateTime },
    );
    writeRunReferences(transaction, state, { manifest, undoSteps });
    return Promise.resolve();
  });
}

/** Rewrites consecutive runs as the fewest that hold them. The rows stay the same, and so does the version. */
export async function mergeRuns(dataset: StoredDataset, sourceRuns: readonly Run[]): Promise<void> {
  const { runs, stage } = await planRuns(dataset, {
    rowCount: countRows(sourceRuns),
    getColumn: async (address) =>
      concatenateColumns(
        address.type,
        await Promise.all(sourceRuns.map((run) => readRunColumn(dataset.id, run, address))),
      ),
  });
  await stage();
  await retryOnConflict(() => substituteRuns(dataset.id, sourceRuns, runs));
}
