import { type Calendar, getPeriodStart } from '@core/time/calendar';
import type { TimeGrain } from '@core/time/date-time';

import type { Aggregate } from '../aggregate';
import { buildDateColumn } from '../build-column';
import { getPairs } from '../composite-groupings';
import { BLANK_CODE, groupAll, groupByValue, groupSeparately } from '../dictionary';
import { mergeGroupings } from '../kernels/regroup-rows';
import { recordDerivation } from '../lineage';
import { getOrEncode } from '../memoize';
import type { Column, DateColumn, Grouping } from '../table';
import { getHourColumn } from '../time-columns';

/** The groups of one dimension within those of the dimensions before it. */
export interface Level {
  column: Column;
  /** Merges the groups of the last level into this level's. */
  groups: Grouping;
  /** For each of this level's groups, the code of its value in `column`. */
  valueCodes: Uint32Array;
}

/** `aggregate`, which is by group of the last level, for each group of `level`. */
export function computeLevelValues(
  aggregate: Aggregate,
  levels: readonly Level[],
  level: Level,
): Float64Array {
  // A percentile would sort its rows again for a merge that changes nothing.
  return (level === levels.at(-1) ? aggregate : aggregate.merge(level.groups)).computeValues();
}

/** `column` with each date replaced by the start of its period. */
export function truncateDates(column: DateColumn, grain: TimeGrain, calendar: Calendar): Column {
  if (grain === 'hour') return column.seconds ? getHourColumn(column) : column;
  const name = JSON.stringify(['periods', grain, calendar.weekStart, calendar.fiscalYearStartMonth]);
  return getOrEncode(name, [column], () => {
    const periods = buildDateColumn(
      Array.from(column.days, (day, code) =>
        code === BLANK_CODE ? NaN : getPeriodStart(day, grain, calendar),
      ),
    );
    const toPeriod = { codes: new Uint32Array(periods.codes), groupCount: periods.days.length };
    const { codes } = mergeGroupings(groupByValue(column), toPeriod);
    return recordDerivation({ ...periods, codes }, name, [column]);
  });
}

/** Groups rows by all `columns`. Memory follows the row count, however many combinations are possible. */
export function nestColumns(
  columns: readonly Column[],
  rowCount: number,
): { byRow: Grouping; levels: Level[] } {
  let byRow = groupAll(rowCount);
  let levels: Level[] = [];
  for (const column of columns) {
    const pairs = getPairs(byRow, groupByValue(column));
    byRow = pairs.byRow;
    levels = [
      ...levels.map((level) => ({ ...level, groups: mergeGroupings(pairs.toOuter, level.groups) })),
      { column, groups: groupSeparately(byRow.groupCount), valueCodes: pairs.toInner.codes },
    ];
  }
  return { byRow, levels };
}
