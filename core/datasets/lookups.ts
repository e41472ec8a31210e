import { z } from 'zod';

import { idSchema } from '../common/primitives';
import { datasetFieldSchema } from './fields';

export const MAX_LOOKUPS_PER_DATASET = 10;
/** The most lookups in a chain: order lines to orders, to customers, to regions. */
export const MAX_LOOKUP_DEPTH = 3;

/** `type` is the source's when the lookup was saved. Queries use the source's current type. */
const lookupFieldSchema = datasetFieldSchema.extend({ sourceFieldId: z.string() });
export type LookupField = z.infer<typeof lookupFieldSchema>;

/** Adds `fields` of another dataset to each row whose match field equals that dataset's key. */
export const lookupSchema = z.object({
  id: idSchema,
  matchFieldId: z.string(),
  datasetId: idSchema,
  keyFieldId: z.string(),
  fields: z.array(lookupFieldSchema),
});
export type Lookup = z.infer<typeof lookupSchema>;

export function listLookupDatasetIds({ lookups }: { lookups: readonly Lookup[] }): string[] {
  return [...new Set(lookups.map(({ datasetId }) => datasetId))];
}
