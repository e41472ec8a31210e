import type { LoadResult } from '@core/api/datasets';
import type { LoadMode, OverlapChoice } from '@core/datasets/loads';
import { DomainError } from '@core/errors/domain-error';

import type { ParsedRows } from '../files/parsed-rows';
import { findStoredKeyError, isKeyImplied, resolveKey } from '../rows/dataset-key';
import { applyDatasetChanges, type StoredDataset } from '../stored-dataset';
import { type ChangeRequest, commitChange } from './commit-change';
import type { LoadTarget } from './load-target';
import { planLoad, prepareInput } from './plan-load';

export interface LoadRequest extends Pick<
  ChangeRequest,
  'source' | 'sourceName' | 'batchId' | 'datasetChanges' | 'verifySource'
> {
  mode: LoadMode;
  rows: ParsedRows;
  /** Without it, an append that repeats stored rows is refused. */
  overlap?: OverlapChoice;
  /** The names of the fields that become the dataset's key with this load. */
  key?: string[] | null;
}

function isComparedWithLatest({ mode, source, batchId, overlap }: LoadRequest): boolean {
  if (mode !== 'append' || (overlap === 'keep' && source !== 'rows')) return false;
  // Each import has a new batch id, even when someone picks the same file twice.
  return !batchId || source === 'import';
}

/** Stores parsed rows in one of the load modes. */
export async function commitLoad(target: LoadTarget, request: LoadRequest): Promise<LoadResult> {
  const { rows, mode, overlap, key } = request;
  // An export that failed upstream often yields a header alone, which must not empty the dataset.
  if (rows.rowCount === 0 && mode === 'replace') throw new DomainError('emptyReplacement');

  const changedTarget = applyDatasetChanges(target.dataset, request.datasetChanges ?? {});
  const input = prepareInput(changedTarget.fields, rows);

  async function planChange(dataset: StoredDataset, stored: StoredDataset) {
    if (rows.rowCount === 0) return null;
    const isKeyChecked = mode === 'replace' || isKeyImplied(dataset.key, stored.key);
    const keyError = isKeyChecked ? null : await findStoredKeyError(dataset);
    if (keyError) throw keyError;
    return planLoad(dataset, mode, { ...input, overlap });
  }

  const result = await commitChange(target, {
    ...request,
    ...input,
    datasetChanges: { ...request.datasetChanges, ...(key && { key: resolveKey(changedTarget, key) }) },
    isComparedWithLatest: isComparedWithLatest(request),
    planChange,
  });
  return { ...result, skippedColumns: rows.skippedColumns };
}
