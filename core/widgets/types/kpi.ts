import type { z } from 'zod';

import type { Query } from '../../queries/query';
import { buildChartQuery } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const kpiSchema = createDefinitionSchema(
  'kpi',
  sharedOptionsSchema.pick({
    format: true,
    grain: true,
    comparison: true,
    dateField: true,
    target: true,
    goodDirection: true,
    denominator: true,
    metric: true,
  }),
);

export const KPI_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: [],
  isSequential: false,
  defaultComparison: 'previous-period',
};

export function buildKpiQuery(definition: z.output<typeof kpiSchema>): Query<'chart'> {
  const sparkline = { field: definition.dimension ?? undefined, grain: definition.options.grain };
  return buildChartQuery(definition, KPI_TRAITS, { dimensions: [], sparkline });
}
