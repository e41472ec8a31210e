import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/primitives';

/** `datasetVersions/{datasetId}`: what every member, viewers too, listens to for new rows. */
export const datasetVersionSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  version: z.int(),
  /** The version at which `listFieldRenames` last changed. 0 if it never did. */
  namesVersion: z.int().default(0),
  /** A change of these datasets also changes this one's answers. */
  lookupDatasetIds: z.array(idSchema).default([]),
  hasRowRules: z.boolean().default(false),
  updatedAt: timestampSchema,
});
