import { z } from 'zod';

import { filterListSchema } from './filters';
import { idSchema } from './primitives';

/** `globalFilters/{workspaceId}_{userId}`: the same id as the member's document. */
export const globalFilterSchema = z.object({
  workspaceId: idSchema,
  userId: z.string(),
  filters: filterListSchema,
});
