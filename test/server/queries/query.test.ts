import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { beforeAll, expect, it } from 'vitest';

let team;
let datasetId;

beforeAll(async () => {
  team = await createTeam();
  datasetId = await createDataset(team.analyst, team.workspaceId);
});

function sendQuery(query, user = team.analyst) {
  const defaults = { dimensions: [{ field: 'region' }], metrics: ['sum([amount])'] };
  return user.call('aggregate', { kind: 'query', datasetId, ...defaults, ...query });
}

it('answers with labels and values parallel to the dimensions and metrics', async () => {
  const result = await sendQuery({
    dimensions: [{ field: 'Region' }, { field: 'day', grain: 'month' }],
    metrics: ['sum([amount])', 'sum([amount]) / distinct([region])'],
  });
  expect(result).toMatchObject({
    rows: [
      { labels: ['North', '2026-06-01'], values: [15, 15] },
      { labels: ['South', '2026-06-01'], values: [7, 7] },
    ],
    totals: [22, 11],
    groupCount: 2,
    notApplied: [],
  });
});

it('applies the filters that fit and names the others', async () => {
  const filters = ['region', 'country'].map((field) => ({ field, op: 'eq', values: ['South'] }));
  expect(await sendQuery({ filters })).toMatchObject({ totals: [7], groupCount: 1, notApplied: ['country'] });
});

it('follows a change to a formula that a calculated field depends on', async () => {
  const saveField = (field) => team.analyst.call('saveCalculatedField', { datasetId, ...field });
  await saveField({ name: 'tax', formula: '[amount] * 0.1' });
  await saveField({ name: 'gross', formula: '[amount] + [tax]' });
  expect((await sendQuery({ metrics: ['sum([gross])'] })).totals).toEqual([24.2]);
  await saveField({ name: 'tax', formula: '[amount] * 0.2', isNew: false });
  expect((await sendQuery({ metrics: ['sum([gross])'] })).totals).toEqual([26.4]);
});

it('refuses a viewer', async () => {
  await expect(sendQuery({}, team.viewer)).rejects.toMatchObject({ details: { reason: 'roleNotAllowed' } });
});

it.each([
  ['at most 3 dimensions', { dimensions: Array(4).fill({ field: 'region' }) }],
  ['at most 10 metrics', { metrics: Array(11).fill('count()') }],
  ['no dimension or metric at this index', { order: { by: 'metric', index: 1, direction: 'asc' } }],
  ['no field named “country”', { dimensions: [{ field: 'country' }] }],
  ['sum([amount])', { metrics: ['[amount]'] }],
])('refuses a bad query and says: %s', async (message, query) => {
  await expect(sendQuery(query)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining(message),
  });
});
