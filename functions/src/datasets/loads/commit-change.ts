import { isDeepStrictEqual } from 'node:util';

import type { LoadResult } from '@core/api/datasets';
import { listFields } from '@core/datasets/datasets';
import type { Load, RowCounts } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { retryOnConflict } from '../../platform/conditional-commit';
import { listReplacedMappings } from '../fields/column-mappings';
import { countRows, type Manifest } from '../segments/manifest';
import {
  applyDatasetChanges,
  type DatasetChanges,
  getLoadCollection,
  getLoadTime,
  type StoredDataset,
} from '../stored-dataset';
import { getBatchRef } from './load-documents';
import { type LoadTarget, readTimeZone } from './load-target';
import { advancesLoadTime } from './load-time';
import type { LoadInput } from './plan-load';
import { countChanges, createChangeStager, findFirstChangedPosition, type RowChange } from './row-change';
import { commitAsUser, findRowState, type RowState, writeIfUnchanged, writeRowState } from './row-state';
import { checkDatasetSize, reserveWorkspaceCapacity } from './size-limits';

export interface ChangeRequest
  extends Pick<Load, 'mode' | 'source'>, Pick<LoadInput, 'incoming' | 'contentDigest'> {
  batchId: string | null | undefined;
  sourceName?: string | null;
  /** Whether the same rows as the latest load's make this a repeat, whatever the batch ids. */
  isComparedWithLatest?: boolean;
  /** Committed together with the rows. If it has `fields`, the incoming columns follow those. */
  datasetChanges?: DatasetChanges;
  /** Throws if the key or upload that the rows came through is gone by the time of the commit. */
  verifySource?: (transaction: Transaction) => Promise<unknown>;
  /** `dataset` has `datasetChanges` applied, and `stored` has not. Called again if another change comes first. */
  planChange: (dataset: StoredDataset, stored: StoredDataset) => Promise<RowChange | null>;
}

type PendingLoad = ChangeRequest & { id: string; batchId: string; timeZone: string };

interface StagedChange {
  /** The dataset version that it was planned for. */
  baseVersion: number;
  manifest: Manifest;
  firstChangedPosition: number;
  counts: RowCounts;
  loadedRowCount: number;
}

const NO_CHANGES = {
  loadedRowCount: 0,
  addedRowCount: 0,
  changedRowCount: 0,
  unchangedRowCount: 0,
  removedRowCount: 0,
};

function getColumnSignature({ fields }: StoredDataset): string {
  return JSON.stringify(fields.map(({ id, type }) => [id, type]));
}

/** Repeats the checks of `target` against current documents, because parsing a file can take minutes. */
async function checkLoad(
  target: LoadTarget,
  load: PendingLoad,
): Promise<RowState & { isDuplicate: boolean }> {
  const datasetId = target.dataset.id;
  const state = await findRowState(datasetId);
  if (!state && target.isNew) {
    return { dataset: target.dataset, undoSteps: [], updateTime: undefined, isDuplicate: false };
  }
  if (state?.dataset.archivedAt !== null) throw new DomainError('datasetNotFound');

  const batch = await getBatchRef(datasetId, load.batchId).get();
  const isSameBatch = batch.get('contentDigest') === load.contentDigest && batch.get('mode') === load.mode;
  if (isSameBatch) return { ...state, isDuplicate: true };
  if (batch.exists || target.isNew) throw new DomainError('batchIdReused', { batchId: load.batchId });
  if (getColumnSignature(state.dataset) !== getColumnSignature(target.dataset))
    throw new DomainError('datasetChanged');
  // The load's list of fields would undo any change that was made to them meanwhile.
  if (
    load.datasetChanges?.fields &&
    !isDeepStrictEqual(listFields(state.dataset), listFields(target.dataset))
  )
    throw new DomainError('datasetChanged');
  const isLatest = load.contentDigest === state.dataset.manifest.latestDigest;
  return { ...state, isDuplicate: load.isComparedWithLatest === true && isLatest };
}

