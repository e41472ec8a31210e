import { z } from 'zod';

import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '../common/limits';
import { createNameSchema } from '../common/primitives';
import { valueFormatSchema } from './value-format';

export const FIELD_TYPES = ['text', 'number', 'date', 'datetime'] as const;
export const fieldTypeSchema = z.enum(FIELD_TYPES);
export type FieldType = z.infer<typeof fieldTypeSchema>;

/** The types that queries know. There a `datetime` is a date that `hasTime`, so it works wherever a date does. */
export type BaseType = Exclude<FieldType, 'datetime'>;

export function getBaseType(type: FieldType): BaseType {
  return type === 'datetime' ? 'date' : type;
}

export function isDateType(type: FieldType): boolean {
  return getBaseType(type) === 'date';
}

export const fieldNameSchema = createNameSchema(MAX_FIELD_NAME_LENGTH);
export const fieldSchema = z.object({
  name: fieldNameSchema,
  type: fieldTypeSchema,
  format: valueFormatSchema.optional(),
});
export interface Field extends z.infer<typeof fieldSchema> {
  /** In queries and their answers: the dataset defines this date as a `datetime`. */
  hasTime?: boolean;
  /** Not offered in lists of fields. Whatever already uses it keeps working. */
  isHidden?: boolean;
  /** Its values come from another dataset, and repeat in every row that matches. */
  isLookedUp?: boolean;
  aliases?: string[];
}

export function toQueryType(type: FieldType): Pick<Field, 'type' | 'hasTime'> {
  return type === 'datetime' ? { type: 'date', hasTime: true } : { type };
}

/** A field of a saved dataset. */
export const datasetFieldSchema = fieldSchema.extend({
  /**
   * Permanent, and what stored documents refer to. It is the name that the field was created with, made
   * unique by `createFieldId`, so it is always a valid field name.
   */
  id: fieldNameSchema,
  /** Text values in display order. Unlisted values follow them. */
  valueOrder: z.array(z.string()).optional(),
  isHidden: z.boolean().optional(),
  /** Other names under which a file's column goes into this field: its former ones, and remembered ones. */
  aliases: z.array(z.string()).optional(),
  /** Present if it was added to a dataset that had rows. Those lack it, and so may later files. */
  addedAtVersion: z.int().optional(),
});
export type DatasetField = z.infer<typeof datasetFieldSchema>;

/** A cell as it travels between app and server: an `IsoDate` or `IsoDateTime` is text, and blanks are null. */
export type CellValue = string | number | null;

/** Field names are equal regardless of letter case, padding and Unicode composition. */
export function getFieldKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findField<T extends { name: string }>(fields: readonly T[], name: string): T | undefined {
  const key = getFieldKey(name);
  return fields.find((field) => getFieldKey(field.name) === key);
}

/** As `findField`, but failing that by any name that `field` and one of `fields` have both had. */
export function findFieldOrAlias<T extends Field>(
  fields: readonly T[],
  field: Pick<Field, 'name' | 'aliases'>,
): T | undefined {
  const listKeys = ({ name, aliases = [] }: typeof field) => [name, ...aliases].map(getFieldKey);
  return (
    findField(fields, field.name) ??
    fields.find((other) => listKeys(other).some((key) => listKeys(field).includes(key)))
  );
}

/** Resolves a stored reference. Ids are compared as names are. */
export function findFieldById<T extends { id: string }>(fields: readonly T[], id: string): T | undefined {
  const key = getFieldKey(id);
  return fields.find((field) => getFieldKey(field.id) === key);
}

/** `name` and `suffix`, with `name` shortened if they would otherwise be too long for a field name. */
export function appendSuffix(name: string, suffix: string): string {
  // Slicing may split a surrogate pair, whose first half is not valid text.
  return name.slice(0, MAX_FIELD_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '') + suffix;
}

/** `name`, with a numeric suffix if a renamed or deleted field has it as its id. */
export function createFieldId(fields: readonly { id: string }[], name: string): string {
  let id = name;
  for (let count = 2; findFieldById(fields, id); count++) id = appendSuffix(name, `~${count}`);
  return id;
}

function hasUniqueNames(fields: readonly Field[]): boolean {
  return new Set(fields.map((field) => getFieldKey(field.name))).size === fields.length;
}

/** The fields of a new dataset. */
export const fieldListSchema = z
  .array(fieldSchema)
  .min(1)
  .max(MAX_FIELDS_PER_DATASET, `A dataset has at most ${MAX_FIELDS_PER_DATASET} fields`)
  .refine(hasUniqueNames, 'Field names must be unique, ignoring letter case');
