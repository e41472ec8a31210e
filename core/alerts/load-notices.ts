import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/primitives';
import { storedErrorSchema } from '../errors/stored-error';

/** `loadNotices/{id}`: tells one member that a loader's file was refused or did not come. */
export const loadNoticeSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: z.string(),
  datasetId: idSchema,
  datasetName: z.string(),
  /** Why the file was refused. Null for a missing load. */
  refusal: storedErrorSchema.nullable(),
  dataUpdatedAt: timestampSchema,
  createdAt: timestampSchema,
});
export type LoadNotice = z.infer<typeof loadNoticeSchema>;
