import type { z } from 'zod';

import { DomainError } from '../../errors/domain-error';
import { getWidgetMeasure } from '../../metrics/measures';
import type { Query } from '../../queries/query';
import { grainSchema } from '../../time/calendar';
import { buildCrosstabQuery, extraDimensionSchema } from '../crosstab-options';
import { sharedOptionsSchema } from '../shared-options';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

/** Every name needs a label, and twelve months and the blanks still fit a phone. */
const MAX_TEXT_COLUMNS = 13;

export const heatmapSchema = createDefinitionSchema(
  'heatmap',
  sharedOptionsSchema
    .pick({ format: true, denominator: true, metric: true, window: true })
    .extend({ grain: grainSchema, columnDimension: extraDimensionSchema }),
);

export const HEATMAP_TRAITS: WidgetTraits = {
  content: 'measure',
  dimensionTypes: ['text', 'date', 'number'],
  isSequential: false,
  defaultComparison: 'none',
};

export function buildHeatmapQuery(definition: z.output<typeof heatmapSchema>): Query<'crosstab'> {
  const measures = [{ measure: getWidgetMeasure(definition) }];
  const { options } = definition;
  if (!options.columnDimension) throw new DomainError('dimensionMissing');
  return {
    ...buildCrosstabQuery({ ...definition, options: { ...options, measures } }),
    pivot: { ...options.columnDimension, maxTextHeaderCount: MAX_TEXT_COLUMNS },
  };
}
