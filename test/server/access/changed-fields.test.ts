import { expectRefusal } from '@test/server/datasets/support';
import { createDataset } from '@test/support/content';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { NORTH, NOT_SOUTH, publishOrders, readAccessVersions, setUpGroup } from './support';

const toTextField = (name) => ({ name, type: 'text' });
const REGIONS = {
  name: 'Regions',
  fields: ['region', 'manager'].map(toTextField),
  rows: [
    ['North', 'Ada'],
    ['South', 'Bo'],
  ],
};
const GRADES = {
  name: 'Grades',
  fields: ['manager', 'grade'].map(toTextField),
  rows: [
    ['Ada', 'open'],
    ['Bo', 'secret'],
  ],
};
const ADA = { field: 'manager', op: 'in', values: ['Ada'] };
const NOT_BO = { field: 'manager', op: 'in', values: ['Bo'], exclude: true };

let team;
let orders;

beforeAll(async () => {
  team = await setUpGroup();
});

beforeEach(async () => {
  orders = await publishOrders(team);
});

/** Creates `source` as `sourceOwner`, and looks up its second field by its first from the dataset `datasetId`. */
async function addLookup(datasetId, source, sourceOwner = team.owner) {
  const lookupDatasetId = await createDataset(sourceOwner, team.workspaceId, source);
  const [field, ...fields] = source.fields.map(({ name }) => name);
  await team.admin.call('saveLookup', { datasetId, field, lookupDatasetId, lookupField: field, fields });
  return lookupDatasetId;
}

describe('a rule’s field', () => {
  test('is followed through a rename, although another field takes its name', async () => {
    await orders.limitTo(NOT_SOUTH);
    await orders.call('saveField', { name: 'region', newName: 'area' });
    await orders.call('saveField', { name: 'region' });
    expect(await orders.queryTotal(team.viewer)).toBe(15);
  });

  test('shows no row once deleted, although another field takes its name', async () => {
    await orders.limitTo(NOT_SOUTH);
    await orders.call('deleteField', { name: 'region' });
    await orders.call('saveField', { name: 'region' });
    expect(
      await team.analyst.call('aggregate', { kind: 'profile', datasetId: orders.datasetId }),
    ).toMatchObject({ rowCount: 0 });
  });

  test('shows no row once retyped, nor after a retype back has left it blank', async () => {
    await orders.limitTo(NOT_SOUTH);
    await orders.call('saveField', { name: 'region', type: 'number', invalidValues: 'blank' });
    expect(await orders.queryTotal(team.viewer)).toBeNull();
    await orders.call('saveField', { name: 'region', type: 'text' });
    expect(await orders.queryTotal(team.viewer)).toBeNull();
  });

  test('may be calculated', async () => {
    await orders.call('saveCalculatedField', { name: 'size', formula: 'if([amount] > 6, "large", "small")' });
    await orders.limitTo({ field: 'size', op: 'eq', values: ['large'] });
    expect(await orders.queryTotal(team.viewer)).toBe(17);
  });
});

describe('a rule on a looked-up field', () => {
  test('shows no row whose looked-up row is hidden', async () => {
    const datasetId = await addLookup(orders.datasetId, REGIONS);
    await team.owner.call('setDatasetAccess', {
      datasetId,
      rules: [{ groupId: team.groupId, filters: [NORTH] }],
    });
    await orders.limitTo(NOT_BO);
    expect(await orders.queryTotal(team.viewer)).toBe(15);
  });

  test('shows no row while the other dataset is deleted', async () => {
    const datasetId = await addLookup(orders.datasetId, REGIONS);
    await orders.limitTo(NOT_BO);
    await team.owner.call('archiveDataset', { datasetId });
    expect(await orders.queryTotal(team.viewer)).toBeNull();
  });

  test('shows no row to the other dataset’s owner, who could edit their way in', async () => {
    await addLookup(orders.datasetId, REGIONS, team.analyst);
    await orders.limitTo(ADA);
    expect(await orders.queryTotal(team.viewer)).toBe(15);
    expect(await orders.queryTotal(team.analyst)).toBeNull();
  });

  test('is listed as unusable for the other dataset’s owner only', async () => {
    await addLookup(orders.datasetId, REGIONS, team.analyst);
    const { members } = await orders.call('listDatasetMembers');
    expect(members.filter(({ unusableFields }) => unusableFields)).toMatchObject([
      { userId: team.analyst.userId, unusableFields: ['manager'] },
    ]);
  });

  test('shows no row after a retype and back in the other dataset has left the field blank', async () => {
    const datasetId = await addLookup(orders.datasetId, REGIONS);
    await orders.limitTo(NOT_BO);
    await team.owner.call('saveField', {
      datasetId,
      name: 'manager',
      type: 'number',
      invalidValues: 'blank',
    });
    await team.owner.call('saveField', { datasetId, name: 'manager', type: 'text' });
    expect(await orders.queryTotal(team.viewer)).toBeNull();
  });

  test('shows no row if that field is calculated from hidden rows', async () => {
    const regionsId = await createDataset(team.owner, team.workspaceId, REGIONS);
    const gradesId = await addLookup(regionsId, GRADES);
    await team.owner.call('saveCalculatedField', {
      datasetId: regionsId,
      name: 'level',
      formula: 'if([grade] = "secret", "high", "low")',
    });
    await orders.call('saveLookup', {
      field: 'region',
      lookupDatasetId: regionsId,
      lookupField: 'region',
      fields: ['level'],
    });
    await orders.limitTo({ field: 'level', op: 'eq', values: ['low'] });
    expect(await orders.queryTotal(team.viewer)).toBe(15);

    await team.owner.call('setDatasetAccess', { datasetId: gradesId, rules: [] });
    expect(await orders.queryTotal(team.viewer)).toBeNull();
  });
});

