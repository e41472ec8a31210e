import { accumulateExtremes, accumulateRowCounts, accumulateSums } from '@server/engine/kernels/accumulate';
import { filterByMask } from '@server/engine/kernels/filter-rows';
import { encodePairs } from '@server/engine/kernels/regroup-rows';
import { sortRange } from '@server/engine/kernels/sort-range';
import {
  countSortedGroups,
  findSortedGroupExtremes,
  sumSortedGroups,
} from '@server/engine/kernels/sorted-groups';
import { bisectRight, range, sort, sum } from 'd3-array';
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
  {
    name: 'counts',
    ValueArray: Int32Array,
    scanRows: accumulateRowCounts,
    scanSortedGroups: (_rows, rowCounts) => rowCounts,
    getExpected: (groups) => Int32Array.from(groups, ({ length }) => length),
  },
  {
    name: 'sums',
    ValueArray: Int32Array,
    scanRows: accumulateSums,
    scanSortedGroups: sumSortedGroups,
    getExpected: (groups) => Float64Array.from(groups, (values) => sum(values)),
  },
  {
    name: 'extremes',
    ValueArray: Float64Array,
    scanRows: accumulateExtremes,
    scanSortedGroups: findSortedGroupExtremes,
    getExpected: (groups) => ({
      min: Float64Array.from(groups, (values) => Math.min(...values)),
      max: Float64Array.from(groups, (values) => Math.max(...values)),
    }),
  },
])('$name', ({ ValueArray, scanRows, scanSortedGroups, getExpected }) => {
  const listValues = (cells) => ValueArray.from(cells, ({ value }) => value);

  it('are right for rows in any order', () =>
    checkCells((cells) => {
      const actual = scanRows(listSelectedRows(cells), groupCells(cells), listValues(cells));
      expect(actual).toEqual(getExpected(listGroupValues(cells)));
    }));

  it('are right for rows in group order', () =>
    checkCells((unsortedCells) => {
      const cells = sort(unsortedCells, ({ code }) => code);
      const rows = listSelectedRows(cells);
      const groupEnds = Int32Array.from(range(GROUP_COUNT), (code) =>
        bisectRight(groupCells(cells).codes, code),
      );
      const actual = scanSortedGroups(rows, countSortedGroups(rows, groupEnds), listValues(cells));
      expect(actual).toEqual(getExpected(listGroupValues(cells)));
    }));
});

it('filters rows by a mask of their codes', () =>
  checkCells((cells) => {
    const rows = listSelectedRows(cells);
    const oddCodes = Uint8Array.from(range(GROUP_COUNT), (code) => code % 2);
    expect(filterByMask(rows, groupCells(cells).codes, oddCodes)).toEqual(
      rows.filter((row) => cells[row].code % 2),
    );
  }));

it.each([2, 1_000])('numbers only the pairs that occur, with %d inner groups', (innerCount) =>
  checkCells((cells) => {
    const innerCodes = Uint32Array.from(cells, ({ value }) => Math.abs(value) % innerCount);
    const expected = cells.map(({ code }, row) => `${code},${innerCodes[row]}`);
    const { byRow, toOuter, toInner } = encodePairs(groupCells(cells), {
      codes: innerCodes,
      groupCount: innerCount,
    });
    expect(Array.from(byRow.codes, (pair) => `${toOuter.codes[pair]},${toInner.codes[pair]}`)).toEqual(
      expected,
    );
    expect(byRow.groupCount).toBe(new Set(expected).size);
  }),
);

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
