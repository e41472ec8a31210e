import { parseRowList } from '@server/datasets/loads/append-rows';
import { previewLoad } from '@server/datasets/loads/preview-load';
import { describe, expect, test } from 'vitest';

import { expectRefusal, interceptSegmentWrite, ORDER_FIELDS, readDataset, setUpDataset } from './support';

const [A1, A2, A3] = [
  ['A-1', 10, '2026-06-01'],
  ['A-2', 20, '2026-06-02'],
  ['A-3', 30, '2026-06-03'],
];
const CORRECTED_A2 = ['A-2', 25, '2026-06-02'];
const A4 = ['A-4', 40, '2026-06-04'];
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

describe('an append to a dataset without a key', () => {
  const fields = [{ name: 'Region', type: 'text' }, ...ORDER_FIELDS.slice(1)];
  /** `N5@2` is a sale of 5 in the region N on 2 June. */
  const parseSales = (text) =>
    Array.from(text.matchAll(/(\w)(\d+)@(\d)/g), ([, region, amount, day]) => [
      region,
      Number(amount),
      `2026-06-0${day}`,
    ]);
  const parseUndated = (text) => parseSales(text).map((row) => row.slice(0, 2));
  const setUpSales = () => setUpDataset(parseSales('N1@1 S2@1 E3@1 N4@2 S5@2 E6@2'), { fields });

  test.each([
    ['repeats the last day', 'N4@2 S5@2 E6@2 N7@3'],
    ['repeats the end of the last day', 'E6@2 N7@3'],
    ['gives two days again with other amounts', 'N8@1 S8@1 N9@2 S9@2'],
    ['gives one day again with other amounts', 'N7@2 S8@2 E9@2'],
    ['has a row on an earlier stored day', 'W9@1 N7@3'],
    ['corrects one figure of the last day', 'S9@2 N7@3 S8@3'],
    ['corrects one region of the last day', 'W5@2 N7@3'],
    ['has rows of the last day that may be new or corrected', 'N7@2 N8@2 W9@2 N1@3'],
  ])('is an overlap if it %s', async (_label, sales) => {
    const { load } = await setUpSales();
    await expectRefusal(load(parseSales(sales)), 'loadOverlaps');
  });

  test('is loaded whole if it has two identical sales', async () => {
    const { load } = await setUpSales();
    expect((await load(parseSales('N7@3 N7@3'))).loadedRowCount).toBe(2);
  });

  test('is loaded whole if it continues the last day with new identifiers', async () => {
    const { load } = await setUpDataset([A1, A2]);
    expect((await load([['B-2', 20, '2026-06-02'], A3])).loadedRowCount).toBe(2);
  });

  describe('with times of day', () => {
    const createSale = (time) => ['N', 5, `2026-06-02 ${time}`];
    const setUpMorning = () =>
      setUpDataset(['09:00:00', '12:00:00'].map(createSale), {
        fields: [...fields.slice(0, 2), { name: 'Sold at', type: 'datetime' }],
      });

    test('is loaded whole if it starts after the last stored time', async () => {
      const { load } = await setUpMorning();
      expect((await load([createSale('12:00:01')])).rowCount).toBe(3);
    });

    test('is an overlap if it starts before it', async () => {
      const { load } = await setUpMorning();
      await expectRefusal(load([createSale('11:00:00')]), 'loadOverlaps');
    });

    test('is an overlap also if the main date is calculated', async () => {
      const { call, load } = await setUpMorning();
      await call('saveCalculatedField', { name: 'Day', formula: 'date([Sold at])' });
      await call('setMainDate', { field: 'Day' });
      await expectRefusal(load([createSale('11:00:00')]), 'loadOverlaps');
    });
  });

  test('is an overlap if it repeats one order line, which two identifiers single out', async () => {
    const lineFields = ['Order ID', 'Product ID', 'Quantity'].map((name) => ({ name, type: 'number' }));
    const parseLines = (text) => text.split(' ').map((line) => line.split(',').map(Number));
    const { load } = await setUpDataset(parseLines('1,1,5 1,2,5 2,1,5'), { fields: lineFields });
    await expectRefusal(load(parseLines('2,1,5 3,1,5 3,2,5')), 'loadOverlaps');
  });

  test('is loaded whole without dates if a single row equals a stored one', async () => {
    const { load } = await setUpDataset(parseUndated('N1@1 S2@1'), { fields: fields.slice(0, 2) });
    expect((await load(parseUndated('N1@1 E3@1'))).rowCount).toBe(4);
  });

  test('is an overlap if it equals any earlier file, even without dates', async () => {
    const { load } = await setUpDataset([['N', 1]], { fields: fields.slice(0, 2) });
    await load([['S', 2]]);
    await expectRefusal(load([['N', 1]]), 'loadOverlaps');
  });

  test.each([
    ['sorted differently', 'S2@1 N1@1 W9@1'],
    ['extended', 'W9@1 N1@1 S2@1 E3@1'],
    ['cut and extended', 'N1@1 S2@1 E3@1'],
  ])('is an overlap if it is an earlier file without dates, %s', async (_label, sales) => {
    const { load } = await setUpDataset(parseUndated('W9@1 N1@1 S2@1'), { fields: fields.slice(0, 2) });
    await expectRefusal(load(parseUndated(sales)), 'loadOverlaps');
  });

  test.each([
    ['amount', CORRECTED_A2],
    ['date', ['A-2', 20, '2026-06-03']],
  ])('is an overlap if it corrects the %s of one row with an identifier', async (_label, correctedRow) => {
    const { load } = await setUpDataset([A1, A2, ['B-2', 5, '2026-06-02']]);
    await expectRefusal(load([correctedRow, A3, A4]), 'loadOverlaps');
  });

  test('is loaded whole if it lists the same identifiers for a new date', async () => {
    const { load } = await setUpDataset([A1, A2]);
    const snapshot = [A1, A2].map(([id, amount]) => [id, amount, '2026-07-01']);
    expect((await load(snapshot)).rowCount).toBe(4);
  });

  test('is refused with overlap=skip if it corrects a daily figure', async () => {
    const { load } = await setUpSales();
    await expectRefusal(load(parseSales('N4@2 S9@2 N7@3'), { overlap: 'skip' }), 'loadHasCorrections');
  });

  describe('with overlap=skip and rows that nothing identifies', () => {
    const setUpNorth = () => setUpDataset(parseSales('N1@2 N2@2 N3@2 N4@2'), { fields });

    test('is refused if it corrects one of the rows that it repeats', async () => {
      const { load } = await setUpNorth();
      await expectRefusal(load(parseSales('N2@2 N9@2 N4@2'), { overlap: 'skip' }), 'loadHasCorrections');
    });

    test('adds the rows after those that it repeats', async () => {
      const { load } = await setUpNorth();
      expect((await load(parseSales('N3@2 N4@2 N9@2'), { overlap: 'skip' })).rowCount).toBe(5);
    });
  });

  test('skips as many identical rows as are stored with overlap=skip', async () => {
    const { load } = await setUpSales();
    expect(await load(parseSales('E6@2 E6@2 N7@3'), { overlap: 'skip' })).toMatchObject({
      rowCount: 8,
      unchangedRowCount: 1,
    });
  });

  test('is refused with overlap=skip if a corrected row would count twice', async () => {
    const { load } = await setUpDataset([A1, A2]);
    await expectRefusal(load([A1, CORRECTED_A2, A3], { overlap: 'skip' }), 'loadHasCorrections');
  });

  test('is never an overlap through appendRows', async () => {
    const { call } = await setUpSales();
    expect((await call('appendRows', { rows: parseSales('N4@2 S5@2 E6@2') })).rowCount).toBe(9);
  });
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
