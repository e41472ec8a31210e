import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { expectRefusal, setUpDataset } from '../datasets/support';

const fields = [
  { name: 'City', type: 'text' },
  { name: 'Day', type: 'date' },
];

async function countByField(call, field) {
  const { rows } = await call('aggregate', { kind: 'query', dimensions: [{ field }], metrics: ['count()'] });
  return Object.fromEntries(rows.map(({ labels, values }) => [labels[0], values[0]]));
}

test('today() in a calculated field changes at the workspace’s midnight', async () => {
  const { analyst, workspaceId } = await createTeam({ timeZone: 'Pacific/Auckland' });
  const datasetId = await createDataset(analyst, workspaceId, { fields, rows: [['Bonn', '2026-06-01']] });
  const call = (name, input) => analyst.call(name, { datasetId, ...input });
  await call('saveCalculatedField', { name: 'Age', formula: 'days([Day], today())' });
  onTestFinished(() => void vi.useRealTimers());

  vi.setSystemTime('2026-06-10T11:59:00Z');
  expect(await countByField(call, 'Age')).toEqual({ 9: 1 });
  vi.setSystemTime('2026-06-10T12:01:00Z');
  expect(await countByField(call, 'Age')).toEqual({ 10: 1 });
});

test('the preview of first() reads the rows that it does not show', async () => {
  const rows = [9, 8, 7, 6, 5, 4].map((day) => ['Bonn', `2026-06-0${day}`]);
  const { call } = await setUpDataset(rows, { fields });
  const { table } = await call('aggregate', { kind: 'formula', formula: 'first([Day], [City])' });
  expect(table.rows[0]).toEqual(['2026-06-09', 'Bonn', '2026-06-04']);
});

describe('value groups', () => {
  const rows = ['Bonn', 'Köln', 'Kiel', null].map((city) => [city, '2026-06-01']);
  const WEST = { name: 'West', values: ['Bonn', 'Köln'] };
  const REGION = { name: 'Region', formula: '[City]', valueGroups: { groups: [WEST] } };

  test('rename their values and leave the others', async () => {
    const { call } = await setUpDataset(rows, { fields });
    await call('saveCalculatedField', REGION);
    expect(await countByField(call, 'Region')).toEqual({ West: 2, Kiel: 1, null: 1 });
  });

  test('follow an edit', async () => {
    const { call } = await setUpDataset(rows, { fields });
    await call('saveCalculatedField', REGION);
    await countByField(call, 'Region');
    await call('saveCalculatedField', {
      ...REGION,
      valueGroups: { groups: [WEST], otherName: 'Rest' },
      isNew: false,
    });
    expect(await countByField(call, 'Region')).toEqual({ West: 2, Rest: 1, null: 1 });
  });

  test.each([
    ['a value in two groups', { valueGroups: { groups: [WEST, { name: 'Rhine', values: ['Bonn'] }] } }],
    ['a field that is not text', { formula: '[Day]' }],
  ])('refuse %s', async (_description, input) => {
    const { call } = await setUpDataset(rows, { fields });
    await expectRefusal(call('saveCalculatedField', { ...REGION, ...input }), 'invalidInput');
  });
});
