import { z } from 'zod';

import { MAX_FIELD_NAME_LENGTH, MAX_FIELDS_PER_DATASET } from '../common/limits';
import { createNameSchema } from '../common/primitives';

export const FIELD_TYPES = ['text', 'number', 'date'] as const;
export const fieldTypeSchema = z.enum(FIELD_TYPES);
export type FieldType = z.infer<typeof fieldTypeSchema>;

export const fieldNameSchema = createNameSchema(MAX_FIELD_NAME_LENGTH);
export const fieldSchema = z.object({ name: fieldNameSchema, type: fieldTypeSchema });
export type Field = z.infer<typeof fieldSchema>;

/** A cell as it travels between app and server: dates are `YYYY-MM-DD`, blanks are null. */
export type CellValue = string | number | null;

/** Field names are equal regardless of letter case, padding and Unicode composition. */
export function getFieldKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function findField<T extends Field>(fields: readonly T[], name: string): T | undefined {
  const key = getFieldKey(name);
  return fields.find((field) => getFieldKey(field.name) === key);
}

function hasUniqueNames(fields: readonly Field[]): boolean {
  return new Set(fields.map((field) => getFieldKey(field.name))).size === fields.length;
}

export const fieldListSchema = z
  .array(fieldSchema)
  .min(1)
  .max(MAX_FIELDS_PER_DATASET, `A dataset has at most ${MAX_FIELDS_PER_DATASET} fields`)
  .refine(hasUniqueNames, 'Field names must be unique, ignoring letter case');
