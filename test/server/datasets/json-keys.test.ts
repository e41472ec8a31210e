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
  const { key } = await analyst.call('createLoaderKey', { datasetId, name: 'Nightly' });
  const response = await fetch(
    `${await serveHttpFunction(server.load)}?datasetId=${datasetId}&mode=replace`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
      body: '[{"region":"East"}]',
    },
  );
  expect(response.status).toBe(expectedStatus);
});
