import { type Dataset, listFields } from './datasets';
import { listReferences, mapFormulaFields } from './field-references';
import { type DatasetField, findFieldById } from './fields';
import { listLookupDatasetIds } from './lookups';

/** The ids of the fields from which the field `id` is directly derived. */
export function listInputIds({ calculatedFields, lookups }: Dataset, id: string): string[] {
  const formula = findFieldById(calculatedFields, id)?.formula;
  if (formula !== undefined) return listReferences(formula, mapFormulaFields);
  return lookups.filter(({ fields }) => findFieldById(fields, id)).map(({ matchFieldId }) => matchFieldId);
}

/** The calculated and looked-up fields that are derived from `field`, directly or through others. */
export function listDerivedFields(dataset: Dataset, field: DatasetField): DatasetField[] {
  const candidates = listFields(dataset).map((candidate) => ({
    candidate,
    inputIds: listInputIds(dataset, candidate.id),
  }));
  const derivedFields = new Set<DatasetField>();
  const addFieldsDerivedFrom = (input: DatasetField) => {
    for (const { candidate, inputIds } of candidates) {
      if (inputIds.some((id) => findFieldById([input], id))) derivedFields.add(candidate);
    }
  };
  addFieldsDerivedFrom(field);
  // A set's iteration also visits the entries that are added during it.
  derivedFields.forEach(addFieldsDerivedFrom);
  return [...derivedFields];
}

/** Those of `datasets` that look up the dataset `datasetId` directly. */
export function listDependentDatasets<T extends Dataset>(datasets: readonly T[], datasetId: string): T[] {
  return datasets.filter((dataset) => listLookupDatasetIds(dataset).includes(datasetId));
}