/** Returns null if there is nothing to record. */
async function stageLoad(
  stored: StoredDataset,
  load: PendingLoad,
  stageRuns: ReturnType<typeof createChangeStager>,
): Promise<StagedChange | null> {
  const dataset = applyDatasetChanges(stored, load.datasetChanges ?? {});
  const change = await load.planChange(dataset, stored);
  if (!change) return null;
  const runs = await stageRuns(dataset, change, (nextRuns) => checkDatasetSize(dataset, nextRuns));

  const counts = countChanges(dataset, load.incoming, change);
  const loadedRowCount = load.mode === 'append' ? counts.addedRowCount : load.incoming.rowCount;
  const firstChangedPosition = findFirstChangedPosition(dataset, change);
  const keepsLineage = firstChangedPosition === dataset.rowCount;
  const endsWithLoad = ['append', 'replace'].includes(load.mode) && loadedRowCount === load.incoming.rowCount;
  const manifest = {
    ...dataset.manifest,
    runs,
    lineageId: (keepsLineage ? dataset.manifest.lineageId : null) ?? load.id,
    latestDigest: endsWithLoad ? load.contentDigest : null,
    loadedAt: (await advancesLoadTime(dataset, change, load)) ? null : getLoadTime(stored),
  };
  return { baseVersion: stored.version, manifest, firstChangedPosition, counts, loadedRowCount };
}

async function writeLoad(transaction: Transaction, state: RowState, load: PendingLoad, staged: StagedChange) {
  const { id: datasetId, key, readOptions, version } = state.dataset;
  const manifest = { ...state.dataset.manifest, loadedAt: getLoadTime(state.dataset) };
  const columnMappings = listReplacedMappings(state.dataset, { ...state.dataset, ...load.datasetChanges });
  await writeRowState(transaction, state, {
    ...staged,
    undoSteps: [{ loadId: load.id, manifest, key, readOptions, columnMappings }, ...state.undoSteps],
    datasetChanges: load.datasetChanges,
  });
  transaction.create(getLoadCollection(datasetId).doc(load.id), {
    batchId: load.batchId,
    mode: load.mode,
    source: load.source,
    sourceName: load.sourceName ?? null,
    loadedRowCount: staged.loadedRowCount,
    counts: staged.counts,
    firstPosition: staged.firstChangedPosition,
    version: version + 1,
    createdAt: FieldValue.serverTimestamp(),
    undoneAt: null,
  });
}

/** Stages a change as new runs, then makes it visible in one transaction: all of it or none. */
export function commitChange(
  target: LoadTarget,
  request: ChangeRequest,
): Promise<Omit<LoadResult, 'skippedColumns'>> {
  const { id: datasetId, workspaceId } = target.dataset;
  const loadId = getLoadCollection(datasetId).doc().id;
  const load: PendingLoad = {
    ...request,
    id: loadId,
    batchId: request.batchId ?? loadId,
    timeZone: target.timeZone,
  };
  const stageRuns = createChangeStager(load);
  let staged: StagedChange | null = null;

  return retryOnConflict(async () => {
    const state = await checkLoad(target, load);
    const unchanged = {
      ...NO_CHANGES,
      datasetId,
      rowCount: state.dataset.rowCount,
      duplicate: state.isDuplicate,
    };
    if (state.isDuplicate) return unchanged;
    // A merge of runs or a rename keeps the version, and with it the plan.
    if (staged?.baseVersion !== state.dataset.version)
      staged = await stageLoad(state.dataset, load, stageRuns);
    if (!staged && !target.isNew) return unchanged;

    const writeReservation = await reserveWorkspaceCapacity(
      state.dataset,
      staged?.manifest.runs ?? [],
      target.isNew,
    );
    await commitAsUser(state, target.userId, async (transaction) => {
      await load.verifySource?.(transaction);
      if ((await readTimeZone(workspaceId, transaction)) !== target.timeZone)
        throw new DomainError('timeZoneChanged');
      if (staged) await writeLoad(transaction, state, load, staged);
      else writeIfUnchanged(transaction, state, load.datasetChanges ?? {});
      transaction.create(getBatchRef(datasetId, load.batchId), {
        mode: load.mode,
        contentDigest: load.contentDigest,
      });
      writeReservation?.(transaction);
    });
    if (!staged) return unchanged;
    const { counts, loadedRowCount, manifest } = staged;
    return { ...unchanged, ...counts, loadedRowCount, rowCount: countRows(manifest.runs) };
  });
}
