import { readOptionsSchema } from '@core/datasets/file-reading';
import { MAX_UNDOABLE_LOADS } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';
import type { DocumentReference, DocumentSnapshot, Timestamp, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getDatabase, parseDocument } from '../../platform/firebase';
import { requireOwnerOrAdmin, writeNextVersion } from '../dataset-access';
import { columnMappingSchema } from '../fields/column-mappings';
import { buildJob, getProgressRef, INITIAL_PROGRESS, rewindProgress } from '../jobs/job-documents';
import { countBytes, countRows, type Manifest, manifestSchema } from '../segments/manifest';
import { buildUnreferencedRun, getUnreferencedRunCollection } from '../segments/run-store';
import {
  type DatasetChanges,
  getDatasetRef,
  type StoredDataset,
  storedDatasetSchema,
} from '../stored-dataset';

/** What undoing one load restores. */
const undoStepSchema = z.object({
  loadId: z.string(),
  manifest: manifestSchema,
  /** The key by which the rows of `manifest` are known to be unique. */
  key: z.array(z.string()),
  /** The answers from before the load, whose own may be why it is undone. */
  readOptions: readOptionsSchema.optional(),
  /** The column mappings that the load replaced. */
  columnMappings: z.array(columnMappingSchema).optional(),
});
type UndoStep = z.infer<typeof undoStepSchema>;

const undoStackSchema = z.object({ steps: z.array(undoStepSchema) });

/** A dataset with the versions of its rows that can be restored. */
export interface RowState {
  dataset: StoredDataset;
  /** Latest load first. */
  undoSteps: UndoStep[];
  /** Of the dataset document; undefined until it exists. */
  updateTime: Timestamp | undefined;
}

interface NextRowState {
  manifest: Manifest;
  undoSteps: UndoStep[];
  /** The rows before this position are the same as before. */
  firstChangedPosition: number;
  datasetChanges?: DatasetChanges;
}

/** Apart from the dataset document, which every query reads, and only ever written together with it. */
function getUndoStackRef(datasetId: string): DocumentReference {
  return getDatasetRef(datasetId).collection('undo').doc('stack');
}

/** Takes no locks. Returns null if the dataset does not exist. */
export async function findRowState(datasetId: string): Promise<RowState | null> {
  const [snapshot, stack] = (await getDatabase().getAll(
    getDatasetRef(datasetId),
    getUndoStackRef(datasetId),
  )) as [DocumentSnapshot, DocumentSnapshot];
  if (!snapshot.exists) return null;
  const dataset = parseDocument(storedDatasetSchema, snapshot);
  const { undoableLoadId: loadId, undoManifest: manifest } = dataset;
  const format1Steps = loadId && manifest ? [{ loadId, manifest, key: [] }] : [];
  const undoSteps = stack.exists ? parseDocument(undoStackSchema, stack).steps : format1Steps;
  return { dataset, undoSteps, updateTime: snapshot.updateTime };
}

/** As `findRowState`, but refuses a missing or archived dataset. */
export async function readRowState(datasetId: string): Promise<RowState> {
  const state = await findRowState(datasetId);
  if (state?.dataset.archivedAt !== null) throw new DomainError('datasetNotFound');
  return state;
}

/** Runs `write` in a transaction that authorises `userId` again, because preparing it can take minutes. */
export function commitAsUser(
  { dataset }: RowState,
  userId: string,
  write: (transaction: Transaction) => void | Promise<void>,
): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    await requireOwnerOrAdmin(dataset, userId, transaction);
    await write(transaction);
  });
}

/**
 * As `writeNextVersion`, for a dataset that was read without a lock, for which concurrent loads would compete.
 * The commit fails if the dataset has been changed or created since, so call this within `retryOnConflict`.
 */
export function writeIfUnchanged(transaction: Transaction, state: RowState, changes: DatasetChanges): void {
  const { id, version } = state.dataset;
  if (state.updateTime)
    transaction.update(getDatasetRef(id), { version }, { lastUpdateTime: state.updateTime });
  else transaction.create(getProgressRef(id), INITIAL_PROGRESS);
  writeNextVersion(transaction, state.dataset, changes);
}

function listRunIds(manifest: Manifest, undoSteps: readonly UndoStep[]): Set<string> {
  return new Set(
    [manifest, ...undoSteps.map((step) => step.manifest)].flatMap(({ runs }) => runs.map(({ id }) => id)),
  );
}

/** Keeps `unreferencedRuns` in step with a change from the manifests of `state` to those of `next`. */
export function writeRunReferences(
  transaction: Transaction,
  { dataset, undoSteps }: RowState,
  next: Pick<NextRowState, 'manifest' | 'undoSteps'>,
): void {
  const previousRunIds = listRunIds(dataset.manifest, undoSteps);
  const nextRunIds = listRunIds(next.manifest, next.undoSteps);
  const collection = getUnreferencedRunCollection();
  for (const runId of nextRunIds) if (!previousRunIds.has(runId)) transaction.delete(collection.doc(runId));
  for (const runId of previousRunIds) {
    if (!nextRunIds.has(runId)) transaction.set(collection.doc(runId), buildUnreferencedRun(dataset.id));
  }
}

/** The one write that changes a dataset's rows. It reads first, and queues the job that follows every change. */
export async function writeRowState(
  transaction: Transaction,
  state: RowState,
  next: NextRowState,
): Promise<void> {
  const { dataset } = state;
  const { manifest, firstChangedPosition } = next;
  if (firstChangedPosition < dataset.rowCount)
    await rewindProgress(transaction, dataset, firstChangedPosition);

  const undoSteps = next.undoSteps.slice(0, MAX_UNDOABLE_LOADS);
  writeIfUnchanged(transaction, state, {
    ...next.datasetChanges,
    manifest,
    rowCount: countRows(manifest.runs),
    byteCount: countBytes(manifest.runs),
    undoManifest: null,
    undoableLoadId: undoSteps[0]?.loadId ?? null,
    undoableLoadCount: undoSteps.length,
    updatedAt: next.datasetChanges?.updatedAt ?? Date.now(),
  });
  transaction.set(getUndoStackRef(dataset.id), { steps: undoSteps });
  writeRunReferences(transaction, state, { manifest, undoSteps });
  const job = buildJob(dataset.id);
  transaction.set(job.ref, job.data);
}
