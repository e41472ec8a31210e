import { type Dataset, getMainDateField } from '@core/datasets/datasets';
import { listDependentDatasets, listDerivedFields } from '@core/datasets/field-dependencies';
import { listReferences } from '@core/datasets/field-references';
import { type DatasetField, findFieldById } from '@core/datasets/fields';
import { mapMetricFormula } from '@core/metrics/metric-references';
import { isBudgetTarget } from '@core/metrics/targets';

/** Something other than a widget that relies on a field. */
export interface FieldUse {
  kind: 'key' | 'formula' | 'lookup' | 'metric' | 'mainDate' | 'rowRule' | 'otherLookup' | 'budget';
  names: string[];
  /** The server refuses to delete the field while this use lasts. */
  isBlocking: boolean;
}

/** `datasets` are all of the workspace's. */
export function listFieldUses(
  dataset: Dataset,
  field: DatasetField,
  datasets: readonly Dataset[],
): FieldUse[] {
  const derivedFields = listDerivedFields(dataset, field);
  const usesField = (formula: string) =>
    listReferences(formula, mapMetricFormula).some((id) => findFieldById([field], id));
  const lookingUpDatasets = listDependentDatasets(datasets, dataset.id).filter(({ lookups }) =>
    lookups.some(
      ({ datasetId, fields }) =>
        datasetId === dataset.id && fields.some(({ sourceFieldId }) => sourceFieldId === field.id),
    ),
  );
  const budgetedMetrics = datasets
    .flatMap(({ metrics }) => metrics)
    .filter(
      ({ target }) => isBudgetTarget(target) && target.datasetId === dataset.id && usesField(target.formula),
    );
  const isInRowRule = dataset.rowRules?.some(({ filters }) =>
    filters.some((filter) => findFieldById([field, ...derivedFields], filter.field)),
  );

  const createUse = (kind: FieldUse['kind'], users: readonly { name: string }[], isBlocking: boolean) =>
    users.length > 0 ? [{ kind, names: users.map(({ name }) => name), isBlocking }] : [];
  return [
    ...createUse('key', dataset.key.includes(field.id) ? [dataset] : [], true),
    ...createUse(
      'formula',
      derivedFields.filter((derived) => 'formula' in derived),
      true,
    ),
    ...createUse(
      'lookup',
      derivedFields.filter((derived) => !('formula' in derived)),
      true,
    ),
    ...createUse(
      'metric',
      dataset.metrics.filter(({ formula }) => usesField(formula)),
      true,
    ),
    ...createUse('mainDate', getMainDateField(dataset)?.id === field.id ? [dataset] : [], false),
    ...createUse('rowRule', isInRowRule ? [dataset] : [], false),
    ...createUse('otherLookup', lookingUpDatasets, false),
    ...createUse('budget', budgetedMetrics, false),
  ];
}
