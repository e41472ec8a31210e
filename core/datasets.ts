import { z } from 'zod';

import { fieldSchema } from './fields';
import { MAX_DATASET_NAME_LENGTH } from './limits';
import { createNameSchema, idSchema, timestampSchema } from './primitives';

export const datasetNameSchema = createNameSchema(MAX_DATASET_NAME_LENGTH);

/** `datasets/{id}` */
export const datasetSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: datasetNameSchema,
  ownerId: z.string(),
  /** The stored fields, in column order. */
  fields: z.array(fieldSchema),
  /** Computed from `formula` at query time, never stored as columns. */
  calculatedFields: z.array(fieldSchema.extend({ formula: z.string() })).default([]),
  rowCount: z.int(),
  /** Rises with every change that can alter a query's result. */
  version: z.int(),
  updatedAt: timestampSchema,
  archivedAt: timestampSchema.nullable().default(null),
});
export type Dataset = z.infer<typeof datasetSchema>;

/** `datasetVersions/{datasetId}`: what every member, viewers too, listens to for new rows. */
export const datasetVersionSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  version: z.int(),
  updatedAt: timestampSchema,
});
