// A load stores which field each column of its file goes into. Undoing the load restores the earlier mappings.
import { isDeepStrictEqual } from 'node:util';

import { getFieldKey } from '@core/datasets/fields';
import { z } from 'zod';

import type { StoredDataset } from '../stored-dataset';

/** How a dataset reads the column `name` of a file. */
export const columnMappingSchema = z.object({
  name: z.string(),
  /** The fields that have `name` as an alias. */
  fieldIds: z.array(z.string()),
  isIgnored: z.boolean(),
});
type ColumnMapping = z.infer<typeof columnMappingSchema>;

export type ColumnSettings = Pick<StoredDataset, 'fields' | 'ignoredColumns'>;

function includesName(names: readonly string[], name: string): boolean {
  return names.map(getFieldKey).includes(getFieldKey(name));
}

/** `names` with `name` first, or without it. */
export function toggleName(names: readonly string[], name: string, isIncluded: boolean): string[] {
  const otherNames = names.filter((other) => getFieldKey(other) !== getFieldKey(name));
  return isIncluded ? [name, ...otherNames] : otherNames;
}

function getColumnMapping({ fields, ignoredColumns }: ColumnSettings, name: string): ColumnMapping {
  return {
    name,
    fieldIds: fields.filter(({ aliases = [] }) => includesName(aliases, name)).map(({ id }) => id),
    isIgnored: includesName(ignoredColumns, name),
  };
}

/** The mappings of `previous` that `next` changes. */
export function listReplacedMappings(previous: ColumnSettings, next: ColumnSettings): ColumnMapping[] {
  const names = new Set([
    ...next.ignoredColumns,
    ...next.fields.flatMap(({ name, aliases = [] }) => [name, ...aliases]),
  ]);
  return [...names]
    .map((name) => getColumnMapping(previous, name))
    .filter((mapping) => !isDeepStrictEqual(mapping, getColumnMapping(next, mapping.name)));
}

/** Leaves other columns alone, so that a field which was renamed since keeps its former name. */
export function applyColumnMapping(
  { fields, ignoredColumns }: ColumnSettings,
  { name, fieldIds, isIgnored }: ColumnMapping,
): ColumnSettings {
  return {
    fields: fields.map((field) => ({
      ...field,
      aliases: toggleName(field.aliases ?? [], name, fieldIds.includes(field.id)),
    })),
    ignoredColumns: toggleName(ignoredColumns, name, isIgnored),
  };
}
