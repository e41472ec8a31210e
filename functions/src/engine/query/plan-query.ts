import type { Field } from '@core/datasets/fields';
import type { MetricTarget } from '@core/metrics/targets';
import type { Query, QueryShape } from '@core/queries/query';
import type { TablePage } from '@core/queries/results';

import type { DimensionGroupings } from '../composite-groupings';
import type { ScanCache } from '../memoize';
import { compileMetric } from '../metrics/compile-metric';
import { selectMetricRows } from '../metrics/metric-rows';
import { compileOwnFilters, type Predicate } from '../predicates';
import { selectRows } from '../selection';
import { computeSummary, type SummaryData } from '../summary/compute-summary';
import { truncateDates } from '../summary/levels';
import { getColumn, requireField, type Table } from '../table';
import { readTablePage } from '../table-page';
import { alignTargets, listAlignedFields, type TargetUse } from '../targets/align-targets';
import type { Budgets } from '../targets/budget';
import { createTargetUse } from '../targets/target-use';
import { applyWindow } from './apply-window';
import type { QueryScope, ShapePlan } from './plan';
import { type ChartResultData, planChart } from './plan-chart';

interface DataByShape {
  summary: SummaryData;
  chart: ChartResultData;
  rows: { table: TablePage };
}

export type QueryData<Shape extends QueryShape> = DataByShape[Shape] & { rowCount: number };

/** A validated query. It names the columns that it needs before any of them is loaded. */
interface QueryPlan<Shape extends QueryShape> extends Pick<ShapePlan<unknown>, 'dimension'> {
  /** The caller's filters and the query's own. */
  predicates: readonly Predicate[];
  fieldNames: string[];
  /** The targets that it reads, and the fields by which their budgets are aligned. */
  alignment: { targets: MetricTarget[]; fields: Field[] };
  execute: (
    table: Table,
    scans: ScanCache,
    groupings?: DimensionGroupings,
    budgets?: Budgets,
  ) => QueryData<Shape>;
}

const NO_TARGET_USE: TargetUse = { targets: [], dimensions: [], otherFields: [], mergesValues: false };

function planSummary(query: Query<'summary'>, scope: QueryScope): ShapePlan<SummaryData> {
  const dimensions = query.dimensions.map(({ field, grain }) => ({
    field: requireField(scope.fields, field),
    grain,
  }));
  const metrics = query.metrics.map((formula) => compileMetric(formula, scope));
  return {
    inputs: [...dimensions.map(({ field }) => field), ...metrics.flatMap(({ inputs }) => inputs)],
    targetUse: createTargetUse(metrics, {
      ...NO_TARGET_USE,
      dimensions: dimensions.map(({ field }) => field),
      isByHour: dimensions.some(({ field, grain }) => grain === 'hour' && field.hasTime),
    }),
    compute: ({ table, selection }) => {
      const columns = dimensions.map(({ field, grain }) => {
        const column = getColumn(table, field);
        return column.type === 'date' && grain ? truncateDates(column, grain, scope.calendar) : column;
      });
      return computeSummary(table, selection, { ...query, columns, metrics });
    },
  };
}

function planRows(query: Query<'rows'>, scope: QueryScope): ShapePlan<DataByShape['rows']> {
  const { fields } = scope;
  const { order, pageIndex, rowOffset } = query;
  const columns = [...new Set(query.columns.map((fieldName) => requireField(fields, fieldName)))];
  const sort = order ? { ...order, field: requireField(fields, order.field) } : null;
  const metric = query.metric === undefined ? null : compileMetric(query.metric, scope);
  return {
    inputs: [...columns, ...(sort ? [sort.field] : []), ...(metric?.inputs ?? [])],
    compute: ({ table, selection }) => {
      const shown = metric ? selectMetricRows(table, selection, metric) : selection;
      return {
        rowCount: shown.rows.length,
        table: readTablePage(table, shown, { columns, sort, pageIndex, rowOffset }),
      };
    },
  };
}

const PLANNERS: {
  [Shape in QueryShape]: (query: Query<Shape>, scope: QueryScope) => ShapePlan<DataByShape[Shape]>;
} = { summary: planSummary, chart: planChart, rows: planRows };

/** Validates `query` against the dataset's fields; throws a `DomainError` that names what is wrong. */
export function planQuery<Shape extends QueryShape>(
  query: Query<Shape>,
  scope: QueryScope,
  callerPredicates: readonly Predicate[],
): QueryPlan<Shape> {
  const shape: Shape = query.shape;
  const { inputs, dimension, targetUse = NO_TARGET_USE, compute } = PLANNERS[shape](query, scope);
  // Filters intersect, so their order is free: the caller's come first because all queries of a call share
  // them, and dates last because a comparison needs the selection without them.
  const predicates = [
    ...applyWindow(callerPredicates, query.window, scope),
    ...compileOwnFilters(query.filters, scope.fields, scope.calendar),
  ].sort((left, right) => Number(left.field.type === 'date') - Number(right.field.type === 'date'));
  const alignmentScope = { mainDate: scope.mainDate, calendar: scope.calendar, predicates };
  const alignment = { targets: targetUse.targets, fields: listAlignedFields(targetUse, alignmentScope) };
  const usedFields = [...predicates.map(({ field }) => field), ...inputs, ...alignment.fields];
  return {
    predicates,
    fieldNames: [...new Set(usedFields.map(({ name }) => name))],
    dimension,
    alignment,
    execute: (ownTable, scans, groupings, budgets = new Map()) => {
      const table = alignTargets(ownTable, budgets, targetUse, alignmentScope);
      const selection = selectRows(table, predicates, scans);
      return { rowCount: selection.rows.length, ...compute({ table, predicates, selection, groupings }) };
    },
  };
}
