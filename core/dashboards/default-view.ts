import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { fieldSchema } from '../datasets/fields';
import { filterListSchema } from '../queries/filters';

export const MAX_PINNED_FIELDS = 3;

const pinnedFieldSchema = fieldSchema.pick({ name: true, type: true }).extend({ datasetId: idSchema });

/** How the author wants a dashboard to open. A reader may change all of it, so it restricts nothing. */
export const defaultViewSchema = z.object({
  /** The default period, from `createPeriodFilter`, is one of them. */
  filters: filterListSchema.default([]),
  /** Each has a chip above the dashboard. */
  pinnedFields: z
    .array(pinnedFieldSchema)
    .max(MAX_PINNED_FIELDS, `A dashboard pins at most ${MAX_PINNED_FIELDS} fields`)
    .default([]),
});
export type DefaultView = z.infer<typeof defaultViewSchema>;

export const EMPTY_DEFAULT_VIEW: DefaultView = { filters: [], pinnedFields: [] };
