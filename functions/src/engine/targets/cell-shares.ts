import type { GroupedRows } from '../aggregations/aggregate-function';
import { getObjectId, memoizeOn } from '../memoize';
import { getGroupingId } from '../scans';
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

function collectCellShares(
  aligned: AlignedBudget,
  rows: Int32Array,
  { codes, groupCount, columns }: Grouping,
): CellShare[] {
  const { cells, dayCounts, periodLengths, spreadRowCounts, offset } = aligned;
  const { shares, addShare } = createShareCollector(groupCount);
  // A group of values holds all days between two of its own. A merged one, such as Other, need not.
  const hasAdjacentDays = groupCount === 1 || columns !== undefined;
  for (let i = 0; i < rows.length;) {
    const row = rows[i]!;
    const cell = cells[row - offset]!;
    const spreadRowCount = spreadRowCounts[cell]!;
    const lastRow = rows[i + spreadRowCount - 1];
    const isWholeCell =
      hasAdjacentDays &&
      lastRow !== undefined &&
      cells[lastRow - offset] === cell &&
      codes[lastRow] === codes[row];
    addShare(cell, codes[row]!, isWholeCell ? periodLengths[cell]! : dayCounts[row - offset]!);
    i += isWholeCell ? spreadRowCount : 1;
  }
  return shares;
}

/** The budget's days that pass the selection's filters, by cell and group. */
export function listCellShares(
  aligned: AlignedBudget,
  { selection, grouping }: GroupedRows,
): readonly CellShare[] {
  return memoizeOn(aligned, `shares:${getObjectId(selection.identity)}:${getGroupingId(grouping)}`, () =>
    collectCellShares(aligned, selection.selectAmong(aligned.rows).rows, grouping),
  );
}

export function mergeCellShares(source: readonly CellShare[], target: Grouping): CellShare[] {
  const { shares, addShare } = createShareCollector(target.groupCount);
  for (const { cell, group, dayCount } of source) addShare(cell, target.codes[group]!, dayCount);
  return shares;
}

export function isWholePeriod({ periodLengths }: AlignedBudget, { cell, dayCount }: CellShare): boolean {
  return dayCount === periodLengths[cell];
}
