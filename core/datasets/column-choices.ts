import { z } from 'zod';

import { fieldNameSchema, fieldSchema } from './fields';

export const MAX_COLUMN_CHOICES = 200;

/** What an import does with a column that has no field's name. The dataset remembers it for later files. */
const columnChoiceSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('map'), column: fieldSchema, field: fieldNameSchema }),
  z.object({ action: z.literal(['add', 'skip']), column: fieldSchema }),
]);
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

export const columnChoiceListSchema = z.array(columnChoiceSchema).max(MAX_COLUMN_CHOICES);
