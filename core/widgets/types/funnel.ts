import { z } from 'zod';

import { MAX_CELL_LENGTH, MAX_GROUPS } from '../../common/limits';
import type { Query } from '../../queries/query';
import { crosstabOptionsSchema, listMeasureFormulas } from '../crosstab-options';
import { buildQueryBase } from '../query-builders';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

/** Its stages are the values of `dimension` or, without one, its measures. */
export const funnelSchema = createDefinitionSchema(
  'funnel',
  crosstabOptionsSchema.pick({ measures: true, window: true }).extend({
    /** The values to show, in order. Default: all, in the field's own order or else from the largest. */
    stages: z.array(z.string().max(MAX_CELL_LENGTH)).min(1).max(MAX_GROUPS),
    /** A row names only the furthest stage that it has reached, so it also counts for the earlier ones. */
    isCumulative: z.boolean(),
  }),
);

export const FUNNEL_TRAITS: WidgetTraits = {
  content: 'measures',
  dimensionTypes: ['text'],
  isSequential: true,
  defaultComparison: 'none',
};

export function buildFunnelQuery(definition: z.output<typeof funnelSchema>): Query<'crosstab'> {
  const { dimension, options } = definition;
  const metrics = listMeasureFormulas(options.measures).slice(0, dimension ? 1 : undefined);
  return {
    shape: 'crosstab',
    ...buildQueryBase(definition),
    dimensions: dimension ? [{ field: dimension }] : [],
    metrics,
    columns: metrics.map((_formula, metricIndex) => ({ metricIndex, calculation: 'value' })),
  };
}
