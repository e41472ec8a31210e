import { loadTable } from '@server/datasets/load-table';
import { getDatabase } from '@server/platform/firebase';
import { createDataset } from '@test/support/content';
import { createTeam } from '@test/support/server';
import { range } from 'd3-array';
import { afterEach, expect, test, vi } from 'vitest';

import { readDataset, setUpAmounts } from './support';

afterEach(() => vi.restoreAllMocks());

/** Returns the ids of the segments that `action` reads. */
async function recordSegmentReads(action) {
  const getAll = vi.spyOn(getDatabase(), 'getAll');
  await action();
  return getAll.mock.calls.flat().map((segmentRef) => segmentRef.id);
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

test('reads a column that spans several segments', async () => {
  const amounts = range(150_000).map(Math.sqrt);
  const dataset = await readDataset((await setUpAmounts(amounts)).datasetId);
  expect(dataset.manifest.runs[0].segmentCounts).toEqual([2]);
  expect([...(await loadTable(dataset)).columns.get('amount').values]).toEqual(amounts);
});
