import { MAX_ROWS_PER_DATASET } from '@core/common/limits';
import { getVersionRef } from '@server/datasets/dataset-access';
import { getLoadCollection } from '@server/datasets/stored-dataset';
import { SMALL_ORDERS } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import {
  AMOUNT_FIELDS,
  expectRefusal,
  interceptSegmentWrite,
  readAmounts,
  readDataset,
  setUpAmounts,
} from './support';

describe('createDataset', () => {
  test('stores the first rows with the dataset', async () => {
    const { analyst, workspaceId } = await createTeam();
    const { datasetId, rowCount } = await analyst.call('createDataset', { ...SMALL_ORDERS, workspaceId });
    expect(rowCount).toBe(3);
    expect((await analyst.call('getEditableRows', { datasetId })).rows).toEqual([
      ['North', 10, '2026-06-01'],
      ['North', 5, '2026-06-02'],
      ['South', 7, '2026-06-03'],
    ]);
  });

  test.each([[SMALL_ORDERS.rows], [[]]])('returns the same dataset when repeated (%#)', async (rows) => {
    const { analyst, workspaceId } = await createTeam();
    const input = { ...SMALL_ORDERS, rows, workspaceId, batchId: 'save-1' };
    const { datasetId } = await analyst.call('createDataset', input);
    expect(await analyst.call('createDataset', input)).toMatchObject({
      datasetId,
      rowCount: rows.length,
      duplicate: true,
    });
  });

  test.each([
    ['101 fields', range(101).map((index) => `field ${index}`), /at most 100 fields/],
    ['names that differ only in case', ['Region', 'region'], /unique/],
    ['a name of 41 characters', ['x'.repeat(41)], /40/],
  ])('refuses %s', async (_label, names, expectedMessage) => {
    const { analyst, workspaceId } = await createTeam();
    const fields = names.map((name) => ({ name, type: 'text' }));
    await expect(analyst.call('createDataset', { workspaceId, name: 'Orders', fields })).rejects.toThrow(
      expectedMessage,
    );
  });

  test('refuses an array row whose length differs from the field count', async () => {
    const { analyst, workspaceId } = await createTeam();
    const input = { workspaceId, name: 'Orders', fields: AMOUNT_FIELDS, rows: [[1, 2]] };
    await expectRefusal(analyst.call('createDataset', input), 'invalidInput');
  });
});

describe('appendRows', () => {
  test('adds rows at the end and returns the new total', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts([1, 2]);
    expect(await appendAmounts([3])).toMatchObject({ rowCount: 3, loadedRowCount: 1, duplicate: false });
    expect(await readAmounts(datasetId)).toEqual([1, 2, 3]);
  });

  test('raises the version document that dashboards listen to', async () => {
    const { datasetId, workspaceId, appendAmounts } = await setUpAmounts([1]);
    await appendAmounts([2]);
    expect((await getVersionRef(datasetId).get()).data()).toMatchObject({ workspaceId, version: 2 });
  });

  test('changes nothing when there are no rows', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts([1]);
    const expected = await readDataset(datasetId);
    await appendAmounts([]);
    expect(await readDataset(datasetId)).toEqual(expected);
  });
});

describe('repeated loads', () => {
  test('the same batch id and rows add nothing, even after other loads', async () => {
    const { appendAmounts } = await setUpAmounts();
    await appendAmounts([1], 'monday');
    await appendAmounts([2], 'tuesday');
    expect(await appendAmounts([1], 'monday')).toMatchObject({ rowCount: 2, duplicate: true });
  });

  test('the same batch id with other rows is refused', async () => {
    const { appendAmounts } = await setUpAmounts();
    await appendAmounts([1], 'exports/monday');
    await expectRefusal(appendAmounts([2], 'exports/monday'), 'batchIdReused');
  });

  test('the same rows under a new batch id are added', async () => {
    const { appendAmounts } = await setUpAmounts();
    await appendAmounts([1], 'monday');
    expect(await appendAmounts([1], 'tuesday')).toMatchObject({ rowCount: 2, duplicate: false });
  });

  test('without a batch id, only the rows of the latest load are a repeat', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts();
    for (const amount of [1, 1, 2, 1]) await appendAmounts([amount]);
    expect(await readAmounts(datasetId)).toEqual([1, 2, 1]);
  });
});

