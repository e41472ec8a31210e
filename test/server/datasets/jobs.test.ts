import { MAX_CELL_LENGTH } from '@core/common/limits';
import { MAX_LISTED_LOADS } from '@core/datasets/loads';
import { getJobCollection, getProgressRef } from '@server/datasets/jobs/job-documents';
import { selectRunsToMerge } from '@server/datasets/jobs/merge-runs';
import { MAX_JOB_ATTEMPTS } from '@server/datasets/jobs/run-job';
import { getDatasetRef, getLoadCollection } from '@server/datasets/stored-dataset';
import { deleteDocuments } from '@server/platform/delete-documents';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';

import {
  countDocuments,
  expireDocuments,
  fireJobTrigger,
  interceptBatchCommit,
  interceptSegmentWrite,
  listJobIds,
  readAmounts,
  readDataset,
  readPreviewRows,
  readRowDocuments,
  runJobs,
  runScheduledPurge,
  setUpAmounts,
} from './support';

async function readDocumentAmounts(datasetId) {
  return (await readRowDocuments(datasetId)).map((row) => row.values.amount);
}

/** Leaves the dataset with one job, from a window that has ended. Returns its id. */
async function moveJobToPastWindow(datasetId) {
  for (const jobId of await listJobIds(datasetId)) await getJobCollection().doc(jobId).delete();
  return (await getJobCollection().add({ datasetId, expiresAt: Timestamp.fromMillis(0) })).id;
}

describe('row documents', () => {
  test('carry their position and the batch id of their load', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts();
    await appendAmounts([1, 2], 'monday');
    await appendAmounts([3], 'tuesday');
    await appendAmounts([4], 'wednesday');
    await runJobs(datasetId);
    expect(await readRowDocuments(datasetId)).toEqual([
      { datasetId, batchId: 'monday', position: 0, values: { amount: 1 } },
      { datasetId, batchId: 'monday', position: 1, values: { amount: 2 } },
      { datasetId, batchId: 'tuesday', position: 2, values: { amount: 3 } },
      { datasetId, batchId: 'wednesday', position: 3, values: { amount: 4 } },
    ]);
  });

  test('hold any field name and the first and last date', async () => {
    const { analyst, workspaceId } = await createTeam();
    const fields = ['__proto__', 'constructor', 'a.b/c', '__name__'].map((name) => ({ name, type: 'date' }));
    const rows = [['0001-01-01', '9999-12-31', null, '1969-12-31']];
    const datasetId = await createDataset(analyst, workspaceId, { fields, rows });
    await runJobs(datasetId);
    expect(await readPreviewRows(datasetId)).toEqual(rows);
  });

  test('are split into requests by bytes when rows are wide', async () => {
    const { analyst, workspaceId } = await createTeam();
    const fields = range(20).map((index) => ({ name: `note ${index}`, type: 'text' }));
    const rows = range(100).map(() => fields.map(() => '語'.repeat(MAX_CELL_LENGTH)));
    const datasetId = await createDataset(analyst, workspaceId, { fields, rows });
    await runJobs(datasetId);
    expect(await readPreviewRows(datasetId)).toHaveLength(100);
  });

  test('of replaced rows leave the preview with the commit, before the job runs', async () => {
    const { datasetId, replaceAmounts } = await setUpAmounts([1, 2, 3]);
    await runJobs(datasetId);
    await replaceAmounts([9]);
    expect(await readPreviewRows(datasetId)).toEqual([]);
  });

  test('of an undone append leave the preview at once, and earlier ones stay', async () => {
    const { datasetId, appendAmounts, undoLatestLoad } = await setUpAmounts([1]);
    await appendAmounts([2]);
    await runJobs(datasetId);
    await undoLatestLoad();
    expect(await readPreviewRows(datasetId)).toEqual([[1]]);
  });

  test.each([
    ['an identical replacement', range(600), 0],
    ['a replacement that differs in its last row', [...range(599), -1], 100],
  ])('are rewritten only in the blocks that %s changes', async (_label, amounts, expectedCount) => {
    const { datasetId, appendAmounts, replaceAmounts } = await setUpAmounts(range(300));
    await appendAmounts(range(300, 600));
    await runJobs(datasetId);
    const { readTime } = await getDatasetRef(datasetId).get();
    await replaceAmounts(amounts);
    await runJobs(datasetId);
    const { docs } = await getDatasetRef(datasetId).collection('rows').get();
    expect(docs.filter(({ updateTime }) => updateTime > readTime)).toHaveLength(expectedCount);
    expect((await readPreviewRows(datasetId)).flat()).toEqual(amounts);
  });

  test('that an undo deleted return with the same load', async () => {
    const { datasetId, appendAmounts, undoLatestLoad } = await setUpAmounts([1]);
    for (const change of [() => appendAmounts([2]), undoLatestLoad, () => appendAmounts([2])]) {
      await change();
      await runJobs(datasetId);
    }
    expect(await readDocumentAmounts(datasetId)).toEqual([1, 2]);
  });

  test('beyond the end of a replacement are deleted', async () => {
    const { datasetId, replaceAmounts } = await setUpAmounts([1, 2, 3]);
    await runJobs(datasetId);
    await replaceAmounts([9]);
    await runJobs(datasetId);
    expect(await readDocumentAmounts(datasetId)).toEqual([9]);
  });
});

