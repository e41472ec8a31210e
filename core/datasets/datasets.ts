import { z } from 'zod';

import { formatIsoDate, MS_PER_DAY } from '../time/calendar';
import { type CellValue, type DatasetField, datasetFieldSchema, type Field, findFieldById } from './fields';
import { readOptionsSchema } from './file-reading';
import { MAX_DATASET_NAME_LENGTH } from '../common/limits';
import { createNameSchema, idSchema, timestampSchema } from '../common/primitives';

export const datasetNameSchema = createNameSchema(MAX_DATASET_NAME_LENGTH);

export const MAX_KEY_FIELDS = 3;

/** Release 1 stored no ids and referred to fields by name, so there the name is the id. */
const storedFieldSchema = datasetFieldSchema.partial({ id: true });

function addDefaultId<T extends { id?: string; name: string }>(field: T): T & { id: string } {
  return { ...field, id: field.id ?? field.name };
}

/** `datasets/{id}` */
export const datasetSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: datasetNameSchema,
  ownerId: z.string(),
  /** The fields whose values are stored. */
  fields: z.array(storedFieldSchema.transform(addDefaultId)),
  /** Computed from `formula` at query time, never stored as columns. */
  calculatedFields: z
    .array(storedFieldSchema.extend({ formula: z.string() }).transform(addDefaultId))
    .default([]),
  /** The ids of the stored fields whose values together identify a row. Empty if there is no key. */
  key: z.array(z.string()).max(MAX_KEY_FIELDS).default([]),
  /** Null until someone chooses. Read it with `getMainDateField`. */
  mainDateFieldId: z.string().nullable().default(null),
  /** The answers given for earlier files, which apply to the next one unless it overrides them. */
  readOptions: readOptionsSchema.default({}),
  rowCount: z.int(),
  /** Rises with every change that can alter a query's result. */
  version: z.int(),
  /** The latest load, until it is undone. */
  undoableLoadId: idSchema.nullable().default(null),
  /** When the rows last changed. */
  updatedAt: timestampSchema,
  archivedAt: timestampSchema.nullable().default(null),
});
export type Dataset = z.infer<typeof datasetSchema>;

/** The field that periods apply to: the chosen date field, or else the first one. */
export function getMainDateField(
  dataset: Pick<Dataset, 'fields' | 'calculatedFields' | 'mainDateFieldId'>,
): DatasetField | undefined {
  const dateFields = [...dataset.fields, ...dataset.calculatedFields].filter(({ type }) => type === 'date');
  return findFieldById(dateFields, dataset.mainDateFieldId ?? '') ?? dateFields[0];
}

export function getKeyFields({ fields, key }: Pick<Dataset, 'fields' | 'key'>): DatasetField[] {
  return key.flatMap((fieldId) => findFieldById(fields, fieldId) ?? []);
}

/** `datasetVersions/{datasetId}`: what every member, viewers too, listens to for new rows. */
export const datasetVersionSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  version: z.int(),
  updatedAt: timestampSchema,
});

export const loadModeSchema = z.enum(['append', 'replace']);
export type LoadMode = z.infer<typeof loadModeSchema>;

/** `datasets/{datasetId}/loads/{id}`: the load history. Order it by `version`. */
export const loadSchema = z.object({
  id: idSchema,
  batchId: z.string(),
  mode: loadModeSchema,
  /** `rows` were typed in the grid or sent to `appendRows`. */
  source: z.enum(['rows', 'import', 'loader']),
  /** The name of the imported file or of the loader key. */
  sourceName: z.string().nullable(),
  loadedRowCount: z.int(),
  /** The zero-based position in the dataset of the load's first row. */
  firstPosition: z.int(),
  /** The dataset version that the load produced. */
  version: z.int(),
  createdAt: timestampSchema,
  undoneAt: timestampSchema.nullable(),
});
export type Load = z.infer<typeof loadSchema>;

/**
 * `datasets/{datasetId}/progress/rows`. Row documents are written after a load commits. Those with a
 * `position` below `syncedRowCount` are current; any others are left from earlier loads and must not be shown.
 */
export const rowProgressSchema = z.object({ syncedRowCount: z.int() });

/** `datasets/{datasetId}/rows/{id}` */
export const rowSchema = z.object({
  datasetId: idSchema,
  batchId: z.string(),
  /** Zero-based and without gaps, in load order. */
  position: z.int(),
  /** By `getRowValueKey`. A date is the timestamp of its midnight in UTC. */
  values: z.record(z.string(), z.union([z.string(), timestampSchema, z.null()])),
});
export type Row = z.infer<typeof rowSchema>;

/** Firestore reserves keys of the form `__name__`. Field names are trimmed, so a padded key is unique. */
export function getRowValueKey(fieldName: string): string {
  return fieldName.startsWith('__') ? ` ${fieldName}` : fieldName;
}

export function getRowCells(row: Row, fields: readonly Field[]): CellValue[] {
  return fields.map(({ name, type }) => {
    const value = row.values[getRowValueKey(name)] ?? null;
    return type === 'date' && typeof value === 'number' ? formatIsoDate(value / MS_PER_DAY) : value;
  });
}
