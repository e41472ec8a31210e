// Rows are scanned into leaves, one for each combination of dimension values. Every cell merges some leaves.
import type { Field } from '@core/datasets/fields';
import { addPeriods, type Grain, GRAINS, parseIsoDate } from '@core/time/calendar';

import { type Aggregate, aggregateRows } from '../aggregate';
import type { ChartQuery } from '../charts/chart-query';
import { type DateField, type DateScope, getDateScope } from '../charts/date-scope';
import { decodeLabel, groupByValue } from '../dictionary';
import { mergeGroupings } from '../kernels/regroup-rows';
import { getEnclosingRange } from '../ranges';
import { countRows } from '../scans';
import type { Selection } from '../selection';
import { type Level, nestColumns, truncateDates } from '../summary/levels';
import { type Column, getColumn, type Grouping, hasType } from '../table';
import { getOwnRows } from '../targets/extended-table';
import { isCovered } from '../time/date-profile';
import { getWholePeriod, isAdmitted } from '../time/periods';

/** Thirteen months reach back to the same month of last year, and a quarter touches fourteen weeks. */
const MAX_AUTOMATIC_PERIOD_COUNT = 14;

export interface BoundDimension {
  field: Field;
  grain?: Grain;
}

export interface CubeDimension extends BoundDimension {
  column: Column;
  /** Gives each leaf the code of its value. */
  byValue: Grouping;
  getLabel: (code: number) => string | null;
  /** For a date field in which any row has a date. */
  dateScope?: DateScope | null;
}

export interface Cube {
  /** The filtered rows, with the first metric. */
  query: ChartQuery;
  /** Gives each row its leaf. */
  byRow: Grouping;
  dimensions: CubeDimension[];
  /** Parallel to `dimensions`. */
  levels: Level[];
  /** The date field that changes go by. */
  dateScope: DateScope | null;
}

function chooseGrain(scope: DateScope | null, requestedGrain: Grain | undefined): Grain {
  if (!scope) return requestedGrain ?? 'month';
  const { profile, chartedRanges, calendar } = scope;
  const { interval, denseGrain } = profile.cadence;
  if (requestedGrain) return GRAINS[Math.max(GRAINS.indexOf(requestedGrain), GRAINS.indexOf(interval.unit))]!;
  const span = chartedRanges.length > 0 ? getEnclosingRange(chartedRanges) : profile.extent;
  const isFitting = (grain: Grain) =>
    addPeriods(getWholePeriod(span.from, grain, calendar).from, grain, MAX_AUTOMATIC_PERIOD_COUNT) > span.to;
  return GRAINS.slice(GRAINS.indexOf(denseGrain)).find(isFitting) ?? 'year';
}

function resolveDimension(query: ChartQuery, { field, grain: requestedGrain }: BoundDimension) {
  if (!hasType(field, 'date')) return { field, column: getColumn(query.table, field) };
  const dateScope = getDateScope(query, field);
  const grain = chooseGrain(dateScope, requestedGrain);
  return {
    field,
    grain,
    dateScope,
    column: truncateDates(getColumn(query.table, field), grain, query.calendar),
  };
}

export function createCube(
  query: ChartQuery,
  boundDimensions: readonly BoundDimension[],
  dateField: DateField | null,
): Cube {
  const resolved = boundDimensions.map((dimension) => resolveDimension(query, dimension));
  const { byRow, levels } = nestColumns(
    resolved.map(({ column }) => column),
    query.table.rowCount,
  );
  const dimensions = levels.map(({ column, groups, valueCodes }, index) => ({
    ...resolved[index]!,
    byValue: mergeGroupings(groups, { codes: valueCodes, groupCount: groupByValue(column).groupCount }),
    getLabel: (code: number) => decodeLabel(column, code),
  }));
  return { query, byRow, dimensions, levels, dateScope: dateField && getDateScope(query, dateField) };
}

export function aggregateLeaves({ byRow }: Cube, { table, selection, metric }: ChartQuery): Aggregate {
  return aggregateRows(table, selection, byRow, metric);
}

export function countLeafRows({ query: { table }, byRow }: Cube, selection: Selection): Int32Array {
  return countRows(selection, getOwnRows({ table, selection, grouping: byRow }).grouping);
}

/** Whether `label` is a period that has not ended, or that a filter or either end of the data cuts short. */
export function isPartialPeriod({ grain, dateScope }: CubeDimension, label: string | null): boolean {
  if (!grain || !dateScope || label === null) return false;
  const period = getWholePeriod(parseIsoDate(label), grain, dateScope.calendar);
  return !isCovered(dateScope.profile, period) || !isAdmitted(dateScope, period);
}
