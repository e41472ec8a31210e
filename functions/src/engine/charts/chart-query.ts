import type { TargetKind } from '@core/metrics/targets';
import type { ChartDimension, GroupOrder, Query } from '@core/queries/query';
import type { Calendar } from '@core/time/calendar';

import { type Aggregate, aggregateRows } from '../aggregate';
import { groupByValue } from '../dictionary';
import { getObjectId, memoizeOn } from '../memoize';
import type { Metric } from '../metrics/metric';
import type { Predicate } from '../predicates';
import type { Selection } from '../selection';
import type { Column, Table } from '../table';

/** A chart query that is bound to a table. */
export interface ChartQuery {
  table: Table;
  calendar: Calendar;
  metric: Metric;
  /** The target of `metric`, if it has one. */
  target?: { kind: TargetKind; metric: Metric };
  /** The caller's filters and the query's own. */
  predicates: readonly Predicate[];
  /** The rows that pass `predicates`. */
  selection: Selection;
  options: Pick<Query<'chart'>, 'comparison' | 'addsPreviousYear' | 'transform' | 'isMix'> &
    Pick<ChartDimension, 'grain' | 'isBinned' | 'topCount'> & { order?: GroupOrder; seriesCount?: number };
  pageIndex: number;
}

/** The query's metric for each distinct value of `column`. */
export function aggregateByValue(query: ChartQuery, column: Column): Aggregate {
  const { table, selection, metric } = query;
  return memoizeOn(query, `by-value:${getObjectId(column)}`, () =>
    aggregateRows(table, selection, groupByValue(column), metric),
  );
}
