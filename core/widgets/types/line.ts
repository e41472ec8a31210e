import type { z } from 'zod';

import { forecastPeriodsSchema } from '../../forecast/forecast';
import type { Query } from '../../queries/query';
import { buildAxisQuery } from '../query-builders';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const lineSchema = createDefinitionSchema(
  'line',
  sharedOptionsSchema.omit({ target: true }).extend({
    /** The periods to forecast, of the chart's grain. */
    forecastPeriods: forecastPeriodsSchema,
  }),
);

export const LINE_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: ['date', 'number', 'text'],
  isSequential: true,
  defaultComparison: 'previous-period',
};

export function buildLineQuery(definition: z.output<typeof lineSchema>): Query<'chart'> {
  return { forecastPeriods: definition.options.forecastPeriods, ...buildAxisQuery(definition, LINE_TRAITS) };
}
