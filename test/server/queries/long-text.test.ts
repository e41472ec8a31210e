import { MEBIBYTE } from '@core/common/limits';
import { addMember } from '@dev/client/session';
import { readSegments } from '@server/datasets/segments/segment-documents';
import { createUser } from '@test/support/server';
import { range } from 'd3-array';
import { beforeAll, expect, test, vi } from 'vitest';

import { expectRefusal, setUpDataset } from '../datasets/support';

vi.mock('@server/datasets/segments/segment-documents', { spy: true });
// One of the two text columns fits, so that they stand for the largest ones of a full dataset.
vi.mock('@server/memory/capacity', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, getCapacity: () => ({ ...original.getCapacity(), maxQueryBytes: 4 * MEBIBYTE }) };
});

const ROW_COUNT = 12_000;
const fields = [
  { name: 'Ticket', type: 'number' },
  { name: 'Comment', type: 'text' },
  { name: 'Reply', type: 'text' },
];
const ROWS = range(ROW_COUNT).map((index) => [
  index,
  index === 0 ? null : `${index} `.padEnd(100, 'c'),
  `${index} `.padEnd(100, 'r'),
]);

let dataset;
const queryAsAnalyst = (request) => dataset.call('aggregate', request);

beforeAll(async () => {
  dataset = await setUpDataset(ROWS, { fields });
});

test('the profile counts free text without reading its columns', async () => {
  vi.mocked(readSegments).mockClear();
  const profile = await queryAsAnalyst({ kind: 'profile' });
  expect(profile.fields[1]).toMatchObject({ isFreeText: true, blankCount: 1, valueCount: ROW_COUNT - 1 });
  expect(readSegments).not.toHaveBeenCalled();
});

test.each([
  { appended: [3.5, null], distinctCount: 3, max: 3.5, readsColumn: false },
  { appended: [2, null], distinctCount: 2, max: 2, readsColumn: true },
])(
  'the profile reads a number column only if its runs overlap: $appended',
  async ({ appended, readsColumn, ...expected }) => {
    const { call } = await setUpDataset([[1], [2]], { fields: fields.slice(0, 1) });
    await call('appendRows', { rows: appended.map((ticket) => [ticket]) });
    vi.mocked(readSegments).mockClear();
    const profile = await call('aggregate', { kind: 'profile' });
    expect(profile.fields[0]).toMatchObject({ blankCount: 1, valueCount: 3, min: 1, ...expected });
    expect(vi.mocked(readSegments).mock.calls.length > 0).toBe(readsColumn);
  },
);

test('a page shows columns that are too large to load together', async () => {
  const { table } = await queryAsAnalyst({
    kind: 'rows',
    rowSort: { field: 'Comment', direction: 'desc' },
    pageIndex: 1,
  });
  expect(table).toEqual({ columns: fields, rows: ROWS.toReversed().slice(50, 100), pageIndex: 1 });
});

test('the chunks of an export hold each row once', async () => {
  const firstChunk = (await queryAsAnalyst({ kind: 'rows', rowOffset: 0 })).table.rows;
  const secondChunk = (await queryAsAnalyst({ kind: 'rows', rowOffset: firstChunk.length })).table.rows;
  expect(secondChunk.length).toBeGreaterThan(0);
  expect([...firstChunk, ...secondChunk].join()).toBe(ROWS.join());
});

test('a query that groups by both columns is refused', async () => {
  const dimensions = [{ field: 'Comment' }, { field: 'Reply' }];
  await expectRefusal(queryAsAnalyst({ kind: 'query', dimensions, metrics: ['count()'] }), 'queryTooLarge');
});

test('a restricted analyst gets the profile and the cells of their own rows', async () => {
  const { admin, viewer, workspaceId, datasetId } = dataset;
  await admin.call('setMemberRole', { workspaceId, userId: viewer.userId, role: 'analyst' });
  const { groupId } = await admin.call('saveGroup', { workspaceId, name: 'Late', userIds: [viewer.userId] });
  const filters = [{ field: 'Ticket', op: 'between', values: [ROW_COUNT - 2, null] }];
  await admin.call('setDatasetAccess', { datasetId, rules: [{ groupId, filters }] });

  const requests = ['profile', 'rows'].map((kind) => ({ kind, datasetId }));
  const [profile, page] = (await viewer.call('aggregate', { requests })).results;

  expect(profile.fields[1]).toMatchObject({ blankCount: 0, valueCount: 2, distinctCount: 2 });
  expect(page.table.rows).toEqual(ROWS.slice(-2));
});

test('rows that are hidden from an analyst do not make their query too large', async () => {
  const { admin, workspaceId, datasetId } = dataset;
  const member = await createUser('member');
  await addMember(admin, workspaceId, member, 'analyst');
  const { groupId } = await admin.call('saveGroup', { workspaceId, name: 'Early', userIds: [member.userId] });
  const filters = [{ field: 'Ticket', op: 'between', values: [5, 6] }];
  await admin.call('setDatasetAccess', { datasetId, rules: [{ groupId, filters }] });

  const dimensions = [{ field: 'Comment' }, { field: 'Reply' }];
  const { rows } = await member.call('aggregate', {
    kind: 'query',
    datasetId,
    dimensions,
    metrics: ['count()'],
  });
  expect(rows.map(({ labels }) => labels)).toEqual(ROWS.slice(5, 7).map((row) => row.slice(1)));
});