describe('the trigger', () => {
  test('discards writes that a replacement overtook', async () => {
    const { datasetId, replaceAmounts } = await setUpAmounts([1, 2]);
    interceptBatchCommit('rows', () => replaceAmounts([8, 9]));
    await runJobs(datasetId);
    expect(await readDocumentAmounts(datasetId)).toEqual([8, 9]);
  });

  test('does not finish without a load that committed during its last step', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts([1]);
    interceptBatchCommit('datasetJobs', () => appendAmounts([2]));
    await runJobs(datasetId);
    expect(await readDocumentAmounts(datasetId)).toEqual([1, 2]);
  });

  test('completes the rows when it is retried after a failure', async () => {
    const { datasetId } = await setUpAmounts(range(600));
    interceptBatchCommit('rows', () => Promise.reject(new Error('Injected failure')), 1);
    await expect(runJobs(datasetId)).rejects.toThrow('Injected failure');
    await runJobs(datasetId);
    expect(await readDocumentAmounts(datasetId)).toEqual(range(600));
  });

  test('gives the same rows when it is delivered three times at once', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts([1]);
    for (const amount of [2, 3, 4]) await appendAmounts([amount]);
    await Promise.all(range(3).map(() => runJobs(datasetId)));
    expect(await readAmounts(datasetId)).toEqual([1, 2, 3, 4]);
    expect(await readDocumentAmounts(datasetId)).toEqual([1, 2, 3, 4]);
  });

  test('does not restore old rows when an earlier job is delivered after a later one', async () => {
    const { datasetId, replaceAmounts } = await setUpAmounts([1, 2]);
    const earlierJobId = await moveJobToPastWindow(datasetId);
    await replaceAmounts([9]);
    const laterJobIds = (await listJobIds(datasetId)).filter((jobId) => jobId !== earlierJobId);
    for (const jobId of [...laterJobIds, earlierJobId]) await fireJobTrigger(jobId);
    await runJobs(datasetId);
    expect(await readDocumentAmounts(datasetId)).toEqual([9]);
  });

  test.each([
    ['its own next invocation', fireJobTrigger],
    ['the scheduled function', runScheduledPurge],
  ])('is given a new job by %s once its window has ended', async (_label, renew) => {
    const { datasetId } = await setUpAmounts([1]);
    const expiredJobId = await moveJobToPastWindow(datasetId);
    await renew(expiredJobId);
    expect(await listJobIds(datasetId)).toEqual([expect.not.stringContaining(expiredJobId)]);
  });
});

