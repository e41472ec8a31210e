import { z } from 'zod';

import type { Query } from '../../queries/query';
import { buildChartQuery } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const kpiSchema = createDefinitionSchema(
  'kpi',
  sharedOptionsSchema
    .pick({
      format: true,
      grain: true,
      comparison: true,
      dateField: true,
      target: true,
      goodDirection: true,
      denominator: true,
      metric: true,
      window: true,
    })
    .extend({
      /** Shows the change from the year before under that of `comparison`. */
      addsPreviousYear: z.boolean(),
    }),
);

export const KPI_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: [],
  isSequential: false,
  defaultComparison: 'previous-period',
};

export function buildKpiQuery(definition: z.output<typeof kpiSchema>): Query<'chart'> {
  const { grain, addsPreviousYear } = definition.options;
  const sparkline = { field: definition.dimension ?? undefined, grain };
  return { addsPreviousYear, ...buildChartQuery(definition, KPI_TRAITS, { dimensions: [], sparkline }) };
}
