import { z } from 'zod';

import { rowRuleSchema } from '../access/row-rules';
import { MAX_DATASET_NAME_LENGTH, MAX_ROWS_PER_DATASET } from '../common/limits';
import { createNameSchema, idSchema, timestampSchema } from '../common/primitives';
import { toReferenceTarget } from '../metrics/metric-references';
import { namedMetricSchema } from '../metrics/metrics';
import { formatIsoDate, MS_PER_DAY } from '../time/calendar';
import { formatIsoDateTime, MS_PER_SECOND } from '../time/date-time';
import { type FieldRename, listRenames } from './field-references';
import {
  type CellValue,
  type DatasetField,
  datasetFieldSchema,
  findField,
  findFieldById,
  isDateType,
} from './fields';
import { readOptionsSchema } from './file-reading';
import { lookupSchema } from './lookups';
import { valueGroupsSchema } from './value-groups';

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
  /** Computed at query time, never stored as columns. `formula` refers to fields by id. */
  calculatedFields: z
    .array(
      storedFieldSchema
        .extend({ formula: z.string(), valueGroups: valueGroupsSchema.nullish() })
        .transform(addDefaultId),
    )
    .default([]),
  lookups: z.array(lookupSchema).default([]),
  metrics: z.array(namedMetricSchema).default([]),
  /** Their ids are never given out again, so a new field inherits no reference to one of them. */
  deletedFields: z.array(z.object({ id: z.string(), name: z.string() })).default([]),
  /** The ids of the stored fields whose values together identify a row. Empty if there is no key. */
  key: z.array(z.string()).max(MAX_KEY_FIELDS).default([]),
  /** Null until someone chooses. Read it with `getMainDateField`. */
  mainDateFieldId: z.string().nullable().default(null),
  /** The answers given for earlier files, which apply to the next one unless it overrides them. */
  readOptions: readOptionsSchema.default({}),
  /** Null if every member sees every row. */
  rowRules: z.array(rowRuleSchema).nullable().default(null),
  rowCount: z.int(),
  /** The size of the rows, as the limits count it. */
  byteCount: z.int().default(0),
  /** Rises with every change that can alter a query's result. */
  version: z.int(),
  /** The latest load that can be undone. */
  undoableLoadId: idSchema.nullable().default(null),
  /** How many loads can be undone, that one included. Release 1 kept one. */
  undoableLoadCount: z.int().default(1),
  /** When the rows last changed. */
  updatedAt: timestampSchema,
  archivedAt: timestampSchema.nullable().default(null),
});
export type Dataset = z.infer<typeof datasetSchema>;

export type CalculatedField = Dataset['calculatedFields'][number];

type DatasetFields = Pick<Dataset, 'fields' | 'calculatedFields' | 'lookups'>;

/** Stored fields, then calculated ones, then looked-up ones. */
export function listFields({ fields, calculatedFields, lookups }: DatasetFields): DatasetField[] {
  return [...fields, ...calculatedFields, ...lookups.flatMap((lookup) => lookup.fields)];
}

/** What the formula of the calculated field `fieldName`, or of a new one, may use: no later calculated field. */
export function listFormulaFields(dataset: DatasetFields, fieldName = ''): DatasetField[] {
  const { calculatedFields } = dataset;
  const field = findField(calculatedFields, fieldName);
  return listFields({
    ...dataset,
    calculatedFields: calculatedFields.slice(0, field && calculatedFields.indexOf(field)),
  });
}

/** All that a stored reference can name. Their names are unique, and so are their ids. */
export function listReferenceTargets(dataset: Dataset): { id: string; name: string }[] {
  return [...listFields(dataset), ...dataset.metrics.map(toReferenceTarget)];
}

export function listFieldRenames(dataset: Dataset): FieldRename[] {
  return listRenames(listReferenceTargets(dataset), dataset.deletedFields);
}

export function listDateFields(dataset: DatasetFields): DatasetField[] {
  return listFields(dataset).filter(({ type }) => isDateType(type));
}

/** The field that periods apply to: the chosen date field, or else the first one. */
export function getMainDateField(
  dataset: DatasetFields & Pick<Dataset, 'mainDateFieldId'>,
): DatasetField | undefined {
  const dateFields = listDateFields(dataset);
  return findFieldById(dateFields, dataset.mainDateFieldId ?? '') ?? dateFields[0];
}

/** The main date by which loads work. Undefined if it is calculated. */
export function getStoredMainDate(dataset: Dataset): DatasetField | undefined {
  const mainDate = getMainDateField(dataset);
  return dataset.fields.find((field) => field === mainDate);
}

/** The main date, or the first stored date if that is calculated. */
export function findStoredDateField(dataset: Dataset): DatasetField | undefined {
  return getStoredMainDate(dataset) ?? dataset.fields.find(({ type }) => isDateType(type));
}

export function getKeyFields({ fields, key }: Pick<Dataset, 'fields' | 'key'>): DatasetField[] {
  return key.flatMap((fieldId) => findFieldById(fields, fieldId) ?? []);
}

/** However large a dataset may be, only its first rows have documents. */
export function countRowDocuments({ rowCount }: Pick<Dataset, 'rowCount'>): number {
  return Math.min(rowCount, MAX_ROWS_PER_DATASET);
}

/**
 * `datasets/{datasetId}/progress/rows`. Row documents are written after a load commits. Those with a
 * `position` below `syncedRowCount` are current; any others are left from earlier loads and must not be shown.
 */
export const rowProgressSchema = z.object({
  syncedRowCount: z.int(),
  /** The server has stopped trying until the rows next change. */
  hasFailed: z.boolean().default(false),
});

/** `datasets/{datasetId}/rows/{id}` */
export const rowSchema = z.object({
  datasetId: idSchema,
  batchId: z.string(),
  /** Zero-based and without gaps, in load order. */
  position: z.int(),
  /** By `getRowValueKey`. A date or time is the timestamp that reads the same in UTC. */
  values: z.record(z.string(), z.union([z.string(), timestampSchema, z.null()])),
});
export type Row = z.infer<typeof rowSchema>;

/** Firestore reserves keys of the form `__name__`. Field ids are trimmed, so a padded key is unique. */
export function getRowValueKey(fieldId: string): string {
  return fieldId.startsWith('__') ? ` ${fieldId}` : fieldId;
}

export function getRowCells(row: Row, fields: readonly DatasetField[]): CellValue[] {
  return fields.map(({ id, type }) => {
    const value = row.values[getRowValueKey(id)] ?? null;
    // Just after a change of type, a document may still hold the text.
    if (typeof value !== 'number') return type === 'text' ? value : null;
    if (type === 'datetime') return formatIsoDateTime(value / MS_PER_SECOND);
    return type === 'date' ? formatIsoDate(value / MS_PER_DAY) : value;
  });
}
