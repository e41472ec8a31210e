import type { z } from 'zod';

import { forecastPeriodsSchema } from '../../forecast/forecast';
import type { Query } from '../../queries/query';
import { crosstabOptionsSchema, listMeasureFormulas } from '../crosstab-options';
import { buildAxisQuery } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

const MEASURE_COUNTS = { min: 2, max: 4 };

export const comboSchema = createDefinitionSchema(
  'combo',
  sharedOptionsSchema.pick({ sort: true, topCount: true, grain: true, isBinned: true, window: true }).extend({
    measures: crosstabOptionsSchema.shape.measures.max(MEASURE_COUNTS.max),
    forecastPeriods: forecastPeriodsSchema,
  }),
);

export const COMBO_TRAITS: WidgetTraits = {
  content: 'measures',
  measureCounts: MEASURE_COUNTS,
  dimensionTypes: ['date', 'text', 'number'],
  isSequential: false,
  defaultComparison: 'none',
};

/** The first measure chooses and orders the groups, and is the one that is forecast. */
export function buildComboQuery(definition: z.output<typeof comboSchema>): Query<'chart'> {
  const metrics = listMeasureFormulas(definition.options.measures);
  return {
    ...buildAxisQuery({ ...definition, aggregation: 'count' }, COMBO_TRAITS),
    metrics,
    forecastPeriods: definition.options.forecastPeriods,
  };
}