describe('a job that always fails', () => {
  async function setUpAbandonedJob(afterFailure = () => {}) {
    const fixture = await setUpAmounts([1]);
    const { datasetId } = fixture;
    await deleteDocuments(getDatasetRef(datasetId).collection('segments'));
    for (let attempt = 0; attempt <= MAX_JOB_ATTEMPTS; attempt++)
      await runJobs(datasetId).catch(() => afterFailure(datasetId));
    return fixture;
  }

  test.each([
    ['within its window', undefined],
    [
      'across renewals',
      (datasetId) => expireDocuments(getJobCollection().where('datasetId', '==', datasetId)),
    ],
  ])('is abandoned %s, and the preview says so', async (_label, afterFailure) => {
    const { datasetId } = await setUpAbandonedJob(afterFailure);
    expect(await listJobIds(datasetId)).toEqual([]);
    expect((await getProgressRef(datasetId).get()).get('hasFailed')).toBe(true);
  });

  test('does not stop the job of the next load', async () => {
    const { datasetId, replaceAmounts } = await setUpAbandonedJob();
    await replaceAmounts([2]);
    await runJobs(datasetId);
    expect((await getProgressRef(datasetId).get()).data()).toMatchObject({
      syncedRowCount: 1,
      hasFailed: false,
    });
  });
});

test('a job prunes old loads and their batch records down to those that the app lists', async () => {
  const { datasetId, appendAmounts } = await setUpAmounts([0]);
  for (const amount of range(1, MAX_LISTED_LOADS + 3)) await appendAmounts([amount]);
  const loads = await getLoadCollection(datasetId).get();
  await Promise.all(loads.docs.map(({ ref }) => ref.update({ createdAt: Timestamp.fromMillis(0) })));
  await runJobs(datasetId);
  const counts = ['loads', 'batches'].map((name) =>
    countDocuments(getDatasetRef(datasetId).collection(name)),
  );
  expect(await Promise.all(counts)).toEqual([MAX_LISTED_LOADS, MAX_LISTED_LOADS]);
});

describe('merging', () => {
  test.each([
    { rowCounts: [3200, 5], expected: [] },
    { rowCounts: [3200, 40, 30, 29], expected: [40, 30, 29] },
    { rowCounts: [3200, 50, 50], expected: [3200, 50, 50] },
    { rowCounts: [65_000, 3000, 3000], expected: [] },
    { rowCounts: [65_000, 9, 9, 9, 65_535], expected: [9, 9, 9] },
  ])('of runs with $rowCounts rows rewrites $expected', ({ rowCounts, expected }) => {
    const selectedRuns = selectRunsToMerge(
      rowCounts.map((rowCount) => ({ rowCount, byteCount: 8 * rowCount })),
    );
    expect(selectedRuns.map((run) => run.rowCount)).toEqual(expected);
  });

  async function setUpThreeRuns() {
    const fixture = await setUpAmounts([1]);
    for (const amount of [2, 3]) await fixture.appendAmounts([amount]);
    return fixture;
  }

  test('leaves one run and the same version', async () => {
    const { datasetId } = await setUpThreeRuns();
    await runJobs(datasetId);
    expect(await readDataset(datasetId)).toMatchObject({ version: 3, manifest: { runs: [{ rowCount: 3 }] } });
  });

  test('leaves the latest load undoable', async () => {
    const { datasetId, undoLatestLoad } = await setUpThreeRuns();
    await runJobs(datasetId);
    await undoLatestLoad();
    expect(await readAmounts(datasetId)).toEqual([1, 2]);
  });

  test.each([
    ['appendAmounts', [1, 2, 3, 9]],
    ['replaceAmounts', [9]],
    ['undoLatestLoad', [1, 2]],
  ])('keeps the effect of a concurrent %s', async (changeName, expected) => {
    const fixture = await setUpThreeRuns();
    interceptSegmentWrite(() => fixture[changeName]([9]));
    await runJobs(fixture.datasetId);
    expect(await readAmounts(fixture.datasetId)).toEqual(expected);
  });
});
