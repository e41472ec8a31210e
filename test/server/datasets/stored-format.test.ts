// The fixtures hold documents as each format wrote them. Customers' databases do too, so never regenerate them:
// a release that changes the format adds a fixture and keeps these tests passing.
import { loadFieldStatistics } from '@server/datasets/segments/read-runs';
import { getDatabase } from '@server/platform/firebase';
import { createTeam } from '@test/support/server';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';

import format1Documents from './fixtures/format-1.json';
import format2Documents from './fixtures/format-2.json';
import { readDataset, readPreviewRows, readRowDocuments, runJobs } from './support';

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

async function setUpStoredDataset(storedDocuments) {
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

describe.each([
  [1, format1Documents],
  [2, format2Documents],
])('a format %i dataset', (_formatVersion, storedDocuments) => {
  test('is read', async () => {
    const { callWithDataset } = await setUpStoredDataset(storedDocuments);
    expect((await callWithDataset('getEditableRows')).rows).toEqual([...FIRST_LOAD, ...SECOND_LOAD]);
  });

  test('has statistics for each run', async () => {
    const dataset = await readDataset((await setUpStoredDataset(storedDocuments)).datasetId);
    expect(await loadFieldStatistics(dataset, dataset.fields[1])).toMatchObject([
      { min: -3, max: 10.25, blankCount: 1, distinctCount: 2, decimalPlaces: 2 },
      { min: 7, max: 7, blankCount: 0, distinctCount: 1, decimalPlaces: 0 },
    ]);
  });

  test('recognises a repeat of its batch', async () => {
    const { callWithDataset } = await setUpStoredDataset(storedDocuments);
    expect((await callWithDataset('appendRows', { batchId: 'first', rows: FIRST_LOAD })).duplicate).toBe(
      true,
    );
  });

  test('undoes its latest load, also after a newer one and a job', async () => {
    const { datasetId, callWithDataset } = await setUpStoredDataset(storedDocuments);
    await callWithDataset('appendRows', { rows: [['East', 1, null]] });
    for (let count = 0; count < 2; count++) {
      await runJobs(datasetId);
      await callWithDataset('undoLoad', { loadId: (await readDataset(datasetId)).undoableLoadId });
    }
    await runJobs(datasetId);
    expect(await readPreviewRows(datasetId)).toEqual(FIRST_LOAD);
  });

  test('undoes its latest load after a rename and a change of type', async () => {
    const { datasetId, callWithDataset } = await setUpStoredDataset(storedDocuments);
    const { fields, undoableLoadId } = await readDataset(datasetId);
    await callWithDataset('saveField', { name: fields[1].name, newName: 'Code', type: 'text' });
    await runJobs(datasetId);
    await callWithDataset('undoLoad', { loadId: undoableLoadId });
    const { rows } = await callWithDataset('getEditableRows');
    expect(rows.map(([, code]) => code)).toEqual(['10.25', null, '-3']);
  });

  test('keeps the batch id of each row when a deletion moves it', async () => {
    const { datasetId, callWithDataset } = await setUpStoredDataset(storedDocuments);
    await callWithDataset('editRows', {
      corrections: [{ position: 0, original: FIRST_LOAD[0], cells: null }],
    });
    await runJobs(datasetId);
    expect((await readRowDocuments(datasetId)).map((row) => row.batchId)).toEqual([
      'first',
      'first',
      'second',
    ]);
  });
});