describe('concurrent loads', () => {
  test('each commits whole', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts();
    const results = await Promise.all(range(25).map((amount) => appendAmounts([amount, amount])));
    const amounts = await readAmounts(datasetId);
    expect(results.map(({ rowCount }) => amounts.slice(rowCount - 2, rowCount))).toEqual(
      range(25).map((amount) => [amount, amount]),
    );
  });

  test('a batch sent twice at once is stored once', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts();
    await Promise.all([appendAmounts([1], 'monday'), appendAmounts([1], 'monday')]);
    expect(await readAmounts(datasetId)).toEqual([1]);
  });

  test('a dataset created twice at once with one batch id is stored once', async () => {
    const { analyst, workspaceId } = await setUpAmounts();
    const input = { workspaceId, name: 'Orders', fields: AMOUNT_FIELDS, rows: [[1]], batchId: 'monday' };
    const [{ datasetId }] = await Promise.all(range(2).map(() => analyst.call('createDataset', input)));
    expect(await readAmounts(datasetId)).toEqual([1]);
  });

  test('only one of two loads gets the last rows under the limit', async () => {
    const { datasetId, appendAmounts } = await setUpAmounts(Array(MAX_ROWS_PER_DATASET - 2).fill(0));
    const outcomes = await Promise.allSettled([appendAmounts([1, 1]), appendAmounts([2, 2])]);
    expect(outcomes.flatMap((outcome) => outcome.reason?.message ?? [])).toEqual([
      'A dataset holds at most 200,000 rows. This load would bring it to 200,002.',
    ]);
    expect((await readDataset(datasetId)).rowCount).toBe(MAX_ROWS_PER_DATASET);
  });
});

describe('changes between staging and commit', () => {
  test('a caller who lost the role is refused', async () => {
    const { admin, analyst, workspaceId, appendAmounts } = await setUpAmounts();
    interceptSegmentWrite(() =>
      admin.call('setMemberRole', { workspaceId, userId: analyst.userId, role: 'viewer' }),
    );
    await expectRefusal(appendAmounts([1]), 'roleNotAllowed');
  });

  test('rows read in a time zone that the workspace has left are refused', async () => {
    const { admin, workspaceId, appendAmounts } = await setUpAmounts();
    interceptSegmentWrite(() => admin.call('updateWorkspace', { workspaceId, timeZone: 'Asia/Tokyo' }));
    await expectRefusal(appendAmounts([1]), 'timeZoneChanged');
  });

  test('a dataset that was archived takes no rows', async () => {
    const { admin, datasetId, appendAmounts } = await setUpAmounts();
    interceptSegmentWrite(() => admin.call('archiveDataset', { datasetId }));
    await expectRefusal(appendAmounts([1]), 'datasetNotFound');
  });
});

describe('undoLoad', () => {
  test.each(['appendAmounts', 'replaceAmounts'])('restores the rows from before %s', async (loadName) => {
    const fixture = await setUpAmounts([1, 2]);
    await fixture[loadName]([9]);
    expect(await fixture.undoLatestLoad()).toEqual({ rowCount: 2 });
    expect(await readAmounts(fixture.datasetId)).toEqual([1, 2]);
  });

  test('reaches back five loads and no further', async () => {
    const { datasetId, appendAmounts, undoLatestLoad } = await setUpAmounts([0]);
    for (const amount of range(1, 7)) await appendAmounts([amount]);
    for (let count = 0; count < 5; count++) await undoLatestLoad();
    expect(await readAmounts(datasetId)).toEqual([0, 1]);
    expect((await readDataset(datasetId)).undoableLoadId).toBeNull();
  });

  test('undoes an earlier load together with the later ones that the caller has seen', async () => {
    const { analyst, datasetId, appendAmounts, replaceAmounts } = await setUpAmounts([1]);
    await replaceAmounts([2]);
    const loadId = (await readDataset(datasetId)).undoableLoadId;
    await appendAmounts([3]);
    await analyst.call('undoLoad', {
      datasetId,
      loadId,
      latestLoadId: (await readDataset(datasetId)).undoableLoadId,
    });
    expect(await readAmounts(datasetId)).toEqual([1]);
  });

  test('frees the batch id', async () => {
    const { appendAmounts, undoLatestLoad } = await setUpAmounts();
    await appendAmounts([1], 'monday');
    await undoLatestLoad();
    expect(await appendAmounts([2, 3], 'monday')).toMatchObject({ rowCount: 2, duplicate: false });
  });

  test('keeps the load in the history, marked as undone', async () => {
    const { datasetId, appendAmounts, undoLatestLoad } = await setUpAmounts([1]);
    await appendAmounts([2, 3]);
    await undoLatestLoad();
    const loads = await getLoadCollection(datasetId).orderBy('version').get();
    expect(loads.docs.map((load) => load.data())).toMatchObject([
      { loadedRowCount: 1, undoneAt: null },
      { loadedRowCount: 2, undoneAt: expect.anything() },
    ]);
  });

  test('refuses a load that is no longer the latest', async () => {
    const { analyst, datasetId, appendAmounts } = await setUpAmounts([1]);
    const loadId = (await readDataset(datasetId)).undoableLoadId;
    await appendAmounts([2]);
    await expectRefusal(analyst.call('undoLoad', { datasetId, loadId }), 'loadNotUndoable');
  });

  test('a repeated call undoes nothing more', async () => {
    const { analyst, datasetId, appendAmounts, undoLatestLoad } = await setUpAmounts([1]);
    const loadId = (await readDataset(datasetId)).undoableLoadId;
    await undoLatestLoad();
    await appendAmounts([2]);
    await analyst.call('undoLoad', { datasetId, loadId });
    expect(await readAmounts(datasetId)).toEqual([2]);
  });
});
