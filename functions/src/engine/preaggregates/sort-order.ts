// Sorted by the filtered columns, the rows that any filters on those columns select are a few slices.
import { createSharedCache } from '../../memory/shared-cache';
import { BLANK_CODE, groupAll, groupByValue } from '../dictionary';
import { accumulateRowCounts } from '../kernels/accumulate';
import { listAllRows } from '../kernels/filter-rows';
import { rankNumbers } from '../kernels/rank-numbers';
import { numberPairs, pickSampleRows } from '../kernels/regroup-rows';
import { takeGroups, takeNumbers } from '../kernels/take-rows';
import { getPrefixId, getRangeLength, type RowRange } from '../lineage';
import type { Column, Grouping } from '../table';

/** The runs of sorted rows that are equal in one key column and in all before it. Each run is a node of a trie. */
export interface KeyLevel {
  /** Node `i` of the previous level has the nodes from `childOffsets[i]` up to `childOffsets[i + 1]`. */
  childOffsets: Int32Array;
  /** Node `i` has the positions from `rowOffsets[i]` up to `rowOffsets[i + 1]`. */
  rowOffsets: Int32Array;
  /** One row of each node. It stands in for the node's value, whose dictionary code a load may change. */
  sampleRows: Int32Array;
  /** Each node's number or epoch day, ascending within its parent, after NaN for the blank. Empty for text. */
  values: Float64Array;
}

export interface SortOrder {
  /** Identifies `positions`. */
  id: number;
  /** Rows count from its start. */
  block: RowRange;
  /** Each row's index among the sorted rows. */
  positions: Int32Array;
  /** The whole block as one node, then a level for each key column. */
  levels: KeyLevel[];
}

const NO_VALUES = new Float64Array(0);

const orders = createSharedCache<SortOrder>();
/** An order also serves its leading key columns alone. */
const longerOrderKeys = createSharedCache<{ key: string }>();
let nextOrderId = 0;

export function sliceGrouping({ codes, groupCount }: Grouping, { start, end }: RowRange): Grouping {
  return { codes: codes.subarray(start, end), groupCount };
}

/** Numbers are ranked within `block`, so that a short block does not need the dictionary of the whole column. */
function groupBlock(column: Column, block: RowRange): Grouping {
  return column.type === 'number'
    ? rankNumbers(column.values.subarray(block.start, block.end))
    : sliceGrouping(groupByValue(column), block);
}

function readKeyValues(column: Column, { start }: RowRange, rows: Int32Array): Float64Array {
  if (column.type === 'text') return NO_VALUES;
  if (column.type === 'number') return takeNumbers(column.values.subarray(start), rows);
  const days = new Float64Array(rows.length);
  for (let node = 0; node < days.length; node++) {
    const code = column.codes[start + rows[node]!]!;
    days[node] = code === BLANK_CODE ? NaN : column.days[code]!;
  }
  return days;
}

/** Where each group would start if the entries were sorted by group, and where the last would end. */
function listGroupOffsets(grouping: Grouping): Int32Array {
  const counts = accumulateRowCounts(listAllRows(grouping.codes.length), grouping);
  const offsets = new Int32Array(counts.length + 1);
  for (let group = 0; group < counts.length; group++) offsets[group + 1] = offsets[group]! + counts[group]!;
  return offsets;
}

function isAscending(codes: Uint32Array): boolean {
  for (let row = 1; row < codes.length; row++) if (codes[row]! < codes[row - 1]!) return false;
  return true;
}

/** A counting sort. `offsets` holds the first position of each code. */
function assignPositions(codes: Uint32Array, offsets: Int32Array): Int32Array {
  const nextPositions = offsets.slice();
  const positions = new Int32Array(codes.length);
  for (let row = 0; row < positions.length; row++) positions[row] = nextPositions[codes[row]!]!++;
  return positions;
}

function sortBlock(block: RowRange, keyColumns: readonly Column[], tableRowCount: number): SortOrder {
  const rowCount = getRangeLength(block);
  const levels: KeyLevel[] = [
    {
      childOffsets: Int32Array.of(0, 1),
      rowOffsets: Int32Array.of(0, rowCount),
      sampleRows: Int32Array.of(0),
      values: NO_VALUES,
    },
  ];
  let byNode = groupAll(rowCount);
  for (const column of keyColumns) {
    const byParent = byNode;
    byNode = numberPairs(byParent, groupBlock(column, block));
    const sampleRows = pickSampleRows(byNode);
    levels.push({
      childOffsets: listGroupOffsets(takeGroups(byParent, sampleRows)),
      rowOffsets: listGroupOffsets(byNode),
      sampleRows,
      values: readKeyValues(column, block, sampleRows),
    });
  }
  // Rows that were loaded in this order take views of columns instead of sorted copies. Not so a shorter block,
  // whose views would keep each version of the whole column alive.
  const positions =
    rowCount === tableRowCount && isAscending(byNode.codes)
      ? listAllRows(rowCount)
      : assignPositions(byNode.codes, levels.at(-1)!.rowOffsets);
  return { id: nextOrderId++, block, positions, levels };
}

function getOrderKey({ start, end }: RowRange, keyColumns: readonly Column[]): string {
  return `${start}-${end}/${keyColumns.map((column) => getPrefixId(column, end)).join()}`;
}

/** A cached order of `block` whose key columns start with `keyColumns`. */
export function findSortOrder(block: RowRange, keyColumns: readonly Column[]): SortOrder | undefined {
  const key = getOrderKey(block, keyColumns);
  return orders.get(key) ?? orders.get(longerOrderKeys.get(key)?.key ?? key);
}

export function createSortOrder(
  block: RowRange,
  keyColumns: readonly Column[],
  tableRowCount: number,
): SortOrder {
  const key = getOrderKey(block, keyColumns);
  const order = sortBlock(block, keyColumns, tableRowCount);
  orders.set(key, order);
  for (let length = 1; length < keyColumns.length; length++) {
    const leadingColumns = keyColumns.slice(0, length);
    if (!findSortOrder(block, leadingColumns))
      longerOrderKeys.set(getOrderKey(block, leadingColumns), { key });
  }
  return order;
}
