import { type Field, findField } from '@core/datasets/fields';
import type { ComparisonChoice } from '@core/queries/comparisons';
import { type CrosstabColumn, isChangeCalculation, isTargetCalculation } from '@core/queries/crosstab';
import type { Filter } from '@core/queries/filters';
import type { Query } from '@core/queries/query';

import type { ScanCache } from '../../engine/scan-cache';
import { resolveDateField } from '../../engine/query/plan-chart';
import type { DataSource } from '../data-source';
import { bindFilters } from '../execute-query';

type ComparingQuery = Query<'chart'> | Query<'crosstab'> | Query<'waterfall'>;

export function isComparingQuery(query: Pick<Query, 'shape'>): query is ComparingQuery {
  return query.shape === 'chart' || query.shape === 'crosstab' || query.shape === 'waterfall';
}

/** Periods are compared along their dimension, which may be another date than the one that the total compares. */
function listComparedFields(query: ComparingQuery, source: DataSource): Field[] {
  const totalField = query.shape === 'chart' ? resolveDateField(query, source) : source.mainDate;
  const dimensions =
    query.shape === 'crosstab' ? query.dimensions.concat(query.pivot ?? []) : query.dimensions.slice(0, 1);
  return [totalField, ...dimensions.map(({ field }) => findField(source.fields, field))].flatMap((field) =>
    field?.type === 'date' ? [field] : [],
  );
}

/**
 * Choosing a base amounts to filtering by the date field without the widget's own filters on it. A viewer may do
 * that only if the field is open and the widget has no such filter, or the period lifts it.
 */
export async function canChooseComparison(
  query: ComparingQuery,
  choice: ComparisonChoice,
  source: DataSource,
  { filters, scans }: { filters: readonly Filter[]; scans: ScanCache },
): Promise<boolean> {
  if (source.canBuild || choice === 'target' || choice === 'none') return true;
  const dateFields = listComparedFields(query, source);
  const openFields = await source.getOpenFields();
  if (!dateFields.every(({ name }) => findField(openFields, name))) return false;
  const { boundQuery } = await bindFilters(query, source, filters, scans);
  return !boundQuery.filters.some(({ field }) => findField(dateFields, field));
}

export function applyComparisonChoice(query: Query<'chart'>, choice: ComparisonChoice): Query<'chart'> {
  const singleQuery = { ...query, addsPreviousYear: false };
  if (choice !== 'target') return { ...singleQuery, comparison: choice, omitsTarget: choice === 'none' };
  // A single value keeps its comparison, which decides the period that its target is for.
  return query.dimensions.length === 0 ? singleQuery : { ...singleQuery, comparison: 'none' };
}

/** A waterfall is nothing without a base, so `none` leaves it its own. */
export function applyWaterfallChoice(
  query: Query<'waterfall'>,
  choice: ComparisonChoice,
): Query<'waterfall'> {
  if (choice === 'none') return query;
  return choice === 'target'
    ? { ...query, prefersTarget: true }
    : { ...query, base: choice, prefersTarget: false };
}

/** As in a KPI, a metric keeps at most one change. A metric that is left without columns shows its value. */
export function applyCrosstabChoice(query: Query<'crosstab'>, choice: ComparisonChoice): Query<'crosstab'> {
  const base = choice === 'none' || choice === 'target' ? undefined : choice;
  const columns = query.metrics.flatMap((_formula, metricIndex): CrosstabColumn[] => {
    const ownColumns = query.columns.filter((column) => column.metricIndex === metricIndex);
    const change = base && ownColumns.find(({ calculation }) => isChangeCalculation(calculation));
    const keptColumns = ownColumns
      .filter((column) => column === change || !isChangeCalculation(column.calculation))
      .filter(({ calculation }) => choice !== 'none' || !isTargetCalculation(calculation));
    return keptColumns.length > 0 ? keptColumns : [{ metricIndex, calculation: 'value' }];
  });
  let { order } = query;
  if (order?.columnIndex !== undefined) {
    const columnIndex = columns.indexOf(query.columns[order.columnIndex]!);
    order = columnIndex < 0 ? undefined : { ...order, columnIndex };
  }
  return {
    ...query,
    order,
    columns: columns.map((column) =>
      isChangeCalculation(column.calculation) ? { ...column, base } : column,
    ),
  };
}
