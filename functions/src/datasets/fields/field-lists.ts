import { type Dataset, listReferenceTargets } from '@core/datasets/datasets';
import { appendSuffix, type DatasetField, type Field, findField } from '@core/datasets/fields';

import { reserveFieldId } from './change-fields';
import { toggleName } from './column-mappings';

const MAX_ALIASES = 20;

type FieldLists = Pick<Dataset, 'fields' | 'calculatedFields' | 'lookups'>;

/** The dataset's lists with the field `id` replaced by the result of `update`, or removed if that is null. */
export function updateField(
  dataset: Dataset,
  id: string,
  update: <T extends DatasetField>(field: T) => T | null,
): FieldLists {
  const updateList = <T extends DatasetField>(fields: T[]): T[] =>
    fields.map((field) => (field.id === id ? update(field) : field)).filter((field) => field !== null);
  return {
    fields: updateList(dataset.fields),
    calculatedFields: updateList(dataset.calculatedFields),
    lookups: dataset.lookups
      .map((lookup) => ({ ...lookup, fields: updateList(lookup.fields) }))
      .filter(({ fields }) => fields.length > 0),
  };
}

export function createStoredField(dataset: Dataset, { name, type, format }: Field): DatasetField {
  return {
    id: reserveFieldId(dataset, name),
    name,
    type,
    ...(format && { format }),
    ...(dataset.rowCount > 0 && { addedAtVersion: dataset.version }),
  };
}

/** `name` if it is free; otherwise with `qualifier` in brackets, and then with a number. */
export function findFreeName(dataset: Dataset, name: string, qualifier?: string): string {
  const isFree = (candidate: string) => !findField(listReferenceTargets(dataset), candidate);
  let freeName = isFree(name) || !qualifier ? name : appendSuffix(name, ` (${qualifier})`);
  for (let count = 2; !isFree(freeName); count++) freeName = appendSuffix(name, ` ${count}`);
  return freeName;
}

export function removeAlias({ aliases = [] }: DatasetField, name: string): string[] {
  return toggleName(aliases, name, false);
}

/** The field's aliases with `name` first, unless that is its own name. */
export function addAlias(field: DatasetField, name: string): string[] {
  const aliases = [name, ...removeAlias(field, name)].slice(0, MAX_ALIASES);
  return removeAlias({ ...field, aliases }, field.name);
}
