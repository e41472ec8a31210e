// Which rows a query reads, as seen by the kernels that filter and sum them.
import { lookUpColumn } from '@server/datasets/lookups/lookup-columns';
import { takeRows } from '@server/datasets/segments/column-values';
import { buildTextColumn } from '@server/engine/build-column';
import { readCell } from '@server/engine/dictionary';
import { SUM_REDUCER } from '@server/engine/kernels/accumulate';
import { filterByMask, filterByRange } from '@server/engine/kernels/filter-rows';
import { permuteValues } from '@server/engine/kernels/take-rows';
import { listBlocks } from '@server/engine/lineage';
import { createScanCache } from '@server/engine/memoize';
import { admitBuild, MAX_BUILT_ROWS_PER_CALL, SCANS_PER_BUILD } from '@server/engine/preaggregates/admission';
import { countSlicedItems } from '@server/engine/preaggregates/find-slices';
import { ROWS_PER_ZONE } from '@server/engine/zone-maps';
import { range, sum } from 'd3-array';
import { expect, it, vi } from 'vitest';

import { createTable, filterBetween, filterIn, runSummary, runWidget } from '../support/run-widget';
import { createRequest } from '../targets/support';
import { createNextVersion } from './support';

vi.mock('@server/engine/kernels/filter-rows', { spy: true });
vi.mock('@server/engine/kernels/take-rows', { spy: true });
vi.mock('@server/datasets/segments/column-values', { spy: true });

const FIELD_TYPES = { day: 'date', region: 'text', product: 'text', amount: 'number' };
const ROWS = range(300).map((row) => [`2026-03-1${row % 5}`, `R${row % 2}`, `P${row % 3}`, row]);
/** Its date sorts first, which changes the code of every other date. */
const NEW_ROW = ['2026-03-01', 'R1', 'P9', 1];
const FIRST_FILTERS = [filterIn('region', 'R0'), filterBetween('day', '2026-03-10', '2026-03-11')];
const OTHER_FILTERS = [filterBetween('day', '2026-03-01', '2026-03-13'), filterIn('region', 'R1')];

function countReadRows(table, filters, widget) {
  vi.clearAllMocks();
  const sumRows = vi.spyOn(SUM_REDUCER, 'reduceRows');
  runWidget(table, { dimension: 'product', ...widget }, { filters });
  return {
    filtered: sum(filterByMask.mock.calls, ([rows]) => rows.length),
    summed: sum(sumRows.mock.calls, ([, , slices]) => countSlicedItems(slices)),
  };
}

function createPreaggregatedTable(widget) {
  const table = createTable(FIELD_TYPES, ROWS);
  for (let call = 0; call < SCANS_PER_BUILD; call++) countReadRows(table, FIRST_FILTERS, widget);
  return table;
}

it('scans only the selected rows for a first query', () => {
  expect(countReadRows(createTable(FIELD_TYPES, ROWS), FIRST_FILTERS).summed).toBe(60);
});

it('reads no row for other values of fields that are filtered often, in any order', () => {
  expect(countReadRows(createPreaggregatedTable(), OTHER_FILTERS)).toEqual({ filtered: 0, summed: 0 });
});

it('scans only the rows near the ends of a number range', () => {
  const table = createTable(FIELD_TYPES, ROWS);
  for (let call = 0; call < SCANS_PER_BUILD; call++) countReadRows(table, [filterBetween('amount', 1, 10)]);
  // A page of three products has 24 rows, which leaves 67 to 71 and 192 to 202.
  expect(countReadRows(table, [filterBetween('amount', 67, 202)]).summed).toBe(16);
});

it.each([
  ['no row', 'few', 10, 0],
  ['the rows', 'nearly unique', 5_000, 5_000 + 101],
])('filters %s for ranges on two numbers with %s values', (_rows, _values, valueCount, expectedCount) => {
  const rows = range(5_000).map((row) => ['P0', row % valueCount, row]);
  const table = createTable({ product: 'text', size: 'number', amount: 'number' }, rows);
  const filters = [filterBetween('size', 0, 100), filterBetween('amount', 0, 100)];
  for (let call = 0; call < SCANS_PER_BUILD; call++) countReadRows(table, filters);
  expect(sum(filterByRange.mock.calls, ([candidates]) => candidates.length)).toBe(expectedCount);
});

