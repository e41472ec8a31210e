import type { QueryRequest } from '@core/api/queries';
import { type Dataset, getMainDateField } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { formatMeasure } from '@core/metrics/measures';
import { isBudgetTarget } from '@core/metrics/targets';
import type { Filter } from '@core/queries/filters';
import { createPeriodFilter } from '@core/queries/period-filters';
import type { SummaryResult } from '@core/queries/results';
import { type WidgetDefinition, widgetDefinitionSchema } from '@core/widgets/widgets';

import { listMatchedFields } from '@/components/metrics/budget-match';

const MAX_BREAKDOWN_COUNT = 2;

/** A metric against its budget: in total, by month, by the budget's fields, and by both. Null without a budget. */
export function proposeBudgetWidgets(
  actuals: Dataset,
  metric: string,
  datasets: readonly Dataset[],
): WidgetDefinition[] | null {
  const target = findField(actuals.metrics, metric)?.target ?? null;
  const budget = isBudgetTarget(target) ? datasets.find(({ id }) => id === target.datasetId) : undefined;
  if (!budget) return null;
  const matchedFields = listMatchedFields(actuals, budget);
  const date = matchedFields.find(({ name }) => name === getMainDateField(actuals)?.name);
  const categories = matchedFields.filter(({ type }) => type !== 'date').slice(0, MAX_BREAKDOWN_COUNT);
  const base = { datasetId: actuals.id, options: { metric, comparison: 'none' } };
  return [
    { ...base, type: 'kpi', options: { metric } },
    ...(date
      ? [{ ...base, type: 'bar', dimension: date.name, options: { ...base.options, grain: 'month' } }]
      : []),
    ...categories.map(({ name }) => ({ ...base, type: 'bar', dimension: name })),
    ...(date && categories[0]
      ? [
          {
            ...base,
            type: 'pivot',
            dimension: categories[0].name,
            options: {
              measures: [{ measure: { metric }, calculations: ['variance'] }],
              columnDimension: { field: date.name, grain: 'month' },
              isShaded: true,
            },
          },
        ]
      : []),
  ].map((definition) => widgetDefinitionSchema.parse(definition));
}

/**
 * The dates of the budget of `metric`, so that a value and its share of the budget describe the same rows.
 * Null if they do so without a period, or the budget has not begun.
 */
export async function proposeBudgetPeriod(
  datasetId: string,
  metric: string,
  readSummary: (request: QueryRequest<'query'>) => Promise<Pick<SummaryResult, 'targetNotes' | 'today'>>,
): Promise<Filter | null> {
  const { targetNotes, today } = await readSummary({
    kind: 'query',
    datasetId,
    dimensions: [],
    metrics: [`target(${formatMeasure({ metric })})`],
  });
  const range = targetNotes?.hasUncoveredRows ? targetNotes.range : undefined;
  return range && range.from <= today ? createPeriodFilter(range) : null;
}
