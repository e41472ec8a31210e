import type { Field } from '@core/datasets/fields';
import type { MetricTarget } from '@core/metrics/targets';
import type { Query, QueryShape } from '@core/queries/query';
import type { TablePage } from '@core/queries/results';

import type { CrosstabData } from '../crosstab/compute-crosstab';
import type { ScanCache } from '../memoize';
import { compileMetric } from '../metrics/compile-metric';
import { listRowTerms } from '../metrics/metric';
import { selectMetricRows } from '../metrics/metric-rows';
import { compileOwnFilters, type Predicate } from '../predicates';
import { countSelectedRows } from '../scans';
import type { ScatterData } from '../scatter/compute-scatter';
import { filterRows, selectRows } from '../selection';
import { computeInSteps, runSteps, type Steps } from '../steps';
import { computeSummary, type SummaryData } from '../summary/compute-summary';
import { truncateDates } from '../summary/levels';
import { getColumn, requireField, type Table } from '../table';
import { readTablePage } from '../table-page';
import { alignTargets, listAlignedFields, type TargetUse } from '../targets/align-targets';
import type { Budgets } from '../targets/budget';
import { createTargetUse } from '../targets/target-use';
import type { WaterfallData } from '../waterfall/compute-waterfall';
import { applyWindow } from './apply-window';
import type { QueryScope, ShapePlan } from './plan';
import { type ChartResultData, planChart } from './plan-chart';
import { planCrosstab } from './plan-crosstab';
import { planRetention, planScatter, planWaterfall, type RetentionData } from './plan-cubes';
import { prepareEncodings, prepareFilter } from './prepare-encodings';

interface DataByShape {
  summary: SummaryData;
  chart: ChartResultData;
  rows: { table: TablePage };
  crosstab: CrosstabData;
  scatter: ScatterData;
  waterfall: WaterfallData;
  retention: RetentionData;
}

export type QueryData<Shape extends QueryShape> = DataByShape[Shape] & { rowCount: number };

type PlanInputs = [table: Table, scans: ScanCache, budgets?: Budgets];

/** A validated query. It names the columns that it needs before any of them is loaded. */
interface QueryPlan<Shape extends QueryShape> {
  /** The caller's filters and the query's own. */
  predicates: readonly Predicate[];
  fieldNames: string[];
  /** The targets that it reads, and the fields by which their budgets are aligned. */
  alignment: { targets: MetricTarget[]; fields: Field[] };
  /** The most aggregates that one of its metrics holds at once. */
  termCount: number;
  execute: (...inputs: PlanInputs) => QueryData<Shape>;
  executeInSteps: (...inputs: PlanInputs) => Steps<QueryData<Shape>>;
}

const NO_BUDGETS: Budgets = new Map();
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
    metrics,
    sortedFields: dimensions.map(({ field }) => field),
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
    *compute({ table, selection }) {
      const shown = metric ? selectMetricRows(table, selection, metric) : selection;
      return {
        rowCount: shown.rows.length,
        table: yield* readTablePage(table, shown, { columns, sort, pageIndex, rowOffset }),
      };
    },
  };
}

const PLANNERS: {
  [Shape in QueryShape]: (query: Query<Shape>, scope: QueryScope) => ShapePlan<DataByShape[Shape]>;
} = {
  summary: planSummary,
  chart: planChart,
  rows: planRows,
  crosstab: planCrosstab,
  scatter: planScatter,
  waterfall: planWaterfall,
  retention: planRetention,
};

function* executeShapePlan<Data>(
  shapePlan: ShapePlan<Data>,
  predicates: readonly Predicate[],
  scans: ScanCache,
  createTable: () => Table,
): Steps<Data & { rowCount: number }> {
  const table = createTable();
  yield* prepareEncodings(table, shapePlan);
  let selection = selectRows(table, [], scans);
  for (const predicate of predicates) {
    const column = getColumn(table, predicate.field);
    yield* prepareFilter(column, predicate);
    selection = filterRows(selection, column, predicate);
    if (!selection.definition) yield;
  }
  const data = yield* computeInSteps(() => shapePlan.compute({ table, predicates, selection }));
  return { rowCount: countSelectedRows(selection), ...data };
}

/** Validates `query` against the dataset's fields; throws a `DomainError` that names what is wrong. */
export function planQuery<Shape extends QueryShape>(
  query: Query<Shape>,
  scope: QueryScope,
  callerPredicates: readonly Predicate[],
): QueryPlan<Shape> {
  const shape: Shape = query.shape;
  const shapePlan = PLANNERS[shape](query, scope);
  const { inputs, metrics = [], targetUse = NO_TARGET_USE } = shapePlan;
  // Filters intersect, so their order is free: the caller's come first because all queries of a call share
  // them, and dates last because a comparison needs the selection without them.
  const predicates = applyWindow(callerPredicates, query, scope)
    .concat(compileOwnFilters(query.filters, scope.fields, scope.calendar))
    .sort((left, right) => Number(left.field.type === 'date') - Number(right.field.type === 'date'));
  const alignmentScope = { mainDate: scope.mainDate, calendar: scope.calendar, predicates };
  const alignment = { targets: targetUse.targets, fields: listAlignedFields(targetUse, alignmentScope) };
  const usedFields = [...predicates.map(({ field }) => field), ...inputs, ...alignment.fields];

  const executeInSteps = (...[ownTable, scans, budgets = NO_BUDGETS]: PlanInputs) =>
    executeShapePlan(shapePlan, predicates, scans, () =>
      alignTargets(ownTable, budgets, targetUse, alignmentScope),
    );

  return {
    predicates,
    fieldNames: [...new Set(usedFields.map(({ name }) => name))],
    alignment,
    termCount: Math.max(0, ...metrics.map(({ expression }) => listRowTerms(expression).length)),
    execute: (...planInputs) => runSteps(executeInSteps(...planInputs)),
    executeInSteps,
  };
}