it('skips the zones whose dates all lie outside a range', () => {
  const days = ['2026-03-10', '2026-03-20', '2026-03-11', '2026-03-21'];
  const table = createTable(
    FIELD_TYPES,
    days.flatMap((day) => range(ROWS_PER_ZONE).map(() => [day, 'R0', 'P0', 1])),
  );
  expect(countReadRows(table, [filterBetween('day', '2026-03-10', '2026-03-11')])).toEqual({
    filtered: 2 * ROWS_PER_ZONE,
    summed: 2 * ROWS_PER_ZONE,
  });
});

it('reads a zone whose first rows already span most dates', () => {
  const days = [1, 6, 2, 3, 4, 5, ...range(ROWS_PER_ZONE).map(() => 7)];
  const table = createTable(
    FIELD_TYPES,
    days.map((day) => [`2026-03-0${day}`, 'R0', 'P0', 1]),
  );
  expect(countReadRows(table, [filterBetween('day', '2026-03-07', '2026-03-07')]).summed).toBe(ROWS_PER_ZONE);
});

it('scans the rows that a search selects', () => {
  const table = createTable(FIELD_TYPES, ROWS);
  const filters = [{ field: 'region', op: 'contains', values: ['r0'] }];
  const summedCounts = range(SCANS_PER_BUILD).map(() => countReadRows(table, filters).summed);
  expect(new Set(summedCounts)).toEqual(new Set([150]));
});

it.each(['sum([amount])', 'sum([amount] * 2)', 'where(sum([amount]), [amount] >= 0)'])(
  'reads only the appended row for %s',
  (formula) => {
    const table = createNextVersion(createPreaggregatedTable({ formula }), [...ROWS, NEW_ROW], ROWS.length);
    expect(countReadRows(table, OTHER_FILTERS, { formula })).toEqual({ filtered: 0, summed: 1 });
  },
);

it('reads no row after an append is undone', () => {
  const appended = createNextVersion(createPreaggregatedTable(), [...ROWS, NEW_ROW], ROWS.length);
  expect(countReadRows(createNextVersion(appended, ROWS, ROWS.length), OTHER_FILTERS).summed).toBe(0);
});

it('looks up only the appended row', () => {
  const [keys, names] = [buildTextColumn(['P0', 'P9']), buildTextColumn(['Tea', 'Rice'])];
  const table = createTable(FIELD_TYPES, ROWS);
  lookUpColumn(table.columns.get('product'), keys, names);
  vi.clearAllMocks();
  lookUpColumn(createNextVersion(table, [...ROWS, NEW_ROW], ROWS.length).columns.get('product'), keys, names);
  expect(takeRows.mock.calls.map(([, rows]) => rows.length)).toEqual([1]);
});

it.each([1, 3])('looks up a time by its day in a block of %i rows', (rowCount) => {
  const calendar = createTable({ day: 'date', name: 'text' }, [['2026-03-10', 'Fair']]).columns;
  const table = createTable({ time: 'datetime' }, Array(rowCount).fill(['2026-03-10 09:30']));
  const names = lookUpColumn(table.columns.get('time'), calendar.get('day'), calendar.get('name'));
  expect(readCell(names, 0)).toBe('Fair');
});

it('sorts no rows again when queries by date alternate between a budget and none', () => {
  const table = createTable(FIELD_TYPES, ROWS);
  function runDashboard() {
    for (const metric of ['[Revenue]', '[Revenue] - target([Revenue])'])
      runSummary(
        table,
        { dimensions: ['day'], metrics: [metric] },
        createRequest({ filters: FIRST_FILTERS }),
      );
  }
  range(SCANS_PER_BUILD).forEach(runDashboard);
  vi.clearAllMocks();
  runDashboard();
  expect(permuteValues).not.toHaveBeenCalled();
});

it('keeps the number of blocks logarithmic in the number of loads', () => {
  let table = createTable(FIELD_TYPES, []);
  for (const rowCount of range(ROWS.length))
    table = createNextVersion(table, ROWS.slice(0, rowCount + 1), rowCount);
  expect(listBlocks(table.columns.get('day'), ROWS.length).length).toBeLessThan(Math.log2(ROWS.length));
});

it('admits one build of millions of rows in a call, and the next in a later call', () => {
  const rowCount = MAX_BUILT_ROWS_PER_CALL;
  const request = { key: 'large', tableRowCount: rowCount, missingRowCount: rowCount };
  const scans = createScanCache();
  const admittedScans = range(3 * SCANS_PER_BUILD).filter(() => admitBuild(request, scans));
  expect(admittedScans).toEqual([SCANS_PER_BUILD - 1]);
  expect(admitBuild(request, createScanCache())).toBe(true);
});