describe('the access version, on which a device drops its cached answers,', () => {
  const changeRegions =
    (name, input = {}) =>
    (datasetId) =>
      team.owner.call(name, { datasetId, ...input });

  test.each([
    ['the rule’s field is deleted', 1, () => orders.call('deleteField', { name: 'day' })],
    [
      'its formula changes',
      1,
      () => orders.call('saveCalculatedField', { name: 'size', formula: '[amount]', isNew: false }),
    ],
    ['its source field is deleted', 1, changeRegions('deleteField', { name: 'manager' })],
    ['its source dataset is deleted', 1, changeRegions('archiveDataset')],
    ['it is renamed', 0, () => orders.call('saveField', { name: 'day', newName: 'date' })],
    ['another field is added', 0, () => orders.call('saveField', { name: 'note' })],
  ])('when %s, rises by %i for the rule’s members only', async (_description, increase, change) => {
    const regionsId = await addLookup(orders.datasetId, REGIONS);
    await orders.call('saveCalculatedField', { name: 'size', formula: '[amount] * 2' });
    await orders.limitTo(
      ADA,
      { field: 'size', op: 'between', values: [12, null] },
      { field: 'day', op: 'between', values: ['2026-06-01', null] },
    );
    const readVersions = () => readAccessVersions(team, [team.viewer, team.owner]);
    const [viewerVersion, ownerVersion] = await readVersions();

    await change(regionsId);

    expect(await readVersions()).toEqual([viewerVersion + increase, ownerVersion]);
  });
});

describe('an analyst who looks up a dataset that restricts them', () => {
  let own;
  let lookup;

  beforeEach(async () => {
    own = await publishOrders({ ...team, owner: team.analyst });
    const datasetId = await createDataset(team.owner, team.workspaceId, REGIONS);
    await team.owner.call('saveField', { datasetId, name: 'manager', valueOrder: ['Bo', 'Ada'] });
    await team.owner.call('setDatasetAccess', {
      datasetId,
      rules: [{ groupId: team.groupId, filters: [NORTH] }],
    });
    lookup = { field: 'region', lookupDatasetId: datasetId, lookupField: 'region', fields: ['manager'] };
  });

  test('reads hidden rows as blank, also through a calculated field', async () => {
    await team.owner.call('setDatasetKey', { datasetId: lookup.lookupDatasetId, fields: ['region'] });
    await own.call('saveLookup', lookup);
    await own.call('saveCalculatedField', { name: 'copy', formula: '[manager]' });

    const { rows } = await own.call('aggregate', {
      kind: 'query',
      dimensions: [{ field: 'manager' }, { field: 'copy' }],
      metrics: ['count()'],
    });
    expect(rows.map(({ labels }) => labels)).toEqual([
      ['Ada', 'Ada'],
      [null, null],
    ]);
  });

  test('learns nothing about its duplicates from a refused key', async () => {
    await team.owner.call('appendRows', { datasetId: lookup.lookupDatasetId, rows: [['South', 'Cy']] });
    await expectRefusal(own.call('saveLookup', lookup), 'lookupNeedsKey');
    expect(await own.call('aggregate', { kind: 'lookup', ...lookup })).toMatchObject({
      match: { isUnique: true, unmatchedRowCount: 1 },
    });
  });

  test('does not get its order of values', async () => {
    const request = { kind: 'datasets', workspaceId: team.workspaceId, datasetIds: [lookup.lookupDatasetId] };
    const [{ dataset }] = (await team.analyst.call('aggregate', request)).datasets;
    expect(dataset.fields[1]).toEqual({ id: 'manager', name: 'manager', type: 'text' });
  });
});
