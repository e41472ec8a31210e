import { z } from 'zod';

import { fieldNameSchema } from '../datasets/fields';
import { formatFieldReference } from '../datasets/formulas';
import { DomainError } from '../errors/domain-error';
import { type Aggregation, AGGREGATIONS } from '../queries/aggregations';

const plainMeasureSchema = z.object({
  /** Null counts rows. It is the default, because `aggregate` drops a request's null properties. */
  field: fieldNameSchema.nullable().default(null),
  aggregation: z.enum(AGGREGATIONS),
  /** For `ratio`. */
  denominator: fieldNameSchema.optional(),
});
export type PlainMeasure = z.infer<typeof plainMeasureSchema>;

/** How a widget refers to a number that it shows: a named metric of its dataset, or a field and an aggregation. */
export const measureSchema = z.union([z.object({ metric: fieldNameSchema }), plainMeasureSchema]);
export type Measure = z.infer<typeof measureSchema>;

export function isPlainMeasure(measure: Measure): measure is PlainMeasure {
  return !('metric' in measure);
}

/** The properties in which a KPI, line or bar keeps its one measure. */
export interface SingleMeasureDefinition {
  measure: string | null;
  aggregation: Aggregation;
  options: { metric?: string; denominator?: string };
}

export function getWidgetMeasure({ measure, aggregation, options }: SingleMeasureDefinition): Measure {
  const { metric, denominator } = options;
  if (metric) return { metric };
  return { field: measure, aggregation, ...(aggregation === 'ratio' && denominator && { denominator }) };
}

/** The measure as a query's formula: `sum([amount])` or `[Revenue]`. */
export function formatMeasure(measure: Measure): string {
  if (!isPlainMeasure(measure)) return formatFieldReference(measure.metric);
  const { field, aggregation, denominator } = measure;
  if (!field && aggregation !== 'count') throw new DomainError('measureMissing');
  const fieldNames = field ? [field] : [];
  if (aggregation === 'ratio') {
    if (!denominator) throw new DomainError('denominatorMissing');
    fieldNames.push(denominator);
  }
  return `${aggregation}(${fieldNames.map(formatFieldReference).join(', ')})`;
}
