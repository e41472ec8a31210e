import type { CellValue, Field } from '@core/datasets/fields';
import type { ResultDimension } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';
import type { Group, Series, Timeline, ChartResult } from '@core/queries/results';
import { addPeriods, formatIsoDate, type IsoDate, LAST_DAY, parseIsoDate } from '@core/time/calendar';
import { formatIsoDateTime, isIsoDateTime, parseIsoDateTime, SECONDS_PER_HOUR } from '@core/time/date-time';

type GroupedResult = Pick<ChartResult, 'dimension' | 'groups' | 'timeline' | 'split'>;
type Category = Pick<Group, 'label' | 'other'>;

function createDrillFilter(field: Field, op: Filter['op'], values: CellValue[]): Filter {
  return { field: field.name, type: field.type, op, values, scope: 'drill' };
}

function invertFilter(filter: Filter): Filter {
  return { ...filter, exclude: true };
}

export function createValueFilter(field: Field, categories: readonly Category[]): Filter {
  const values = categories.map(({ label }) =>
    field.type === 'number' && label !== null ? Number(label) : label,
  );
  return createDrillFilter(field, 'in', values);
}

function createCategoryFilter(field: Field, category: Category, siblings: readonly Category[]): Filter {
  if (!category.other) return createValueFilter(field, [category]);
  return invertFilter(
    createValueFilter(
      field,
      siblings.filter(({ other }) => !other),
    ),
  );
}

/** The day, or for a time the second, before or after `bound`. */
function getAdjacentBound(bound: IsoDate, step: -1 | 1): IsoDate {
  return isIsoDateTime(bound)
    ? formatIsoDateTime(parseIsoDateTime(bound) + step)
    : formatIsoDate(parseIsoDate(bound) + step);
}

function getPeriodLastDate(start: IsoDate, { grain }: Pick<Timeline, 'grain'>): IsoDate {
  if (grain === 'hour') return formatIsoDateTime(parseIsoDateTime(start) + SECONDS_PER_HOUR - 1);
  return formatIsoDate(Math.min(addPeriods(parseIsoDate(start), grain, 1) - 1, LAST_DAY));
}

function createOtherDatesFilters(
  field: Field,
  { range, otherRange }: Timeline,
  hasBlanks: boolean,
): Filter[] {
  if (otherRange && otherRange.to < range.from) {
    return [createDrillFilter(field, 'between', [null, getAdjacentBound(range.from, -1)])];
  }
  if (otherRange && otherRange.from > range.to) {
    return [createDrillFilter(field, 'between', [getAdjacentBound(range.to, 1), null])];
  }
  const outsideRange = invertFilter(createDrillFilter(field, 'between', [range.from, range.to]));
  return hasBlanks ? [outsideRange, invertFilter(createDrillFilter(field, 'in', [null]))] : [outsideRange];
}

function createDimensionFilters({ dimension, groups, timeline }: GroupedResult, group: Group): Filter[] {
  if (!dimension) return [];
  if (group.bin) return [createDrillFilter(dimension, 'between', [group.bin.from, group.bin.last])];
  if (!timeline || group.label === null) return [createCategoryFilter(dimension, group, groups)];
  if (group.other) {
    const hasBlanks = groups.some(({ label }) => label === null);
    return createOtherDatesFilters(dimension, timeline, hasBlanks);
  }
  return [createDrillFilter(dimension, 'between', [group.label, getPeriodLastDate(group.label, timeline)])];
}

function createCumulativeFilters(result: GroupedResult, group: Group): Filter[] {
  const { dimension, groups, timeline } = result;
  if (!dimension) return [];
  if (group.bin) return [createDrillFilter(dimension, 'between', [null, group.bin.last])];
  if (timeline && group.label !== null && !group.other) {
    return [createDrillFilter(dimension, 'between', [null, getPeriodLastDate(group.label, timeline)])];
  }
  // Beside periods and bins, Other and the blanks are no step of the running total.
  if (timeline || groups.some(({ bin }) => bin)) return createDimensionFilters(result, group);
  if (group.other) return [];
  const index = groups.findIndex(({ label }) => label === group.label);
  return [createValueFilter(dimension, groups.slice(0, index + 1))];
}

export function getSeriesFilters({ split }: GroupedResult, series?: Series): Filter[] {
  return split && series ? [createCategoryFilter(split.field, series, split.series)] : [];
}

/** The drill filter for one group of a crosstab's dimension. Among periods, Other holds all before the first. */
export function createLabelFilter(
  dimension: ResultDimension,
  category: Category,
  siblings: readonly Category[],
): Filter {
  const { grain } = dimension;
  const start = category.other ? siblings.find(({ other }) => !other)?.label : category.label;
  if (!grain || !start) return createCategoryFilter(dimension, category, siblings);
  const bounds = category.other
    ? [null, getAdjacentBound(start, -1)]
    : [start, getPeriodLastDate(start, { grain })];
  return createDrillFilter(dimension, 'between', bounds);
}

/**
 * The drill filters that, added to the filters of the request that gave `result`, select exactly
 * the rows of `group`, or of its part in `series`. A KPI's group needs none.
 */
export function getGroupFilters(result: GroupedResult, group: Group, series?: Series): Filter[] {
  return [...createDimensionFilters(result, group), ...getSeriesFilters(result, series)];
}

/** Like `getGroupFilters`, for the rows behind a running total: those of `group` and of all before it. */
export function getRunningTotalFilters(result: GroupedResult, group: Group, series?: Series): Filter[] {
  return [...createCumulativeFilters(result, group), ...getSeriesFilters(result, series)];
}
