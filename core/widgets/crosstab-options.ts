import { z } from 'zod';

import { fieldNameSchema } from '../datasets/fields';
import { valueFormatSchema } from '../datasets/value-format';
import { DomainError } from '../errors/domain-error';
import { formatMeasure, measureSchema } from '../metrics/measures';
import { goodDirectionSchema } from '../metrics/metrics';
import {
  type Calculation,
  CALCULATIONS,
  type CrosstabColumn,
  crosstabOrderSchema,
} from '../queries/crosstab';
import { MAX_METRICS, type Query } from '../queries/query';
import { grainSchema } from '../time/calendar';
import { buildQueryBase, type DataDefinition } from './query-builders';
import { sharedOptionsSchema } from './shared-options';

export const MARKS = ['bar', 'line'] as const;

/** A measure with the way in which a widget shows it. A named metric brings its own format and good direction. */
const widgetMeasureSchema = z.object({
  measure: measureSchema,
  format: valueFormatSchema.optional(),
  goodDirection: goodDirectionSchema.optional(),
  /** Its columns. Default: `value` alone. */
  calculations: z.array(z.enum(CALCULATIONS)).min(1).max(CALCULATIONS.length).optional(),
  /** How a combo draws it. Default: bars for the first measure, and lines for the others. */
  mark: z.enum(MARKS).optional(),
});
export type WidgetMeasure = z.infer<typeof widgetMeasureSchema>;

export const extraDimensionSchema = z.object({ field: fieldNameSchema, grain: grainSchema.optional() });

/** The options of the types that draw a crosstab. `dimension` is its outer row dimension. */
export const crosstabOptionsSchema = z.object({
  measures: z.array(widgetMeasureSchema).max(MAX_METRICS, `A widget has at most ${MAX_METRICS} measures`),
  /** Of `dimension`. */
  grain: grainSchema,
  innerDimension: extraDimensionSchema,
  groupSort: crosstabOrderSchema.omit({ headerKey: true }),
  window: sharedOptionsSchema.shape.window,
});

interface CrosstabDefinition extends DataDefinition {
  dimension: string | null;
  options: Partial<z.infer<typeof crosstabOptionsSchema>>;
}

export function listCalculations({ calculations = ['value'] }: WidgetMeasure): Calculation[] {
  return CALCULATIONS.filter((calculation) => calculations.includes(calculation));
}

export function listCrosstabColumns(measures: readonly WidgetMeasure[]): CrosstabColumn[] {
  return measures.flatMap((entry, metricIndex) =>
    listCalculations(entry).map((calculation) => ({
      metricIndex,
      calculation,
      ...(entry.format && { isRate: entry.format.style === 'percent' }),
    })),
  );
}

export function listMeasureFormulas(measures: readonly WidgetMeasure[] = []): [string, ...string[]] {
  const [first, ...others] = measures.map(({ measure }) => formatMeasure(measure));
  if (!first) throw new DomainError('measureMissing');
  return [first, ...others];
}

export function buildCrosstabQuery(definition: CrosstabDefinition): Query<'crosstab'> {
  const { measures = [], grain, innerDimension, groupSort } = definition.options;
  if (!definition.dimension) throw new DomainError('dimensionMissing');
  return {
    shape: 'crosstab',
    ...buildQueryBase(definition),
    dimensions: [{ field: definition.dimension, grain }, ...(innerDimension ? [innerDimension] : [])],
    metrics: listMeasureFormulas(measures),
    columns: listCrosstabColumns(measures),
    order: groupSort,
  };
}
