import { notationSchema } from '@core/api/fields';
import { datasetSchema, listReferenceTargets } from '@core/datasets/datasets';
import { type DatasetField, type FieldType, fieldTypeSchema } from '@core/datasets/fields';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getDatabase, parseDocument } from '../platform/firebase';
import { EMPTY_MANIFEST, manifestSchema } from './segments/manifest';

const conversionSettingsSchema = z.object({
  notation: notationSchema,
  timeZone: z.string(),
  /** The header under which the values were loaded, if a zone in it has yet to be applied to them. */
  headerText: z.string().optional(),
});
export type ConversionSettings = z.infer<typeof conversionSettingsSchema>;

/** `datasets/{id}` with the properties that only the server uses. */
export const storedDatasetSchema = datasetSchema.extend({
  manifest: manifestSchema.default(EMPTY_MANIFEST),
  /** By column index: the id of the field that it holds, or null if that was deleted. Default: `fields`. */
  columnFieldIds: z.array(z.string().nullable()).nullable().default(null),
  /** By column key: the column that the field had before its type changed. */
  columnConversions: z
    .record(
      z.string(),
      conversionSettingsSchema.extend({ sourceKey: z.string(), sourceType: fieldTypeSchema }),
    )
    .default({}),
  /** Columns of earlier files that were left out on purpose, and are not proposed as fields again. */
  ignoredColumns: z.array(z.string()).default([]),
  /** As in the version document. */
  namesVersion: z.int().default(0),
  /** Format 1 kept its single undo step here. The next change of rows moves it to the undo stack. */
  undoManifest: manifestSchema.nullable().default(null),
});
export type StoredDataset = z.infer<typeof storedDatasetSchema>;
export type DatasetChanges = Partial<
  Omit<StoredDataset, 'id' | 'version' | 'namesVersion' | 'columnFieldIds' | 'deletedFields'>
>;

/** Names a column in every run of one dataset. */
export interface ColumnAddress {
  key: string;
  type: FieldType;
  /** A run that lacks the column derives it from `source`. */
  conversion?: ConversionSettings & { source: ColumnAddress };
}

/** Holds the batch id of the load that each row came from. */
export const BATCH_COLUMN: ColumnAddress = { key: 'batch', type: 'text' };

export function getDatasetRef(datasetId: string): DocumentReference {
  return getDatabase().collection('datasets').doc(datasetId);
}

/** Null if the dataset does not exist. It checks no access. */
export async function findDataset(datasetId: string): Promise<StoredDataset | null> {
  const snapshot = await getDatasetRef(datasetId).get();
  return snapshot.exists ? parseDocument(storedDatasetSchema, snapshot) : null;
}

export function getLoadCollection(datasetId: string): CollectionReference {
  return getDatasetRef(datasetId).collection('loads');
}

export function getLoadTime({ manifest, updatedAt }: StoredDataset): number {
  return manifest.loadedAt ?? updatedAt;
}

function listColumnFieldIds({ columnFieldIds, fields }: StoredDataset): (string | null)[] {
  return columnFieldIds ?? fields.map((field) => field.id);
}

function createAddress(dataset: StoredDataset, key: string, type: FieldType): ColumnAddress {
  const conversion = dataset.columnConversions[key];
  if (!conversion) return { key, type };
  const { sourceKey, sourceType, ...settings } = conversion;
  return { key, type, conversion: { ...settings, source: createAddress(dataset, sourceKey, sourceType) } };
}

/** Also tells apart the conversions that were tried for one key and never committed. */
export function getColumnCacheKey(address: ColumnAddress): string {
  return JSON.stringify(address);
}

export function getColumnAddress(dataset: StoredDataset, { id, type }: DatasetField): ColumnAddress {
  return createAddress(dataset, String(listColumnFieldIds(dataset).indexOf(id)), type);
}

/** The columns of whole rows: each field's, in field order, and then `BATCH_COLUMN`. */
export function listColumnAddresses(dataset: StoredDataset): ColumnAddress[] {
  return [...dataset.fields.map((field) => getColumnAddress(dataset, field)), BATCH_COLUMN];
}

function listDeletedFields(dataset: StoredDataset, next: StoredDataset): StoredDataset['deletedFields'] {
  const keptIds = new Set(listReferenceTargets(next).map(({ id }) => id));
  const deleted = listReferenceTargets(dataset).filter(({ id }) => !keptIds.has(id));
  return [...dataset.deletedFields, ...deleted.map(({ id, name }) => ({ id, name }))];
}

/** An added or retyped field gets a column index that no run has. A removed one is recorded as deleted. */
export function applyDatasetChanges(dataset: StoredDataset, changes: DatasetChanges): StoredDataset {
  const next = { ...dataset, ...changes };
  const fieldIds = next.fields.map((field) => field.id);
  const getType = ({ fields }: StoredDataset, id: string | null) =>
    fields.find((field) => field.id === id)?.type;
  const keptIds = listColumnFieldIds(dataset).map((id) =>
    getType(next, id) === getType(dataset, id) ? id : null,
  );
  return {
    ...next,
    deletedFields: listDeletedFields(dataset, next),
    columnFieldIds: [...keptIds, ...fieldIds.filter((id) => !keptIds.includes(id))],
  };
}
