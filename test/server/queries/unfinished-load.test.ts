import { findDataset } from '@server/datasets/stored-dataset';
import { findPeriod, listDates } from '@test/engine/support/dated-rows';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { afterEach, expect, test, vi } from 'vitest';

const FIELDS = [
  { name: 'day', type: 'date' },
  { name: 'amount', type: 'number' },
];
/** 10 March has one of its three rows. */
const ROWS = listDates('2026-03-01', '2026-03-10')
  .flatMap((day) => Array(3).fill({ day, amount: 100 }))
  .slice(0, -2);
const LINE = { type: 'line', dimension: 'day', measure: 'amount', aggregation: 'sum' };

afterEach(() => void vi.useRealTimers());

test.each([
  ['in the morning', '2026-03-10T10:00+13:00', true],
  ['after closing', '2026-03-10T21:00+13:00', undefined],
])(
  'yesterday in the workspace’s zone, loaded %s (%s), has partial %s',
  async (_description, loadTime, expected) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(loadTime), shouldAdvanceTime: true });
    const { admin, workspaceId } = await createTeam();
    await admin.call('updateWorkspace', { workspaceId, timeZone: 'Pacific/Auckland' });
    const datasetId = await createDataset(admin, workspaceId, { fields: FIELDS, rows: ROWS });
    vi.setSystemTime('2026-03-11T08:00+13:00');

    const { today, groups } = await admin.call('aggregate', { widget: { ...LINE, datasetId } });

    expect([today, groups.at(-1).partial]).toEqual(['2026-03-11', expected]);
  },
);

/** Loads `rows` on the morning of 10 March, and moves the clock to `laterTime`. */
async function loadHalfDay(rows = ROWS, laterTime = '2026-03-11T08:00Z') {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-03-10T10:00Z'), shouldAdvanceTime: true });
  const { admin, workspaceId } = await createTeam();
  const datasetId = await createDataset(admin, workspaceId, { fields: FIELDS, rows });
  vi.setSystemTime(laterTime);
  const queryDay = async () =>
    findPeriod(await admin.call('aggregate', { widget: { ...LINE, datasetId } }), '2026-03-10');
  return { admin, datasetId, queryDay };
}

test('a day is unfinished again once the load that finished it is undone', async () => {
  const { admin, datasetId, queryDay } = await loadHalfDay();
  await admin.call('appendRows', { datasetId, rows: [{ day: '2026-03-10', amount: 200 }] });
  expect(await queryDay()).not.toHaveProperty('partial');

  await admin.call('undoLoad', { datasetId, loadId: (await findDataset(datasetId)).undoableLoadId });

  expect(await queryDay()).toMatchObject({ value: 100, partial: true });
});

test('a day stays unfinished after a backfill of older dates', async () => {
  const { admin, datasetId, queryDay } = await loadHalfDay();

  await admin.call('appendRows', { datasetId, rows: [{ day: '2026-02-28', amount: 300 }] });

  expect(await queryDay()).toMatchObject({ partial: true });
});

test('a day stays unfinished after its row is corrected', async () => {
  const { admin, datasetId, queryDay } = await loadHalfDay();
  const correction = { position: ROWS.length - 1, original: ['2026-03-10', 100], cells: ['2026-03-10', 110] };

  await admin.call('editRows', { datasetId, corrections: [correction] });

  expect(await queryDay()).toMatchObject({ value: 110, partial: true });
});

test('a day is finished by a row that is typed in for a later day', async () => {
  const { admin, datasetId, queryDay } = await loadHalfDay(ROWS, '2026-03-12T08:00Z');

  await admin.call('editRows', { datasetId, corrections: [], addedRows: [['2026-03-11', 300]] });

  expect(await queryDay()).not.toHaveProperty('partial');
});

test('a day is finished by its remaining rows although a stored row is dated ahead', async () => {
  const { admin, datasetId, queryDay } = await loadHalfDay([...ROWS, { day: '2026-03-25', amount: 1 }]);

  await admin.call('appendRows', { datasetId, rows: [{ day: '2026-03-10', amount: 200 }] });

  expect(await queryDay()).not.toHaveProperty('partial');
});
