import { randomBytes } from 'node:crypto';

import { changeDataset } from '@server/datasets/dataset-access';
import { loadTable } from '@server/datasets/load-table';
import { MAX_RUN_ROWS } from '@server/datasets/segments/manifest';
import { loadFieldStatistics } from '@server/datasets/segments/read-runs';
import { getDatabase } from '@server/platform/firebase';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { readDataset, runJobs, setUpAmounts, setUpDataset } from './support';

afterEach(() => vi.restoreAllMocks());

/** Returns the ids of the segments that `action` reads. */
async function recordSegmentReads(action) {
  const getAll = vi.spyOn(getDatabase(), 'getAll');
  await action();
  return getAll.mock.calls
    .flat()
    .filter((ref) => ref.parent.id === 'segments')
    .map((segmentRef) => segmentRef.id);
}

test('reads only the requested columns', async () => {
  const { analyst, workspaceId } = await createTeam();
  const dataset = await readDataset(await createDataset(analyst, workspaceId));
  expect(await recordSegmentReads(() => loadTable(dataset, ['amount', 'unknown']))).toEqual([
    `${dataset.manifest.runs[0].id}_1_0`,
  ]);
});

test('concurrent calls share one read', async () => {
  const dataset = await readDataset((await setUpAmounts([1])).datasetId);
  expect(await recordSegmentReads(() => Promise.all(range(5).map(() => loadTable(dataset))))).toHaveLength(1);
});

test('reads only the new run after an append', async () => {
  const { datasetId, appendAmounts } = await setUpAmounts([1]);
  await loadTable(await readDataset(datasetId));
  await appendAmounts([2]);
  const dataset = await readDataset(datasetId);
  expect(await recordSegmentReads(() => loadTable(dataset))).toEqual([`${dataset.manifest.runs[1].id}_0_0`]);
});

test('evicts the column of the previous version after an append', async () => {
  const { datasetId, appendAmounts } = await setUpAmounts([1]);
  await appendAmounts([2]);
  const previousVersion = await readDataset(datasetId);
  const previousColumn = (await loadTable(previousVersion)).columns.get('amount');
  await appendAmounts([3]);
  await loadTable(await readDataset(datasetId));
  expect((await loadTable(previousVersion)).columns.get('amount')).not.toBe(previousColumn);
});

test('a read that a newer version evicts in flight still answers', async () => {
  const { datasetId, replaceAmounts } = await setUpAmounts([1]);
  const previousVersion = await readDataset(datasetId);
  await replaceAmounts([2]);
  const versions = [previousVersion, await readDataset(datasetId)];
  const tables = await Promise.all(versions.map((dataset) => loadTable(dataset)));
  expect(tables.map(({ columns }) => [...columns.get('amount').values])).toEqual([[1], [2]]);
});

test('does not cache a failed read', async () => {
  const dataset = await readDataset((await setUpAmounts([1])).datasetId);
  vi.spyOn(getDatabase(), 'getAll').mockRejectedValueOnce(new Error('Injected failure'));
  await expect(loadTable(dataset)).rejects.toThrow('Injected failure');
  expect((await loadTable(dataset)).columns.get('amount').values).toEqual(Float64Array.of(1));
});

test('reads a column that spans several runs', async () => {
  const amounts = range(MAX_RUN_ROWS + 1).map(Math.sqrt);
  const dataset = await readDataset((await setUpAmounts(amounts)).datasetId);
  expect(dataset.manifest.runs.map((run) => run.rowCount)).toEqual([32_768, 32_768]);
  expect([...(await loadTable(dataset)).columns.get('amount').values]).toEqual(amounts);
});

test('reads a column that spans several segments', async () => {
  const rows = range(1500).map(() => [randomBytes(750).toString('base64')]);
  const dataset = await readDataset(
    (await setUpDataset(rows, { fields: [{ name: 'note', type: 'text' }] })).datasetId,
  );
  expect(await recordSegmentReads(() => loadTable(dataset))).toHaveLength(2);
  expect((await loadTable(dataset)).columns.get('note').labels).toEqual(['', ...rows.flat()]);
});

test('keeps a column, and so its encodings, when runs are merged', async () => {
  const { datasetId, appendAmounts } = await setUpAmounts(range(200));
  for (const amount of [1, 2, 3]) await appendAmounts([amount]);
  const loadAmounts = async () => (await loadTable(await readDataset(datasetId))).columns.get('amount');
  const column = await loadAmounts();
  await runJobs(datasetId);
  expect(await loadAmounts()).toBe(column);
});

test('statistics come without reading a segment', async () => {
  const dataset = await readDataset((await setUpAmounts([2.5, null, -1, 2.5])).datasetId);
  const loadStatistics = () => loadFieldStatistics(dataset, dataset.fields[0]);
  expect(await recordSegmentReads(loadStatistics)).toEqual([]);
  expect(await loadStatistics()).toMatchObject([
    { min: -1, max: 2.5, blankCount: 1, distinctCount: 2, decimalPlaces: 1 },
  ]);
});

describe('after a change of fields', () => {
  async function setUpChangedFields(...changes) {
    const fixture = await setUpDataset([['A-1', 10, '2026-06-01']]);
    for (const change of changes) {
      await changeDataset(fixture.datasetId, fixture.analyst.userId, ({ fields }) => ({
        fields: change(fields),
      }));
    }
    return fixture;
  }
  const deleteAmount = (fields) => fields.filter(({ id }) => id !== 'Amount');

  test('the remaining fields keep their values', async () => {
    const { readRows } = await setUpChangedFields(deleteAmount);
    expect(await readRows()).toEqual([['A-1', '2026-06-01']]);
  });

  test('a new field is blank in earlier rows, even under a deleted field’s id', async () => {
    const addAmount = (fields) => [...fields, { id: 'Amount', name: 'Amount', type: 'text' }];
    const { load, readRows } = await setUpChangedFields(deleteAmount, addAmount);
    await load([['A-2', '2026-06-02', 'ten']]);
    expect(await readRows()).toEqual([
      ['A-1', '2026-06-01', null],
      ['A-2', '2026-06-02', 'ten'],
    ]);
  });
});
