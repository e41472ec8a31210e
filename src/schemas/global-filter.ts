import { z } from 'zod';

import { filterListSchema } from '@core/queries/filters';
import { idSchema } from '@core/common/primitives';

/** `globalFilters/{workspaceId}_{userId}`: the same id as the member's document. */
export const globalFilterSchema = z.object({
  workspaceId: idSchema,
  userId: z.string(),
  filters: filterListSchema,
});
