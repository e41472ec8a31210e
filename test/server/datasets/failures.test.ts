import { loadTable } from '@server/datasets/load-table';
import { readRowState } from '@server/datasets/loads/row-state';
import { getDatasetRef } from '@server/datasets/stored-dataset';
import { getDatabase } from '@server/platform/firebase';
import { createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { Transaction } from 'firebase-admin/firestore';
import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  expireDocuments,
  interceptBatchCommit,
  interceptSegmentWrite,
  readAmounts,
  readDataset,
  runJobs,
  runScheduledPurge,
  setUpAmounts,
  setUpDataset,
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
  const runs = await getDatasetRef(datasetId).collection('runs').get();
  return new Set([
    ...segments.docs.map((segment) => segment.get('runId')),
    ...runs.docs.map((run) => run.id),
  ]);
}

async function setUpOrders() {
  const { analyst, workspaceId } = await createTeam();
  const datasetId = await createDataset(analyst, workspaceId);
  const appendOrders = () =>
    analyst.call('appendRows', { datasetId, batchId: 'june', rows: SMALL_ORDERS.rows });
  return { analyst, datasetId, appendOrders };
}

const STORED_ROW = ['A-1', 10, '2026-06-01'];
const CHANGED_ROW = ['A-1', 11, '2026-06-01'];
const NEW_ROW = ['A-2', 5, '2026-06-02'];
const loadInMode =
  (mode) =>
  ({ load }) =>
    load([CHANGED_ROW, NEW_ROW], { mode, batchId: 'june' });
const CHANGES = [
  ['an append', ({ load }) => load([NEW_ROW], { batchId: 'june' }), [STORED_ROW, NEW_ROW]],
  ['an update by key', loadInMode('upsert'), [CHANGED_ROW, NEW_ROW]],
  ['a replacement of dates', loadInMode('replace-dates'), [CHANGED_ROW, NEW_ROW]],
  [
    'an edit',
    ({ call }) =>
      call('editRows', {
        corrections: [{ position: 0, original: STORED_ROW, cells: CHANGED_ROW }],
        batchId: 'june',
      }),
    [CHANGED_ROW],
  ],
];

describe.each([
  ['recording the staged run', () => interceptBatchCommit('unreferencedRuns', throwFailure)],
  ['writing the first segment', () => interceptSegmentWrite(throwFailure)],
  ['writing the last segment', () => interceptSegmentWrite(throwFailure, { skipCount: 3 })],
  ['writing the run’s statistics', () => interceptBatchCommit('runs', throwFailure)],
  ['committing', () => vi.spyOn(Transaction.prototype, 'create').mockImplementationOnce(throwFailure)],
])('after a failure while %s', (_step, injectFailure) => {
  async function setUpFailedChange(sendChange) {
    const fixture = await setUpDataset([STORED_ROW], { key: ['Order ID'] });
    const original = await readRowState(fixture.datasetId);
    injectFailure();
    await expect(sendChange(fixture)).rejects.toThrow('Injected failure');
    return { ...fixture, original };
  }

  test.each(CHANGES)(
    '%s has changed nothing and can be sent again',
    async (_label, sendChange, expectedRows) => {
      const fixture = await setUpFailedChange(sendChange);
      expect(await readRowState(fixture.datasetId)).toEqual(fixture.original);
      await sendChange(fixture);
      expect(await fixture.readRows()).toEqual(expectedRows);
    },
  );

  test('no staged run outlasts the grace period', async () => {
    const { datasetId, original } = await setUpFailedChange(loadInMode('upsert'));
    await collectGarbage(datasetId);
    expect(await readStoredRunIds(datasetId)).toEqual(new Set([original.dataset.manifest.runs[0].id]));
  });
});

test.each([
  ['an undo', ({ undoLatestLoad }) => undoLatestLoad()],
  ['setting a key', ({ call }) => call('setDatasetKey', { fields: ['Order ID'] })],
  ['adding a field', ({ call }) => call('saveField', { name: 'Rep' })],
  ['a rename', ({ call }) => call('saveField', { name: 'Amount', newName: 'Net' })],
  ['a change of type', ({ call }) => call('saveField', { name: 'Amount', type: 'text' })],
  ['deleting a field', ({ call }) => call('deleteField', { name: 'Amount' })],
])('%s that fails at its commit changes nothing', async (_label, sendChange) => {
  const fixture = await setUpDataset([STORED_ROW]);
  const original = await readRowState(fixture.datasetId);
  vi.spyOn(Transaction.prototype, 'set').mockImplementationOnce(throwFailure);
  await expect(sendChange(fixture)).rejects.toThrow('Injected failure');
  expect(await readRowState(fixture.datasetId)).toEqual(original);
});

test('a rewrite that fails after a change of type loses nothing, and is completed by the next job', async () => {
  const { call, datasetId, readRows } = await setUpDataset([STORED_ROW]);
  await call('saveField', { name: 'Amount', type: 'text' });
  interceptSegmentWrite(throwFailure, { skipCount: 1 });
  await expect(runJobs(datasetId)).rejects.toThrow('Injected failure');
  expect(await readRows()).toEqual([['A-1', '10', '2026-06-01']]);
  await runJobs(datasetId);
  await collectGarbage(datasetId);
  expect(await readRows()).toEqual([['A-1', '10', '2026-06-01']]);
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

  test('keeps exactly the runs of the current rows and of the undo steps', async () => {
    const { datasetId, appendAmounts, replaceAmounts } = await setUpAmounts([1]);
    await replaceAmounts([2]);
    for (const amount of [3, 4, 5, 6, 7, 8, 9]) {
      await appendAmounts([amount]);
      await runJobs(datasetId);
    }
    await collectGarbage(datasetId);
    const { dataset, undoSteps } = await readRowState(datasetId);
    const expectedRunIds = new Set(
      [dataset, ...undoSteps].flatMap(({ manifest }) => manifest.runs.map((run) => run.id)),
    );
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
