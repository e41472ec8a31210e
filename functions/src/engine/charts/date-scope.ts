import { isDeepStrictEqual } from 'node:util';

import type { Field } from '@core/datasets/fields';
import type { RelativeRange } from '@core/time/relative-range';

import { findCodeRange, FIRST_VALUE_CODE } from '../dictionary';
import { getObjectId } from '../memoize';
import { getOperandRanges, type Predicate } from '../predicates';
import { complementDayRanges, intersectRanges, type Range, UNBOUNDED_RANGE } from '../ranges';
import { shareScan } from '../selection';
import { type DateColumn, getColumn } from '../table';
import type { ChartQuery } from './chart-query';
import { findDateExtent } from './date-extent';

export type DateField = Field & { type: 'date' };

/** What the data and the filters say about the days of one date field. */
export interface DateScope {
  field: DateField;
  column: DateColumn;
  /** The dataset's first and last day, without strays. Null if no row has a date. */
  extent: Range | null;
  /** The days that the filters admit. */
  filteredRanges: Range[];
  /** The filtered days that a chart covers. */
  chartedRanges: Range[];
  /** Set if `filteredRanges` is exactly this relative range. */
  relative?: RelativeRange;
}

export function getAdmittedDays(predicate: Predicate): Range[] {
  const ranges = getOperandRanges(predicate);
  return predicate.isExcluded ? complementDayRanges(ranges) : ranges;
}

function clipToExtent(ranges: Range[], extent: Range | null): Range[] {
  return extent ? intersectRanges(ranges, [extent]) : [];
}

function listDaysWithin(column: DateColumn, ranges: Range[]): Int32Array {
  return Int32Array.from(
    ranges.flatMap((range) => [...column.days.subarray(...findCodeRange(column, range))]),
  );
}

function createDateScope({ table, predicates, calendar }: ChartQuery, field: DateField): DateScope {
  const column = getColumn(table, field);
  const datePredicates = predicates.filter((predicate) => predicate.field.name === field.name);
  const filteredRanges = datePredicates.map(getAdmittedDays).reduce(intersectRanges, [UNBOUNDED_RANGE]);
  const extent = findDateExtent(column.days.subarray(FIRST_VALUE_CODE), calendar.today);

  let chartedRanges = clipToExtent(filteredRanges, extent);
  if (chartedRanges.length === 0) {
    // A filter that admits nothing but stray dates asks to see them.
    const strayExtent = findDateExtent(listDaysWithin(column, filteredRanges), calendar.today);
    chartedRanges = clipToExtent(filteredRanges, strayExtent);
  }

  const relative = datePredicates.find(
    (predicate) => predicate.relative && isDeepStrictEqual(getOperandRanges(predicate), filteredRanges),
  )?.relative;
  return { field, column, extent, filteredRanges, chartedRanges, relative };
}

/** Shared by the widgets of a call that have the same filters. */
export function getDateScope(query: ChartQuery, field: DateField): DateScope {
  const relativeRanges = query.predicates.map(({ relative }) => relative);
  const key = JSON.stringify(['date-scope', getObjectId(getColumn(query.table, field)), relativeRanges]);
  return shareScan(query.selection, key, () => createDateScope(query, field));
}
