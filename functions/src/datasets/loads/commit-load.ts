import { createHash } from 'node:crypto';

import type { LoadResult } from '@core/api/datasets';
import type { Load } from '@core/datasets/datasets';
import { DomainError } from '@core/errors/domain-error';
import type { DatasetField } from '@core/datasets/fields';
import { MAX_ROWS_PER_DATASET } from '@core/common/limits';
import {
  type DocumentSnapshot,
  FieldValue,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { buildColumn } from '../../engine/build-column';
import type { Column } from '../../engine/table';
import { retryOnConflict } from '../../platform/conditional-commit';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { requireOwnerOrAdmin, writeNextVersion } from '../dataset-access';
import type { ParsedRows } from '../files/parsed-rows';
import { getProgressRef, INITIAL_PROGRESS, rewindProgress } from '../jobs/job-documents';
import { EMPTY_MANIFEST, type Run } from '../segments/manifest';
import { stageRun } from '../segments/segment-store';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../stored-dataset';
import { getBatchRef, getLoadCollection, writeRowState } from './load-documents';
import { type LoadTarget, readTimeZone } from './load-target';

export interface LoadRequest extends Pick<Load, 'mode' | 'source'> {
  rows: ParsedRows;
  batchId: string | null | undefined;
  sourceName?: string | null;
  expectedVersion?: number;
  /** Throws if the key or upload that the rows came through is gone by the time of the commit. */
  verifySource?: (transaction: Transaction) => Promise<unknown>;
}

interface PendingLoad extends LoadRequest {
  id: string;
  batchId: string;
  contentDigest: string;
  /** Whether the same rows as the latest load's make this a repeat, whatever the batch ids. */
  isComparedWithLatest: boolean;
}

interface CheckedLoad {
  dataset: StoredDataset;
  /** Of the dataset document; undefined until it exists. */
  updateTime: Timestamp | undefined;
  isDuplicate: boolean;
}

/** Digests parsed values, so two spellings of the same rows are the same content. */
function computeContentDigest(fields: readonly DatasetField[], columns: readonly Column[]): string {
  const digest = createHash('sha256').update(
    JSON.stringify(fields.map(({ id, type }) => ({ name: id, type }))),
  );
  for (const column of columns) {
    if (column.type === 'number') digest.update(column.values);
    else
      digest
        .update(column.codes)
        .update(JSON.stringify(column.type === 'text' ? column.labels : [...column.days]));
  }
  return digest.digest('base64url');
}

/**
 * Repeats every check against current documents, because parsing and staging a file can take minutes. The
 * dataset and the batch are read outside `transaction`, so that concurrent loads do not compete for locks.
 */
async function checkLoad(
  transaction: Transaction,
  target: LoadTarget,
  load: PendingLoad,
): Promise<CheckedLoad> {
  const { id: datasetId, workspaceId } = target.dataset;
  await requireOwnerOrAdmin(target.dataset, target.userId, transaction);
  await load.verifySource?.(transaction);
  if ((await readTimeZone(workspaceId, transaction)) !== target.timeZone)
    throw new DomainError('timeZoneChanged');

  const [snapshot, batch] = (await getDatabase().getAll(
    getDatasetRef(datasetId),
    getBatchRef(datasetId, load.batchId),
  )) as [DocumentSnapshot, DocumentSnapshot];
  const dataset = snapshot.exists ? parseDocument(storedDatasetSchema, snapshot) : target.dataset;
  if (!(snapshot.exists || target.isNew) || dataset.archivedAt !== null)
    throw new DomainError('datasetNotFound');
  const { updateTime } = snapshot;

  if (batch.get('contentDigest') === load.contentDigest && batch.get('mode') === load.mode) {
    return { dataset, updateTime, isDuplicate: true };
  }
  if (batch.exists || (target.isNew && snapshot.exists))
    throw new DomainError('batchIdReused', { batchId: load.batchId });
  if (load.isComparedWithLatest && load.contentDigest === dataset.manifest.latestDigest) {
    return { dataset, updateTime, isDuplicate: true };
  }

  if (load.expectedVersion !== undefined && load.expectedVersion !== dataset.version) {
    throw new DomainError('datasetChanged');
  }
  const rowCount = getFirstPosition(dataset, load) + load.rows.rowCount;
  if (rowCount > MAX_ROWS_PER_DATASET)
    throw new DomainError('datasetFull', { maxRows: MAX_ROWS_PER_DATASET, rowCount });
  return { dataset, updateTime, isDuplicate: false };
}

/** Fails the commit if the dataset has been changed, or created, since `checkLoad` read it. */
function addCommitPrecondition(transaction: Transaction, { dataset, updateTime }: CheckedLoad): void {
  const { id, version } = dataset;
  if (updateTime) transaction.update(getDatasetRef(id), { version }, { lastUpdateTime: updateTime });
  else transaction.create(getProgressRef(id), INITIAL_PROGRESS);
}

function getFirstPosition(dataset: StoredDataset, load: PendingLoad): number {
  return load.mode === 'append' ? dataset.rowCount : 0;
}

function writeLoad(transaction: Transaction, dataset: StoredDataset, load: PendingLoad, runs: Run[]): void {
  const base = load.mode === 'append' ? dataset.manifest : EMPTY_MANIFEST;
  const lineageId = base.lineageId ?? load.id;
  const firstPosition = getFirstPosition(dataset, load);
  writeRowState(transaction, dataset, {
    manifest: { ...base, runs: [...base.runs, ...runs], lineageId, latestDigest: load.contentDigest },
    undoManifest: dataset.manifest,
    undoableLoadId: load.id,
  });
  if (load.mode === 'replace') rewindProgress(transaction, dataset, 0);
  transaction.create(getLoadCollection(dataset.id).doc(load.id), {
    batchId: load.batchId,
    mode: load.mode,
    source: load.source,
    sourceName: load.sourceName ?? null,
    loadedRowCount: load.rows.rowCount,
    firstPosition,
    endPosition: firstPosition + load.rows.rowCount,
    lineageId,
    version: dataset.version + 1,
    createdAt: FieldValue.serverTimestamp(),
    undoneAt: null,
  });
}

/** Stages the rows as segments, then makes them visible in one transaction: all of them or none. */
export async function commitLoad(target: LoadTarget, request: LoadRequest): Promise<LoadResult> {
  const { id: datasetId, fields } = target.dataset;
  const { rowCount, skippedColumns } = request.rows;
  // An export that failed upstream often yields a header alone, which must not empty the dataset.
  if (rowCount === 0 && request.mode === 'replace' && request.source !== 'rows') {
    throw new DomainError('emptyReplacement');
  }

  const columns = request.rows.columns.map(buildColumn);
  const loadId = getLoadCollection(datasetId).doc().id;
  const load: PendingLoad = {
    ...request,
    id: loadId,
    batchId: request.batchId ?? loadId,
    contentDigest: computeContentDigest(fields, columns),
    // Each import has a new batch id, even when someone picks the same file twice.
    isComparedWithLatest: request.mode === 'append' && (!request.batchId || request.source === 'import'),
  };
  const buildResult = ({ dataset, isDuplicate }: CheckedLoad): LoadResult => ({
    datasetId,
    rowCount: isDuplicate ? dataset.rowCount : getFirstPosition(dataset, load) + rowCount,
    loadedRowCount: isDuplicate ? 0 : rowCount,
    duplicate: isDuplicate,
    skippedColumns,
  });

  // This first check takes no locks and spares a repeated or refused load its staging.
  const database = getDatabase();
  const precheck = await database.runTransaction((transaction) => checkLoad(transaction, target, load), {
    readOnly: true,
  });
  const isEmptyAppend = rowCount === 0 && load.mode === 'append';
  if (precheck.isDuplicate || (isEmptyAppend && !target.isNew)) return buildResult(precheck);

  const runs = rowCount === 0 ? [] : [await stageRun(datasetId, rowCount, columns, (column) => column)];
  const checkAndWrite = async (transaction: Transaction) => {
    const checked = await checkLoad(transaction, target, load);
    if (checked.isDuplicate) return buildResult(checked);
    addCommitPrecondition(transaction, checked);
    if (isEmptyAppend) writeNextVersion(transaction, checked.dataset, {});
    else writeLoad(transaction, checked.dataset, load, runs);
    transaction.create(getBatchRef(datasetId, load.batchId), {
      mode: load.mode,
      contentDigest: load.contentDigest,
    });
    return buildResult(checked);
  };
  return retryOnConflict(() => database.runTransaction(checkAndWrite));
}
