import { z } from 'zod';

import { fieldNameSchema, fieldTypeSchema } from '../datasets/fields';
import { idSchema } from '../common/primitives';
import { MAX_CELL_LENGTH, MAX_FILTERS_PER_REQUEST, MAX_VALUES_PER_FILTER } from '../common/limits';
import { relativeRangeSchema } from '../time/relative-range';

const filterValueSchema = z.union([z.string().max(MAX_CELL_LENGTH), z.number(), z.null()]);

export const filterSchema = z
  .object({
    field: fieldNameSchema,
    /** By dataset id: the id of the field to filter there, whatever `field` says. Empty for none. */
    fieldIds: z.record(idSchema, fieldNameSchema.or(z.literal(''))).optional(),
    op: z.enum(['in', 'eq', 'between']),
    /** `in` and `eq`: null picks blanks. `between`: `[from, to]`, both included, null for an open end. */
    values: z
      .array(filterValueSchema)
      .max(MAX_VALUES_PER_FILTER, `A filter has at most ${MAX_VALUES_PER_FILTER} values`),
    /** When given, the filter applies only to a field of this type. */
    type: fieldTypeSchema.optional(),
    /** Replaces `values` of a `between` on dates; resolved on the workspace's calendar at query time. */
    relative: relativeRangeSchema.optional(),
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
  );
export type Filter = z.infer<typeof filterSchema>;

export const filterListSchema = z
  .array(filterSchema)
  .max(MAX_FILTERS_PER_REQUEST, `A request has at most ${MAX_FILTERS_PER_REQUEST} filters`);
