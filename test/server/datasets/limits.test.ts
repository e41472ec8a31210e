import { MAX_DATASETS_PER_WORKSPACE } from '@core/common/limits';
import { CELL_BYTES } from '@server/datasets/segments/manifest';
import { getDatasetRef } from '@server/datasets/stored-dataset';
import { getCapacity } from '@server/memory/capacity';
import { getDatabase } from '@server/platform/firebase';
import { createDataset } from '@test/support/content';
import { range } from 'd3-array';
import { Query } from 'firebase-admin/firestore';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { AMOUNT_FIELDS, countDocuments, expectRefusal, readDataset, setUpAmounts } from './support';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test('MAX_DATASET_ROWS admits more than 200,000 rows, and the app can ask for it', async () => {
  vi.stubEnv('MAX_DATASET_ROWS', '200001');
  const { analyst, workspaceId, appendAmounts } = await setUpAmounts(Array(200_001).fill(1));
  await expectRefusal(appendAmounts([2]), 'datasetFull');
  expect((await analyst.call('getDatasetLimits', { workspaceId })).maxRowCount).toBe(200_001);
});

test('a dataset above a lowered limit can still lose a row', async () => {
  const { analyst, datasetId } = await setUpAmounts([1, 2, 3]);
  vi.stubEnv('MAX_DATASET_ROWS', '1');
  const corrections = [{ position: 0, original: [1], cells: null }];
  expect((await analyst.call('editRows', { datasetId, corrections })).rowCount).toBe(2);
});

test('a dataset’s size counts 8 bytes a cell and every occurrence of a text', async () => {
  const { analyst, workspaceId } = await setUpAmounts();
  const datasetId = await createDataset(analyst, workspaceId, {
    fields: [{ name: 'region', type: 'text' }],
    rows: [['Süd'], ['Süd']],
  });
  expect((await readDataset(datasetId)).byteCount).toBe(24);
});

test('a load past the dataset’s byte limit is refused before anything is written', async () => {
  const { datasetId, appendAmounts } = await setUpAmounts([1]);
  const [run] = (await readDataset(datasetId)).manifest.runs;
  await getDatasetRef(datasetId).update({
    'manifest.runs': [{ ...run, byteCount: getCapacity().maxDatasetBytes }],
  });
  await expectRefusal(appendAmounts([2]), 'datasetTooLarge');
  expect(await countDocuments(getDatasetRef(datasetId).collection('runs'))).toBe(1);
});

test('a full workspace takes rows again once a dataset is deleted for good', async () => {
  const { analyst, workspaceId, appendAmounts } = await setUpAmounts([1]);
  const datasetId = await createDataset(analyst, workspaceId);
  await getDatasetRef(datasetId).update({ byteCount: getCapacity().maxWorkspaceBytes });
  await analyst.call('archiveDataset', { datasetId });
  await expectRefusal(appendAmounts([2]), 'workspaceFull');
  await analyst.call('deleteArchivedDataset', { datasetId });
  expect((await appendAmounts([2])).rowCount).toBe(2);
});

test('concurrent loads cannot exceed the workspace’s size together', async () => {
  const { analyst, workspaceId, datasetId } = await setUpAmounts();
  await getDatasetRef(datasetId).update({ byteCount: getCapacity().maxWorkspaceBytes - CELL_BYTES });
  const outcomes = await Promise.allSettled(
    range(3).map(() => createDataset(analyst, workspaceId, { fields: AMOUNT_FIELDS, rows: [[1]] })),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a workspace has at most 500 datasets', async () => {
  const { analyst, workspaceId } = await setUpAmounts();
  const batch = getDatabase().batch();
  for (const index of range(MAX_DATASETS_PER_WORKSPACE - 1))
    batch.set(getDatasetRef(`${workspaceId}-${index}`), { workspaceId });
  await batch.commit();
  await expectRefusal(createDataset(analyst, workspaceId), 'tooManyDatasets');
});

describe('the 10 GB of uploads in a workspace', () => {
  /** Starts uploads of one segment each, in a workspace that has room for `freeSegmentCount` more. */
  async function setUpUploads(uploadCount, freeSegmentCount) {
    const { analyst, workspaceId } = await setUpAmounts();
    const file = { workspaceId, fileName: 'a.csv', contentType: 'text/csv', byteCount: 1 };
    const uploads = await Promise.all(range(uploadCount).map(() => analyst.call('startUpload', file)));
    vi.spyOn(Query.prototype, 'count').mockImplementation(function () {
      const get = async () => {
        const count = 10_000 - freeSegmentCount + (await countDocuments(this));
        return { data: () => ({ count }) };
      };
      return { get };
    });
    return uploads.map(
      ({ uploadId }) =>
        () =>
          analyst.call('uploadPart', { uploadId, partIndex: 0, base64: btoa('a') }),
    );
  }

  test('admit parts up to the limit, and no further one', async () => {
    const [sendFirst, sendSecond] = await setUpUploads(2, 1);
    await sendFirst();
    await expectRefusal(sendSecond(), 'tooManyUploads');
  });

  test('are not passed by parts that arrive at once', async () => {
    const outcomes = await Promise.allSettled((await setUpUploads(4, 2)).map((sendPart) => sendPart()));
    expect(outcomes.filter(({ status }) => status === 'fulfilled').length).toBeLessThanOrEqual(2);
  });
});
