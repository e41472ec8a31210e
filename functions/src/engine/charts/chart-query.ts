import type { TargetKind } from '@core/metrics/targets';
import type { ChartDimension, GroupOrder, Query } from '@core/queries/query';
import type { Calendar } from '@core/time/calendar';

import { type Aggregate, aggregateRows } from '../aggregate';
import { groupByValue } from '../dictionary';
import type { Memo } from '../memo';
import { hasTargetTerm, type Metric } from '../metrics/metric';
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
  /** What only this query and its copies share. */
  memo: Memo;
}

/** The query's metric for each distinct value of `column`. */
export function aggregateByValue({ table, selection, metric }: ChartQuery, column: Column): Aggregate {
  return aggregateRows(table, selection, groupByValue(column), metric);
}

/** Runs `compute` once for the queries of a call that have the same filters and `inputs`. Keep its result small. */
export function shareByFilters<Value>(
  { selection }: ChartQuery,
  name: string,
  inputs: unknown[],
  compute: () => Value,
): Value {
  return selection.identity.getOrCompute(name, inputs, compute);
}

/** As `shareByFilters`, for queries that have the same metric too. A target is aligned for each query anew. */
export function shareByMetric<Value>(
  query: ChartQuery,
  name: string,
  inputs: unknown[],
  compute: () => Value,
): Value {
  const { metric } = query;
  return hasTargetTerm(metric.expression)
    ? compute()
    : shareByFilters(query, name, [metric, ...inputs], compute);
}
