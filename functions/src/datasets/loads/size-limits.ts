import { MAX_DATASETS_PER_WORKSPACE, MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { AggregateField, type Query } from 'firebase-admin/firestore';

import { getCapacity, GIBIBYTE } from '../../memory/capacity';
import { getDatabase } from '../../platform/firebase';
import { countBytes, countRows, type Run } from '../segments/manifest';
import type { StoredDataset } from '../stored-dataset';

/** Deleted datasets count until they are purged. The queries lock nothing, so concurrent loads all pass. */
function queryDatasets(workspaceId: string): Query {
  return getDatabase().collection('datasets').where('workspaceId', '==', workspaceId);
}

export async function checkDatasetCount(workspaceId: string): Promise<void> {
  const { count } = (await queryDatasets(workspaceId).count().get()).data();
  if (count >= MAX_DATASETS_PER_WORKSPACE) {
    throw new DomainError('tooManyDatasets', { limit: MAX_DATASETS_PER_WORKSPACE });
  }
}

/** Throws if `dataset` may not grow to `rowCount` rows. */
export function checkRowCount(dataset: StoredDataset, rowCount: number): void {
  const maxRows = getCapacity().maxDatasetRows;
  if (rowCount > Math.max(maxRows, dataset.rowCount))
    throw new DomainError('datasetFull', { maxRows, rowCount });
}

/** Throws if `dataset` may not consist of `runs`. A dataset that is already past a limit may still shrink. */
export async function checkDatasetSize(dataset: StoredDataset, runs: readonly Run[]): Promise<void> {
  checkRowCount(dataset, countRows(runs));
  const { maxDatasetBytes, maxWorkspaceBytes } = getCapacity();
  const byteCount = countBytes(runs);
  if (byteCount <= countBytes(dataset.manifest.runs)) return;
  if (byteCount > maxDatasetBytes) {
    throw new DomainError('datasetTooLarge', {
      maxMegabytes: maxDatasetBytes / MEBIBYTE,
      megabytes: Math.ceil(byteCount / MEBIBYTE),
    });
  }
  const stored = await queryDatasets(dataset.workspaceId)
    .aggregate({ byteCount: AggregateField.sum('byteCount') })
    .get();
  if (stored.data().byteCount - dataset.byteCount + byteCount > maxWorkspaceBytes) {
    throw new DomainError('workspaceFull', { gigabytes: maxWorkspaceBytes / GIBIBYTE });
  }
}
