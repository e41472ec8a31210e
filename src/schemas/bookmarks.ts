import { z } from 'zod';

import { grainSchema } from '@core/time/calendar';
import { filterListSchema } from '@core/queries/filters';
import { MAX_BOOKMARK_NAME_LENGTH } from '@core/common/limits';
import { createNameSchema, idSchema, timestampSchema } from '@core/common/primitives';

export const bookmarkNameSchema = createNameSchema(MAX_BOOKMARK_NAME_LENGTH);

/** `bookmarks/{dashboardId}_{userId}_{slot}`. Slots 0–49 let the rules cap the count without a counter. */
export const bookmarkSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  dashboardId: idSchema,
  userId: z.string(),
  /** Random and permanent, unlike the slot in `id`. */
  key: z.string(),
  name: bookmarkNameSchema,
  filters: filterListSchema,
  /** By widget key. */
  grains: z.record(z.string(), grainSchema).default({}),
  createdAt: timestampSchema,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export function getBookmarkId(dashboardId: string, userId: string, slot: number): string {
  return `${dashboardId}_${userId}_${slot}`;
}
