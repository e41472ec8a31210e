import type { Calendar } from '@core/time/calendar';
import type { WidgetOptions } from '@core/widgets/widgets';

import { type Aggregate, aggregateRows } from '../aggregate';
import type { DimensionGroupings } from '../composite-groupings';
import { groupByValue } from '../dictionary';
import type { Measure } from '../measure';
import type { Predicate } from '../predicates';
import type { Selection } from '../selection';
import type { Column, Table } from '../table';

/** A KPI, line or bar widget that is bound to a table. */
export interface ChartQuery {
  table: Table;
  calendar: Calendar;
  measure: Measure;
  /** The caller's filters and the widget's own. */
  predicates: readonly Predicate[];
  /** The rows that pass `predicates`. */
  selection: Selection;
  groupings?: DimensionGroupings;
  options: WidgetOptions & Required<Pick<WidgetOptions, 'comparison'>>;
  pageIndex: number;
}

/** The query's measure for each distinct value of `column`. */
export function aggregateByValue(
  { table, selection, measure, groupings }: ChartQuery,
  column: Column,
): Aggregate {
  return aggregateRows(table, selection, groupings?.get(column) ?? groupByValue(column), measure);
}
