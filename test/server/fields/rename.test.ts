import { filterIn } from '@test/engine/support/run-widget';
import { createDataset } from '@test/support/content';
import { beforeEach, describe, expect, test } from 'vitest';

import { expectRefusal } from '../datasets/support';
import { getGroups, setUpOrders } from './support';

let orders;

beforeEach(async () => {
  orders = await setUpOrders();
});

const renameField = (name, newName) => orders.saveField(name, { newName });

async function listRenames(member) {
  const { workspaceId, datasetId } = orders;
  const { datasets } = await member.call('aggregate', {
    kind: 'renames',
    workspaceId,
    datasetIds: [datasetId],
  });
  return datasets.flatMap(({ renames }) => renames);
}

test('a widget keeps its dimension, measure and filter, under their new names', async () => {
  const queryWidget = await orders.publishWidget({ localFilters: [filterIn('region', 'North')] });
  await renameField('region', 'area');
  await renameField('amount', 'net');
  expect(await queryWidget()).toMatchObject({
    dimension: { name: 'area' },
    groups: [{ label: 'North', value: 15 }],
  });
});

test('a widget that was saved between two renames follows the second', async () => {
  await renameField('region', 'area');
  const queryWidget = await orders.publishWidget({ dimension: 'area' }, ['area']);
  await renameField('area', 'zone');
  expect(getGroups(await queryWidget([filterIn('zone', 'South')]))).toEqual({ South: 7 });
});

test('formulas and metrics follow stored and calculated fields, and leave texts alone', async () => {
  await orders.call('saveCalculatedField', { name: 'gross', formula: '[amount] * 2' });
  await orders.call('saveCalculatedField', { name: 'size', formula: 'if([gross] > 15, "[gross]", "small")' });
  await orders.call('saveMetric', { name: 'Total', formula: 'sum([gross])' });
  await renameField('amount', 'net [EUR]');
  await renameField('gross', 'amount');
  expect(await orders.queryGroups(['size'], '[Total]')).toEqual([
    ['small', 24],
    ['[gross]', 20],
  ]);
});

test('a filter by the first name still applies, as in a bookmark of an older app', async () => {
  const queryWidget = await orders.publishWidget();
  await renameField('region', 'area');
  expect(getGroups(await queryWidget([filterIn('region', 'South')]))).toEqual({ South: 7 });
});

test('an update by key still finds its rows', async () => {
  await orders.call('setDatasetKey', { fields: ['day'] });
  await renameField('day', 'date');
  const result = await orders.postCsv(['region,amount,day', 'North,11,2026-06-01'], '&mode=upsert');
  expect(result).toMatchObject({ rowCount: 3, changedRowCount: 1 });
});

test.each(['amount', 'net', 'revenue'])(
  'the loader takes a column named %s after two renames',
  async (column) => {
    await renameField('amount', 'net');
    await renameField('net', 'revenue');
    await orders.postCsv([`region,${column},day`, 'East,3,2026-07-01']);
    expect(await orders.queryGroups([], 'sum([revenue])')).toEqual([[25]]);
  },
);

test('a name that is in use is refused', async () => {
  await expectRefusal(renameField('region', 'AMOUNT'), 'fieldNameTaken');
});

test('a repeated rename adds no field', async () => {
  await renameField('region', 'area');
  await expectRefusal(renameField('region', 'area'), 'fieldNotFound');
});

test('a viewer learns only the new names that a published dashboard uses', async () => {
  await orders.publishWidget({ measure: null, aggregation: 'count' }, ['region']);
  await renameField('region', 'area');
  await renameField('amount', 'salary');
  expect(await listRenames(orders.viewer)).toEqual([{ id: 'region', name: 'area' }]);
  expect(await listRenames(orders.analyst)).toHaveLength(2);
});

describe('a new field with a renamed field’s name', () => {
  let queryWidget;

  beforeEach(async () => {
    queryWidget = await orders.publishWidget();
    await renameField('region', 'area');
    await orders.saveField('region');
    await orders.call('appendRows', { rows: [{ area: 'South', region: 'Secret', amount: 1 }] });
  });

  test('does not take over its widgets', async () => {
    expect(getGroups(await queryWidget())).toEqual({ North: 15, South: 8 });
  });

  test('is closed to viewers', async () => {
    expect((await queryWidget([filterIn('region', 'Secret')])).notApplied).toEqual(['region']);
  });

  test('does not take over a filter that is pinned to it', async () => {
    const filter = { ...filterIn('region', 'South'), fieldIds: { [orders.datasetId]: 'region' } };
    expect(getGroups(await queryWidget([filter]))).toEqual({ South: 8 });
  });

  test('does not take over the column of an unchanged export', async () => {
    await orders.postCsv(['region,amount,day', 'East,3,2026-07-01']);
    expect((await orders.readRows()).at(-1)).toEqual(['East', 3, '2026-07-01', null]);
  });

  test('gets its column once the export has both', async () => {
    await orders.postCsv(['area,amount,day,region', 'East,3,2026-07-01,Coast']);
    expect((await orders.readRows()).at(-1)).toEqual(['East', 3, '2026-07-01', 'Coast']);
  });
});

describe('a new field with a deleted field’s name', () => {
  async function replaceRegion() {
    await orders.call('deleteField', { name: 'region' });
    await orders.call('saveCalculatedField', { name: 'region', formula: '"Secret"' });
  }

  test('does not take over its widgets', async () => {
    const queryWidget = await orders.publishWidget();
    await replaceRegion();
    await expectRefusal(queryWidget(), 'fieldNotFound');
  });

  test('is closed to viewers', async () => {
    const queryWidget = await orders.publishWidget({ type: 'kpi', dimension: null }, ['region']);
    await replaceRegion();
    expect((await queryWidget([filterIn('region', 'Secret')])).notApplied).toEqual(['region']);
  });
});

test('a budget stays aligned when its field and the actuals’ are both renamed', async () => {
  const budgetId = await createDataset(orders.analyst, orders.workspaceId);
  const formula = 'sum([amount])';
  await orders.call('saveMetric', { name: 'Total', formula, target: { datasetId: budgetId, formula } });
  await renameField('region', 'area');
  await orders.saveField('region', { datasetId: budgetId, newName: 'zone' });
  await orders.saveField('amount', { datasetId: budgetId, newName: 'plan' });
  expect(await orders.queryGroups(['area'], 'target([Total])')).toEqual([
    ['North', 15],
    ['South', 7],
  ]);
});

test('a file with a column for each month loads after its fields are renamed and another is added', async () => {
  const fields = [
    { name: 'Region', type: 'text' },
    { name: 'Month', type: 'date' },
    { name: 'Value', type: 'number' },
  ];
  const budget = await setUpOrders([], { fields });
  await budget.saveField('Value', { newName: 'Budget' });
  await budget.saveField('Forecast', { type: 'number' });
  await budget.postCsv(['Region,Jan 2026,Feb 2026', 'North,5,6'], '&periodColumns=rows&missingFields=blank');
  expect(await budget.queryGroups([], 'sum([Budget])')).toEqual([[11]]);
});
