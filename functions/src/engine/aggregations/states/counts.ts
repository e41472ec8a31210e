import { mergeCounts } from '../../kernels/accumulate';
import { countRows, countValues } from '../../scans';
import type { Selection } from '../../selection';
import type { Column, Grouping } from '../../table';

export interface Counts {
  rowCounts: Int32Array;
  /** Rows whose measure is not blank. The same array as `rowCounts` if the column has no blanks. */
  valueCounts: Int32Array;
}

export function scanCounts(selection: Selection, grouping: Grouping, column: Column | null): Counts {
  const rowCounts = countRows(selection, grouping);
  const valueCounts = column ? countValues(selection, grouping, column) : rowCounts;
  return { rowCounts, valueCounts };
}

export function mergeAllCounts(counts: Counts, target: Grouping): Counts {
  const rowCounts = mergeCounts(counts.rowCounts, target);
  if (counts.valueCounts === counts.rowCounts) return { rowCounts, valueCounts: rowCounts };
  return { rowCounts, valueCounts: mergeCounts(counts.valueCounts, target) };
}
