// Pre-aggregates through real loads, whose runs decide which leading rows count as unchanged.
import { SCANS_PER_BUILD } from '@server/engine/preaggregates/admission';
import { reduceCover } from '@server/engine/preaggregates/cell-tree';
import { range, rollup, sum } from 'd3-array';
import { expect, it, vi } from 'vitest';

import { setUpDataset } from '../datasets/support';

vi.mock('@server/engine/preaggregates/cell-tree', { spy: true });
vi.mock('@server/datasets/segments/manifest', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_RUN_ROWS: 5,
}));

const ROWS = range(20).map((index) => [`A${index}`, index + 1, `2026-03-1${Math.floor(index / 5)}`]);
const NEW_ROW = ['B1', 0.25, '2026-03-02'];
const QUERY = {
  kind: 'query',
  dimensions: [{ field: 'Day' }],
  metrics: ['sum([Amount])'],
  filters: [{ field: 'Amount', op: 'between', values: [0, null] }],
};

it.each([
  ['an append', ({ load }) => load([NEW_ROW])],
  ['an update of the last run', ({ load }) => load([['A19', 500, '2026-03-10']], { mode: 'upsert' })],
  ['an update of the first run', ({ load }) => load([['A0', 500, '2026-03-10']], { mode: 'upsert' })],
  [
    'a replacement with as many rows',
    ({ load }) =>
      load(
        ROWS.map(([id, , day]) => [id, 7, day]),
        { mode: 'replace' },
      ),
  ],
  [
    'an undo and another append',
    async ({ load, call, undoLatestLoad }) => {
      await load([NEW_ROW]);
      await call('aggregate', QUERY);
      await undoLatestLoad();
      await load([['B2', 9, '2026-03-20']]);
    },
  ],
])('gives the sums of the stored rows after %s', async (_name, changeRows) => {
  const dataset = await setUpDataset(ROWS, { key: ['Order ID'] });
  async function queryRepeatedly() {
    for (let call = 0; call < SCANS_PER_BUILD / 2; call++) await dataset.call('aggregate', QUERY);
    vi.clearAllMocks();
    return dataset.call('aggregate', QUERY);
  }
  await queryRepeatedly();
  await changeRows(dataset);
  const { rows } = await queryRepeatedly();
  expect(reduceCover.mock.calls.map(([, , { name }]) => name)).toContain('sum');
  expect(new Map(rows.map(({ labels, values }) => [labels[0], values[0]]))).toEqual(
    new Map(
      rollup(
        await dataset.readRows(),
        (ofDay) => sum(ofDay, ([, amount]) => amount),
        ([, , day]) => day,
      ),
    ),
  );
});
