import { randomUUID } from 'node:crypto';

import { getRowCells, rowSchema } from '@core/datasets/datasets';
import { getJobCollection, getProgressRef } from '@server/datasets/jobs/job-documents';
import { parseRowList } from '@server/datasets/loads/append-rows';
import { commitLoad } from '@server/datasets/loads/commit-load';
import { openExistingTarget } from '@server/datasets/loads/load-target';
import { readRunColumn } from '@server/datasets/segments/read-runs';
import { getDatasetRef, storedDatasetSchema } from '@server/datasets/stored-dataset';
import { readCell } from '@server/engine/dictionary';
import { parseDocument } from '@server/platform/firebase';
import { createDataset } from '@test/support/content';
import { createTeam, server } from '@test/support/server';
import { DocumentReference, GrpcStatus, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import { expect, onTestFinished, vi } from 'vitest';

export const AMOUNT_FIELDS = [{ name: 'amount', type: 'number' }];

function toAmountRows(amounts) {
  return amounts.map((amount) => ({ amount }));
}

export async function readDataset(datasetId) {
  return parseDocument(storedDatasetSchema, await getDatasetRef(datasetId).get());
}

/** The first column, from the segments and bypassing the cache. */
export async function readAmounts(datasetId) {
  const { manifest } = await readDataset(datasetId);
  const columns = await Promise.all(
    manifest.runs.map((run) => readRunColumn(datasetId, run, { key: '0', type: 'number' })),
  );
  return columns.flatMap((column) => Array.from(column.values, (_, index) => readCell(column, index)));
}

/** Loads `rows` as the loader does once it has parsed its file. */
export async function loadRows({ userId }, datasetId, rows, request = {}) {
  const target = await openExistingTarget(datasetId, userId);
  return commitLoad(target, {
    mode: 'append',
    source: 'loader',
    batchId: randomUUID(),
    rows: parseRowList(target, rows),
    ...request,
  });
}

export const ORDER_FIELDS = [
  { name: 'Order ID', type: 'text' },
  { name: 'Amount', type: 'number' },
  { name: 'Day', type: 'date' },
];

/** A team whose analyst owns a dataset of `rows`, which are arrays in the order of `fields`. */
export async function setUpDataset(rows, { fields = ORDER_FIELDS, key = [] } = {}) {
  const team = await createTeam();
  const datasetId = await createDataset(team.analyst, team.workspaceId, { fields, rows });
  const call = (name, input = {}) => team.analyst.call(name, { datasetId, ...input });
  if (key.length > 0) await call('setDatasetKey', { fields: key });
  return {
    ...team,
    datasetId,
    call,
    load: (loadedRows, request?) => loadRows(team.analyst, datasetId, loadedRows, request),
    readRows: async () => (await call('getEditableRows')).rows,
    undoLatestLoad: async () => call('undoLoad', { loadId: (await readDataset(datasetId)).undoableLoadId }),
  };
}

/** A team whose analyst owns a dataset with the single field `amount`. */
export async function setUpAmounts(amounts = []) {
  const team = await createTeam();
  const { analyst, workspaceId } = team;
  const datasetId = await createDataset(analyst, workspaceId, {
    fields: AMOUNT_FIELDS,
    rows: toAmountRows(amounts),
  });
  return {
    ...team,
    datasetId,
    appendAmounts: (values, batchId?) =>
      analyst.call('appendRows', { datasetId, rows: toAmountRows(values), batchId }),
    replaceAmounts: (values) => loadRows(analyst, datasetId, toAmountRows(values), { mode: 'replace' }),
    undoLatestLoad: async () =>
      analyst.call('undoLoad', { datasetId, loadId: (await readDataset(datasetId)).undoableLoadId }),
  };
}

export async function listJobIds(datasetId) {
  const jobs = await getJobCollection().where('datasetId', '==', datasetId).get();
  return jobs.docs.map((job) => job.id);
}

export function fireJobTrigger(jobId) {
  return server.runDatasetJob.run({ params: { jobId } });
}

/** Fires the trigger for each job document of the dataset until none is left. */
export async function runJobs(datasetId) {
  for (let jobIds = await listJobIds(datasetId); jobIds.length > 0; jobIds = await listJobIds(datasetId)) {
    await Promise.all(jobIds.map(fireJobTrigger));
  }
}

export async function readRowDocuments(datasetId) {
  const rows = await getDatasetRef(datasetId).collection('rows').orderBy('position').get();
  return rows.docs.map((row) => parseDocument(rowSchema, row));
}

/** The cells that the app's preview would show now. */
export async function readPreviewRows(datasetId) {
  const { fields } = await readDataset(datasetId);
  const syncedRowCount = (await getProgressRef(datasetId).get()).get('syncedRowCount');
  const rows = await readRowDocuments(datasetId);
  return rows.filter((row) => row.position < syncedRowCount).map((row) => getRowCells(row, fields));
}

/** Runs `action` when the next segment is about to be written. If it throws, that write fails. */
export function interceptSegmentWrite(action, { skipCount = 0 } = {}) {
  const { set } = DocumentReference.prototype;
  let segmentIndex = 0;
  const spy = vi.spyOn(DocumentReference.prototype, 'set').mockImplementation(async function (...parameters) {
    if (this.parent.id === 'segments' && segmentIndex++ === skipCount) await action();
    return set.apply(this, parameters);
  });
  onTestFinished(() => spy.mockRestore());
}

/** Runs `action` just before the batch with zero-based index `batchIndex` among those that write to `collectionId` commits. */
export function interceptBatchCommit(collectionId, action, batchIndex = 0) {
  const { commit, set, delete: remove } = WriteBatch.prototype;
  const batches = new WeakSet();
  const recordWrite = (write) =>
    function (ref, ...parameters) {
      if (ref.parent.id === collectionId) batches.add(this);
      return write.call(this, ref, ...parameters);
    };
  let commitCount = 0;
  const spies = [
    vi.spyOn(WriteBatch.prototype, 'set').mockImplementation(recordWrite(set)),
    vi.spyOn(WriteBatch.prototype, 'delete').mockImplementation(recordWrite(remove)),
    vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function () {
      if (batches.has(this) && commitCount++ === batchIndex) await action();
      return commit.call(this);
    }),
  ];
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
}

/** Throws what the Firestore client does when a transaction has lost every attempt to get its locks. */
export function throwLockTimeout() {
  throw Object.assign(new Error('10 ABORTED: Transaction lock timeout.'), { code: GrpcStatus.ABORTED });
}

/** `promise` is a call of a callable, or of server code that throws a `DomainError`. */
export function expectRefusal(promise, reason) {
  return expect(promise.catch((error) => Promise.reject(error.details ?? error))).rejects.toMatchObject({
    reason,
  });
}

/** Backdates the documents of `query` instead of advancing the clock, which would expire other tests' too. */
export async function expireDocuments(query) {
  const { docs } = await query.get();
  await Promise.all(docs.map(({ ref }) => ref.update({ expiresAt: Timestamp.fromMillis(0) })));
}

export async function countDocuments(query) {
  return (await query.select().get()).size;
}

export function runScheduledPurge() {
  return server.purgeDatasets.run({});
}
