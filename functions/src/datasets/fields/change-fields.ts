import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { type Dataset, listFields, listReferenceTargets } from '@core/datasets/datasets';
import { listDerivedFields } from '@core/datasets/field-dependencies';
import { createFieldId, type DatasetField, findField, findFieldById } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';
import type { Transaction } from 'firebase-admin/firestore';

import { prepareRuleUpdates } from '../../access/redefined-rules';
import { ensureViewerFieldsOfDataset } from '../../dashboards/viewer-fields';
import { checkMetrics } from '../../metrics/check-metrics';
import { retryOnConflict } from '../../platform/conditional-commit';
import { requireModifiableDataset } from '../dataset-access';
import {
  commitAsUser,
  readRowState,
  type RowState,
  writeIfUnchanged,
  writeRowState,
} from '../loads/row-state';
import { linkDataset } from '../lookups/linked-dataset';
import type { Manifest } from '../segments/manifest';
import { applyDatasetChanges, type DatasetChanges, type StoredDataset } from '../stored-dataset';
import { dropBrokenFields } from './derived-fields';

export function requireDatasetField(dataset: Dataset, name: string): DatasetField {
  const field = findField(listFields(dataset), name);
  if (!field) throw new DomainError('fieldNotFound', { field: name });
  return field;
}

/** The id for a new field `name`, which no field has ever had. Throws if the name is in use. */
export function reserveFieldId(dataset: Dataset, name: string): string {
  const targets = listReferenceTargets(dataset);
  if (findField(targets, name)) throw new DomainError('fieldNameTaken', { field: name });
  return createFieldId([...targets, ...dataset.deletedFields], name);
}

/** Throws if `changes` exceed the limit on fields, form a cycle, or break a derived field or a metric that works now. */
export function checkFieldChanges(dataset: StoredDataset, changes: DatasetChanges): void {
  const next = applyDatasetChanges(dataset, changes);
  const fields = listFields(next);
  if (fields.length > MAX_FIELDS_PER_DATASET)
    throw new DomainError('fieldLimit', { limit: MAX_FIELDS_PER_DATASET });

  const circularField = next.lookups
    .flatMap((lookup) => lookup.fields)
    .find((field) => listDerivedFields(next, field).includes(field));
  if (circularField) throw new DomainError('fieldDependsOnItself', { field: circularField.name });

  const [before, after] = [listFields(dropBrokenFields(dataset)), listFields(dropBrokenFields(next))];
  const brokenField = fields.find(({ id }) => findFieldById(before, id) && !findFieldById(after, id));
  if (brokenField) {
    throw new DomainError('formula' in brokenField ? 'calculatedFieldInUse' : 'lookupInUse', {
      field: brokenField.name,
    });
  }
  checkMetrics(dataset, next);
}

/** `dataset` with the types that the sources of its looked-up fields have now. */
async function refreshLookupTypes(dataset: StoredDataset): Promise<StoredDataset> {
  const currentFields = listFields((await linkDataset(dataset)).dataset);
  const lookups = dataset.lookups.map((lookup) => ({
    ...lookup,
    fields: lookup.fields.map((field) => ({
      ...field,
      type: (findFieldById(currentFields, field.id) ?? field).type,
    })),
  }));
  return { ...dataset, lookups };
}

/** The rows no longer equal the latest file's, even if a field gets its former type back. */
function markRunsOutdated(manifest: Manifest): Manifest {
  return {
    ...manifest,
    latestDigest: null,
    runs: manifest.runs.map((run) => ({ ...run, isOutdated: true })),
  };
}

/** After a deletion or a change of type, the job rewrites the runs and row documents that hold the old values. */
async function writeFieldChanges(
  transaction: Transaction,
  state: RowState,
  changes: DatasetChanges,
): Promise<void> {
  const { dataset } = state;
  const droppedIds = dataset.fields
    .filter(({ id, type }) => findFieldById(changes.fields ?? dataset.fields, id)?.type !== type)
    .map(({ id }) => id);
  if (droppedIds.length === 0) return writeIfUnchanged(transaction, state, changes);
  await writeRowState(transaction, state, {
    manifest: markRunsOutdated(dataset.manifest),
    undoSteps: state.undoSteps.map((step) => ({
      ...step,
      manifest: markRunsOutdated(step.manifest),
      // Values that differed as text may be equal as numbers.
      key: step.key.some((id) => droppedIds.includes(id)) ? [] : step.key,
    })),
    firstChangedPosition: 0,
    datasetChanges: { ...changes, updatedAt: dataset.updatedAt },
  });
}

/**
 * Authorises `userId`, and commits the result of `getChanges` if it leaves every field in working order.
 * `getChanges` is called again if another change comes first. `prepareCommit` runs before any write.
 */
export async function changeFields(
  datasetId: string,
  userId: string,
  getChanges: (dataset: StoredDataset) => DatasetChanges | Promise<DatasetChanges>,
  prepareCommit?: (transaction: Transaction, dataset: StoredDataset) => Promise<void>,
): Promise<void> {
  await requireModifiableDataset(datasetId, userId);
  await ensureViewerFieldsOfDataset(datasetId);
  await retryOnConflict(async () => {
    const state = await readRowState(datasetId);
    const dataset = await refreshLookupTypes(state.dataset);
    const changes = { lookups: dataset.lookups, ...(await getChanges(dataset)) };
    checkFieldChanges(dataset, changes);
    await commitAsUser(state, userId, async (transaction) => {
      const writeRuleUpdates = await prepareRuleUpdates(
        transaction,
        dataset,
        applyDatasetChanges(dataset, changes),
      );
      await prepareCommit?.(transaction, dataset);
      await writeFieldChanges(transaction, state, changes);
      writeRuleUpdates();
    });
  });
}
