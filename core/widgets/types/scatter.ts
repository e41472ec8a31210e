import type { z } from 'zod';

import { DomainError } from '../../errors/domain-error';
import type { Query } from '../../queries/query';
import { crosstabOptionsSchema, listMeasureFormulas } from '../crosstab-options';
import { buildQueryBase } from '../query-builders';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

const MEASURE_COUNTS = { min: 2, max: 2 };

/** The first of `measures` runs up the side, as in every other chart, and the second along the bottom. */
export const scatterSchema = createDefinitionSchema(
  'scatter',
  crosstabOptionsSchema
    .pick({ grain: true, window: true })
    .extend({ measures: crosstabOptionsSchema.shape.measures.max(MEASURE_COUNTS.max) }),
);

export const SCATTER_TRAITS: WidgetTraits = {
  content: 'measures',
  measureCounts: MEASURE_COUNTS,
  dimensionTypes: ['text', 'number', 'date'],
  isSequential: false,
  defaultComparison: 'none',
};

export function buildScatterQuery(definition: z.output<typeof scatterSchema>): Query<'scatter'> {
  const { measures, grain = 'day' } = definition.options;
  const [y, x] = listMeasureFormulas(measures);
  if (!definition.dimension) throw new DomainError('dimensionMissing');
  if (!x) throw new DomainError('measureMissing');
  return {
    shape: 'scatter',
    ...buildQueryBase(definition),
    dimensions: [{ field: definition.dimension, grain }],
    metrics: [x, y],
  };
}
