import { MEBIBYTE } from '@core/common/limits';
import { createDashboard, createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, expect, it } from 'vitest';

const ROWS = Array.from({ length: 5_000 }, (_unused, index) => ({
  index,
  rank: index % 7,
  note: 'x'.repeat(1_000),
}));

let team;
let datasetId;
let widgetId;

beforeAll(async () => {
  team = await createTeam();
  const fields = [
    { name: 'index', type: 'number' },
    { name: 'rank', type: 'number' },
    { name: 'note', type: 'text' },
  ];
  datasetId = await createDataset(team.analyst, team.workspaceId, { fields, rows: ROWS });
  const widgets = [{ type: 'table', datasetId, options: { columns: ['index'] } }];
  const viewerFields = { [datasetId]: ['index'] };
  [widgetId] = (await createDashboard(team.analyst, team.workspaceId, { widgets, viewerFields })).widgetIds;
});

async function readChunks(user, request) {
  const chunks = [];
  while (chunks.at(-1)?.length !== 0) {
    const { table } = await user.call('aggregate', { ...request, rowOffset: chunks.flat().length });
    chunks.push(table.rows);
  }
  return chunks;
}

it('the chunks of a dataset hold every row once, in load order', async () => {
  const chunks = await readChunks(team.analyst, { kind: 'rows', datasetId });
  expect(chunks.flat()).toEqual(ROWS.map(Object.values));
});

it('a chunk of long texts ends after about two megabytes', async () => {
  const result = await team.analyst.call('aggregate', { kind: 'rows', datasetId, rowOffset: 0 });
  expect(JSON.stringify(result).length / MEBIBYTE).toBeCloseTo(2, 0);
});

it('an order with ties continues from one chunk to the next', async () => {
  const rowSort = { field: 'rank', direction: 'desc' };
  const chunks = await readChunks(team.analyst, { kind: 'rows', datasetId, rowSort });
  const expectedRows = ROWS.toSorted((left, right) => right.rank - left.rank);
  expect(chunks.flat().map(([index]) => index)).toEqual(expectedRows.map(({ index }) => index));
});

it("a viewer exports only a table widget's columns", async () => {
  const chunks = await readChunks(team.viewer, { widgetId });
  expect(chunks.flat()).toEqual(ROWS.map(({ index }) => [index]));
});

it('a viewer cannot download the dataset', async () => {
  const { results } = await team.viewer.call('aggregate', {
    requests: [{ kind: 'rows', datasetId, rowOffset: 0 }],
  });
  expect(results[0].error.reason).toBe('roleNotAllowed');
});

it("a viewer's answer names what applied and which fields are open", async () => {
  const filters = ['INDEX', 'rank'].map((field) => ({ field, op: 'eq', values: [3] }));
  const { applied, notApplied, openFields } = await team.viewer.call('aggregate', { widgetId, filters });
  expect({ applied, notApplied, openFields }).toEqual({
    applied: [{ field: 'index', type: 'number', op: 'in', values: [3] }],
    notApplied: ['rank'],
    openFields: ['index'],
  });
});
