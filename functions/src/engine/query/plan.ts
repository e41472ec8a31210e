import type { Field } from '@core/datasets/fields';
import type { Calendar } from '@core/time/calendar';

import type { MetricScope } from '../metrics/compile-metric';
import type { Metric } from '../metrics/metric';
import type { Predicate } from '../predicates';
import type { Selection } from '../selection';
import type { Steps } from '../steps';
import type { Table } from '../table';
import type { TargetUse } from '../targets/align-targets';

/** What a query is validated against. It says nothing of the rows. */
export interface QueryScope extends MetricScope {
  calendar: Calendar;
}

export interface FilteredTable {
  table: Table;
  /** The caller's filters and the query's own. */
  predicates: readonly Predicate[];
  /** The rows that pass `predicates`. */
  selection: Selection;
}

/** The part of a plan that depends on the query's shape. */
export interface ShapePlan<Data> {
  /** The fields that `compute` reads, possibly repeated. */
  inputs: Field[];
  /** From `createTargetUse`. `compute` then gets a table that is extended by the rows of those targets. */
  targetUse?: TargetUse;
  /** For `prepareEncodings`: the metrics that `compute` evaluates, and the fields whose labels it sorts. */
  metrics?: Metric[];
  sortedFields?: Field[];
  compute: (filteredTable: FilteredTable) => Data | Steps<Data>;
}
