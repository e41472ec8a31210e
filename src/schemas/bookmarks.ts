import { z } from 'zod';

import { MAX_BOOKMARK_NAME_LENGTH } from '@core/common/limits';
import { createNameSchema, idSchema, timestampSchema } from '@core/common/primitives';
import { comparisonChoiceSchema } from '@core/queries/comparisons';
import { filterListSchema } from '@core/queries/filters';
import { timeGrainSchema } from '@core/time/date-time';

export const bookmarkNameSchema = createNameSchema(MAX_BOOKMARK_NAME_LENGTH);

/** By widget key. */
export const grainsSchema = z.record(z.string(), timeGrainSchema);

/** `bookmarks/{dashboardId}_{userId}_{slot}`. Slots 0–49 let the rules cap the count without a counter. */
export const bookmarkSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  dashboardId: idSchema,
  userId: z.string(),
  /** Random and permanent, unlike the slot in `id`. */
  key: z.string(),
  name: bookmarkNameSchema,
  /** Absent on bookmarks from before version 2, which leave the global filter unchanged. */
  globalFilters: filterListSchema.optional(),
  /** The dashboard's filters, then one filter per drill. */
  filters: filterListSchema,
  /** The grains before the first drill. */
  grains: grainsSchema.default({}),
  /** The grains that each drill set. Absent on bookmarks from before version 2, whose `grains` include them. */
  drillGrains: z.array(grainsSchema).optional(),
  comparison: comparisonChoiceSchema.optional(),
  createdAt: timestampSchema,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export function getBookmarkId(dashboardId: string, userId: string, slot: number): string {
  return `${dashboardId}_${userId}_${slot}`;
}
