import { z } from 'zod';

import { idSchema } from '@core/common/primitives';
import { filterListSchema } from '@core/queries/filters';

/** `globalFilters/{workspaceId}_{userId}`: the same id as the member's document. */
export const globalFilterSchema = z.object({
  workspaceId: idSchema,
  userId: z.string(),
  filters: filterListSchema,
});
