import { loadTable } from '@server/datasets/load-table';
import { getDatasetRef } from '@server/datasets/stored-dataset';
import { getDatabase } from '@server/platform/firebase';
import { createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  expireDocuments,
  interceptSegmentWrite,
  readAmounts,
  readDataset,
  runJobs,
  runScheduledPurge,
  setUpAmounts,
  throwLockTimeout,
} from './support';

afterEach(() => vi.restoreAllMocks());

function throwFailure() {
  throw new Error('Injected failure');
}

async function collectGarbage(datasetId) {
  await expireDocuments(getDatabase().collection('unreferencedRuns').where('datasetId', '==', datasetId));
  await runScheduledPurge();
}

async function readStoredRunIds(datasetId) {
  const segments = await getDatasetRef(datasetId).collection('segments').get();
  return new Set(segments.docs.map((segment) => segment.get('runId')));
}

async function setUpOrders() {
  const { analyst, workspaceId } = await createTeam();
  const datasetId = await createDataset(analyst, workspaceId);
  const appendOrders = () =>
    analyst.call('appendRows', { datasetId, batchId: 'june', rows: SMALL_ORDERS.rows });
  return { analyst, datasetId, appendOrders };
}

describe.each([
  [
    'recording the staged run',
    () => vi.spyOn(CollectionReference.prototype, 'add').mockImplementationOnce(throwFailure),
  ],
  ['writing the first segment', () => interceptSegmentWrite(throwFailure)],
  ['writing the last segment', () => interceptSegmentWrite(throwFailure, { skipCount: 2 })],
  ['committing', () => vi.spyOn(Transaction.prototype, 'create').mockImplementationOnce(throwFailure)],
])('a load that fails while %s', (_step, injectFailure) => {
  async function setUpFailedLoad() {
    const fixture = await setUpOrders();
    const original = await readDataset(fixture.datasetId);
    injectFailure();
    await expect(fixture.appendOrders()).rejects.toThrow('Injected failure');
    return { ...fixture, original };
  }

  test('leaves the dataset unchanged', async () => {
    const { datasetId, original } = await setUpFailedLoad();
    expect(await readDataset(datasetId)).toEqual(original);
  });

  test('succeeds when it is sent again with the same batch id', async () => {
    const { appendOrders } = await setUpFailedLoad();
    expect(await appendOrders()).toMatchObject({ rowCount: 6, duplicate: false });
  });

  test('leaves no segment after the grace period', async () => {
    const { datasetId, original } = await setUpFailedLoad();
    await collectGarbage(datasetId);
    expect(await readStoredRunIds(datasetId)).toEqual(new Set([original.manifest.runs[0].id]));
  });
});

test('a load that fails on lock contention is reported as retryable', async () => {
  const { appendOrders } = await setUpOrders();
  interceptSegmentWrite(() =>
    vi.spyOn(getDatabase(), 'runTransaction').mockImplementationOnce(throwLockTimeout),
  );
  await expect(appendOrders()).rejects.toMatchObject({
    code: 'unavailable',
    details: { reason: 'serverBusy' },
  });
});

test('a read while a load is half staged sees none of its rows', async () => {
  const { analyst, datasetId, appendOrders } = await setUpOrders();
  const readRows = vi.fn(async () => (await analyst.call('getEditableRows', { datasetId })).rows.length);
  interceptSegmentWrite(readRows, { skipCount: 2 });
  await appendOrders();
  expect(readRows).toHaveResolvedWith(3);
});

describe('garbage collection', () => {
  test('spares the staged segments of a load in progress', async () => {
    const { analyst, datasetId, appendOrders } = await setUpOrders();
    interceptSegmentWrite(runScheduledPurge, { skipCount: 2 });
    await appendOrders();
    expect((await analyst.call('getEditableRows', { datasetId })).rows).toHaveLength(6);
  });

  test('lets a query finish on a version that has just been replaced', async () => {
    const { datasetId, replaceAmounts } = await setUpAmounts([1, 2]);
    const original = await readDataset(datasetId);
    for (const amount of [8, 9]) await replaceAmounts([amount]);
    await runScheduledPurge();
    expect((await loadTable(original)).columns.get('amount').values).toEqual(Float64Array.of(1, 2));
  });

  test('keeps exactly the runs of the current rows and of an undo', async () => {
    const { datasetId, appendAmounts, replaceAmounts } = await setUpAmounts([1]);
    await replaceAmounts([2]);
    for (const amount of [3, 4, 5]) {
      await appendAmounts([amount]);
      await runJobs(datasetId);
    }
    await collectGarbage(datasetId);
    const { manifest, undoManifest } = await readDataset(datasetId);
    const expectedRunIds = new Set([...manifest.runs, ...undoManifest.runs].map((run) => run.id));
    expect(await readStoredRunIds(datasetId)).toEqual(expectedRunIds);
  });

  test('keeps the runs that a merge replaced while an undo needs them', async () => {
    const { datasetId, appendAmounts, undoLatestLoad } = await setUpAmounts([1]);
    for (const amount of [2, 3]) await appendAmounts([amount]);
    await runJobs(datasetId);
    await collectGarbage(datasetId);
    await undoLatestLoad();
    await collectGarbage(datasetId);
    expect(await readAmounts(datasetId)).toEqual([1, 2]);
  });
});
