import type { PivotHeader, ResultDimension } from '@core/queries/crosstab';
import { OTHER_LABEL } from '@core/queries/results';

import { groupSeparately } from '../dictionary';
import { mergeGroupings } from '../kernels/regroup-rows';
import { sortRange } from '../kernels/sort-range';
import { isYearColumn } from '../profile';
import { compareByLabel, compareByValue, hasOwnOrder } from '../summary/group-order';
import type { Grouping } from '../table';
import { getOwnColumn } from '../targets/extended-table';
import { selectGroups } from './cell-sets';
import { aggregateLeaves, type Cube, type CubeDimension, isPartialPeriod } from './cube';

/** A dimension whose codes are the indexes of `headers`. One more code takes the values that are not shown. */
export interface Pivot extends CubeDimension {
  headers: PivotHeader[];
}

export interface MergedPivot extends Pivot {
  /** The number of values that Other merges, or 0. */
  otherCount: number;
}

/** Whether the groups of `dimension` run in the order of their labels unless the reader sorts them. */
export function isOrderedDimension({ column }: CubeDimension): boolean {
  return hasOwnOrder(column) || isYearColumn(getOwnColumn(column));
}

export function describeDimension(dimension: CubeDimension): ResultDimension {
  const { field, grain } = dimension;
  return { ...field, ...(grain && { grain }), hasOwnOrder: isOrderedDimension(dimension) };
}

function mergeIntoHeaders(dimension: CubeDimension, headers: PivotHeader[], toHeader: Grouping): Pivot {
  return {
    ...dimension,
    headers,
    byValue: mergeGroupings(dimension.byValue, toHeader),
    getLabel: (code) => (headers[code]?.other ? null : (headers[code]?.label ?? null)),
  };
}

/** `count` of `codes` in display order: the latest periods or years, or else those with the largest first metric. */
function pickNamedCodes(cube: Cube, dimension: CubeDimension, codes: Int32Array, count: number): Int32Array {
  const { column, byValue, grain } = dimension;
  const level = { column, valueCodes: groupSeparately(byValue.groupCount).codes };
  const byLabel = compareByLabel(level, 'asc');
  const isByLabel = isOrderedDimension(dimension) || column.type === 'number';
  if (grain || isYearColumn(getOwnColumn(column)) || (isByLabel && count === codes.length)) {
    return sortRange(codes, byLabel, codes.length - count, codes.length);
  }
  const values = aggregateLeaves(cube, cube.query).merge(byValue).computeValues();
  const largest = sortRange(codes, compareByValue(level, values, 'desc'), 0, count);
  return isByLabel ? largest.sort(byLabel) : largest;
}

/** At most `maxHeaderCount` headers for the values `codes` of `dimension`. */
export function createPivot(
  cube: Cube,
  dimension: CubeDimension,
  codes: Int32Array,
  maxHeaderCount: number,
): MergedPivot {
  const hasOther = codes.length > maxHeaderCount;
  const namedCodes = pickNamedCodes(cube, dimension, codes, hasOther ? maxHeaderCount - 1 : codes.length);
  const headers = Array.from(namedCodes, (code): PivotHeader => {
    const label = dimension.getLabel(code);
    return isPartialPeriod(dimension, label) ? { label, partial: true } : { label };
  });
  const isOtherFirst = hasOther && dimension.grain !== undefined;
  const otherIndex = isOtherFirst ? 0 : headers.length;
  if (hasOther) headers.splice(otherIndex, 0, { label: OTHER_LABEL, other: true });

  const headerIndexes = new Uint32Array(dimension.byValue.groupCount).fill(headers.length);
  for (const code of codes) headerIndexes[code] = otherIndex;
  namedCodes.forEach((code, index) => (headerIndexes[code] = isOtherFirst ? index + 1 : index));
  return {
    ...mergeIntoHeaders(dimension, headers, { codes: headerIndexes, groupCount: headers.length + 1 }),
    otherCount: codes.length - namedCodes.length,
  };
}

/** `pivot` with only the header at `index`. */
export function selectHeader(pivot: Pivot, index: number): Pivot {
  return mergeIntoHeaders(
    pivot,
    [pivot.headers[index]!],
    selectGroups(Int32Array.of(index), pivot.byValue.groupCount),
  );
}
