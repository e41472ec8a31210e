import { mergeCounts } from '../kernels/accumulate';
import { countBlanks, countRows } from '../scans';
import type { Selection } from '../selection';
import type { Column, Grouping } from '../table';

export interface Counts {
  rowCounts: Int32Array;
  /** Rows whose measure is not blank. The same array as `rowCounts` if the column has no blanks. */
  valueCounts: Int32Array;
}

export function scanCounts(selection: Selection, grouping: Grouping, column: Column | null): Counts {
  const rowCounts = countRows(selection, grouping);
  const blankCounts = column && countBlanks(selection, grouping, column);
  const valueCounts = blankCounts?.map((blankCount, group) => rowCounts[group]! - blankCount) ?? rowCounts;
  return { rowCounts, valueCounts };
}

export function mergeAllCounts(counts: Counts, target: Grouping): Counts {
  const rowCounts = mergeCounts(counts.rowCounts, target);
  const hasBlanks = counts.valueCounts !== counts.rowCounts;
  return { rowCounts, valueCounts: hasBlanks ? mergeCounts(counts.valueCounts, target) : rowCounts };
}
