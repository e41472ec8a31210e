import { createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeEach, expect, test } from 'vitest';

import { readDataset } from './support';

const FIELDS = [
  { name: 'zone', type: 'text' },
  { name: 'day', type: 'date' },
  { name: 'net', type: 'number' },
];

let analyst;
let workspaceId;
let datasetId;

async function importText(text, target, options) {
  const bytes = Buffer.from(text);
  const file = { workspaceId, fileName: 'sales.csv', contentType: 'text/csv', byteCount: bytes.length };
  const { uploadId } = await analyst.call('startUpload', file);
  await analyst.call('uploadPart', { uploadId, partIndex: 0, base64: bytes.toString('base64') });
  return analyst.call('commitUpload', { uploadId, target, options });
}

beforeEach(async () => {
  ({ analyst, workspaceId } = await createTeam());
  ({ datasetId } = await importText(
    'zone,day,net\nWest,03/04/2026,£4\nwest,05/04/2026,£9\nTotal,,£13',
    { mode: 'create', name: 'Sales', fields: FIELDS },
    { dateOrder: 'dmy', totalsRow: 'skip', letterCase: 'merge' },
  ));
});

test('the next file is read with the answers that the first one got', async () => {
  await importText(
    'zone,day,net\nWEST,01/05/2026,£2\nEast,02/05/2026,£6\nSum for May,,£8',
    { mode: 'append', datasetId },
    {},
  );

  expect((await analyst.call('getEditableRows', { datasetId })).rows.slice(2)).toEqual([
    ['West', '2026-05-01', 2],
    ['East', '2026-05-02', 6],
  ]);
});

test('a field takes the format of its column', async () => {
  expect((await readDataset(datasetId)).fields[2].format).toEqual({ style: 'currency', currency: 'GBP' });
});

test.each([
  ['sum', { style: 'currency', currency: 'GBP' }],
  ['count', undefined],
])('the %s of that field has the format %j', async (aggregation, expected) => {
  const widget = createWidgetDefinition(datasetId, { dimension: 'zone', measure: 'net', aggregation });
  expect((await analyst.call('aggregate', { widget })).format).toEqual(expected);
});
