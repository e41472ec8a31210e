// Calculated and looked-up fields are derived from others, and stop working when those change or go.
import {
  type CalculatedField,
  type Dataset,
  listFieldRenames,
  listFields,
  listFormulaFields,
} from '@core/datasets/datasets';
import { createNameMapper, mapFormulaFields } from '@core/datasets/field-references';
import { type DatasetField, findFieldById } from '@core/datasets/fields';
import type { Lookup } from '@core/datasets/lookups';
import { DomainError } from '@core/errors/domain-error';
import type { EpochDay } from '@core/time/calendar';

import { compileFormula, type Formula } from '../../engine/formulas/compile-formula';
import { applyValueGroups } from '../../engine/formulas/value-groups';
import { applyDatasetChanges, type StoredDataset } from '../stored-dataset';

export function compileCalculatedField(
  dataset: Dataset,
  { name, formula, valueGroups }: CalculatedField,
  today?: EpochDay,
): Formula {
  const toName = createNameMapper(listFieldRenames(dataset));
  const compiled = compileFormula(mapFormulaFields(formula, toName), listFormulaFields(dataset, name), today);
  return valueGroups ? applyValueGroups(compiled, valueGroups) : compiled;
}

function isIntact(dataset: Dataset, field: CalculatedField): boolean {
  try {
    return compileCalculatedField(dataset, field).type === field.type;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}

/** `dataset` without the calculated and looked-up fields that cannot be computed. */
export function dropBrokenFields(dataset: StoredDataset): StoredDataset {
  const fields = listFields(dataset);
  const next = applyDatasetChanges(dataset, {
    calculatedFields: dataset.calculatedFields.filter((field) => isIntact(dataset, field)),
    lookups: dataset.lookups.filter(({ matchFieldId }) => findFieldById(fields, matchFieldId)),
  });
  return listFields(next).length === fields.length ? dataset : dropBrokenFields(next);
}

/** `lookup` with the fields that `sourceFields` still supply, each with its source's type and default settings. */
export function resolveLookup(lookup: Lookup, sourceFields: readonly DatasetField[]): Lookup {
  if (!findFieldById(sourceFields, lookup.keyFieldId)) return { ...lookup, fields: [] };
  const fields = lookup.fields.flatMap((field) => {
    const source = findFieldById(sourceFields, field.sourceFieldId);
    return source
      ? { format: source.format, valueOrder: source.valueOrder, ...field, type: source.type }
      : [];
  });
  return { ...lookup, fields };
}
