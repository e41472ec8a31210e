import type { CalculatedField, Dataset } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';

/** An order or grouping of values may list values of hidden rows. */
function omitValueLists<T extends DatasetField & Pick<CalculatedField, 'valueGroups'>>(field: T): T {
  const copy = { ...field };
  delete copy.valueOrder;
  delete copy.valueGroups;
  return copy;
}

/**
 * `dataset` for an analyst who sees `rowCount` of its rows: its definitions, and nothing about the other rows, loads
 * or rules. Each property is named, so that a new one does not compile until it is given a value here.
 */
export function describeRestrictedDataset(dataset: Dataset, rowCount: number): Dataset {
  return {
    id: dataset.id,
    workspaceId: dataset.workspaceId,
    name: dataset.name,
    ownerId: dataset.ownerId,
    fields: dataset.fields.map(omitValueLists),
    calculatedFields: dataset.calculatedFields.map(omitValueLists),
    lookups: dataset.lookups.map((lookup) => ({ ...lookup, fields: lookup.fields.map(omitValueLists) })),
    metrics: dataset.metrics,
    deletedFields: dataset.deletedFields,
    key: dataset.key,
    mainDateFieldId: dataset.mainDateFieldId,
    version: dataset.version,
    updatedAt: dataset.updatedAt,
    archivedAt: dataset.archivedAt,
    rowCount,
    byteCount: 0,
    rowRules: [],
    readOptions: {},
    undoableLoadId: null,
    undoableLoadCount: 0,
  };
}
