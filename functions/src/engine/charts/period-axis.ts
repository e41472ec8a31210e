// What the axis of calendar periods and the axis of hours share. Their values are epoch days or epoch seconds.
import { MAX_GROUPS } from '@core/common/limits';
import { OTHER_LABEL } from '@core/queries/results';

import { BLANK_CODE, FIRST_VALUE_CODE, getSortedValues, groupCodesByRange } from '../dictionary';
import { mergeCounts } from '../kernels/accumulate';
import type { Range } from '../ranges';
import type { DateColumn, NumberColumn } from '../table';
import { clampPageIndex } from '../table-page';
import type { Axis, GroupHeader } from './axis';

interface AxisRows {
  column: DateColumn | NumberColumn;
  /** The selected rows by code. */
  rowCounts: Int32Array;
}

/** The starts of one page of periods, ascending. `listStarts` gives those of the latest periods, descending. */
export function selectPage(
  { column, rowCounts, chartedRanges }: AxisRows & { chartedRanges: Range[] },
  pageIndex: number,
  listStarts: (maxCount: number) => number[],
): { starts: number[]; hasEarlierPage: boolean } {
  const starts = listStarts((pageIndex + 1) * MAX_GROUPS + 1);
  const hasUnchartedRows = () => mergeCounts(rowCounts, groupCodesByRange(column, chartedRanges)).at(-1)! > 0;
  const needsOther = starts.length > MAX_GROUPS || (starts.length === MAX_GROUPS && hasUnchartedRows());
  const pageSize = needsOther ? MAX_GROUPS - 1 : MAX_GROUPS;
  const offset = pageSize * clampPageIndex(pageIndex, starts.length, pageSize);
  return {
    starts: starts.slice(offset, offset + pageSize).reverse(),
    hasEarlierPage: starts.length > offset + pageSize,
  };
}

/** The first and the last value that has rows and that `codes` puts into `group`. */
function findGroupExtent(
  { column, rowCounts }: AxisRows,
  codes: Uint32Array,
  group: number,
): Range | undefined {
  const values = getSortedValues(column);
  let extent: Range | undefined;
  for (let code = FIRST_VALUE_CODE; code < values.length; code++) {
    if (codes[code] !== group || rowCounts[code] === 0) continue;
    extent ??= { from: values[code]!, to: values[code]! };
    extent.to = values[code]!;
  }
  return extent;
}

/** `periods`, then Other for the rows outside them, then the blanks. `otherRange` is absent if Other holds blanks. */
export function createPeriodAxis(
  { column, rowCounts }: AxisRows,
  periods: readonly Range[],
  periodHeaders: readonly GroupHeader[],
): Axis & { otherRange?: Range } {
  const headers = [...periodHeaders];
  const { codes } = groupCodesByRange(column, periods);
  const otherRange = findGroupExtent({ column, rowCounts }, codes, periods.length);
  if (otherRange) headers.push({ label: OTHER_LABEL, other: true });
  const hasBlanks = rowCounts[BLANK_CODE]! > 0;
  const areBlanksInOther = hasBlanks && headers.length === MAX_GROUPS;
  if (!areBlanksInOther) {
    codes[BLANK_CODE] = headers.length;
    if (hasBlanks) headers.push({ label: null });
  }

  // A running total opens with all earlier rows, so a period has the same value on every page.
  const getRunningGroups = () =>
    groupCodesByRange(
      column,
      periods.map(({ from, to }, index) => ({ from: index === 0 ? -Infinity : from, to })),
    );
  return {
    headers,
    groups: { codes, groupCount: headers.length + 1 },
    getRunningGroups,
    isContinuous: true,
    otherRange: areBlanksInOther ? undefined : otherRange,
  };
}
