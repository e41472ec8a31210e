import { parseRowList } from '@server/datasets/loads/append-rows';
import { previewLoad } from '@server/datasets/loads/preview-load';
import { describe, expect, test } from 'vitest';

import { A1, A2, A3, A4, CORRECTED_A2 } from './order-rows';
import { expectRefusal, interceptSegmentWrite, ORDER_FIELDS, readDataset, setUpDataset } from './support';

const KEYED = { key: ['Order ID'] };

describe('setDatasetKey', () => {
  test('names two rows that share a value', async () => {
    const { call } = await setUpDataset([A1, A2, CORRECTED_A2]);
    await expect(call('setDatasetKey', { fields: ['order id'] })).rejects.toThrow(
      'Rows 2 and 3 both have “A-2” as Order ID',
    );
  });

  test('refuses a blank key', async () => {
    const { call } = await setUpDataset([A1, [null, 5, null]]);
    await expectRefusal(call('setDatasetKey', { fields: ['Order ID'] }), 'keyBlank');
  });

  test('accepts fields that are unique only together', async () => {
    const { datasetId } = await setUpDataset([A2, CORRECTED_A2], { key: ['Order ID', 'Amount'] });
    expect((await readDataset(datasetId)).key).toEqual(['Order ID', 'Amount']);
  });

  test('binds a load that was already being staged', async () => {
    const { call } = await setUpDataset([A1, A2]);
    interceptSegmentWrite(() => call('setDatasetKey', { fields: ['Order ID'] }));
    await expectRefusal(call('appendRows', { rows: [CORRECTED_A2] }), 'keyTaken');
  });

  test('stops an undo that would bring repeated keys back', async () => {
    const { call, load, undoLatestLoad } = await setUpDataset([A2, CORRECTED_A2]);
    await load([A2], { mode: 'replace' });
    await call('setDatasetKey', { fields: ['Order ID'] });
    await expectRefusal(undoLatestLoad(), 'undoBreaksKey');
  });

  test.each(['append', 'upsert', 'replace-dates', 'replace'])(
    'makes %s refuse a file that repeats a key',
    async (mode) => {
      const { load } = await setUpDataset([A1], KEYED);
      await expectRefusal(load([A2, CORRECTED_A2], { mode }), 'keyRepeated');
    },
  );
});

describe('upsert', () => {
  test('changes rows in place, adds the new ones and counts each kind', async () => {
    const { load, readRows } = await setUpDataset([A1, A2, A3], KEYED);
    const result = await load([A4, A3, CORRECTED_A2], { mode: 'upsert' });
    expect(result).toMatchObject({ rowCount: 4, addedRowCount: 1, changedRowCount: 1, unchangedRowCount: 1 });
    expect(await readRows()).toEqual([A1, CORRECTED_A2, A3, A4]);
  });

  test('rewrites only the runs in which a row changes', async () => {
    const { datasetId, load } = await setUpDataset([A1], KEYED);
    await load([A2]);
    const [untouched, touched] = (await readDataset(datasetId)).manifest.runs;
    await load([A1, CORRECTED_A2], { mode: 'upsert' });
    expect((await readDataset(datasetId)).manifest.runs).toEqual([
      untouched,
      expect.not.objectContaining({ id: touched.id }),
    ]);
  });

  test('is refused without a key', async () => {
    const { load } = await setUpDataset([A1]);
    await expectRefusal(load([A2], { mode: 'upsert' }), 'keyRequired');
  });

  test('can set the key that it uses', async () => {
    const { datasetId, load } = await setUpDataset([A1, A2]);
    await load([CORRECTED_A2], { mode: 'upsert', ...KEYED });
    expect(await readDataset(datasetId)).toMatchObject({ ...KEYED, rowCount: 2 });
  });

  test('updates a row that a concurrent load has just added', async () => {
    const { load, readRows } = await setUpDataset([A1], KEYED);
    interceptSegmentWrite(() => load([A2]));
    await load([CORRECTED_A2], { mode: 'upsert' });
    expect(await readRows()).toEqual([A1, CORRECTED_A2]);
  });
});

