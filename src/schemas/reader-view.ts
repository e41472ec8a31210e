import { z } from 'zod';

import { idSchema } from '@core/common/primitives';
import { comparisonChoiceSchema } from '@core/queries/comparisons';
import { filterListSchema, filterSchema } from '@core/queries/filters';

import { grainsSchema } from './bookmarks';

/** What a reader changed of a dashboard's default view. The rest follows the author's later edits. */
const readerViewSchema = z.object({
  followsDefaultPeriod: z.boolean(),
  followsDefaultFilters: z.boolean(),
  dashboardFilters: filterListSchema,
  drills: z.array(z.object({ filter: filterSchema, grains: grainsSchema })),
  grains: grainsSchema,
  comparison: comparisonChoiceSchema.optional(),
});
export type ReaderView = z.infer<typeof readerViewSchema>;

/** What the device keeps. `views` is by `getViewKey`. */
export const storedViewsSchema = z.object({
  views: z.record(z.string(), readerViewSchema.extend({ workspaceId: idSchema })),
});
export type StoredViews = z.infer<typeof storedViewsSchema>;
