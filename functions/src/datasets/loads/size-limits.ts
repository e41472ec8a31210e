import { MAX_DATASETS_PER_WORKSPACE, MEBIBYTE } from '@core/common/limits';
import { DomainError } from '@core/errors/domain-error';
import { AggregateField, type Query } from 'firebase-admin/firestore';

import { getCapacity, GIBIBYTE } from '../../memory/capacity';
import { getDatabase } from '../../platform/firebase';
import { reserveQuota } from '../../platform/quota';
import { countBytes, countRows, type Run } from '../segments/manifest';
import type { StoredDataset } from '../stored-dataset';

/** Deleted datasets count until they are purged. */
function queryDatasets(workspaceId: string): Query {
  return getDatabase().collection('datasets').where('workspaceId', '==', workspaceId);
}

async function checkDatasetCount(workspaceId: string): Promise<void> {
  const { count } = (await queryDatasets(workspaceId).count().get()).data();
  if (count >= MAX_DATASETS_PER_WORKSPACE) {
    throw new DomainError('tooManyDatasets', { limit: MAX_DATASETS_PER_WORKSPACE });
  }
}

async function checkWorkspaceSize(dataset: StoredDataset, byteCount: number): Promise<void> {
  const { maxWorkspaceBytes } = getCapacity();
  const stored = await queryDatasets(dataset.workspaceId)
    .aggregate({ byteCount: AggregateField.sum('byteCount') })
    .get();
  if (stored.data().byteCount - dataset.byteCount + byteCount > maxWorkspaceBytes) {
    throw new DomainError('workspaceFull', { gigabytes: maxWorkspaceBytes / GIBIBYTE });
  }
}

/** Throws if `dataset` may not grow to `rowCount` rows. */
export function checkDatasetRowCount(dataset: StoredDataset, rowCount: number): void {
  const maxRows = getCapacity().maxDatasetRows;
  if (rowCount > Math.max(maxRows, dataset.rowCount))
    throw new DomainError('datasetFull', { maxRows, rowCount });
}

/** Throws if `dataset` may not consist of `runs`. A dataset that is already past a limit may still shrink. */
export async function checkDatasetSize(dataset: StoredDataset, runs: readonly Run[]): Promise<void> {
  checkDatasetRowCount(dataset, countRows(runs));
  const { maxDatasetBytes } = getCapacity();
  const byteCount = countBytes(runs);
  if (byteCount <= countBytes(dataset.manifest.runs)) return;
  if (byteCount > maxDatasetBytes) {
    throw new DomainError('datasetTooLarge', {
      maxMegabytes: maxDatasetBytes / MEBIBYTE,
      megabytes: Math.ceil(byteCount / MEBIBYTE),
    });
  }
  await checkWorkspaceSize(dataset, byteCount);
}

/** `reserveQuota` for a commit that gives `dataset` the rows of `runs`. Undefined if it needs no more room. */
export async function reserveWorkspaceCapacity(dataset: StoredDataset, runs: readonly Run[], isNew: boolean) {
  const isGrowing = countBytes(runs) > countBytes(dataset.manifest.runs);
  if (!isNew && !isGrowing) return undefined;
  return reserveQuota(`datasets_${dataset.workspaceId}`, async () => {
    if (isNew) await checkDatasetCount(dataset.workspaceId);
    if (isGrowing) await checkWorkspaceSize(dataset, countBytes(runs));
  });
}
