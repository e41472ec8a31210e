import { describe, expect, test } from 'vitest';

import { A1, A2, A3, A4, CORRECTED_A2 } from './order-rows';
import { expectRefusal, ORDER_FIELDS, setUpDataset } from './support';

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
