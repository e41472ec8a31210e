import { z } from 'zod';

import { MAX_CELL_LENGTH, MAX_FILTERS_PER_REQUEST, MAX_VALUES_PER_FILTER } from '../common/limits';
import { idSchema } from '../common/primitives';
import { fieldNameSchema, fieldTypeSchema } from '../datasets/fields';
import { valueFormatSchema } from '../datasets/value-format';
import { measureSchema } from '../metrics/measures';
import { intervalSchema } from '../time/calendar';
import { relativeRangeSchema } from '../time/relative-range';

/** Each costs as much as a widget. */
export const MAX_METRIC_FILTERS = 10;
/** Of the values that a ranking keeps, and of the days of `inactive`. */
export const MAX_CONDITION_COUNT = 9_999;
export const CONDITION_KINDS = ['top', 'bottom', 'above', 'below', 'inactive'] as const;
export type ConditionKind = (typeof CONDITION_KINDS)[number];

export function isThresholdKind(kind: ConditionKind): boolean {
  return kind === 'above' || kind === 'below';
}

const filterValueSchema = z.union([z.string().max(MAX_CELL_LENGTH), z.number(), z.null()]);

/** Each is searched for in every distinct value. */
const MAX_CONTAINED_TEXTS = 20;
const containedTextsSchema = z.array(z.string().min(1)).min(1).max(MAX_CONTAINED_TEXTS);

const baseFilterSchema = z
  .object({
    field: fieldNameSchema,
    /** By dataset id: the id of the field to filter there, whatever `field` says. Empty for none. */
    fieldIds: z.record(idSchema, fieldNameSchema.or(z.literal(''))).optional(),
    op: z.enum(['in', 'eq', 'between', 'contains', 'metric']),
    /**
     * `in` and `eq`: null picks blanks. `between`: `[from, to]`, both included, null for an open end.
     * `contains`: texts, any of which a value must contain. `metric`: none.
     */
    values: z
      .array(filterValueSchema)
      .max(MAX_VALUES_PER_FILTER, `A filter has at most ${MAX_VALUES_PER_FILTER} values`),
    /** When given, the filter applies only to a field of this type. */
    type: fieldTypeSchema.optional(),
    /** Replaces `values` of a `between` on dates; resolved on the workspace's calendar at query time. */
    relative: relativeRangeSchema.optional(),
    /** For fixed dates: the distance to the previous period. Default: inferred from the dates. */
    step: intervalSchema.optional(),
    /** Keeps exactly the rows that the filter would otherwise drop, blanks included. */
    exclude: z.boolean().optional(),
    /** Defaults to global. */
    scope: z.enum(['global', 'local', 'drill']).optional(),
  })
  .refine((filter) => filter.op !== 'eq' || filter.values.length === 1, 'op "eq" takes exactly one value')
  .refine((filter) => !filter.relative || filter.op === 'between', '"relative" requires op "between"')
  .refine(
    (filter) => filter.op !== 'between' || filter.relative !== undefined || filter.values.length === 2,
    'op "between" takes exactly two values',
  )
  .refine(
    ({ op, values }) => op !== 'contains' || containedTextsSchema.safeParse(values).success,
    `op "contains" takes 1 to ${MAX_CONTAINED_TEXTS} texts that are not empty`,
  );

function createListSchema<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .max(MAX_FILTERS_PER_REQUEST, `A request has at most ${MAX_FILTERS_PER_REQUEST} filters`);
}

/** Filters that decide on each row alone. */
export const rowFilterListSchema = createListSchema(
  baseFilterSchema.refine(({ op }) => op !== 'metric', 'op "metric" is not allowed here'),
);

const metricDefinitionSchema = z.object({
  measure: measureSchema,
  /** The rows that it reads: the own filters of the widget that shows it. */
  filters: rowFilterListSchema.optional(),
});
export type MetricDefinition = z.infer<typeof metricDefinitionSchema>;

/** A number that a widget shows. It is no formula, so the server can tell whether it is published to a viewer. */
export const metricReferenceSchema = metricDefinitionSchema.extend({
  /** Default, and always in a widget's own filter: the dataset being filtered. */
  datasetId: idSchema.optional(),
  /** The definition with ids in place of names, if they differ. It takes precedence. */
  ids: metricDefinitionSchema.optional(),
  /** For display only. */
  format: valueFormatSchema.optional(),
});
export type MetricReference = z.infer<typeof metricReferenceSchema>;

const metricConditionSchema = z
  .object({
    kind: z.enum(CONDITION_KINDS),
    /** The number of values to keep, the threshold, or the number of days without a row. */
    value: z.number(),
    metric: metricReferenceSchema,
  })
  .refine(
    ({ kind, value }) =>
      isThresholdKind(kind) || (Number.isInteger(value) && value >= 1 && value <= MAX_CONDITION_COUNT),
    `The value of "top", "bottom" and "inactive" is an integer from 1 to ${MAX_CONDITION_COUNT}`,
  );
export type MetricCondition = z.infer<typeof metricConditionSchema>;

export const filterSchema = baseFilterSchema
  .safeExtend({
    /** For `metric`: keeps the values of `field` whose rows, taken together, meet it. */
    condition: metricConditionSchema.optional(),
  })
  .refine(
    ({ op, condition }) => (op === 'metric') === (condition !== undefined),
    '"condition" is required by op "metric", and allowed for no other',
  );
export type Filter = z.infer<typeof filterSchema>;
export type MetricFilter = Filter & { condition: MetricCondition };

export function isMetricFilter(filter: Filter): filter is MetricFilter {
  return filter.condition !== undefined;
}

export function isRowFilter(filter: Filter): boolean {
  return !isMetricFilter(filter);
}

export const filterListSchema = createListSchema(filterSchema).refine(
  (filters) => filters.filter(isMetricFilter).length <= MAX_METRIC_FILTERS,
  `A request has at most ${MAX_METRIC_FILTERS} filters with op "metric"`,
);
