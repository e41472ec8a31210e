import {
  accumulateRowCounts,
  COUNT_REDUCER,
  createStates,
  EXTREME_REDUCERS,
  SUM_REDUCER,
} from '@server/engine/kernels/accumulate';
import { filterByMask } from '@server/engine/kernels/filter-rows';
import { rankNumbers } from '@server/engine/kernels/rank-numbers';
import { encodePairs, numberPairs } from '@server/engine/kernels/regroup-rows';
import { sortRange } from '@server/engine/kernels/sort-range';
import { range, sort, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const GROUP_COUNT = 6;

function createCellLists(isSelected) {
  const cells = fc.record({ code: fc.nat(GROUP_COUNT - 1), value: fc.integer(), isSelected });
  return fc.array(cells, { maxLength: 200, size: 'max' });
}

// A selection of all rows takes loops of its own.
const cellLists = fc.oneof(createCellLists(fc.boolean()), createCellLists(fc.constant(true)));

function checkCells(check) {
  fc.assert(fc.property(cellLists, check), { seed: 1 });
}

function listSelectedRows(cells) {
  return Int32Array.from(cells.flatMap(({ isSelected }, row) => (isSelected ? [row] : [])));
}

function groupCells(cells) {
  return { codes: Uint32Array.from(cells, ({ code }) => code), groupCount: GROUP_COUNT };
}

function listGroupValues(cells) {
  return range(GROUP_COUNT).map((group) =>
    cells.filter(({ code, isSelected }) => isSelected && code === group).map(({ value }) => value),
  );
}

// Sums read 32-bit limbs, whose totals exceed 32 bits. Extremes read doubles.
describe.each([
  ['counts', COUNT_REDUCER, Int32Array, (values) => values.length],
  ['sums', SUM_REDUCER, Int32Array, (values) => sum(values)],
  ['minimums', EXTREME_REDUCERS.min, Float64Array, (values) => Math.min(...values)],
  ['maximums', EXTREME_REDUCERS.max, Float64Array, (values) => Math.max(...values)],
])('%s', (_name, reducer, ValueArray, getExpected) => {
  it.each([
    ['any order', (cells) => cells],
    ['group order', (cells) => sort(cells, ({ code }) => code)],
  ])('are right for two slices of rows in %s', (_order, arrangeCells) =>
    checkCells((generatedCells) => {
      const cells = arrangeCells(generatedCells);
      const slices = [0, cells.length >> 2, cells.length >> 1, cells.length];
      const states = createStates(reducer, GROUP_COUNT);
      reducer.reduceRows(
        states,
        groupCells(cells).codes,
        slices,
        ValueArray.from(cells, ({ value }) => value),
      );
      const slicedCells = cells.map((cell, row) => ({
        ...cell,
        isSelected: row < slices[1] || row >= slices[2],
      }));
      expect(states).toEqual(Float64Array.from(listGroupValues(slicedCells), getExpected));
    }),
  );
});

it('counts listed rows by group', () =>
  checkCells((cells) => {
    expect(accumulateRowCounts(listSelectedRows(cells), groupCells(cells))).toEqual(
      Int32Array.from(listGroupValues(cells), ({ length }) => length),
    );
  }));

it('ranks more distinct numbers than its first hash table holds', () => {
  const values = Float64Array.from(range(20_000), (index) => ((index * 7_919) % 5_000) / 8 - 100);
  expect(rankNumbers(values).codes).toEqual(Uint32Array.from(values, (value) => (value + 100) * 8 + 1));
});

it('ranks both zeros alike, and the blank first', () => {
  expect([...rankNumbers(Float64Array.of(0, NaN, -0, -1)).codes]).toEqual([2, 0, 2, 1]);
});

it('filters rows by a mask of their codes', () =>
  checkCells((cells) => {
    const rows = listSelectedRows(cells);
    const oddCodes = Uint8Array.from(range(GROUP_COUNT), (code) => code % 2);
    expect(filterByMask(rows, groupCells(cells).codes, oddCodes)).toEqual(
      rows.filter((row) => cells[row].code % 2),
    );
  }));

describe.each([2, 1_000])('pairs with %d inner groups', (groupCount) => {
  const groupValues = (cells) => ({
    codes: Uint32Array.from(cells, ({ value }) => Math.abs(value) % groupCount),
    groupCount,
  });
  const listPairs = (cells) => cells.map(({ code, value }) => `${code},${Math.abs(value) % groupCount}`);

  it('merge back into both groupings', () =>
    checkCells((cells) => {
      const { byRow, toOuter, toInner } = encodePairs(groupCells(cells), groupValues(cells));
      expect(Array.from(byRow.codes, (pair) => `${toOuter.codes[pair]},${toInner.codes[pair]}`)).toEqual(
        listPairs(cells),
      );
    }));

  it('are numbered only if they occur', () =>
    checkCells((cells) => {
      expect(numberPairs(groupCells(cells), groupValues(cells)).groupCount).toBe(
        new Set(listPairs(cells)).size,
      );
    }));
});

it('sorts a range as a full sort does', () => {
  const itemLists = fc.uniqueArray(fc.integer(), { maxLength: 200, size: 'max' });
  const property = fc.property(itemLists, fc.nat(200), (items, start) => {
    const actual = sortRange(Int32Array.from(items), (left, right) => left - right, start, start + 50);
    expect(actual).toEqual(
      Int32Array.from(items)
        .sort()
        .slice(start, start + 50),
    );
  });
  fc.assert(property, { seed: 1 });
});