describe('replace-dates', () => {
  const REPLACE_DATES = { mode: 'replace-dates' };

  test('also empties the days in between on which the file has no row', async () => {
    const { load, readRows } = await setUpDataset([A1, A2, A3, A4]);
    await load([CORRECTED_A2, A4], REPLACE_DATES);
    expect(await readRows()).toEqual([A1, A4, CORRECTED_A2]);
  });

  test('keeps stored rows without a date and does not repeat them', async () => {
    const undatedRows = [
      ['B-1', 1, null],
      ['B-2', 2, null],
    ];
    const { load, readRows } = await setUpDataset(undatedRows);
    await load([A1, undatedRows[0]], REPLACE_DATES);
    expect(await readRows()).toEqual([...undatedRows, A1]);
  });

  test('moves a keyed row whose date was corrected into the range', async () => {
    const { load, readRows } = await setUpDataset([A1, A2], KEYED);
    await load([['A-1', 10, '2026-07-01']], REPLACE_DATES);
    expect(await readRows()).toEqual([['A-1', 10, '2026-07-01'], A2]);
  });

  test('follows the chosen main date', async () => {
    const fields = [...ORDER_FIELDS, { name: 'Shipped', type: 'date' }];
    const { call, load, readRows } = await setUpDataset([[...A1, '2026-06-09']], { fields });
    await call('setMainDate', { field: 'Shipped' });
    await load([[...A2, '2026-06-09']], REPLACE_DATES);
    expect(await readRows()).toEqual([[...A2, '2026-06-09']]);
  });

  test('is refused without a date field', async () => {
    const { load } = await setUpDataset([], { fields: ORDER_FIELDS.slice(0, 2) });
    await expectRefusal(load([['A-1', 10]], REPLACE_DATES), 'mainDateRequired');
  });
});

test('an identical replacement keeps the stored runs', async () => {
  const { datasetId, load } = await setUpDataset([A1, A2]);
  const { manifest } = await readDataset(datasetId);
  await load([A1, A2], { mode: 'replace' });
  expect((await readDataset(datasetId)).manifest).toEqual(manifest);
});

test('replacing with the same file restores values that a change of type has altered', async () => {
  const row = ['007', 10, '2026-06-01'];
  const { call, load, readRows } = await setUpDataset([row]);
  for (const type of ['number', 'text']) await call('saveField', { name: 'Order ID', type });
  await load([row], { mode: 'replace' });
  expect(await readRows()).toEqual([row]);
});

test.each([
  [undefined, 'loadOverlaps'],
  ['keep', 'keyTaken'],
])('an append of a stored key with overlap=%s is refused', async (overlap, expectedReason) => {
  const { load } = await setUpDataset([A1, A2], KEYED);
  await expectRefusal(load([CORRECTED_A2, A3], { overlap }), expectedReason);
});

describe('the preview of a load', () => {
  async function previewRows(storedRows, rows) {
    const dataset = await readDataset((await setUpDataset(storedRows)).datasetId);
    return previewLoad(dataset, parseRowList({ dataset, timeZone: 'UTC' }, rows));
  }

  test('proposes a unique field as the key and compares by it', async () => {
    expect(await previewRows([A1, A2, A3], [CORRECTED_A2, A3, A4])).toMatchObject({
      comparison: { addedRowCount: 1, changedRowCount: 1, unchangedRowCount: 1 },
      keyFieldNames: ['Order ID'],
      isKeyProposed: true,
      hasOverlap: true,
      dateRange: { from: '2026-06-02', to: '2026-06-04' },
      outcomes: { append: { addedRowCount: 3 }, 'replace-dates': { addedRowCount: 2, removedRowCount: 1 } },
    });
  });

  test('proposes no key that the stored rows repeat', async () => {
    expect(await previewRows([A2, CORRECTED_A2], [A3, A4])).toMatchObject({
      keyFieldNames: [],
      hasOverlap: false,
      outcomes: { upsert: { error: { reason: 'keyRequired' } } },
    });
  });
});
