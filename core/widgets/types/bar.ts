import { z } from 'zod';

import { isAdditive } from '../../queries/aggregations';
import type { Query } from '../../queries/query';
import { buildAxisQuery } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const barSchema = createDefinitionSchema(
  'bar',
  sharedOptionsSchema.omit({ target: true }).extend({
    /** How the bars of a split are drawn; default `stacked`. */
    seriesLayout: z.enum(['stacked', 'grouped', 'percent']),
  }),
);

export const BAR_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: ['text', 'date', 'number'],
  isSequential: false,
  defaultComparison: 'none',
};

export function buildBarQuery(definition: z.output<typeof barSchema>): Query<'chart'> {
  const isMix = definition.options.seriesLayout === 'percent' && isAdditive(definition);
  return { isMix, ...buildAxisQuery(definition, BAR_TRAITS) };
}
