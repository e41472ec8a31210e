import { MAX_EDITABLE_ROWS } from '@core/common/limits';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { expectRefusal, setUpDataset } from './support';

const ROWS = [
  ['São-1', 10, '2026-06-01'],
  ['São-2', 20, '2026-06-02'],
  ['Rio-3', 10, null],
];

describe('findRows', () => {
  test.each([
    ['text in any case and without accents', [{ text: 'SAO' }], [1, 0]],
    ['a number', [{ text: '10', number: 10 }], [2, 0]],
    ['a date', [{ text: '2.6.26', date: '2026-06-02' }], [1]],
    ['all of several terms', [{ text: 'sao' }, { text: '10', number: 10 }], [0]],
  ])('finds %s, last row first', async (_label, terms, expectedPositions) => {
    const { call } = await setUpDataset(ROWS);
    expect((await call('findRows', { terms })).rows).toEqual(
      expectedPositions.map((position) => ({ position, cells: ROWS[position] })),
    );
  });

  test('pages across runs', async () => {
    const toRow = (index) => [`A-${index}`, index, null];
    const { call, load } = await setUpDataset(range(40).map(toRow));
    await load(range(40, 70).map(toRow));
    const first = await call('findRows', { terms: [] });
    const second = await call('findRows', { terms: [], beforePosition: first.rows.at(-1).position });
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.rows, ...second.rows].map((row) => row.cells[1])).toEqual(range(70).reverse());
  });
});

describe('editRows', () => {
  const correctRow = (position, cells) => ({ position, original: ROWS[position], cells });
  const CORRECTED_ROW = ['São-2', 21, '2026-06-02'];

  test('corrects, deletes and adds in one load', async () => {
    const { call, readRows } = await setUpDataset(ROWS);
    await call('editRows', {
      corrections: [correctRow(0, null), correctRow(1, CORRECTED_ROW)],
      addedRows: [['New', 1, null]],
    });
    expect(await readRows()).toEqual([CORRECTED_ROW, ROWS[2], ['New', 1, null]]);
  });

  test('finds a row that a load has moved, and keeps that load’s rows', async () => {
    const { call, load, readRows } = await setUpDataset(ROWS);
    await load([ROWS[1], ['New', 1, null]], { mode: 'replace' });
    await call('editRows', { corrections: [correctRow(1, CORRECTED_ROW)] });
    expect(await readRows()).toEqual([CORRECTED_ROW, ['New', 1, null]]);
  });

  describe('after a load has changed one of the rows', () => {
    const corrections = [correctRow(1, CORRECTED_ROW), correctRow(2, null)];
    async function setUpConflict() {
      const fixture = await setUpDataset(ROWS, { key: ['Order ID'] });
      await fixture.load([['São-2', 99, null]], { mode: 'upsert' });
      return fixture;
    }

    test('names that row', async () => {
      const { call } = await setUpConflict();
      await expect(call('editRows', { corrections })).rejects.toThrow('Row 2 was changed');
    });

    test('saves the other edits on request', async () => {
      const { call, readRows } = await setUpConflict();
      await call('editRows', { corrections, onConflict: 'skip' });
      expect(await readRows()).toEqual([ROWS[0], ['São-2', 99, null]]);
    });
  });

  test('deletes one of two identical rows, also when it is sent twice', async () => {
    const { call, readRows } = await setUpDataset([ROWS[0], ROWS[0]]);
    for (let count = 0; count < 2; count++)
      await call('editRows', { corrections: [correctRow(0, null)], batchId: 'edit' });
    expect(await readRows()).toEqual([ROWS[0]]);
  });

  test('refuses a correction to another row’s key', async () => {
    const { call } = await setUpDataset(ROWS, { key: ['Order ID'] });
    await expectRefusal(call('editRows', { corrections: [correctRow(0, CORRECTED_ROW)] }), 'keyTaken');
  });
});

test('getEditableRows refuses a dataset above the limit instead of truncating it', async () => {
  const { call } = await setUpDataset(range(MAX_EDITABLE_ROWS + 1).map(() => ROWS[0]));
  await expectRefusal(call('getEditableRows'), 'datasetTooLargeToEdit');
});
