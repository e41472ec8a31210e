import type { ParsedInput } from '@core/api/callables';
import { listFields, listReferenceTargets } from '@core/datasets/datasets';
import { type DatasetField, findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import type { Caller } from '../../platform/callable';
import type { DatasetChanges, StoredDataset } from '../stored-dataset';
import { changeFields, requireDatasetField } from './change-fields';
import { addAlias, createStoredField, updateField } from './field-lists';
import { addConversion } from './retype-field';

type SaveInput = ParsedInput<'saveField'>;

/** Firestore rejects undefined properties. */
function omitUndefined<T extends object>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T;
}

/** `field` with what `input` gives. Only numbers have a format, and only text has an order. */
function applySettings<T extends DatasetField>(field: T, input: SaveInput): T {
  const { format = field.format, valueOrder = field.valueOrder } = input;
  const name = input.newName ?? field.name;
  const type = input.type ?? field.type;
  return omitUndefined({
    ...field,
    name,
    type,
    format: type === 'number' && format ? format : undefined,
    valueOrder: type === 'text' && valueOrder ? [...new Set(valueOrder)] : undefined,
    isHidden: input.isHidden ?? field.isHidden,
    aliases: name === field.name ? field.aliases : addAlias({ ...field, name }, field.name),
  });
}

function planAddition(dataset: StoredDataset, input: SaveInput): DatasetChanges {
  // A repeated rename must not add a field.
  if (input.isNew === false || input.newName) throw new DomainError('fieldNotFound', { field: input.name });
  const field = createStoredField(dataset, { name: input.name, type: 'text' });
  return { fields: [...dataset.fields, applySettings(field, input)] };
}

async function planSave(dataset: StoredDataset, input: SaveInput): Promise<DatasetChanges> {
  const { name, newName, type, isNew } = input;
  const field = findField(listFields(dataset), name);
  if (!field || isNew) return planAddition(dataset, input);

  const namesake = findField(listReferenceTargets(dataset), newName ?? name);
  if (namesake && namesake.id !== field.id) throw new DomainError('fieldNameTaken', { field: namesake.name });
  const changes = updateField(dataset, field.id, (current) => applySettings(current, input));
  return type && type !== field.type ? addConversion(dataset, changes, field, { ...input, type }) : changes;
}

export function saveField(input: SaveInput, { userId }: Caller): Promise<void> {
  return changeFields(input.datasetId, userId, (dataset) => planSave(dataset, input));
}

export function deleteField(
  { datasetId, name }: ParsedInput<'deleteField'>,
  { userId }: Caller,
): Promise<void> {
  return changeFields(datasetId, userId, (dataset) => {
    const field = requireDatasetField(dataset, name);
    if (dataset.key.includes(field.id)) throw new DomainError('fieldInKey', { field: field.name });
    const changes = updateField(dataset, field.id, () => null);
    if (changes.fields.length === 0) throw new DomainError('lastStoredField');
    return changes;
  });
}
