import { filterIn } from '@test/engine/support/run-widget';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { Transaction } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { expectRefusal, readDataset } from '../datasets/support';
import { getGroups, setUpOrders } from './support';

const toFields = (types) => Object.entries(types).map(([name, type]) => ({ name, type }));

const PRODUCTS = {
  name: 'Products',
  fields: toFields({ 'Product ID': 'number', Name: 'text', Price: 'number' }),
  rows: [
    [1, 'Tent', 200],
    [2, 'Stove', 70],
    [3, 'Unsold', 5],
  ],
};
const LINE_FIELDS = toFields({ Quantity: 'number', 'Product ID': 'number' });
const LINES = [
  [2, 1],
  [1, 1],
  [1, 2],
  [3, 9],
  [1, 9],
  [2, null],
];

let lines;
let productsId;

beforeEach(async () => {
  lines = await setUpOrders(LINES, { fields: LINE_FIELDS });
  productsId = await createDataset(lines.analyst, lines.workspaceId, PRODUCTS);
});

afterEach(() => vi.restoreAllMocks());

const callOnProducts = (name, input = {}) => lines.call(name, { ...input, datasetId: productsId });

function saveLookup(overrides = {}) {
  const match = { field: 'Product ID', lookupDatasetId: productsId, lookupField: 'Product ID' };
  return lines.call('saveLookup', { ...match, fields: ['Name', 'Price'], ...overrides });
}

async function listFieldNames() {
  return (await lines.call('aggregate', { kind: 'profile' })).fields.map(({ name }) => name);
}

test('the match is proposed, with the unmatched rows counted by value', async () => {
  expect((await lines.call('aggregate', { kind: 'lookup', lookupDatasetId: productsId })).match).toEqual({
    field: 'Product ID',
    lookupField: 'Product ID',
    isUnique: true,
    rowCount: 6,
    unmatchedRowCount: 3,
    unmatchedValueCount: 2,
    unmatchedValues: [
      { value: 9, rowCount: 2 },
      { value: null, rowCount: 1 },
    ],
  });
});

test.each([
  ['Media type ID', 'number', [1, 2], false],
  ['Prod no', 'number', [1, 2], true],
  ['Name', 'text', ['Tent', 'Ada', 'Bo'], false],
  ['Name', 'text', ['Tent', 'Stove', 'Lamp'], true],
])('the field "%s" (%s) with %j is proposed as the match: %s', async (name, type, values, isProposed) => {
  const dataset = { fields: [{ name, type }], rows: values.map((value) => [value]) };
  const datasetId = await createDataset(lines.analyst, lines.workspaceId, dataset);
  const { match } = await lines.call('aggregate', { kind: 'lookup', datasetId, lookupDatasetId: productsId });
  expect(match !== null).toBe(isProposed);
});

describe('a saved lookup', () => {
  beforeEach(async () => {
    await saveLookup();
  });

  test('keeps every row, with a blank where nothing matches', async () => {
    expect(await lines.queryGroups(['Name'], 'sum([Quantity])')).toEqual([
      [null, 6],
      ['Tent', 3],
      ['Stove', 1],
    ]);
  });

  test('gives numbers to row formulas', async () => {
    await lines.call('saveCalculatedField', { name: 'Value', formula: '[Quantity] * [Price]' });
    expect(await lines.queryGroups([], 'sum([Value])', 'sum([Quantity] * [Price])', 'max([Price])')).toEqual([
      [670, 670, 200],
    ]);
  });

  test.each(['sum([Price])', 'avg([Price])', 'ratio([Quantity], [Price])'])('refuses %s', async (metric) => {
    await expectRefusal(lines.queryGroups([], metric), 'lookupNotAggregable');
  });

  test('follows a load of the other dataset, and names its version', async () => {
    const queryWidget = await lines.publishWidget({ dimension: 'Name', measure: 'Quantity' });
    await queryWidget();
    await callOnProducts('appendRows', { rows: [[9, 'Lamp', 30]] });
    const result = await queryWidget([filterIn('Name', 'Lamp')]);
    expect(getGroups(result)).toEqual({ Lamp: 4 });
    expect(result.lookupVersions).toEqual({ [productsId]: (await readDataset(productsId)).version });
  });

  test('lists no value that no row has', async () => {
    const request = { kind: 'values', source: { datasetId: lines.datasetId }, field: 'Name' };
    expect((await lines.call('aggregate', request)).values.map(({ value }) => value)).toEqual([
      null,
      'Tent',
      'Stove',
    ]);
  });

  test('survives renames on both sides, and a match field of another type', async () => {
    await callOnProducts('saveField', { name: 'Product ID', newName: 'SKU', type: 'text' });
    await callOnProducts('saveField', { name: 'Name', newName: 'Title' });
    await callOnProducts('saveField', { name: 'Name' });
    await lines.saveField('Product ID', { newName: 'Item' });
    await lines.saveField('Name', { newName: 'Product' });
    expect(await lines.queryGroups([], 'count([Product])')).toEqual([[3]]);
  });

  test('keeps its fields when further ones are added from the same dataset', async () => {
    await saveLookup({ fields: ['Product ID'] });
    expect((await listFieldNames()).slice(2)).toEqual(['Name', 'Price', 'Product ID (Products)']);
  });

  test('keeps the widgets on its remaining fields when it is replaced', async () => {
    const queryWidget = await lines.publishWidget({ dimension: 'Name', measure: 'Quantity' });
    const [{ id: lookupId }] = (await readDataset(lines.datasetId)).lookups;
    await saveLookup({ lookupId, fields: ['Name', 'Product ID'] });
    expect(await listFieldNames()).toEqual(['Quantity', 'Product ID', 'Name', 'Product ID (Products)']);
    expect((await queryWidget()).total).toBe(10);
  });

  test('loses a field that the other dataset deletes, and what is calculated from it', async () => {
    await lines.call('saveCalculatedField', { name: 'Value', formula: '[Quantity] * [Price]' });
    await callOnProducts('deleteField', { name: 'Price' });
    expect(await listFieldNames()).toEqual(['Quantity', 'Product ID', 'Name']);
  });

  test('fails while the other dataset is deleted, and works once that is restored', async () => {
    await callOnProducts('archiveDataset');
    await expectRefusal(lines.queryGroups(['Name'], 'count()'), 'fieldNotFound');
    await lines.saveField('Quantity', { newName: 'Units' });
    await callOnProducts('restoreDataset');
    expect(await lines.queryGroups([], 'count([Name])')).toEqual([[3]]);
  });

  test('makes the other dataset refuse a repeated key', async () => {
    await expectRefusal(callOnProducts('appendRows', { rows: [[1, 'Tarp', 40]] }), 'keyTaken');
  });

  test('holds on to the other dataset’s key', async () => {
    await expectRefusal(callOnProducts('setDatasetKey', { fields: [] }), 'keyInLookup');
  });

  test('holds on to its match field', async () => {
    await expectRefusal(lines.call('deleteField', { name: 'Product ID' }), 'lookupInUse');
  });

  test('cannot be matched on a field that is calculated from it', async () => {
    await lines.call('saveCalculatedField', { name: 'Value', formula: '[Price] * 2' });
    const [{ id: lookupId }] = (await readDataset(lines.datasetId)).lookups;
    await expectRefusal(saveLookup({ lookupId, field: 'Value' }), 'fieldDependsOnItself');
  });
});

