import { groupByValue } from '../dictionary';
import { getPrefixId } from '../lineage';
import type { Column, Grouping } from '../table';
import { groupByBin, type RangeColumn } from './range-bins';

/** What divides the cells of a pre-aggregate: the values of a column, or their bins. */
export type CellKey = { column: Column; isBinned: false } | { column: RangeColumn; isBinned: true };

/** Two keys get the same id only if they divide the first `rowCount` rows alike. */
export function getKeyId({ column, isBinned }: CellKey, rowCount: number): string {
  const prefixId = getPrefixId(column, rowCount);
  return isBinned ? `bins:${prefixId}` : prefixId;
}

export function groupByKey({ column, isBinned }: CellKey): Grouping {
  return isBinned ? groupByBin(column) : groupByValue(column);
}
