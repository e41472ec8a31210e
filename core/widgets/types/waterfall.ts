import { z } from 'zod';

import { DomainError } from '../../errors/domain-error';
import { formatMeasure, getWidgetMeasure } from '../../metrics/measures';
import type { Query } from '../../queries/query';
import { buildQueryBase } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const WATERFALL_BASES = ['previous-period', 'previous-year', 'target'] as const;
export const DEFAULT_STEP_COUNT = 6;

export const waterfallSchema = createDefinitionSchema(
  'waterfall',
  sharedOptionsSchema
    .pick({
      format: true,
      topCount: true,
      goodDirection: true,
      denominator: true,
      metric: true,
      window: true,
    })
    .extend({
      /** Where it starts. Default, and for `target` if the metric has none: the previous period. */
      base: z.enum(WATERFALL_BASES),
    }),
);

export const WATERFALL_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: ['text', 'number'],
  isSequential: false,
  defaultComparison: 'previous-period',
};

export function buildWaterfallQuery(definition: z.output<typeof waterfallSchema>): Query<'waterfall'> {
  const { base, topCount = DEFAULT_STEP_COUNT } = definition.options;
  if (!definition.dimension) throw new DomainError('dimensionMissing');
  return {
    shape: 'waterfall',
    ...buildQueryBase(definition),
    dimensions: [{ field: definition.dimension }],
    metrics: [formatMeasure(getWidgetMeasure(definition))],
    base: base === 'previous-year' ? base : 'previous-period',
    prefersTarget: base === 'target',
    topCount,
  };
}
