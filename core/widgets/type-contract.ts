import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../common/limits';
import { idSchema } from '../common/primitives';
import { fieldNameSchema, type FieldType } from '../datasets/fields';
import { AGGREGATIONS } from '../queries/aggregations';
import { filterListSchema } from '../queries/filters';
import type { SharedOptions } from './shared-options';

/** What code outside a type's own files may know about it. Such code never compares `type` with a literal. */
export interface WidgetTraits {
  /** What it shows: aggregates of `measure` or of `options.measures`, single rows, or nothing from a dataset. */
  content: 'measure' | 'measures' | 'rows' | 'static';
  /** How many `options.measures` it needs and takes. Default: from 1 to `MAX_METRICS`. */
  measureCounts?: { min: number; max: number };
  /** It is a table, and so has no chart beside its table view. */
  isTabular?: boolean;
  /** The field types that `dimension` may have, best first. Empty if the type ignores `dimension`. */
  dimensionTypes: readonly FieldType[];
  /** It connects neighbouring groups, so they are ordered by label and not by value. */
  isSequential: boolean;
  defaultComparison: SharedOptions['comparison'];
}

/**
 * The definition of one widget type: the properties that all types share, and `options`, each of which is optional.
 * New properties belong in `options` and have no default value, which would change every `getDefinitionHash`.
 */
export function createDefinitionSchema<Type extends string, Options extends z.ZodRawShape>(
  type: Type,
  options: z.ZodObject<Options>,
) {
  const optionsSchema = options.partial();
  return z.object({
    type: z.literal(type),
    title: z.string().max(MAX_TITLE_LENGTH).default(''),
    datasetId: idSchema.nullable().default(null),
    dimension: fieldNameSchema.nullable().default(null),
    measure: fieldNameSchema.nullable().default(null),
    aggregation: z
      .enum(AGGREGATIONS)
      .nullish()
      .transform((aggregation) => aggregation ?? 'count'),
    localFilters: filterListSchema.nullish().transform((filters) => filters ?? []),
    imageUrl: z.string().max(500).nullable().default(null),
    options: optionsSchema.optional().transform((values) => values ?? optionsSchema.parse({})),
  });
}
