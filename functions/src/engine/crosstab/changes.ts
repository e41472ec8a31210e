// The change of a cell is the one that a KPI shows when the reader drills into that cell.
import type { Operands } from '@core/queries/crosstab';
import { type Grain, GRAINS, parseIsoDate } from '@core/time/calendar';
import { least, range, sort } from 'd3-array';

import { aggregateRows } from '../aggregate';
import { readValues } from '../charts/axis';
import type { ChartQuery } from '../charts/chart-query';
import { findQueryRanges, getComparedRanges } from '../charts/comparison';
import { type DateScope, replaceDateFilters } from '../charts/date-scope';
import { getPairs } from '../composite-groupings';
import { groupByValue, groupCodesByRange } from '../dictionary';
import { formatDayRange, getEnclosingRange, intersectRanges, type Range } from '../ranges';
import type { ComparedRanges } from '../time/compared-ranges';
import { getWholePeriod } from '../time/periods';
import type { CellSet } from './cell-sets';
import { aggregateLeaves, type Cube, type CubeDimension } from './cube';

/** One metric of a cube under one kind of comparison. */
export interface ChangeScope {
  cube: Cube;
  query: ChartQuery;
  dateScope: DateScope;
}

/** The days to read for the period with the code `periodCode`. */
interface PeriodRange extends Range {
  periodCode: number;
}

/** The ranges that cells without a period compare. Null if they have no change. */
export function findTotalRanges({ cube, query, dateScope }: ChangeScope): ComparedRanges | null {
  // Below a column of periods, the change of the latest month would pass for that of the total.
  const isMisleading =
    cube.dimensions.some(({ grain }) => grain) && dateScope.filteredRanges[0]?.from === -Infinity;
  return isMisleading ? null : getComparedRanges(query, dateScope);
}

function findPeriodRanges(
  { query, dateScope }: ChangeScope,
  label: string,
  grain: Grain,
): ComparedRanges | null {
  const period = getWholePeriod(parseIsoDate(label), grain, query.calendar);
  return findQueryRanges(query, {
    ...dateScope,
    filteredRanges: intersectRanges(dateScope.filteredRanges, [period]),
    step: { unit: grain, count: 1 },
  });
}

/** Lists of disjoint, ascending ranges. Bases overlap around a leap day, and where a weekend lies between. */
function separateOverlaps(ranges: readonly PeriodRange[]): PeriodRange[][] {
  const layers: PeriodRange[][] = [];
  for (const days of sort(ranges, ({ from }) => from)) {
    const layer = layers.find((candidate) => candidate.at(-1)!.to < days.from);
    if (layer) layer.push(days);
    else layers.push([days]);
  }
  return layers;
}

/** The metric in each cell of `set`, with the cell's period replaced by that period's entry in `ranges`. */
function readPeriodRanges(
  { cube, query, dateScope }: ChangeScope,
  set: CellSet,
  periods: CubeDimension,
  ranges: readonly PeriodRange[],
): (number | null)[] {
  const categories = set.dimensions.filter(({ grain }) => !grain);
  const getKey = (periodCode: number, getCode: (dimension: CubeDimension) => number) =>
    categories.reduce(
      (key, dimension) => key * dimension.byValue.groupCount + getCode(dimension),
      periodCode,
    );
  const cells = range(set.cellCount);
  const cellsByKey = new Map(
    cells.map((cell) => [
      getKey(set.getCode(periods, cell), (dimension) => set.getCode(dimension, cell)),
      cell,
    ]),
  );
  const leafDays = getPairs(cube.byRow, groupByValue(dateScope.column));

  const values = cells.map((): number | null => null);
  for (const layer of separateOverlaps(ranges)) {
    const rangeIndexes = groupCodesByRange(dateScope.column, layer).codes;
    const codes = leafDays.toOuter.codes.map((leaf, pair) => {
      const days = layer[rangeIndexes[leafDays.toInner.codes[pair]!]!];
      const cell = days && cellsByKey.get(getKey(days.periodCode, ({ byValue }) => byValue.codes[leaf]!));
      return cell ?? set.cellCount;
    });
    const { table, selection, metric } = replaceDateFilters(query, dateScope, getEnclosingRange(layer));
    const byCell = aggregateRows(table, selection, leafDays.byRow, metric).merge({
      codes,
      groupCount: set.cellCount + 1,
    });
    const layerValues = readValues(byCell, metric, true);
    const periodCodes = new Set(layer.map(({ periodCode }) => periodCode));
    for (const cell of cells)
      if (periodCodes.has(set.getCode(periods, cell))) values[cell] = layerValues[cell]!;
  }
  return values;
}

/** `periods` is the date dimension of `set` with the finest grain. */
function comparePeriods(
  scope: ChangeScope,
  set: CellSet,
  periods: CubeDimension,
  grain: Grain,
): (Operands | null)[] {
  const periodCodes = range(set.cellCount).map((cell) => set.getCode(periods, cell));
  const rangesByCode = new Map<number, ComparedRanges>();
  for (const code of new Set(periodCodes)) {
    const label = periods.getLabel(code);
    const ranges = label === null ? null : findPeriodRanges(scope, label, grain);
    if (ranges) rangesByCode.set(code, ranges);
  }
  const readSide = (side: 'current' | 'previous') =>
    readPeriodRanges(
      scope,
      set,
      periods,
      Array.from(rangesByCode, ([periodCode, ranges]) => ({ ...ranges[side], periodCode })),
    );
  const [currentValues, baseValues] = [readSide('current'), readSide('previous')];
  return periodCodes.map((code, cell) => {
    const compared = rangesByCode.get(code);
    if (!compared) return null;
    const ranges = { current: formatDayRange(compared.current), previous: formatDayRange(compared.previous) };
    return { current: currentValues[cell]!, base: baseValues[cell]!, ranges };
  });
}

/** Returns a function that gives the compared values of a set's cells. A cell without a change has no entry. */
export function createChangeReader(scope: ChangeScope): (set: CellSet) => (Operands | null)[] {
  const { cube, query, dateScope } = scope;
  const ranges = findTotalRanges(scope);
  const aggregates = (ranges ? [ranges.current, ranges.previous] : []).map((days) =>
    aggregateLeaves(cube, replaceDateFilters(query, dateScope, days)),
  );

  return (set) => {
    const dateDimensions = set.dimensions.filter(({ grain }) => grain);
    // As with a filter on another date, that date's period would cut into the base.
    if (dateDimensions.some(({ field }) => field.name !== dateScope.field.name)) return [];
    const periods = least(dateDimensions, ({ grain }) => GRAINS.indexOf(grain!));
    // Fixed dates are a base for the whole range, not for each of its periods.
    if (periods && typeof query.options.comparison === 'object') return [];
    if (periods?.grain) return comparePeriods(scope, set, periods, periods.grain);
    const [currentValues = [], baseValues = []] = aggregates.map((aggregate) =>
      readValues(aggregate.merge(set.byCell), query.metric, true),
    );
    return currentValues.map((current, cell) => ({ current, base: baseValues[cell]! }));
  };
}
