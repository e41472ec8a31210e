import { getProgressRef } from '@server/datasets/jobs/job-documents';
import { getDatasetRef } from '@server/datasets/stored-dataset';
import { createDataset, SMALL_ORDERS } from '@test/support/content';
import { createUser } from '@test/support/http';
import { expect, test } from 'vitest';

test('each load fires the trigger that writes row documents and merges runs', async () => {
  const admin = await createUser();
  const { workspaceId } = await admin.call('createWorkspace', { name: 'Sales Ops' });
  const datasetId = await createDataset(admin, workspaceId, { rows: [] });
  const readSyncedRowCount = async () => (await getProgressRef(datasetId).get()).get('syncedRowCount');

  for (const batchId of ['monday', 'tuesday', 'wednesday']) {
    const { rowCount } = await admin.call('appendRows', { datasetId, batchId, rows: SMALL_ORDERS.rows });
    await expect.poll(readSyncedRowCount, { timeout: 60_000, interval: 250 }).toBe(rowCount);
  }

  expect((await getDatasetRef(datasetId).get()).get('manifest.runs')).toHaveLength(1);
  expect((await getDatasetRef(datasetId).collection('rows').get()).size).toBe(9);
});
