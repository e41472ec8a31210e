import type { ParsedInput } from '@core/api/callables';
import { loadSchema, rowProgressSchema } from '@core/datasets/datasets';
import { DomainError } from '@core/errors/domain-error';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../../platform/callable';
import { getDatabase, parseDocument } from '../../platform/firebase';
import { requireModifiableDataset } from '../dataset-access';
import { getProgressRef, rewindProgress } from '../jobs/job-documents';
import { countRows } from '../segments/manifest';
import { getBatchRef, getLoadCollection, writeRowState } from './load-documents';

/** The caller names the load, so a repeated or late call never undoes a different one. */
export function undoLoad({ datasetId, loadId }: ParsedInput<'undoLoad'>, { userId }: Caller) {
  return getDatabase().runTransaction(async (transaction) => {
    const dataset = await requireModifiableDataset(datasetId, userId, transaction);
    const loadSnapshot = await transaction.get(getLoadCollection(datasetId).doc(loadId));
    if (loadSnapshot.get('undoneAt')) return { rowCount: dataset.rowCount };
    const manifest = dataset.undoManifest;
    if (!manifest || dataset.undoableLoadId !== loadId) throw new DomainError('loadNotUndoable');

    const load = parseDocument(loadSchema, loadSnapshot);
    const progress = parseDocument(rowProgressSchema, await transaction.get(getProgressRef(datasetId)));
    writeRowState(transaction, dataset, { manifest, undoManifest: null, undoableLoadId: null });
    rewindProgress(transaction, dataset, Math.min(progress.syncedRowCount, load.firstPosition));
    transaction.update(loadSnapshot.ref, { undoneAt: FieldValue.serverTimestamp(), lineageId: null });
    transaction.delete(getBatchRef(datasetId, load.batchId));
    return { rowCount: countRows(manifest.runs) };
  });
}
