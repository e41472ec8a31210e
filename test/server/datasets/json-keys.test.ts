import { createDataset, SMALL_ORDERS } from '@test/support/content';
import { createTeam, serveHttpFunction, server } from '@test/support/server';
import { beforeEach, expect, test } from 'vitest';

/** Only the last row has the unknown key. */
const rows = [SMALL_ORDERS.rows[0], { region: 'West', note: 3 }];

let analyst;
let workspaceId;
let datasetId;

beforeEach(async () => {
  ({ analyst, workspaceId } = await createTeam());
  datasetId = await createDataset(analyst, workspaceId, { rows: [] });
});

async function postJson(parameters, jsonRows) {
  const { key } = await analyst.call('createLoaderKey', { datasetId, name: 'Nightly' });
  return fetch(`${await serveHttpFunction(server.load)}?datasetId=${datasetId}&${parameters}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(jsonRows),
  });
}

test.each(['createDataset', 'appendRows'])('%s names a key that is no field', async (name) => {
  const result = await analyst.call(name, { ...SMALL_ORDERS, workspaceId, datasetId, rows });
  expect(result.skippedColumns).toEqual(['note']);
});

test('a repeated batch names the key again', async () => {
  const appendBatch = () => analyst.call('appendRows', { datasetId, batchId: 'june', rows });
  await appendBatch();
  expect(await appendBatch()).toMatchObject({ duplicate: true, skippedColumns: ['note'] });
});

test('a field that no row has is stored as blanks', async () => {
  await analyst.call('appendRows', { datasetId, rows: [{ region: 'East' }, { region: 'West' }] });
  expect((await analyst.call('getEditableRows', { datasetId })).rows).toEqual([
    ['East', null, null],
    ['West', null, null],
  ]);
});

test.each([
  ['refused if the field has values', SMALL_ORDERS.rows, 400],
  ['loaded if the field is blank', [{ region: 'North' }], 200],
])('a JSON replacement that lacks a key is %s', async (_description, storedRows, expectedStatus) => {
  await analyst.call('appendRows', { datasetId, rows: storedRows });
  const response = await postJson('mode=replace', [{ region: 'East' }]);
  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['mode=replace-dates', 400],
  ['mode=upsert', 200],
])('a JSON load with %s keeps the values of an absent key', async (parameters, expectedStatus) => {
  await analyst.call('appendRows', { datasetId, rows: [{ region: 'North', amount: 5, day: '2026-06-01' }] });
  await analyst.call('setDatasetKey', { datasetId, fields: ['region'] });
  const response = await postJson(parameters, [{ region: 'North', day: '2026-06-01' }]);
  expect(response.status).toBe(expectedStatus);
  expect((await analyst.call('getEditableRows', { datasetId })).rows).toEqual([['North', 5, '2026-06-01']]);
});
