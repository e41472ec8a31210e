import type { GroupedRows } from '../aggregations/aggregate-function';
import type { Grouping } from '../table';
import type { AlignedBudget } from './extended-table';

/** The days of one budget cell that fall into one group. */
export interface CellShare {
  cell: number;
  group: number;
  dayCount: number;
}

/** Adds up the shares of each cell and group. Those of one cell must be added one after another. */
function createShareCollector(groupCount: number) {
  const shares: CellShare[] = [];
  const latestIndexes = new Int32Array(groupCount).fill(-1);
  function addShare(cell: number, group: number, dayCount: number): void {
    const latest = latestIndexes[group]! < 0 ? undefined : shares[latestIndexes[group]!];
    if (latest?.cell === cell) latest.dayCount += dayCount;
    else latestIndexes[group] = shares.push({ cell, group, dayCount }) - 1;
  }
  return { shares, addShare };
}

/** The budget's days that pass the selection's filters, by cell and group. */
export function listCellShares(aligned: AlignedBudget, { selection, grouping }: GroupedRows): CellShare[] {
  const { cells, dayCounts, offset } = aligned;
  const { shares, addShare } = createShareCollector(grouping.groupCount);
  for (const row of selection.selectAmong(aligned.rows).rows) {
    addShare(cells[row - offset]!, grouping.codes[row]!, dayCounts[row - offset]!);
  }
  return shares;
}

export function mergeCellShares(source: readonly CellShare[], target: Grouping): CellShare[] {
  const { shares, addShare } = createShareCollector(target.groupCount);
  for (const { cell, group, dayCount } of source) addShare(cell, target.codes[group]!, dayCount);
  return shares;
}

export function isWholePeriod({ periodLengths }: AlignedBudget, { cell, dayCount }: CellShare): boolean {
  return dayCount === periodLengths[cell];
}
