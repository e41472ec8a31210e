import { type ColumnChoice, MAX_COLUMN_CHOICES } from '@core/datasets/column-choices';
import { type DatasetField, findField } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import type { StoredDataset } from '../stored-dataset';
import { checkFieldChanges } from './change-fields';
import { type ColumnSettings, toggleName } from './column-mappings';
import { addAlias, createStoredField, findFreeName, removeAlias } from './field-lists';

function resolveTarget(dataset: StoredDataset, choice: ColumnChoice): DatasetField | null {
  const { column } = choice;
  if (choice.action === 'add') {
    // A repeated commit finds the field that the first one added.
    const addedField = findField(dataset.fields, column.name);
    return addedField ?? createStoredField(dataset, { ...column, name: findFreeName(dataset, column.name) });
  }
  if (choice.action !== 'map') return null;
  const field = findField(dataset.fields, choice.field);
  if (!field) throw new DomainError('fieldNotFound', { field: choice.field });
  return field;
}

function applyChoice(dataset: StoredDataset, choice: ColumnChoice): StoredDataset {
  const { name } = choice.column;
  const target = resolveTarget(dataset, choice);
  const fields = target && !dataset.fields.includes(target) ? [...dataset.fields, target] : dataset.fields;
  return {
    ...dataset,
    fields: fields.map((field) => ({
      ...field,
      aliases: field === target ? addAlias(field, name) : removeAlias(field, name),
    })),
    ignoredColumns: toggleName(dataset.ignoredColumns, name, !target).slice(0, MAX_COLUMN_CHOICES),
  };
}

/** The changes that make `dataset` read this file, and every later one, as `choices` say. */
export function planColumnChoices(
  dataset: StoredDataset,
  choices: readonly ColumnChoice[],
): Partial<ColumnSettings> {
  if (choices.length === 0) return {};
  const { fields, ignoredColumns } = choices.reduce(applyChoice, dataset);
  checkFieldChanges(dataset, { fields });
  return { fields, ignoredColumns };
}
