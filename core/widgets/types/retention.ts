import { z } from 'zod';

import { fieldNameSchema } from '../../datasets/fields';
import { DomainError } from '../../errors/domain-error';
import { formatMeasure } from '../../metrics/measures';
import type { Query } from '../../queries/query';
import { grainSchema } from '../../time/calendar';
import { buildQueryBase } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const DEFAULT_COHORT_GRAIN = 'month';

/** `dimension` is the date of a customer's activity. */
export const retentionSchema = createDefinitionSchema(
  'retention',
  z.object({
    customerField: fieldNameSchema,
    /** A calculated field with each customer's first date. With it, a drill-down selects a cohort. */
    cohortField: fieldNameSchema,
    grain: grainSchema,
    window: sharedOptionsSchema.shape.window,
  }),
);

export const RETENTION_TRAITS: WidgetTraits = {
  content: 'measures',
  dimensionTypes: ['date'],
  isSequential: true,
  defaultComparison: 'none',
};

export function buildRetentionQuery(definition: z.output<typeof retentionSchema>): Query<'retention'> {
  const { customerField, cohortField, grain = DEFAULT_COHORT_GRAIN } = definition.options;
  if (!definition.dimension || !customerField) throw new DomainError('dimensionMissing');
  return {
    shape: 'retention',
    ...buildQueryBase(definition),
    dimensions: [{ field: definition.dimension, grain }],
    metrics: [formatMeasure({ field: customerField, aggregation: 'distinct' })],
    customerField,
    cohortField,
  };
}
