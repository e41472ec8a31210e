import { z } from 'zod';

import { fieldNameSchema } from '../datasets/fields';
import { type ValueFormat, valueFormatSchema } from '../datasets/value-format';
import { getTargetKind, metricTargetSchema, type TargetKind } from './targets';

export const MAX_METRICS_PER_DATASET = 100;

export const GOOD_DIRECTIONS = ['up', 'down'] as const;
export const goodDirectionSchema = z.enum(GOOD_DIRECTIONS);
export type GoodDirection = z.infer<typeof goodDirectionSchema>;

/** A metric that is defined on a dataset. It may have the name of a field, as in Revenue = sum([Revenue]). */
export const namedMetricSchema = z.object({
  /** Permanent, and what documents refer to. It is made as a field's id is. */
  id: fieldNameSchema,
  name: fieldNameSchema,
  /** In a document it refers to fields and metrics by id. `listMetrics` gives it with names. */
  formula: z.string(),
  /** Default: the format of the field that it aggregates. */
  format: valueFormatSchema.nullable().default(null),
  goodDirection: goodDirectionSchema.default('up'),
  target: metricTargetSchema.nullable().default(null),
  /** Whether its groups add up to its total. The server derives it from the formula at each save. */
  isAdditive: z.boolean(),
});
export type NamedMetric = z.infer<typeof namedMetricSchema>;

/** What a result says of its metric, since viewers cannot read the dataset. It never holds a formula. */
export interface MetricDescription {
  /** Null unless the query asked for a named metric alone. */
  name: string | null;
  format?: ValueFormat;
  goodDirection: GoodDirection;
  isAdditive: boolean;
  /** Present if the metric has a target. */
  targetKind?: TargetKind;
}

export function describeNamedMetric(metric: NamedMetric): MetricDescription {
  const { name, format, goodDirection, isAdditive, target } = metric;
  return {
    name,
    goodDirection,
    isAdditive,
    ...(format && { format }),
    ...(target && { targetKind: getTargetKind(target) }),
  };
}
