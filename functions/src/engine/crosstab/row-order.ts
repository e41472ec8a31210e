import type { CrosstabOrder } from '@core/queries/crosstab';
import { getGroupKey } from '@core/queries/group-key';

import type { Comparator } from '../kernels/sort-range';
import { compareByLabel, compareByValue } from '../summary/group-order';
import { type CellSet, createRowSet, createTotalSet, crossWithPivot } from './cell-sets';
import type { ColumnReader } from './column-plans';
import type { Cube } from './cube';
import { isOrderedDimension, type Pivot, selectHeader } from './pivot';

interface RowOrder {
  order: CrosstabOrder | undefined;
  pivot: Pivot | null;
  /** Reads the column that `order` names, or else the first. */
  readSortColumn: ColumnReader;
}

/** Orders `groups` of the level at `levelIndex`. An order by label leaves the inner level in its default order. */
export function createRowComparator(
  cube: Cube,
  levelIndex: number,
  groups: Int32Array,
  { order, pivot, readSortColumn }: RowOrder,
): Comparator {
  const level = cube.levels[levelIndex]!;
  const valueOrder = order?.columnIndex === undefined ? undefined : order;
  if (order && !valueOrder && levelIndex === 0) return compareByLabel(level, order.direction);
  if (!valueOrder && isOrderedDimension(cube.dimensions[levelIndex]!)) return compareByLabel(level, 'asc');

  const headerIndex =
    pivot?.headers.findIndex((header) => getGroupKey(header) === valueOrder?.headerKey) ?? -1;
  const header = pivot && headerIndex >= 0 ? selectHeader(pivot, headerIndex) : null;
  const narrowToHeader = (set: CellSet) => (header ? crossWithPivot(set, header) : set);
  const { values } = readSortColumn(
    narrowToHeader(createRowSet(cube, levelIndex, groups)),
    narrowToHeader(createTotalSet(cube)),
  );
  const cellsPerGroup = header?.byValue.groupCount ?? 1;
  const valuesByGroup = new Float64Array(level.groups.groupCount);
  groups.forEach((group, index) => (valuesByGroup[group] = values[index * cellsPerGroup] ?? NaN));
  return compareByValue(level, valuesByGroup, valueOrder?.direction ?? 'desc');
}
