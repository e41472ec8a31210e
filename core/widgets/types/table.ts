import { z } from 'zod';

import { MAX_FIELDS_PER_DATASET } from '../../common/limits';
import { fieldNameSchema } from '../../datasets/fields';
import { createDefinitionSchema, type WidgetTraits } from '../type-contract';

export const rowSortSchema = z.object({ field: fieldNameSchema, direction: z.enum(['asc', 'desc']) });
export type RowSort = z.infer<typeof rowSortSchema>;

export const tableSchema = createDefinitionSchema(
  'table',
  z.object({
    /** Default: `dimension` and `measure`. */
    columns: z.array(fieldNameSchema).max(MAX_FIELDS_PER_DATASET),
    rowSort: rowSortSchema,
  }),
);

export const TABLE_TRAITS: WidgetTraits = {
  content: 'rows',
  dimensionTypes: [],
  isSequential: false,
  defaultComparison: 'none',
};
