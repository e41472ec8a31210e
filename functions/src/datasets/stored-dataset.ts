import { datasetSchema } from '@core/datasets/datasets';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { getDatabase } from '../platform/firebase';
import { EMPTY_MANIFEST, manifestSchema } from './segments/manifest';

/** `datasets/{id}` with the properties that only the server uses. */
export const storedDatasetSchema = datasetSchema.extend({
  manifest: manifestSchema.default(EMPTY_MANIFEST),
  /** What undoing `undoableLoadId` restores. */
  undoManifest: manifestSchema.nullable().default(null),
});
export type StoredDataset = z.infer<typeof storedDatasetSchema>;

export function getDatasetRef(datasetId: string): DocumentReference {
  return getDatabase().collection('datasets').doc(datasetId);
}
