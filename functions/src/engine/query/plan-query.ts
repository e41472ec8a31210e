import type { Query, QueryShape } from '@core/queries/query';
import type { TablePage } from '@core/queries/results';

import type { DimensionGroupings } from '../composite-groupings';
import type { ScanCache } from '../memoize';
import { compileMetric } from '../metrics/compile-metric';
import { compileOwnFilters, type Predicate } from '../predicates';
import { selectRows } from '../selection';
import { computeSummary, type SummaryData } from '../summary/compute-summary';
import { truncateDates } from '../summary/levels';
import { getColumn, requireField, type Table } from '../table';
import { readTablePage } from '../table-page';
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
  execute: (table: Table, scans: ScanCache, groupings?: DimensionGroupings) => QueryData<Shape>;
}

function planSummary(query: Query<'summary'>, scope: QueryScope): ShapePlan<SummaryData> {
  const dimensions = query.dimensions.map(({ field, grain }) => ({
    field: requireField(scope.fields, field),
    grain,
  }));
  const metrics = query.metrics.map((formula) => compileMetric(formula, scope));
  return {
    inputs: [...dimensions.map(({ field }) => field), ...metrics.flatMap(({ inputs }) => inputs)],
    compute: ({ table, selection }) => {
      const columns = dimensions.map(({ field, grain }) => {
        const column = getColumn(table, field);
        return column.type === 'date' && grain ? truncateDates(column, grain, scope.calendar) : column;
      });
      return computeSummary(table, selection, { ...query, columns, metrics });
    },
  };
}

function planRows(query: Query<'rows'>, { fields }: QueryScope): ShapePlan<DataByShape['rows']> {
  const { order, pageIndex, rowOffset } = query;
  const columns = [...new Set(query.columns.map((fieldName) => requireField(fields, fieldName)))];
  const sort = order ? { ...order, field: requireField(fields, order.field) } : null;
  return {
    inputs: sort ? [...columns, sort.field] : columns,
    compute: ({ table, selection }) => ({
      table: readTablePage(table, selection, { columns, sort, pageIndex, rowOffset }),
    }),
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
  const { inputs, dimension, compute } = PLANNERS[shape](query, scope);
  // Filters intersect, so their order is free: the caller's come first because all queries of a call share
  // them, and dates last because a comparison needs the selection without them.
  const predicates = [
    ...callerPredicates,
    ...compileOwnFilters(query.filters, scope.fields, scope.calendar),
  ].sort((left, right) => Number(left.field.type === 'date') - Number(right.field.type === 'date'));
  const usedFields = [...predicates.map(({ field }) => field), ...inputs];
  return {
    predicates,
    fieldNames: [...new Set(usedFields.map(({ name }) => name))],
    dimension,
    execute: (table, scans, groupings) => {
      const selection = selectRows(table, predicates, scans);
      return { rowCount: selection.rows.length, ...compute({ table, predicates, selection, groupings }) };
    },
  };
}
