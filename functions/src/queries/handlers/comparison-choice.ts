import { findField } from '@core/datasets/fields';
import type { ComparisonChoice } from '@core/queries/comparisons';
import type { Query } from '@core/queries/query';

import { resolveDateField } from '../../engine/query/plan-chart';
import type { DataSource } from '../data-source';

/**
 * Choosing a base amounts to filtering by the date field without the widget's own filters on it. A viewer may do
 * that only if the field is open and the widget has no such filter.
 */
export async function canChooseComparison(
  query: Query<'chart'>,
  choice: ComparisonChoice,
  source: DataSource,
): Promise<boolean> {
  if (source.canBuild || choice === 'target' || choice === 'none') return true;
  // A chart's periods are compared along its axis, which may be another date than the one its total compares.
  const axisField = findField(source.fields, query.dimensions[0]?.field ?? '');
  const dateFields = [resolveDateField(query, source), axisField].flatMap((field) =>
    field?.type === 'date' ? [field] : [],
  );
  const openFields = await source.getOpenFields();
  return (
    dateFields.every(({ name }) => findField(openFields, name)) &&
    !query.filters.some(({ field }) => findField(dateFields, field))
  );
}

export function applyComparisonChoice(query: Query<'chart'>, choice: ComparisonChoice): Query<'chart'> {
  const singleQuery = { ...query, addsPreviousYear: false };
  if (choice !== 'target') return { ...singleQuery, comparison: choice, omitsTarget: choice === 'none' };
  // A single value keeps its comparison, which decides the period that its target is for.
  return query.dimensions.length === 0 ? singleQuery : { ...singleQuery, comparison: 'none' };
}
