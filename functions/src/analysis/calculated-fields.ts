import type { ParsedInput } from '@core/api/callables';
import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import {
  type CalculatedField,
  type Dataset,
  listFieldRenames,
  listFields,
  listFormulaFields,
} from '@core/datasets/datasets';
import { createIdMapper, mapFormulaFields } from '@core/datasets/field-references';
import { findField } from '@core/datasets/fields';
import { MAX_CALCULATED_FIELDS } from '@core/datasets/formulas';
import { DomainError } from '@core/errors/domain-error';

import { reserveFieldId } from '../datasets/fields/change-fields';
import { compileFormula } from '../engine/formulas/compile-formula';

type SaveInput = ParsedInput<'saveCalculatedField'>;

function requireCalculatedField({ calculatedFields }: Dataset, name: string): CalculatedField {
  const field = findField(calculatedFields, name);
  if (!field) throw new DomainError('fieldNotFound', { field: name });
  return field;
}

function toStoredFormula(
  dataset: Dataset,
  { name, formula, valueGroups }: SaveInput,
): Pick<CalculatedField, 'formula' | 'type' | 'valueGroups'> {
  const { type, expression } = compileFormula(formula, listFormulaFields(dataset, name));
  if (valueGroups && (type !== 'text' || expression.kind !== 'input')) {
    throw new DomainError('invalidInput', {
      detail: 'valueGroups: the formula must be one text field',
    });
  }
  const storedFormula = mapFormulaFields(formula, createIdMapper(listFieldRenames(dataset)));
  return { type, formula: storedFormula, ...(valueGroups && { valueGroups }) };
}

function addCalculatedField(dataset: Dataset, input: SaveInput): CalculatedField[] {
  const id = reserveFieldId(dataset, input.name);
  if (
    dataset.calculatedFields.length >= MAX_CALCULATED_FIELDS ||
    listFields(dataset).length >= MAX_FIELDS_PER_DATASET
  ) {
    throw new DomainError('calculatedFieldLimit', {
      limit: MAX_CALCULATED_FIELDS,
      fieldLimit: MAX_FIELDS_PER_DATASET,
    });
  }
  return [...dataset.calculatedFields, { id, name: input.name, ...toStoredFormula(dataset, input) }];
}

/** The dataset's calculated fields after the save. */
export function applyFieldSave(dataset: Dataset, input: SaveInput): CalculatedField[] {
  if (input.isNew) return addCalculatedField(dataset, input);
  const edited = requireCalculatedField(dataset, input.name);
  return dataset.calculatedFields.map((field) =>
    field === edited ? { ...field, valueGroups: null, ...toStoredFormula(dataset, input) } : field,
  );
}

/** The dataset's calculated fields after the removal. */
export function applyFieldRemoval(dataset: Dataset, name: string): CalculatedField[] {
  const removed = requireCalculatedField(dataset, name);
  return dataset.calculatedFields.filter((field) => field !== removed);
}
