import type { ParsedInput } from '@core/api/callables';
import type { Dataset } from '@core/datasets/datasets';
import { DomainError } from '@core/errors/domain-error';
import { createFieldId, type Field, findField } from '@core/datasets/fields';
import { MAX_CALCULATED_FIELDS } from '@core/datasets/formulas';
import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';

import { compileFormula } from '../engine/formulas/compile-formula';

type DatasetFields = Pick<Dataset, 'fields' | 'calculatedFields'>;
type CalculatedField = Dataset['calculatedFields'][number];

/** A formula may use the stored fields and the calculated ones before it, which rules out cycles. */
export function listUsableFields({ fields, calculatedFields }: DatasetFields, fieldName?: string): Field[] {
  const field = fieldName === undefined ? undefined : findField(calculatedFields, fieldName);
  return [...fields, ...calculatedFields.slice(0, field && calculatedFields.indexOf(field))];
}

function requireCalculatedField({ calculatedFields }: DatasetFields, name: string): CalculatedField {
  const field = findField(calculatedFields, name);
  if (!field) throw new DomainError('fieldNotFound', { field: name });
  return field;
}

function isIntact(dataset: DatasetFields, { name, formula, type }: CalculatedField): boolean {
  try {
    return compileFormula(formula, listUsableFields(dataset, name)).type === type;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}

/** Returns `calculatedFields`, unless one of them relies on a field that was removed or changed type. */
function requireIntactFormulas(
  { fields }: DatasetFields,
  calculatedFields: CalculatedField[],
): CalculatedField[] {
  const brokenField = calculatedFields.find((field) => !isIntact({ fields, calculatedFields }, field));
  if (brokenField) throw new DomainError('calculatedFieldInUse', { field: brokenField.name });
  return calculatedFields;
}

function addCalculatedField(dataset: DatasetFields, name: string, formula: string): CalculatedField[] {
  const fields = listUsableFields(dataset);
  if (findField(fields, name)) throw new DomainError('fieldNameTaken', { field: name });
  if (dataset.calculatedFields.length >= MAX_CALCULATED_FIELDS || fields.length >= MAX_FIELDS_PER_DATASET) {
    throw new DomainError('calculatedFieldLimit', {
      limit: MAX_CALCULATED_FIELDS,
      fieldLimit: MAX_FIELDS_PER_DATASET,
    });
  }
  const id = createFieldId([...dataset.fields, ...dataset.calculatedFields], name);
  return [...dataset.calculatedFields, { id, name, formula, type: compileFormula(formula, fields).type }];
}

/** The dataset's calculated fields after the save. */
export function applyFieldSave(
  dataset: DatasetFields,
  { name, formula, isNew }: ParsedInput<'saveCalculatedField'>,
) {
  if (isNew) return addCalculatedField(dataset, name, formula);
  const edited = requireCalculatedField(dataset, name);
  const { type } = compileFormula(formula, listUsableFields(dataset, name));
  const calculatedFields = dataset.calculatedFields.map((field) =>
    field === edited ? { ...field, formula, type } : field,
  );
  return requireIntactFormulas(dataset, calculatedFields);
}

/** The dataset's calculated fields after the removal. */
export function applyFieldRemoval(dataset: DatasetFields, name: string) {
  const removed = requireCalculatedField(dataset, name);
  return requireIntactFormulas(
    dataset,
    dataset.calculatedFields.filter((field) => field !== removed),
  );
}
