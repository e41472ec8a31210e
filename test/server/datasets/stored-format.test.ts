// The fixture holds documents as format 1 wrote them. Customers' databases do too, so never regenerate it:
// a release that changes the format adds a fixture and keeps these tests passing.
import { getDatabase } from '@server/platform/firebase';
import { createTeam } from '@test/support/server';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import storedDocuments from './fixtures/format-1.json';
import { readDataset, readPreviewRows, runJobs } from './support';

const FIRST_LOAD = [
  ['North', 10.25, '2026-06-01'],
  ['Süd 🌾', null, '1969-12-31'],
  [null, -3, null],
];
const SECOND_LOAD = [['North', 7, '9999-12-31']];

function reviveValue(_key, value) {
  if (value?.base64) return Buffer.from(value.base64, 'base64');
  return value?.epochMs ? Timestamp.fromMillis(value.epochMs) : value;
}

async function setUpStoredDataset() {
  const { analyst, workspaceId } = await createTeam();
  const datasetRef = getDatabase().collection('datasets').doc();
  for (const [relativePath, data] of Object.entries(storedDocuments)) {
    await getDatabase()
      .doc(datasetRef.path + relativePath)
      .set(JSON.parse(JSON.stringify(data), reviveValue));
  }
  await datasetRef.update({ workspaceId, ownerId: analyst.userId });
  const datasetId = datasetRef.id;
  return { datasetId, callWithDataset: (name, input = {}) => analyst.call(name, { datasetId, ...input }) };
}

test('a format 1 dataset is read', async () => {
  const { callWithDataset } = await setUpStoredDataset();
  expect((await callWithDataset('getEditableRows')).rows).toEqual([...FIRST_LOAD, ...SECOND_LOAD]);
});

test('a format 1 dataset recognises a repeat of its batch', async () => {
  const { callWithDataset } = await setUpStoredDataset();
  expect((await callWithDataset('appendRows', { batchId: 'first', rows: FIRST_LOAD })).duplicate).toBe(true);
});

test('a format 1 dataset undoes its latest load', async () => {
  const { datasetId, callWithDataset } = await setUpStoredDataset();
  await callWithDataset('undoLoad', { loadId: (await readDataset(datasetId)).undoableLoadId });
  await runJobs(datasetId);
  expect(await readPreviewRows(datasetId)).toEqual(FIRST_LOAD);
});
