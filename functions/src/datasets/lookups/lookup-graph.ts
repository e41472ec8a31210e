import { listDependentDatasets } from '@core/datasets/field-dependencies';
import { listLookupDatasetIds, MAX_LOOKUP_DEPTH } from '@core/datasets/lookups';
import { DomainError } from '@core/errors/domain-error';
import type { Transaction } from 'firebase-admin/firestore';

import { getDatabase, parseDocument } from '../../platform/firebase';
import { getDatasetRef, type StoredDataset, storedDatasetSchema } from '../stored-dataset';

/** Leaves out those that do not exist. */
export async function readDatasets(
  transaction: Transaction,
  datasetIds: readonly string[],
): Promise<StoredDataset[]> {
  if (datasetIds.length === 0) return [];
  const snapshots = await transaction.getAll(...datasetIds.map(getDatasetRef));
  return snapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => parseDocument(storedDatasetSchema, snapshot));
}

/** The datasets that look up the dataset `datasetId` directly, archived ones included. */
export async function readDependentDatasets(
  transaction: Transaction,
  datasetId: string,
): Promise<StoredDataset[]> {
  const { docs } = await transaction.get(
    getDatabase()
      .collection('datasetVersions')
      .where('lookupDatasetIds', 'array-contains', datasetId)
      .select(),
  );
  return listDependentDatasets(
    await readDatasets(
      transaction,
      docs.map(({ id }) => id),
    ),
    datasetId,
  );
}

/** The datasets at each distance from `start`, up to one more than a chain may have. */
async function listLevels(
  start: StoredDataset,
  readNeighbours: (dataset: StoredDataset) => Promise<StoredDataset[]>,
): Promise<StoredDataset[][]> {
  const levels: StoredDataset[][] = [];
  for (let level = [start]; level.length > 0 && levels.length <= MAX_LOOKUP_DEPTH;) {
    levels.push(level);
    const neighbours = (await Promise.all(level.map(readNeighbours))).flat();
    level = [...new Map(neighbours.map((dataset) => [dataset.id, dataset])).values()];
  }
  return levels;
}

/** The datasets that look up `dataset`, directly or through others. */
export function readAllDependentDatasets(dataset: StoredDataset): Promise<StoredDataset[]> {
  return getDatabase().runTransaction(
    async (transaction) =>
      (await listLevels(dataset, ({ id }) => readDependentDatasets(transaction, id))).slice(1).flat(),
    { readOnly: true },
  );
}

/** Throws if a lookup from `dataset` to `source` would close a cycle or make a chain too long. */
export async function checkLookupChain(
  transaction: Transaction,
  dataset: StoredDataset,
  source: StoredDataset,
): Promise<void> {
  const sourceLevels = await listLevels(source, (other) =>
    readDatasets(transaction, listLookupDatasetIds(other)),
  );
  if (sourceLevels.flat().some(({ id }) => id === dataset.id))
    throw new DomainError('lookupCycle', { dataset: source.name });
  const dependentLevels = await listLevels(dataset, ({ id }) => readDependentDatasets(transaction, id));
  if (sourceLevels.length + dependentLevels.length - 1 > MAX_LOOKUP_DEPTH) {
    throw new DomainError('lookupTooDeep', { limit: MAX_LOOKUP_DEPTH });
  }
}
