import { commitUnlessChanged } from '../../platform/conditional-commit';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { concatenateColumns } from '../segments/concatenate-columns';
import { countRows, type Run } from '../segments/manifest';
import {
  buildUnreferencedRun,
  getUnreferencedRunRef,
  readRunColumn,
  stageRun,
} from '../segments/segment-store';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../stored-dataset';

/** The first run is rewritten only once the rows after it reach this share of it. */
const FULL_MERGE_SHARE = 1 / 32;

/** Keeps a dataset at two runs, a large one and a tail of recent appends. Empty if nothing needs merging. */
export function selectRunsToMerge(runs: readonly Run[]): readonly Run[] {
  const [firstRun, ...tailRuns] = runs;
  if (!firstRun || tailRuns.length < 2) return [];
  return countRows(tailRuns) >= firstRun.rowCount * FULL_MERGE_SHARE ? runs : tailRuns;
}

/** Does nothing if a replacement, an undo or another merge has removed any of `sourceRuns` meanwhile. */
async function substituteRuns(datasetId: string, sourceRuns: readonly Run[], mergedRun: Run): Promise<void> {
  const snapshot = await getDatasetRef(datasetId).get();
  if (!snapshot.exists) return;
  const { manifest, undoManifest } = parseDocument(storedDatasetSchema, snapshot);
  const startIndex = manifest.runs.findIndex((run) => run.id === sourceRuns[0]?.id);
  if (!sourceRuns.every((run, offset) => manifest.runs[startIndex + offset]?.id === run.id)) return;

  const runs = manifest.runs.toSpliced(startIndex, sourceRuns.length, mergedRun);
  const batch = getDatabase()
    .batch()
    .update(snapshot.ref, { manifest: { ...manifest, runs } }, { lastUpdateTime: snapshot.updateTime })
    .delete(getUnreferencedRunRef(mergedRun.id));
  for (const { id: runId } of sourceRuns) {
    const isKeptForUndo = undoManifest?.runs.some((run) => run.id === runId);
    if (!isKeptForUndo) batch.set(getUnreferencedRunRef(runId), buildUnreferencedRun(datasetId));
  }
  if (!(await commitUnlessChanged(batch))) await substituteRuns(datasetId, sourceRuns, mergedRun);
}

/** Rewrites consecutive runs as one. The rows stay the same, so the dataset keeps its version. */
export async function mergeRuns({ id, fields }: StoredDataset, sourceRuns: readonly Run[]): Promise<void> {
  const mergedRun = await stageRun(id, countRows(sourceRuns), fields, async ({ type }, columnIndex) =>
    concatenateColumns(type, await Promise.all(sourceRuns.map((run) => readRunColumn(id, run, columnIndex)))),
  );
  await substituteRuns(id, sourceRuns, mergedRun);
}
