import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { expect, test } from 'vitest';

import { readPreviewRows, runJobs, setUpDataset } from './support';

const fields = [
  { name: 'At', type: 'datetime' },
  { name: 'Amount', type: 'number' },
];
const [MORNING, EVENING, NEXT_DAY] = [
  ['2026-06-01 08:15:30', 10],
  ['2026-06-01 21:00:00', 20],
  ['2026-06-02 00:00:00', 40],
];

test('times survive appends, merges and row documents', async () => {
  const { datasetId, load, readRows } = await setUpDataset([EVENING, [null, 1]], { fields });
  await load([NEXT_DAY]);
  await load([[null, 2]]);
  await runJobs(datasetId);
  const expected = [EVENING, [null, 1], NEXT_DAY, [null, 2]];
  expect([await readRows(), await readPreviewRows(datasetId)]).toEqual([expected, expected]);
});

test('a key tells the times of one day apart', async () => {
  const { load, readRows } = await setUpDataset([MORNING, EVENING], { fields, key: ['At'] });
  await load([[EVENING[0], 25]], { mode: 'upsert' });
  expect(await readRows()).toEqual([MORNING, [EVENING[0], 25]]);
});

test('replace-dates replaces whole days', async () => {
  const { load, readRows } = await setUpDataset([MORNING, EVENING, NEXT_DAY], { fields });
  const noon = ['2026-06-01 12:00:00', 5];
  await load([noon], { mode: 'replace-dates' });
  expect(await readRows()).toEqual([NEXT_DAY, noon]);
});

test('a replacement that differs only in a time is no duplicate', async () => {
  const { load, readRows } = await setUpDataset([MORNING], { fields });
  await load([[EVENING[0], 10]], { mode: 'replace' });
  expect(await readRows()).toEqual([[EVENING[0], 10]]);
});

test('findRows matches every time of a day', async () => {
  const { call } = await setUpDataset([MORNING, EVENING, NEXT_DAY], { fields });
  const { rows } = await call('findRows', { terms: [{ text: '1.6.26', date: '2026-06-01' }] });
  expect(rows.map(({ cells }) => cells)).toEqual([EVENING, MORNING]);
});

test('an edit does not convert a time again by the zone in its field name', async () => {
  const { analyst, workspaceId } = await createTeam({ timeZone: 'Europe/Berlin' });
  const datasetId = await createDataset(analyst, workspaceId, {
    fields: [{ name: 'Paid (UTC)', type: 'datetime' }, fields[1]],
    rows: [{ 'Paid (UTC)': '2026-06-01 08:00', Amount: 1 }],
  });
  const [original, cells] = [1, 2].map((amount) => ['2026-06-01 10:00:00', amount]);
  await analyst.call('editRows', { datasetId, corrections: [{ position: 5, original, cells }] });
  expect((await analyst.call('getEditableRows', { datasetId })).rows).toEqual([cells]);
});

test('it is the main date, and open to viewers', async () => {
  const { analyst, viewer, workspaceId, datasetId } = await setUpDataset([MORNING, EVENING, NEXT_DAY], {
    fields,
  });
  const widget = { type: 'kpi', datasetId, measure: 'Amount', aggregation: 'sum' };
  const { widgetIds } = await createDashboard(analyst, workspaceId, { widgets: [widget] });
  const filters = [{ field: 'At', type: 'date', op: 'between', values: ['2026-06-02', '2026-06-02'] }];
  expect(await viewer.call('aggregate', { widgetId: widgetIds[0], filters })).toMatchObject({
    total: 40,
    comparison: { dateField: 'At', previous: { value: 30 } },
  });
});

test('text that becomes a datetime is converted by the zone in its header, as later files are', async () => {
  const { analyst, workspaceId } = await createTeam({ timeZone: 'Europe/Berlin' });
  const datasetId = await createDataset(analyst, workspaceId, {
    fields: [{ name: 'Paid (UTC)', type: 'text' }],
    rows: [['2026-06-01 08:00']],
  });
  await analyst.call('saveField', { datasetId, name: 'Paid (UTC)', type: 'datetime' });
  expect((await analyst.call('getEditableRows', { datasetId })).rows).toEqual([['2026-06-01 10:00:00']]);
});
