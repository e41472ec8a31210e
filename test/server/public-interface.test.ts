// Outside programs rely on these names, defaults and shapes, so each call sends only its required properties.
import { createUser, serveHttpFunction, server } from '@test/support/server';
import { beforeEach, expect, test } from 'vitest';

const FIELDS = [
  { name: 'region', type: 'text' },
  { name: 'amount', type: 'number' },
  { name: 'day', type: 'date' },
];
const ROWS = [
  { region: 'North', amount: 10, day: '2026-04-30T23:30:00Z' },
  { region: null, amount: 5, day: '2026-05-01' },
];

let admin;
let datasetId;
let kpi;

beforeEach(async () => {
  admin = await createUser('admin');
  const { workspaceId } = await admin.call('createWorkspace', { name: 'Sales Ops' });
  ({ datasetId } = await admin.call('createDataset', { workspaceId, name: 'Orders', fields: FIELDS }));
  await admin.call('appendRows', { datasetId, batchId: 'first', rows: ROWS });
  kpi = { type: 'kpi', datasetId, dimension: null, measure: 'amount', aggregation: 'sum' };
});

async function postCsv(body) {
  const { key } = await admin.call('createLoaderKey', { datasetId });
  const url = `${await serveHttpFunction(server.load)}?datasetId=${datasetId}&batchId=&mode=append`;
  const headers = { Authorization: `Bearer ${key}`, 'Content-Type': 'text/csv' };
  const response = await fetch(url, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

test('load answers with the new total', async () => {
  expect(await postCsv('region,amount,day\nSouth,7,2026-05-02')).toMatchObject({
    status: 200,
    body: { rowCount: 3 },
  });
});

test('load refuses a bad file with a message that names the cell', async () => {
  expect(await postCsv('region,amount,day\nSouth,many,2026-05-02')).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('Row 2, column “amount”') } },
  });
});

test('periods are in UTC by default and labelled by their first day', async () => {
  const widget = { ...kpi, type: 'line', dimension: 'day' };
  expect((await admin.call('aggregate', { widget, grain: 'month' })).groups).toMatchObject([
    { label: '2026-04-01', value: 10 },
    { label: '2026-05-01', value: 5 },
  ]);
});

test('a filter needs only field, op and values', async () => {
  const filters = ['REGION', 'channel'].map((field) => ({ field, op: 'in', values: [null] }));
  expect(await admin.call('aggregate', { widget: kpi, filters })).toMatchObject({
    groups: [{ value: 5 }],
    notApplied: ['channel'],
  });
});

test('a batch answers each request with a result or an error', async () => {
  const requests = [{ widget: { ...kpi, measure: null, aggregation: 'count' } }, { widgetId: 'missing' }];
  expect(await admin.call('aggregate', { requests })).toMatchObject({
    results: [{ groups: [{ value: 2 }] }, { error: { code: 'not-found' } }],
  });
});

test('a table has its rows and no groups, and nothing else of a chart', async () => {
  const result = await admin.call('aggregate', { widget: { ...kpi, type: 'table' } });
  expect(result).toMatchObject({ groups: [], table: { rows: [[10], [5]] } });
  expect(['total', 'dimension', 'decimalPlaces'].filter((key) => key in result)).toEqual([]);
});
