import { createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, beforeEach, expect, test } from 'vitest';

let team;
let datasetId;

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(async () => {
  datasetId = await createDataset(team.analyst, team.workspaceId);
  await saveField('gross', '[amount] * 1.1');
});

function saveField(name, formula, isNew = true) {
  return team.analyst.call('saveCalculatedField', { datasetId, name, formula, isNew });
}

async function queryGroups(overrides, filters = []) {
  const widget = createWidgetDefinition(datasetId, overrides);
  const { groups } = await team.analyst.call('aggregate', { widget, filters });
  return Object.fromEntries(groups.map(({ label, value }) => [label, value]));
}

test('a calculated field works as a measure', async () => {
  expect(await queryGroups({ measure: 'gross' })).toEqual({ North: 16.5, South: 7.7 });
});

test('a calculated field works in a filter', async () => {
  expect(await queryGroups({}, [{ field: 'gross', op: 'between', values: [7.7, null] }])).toEqual({
    North: 10,
    South: 7,
  });
});

test('a field calculated from another works as a dimension', async () => {
  await saveField('size', 'if([gross] > 10, "Large", "Small")');
  expect(await queryGroups({ dimension: 'size' })).toEqual({ Small: 12, Large: 10 });
});

test('a changed formula changes the next result', async () => {
  await queryGroups({ measure: 'gross' });
  await saveField('gross', '[amount] * 2', false);
  expect(await queryGroups({ measure: 'gross' })).toEqual({ North: 30, South: 14 });
});

test('appended rows are calculated too', async () => {
  await queryGroups({ measure: 'gross' });
  await team.analyst.call('appendRows', { datasetId, rows: [{ region: 'South', amount: 3 }] });
  expect(await queryGroups({ measure: 'gross' })).toEqual({ North: 16.5, South: 11 });
});

test('the preview shows the inputs and the result of the first rows', async () => {
  const { table } = await team.analyst.call('aggregate', {
    kind: 'formula',
    datasetId,
    formula: '[gross] - 1',
  });
  expect(table.rows).toEqual([
    [11, 10],
    [5.5, 4.5],
    [7.7, 6.7],
  ]);
});

test('a name that a field already has is refused', async () => {
  await expect(saveField('AMOUNT', '1')).rejects.toMatchObject({ code: 'already-exists' });
});

test('a formula cannot refer to itself', async () => {
  await expect(saveField('gross', '[gross] + 1', false)).rejects.toThrow('no field [gross]');
});

test('a field that another formula uses cannot be removed', async () => {
  await saveField('tax', '[gross] - [amount]');
  await expect(team.analyst.call('removeCalculatedField', { datasetId, name: 'gross' })).rejects.toThrow(
    '“tax”',
  );
});

test('a widget on a removed field reports the missing field', async () => {
  await team.analyst.call('removeCalculatedField', { datasetId, name: 'gross' });
  await expect(queryGroups({ measure: 'gross' })).rejects.toMatchObject({
    details: { reason: 'fieldNotFound' },
  });
});
