import { sum } from 'd3-array';

import { createSharedCache } from '../../memory/shared-cache';
import type { Slices } from '../kernels/filter-rows';
import { permuteValues } from '../kernels/take-rows';
import { getPrefixId, getRangeLength, listBlocks } from '../lineage';
import { getObjectId } from '../memoize';
import type { ScanPart } from '../scan-parts';
import type { Selection } from '../selection';
import type { Column, Grouping } from '../table';
import { admitBuild } from './admission';
import { type CellTree, coverSlices, getCellTree, hasCellTree, reduceCover } from './cell-tree';
import { countSlicedItems, findSlices } from './find-slices';
import { listSortKeys, type SortKey } from './sort-keys';
import { createSortOrder, findSortOrder, type SortOrder } from './sort-order';

/** What the groupings of one selection share during a call. */
interface SelectionPlan {
  tableRowCount: number;
  keys: SortKey[];
  keyColumns: Column[];
  /** By the id of a grouping's codes. Null if the rows must be scanned. */
  partsByGrouping: Map<number | null, ScanPart[] | null>;
}

const sortedValues = createSharedCache();

/** Null if no pre-aggregate can serve the selection. */
function getPlan({ identity, definition }: Selection): SelectionPlan | null {
  if (!definition || definition.tableRowCount === 0) return null;
  const { filters, tableRowCount } = definition;
  return identity.getOrCompute('plan', [], () => {
    const keys = listSortKeys(filters, tableRowCount);
    return (
      keys && {
        tableRowCount,
        keys,
        keyColumns: keys.map(({ column }) => column),
        partsByGrouping: new Map(),
      }
    );
  });
}

/** Parallel to `orders`. Null if the selected rows lie too scattered in any of them. */
function getSlices(
  { identity }: Selection,
  plan: SelectionPlan,
  orders: readonly SortOrder[],
): Slices[] | null {
  const sliceLists = orders.map((order) =>
    identity.getOrCompute('slices', [order.id], () => findSlices(order, plan.keys, plan.tableRowCount)),
  );
  return sliceLists.every((slices) => slices !== null) ? sliceLists : null;
}

function createPart({ id, block, positions }: SortOrder, tree: CellTree, slices: Slices): ScanPart {
  const cells = { tree, cover: coverSlices(tree, slices) };
  return {
    block,
    arrangeIntegers: (values) => permuteValues(values, positions),
    arrangeNumbers: (values) => permuteValues(values, positions),
    getValues: <Values extends object>(name: string, column: Column, arrangeValues: () => Values) =>
      sortedValues.getOrCompute(`${id}/${name}/${getPrefixId(column, block.end)}`, arrangeValues) as Values,
    reduceValues: (states, reducer, values) => reduceCover(states, cells, reducer, values),
  };
}

function getDemandKey(...columnLists: (readonly Column[])[]): string {
  return columnLists.map((columns) => columns.map((column) => getPrefixId(column, 1)).join()).join('/');
}

/**
 * The rows of `selection` as one part for each block. Null if no pre-aggregate serves them, so that they must be
 * scanned. `measure` is the column that the scan reads, if any.
 */
export function selectParts(selection: Selection, grouping: Grouping, measure?: Column): ScanPart[] | null {
  const isUngrouped = grouping.groupCount === 1;
  const groupedColumns = isUngrouped ? [] : grouping.columns;
  const plan = groupedColumns && getPlan(selection);
  if (!plan) return null;
  const groupingId = isUngrouped ? null : getObjectId(grouping.codes);
  const sharedParts = plan.partsByGrouping.get(groupingId);
  if (sharedParts !== undefined) return sharedParts;

  const { keyColumns, tableRowCount } = plan;
  const leadColumn = keyColumns[0] ?? groupedColumns[0] ?? measure;
  if (!leadColumn) return null;
  const blocks = listBlocks(leadColumn, tableRowCount);
  const cachedOrders = blocks.map((block) => findSortOrder(block, keyColumns));
  const missingRowCount = sum(cachedOrders, (order, index) =>
    order && hasCellTree(order, groupedColumns) ? 0 : getRangeLength(blocks[index]!),
  );
  if (missingRowCount > 0) {
    const key = getDemandKey(keyColumns, groupedColumns);
    if (!admitBuild({ key, tableRowCount, missingRowCount }, selection.scans)) return null;
  }

  const orders = blocks.map(
    (block, index) => cachedOrders[index] ?? createSortOrder(block, keyColumns, tableRowCount),
  );
  const sliceLists = getSlices(selection, plan, orders);
  const parts =
    sliceLists &&
    orders.map((order, index) =>
      createPart(order, getCellTree(order, grouping, groupedColumns), sliceLists[index]!),
    );
  plan.partsByGrouping.set(groupingId, parts);
  return parts;
}

/** The number of rows in `selection`, or null if it takes a scan. It builds nothing. */
export function countPreaggregatedRows(selection: Selection): number | null {
  const plan = getPlan(selection);
  if (!plan) return null;
  const { keyColumns, tableRowCount } = plan;
  if (!keyColumns[0]) return tableRowCount;
  const orders = listBlocks(keyColumns[0], tableRowCount).map((block) => findSortOrder(block, keyColumns));
  const sliceLists = orders.every((order) => order !== undefined) ? getSlices(selection, plan, orders) : null;
  return sliceLists && sum(sliceLists, countSlicedItems);
}
