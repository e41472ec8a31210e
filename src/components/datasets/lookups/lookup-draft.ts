import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { type Dataset, getKeyFields, listFields } from '@core/datasets/datasets';
import { type DatasetField, findField, findFieldById } from '@core/datasets/fields';
import type { Lookup, LookupField } from '@core/datasets/lookups';

/** By name. Whichever is undefined is proposed by the server. */
export interface MatchFields {
  field?: string;
  lookupField?: string;
}

/** The fields on which `lookup` matches or, for a new lookup, the key of `source`. */
export function getMatchFields(dataset: Dataset, source: Dataset, lookup: Lookup | null): MatchFields {
  return {
    field: findFieldById(listFields(dataset), lookup?.matchFieldId ?? '')?.name,
    lookupField: (getKeyFields(source)[0] ?? findFieldById(source.fields, lookup?.keyFieldId ?? ''))?.name,
  };
}

/** Undefined once the source field or its dataset is deleted. */
export function findSourceField(
  source: Dataset | undefined,
  { sourceFieldId }: LookupField,
): DatasetField | undefined {
  return source && findFieldById(listFields(source), sourceFieldId);
}

/** The fields of `source` that a lookup by `keyName` can add: the visible ones, and those that `lookup` has. */
export function listOfferedFields(
  source: Dataset,
  keyName: string | undefined,
  lookup: Lookup | null,
): DatasetField[] {
  const isUsed = ({ id }: DatasetField) =>
    lookup?.fields.some(({ sourceFieldId }) => sourceFieldId === id) ?? false;
  return listFields(source).filter((field) => isUsed(field) || (field.name !== keyName && !field.isHidden));
}

/** The ids of the fields of `lookup` or, for a new one, of as many as fit of those that `dataset` lacks. */
export function getInitialSelection(
  dataset: Dataset,
  offeredFields: DatasetField[],
  lookup: Lookup | null,
): string[] {
  if (lookup) return lookup.fields.map(({ sourceFieldId }) => sourceFieldId);
  const ownFields = listFields(dataset);
  const newFields = offeredFields.filter(({ name }) => !findField(ownFields, name));
  // Two datasets often both call a field "Name".
  return (newFields.length > 0 ? newFields : offeredFields.slice(0, 1))
    .slice(0, MAX_FIELDS_PER_DATASET - ownFields.length)
    .map(({ id }) => id);
}