describe('saving a lookup', () => {
  test('opens none of its fields on a dashboard that is already published', async () => {
    const queryWidget = await lines.publishWidget({ type: 'kpi', dimension: null, measure: 'Quantity' });
    await saveLookup();
    expect((await queryWidget([filterIn('Name', 'Tent')])).notApplied).toEqual(['Name']);
  });

  test('is refused if the other field repeats', async () => {
    await callOnProducts('appendRows', { rows: [[1, 'Tarp', 40]] });
    await expectRefusal(saveLookup(), 'keyRepeated');
  });

  test('is refused if the other dataset has another key', async () => {
    await callOnProducts('setDatasetKey', { fields: ['Name'] });
    await expectRefusal(saveLookup(), 'lookupFieldNotKey');
  });

  test('gives no key to someone else’s dataset', async () => {
    const lookupDatasetId = await createDataset(lines.admin, lines.workspaceId, PRODUCTS);
    await expectRefusal(saveLookup({ lookupDatasetId }), 'lookupNeedsKey');
  });

  test('is refused for a dataset of another workspace', async () => {
    const { analyst, workspaceId } = await createTeam();
    const lookupDatasetId = await createDataset(analyst, workspaceId, PRODUCTS);
    await expectRefusal(saveLookup({ lookupDatasetId }), 'datasetNotFound');
  });

  test('sets no key if its commit fails', async () => {
    vi.spyOn(Transaction.prototype, 'update').mockImplementationOnce(() => {
      throw new Error('Injected failure');
    });
    await expect(saveLookup()).rejects.toThrow('Injected failure');
    expect((await readDataset(productsId)).key).toEqual([]);
  });
});

describe('a chain of lookups', () => {
  let ids;

  beforeEach(async () => {
    const createLevel = (name) =>
      createDataset(lines.analyst, lines.workspaceId, {
        name,
        fields: toFields({ id: 'number', [name]: 'text' }),
        rows: [[1, name]],
      });
    ids = Object.fromEntries(
      await Promise.all([...'abcde'].map(async (name) => [name, await createLevel(name)])),
    );
  });

  function linkLevels(from, to, field = to) {
    return saveLookup({
      datasetId: ids[from],
      field: 'id',
      lookupDatasetId: ids[to],
      lookupField: 'id',
      fields: [field],
    });
  }

  test('passes a field through three steps', async () => {
    for (const [from, to] of ['cd', 'bc', 'ab']) await linkLevels(from, to, 'd');
    const request = { kind: 'query', datasetId: ids.a, dimensions: [{ field: 'd' }], metrics: [] };
    expect((await lines.call('aggregate', request)).rows).toMatchObject([{ labels: ['d'] }]);
  });

  test.each([
    ['ab', 'bc cd de'],
    ['bc', 'ab cd de'],
    ['de', 'ab bc cd'],
  ])('refuses %s as a fourth step to %s', async ([lastFrom, lastTo], steps) => {
    for (const [from, to] of steps.split(' ')) await linkLevels(from, to);
    await expectRefusal(linkLevels(lastFrom, lastTo), 'lookupTooDeep');
  });

  test.each(['aa', 'ba', 'ca'])('refuses the step %s, which closes a cycle', async ([lastFrom, lastTo]) => {
    for (const [from, to] of ['ab', 'bc']) await linkLevels(from, to);
    await expectRefusal(linkLevels(lastFrom, lastTo), 'lookupCycle');
  });
});
